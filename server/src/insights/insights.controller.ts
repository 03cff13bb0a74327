import {Controller, Get} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';

import type {Account} from '../accounts/account.entity.js';
import {CurrentAccount} from '../auth/auth.decorators.js';
import {
  type InsightsTotalDto,
  type WeekInsightsDto,
  insightsTotalSchema,
  weekInsightsSchema,
} from './insights.dto.js';
import {InsightsService} from './insights.service.js';

@Controller('insights')
export class InsightsController {
  constructor(private readonly insightsService: InsightsService) {}

  @Get('week')
  @ApiOkResponse({standardSchema: weekInsightsSchema})
  getWeekInsights(
    @CurrentAccount() account: Account,
  ): Promise<WeekInsightsDto> {
    return this.insightsService.getWeekInsights(account);
  }

  @Get('total')
  @ApiOkResponse({standardSchema: insightsTotalSchema})
  getInsightsTotal(@CurrentAccount() account: Account): InsightsTotalDto {
    return {avoidedCount: account.avoidedCount};
  }
}
