import {Controller, Get, Query} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';

import {Account} from '../accounts/account.entity.js';
import {CurrentAccount} from '../auth/auth.decorators.js';
import {
  type MessageListQuery,
  type MessagePageDto,
  messageListQuerySchema,
  messagePageSchema,
} from './message-list.dto.js';
import {MessagesService} from './messages.service.js';

@Controller('messages')
export class MessagesController {
  constructor(private readonly messagesService: MessagesService) {}

  @Get()
  @ApiOkResponse({standardSchema: messagePageSchema})
  listMessages(
    @CurrentAccount() account: Account,
    @Query({schema: messageListQuerySchema}) query: MessageListQuery,
  ): Promise<MessagePageDto> {
    return this.messagesService.listMessages(account.id, query);
  }
}
