import {DAY_MS, MINUTE_MS, addMilliseconds} from '../common/durations.js';
import type {StorePurchase} from './store-purchase.js';

export const VERIFICATION_RETRY_DELAY_MS = 15 * MINUTE_MS;

/** At expiry and once a day, so that a lost store notification is noticed. */
export function computeNextVerification(
  {
    status,
    renewalState,
    expiresAt,
  }: Pick<StorePurchase, 'status' | 'renewalState' | 'expiresAt'>,
  now: Date,
): Date | null {
  const nextDay = addMilliseconds(now, DAY_MS);
  if (status === 'expired') {
    return renewalState === 'cancelled' ? null : nextDay;
  }
  if (expiresAt <= now) {
    return addMilliseconds(now, VERIFICATION_RETRY_DELAY_MS);
  }
  return expiresAt < nextDay ? expiresAt : nextDay;
}
