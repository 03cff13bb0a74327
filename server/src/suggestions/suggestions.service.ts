import {Injectable} from '@nestjs/common';
import {DataSource, type EntityManager, In} from 'typeorm';

import {lockAccount} from '../accounts/lock-account.js';
import {ApiError} from '../common/api-error.js';
import {Clock} from '../config/clock.js';
import {type RuleChanges, type RuleDto, mapRule} from '../rules/rule.dto.js';
import {Rule} from '../rules/rule.entity.js';
import {RulesService} from '../rules/rules.service.js';
import {isSenderRule} from './is-sender-rule.js';
import {type SuggestionListDto, mapSuggestion} from './suggestion.dto.js';
import {Suggestion, type SuggestionStatus} from './suggestion.entity.js';

@Injectable()
export class SuggestionsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly rulesService: RulesService,
  ) {}

  /** Omits suggestions that duplicate a rule written since the nightly run. */
  async listSuggestions(accountId: string): Promise<SuggestionListDto> {
    const {manager} = this.dataSource;
    const [suggestions, rules] = await Promise.all([
      manager.find(Suggestion, {
        where: {accountId, status: 'pending'},
        order: {evidenceCount: 'DESC', senderAddress: 'ASC'},
      }),
      manager.findBy(Rule, {accountId}),
    ]);
    const isDuplicate = ({senderAddress, proposedRule}: Suggestion) =>
      rules.some(rule =>
        isSenderRule(rule, senderAddress, proposedRule.targetIntray),
      );
    return {
      items: suggestions
        .filter(suggestion => !isDuplicate(suggestion))
        .map(mapSuggestion),
    };
  }

  /**
   * Inserts the proposed rule with the user's `changes`. The rule takes the suggestion's id,
   * so a repeated request creates no second rule.
   */
  acceptSuggestion(
    accountId: string,
    suggestionId: string,
    changes?: RuleChanges,
  ): Promise<RuleDto> {
    return this.dataSource.transaction(async manager => {
      const {id, proposedRule} = await this.resolveSuggestion(
        manager,
        accountId,
        suggestionId,
        'accepted',
      );
      const rule = await this.rulesService.insertRule(manager, accountId, {
        ...proposedRule,
        ...changes,
        id,
        origin: 'suggestion',
      });
      return mapRule(rule);
    });
  }

  async dismissSuggestion(
    accountId: string,
    suggestionId: string,
  ): Promise<void> {
    await this.dataSource.transaction(manager =>
      this.resolveSuggestion(manager, accountId, suggestionId, 'dismissed'),
    );
  }

  private async resolveSuggestion(
    manager: EntityManager,
    accountId: string,
    id: string,
    status: SuggestionStatus,
  ): Promise<Suggestion> {
    await lockAccount(manager, accountId);
    const suggestion = await manager.findOneBy(Suggestion, {
      accountId,
      id,
      status: In(['pending', status]),
    });
    if (!suggestion) {
      throw new ApiError(
        404,
        'suggestion_not_found',
        `No pending suggestion has the id ${id}`,
      );
    }
    await manager.update(
      Suggestion,
      {id},
      {status, resolvedAt: this.clock.now()},
    );
    return suggestion;
  }
}
