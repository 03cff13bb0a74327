import {Injectable} from '@nestjs/common';
import {partition} from 'es-toolkit';
import {DataSource, In} from 'typeorm';

import type {Account} from '../accounts/account.entity.js';
import {lockAccount} from '../accounts/lock-account.js';
import {SECOND_MS} from '../common/durations.js';
import {insertIgnoringConflicts} from '../database/insert-ignoring-conflicts.js';
import {GmailClientFactory} from '../gmail/gmail-client.factory.js';
import {QUOTA_UNITS} from '../gmail/gmail-quota.js';
import type {
  MessageFilter,
  MessageReferencePage,
} from '../gmail/gmail.types.js';
import {INBOX, SENT} from '../gmail/system-labels.js';
import {SentMailService} from '../sent-mail/sent-mail.service.js';
import {
  IMPORT_SOURCES,
  ImportItem,
  type ImportSource,
} from './import-item.entity.js';
import {getImportPeriodStart} from './import-period.js';
import {ImportState} from './import-state.entity.js';
import {MessageImporter} from './message-importer.js';

/** One batch fills the first screen, and seven fit in a minute's quota. */
const BATCH_SIZE = 28;
const MAX_SENT_READ_COUNT = 1000;
/** With delays that double from one second, the attempts span about four minutes. */
const MAX_ATTEMPT_COUNT = 9;

export interface ImportStep {
  quotaUnits: number;
  /** Commits the step's progress and returns the delay before the next step. */
  run(): Promise<{delayMs: number}>;
}

function createFilter(source: ImportSource, account: Account): MessageFilter {
  const receivedAfter = getImportPeriodStart(account);
  const filters = {
    inbox: {labelIds: [INBOX], receivedAfter},
    allMail: {receivedAfter},
    sent: {labelIds: [SENT]},
  };
  return filters[source];
}

function getNextListing(
  state: ImportState,
  source: ImportSource,
  page: MessageReferencePage,
): Partial<ImportState> {
  if (page.nextPageToken) {
    return {
      pageToken: page.nextPageToken,
      listedCount: state.listedCount + page.messages.length,
    };
  }
  return {
    listingSource: IMPORT_SOURCES[IMPORT_SOURCES.indexOf(source) + 1] ?? null,
    pageToken: null,
    listedCount: 0,
  };
}

/** The import's Gmail work: listing a page of ids, or reading a batch of messages. */
@Injectable()
export class ImportSteps {
  constructor(
    private readonly dataSource: DataSource,
    private readonly gmailClientFactory: GmailClientFactory,
    private readonly messageImporter: MessageImporter,
    private readonly sentMailService: SentMailService,
  ) {}

  /** Returns null when everything is listed and read. */
  async findNextStep(
    account: Account,
    state: ImportState,
  ): Promise<ImportStep | null> {
    const {listingSource} = state;
    const items = await this.dataSource.manager.find(ImportItem, {
      where: {accountId: account.id, finished: false},
      order: {attemptCount: 'ASC', source: 'ASC', sequence: 'ASC'},
      take: BATCH_SIZE,
    });
    // The first batch precedes the remaining pages, so that rows appear at once.
    const isFirstBatch =
      state.importedCount === 0 && items[0]?.attemptCount === 0;
    if (listingSource && !isFirstBatch) {
      return {
        quotaUnits: QUOTA_UNITS['messages.list'],
        run: () => this.listPage(account, state, listingSource),
      };
    }
    if (items.length === 0) {
      return null;
    }
    return {
      quotaUnits:
        items.length * QUOTA_UNITS['messages.get.metadata'] +
        QUOTA_UNITS['history.list'],
      run: () => this.readBatch(account.id, items),
    };
  }

  private async listPage(
    account: Account,
    state: ImportState,
    source: ImportSource,
  ): Promise<{delayMs: number}> {
    const accountId = account.id;
    const page = await this.gmailClientFactory
      .createClient(account)
      .listMessages({
        ...createFilter(source, account),
        pageToken: state.pageToken ?? undefined,
      });
    const items = page.messages
      .filter(
        (_message, index) =>
          source !== 'sent' || state.listedCount + index < MAX_SENT_READ_COUNT,
      )
      .map(({id}) => ({accountId, messageId: id, source}));

    await this.dataSource.transaction(async manager => {
      await lockAccount(manager, accountId);
      if (source === 'sent') {
        await this.sentMailService.recordSentMessageIds(
          manager,
          accountId,
          page.messages,
        );
      }
      await insertIgnoringConflicts(manager, ImportItem, items);
      await manager.update(
        ImportState,
        {accountId},
        getNextListing(state, source, page),
      );
    });
    return {delayMs: 0};
  }

  private async readBatch(
    accountId: string,
    items: ImportItem[],
  ): Promise<{delayMs: number}> {
    const {failedIds, unsyncedIds} = await this.messageImporter.importMessages(
      accountId,
      items.map(item => item.messageId),
    );
    const deferredIds = [...failedIds, ...unsyncedIds];
    const [retriedItems, finishedItems] = partition(
      items,
      item =>
        deferredIds.includes(item.messageId) &&
        item.attemptCount + 1 < MAX_ATTEMPT_COUNT,
    );

    await this.dataSource.transaction(async manager => {
      await lockAccount(manager, accountId);
      await manager.increment(
        ImportItem,
        {sequence: In(retriedItems.map(item => item.sequence))},
        'attemptCount',
        1,
      );
      await manager.update(
        ImportItem,
        {sequence: In(finishedItems.map(item => item.sequence))},
        {finished: true},
      );
      await manager.increment(
        ImportState,
        {accountId},
        'importedCount',
        finishedItems.length,
      );
    });
    return {
      delayMs: Math.max(
        0,
        ...retriedItems.map(item => 2 ** item.attemptCount * SECOND_MS),
      ),
    };
  }
}
