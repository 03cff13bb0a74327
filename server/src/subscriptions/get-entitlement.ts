import {DAY_MS, addMilliseconds} from '../common/durations.js';
import type {Subscription} from './subscription.entity.js';

export const TRIAL_DURATION_MS = 30 * DAY_MS;

export interface Entitlement {
  /** `none` until the first rule is enabled. */
  status: 'none' | 'trial' | 'active' | 'expired';
  /** When the rules will pause. Null while a subscription renews. */
  endsAt: Date | null;
  remainingDayCount: number | null;
}

function buildEntitlement(
  status: Entitlement['status'],
  endsAt: Date | null,
  now: Date,
): Entitlement {
  const remainingDayCount =
    endsAt &&
    Math.max(0, Math.ceil((endsAt.getTime() - now.getTime()) / DAY_MS));
  return {status, endsAt, remainingDayCount};
}

export function getEntitlement(
  trialStartedAt: Date | null,
  subscription: Pick<
    Subscription,
    'status' | 'renewalState' | 'expiresAt'
  > | null,
  now: Date,
): Entitlement {
  const trialEndsAt =
    trialStartedAt && addMilliseconds(trialStartedAt, TRIAL_DURATION_MS);

  if (subscription?.status === 'active') {
    const {renewalState, expiresAt} = subscription;
    const endsAt =
      trialEndsAt && trialEndsAt > expiresAt ? trialEndsAt : expiresAt;
    return buildEntitlement(
      'active',
      renewalState === 'renewing' ? null : endsAt,
      now,
    );
  }
  if (trialEndsAt && now < trialEndsAt) {
    return buildEntitlement('trial', trialEndsAt, now);
  }
  return buildEntitlement(trialEndsAt ? 'expired' : 'none', null, now);
}
