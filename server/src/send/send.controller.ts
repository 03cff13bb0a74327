import {Body, Controller, Get, Param, Post, UseGuards} from '@nestjs/common';
import {ApiCreatedResponse, ApiOkResponse} from '@nestjs/swagger';
import {Throttle} from '@nestjs/throttler';
import {z} from 'zod';

import {Account} from '../accounts/account.entity.js';
import {CurrentAccount} from '../auth/auth.decorators.js';
import {MINUTE_MS} from '../common/durations.js';
import {
  ApiIdempotencyKey,
  IdempotencyKey,
} from '../common/idempotency-key.decorator.js';
import {RateLimitGuard} from '../common/rate-limit.guard.js';
import type {MessageReference} from '../gmail/gmail.types.js';
import {ContactsService} from './contacts.service.js';
import {
  type ContactListDto,
  type SendRequest,
  type SendStatusDto,
  contactListSchema,
  sendRequestSchema,
  sendResultSchema,
  sendStatusSchema,
} from './send.dto.js';
import {SendService} from './send.service.js';

/** A reply costs about 180 of the 6,000 quota units per minute, and sorting needs the rest. */
const MAX_SENDS_PER_MINUTE = 20;

@Controller()
export class SendController {
  constructor(
    private readonly sendService: SendService,
    private readonly contactsService: ContactsService,
  ) {}

  @Post('send')
  @UseGuards(RateLimitGuard)
  @Throttle({default: {limit: MAX_SENDS_PER_MINUTE, ttl: MINUTE_MS}})
  @ApiIdempotencyKey()
  @ApiCreatedResponse({standardSchema: sendResultSchema})
  sendMessage(
    @CurrentAccount() account: Account,
    @Body({schema: sendRequestSchema}) request: SendRequest,
    @IdempotencyKey() idempotencyKey: string | undefined,
  ): Promise<MessageReference> {
    return this.sendService.sendMessage(account, request, idempotencyKey);
  }

  @Get('send/:idempotencyKey')
  @ApiOkResponse({standardSchema: sendStatusSchema})
  getSendStatus(
    @CurrentAccount() account: Account,
    @Param('idempotencyKey', {schema: z.string().regex(/^[ -~]+$/)})
    idempotencyKey: string,
  ): Promise<SendStatusDto> {
    return this.sendService.getSendStatus(account, idempotencyKey);
  }

  @Get('contacts')
  @ApiOkResponse({standardSchema: contactListSchema})
  listContacts(@CurrentAccount() account: Account): Promise<ContactListDto> {
    return this.contactsService.listContacts(account.id);
  }
}
