import {describe, expect, it} from 'vitest';

import {appendCharge, computeQuotaAvailableAt} from './import-quota.js';

const charges = [
  {units: 500, endedAtMs: 0},
  {units: 3000, endedAtMs: 10_000},
];

describe('computeQuotaAvailableAt', () => {
  const now = new Date(20_000);

  it('returns now when the units fit exactly', () => {
    expect(computeQuotaAvailableAt(charges, 500, now)).toEqual(now);
  });

  it.each([
    [501, 60_000],
    [1001, 70_000],
  ])(
    'delays %i units until enough charges have expired',
    (units, expectedTimeMs) => {
      expect(computeQuotaAvailableAt(charges, units, now)).toEqual(
        new Date(expectedTimeMs),
      );
    },
  );
});

describe('appendCharge', () => {
  it('drops the charges that have expired', () => {
    expect(appendCharge(charges, 5, new Date(60_000))).toEqual([
      {units: 3000, endedAtMs: 10_000},
      {units: 5, endedAtMs: 60_000},
    ]);
  });
});
