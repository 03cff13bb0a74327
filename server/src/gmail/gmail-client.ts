import type {gmail_v1} from '@googleapis/gmail';
import {chunk} from 'es-toolkit';

import {buildSearchQuery} from './build-search-query.js';
import type {GmailTransport} from './gmail-transport.js';
import type {
  GmailLabel,
  LabelModification,
  MailboxChange,
  MailboxHistory,
  MailboxProfile,
  MessageFilter,
  MessageMetadata,
  MessagePageRequest,
  MessageReference,
  MessageReferencePage,
} from './gmail.types.js';
import {parseHistoryRecord} from './parse-history.js';
import {
  getHeaderValues,
  parseMessageMetadata,
  parseMessageReference,
} from './parse-message.js';
import {requireField} from './require-field.js';

const userId = 'me';
const MAX_PAGE_SIZE = 500;
const MAX_BATCH_MODIFY_SIZE = 1000;
/** Larger messages use the upload endpoint, which accepts Gmail's full 35 MB. */
const MAX_JSON_MESSAGE_BYTES = 3_500_000;
const UPLOAD_TIMEOUT_MS = 60_000;
const METADATA_HEADERS = ['From', 'To', 'Cc', 'Bcc', 'Subject'];

/** One account's mailbox. Every method rejects with a `GmailError`. */
export class GmailClient {
  constructor(
    private readonly users: gmail_v1.Resource$Users,
    private readonly transport: GmailTransport,
  ) {}

  async getProfile(): Promise<MailboxProfile> {
    const profile = await this.transport.sendRequest('getProfile', options =>
      this.users.getProfile({userId}, options),
    );
    return {
      emailAddress: requireField(
        profile.emailAddress,
        'emailAddress',
      ).toLowerCase(),
      historyId: requireField(profile.historyId, 'historyId'),
    };
  }

  /** Reads all pages. Rejects with `notFound` when `startHistoryId` is stale. */
  async listHistory(startHistoryId: string): Promise<MailboxHistory> {
    const changes: MailboxChange[] = [];
    let page: gmail_v1.Schema$ListHistoryResponse = {};
    do {
      const pageToken = page.nextPageToken ?? undefined;
      page = await this.transport.sendRequest('history.list', options =>
        this.users.history.list(
          {userId, startHistoryId, pageToken, maxResults: MAX_PAGE_SIZE},
          options,
        ),
      );
      for (const record of page.history ?? []) {
        changes.push(...parseHistoryRecord(record));
      }
    } while (page.nextPageToken);
    return {changes, historyId: requireField(page.historyId, 'historyId')};
  }

  async getMessageMetadata(id: string): Promise<MessageMetadata> {
    const message = await this.transport.sendRequest(
      'messages.get.metadata',
      options =>
        this.users.messages.get(
          {userId, id, format: 'metadata', metadataHeaders: METADATA_HEADERS},
          options,
        ),
    );
    return parseMessageMetadata(message);
  }

  /** The order is roughly newest first. */
  async listMessages(
    request: MessagePageRequest,
  ): Promise<MessageReferencePage> {
    const {
      labelIds,
      includeSpamTrash,
      pageToken,
      pageSize = MAX_PAGE_SIZE,
    } = request;
    const page = await this.transport.sendRequest('messages.list', options =>
      this.users.messages.list(
        {
          userId,
          labelIds,
          includeSpamTrash,
          pageToken,
          q: buildSearchQuery(request),
          maxResults: pageSize,
        },
        options,
      ),
    );
    return {
      messages: (page.messages ?? []).map(parseMessageReference),
      nextPageToken: page.nextPageToken ?? undefined,
    };
  }

  async listAllMessages(filter: MessageFilter): Promise<MessageReference[]> {
    const messages: MessageReference[] = [];
    let pageToken: string | undefined;
    do {
      const page = await this.listMessages({...filter, pageToken});
      messages.push(...page.messages);
      pageToken = page.nextPageToken;
    } while (pageToken);
    return messages;
  }

  async modifyMessage(
    id: string,
    {addLabelIds, removeLabelIds}: LabelModification,
  ): Promise<void> {
    const requestBody = {addLabelIds, removeLabelIds};
    await this.transport.sendRequest('messages.modify', options =>
      this.users.messages.modify({userId, id, requestBody}, options),
    );
  }

  async batchModifyMessages(
    messageIds: string[],
    {addLabelIds, removeLabelIds}: LabelModification,
  ): Promise<void> {
    for (const ids of chunk(messageIds, MAX_BATCH_MODIFY_SIZE)) {
      const requestBody = {ids, addLabelIds, removeLabelIds};
      await this.transport.sendRequest('messages.batchModify', options =>
        this.users.messages.batchModify({userId, requestBody}, options),
      );
    }
  }

  /** Returns the MIME source. */
  async getRawMessage(id: string): Promise<Buffer> {
    const {raw} = await this.transport.sendRequest(
      'messages.get.raw',
      options => this.users.messages.get({userId, id, format: 'raw'}, options),
    );
    return Buffer.from(requireField(raw, 'message.raw'), 'base64url');
  }

  async getMessageHeader(
    id: string,
    headerName: string,
  ): Promise<string | undefined> {
    const message = await this.transport.sendRequest(
      'messages.get.metadata',
      options =>
        this.users.messages.get(
          {userId, id, format: 'metadata', metadataHeaders: [headerName]},
          options,
        ),
    );
    return getHeaderValues(message, headerName)[0];
  }

  /** Oldest first. Includes drafts and trashed messages. */
  async listThreadMessages(threadId: string): Promise<MessageMetadata[]> {
    const {messages = []} = await this.transport.sendRequest(
      'threads.get.metadata',
      options =>
        this.users.threads.get(
          {
            userId,
            id: threadId,
            format: 'metadata',
            metadataHeaders: METADATA_HEADERS,
          },
          options,
        ),
    );
    return messages.map(parseMessageMetadata);
  }

  /** Not idempotent. `threadId` applies only up to `MAX_JSON_MESSAGE_BYTES`. */
  async sendMessage(raw: Buffer, threadId?: string): Promise<MessageReference> {
    const message = await this.transport.sendRequest(
      'messages.send',
      options =>
        raw.length > MAX_JSON_MESSAGE_BYTES
          ? this.users.messages.send(
              {userId, media: {mimeType: 'message/rfc822', body: raw}},
              {...options, timeout: UPLOAD_TIMEOUT_MS},
            )
          : this.users.messages.send(
              {userId, requestBody: {raw: raw.toString('base64url'), threadId}},
              options,
            ),
    );
    return parseMessageReference(message);
  }

  async listLabels(): Promise<GmailLabel[]> {
    const {labels = []} = await this.transport.sendRequest(
      'labels.list',
      options => this.users.labels.list({userId}, options),
    );
    return labels.map(parseLabel);
  }

  /** Rejects with `conflict` when `name` is taken, ignoring case. */
  async createLabel(name: string): Promise<GmailLabel> {
    const label = await this.transport.sendRequest('labels.create', options =>
      this.users.labels.create({userId, requestBody: {name}}, options),
    );
    return parseLabel(label);
  }

  async deleteLabel(id: string): Promise<void> {
    await this.transport.sendRequest('labels.delete', options =>
      this.users.labels.delete({userId, id}, options),
    );
  }

  /** Returns the primary address and the verified aliases, in lower case. */
  async listSendAsAddresses(): Promise<string[]> {
    const {sendAs = []} = await this.transport.sendRequest(
      'sendAs.list',
      options => this.users.settings.sendAs.list({userId}, options),
    );
    return sendAs
      .filter(alias => alias.verificationStatus !== 'pending')
      .map(alias =>
        requireField(alias.sendAsEmail, 'sendAsEmail').toLowerCase(),
      );
  }

  /** Starts or renews the watch. It has no label filter, because held mail lacks INBOX. */
  async startWatch(topicName: string): Promise<{expiresAt: Date}> {
    const {expiration} = await this.transport.sendRequest('watch', options =>
      this.users.watch({userId, requestBody: {topicName}}, options),
    );
    return {
      expiresAt: new Date(Number(requireField(expiration, 'expiration'))),
    };
  }

  async stopWatch(): Promise<void> {
    await this.transport.sendRequest('stop', options =>
      this.users.stop({userId}, options),
    );
  }

  /** Rejects with `grantRevoked` when the grant has already ended. */
  revokeGrant(): Promise<void> {
    return this.transport.revokeGrant();
  }
}

function parseLabel(label: gmail_v1.Schema$Label): GmailLabel {
  return {
    id: requireField(label.id, 'label.id'),
    name: requireField(label.name, 'label.name'),
    type: label.type === 'system' ? 'system' : 'user',
  };
}
