import {Controller, Get, Query} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';

import {Account} from '../accounts/account.entity.js';
import {CurrentAccount} from '../auth/auth.decorators.js';
import {type GmailLabelListDto, gmailLabelListSchema} from './mailbox.dto.js';
import {MailboxService} from './mailbox.service.js';
import {
  type GmailSearchQuery,
  type MessagePageDto,
  gmailSearchQuerySchema,
  messagePageSchema,
} from './message-list.dto.js';

@Controller('gmail')
export class MailboxController {
  constructor(private readonly mailboxService: MailboxService) {}

  @Get('messages')
  @ApiOkResponse({standardSchema: messagePageSchema})
  searchGmail(
    @CurrentAccount() account: Account,
    @Query({schema: gmailSearchQuerySchema}) query: GmailSearchQuery,
  ): Promise<MessagePageDto> {
    return this.mailboxService.searchGmail(account, query);
  }

  @Get('labels')
  @ApiOkResponse({standardSchema: gmailLabelListSchema})
  listGmailLabels(
    @CurrentAccount() account: Account,
  ): Promise<GmailLabelListDto> {
    return this.mailboxService.listLabels(account);
  }
}
