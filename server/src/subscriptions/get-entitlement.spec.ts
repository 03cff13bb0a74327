import {describe, expect, it} from 'vitest';

import {DAY_MS, addMilliseconds} from '../common/durations.js';
import {getEntitlement} from './get-entitlement.js';

const NOW = new Date('2027-03-01T10:00:00Z');

const addDays = (dayCount: number) => addMilliseconds(NOW, dayCount * DAY_MS);

describe('getEntitlement', () => {
  it('is none before the trial starts', () => {
    expect(getEntitlement(null, null, NOW).status).toBe('none');
  });

  it('rounds the remaining days of the trial up', () => {
    expect(getEntitlement(addDays(-29.5), null, NOW)).toEqual({
      status: 'trial',
      endsAt: addDays(0.5),
      remainingDayCount: 1,
    });
  });

  it('expires exactly 30 days after the trial starts', () => {
    expect(getEntitlement(addDays(-30), null, NOW).status).toBe('expired');
  });

  it('keeps the last known status after expiresAt', () => {
    const entitlement = getEntitlement(
      addDays(-90),
      {status: 'active', renewalState: 'renewing', expiresAt: addDays(-2)},
      NOW,
    );

    expect(entitlement).toEqual({
      status: 'active',
      endsAt: null,
      remainingDayCount: null,
    });
  });

  it('ends with a cancelled subscription', () => {
    const entitlement = getEntitlement(
      addDays(-90),
      {status: 'active', renewalState: 'cancelled', expiresAt: addDays(2)},
      NOW,
    );

    expect(entitlement).toEqual({
      status: 'active',
      endsAt: addDays(2),
      remainingDayCount: 2,
    });
  });

  it('ends with a trial that outlasts a cancelled subscription', () => {
    const {endsAt} = getEntitlement(
      addDays(-10),
      {status: 'active', renewalState: 'cancelled', expiresAt: addDays(2)},
      NOW,
    );

    expect(endsAt).toEqual(addDays(20));
  });

  it('returns to a running trial after a refund', () => {
    const {status} = getEntitlement(
      addDays(-10),
      {status: 'expired', renewalState: 'cancelled', expiresAt: addDays(25)},
      NOW,
    );

    expect(status).toBe('trial');
  });
});
