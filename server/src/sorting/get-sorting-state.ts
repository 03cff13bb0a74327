import {z} from 'zod';

import type {Account} from '../accounts/account.entity.js';
import type {Entitlement} from '../subscriptions/get-entitlement.js';

export const sortingStateSchema = z
  .enum(['noRules', 'active', 'paused', 'off', 'reconnectRequired'])
  .meta({id: 'SortingState'});
export type SortingState = z.infer<typeof sortingStateSchema>;

export function getSortingState(
  account: Pick<Account, 'reconnectRequiredAt' | 'sortingStoppedAt'>,
  entitlement: Pick<Entitlement, 'status'>,
  hasEnabledRule: boolean,
): SortingState {
  if (account.reconnectRequiredAt) {
    return 'reconnectRequired';
  }
  if (account.sortingStoppedAt) {
    return 'off';
  }
  if (entitlement.status === 'expired') {
    return 'paused';
  }
  return hasEnabledRule ? 'active' : 'noRules';
}

/** While sorting is suspended, new mail is `unsorted` and no hold begins. */
export function isSortingSuspended(sortingState: SortingState): boolean {
  return sortingState !== 'active' && sortingState !== 'noRules';
}
