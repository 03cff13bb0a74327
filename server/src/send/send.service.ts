import {Injectable} from '@nestjs/common';
import {hash, randomUUID} from 'node:crypto';

import type {Account} from '../accounts/account.entity.js';
import {ApiError} from '../common/api-error.js';
import {Clock} from '../config/clock.js';
import {GmailClientFactory} from '../gmail/gmail-client.factory.js';
import type {GmailClient} from '../gmail/gmail-client.js';
import {isGmailError} from '../gmail/gmail-error.js';
import type {MessageReference} from '../gmail/gmail.types.js';
import {JobQueue} from '../jobs/job-queue.service.js';
import {MailLoader} from '../reading/mail-loader.js';
import {isOwnAddress} from '../rules/own-addresses.js';
import {enqueueSync} from '../sync/sync.queue.js';
import {type OriginalMessage, composeMessage} from './compose-message.js';
import type {SendAttempt} from './send-attempt.entity.js';
import {SendAttemptsService} from './send-attempts.service.js';
import type {SendRequest, SendStatusDto} from './send.dto.js';

/** Gmail's limit, which fits 25 MB of attachments after base64 encoding. */
const MAX_MESSAGE_BYTES = 35 * 1024 * 1024;

interface PreparedMessage {
  raw: Buffer;
  threadId: string | undefined;
}

function createUnconfirmedError(): ApiError {
  return new ApiError(
    409,
    'send_unconfirmed',
    'Gmail has not confirmed the send. This Idempotency-Key will not send again; poll its status',
  );
}

function hashRequest(idempotencyKey: string, request: SendRequest): string {
  return hash('sha256', idempotencyKey + JSON.stringify(request));
}

@Injectable()
export class SendService {
  constructor(
    private readonly clock: Clock,
    private readonly jobQueue: JobQueue,
    private readonly gmailClientFactory: GmailClientFactory,
    private readonly mailLoader: MailLoader,
    private readonly attempts: SendAttemptsService,
  ) {}

  async sendMessage(
    account: Account,
    request: SendRequest,
    idempotencyKey: string = randomUUID(),
  ): Promise<MessageReference> {
    const gmail = this.gmailClientFactory.createClient(account);
    const key = {accountId: account.id, idempotencyKey};
    const requestHash = hashRequest(idempotencyKey, request);
    const earlierAttempt = await this.attempts.findAttempt(key);
    if (earlierAttempt) {
      return this.replayAttempt(gmail, earlierAttempt, requestHash);
    }

    const sendId = randomUUID();
    const message = await this.prepareMessage(gmail, account, request, sendId);
    const sentMessage = await this.sendOnce(gmail, message, {
      ...key,
      sendId,
      requestHash,
      startedAt: this.clock.now(),
      sentMessage: null,
      checkedMessageIds: [],
    });
    await enqueueSync(this.jobQueue, account.id);
    return sentMessage;
  }

  async getSendStatus(
    account: Account,
    idempotencyKey: string,
  ): Promise<SendStatusDto> {
    const attempt = await this.attempts.findAttempt({
      accountId: account.id,
      idempotencyKey,
    });
    if (!attempt) {
      return {status: 'notSent'};
    }
    const gmail = this.gmailClientFactory.createClient(account);
    const sentMessage = await this.attempts.findSentMessage(gmail, attempt);
    return {status: sentMessage ? 'sent' : 'unconfirmed'};
  }

  /** Only reads from Gmail, so any failure here is safe to retry. */
  private async prepareMessage(
    gmail: GmailClient,
    account: Account,
    request: SendRequest,
    sendId: string,
  ): Promise<PreparedMessage> {
    const originalId = request.replyToMessageId ?? request.forwardMessageId;
    const original = originalId
      ? await this.loadOriginal(gmail, account.id, originalId)
      : undefined;
    const address =
      findAddressedAlias(await gmail.listSendAsAddresses(), original) ??
      account.emailAddress;
    const raw = await composeMessage({
      request,
      original,
      from: {name: account.displayName, address},
      sendId,
      date: this.clock.now(),
      timezone: account.timezone,
    });
    if (raw.length > MAX_MESSAGE_BYTES) {
      throw new ApiError(
        413,
        'attachments_too_large',
        "The attachments exceed Gmail's limit of 25 MB",
      );
    }
    return {raw, threadId: request.replyToMessageId && original?.threadId};
  }

  private async loadOriginal(
    gmail: GmailClient,
    accountId: string,
    messageId: string,
  ): Promise<OriginalMessage> {
    const {threadId, receivedAt} = await this.mailLoader.getMessageRow(
      accountId,
      messageId,
    );
    return {
      threadId,
      receivedAt,
      mail: await this.mailLoader.loadMail(gmail, messageId),
    };
  }

  private async sendOnce(
    gmail: GmailClient,
    {raw, threadId}: PreparedMessage,
    attempt: SendAttempt,
  ): Promise<MessageReference> {
    if (!(await this.attempts.insertAttempt(attempt))) {
      throw createUnconfirmedError();
    }
    try {
      const sentMessage = await gmail.sendMessage(raw, threadId);
      await this.attempts.confirmAttempt(attempt, sentMessage);
      return sentMessage;
    } catch (error) {
      if (isGmailError(error) && error.code !== 'unavailable') {
        await this.attempts.deleteAttempt(attempt);
        throw error;
      }
      return this.requireSentMessage(gmail, attempt);
    }
  }

  private async replayAttempt(
    gmail: GmailClient,
    attempt: SendAttempt,
    requestHash: string,
  ): Promise<MessageReference> {
    const sentMessage = await this.requireSentMessage(gmail, attempt);
    if (attempt.requestHash !== requestHash) {
      throw new ApiError(
        422,
        'idempotency_key_reused',
        'A different message was already sent with this Idempotency-Key',
      );
    }
    return sentMessage;
  }

  /** A failed lookup also leaves the outcome unknown. */
  private async requireSentMessage(
    gmail: GmailClient,
    attempt: SendAttempt,
  ): Promise<MessageReference> {
    const sentMessage = await this.attempts
      .findSentMessage(gmail, attempt)
      .catch((error: unknown) => {
        throw isGmailError(error) ? createUnconfirmedError() : error;
      });
    if (!sentMessage) {
      throw createUnconfirmedError();
    }
    return sentMessage;
  }
}

function findAddressedAlias(
  sendAsAddresses: string[],
  original: OriginalMessage | undefined,
): string | undefined {
  const {to = [], cc = [], deliveredTo = []} = original?.mail ?? {};
  // Each hop prepends a Delivered-To header, so the last one is the address that the sender used.
  return [...to, ...cc, ...deliveredTo.toReversed()]
    .map(
      ({address}) =>
        sendAsAddresses.find(alias => alias === address.toLowerCase()) ??
        sendAsAddresses.find(alias => isOwnAddress(address, [alias])),
    )
    .find(address => address !== undefined);
}
