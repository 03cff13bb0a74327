import {type EntityManager, EntityNotFoundError} from 'typeorm';

import {Account} from './account.entity.js';

/**
 * Serialises transactions on one account's rows. Take it before any other row
 * lock, so that two transactions cannot deadlock.
 */
export async function lockAccount(
  manager: EntityManager,
  accountId: string,
): Promise<Account> {
  const [account] = await manager.query<Account[]>(
    'SELECT * FROM account WHERE id = $1 FOR NO KEY UPDATE',
    [accountId],
  );
  if (!account) {
    throw new EntityNotFoundError(Account, {id: accountId});
  }
  return account;
}
