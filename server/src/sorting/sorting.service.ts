import {Injectable} from '@nestjs/common';
import {memoize, once} from 'es-toolkit';
import type {EntityManager} from 'typeorm';

import type {Account} from '../accounts/account.entity.js';
import {Clock} from '../config/clock.js';
import type {ScheduledIntray} from '../messages/intray.js';
import {compileRules} from '../rules/evaluate-rules.js';
import {getEntitlement} from '../subscriptions/get-entitlement.js';
import {computeNextRelease} from '../triage/compute-next-release.js';
import {getSortingState} from './get-sorting-state.js';
import {loadSortingInputs} from './load-sorting-inputs.js';
import type {SortingContext} from './sorting-context.js';

@Injectable()
export class SortingService {
  constructor(private readonly clock: Clock) {}

  async loadContext(
    manager: EntityManager,
    account: Account,
  ): Promise<SortingContext> {
    const {settings, rules, subscription} = await loadSortingInputs(
      manager,
      account.id,
    );
    const now = this.clock.now();
    const entitlement = getEntitlement(
      account.trialStartedAt,
      subscription,
      now,
    );
    const schedule = {...settings, timezone: account.timezone};
    const getCompiledRules = once(() => compileRules(rules));
    return {
      account,
      settings,
      rules,
      findRule: message => getCompiledRules()(message),
      entitlement,
      sortingState: getSortingState(account, entitlement, rules.length > 0),
      now,
      getNextRelease: memoize((intray: ScheduledIntray) =>
        computeNextRelease(intray, now, schedule),
      ),
    };
  }
}
