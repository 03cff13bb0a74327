import {Injectable} from '@nestjs/common';
import {randomUUID} from 'node:crypto';
import type {EntityManager} from 'typeorm';

import {Account} from '../accounts/account.entity.js';
import {ApiError} from '../common/api-error.js';
import {Clock} from '../config/clock.js';
import {JobQueue} from '../jobs/job-queue.service.js';
import {enqueueSync} from '../sync/sync.queue.js';
import {assignPositions} from './rule-insertion.js';
import {MAX_RULE_COUNT, type RuleCreation} from './rule.dto.js';
import {Rule} from './rule.entity.js';

/** Stores an account's rules as one ordered list. */
@Injectable()
export class RuleListService {
  constructor(
    private readonly clock: Clock,
    private readonly jobQueue: JobQueue,
  ) {}

  /** Includes the disabled rules. */
  loadRules(manager: EntityManager, accountId: string): Promise<Rule[]> {
    return manager.find(Rule, {where: {accountId}, order: {position: 'ASC'}});
  }

  /** The position is assigned by `saveRules`. */
  buildRule(accountId: string, creation: RuleCreation): Omit<Rule, 'position'> {
    const {
      id = randomUUID(),
      name,
      matchMode,
      conditions,
      targetIntray,
      enabled,
      origin,
    } = creation;
    return {
      accountId,
      id,
      name,
      matchMode,
      conditions,
      targetIntray,
      enabled,
      origin,
      createdAt: this.clock.now(),
    };
  }

  /**
   * Inserts or updates `orderedRules`, which is the complete list, and starts the trial at the
   * first enabled rule. `manager`'s transaction holds the lock on `account`.
   */
  async saveRules(
    manager: EntityManager,
    account: Account,
    orderedRules: Omit<Rule, 'position'>[],
  ): Promise<Rule[]> {
    if (orderedRules.length > MAX_RULE_COUNT) {
      throw new ApiError(
        409,
        'rule_limit_exceeded',
        `An account can have at most ${MAX_RULE_COUNT} rules`,
        {
          rules: `You can have up to ${MAX_RULE_COUNT} rules. Delete one to add another.`,
        },
      );
    }
    const rules = assignPositions(orderedRules);
    await manager.upsert(Rule, rules, {
      conflictPaths: ['accountId', 'id'],
      skipUpdateIfNoValuesChanged: true,
    });
    if (!account.trialStartedAt && rules.some(rule => rule.enabled)) {
      await manager.update(Account, account.id, {
        trialStartedAt: this.clock.now(),
      });
      // The sync creates the Triage labels.
      await enqueueSync(this.jobQueue, account.id, manager);
    }
    return rules;
  }
}
