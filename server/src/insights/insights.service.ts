import {Injectable} from '@nestjs/common';
import {DataSource, MoreThanOrEqual} from 'typeorm';

import type {Account} from '../accounts/account.entity.js';
import {compileRules} from '../rules/evaluate-rules.js';
import {SortingService} from '../sorting/sorting.service.js';
import {
  type MessageUsage,
  createMessageUsageQuery,
} from '../usage/message-usage.js';
import type {WeekInsightsDto} from './insights.dto.js';
import {computeWeekStart, summarizeWeek} from './summarize-week.js';

@Injectable()
export class InsightsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly sortingService: SortingService,
  ) {}

  async getWeekInsights(account: Account): Promise<WeekInsightsDto> {
    const {manager} = this.dataSource;
    const {rules, settings, now} = await this.sortingService.loadContext(
      manager,
      account,
    );
    const weekStart = computeWeekStart(now, account.timezone);
    const messages = await createMessageUsageQuery(manager, account.id)
      .andWhere({
        sortedOnArrival: true,
        receivedAt: MoreThanOrEqual(weekStart.toJSDate()),
      })
      .getRawMany<MessageUsage>();
    const findWinningRule = compileRules(rules);
    return summarizeWeek({
      messages,
      weekStart,
      predictIntray: message =>
        findWinningRule(message)?.targetIntray ?? settings.unmatchedIntray,
    });
  }
}
