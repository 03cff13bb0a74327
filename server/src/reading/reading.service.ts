import {Injectable} from '@nestjs/common';
import {takeWhile} from 'es-toolkit';

import type {Account} from '../accounts/account.entity.js';
import {ApiError} from '../common/api-error.js';
import {GmailClientFactory} from '../gmail/gmail-client.factory.js';
import {DRAFT, SPAM, TRASH} from '../gmail/system-labels.js';
import {mapMessage} from '../messages/message.dto.js';
import {MailLoader, rethrowAsDeleted} from './mail-loader.js';
import type {MailAttachment} from './mime/parsed-mail.js';
import {
  type ConversationDto,
  type MessageContentDto,
  type MessageDetailDto,
  mapEarlierMessage,
  mapMessageContent,
} from './reading.dto.js';

const HIDDEN_LABEL_IDS = new Set([DRAFT, SPAM, TRASH]);

@Injectable()
export class ReadingService {
  constructor(
    private readonly gmailClientFactory: GmailClientFactory,
    private readonly mailLoader: MailLoader,
  ) {}

  async getMessage(account: Account, id: string): Promise<MessageDetailDto> {
    const message = await this.mailLoader.getMessageRow(account.id, id);
    return {
      ...mapMessage(message),
      ...(await this.getMessageContent(account, id)),
    };
  }

  /** Needs no row, which sent and old mail lack. The Gmail token scopes it to the account. */
  async getMessageContent(
    account: Account,
    id: string,
  ): Promise<MessageContentDto> {
    const gmail = this.gmailClientFactory.createClient(account);
    return mapMessageContent(
      account,
      id,
      await this.mailLoader.loadMail(gmail, id),
    );
  }

  async getConversation(
    account: Account,
    id: string,
  ): Promise<ConversationDto> {
    const {threadId} = await this.mailLoader.getMessageRow(account.id, id);
    const gmail = this.gmailClientFactory.createClient(account);
    const threadMessages = await gmail
      .listThreadMessages(threadId)
      .catch(rethrowAsDeleted);
    return {
      items: takeWhile(threadMessages, message => message.id !== id)
        .filter(
          ({labelIds}) =>
            !labelIds.some(labelId => HIDDEN_LABEL_IDS.has(labelId)),
        )
        .map(mapEarlierMessage),
    };
  }

  async getAttachment(
    account: Account,
    id: string,
    index: number,
  ): Promise<MailAttachment> {
    const gmail = this.gmailClientFactory.createClient(account);
    const {attachments} = await this.mailLoader.loadMail(gmail, id);
    const attachment = attachments[index];
    if (!attachment) {
      throw new ApiError(
        404,
        'attachment_not_found',
        `Message ${id} has no attachment at index ${index}`,
      );
    }
    return attachment;
  }
}
