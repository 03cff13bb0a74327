import type {EntityManager} from 'typeorm';

import {Account} from './account.entity.js';

/**
 * Serialises transactions on one account's rows. Take it before any other row
 * lock, so that two transactions cannot deadlock.
 */
export function lockAccount(
  manager: EntityManager,
  accountId: string,
): Promise<Account> {
  return manager.findOneOrFail(Account, {
    where: {id: accountId},
    lock: {mode: 'for_no_key_update'},
  });
}
