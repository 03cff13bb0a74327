import type {Account} from '../accounts/account.entity.js';
import type {ScheduledIntray} from '../messages/intray.js';
import type {MessageFacts} from '../rules/evaluate-rules.js';
import type {Rule} from '../rules/rule.entity.js';
import type {Settings} from '../settings/settings.entity.js';
import type {Entitlement} from '../subscriptions/get-entitlement.js';
import type {SortingState} from './get-sorting-state.js';

type SortingRule = Omit<Rule, 'accountId' | 'origin' | 'createdAt'>;

/** Everything that decides where an account's mail goes at one instant. */
export interface SortingContext {
  account: Account;
  settings: Settings;
  /** The enabled rules, by position. */
  rules: SortingRule[];
  /** Returns the first of `rules` that matches. */
  findRule: (message: MessageFacts) => SortingRule | undefined;
  entitlement: Entitlement;
  sortingState: SortingState;
  now: Date;
  getNextRelease: (intray: ScheduledIntray) => Date;
}
