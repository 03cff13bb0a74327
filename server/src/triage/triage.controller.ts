import {Body, Controller, HttpCode, Param, Patch, Post} from '@nestjs/common';
import {ApiNoContentResponse, ApiOkResponse} from '@nestjs/swagger';

import type {Account} from '../accounts/account.entity.js';
import {CurrentAccount} from '../auth/auth.decorators.js';
import {
  ApiIdempotencyKey,
  IdempotencyKey,
} from '../common/idempotency-key.decorator.js';
import {
  type ScheduledIntray,
  scheduledIntraySchema,
} from '../messages/intray.js';
import {
  type MessageDto,
  messageIdSchema,
  messageSchema,
} from '../messages/message.dto.js';
import {MessageActionsService} from './message-actions.service.js';
import {
  type UpdateMessageDto,
  type UpdateMessagesDto,
  type UpdatedMessagesDto,
  updateMessageSchema,
  updateMessagesSchema,
  updatedMessagesSchema,
} from './triage.dto.js';

@Controller()
export class TriageController {
  constructor(private readonly messageActionsService: MessageActionsService) {}

  @Patch('messages/:id')
  @ApiIdempotencyKey()
  @ApiOkResponse({standardSchema: messageSchema})
  updateMessage(
    @CurrentAccount() account: Account,
    @Param('id', {schema: messageIdSchema}) id: string,
    @Body({schema: updateMessageSchema}) body: UpdateMessageDto,
    @IdempotencyKey() idempotencyKey: string | undefined,
  ): Promise<MessageDto> {
    return this.messageActionsService.updateMessage(
      account.id,
      id,
      body,
      idempotencyKey,
    );
  }

  @Post('messages/batch')
  @HttpCode(200)
  @ApiIdempotencyKey()
  @ApiOkResponse({standardSchema: updatedMessagesSchema})
  updateMessages(
    @CurrentAccount() account: Account,
    @Body({schema: updateMessagesSchema}) body: UpdateMessagesDto,
    @IdempotencyKey() idempotencyKey: string | undefined,
  ): Promise<UpdatedMessagesDto> {
    return this.messageActionsService.updateMessages(
      account.id,
      body,
      idempotencyKey,
    );
  }

  @Post('intrays/:intray/release')
  @HttpCode(204)
  @ApiIdempotencyKey()
  @ApiNoContentResponse()
  releaseIntray(
    @CurrentAccount() account: Account,
    @Param('intray', {schema: scheduledIntraySchema}) intray: ScheduledIntray,
    @IdempotencyKey() idempotencyKey: string | undefined,
  ): Promise<void> {
    return this.messageActionsService.releaseIntray(
      account.id,
      intray,
      idempotencyKey,
    );
  }
}
