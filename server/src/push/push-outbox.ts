import {Injectable} from '@nestjs/common';
import {sortBy} from 'es-toolkit';
import {Any, DataSource, LessThanOrEqual, type Repository} from 'typeorm';

import {JobDataSource} from '../database/job-data-source.js';
import {Message} from '../messages/message.entity.js';
import {PushEntry} from './push-entry.entity.js';
import type {JoinedEntry, Recipient} from './push-plan.js';
import type {QuietHours} from './quiet-hours.js';

export interface SentPush {
  accountId: string;
  ticketId: string;
  pushToken: string;
  entryIds: string[];
  /** Of the newest entry. */
  createdAt: Date;
}

/** The queries of the push jobs. Those that scan all accounts use the default pool. */
@Injectable()
export class PushOutbox {
  private readonly entries: Repository<PushEntry>;

  constructor(
    private readonly dataSource: DataSource,
    private readonly jobDataSource: JobDataSource,
  ) {
    this.entries = jobDataSource.getRepository(PushEntry);
  }

  async findRecipient(accountId: string): Promise<Recipient | undefined> {
    const [recipient] = await this.jobDataSource.query<Recipient[]>(
      `SELECT "pushEnabled", "pushToken", "hidePushContent", timezone,
              "quietHoursEnabled", "quietHoursStart", "quietHoursEnd",
              "reconnectRequiredAt" IS NOT NULL AS "reconnectRequired",
              (SELECT count(*)::int FROM message
                WHERE message."accountId" = $1 AND intray IN ('now', 'unsorted')
                  AND unread AND NOT archived AND NOT trashed AND NOT unlisted) AS "unreadCount"
         FROM settings JOIN account ON account.id = settings."accountId"
        WHERE account.id = $1`,
      [accountId],
    );
    return recipient;
  }

  /** The unsent entries and those created after `windowStart`, oldest first. */
  async listEntries(
    accountId: string,
    windowStart: Date,
  ): Promise<JoinedEntry[]> {
    const entries = await this.entries
      .createQueryBuilder('entry')
      .leftJoinAndMapOne(
        'entry.message',
        Message,
        'message',
        `message.accountId = entry.accountId AND message.id = entry.event ->> 'messageId'`,
      )
      .where({accountId})
      .andWhere('(entry.sentAt IS NULL OR entry.createdAt > :windowStart)', {
        windowStart,
      })
      .getMany();
    // With ORDER BY, a plan that was cached for an empty table reads every account's rows.
    return sortBy(entries, [entry => Number(entry.id)]);
  }

  listDeferredAccounts(): Promise<
    (QuietHours & {accountId: string; timezone: string})[]
  > {
    return this.dataSource.query(
      `SELECT "accountId", timezone, "quietHoursEnabled", "quietHoursStart", "quietHoursEnd"
         FROM settings JOIN account ON account.id = settings."accountId"
        WHERE account.id IN (SELECT "accountId" FROM push_entry WHERE "sentAt" IS NULL AND deferred)`,
    );
  }

  async listOverdueAccountIds(createdBefore: Date): Promise<string[]> {
    const rows = await this.dataSource.query<{accountId: string}[]>(
      `SELECT DISTINCT "accountId" FROM push_entry
        WHERE "sentAt" IS NULL AND NOT deferred AND "createdAt" <= $1`,
      [createdBefore],
    );
    return rows.map(row => row.accountId);
  }

  hasSentPushes(sentBefore: Date): Promise<boolean> {
    return this.dataSource.manager.existsBy(PushEntry, {
      sentAt: LessThanOrEqual(sentBefore),
    });
  }

  listSentPushes(sentBefore: Date): Promise<SentPush[]> {
    return this.dataSource.query(
      `SELECT "accountId", "ticketId", "pushToken",
              array_agg(id) AS "entryIds", max("createdAt") AS "createdAt"
         FROM push_entry WHERE "sentAt" <= $1
        GROUP BY "accountId", "ticketId", "pushToken"`,
      [sentBefore],
    );
  }

  async updateEntries(
    entryIds: string[],
    changes: Partial<Omit<PushEntry, 'event'>>,
  ): Promise<void> {
    if (entryIds.length > 0) {
      await this.entries.update({id: Any(entryIds)}, changes);
    }
  }

  async deleteEntries(entryIds: string[]): Promise<void> {
    if (entryIds.length > 0) {
      await this.entries.delete({id: Any(entryIds)});
    }
  }
}
