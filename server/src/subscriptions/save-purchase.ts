import {pick} from 'es-toolkit';
import {type EntityManager, In, Not} from 'typeorm';

import {lockAccount} from '../accounts/lock-account.js';
import {computeNextVerification} from './compute-next-verification.js';
import type {StorePurchase} from './store-purchase.js';
import {PurchaseRefusedError} from './subscription-errors.js';
import {Subscription} from './subscription.entity.js';

export interface VerifiedPurchase extends StorePurchase {
  lastVerifiedAt: Date;
}

/** An account keeps the newest state of one purchase: the one that lasts longest. */
function shouldReplace(
  current: Subscription,
  purchase: VerifiedPurchase,
): boolean {
  if (current.purchaseId === purchase.purchaseId) {
    return purchase.lastVerifiedAt >= current.lastVerifiedAt;
  }
  if (current.status !== purchase.status) {
    return purchase.status === 'active';
  }
  return (
    purchase.replacedPurchaseId === current.purchaseId ||
    purchase.expiresAt > current.expiresAt
  );
}

/** Only the account that bought a purchase can take it, or its predecessor, from another account. */
async function removeFromOtherAccounts(
  manager: EntityManager,
  accountId: string,
  purchase: StorePurchase,
): Promise<void> {
  const {store, purchaseId, replacedPurchaseId, status} = purchase;
  const purchaseIds =
    replacedPurchaseId && status === 'active'
      ? [purchaseId, replacedPurchaseId]
      : [purchaseId];
  const otherSubscriptions = {
    store,
    purchaseId: In(purchaseIds),
    accountId: Not(accountId),
  };
  if (purchase.buyerAccountId === accountId) {
    await manager.delete(Subscription, otherSubscriptions);
  } else if (await manager.existsBy(Subscription, otherSubscriptions)) {
    throw new PurchaseRefusedError(
      409,
      'purchase_in_use',
      'purchaseToken belongs to another account',
    );
  }
}

/** Returns the account's resulting subscription. `manager` must be in a transaction. */
export async function savePurchase(
  manager: EntityManager,
  accountId: string,
  purchase: VerifiedPurchase,
): Promise<Subscription> {
  // Serialises accounts that submit the same purchase at once.
  await manager.query('SELECT pg_advisory_xact_lock(hashtext($1))', [
    purchase.purchaseId,
  ]);
  await lockAccount(manager, accountId);

  const current = await manager.findOneBy(Subscription, {accountId});
  if (current && !shouldReplace(current, purchase)) {
    return current;
  }
  await removeFromOtherAccounts(manager, accountId, purchase);
  const subscription: Subscription = {
    ...pick(purchase, [
      'store',
      'purchaseId',
      'sandbox',
      'storeProductId',
      'status',
      'renewalState',
      'expiresAt',
      'lastVerifiedAt',
    ]),
    accountId,
    nextVerificationAt: computeNextVerification(
      purchase,
      purchase.lastVerifiedAt,
    ),
  };
  await manager.upsert(Subscription, subscription, ['accountId']);
  return subscription;
}
