import {Controller, Get, Param} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';

import {Account} from '../accounts/account.entity.js';
import {CurrentAccount} from '../auth/auth.decorators.js';
import {
  type IntraySummariesDto,
  type ReleasedMessagesDto,
  intraySummariesSchema,
  releasedMessagesSchema,
} from './intray.dto.js';
import {type ScheduledIntray, scheduledIntraySchema} from './intray.js';
import {IntraysService} from './intrays.service.js';

@Controller('intrays')
export class IntraysController {
  constructor(private readonly intraysService: IntraysService) {}

  @Get()
  @ApiOkResponse({standardSchema: intraySummariesSchema})
  listIntrays(@CurrentAccount() account: Account): Promise<IntraySummariesDto> {
    return this.intraysService.listIntrays(account);
  }

  @Get(':intray/released-references')
  @ApiOkResponse({standardSchema: releasedMessagesSchema})
  listReleasedMessages(
    @CurrentAccount() account: Account,
    @Param('intray', {schema: scheduledIntraySchema}) intray: ScheduledIntray,
  ): Promise<ReleasedMessagesDto> {
    return this.intraysService.listReleasedMessages(account.id, intray);
  }
}
