import {Injectable, type OnModuleInit} from '@nestjs/common';
import {DataSource, IsNull, LessThan, Not, type Repository} from 'typeorm';

import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  addMilliseconds,
} from '../common/durations.js';
import type {GmailClient} from '../gmail/gmail-client.js';
import type {MessageReference} from '../gmail/gmail.types.js';
import {SENT} from '../gmail/system-labels.js';
import {Scheduler} from '../jobs/scheduler.service.js';
import {SEND_ID_HEADER} from './compose-message.js';
import {SendAttempt} from './send-attempt.entity.js';

const RETENTION_MS = 90 * DAY_MS;
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
const MAX_HEADER_READS_PER_CHECK = 20;

type AttemptKey = Pick<SendAttempt, 'accountId' | 'idempotencyKey'>;

function getAttemptKey({accountId, idempotencyKey}: AttemptKey): AttemptKey {
  return {accountId, idempotencyKey};
}

@Injectable()
export class SendAttemptsService implements OnModuleInit {
  private readonly attempts: Repository<SendAttempt>;

  constructor(
    dataSource: DataSource,
    private readonly scheduler: Scheduler,
  ) {
    this.attempts = dataSource.getRepository(SendAttempt);
  }

  onModuleInit(): void {
    this.scheduler.registerTask({
      name: 'delete-old-send-attempts',
      intervalMs: HOUR_MS,
      run: async now => {
        await this.attempts.delete({
          startedAt: LessThan(addMilliseconds(now, -RETENTION_MS)),
          sentMessage: Not(IsNull()),
        });
      },
    });
  }

  findAttempt(key: AttemptKey): Promise<SendAttempt | null> {
    return this.attempts.findOneBy(key);
  }

  /** Returns false when a concurrent request inserted the same key first. */
  async insertAttempt(attempt: SendAttempt): Promise<boolean> {
    const {raw: insertedRows} = await this.attempts
      .createQueryBuilder()
      .insert()
      .values(attempt)
      .orIgnore()
      .returning(['sendId'])
      .execute();
    return insertedRows.length > 0;
  }

  async confirmAttempt(
    attempt: SendAttempt,
    sentMessage: MessageReference,
  ): Promise<void> {
    await this.attempts.update(getAttemptKey(attempt), {sentMessage});
  }

  /** Frees the key. Call it only when Gmail certainly sent nothing. */
  async deleteAttempt(attempt: SendAttempt): Promise<void> {
    await this.attempts.delete(getAttemptKey(attempt));
  }

  /** Looks in SENT when the outcome is unknown. Null does not prove that the send failed. */
  async findSentMessage(
    gmail: GmailClient,
    attempt: SendAttempt,
  ): Promise<MessageReference | null> {
    if (attempt.sentMessage) {
      return attempt.sentMessage;
    }
    const recentMessages = await gmail.listAllMessages({
      labelIds: [SENT],
      includeSpamTrash: true,
      receivedAfter: addMilliseconds(attempt.startedAt, -MAX_CLOCK_SKEW_MS),
    });
    const candidates = recentMessages
      .filter(({id}) => !attempt.checkedMessageIds.includes(id))
      .slice(0, MAX_HEADER_READS_PER_CHECK);
    for (const candidate of candidates) {
      if (
        (await gmail.getMessageHeader(candidate.id, SEND_ID_HEADER)) ===
        attempt.sendId
      ) {
        await this.confirmAttempt(attempt, candidate);
        return candidate;
      }
    }
    await this.attempts.update(getAttemptKey(attempt), {
      checkedMessageIds: [
        ...attempt.checkedMessageIds,
        ...candidates.map(({id}) => id),
      ],
    });
    return null;
  }
}
