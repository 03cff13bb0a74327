import {
  EXPIRED_ACCOUNT_FIELDS,
  createSubscription,
} from 'dev/backend/fixtures/subscription';
import type {Account, Subscription} from 'src/apis/generatedApi';

import {formatEntitlementStatus, getPaywallHeading} from '../subscription';

it.each<[Account['entitlement']['status'], number | null, string]>([
  ['none', null, 'Free'],
  ['trial', 1, '1 day left'],
  ['active', null, 'Active'],
  ['active', 12, '12 days left'],
  ['active', 0, 'Ends today'],
  ['expired', null, 'Ended'],
])(
  'formats status %s with %s remaining days as "%s"',
  (status, remainingDayCount, expectedText) => {
    expect(
      formatEntitlementStatus({status, remainingDayCount, endsAt: null}),
    ).toBe(expectedText);
  },
);

it.each<[Subscription['status'], Subscription['renewalState'], string]>([
  ['active', 'renewing', 'Your subscription renews on 9 February.'],
  ['active', 'cancelled', 'Your subscription ends on 9 February.'],
  [
    'active',
    'paymentFailed',
    'Update your payment method by 9 February to keep your rules running.',
  ],
  [
    'expired',
    'paymentFailed',
    'Your rules are paused until you update your payment method.',
  ],
  ['expired', 'renewing', 'Resume it in the store to start your rules again.'],
  [
    'expired',
    'cancelled',
    'Your subscription has ended, so your rules are paused.',
  ],
])(
  'describes a subscription that is %s and %s',
  (status, renewalState, expectedSubtitle) => {
    const subscription = createSubscription({
      status,
      renewalState,
      expiresAt: '2027-02-09T12:00:00',
    });

    expect(
      getPaywallHeading(EXPIRED_ACCOUNT_FIELDS.entitlement, subscription)
        .subtitle,
    ).toBe(expectedSubtitle);
  },
);
