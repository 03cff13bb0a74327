import {DAY_MS, addMilliseconds} from '../common/durations.js';
import type {Subscription} from './subscription.entity.js';

export const TRIAL_DURATION_MS = 30 * DAY_MS;

export interface Entitlement {
  /** `none` until the first rule is enabled. */
  status: 'none' | 'trial' | 'active' | 'expired';
  endsAt: Date | null;
  remainingDayCount: number | null;
}

export function getEntitlement(
  trialStartedAt: Date | null,
  subscription: Pick<Subscription, 'status' | 'expiresAt'> | null,
  now: Date,
): Entitlement {
  const countDaysUntil = (endsAt: Date | null) =>
    endsAt &&
    Math.max(0, Math.ceil((endsAt.getTime() - now.getTime()) / DAY_MS));

  if (subscription?.status === 'active') {
    const endsAt = subscription.expiresAt;
    return {
      status: 'active',
      endsAt,
      remainingDayCount: countDaysUntil(endsAt),
    };
  }
  if (!trialStartedAt) {
    return {status: 'none', endsAt: null, remainingDayCount: null};
  }
  const endsAt = addMilliseconds(trialStartedAt, TRIAL_DURATION_MS);
  return now < endsAt
    ? {status: 'trial', endsAt, remainingDayCount: countDaysUntil(endsAt)}
    : {status: 'expired', endsAt: null, remainingDayCount: null};
}
