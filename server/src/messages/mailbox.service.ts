import {Injectable} from '@nestjs/common';
import {DataSource, In} from 'typeorm';

import type {Account} from '../accounts/account.entity.js';
import {ApiError} from '../common/api-error.js';
import {GmailClientFactory} from '../gmail/gmail-client.factory.js';
import {GmailError} from '../gmail/gmail-error.js';
import {MessageImporter} from '../import/message-importer.js';
import {isTriageLabelName} from '../triage/triage-label-names.js';
import type {GmailLabelListDto} from './mailbox.dto.js';
import type {GmailSearchQuery, MessagePageDto} from './message-list.dto.js';
import {mapMessage} from './message.dto.js';
import {Message} from './message.entity.js';

const SEARCH_PAGE_SIZE = 20;

/** The system labels that are useful in a rule, under the names that Gmail shows. */
const SYSTEM_LABELS = [
  {id: 'IMPORTANT', name: 'Important'},
  {id: 'STARRED', name: 'Starred'},
  {id: 'CATEGORY_PERSONAL', name: 'Primary'},
  {id: 'CATEGORY_PROMOTIONS', name: 'Promotions'},
  {id: 'CATEGORY_SOCIAL', name: 'Social'},
  {id: 'CATEGORY_UPDATES', name: 'Updates'},
  {id: 'CATEGORY_FORUMS', name: 'Forums'},
];

/** Queries that Gmail answers, because the stored rows cannot. */
@Injectable()
export class MailboxService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly gmailClientFactory: GmailClientFactory,
    private readonly messageImporter: MessageImporter,
  ) {}

  /** Stores a row for each hit, so that it opens and moves like any other message. */
  async searchGmail(
    account: Account,
    {query, cursor}: GmailSearchQuery,
  ): Promise<MessagePageDto> {
    if (!account.setupCompletedAt) {
      throw new ApiError(
        409,
        'setup_required',
        'Call POST /account/setup first',
      );
    }
    const page = await this.gmailClientFactory
      .createClient(account)
      .listMessages({
        text: query,
        pageToken: cursor,
        pageSize: SEARCH_PAGE_SIZE,
      });
    const messageIds = page.messages.map(({id}) => id);
    const {failedIds} = await this.messageImporter.importMessages(
      account.id,
      messageIds,
    );
    const messages = await this.dataSource.manager.find(Message, {
      where: {accountId: account.id, id: In(messageIds)},
      order: {receivedAt: 'DESC'},
    });
    if (messages.length === 0 && failedIds.length > 0) {
      // An empty page would tell the user that the mail does not exist.
      throw new GmailError(
        'unavailable',
        `Reading ${failedIds.length} search hits failed`,
      );
    }
    return {
      items: messages.map(mapMessage),
      nextCursor: page.nextPageToken ?? null,
    };
  }

  async listLabels(account: Account): Promise<GmailLabelListDto> {
    const labels = await this.gmailClientFactory
      .createClient(account)
      .listLabels();
    const userLabels = labels
      .filter(({type, name}) => type === 'user' && !isTriageLabelName(name))
      .map(({id, name}) => ({id, name}))
      .toSorted((left, right) => left.name.localeCompare(right.name));
    return {items: [...SYSTEM_LABELS, ...userLabels]};
  }
}
