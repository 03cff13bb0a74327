import {Controller, Get, Param, StreamableFile} from '@nestjs/common';
import {ApiOkResponse, ApiProduces} from '@nestjs/swagger';

import {Account} from '../accounts/account.entity.js';
import {CurrentAccount} from '../auth/auth.decorators.js';
import {messageIdSchema} from '../messages/message.dto.js';
import {
  type ConversationDto,
  type MessageContentDto,
  type MessageDetailDto,
  attachmentIndexSchema,
  conversationSchema,
  messageContentSchema,
  messageDetailSchema,
} from './reading.dto.js';
import {ReadingService} from './reading.service.js';

@Controller('messages/:id')
export class ReadingController {
  constructor(private readonly readingService: ReadingService) {}

  @Get()
  @ApiOkResponse({standardSchema: messageDetailSchema})
  getMessage(
    @CurrentAccount() account: Account,
    @Param('id', {schema: messageIdSchema}) id: string,
  ): Promise<MessageDetailDto> {
    return this.readingService.getMessage(account, id);
  }

  @Get('content')
  @ApiOkResponse({standardSchema: messageContentSchema})
  getMessageContent(
    @CurrentAccount() account: Account,
    @Param('id', {schema: messageIdSchema}) id: string,
  ): Promise<MessageContentDto> {
    return this.readingService.getMessageContent(account, id);
  }

  @Get('conversation')
  @ApiOkResponse({standardSchema: conversationSchema})
  getConversation(
    @CurrentAccount() account: Account,
    @Param('id', {schema: messageIdSchema}) id: string,
  ): Promise<ConversationDto> {
    return this.readingService.getConversation(account, id);
  }

  /** The sender controls the name and type, so neither appears in a header. */
  @Get('attachments/:index')
  @ApiProduces('application/octet-stream')
  @ApiOkResponse({schema: {type: 'string', format: 'binary'}})
  async downloadAttachment(
    @CurrentAccount() account: Account,
    @Param('id', {schema: messageIdSchema}) id: string,
    @Param('index', {schema: attachmentIndexSchema}) index: number,
  ): Promise<StreamableFile> {
    const {content} = await this.readingService.getAttachment(
      account,
      id,
      index,
    );
    return new StreamableFile(content, {disposition: 'attachment'});
  }
}
