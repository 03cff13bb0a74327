import moment from 'moment';

import type {Account, Subscription} from 'src/apis/generatedApi';

import {formatCount} from './counts';

type Entitlement = Account['entitlement'];

const WARNING_DAY_COUNT = 3;

export const isEndingSoon = ({remainingDayCount}: Entitlement) =>
  remainingDayCount !== null && remainingDayCount <= WARNING_DAY_COUNT;

/** True while the store can still charge for it, so that a second purchase would bill twice. */
export const isSubscriptionOpen = ({status, renewalState}: Subscription) =>
  status === 'active' || renewalState !== 'cancelled';

/** "in 12 days", or "today" while the store has yet to confirm the end. */
export const formatTimeUntilEnd = ({remainingDayCount}: Entitlement) =>
  remainingDayCount ? `in ${formatCount(remainingDayCount, 'day')}` : 'today';

export const formatEntitlementStatus = ({
  status,
  remainingDayCount,
}: Entitlement) => {
  if (status === 'none') return 'Free';
  if (status === 'expired') return 'Ended';
  if (remainingDayCount === null) return 'Active';
  return remainingDayCount > 0
    ? `${formatCount(remainingDayCount, 'day')} left`
    : 'Ends today';
};

const describeOpenSubscription = ({
  status,
  renewalState,
  expiresAt,
}: Subscription) => {
  const date = moment(expiresAt).format('D MMMM');
  if (renewalState === 'paymentFailed') {
    return {
      title: 'Your payment failed',
      subtitle:
        status === 'active'
          ? `Update your payment method by ${date} to keep your rules running.`
          : 'Your rules are paused until you update your payment method.',
    };
  }
  if (renewalState === 'cancelled') {
    return {
      title: 'Renewal is off',
      subtitle: `Your subscription ends on ${date}.`,
    };
  }
  return status === 'active'
    ? {
        title: 'You’re subscribed',
        subtitle: `Your subscription renews on ${date}.`,
      }
    : {
        title: 'Subscription paused',
        subtitle: 'Resume it in the store to start your rules again.',
      };
};

export const getPaywallHeading = (
  entitlement: Entitlement,
  subscription: Subscription | null,
) => {
  if (subscription && isSubscriptionOpen(subscription)) {
    return describeOpenSubscription(subscription);
  }
  const subtitles = {
    none: 'Your free month starts with your first rule.',
    trial: `Your free month ends ${formatTimeUntilEnd(entitlement)}.`,
    active: 'Your subscription is active.',
    expired: `Your ${subscription ? 'subscription' : 'free month'} has ended, so your rules are paused.`,
  };
  return {
    title: 'Keep your inbox quiet',
    subtitle: subtitles[entitlement.status],
  };
};
