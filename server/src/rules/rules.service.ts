import {Injectable} from '@nestjs/common';
import {isEqual} from 'es-toolkit';
import {DataSource, type EntityManager} from 'typeorm';

import type {Account} from '../accounts/account.entity.js';
import {lockAccount} from '../accounts/lock-account.js';
import {ApiError, createValidationError} from '../common/api-error.js';
import {HoldsService} from '../triage/holds.service.js';
import {loadCorrectedMessage, loadRecentMessages} from './recent-messages.js';
import {findInsertionIndex} from './rule-insertion.js';
import {RuleListService} from './rule-list.service.js';
import {createUniqueName, isNameTaken} from './rule-names.js';
import {
  type HeldMatchesDto,
  type RuleChanges,
  type RuleCreation,
  type RuleDto,
  type RuleListDto,
  mapRule,
  mapRuleList,
} from './rule.dto.js';
import {Rule} from './rule.entity.js';

@Injectable()
export class RulesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly ruleListService: RuleListService,
    private readonly holdsService: HoldsService,
  ) {}

  async listRules(accountId: string): Promise<RuleListDto> {
    return mapRuleList(
      await this.ruleListService.loadRules(this.dataSource.manager, accountId),
    );
  }

  createRule(accountId: string, creation: RuleCreation): Promise<RuleDto> {
    return this.dataSource.transaction(async manager =>
      mapRule(await this.insertRule(manager, accountId, creation)),
    );
  }

  /** The user's own rule goes last. A correction or suggestion goes where it takes effect, under a unique name. */
  async insertRule(
    manager: EntityManager,
    accountId: string,
    creation: RuleCreation,
  ): Promise<Rule> {
    const account = await lockAccount(manager, accountId);
    const otherRules = omitRule(
      await this.ruleListService.loadRules(manager, accountId),
      creation.id,
    );
    const rule = this.ruleListService.buildRule(accountId, creation);
    if (creation.origin === 'user') {
      assertNameIsFree(rule.name, otherRules);
    } else {
      rule.name = createUniqueName(
        rule.name,
        otherRules.map(({name}) => name),
      );
    }
    const position =
      creation.position ??
      (await findDefaultPosition(manager, accountId, creation, otherRules));

    const savedRules = await this.ruleListService.saveRules(
      manager,
      account,
      otherRules.toSpliced(position, 0, {...rule, position}),
    );
    return requireRule(savedRules, rule.id);
  }

  updateRule(
    accountId: string,
    ruleId: string,
    changes: RuleChanges,
  ): Promise<RuleDto> {
    return this.runWithLockedRules(
      accountId,
      async (manager, account, rules) => {
        const updatedRule = {...requireRule(rules, ruleId), ...changes};
        assertNameIsFree(updatedRule.name, omitRule(rules, ruleId));
        await this.ruleListService.saveRules(
          manager,
          account,
          rules.map(rule => (rule.id === ruleId ? updatedRule : rule)),
        );
        return mapRule(updatedRule);
      },
    );
  }

  deleteRule(accountId: string, ruleId: string): Promise<void> {
    return this.runWithLockedRules(
      accountId,
      async (manager, account, rules) => {
        const {id} = requireRule(rules, ruleId);
        await manager.delete(Rule, {accountId, id});
        await this.ruleListService.saveRules(
          manager,
          account,
          omitRule(rules, id),
        );
      },
    );
  }

  reorderRules(accountId: string, ruleIds: string[]): Promise<RuleListDto> {
    return this.runWithLockedRules(
      accountId,
      async (manager, account, rules) => {
        if (!isEqual(ruleIds.toSorted(), rules.map(rule => rule.id).sort())) {
          throw createValidationError({
            ruleIds: 'Your rules have changed. Try again.',
          });
        }
        const orderedRules = ruleIds.map(ruleId => requireRule(rules, ruleId));
        return mapRuleList(
          await this.ruleListService.saveRules(manager, account, orderedRules),
        );
      },
    );
  }

  countHeldMatches(accountId: string, ruleId: string): Promise<HeldMatchesDto> {
    return this.runWithLockedRules(
      accountId,
      async (manager, account, rules) => {
        const {id} = requireRule(rules, ruleId);
        return {
          messageCount: await this.holdsService.countResortableMessages(
            manager,
            account,
            id,
          ),
        };
      },
    );
  }

  moveHeldMatches(accountId: string, ruleId: string): Promise<void> {
    return this.runWithLockedRules(accountId, (manager, account, rules) =>
      this.holdsService.resortHeldMessages(
        manager,
        account,
        requireRule(rules, ruleId).id,
      ),
    );
  }

  private runWithLockedRules<T>(
    accountId: string,
    callback: (
      manager: EntityManager,
      account: Account,
      rules: Rule[],
    ) => Promise<T>,
  ): Promise<T> {
    return this.dataSource.transaction(async manager => {
      const account = await lockAccount(manager, accountId);
      const rules = await this.ruleListService.loadRules(manager, accountId);
      return callback(manager, account, rules);
    });
  }
}

async function findDefaultPosition(
  manager: EntityManager,
  accountId: string,
  creation: RuleCreation,
  otherRules: Rule[],
): Promise<number> {
  if (creation.origin === 'user') {
    return otherRules.length;
  }
  return findInsertionIndex(
    otherRules,
    creation,
    await loadRecentMessages(manager, accountId),
    await loadCorrectedMessage(manager, accountId, creation.correctedMessageId),
  );
}

function requireRule(rules: Rule[], ruleId: string): Rule {
  const rule = rules.find(({id}) => id === ruleId);
  if (!rule) {
    throw new ApiError(404, 'rule_not_found', `No rule has the id ${ruleId}`);
  }
  return rule;
}

function omitRule(rules: Rule[], ruleId: string | undefined): Rule[] {
  return rules.filter(({id}) => id !== ruleId);
}

function assertNameIsFree(name: string, otherRules: Rule[]): void {
  if (
    isNameTaken(
      name,
      otherRules.map(rule => rule.name),
    )
  ) {
    throw createValidationError({
      name: 'You already have a rule with this name',
    });
  }
}
