import {ApiError} from '../common/api-error.js';
import type {Store} from './store-purchase.js';

/** A final answer about a purchase in its current state; a retry would get the same one. */
export class PurchaseRefusedError extends ApiError {}

export class StoreUnavailableError extends ApiError {
  constructor(store: Store, reason: string) {
    super(503, 'store_unavailable', `Store ${store} is unavailable: ${reason}`);
  }
}

export function createInvalidReceiptError(
  reason: string,
): PurchaseRefusedError {
  return new PurchaseRefusedError(
    400,
    'invalid_receipt',
    `Invalid purchaseToken: ${reason}`,
  );
}

/** `status` is undefined when the store did not respond. */
export function mapStoreStatus(
  store: Store,
  status: number | undefined,
): ApiError {
  if (status === 400 || status === 404 || status === 410) {
    return createInvalidReceiptError(
      `store ${store} has no such purchase for this app`,
    );
  }
  return new StoreUnavailableError(
    store,
    status ? `status ${status}` : 'no response',
  );
}
