import {Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';

import {loadCorrectedMessage, loadRecentMessages} from '../recent-messages.js';
import {findInsertionIndex} from '../rule-insertion.js';
import {RuleListService} from '../rule-list.service.js';
import {buildRulePreview} from './build-rule-preview.js';
import type {RulePreviewDto, RulePreviewRequest} from './rule-preview.dto.js';

@Injectable()
export class RulePreviewService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly ruleListService: RuleListService,
  ) {}

  /** Previews the rule at the position that saving it would give it. */
  async previewRule(
    accountId: string,
    request: RulePreviewRequest,
  ): Promise<RulePreviewDto> {
    const {manager} = this.dataSource;
    const [rules, messages, correctedMessage] = await Promise.all([
      this.ruleListService.loadRules(manager, accountId),
      loadRecentMessages(manager, accountId),
      loadCorrectedMessage(manager, accountId, request.correctedMessageId),
    ]);
    let index = rules.findIndex(rule => rule.id === request.id);
    if (index === -1) {
      index =
        request.origin === 'user'
          ? rules.length
          : findInsertionIndex(rules, request, messages, correctedMessage);
    }
    return buildRulePreview(request, rules.slice(0, index), messages);
  }
}
