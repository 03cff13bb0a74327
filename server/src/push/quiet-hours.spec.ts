import {describe, expect, it} from 'vitest';

import {type QuietHours, isQuietTime} from './quiet-hours.js';

const OVERNIGHT: QuietHours = {
  quietHoursEnabled: true,
  quietHoursStart: '22:00',
  quietHoursEnd: '07:00',
};

const createUtcTime = (time: string) => new Date(`2027-01-11T${time}:00Z`);

describe('isQuietTime', () => {
  it.each([
    ['21:59', false],
    ['22:00', true],
    ['00:00', true],
    ['06:59', true],
    ['07:00', false],
  ])('at %s is %s for a range that crosses midnight', (time, expected) => {
    expect(isQuietTime(OVERNIGHT, 'UTC', createUtcTime(time))).toBe(expected);
  });

  it.each([
    ['08:59', false],
    ['09:00', true],
    ['12:00', false],
  ])('at %s is %s for a range within one day', (time, expected) => {
    expect(
      isQuietTime(
        {...OVERNIGHT, quietHoursStart: '09:00', quietHoursEnd: '12:00'},
        'UTC',
        createUtcTime(time),
      ),
    ).toBe(expected);
  });

  it("uses the account's timezone", () => {
    expect(isQuietTime(OVERNIGHT, 'Asia/Tokyo', createUtcTime('14:00'))).toBe(
      true,
    );
  });

  it('is false while quiet hours are off', () => {
    expect(
      isQuietTime(
        {...OVERNIGHT, quietHoursEnabled: false},
        'UTC',
        createUtcTime('23:00'),
      ),
    ).toBe(false);
  });

  it('is false when the start equals the end', () => {
    expect(
      isQuietTime(
        {...OVERNIGHT, quietHoursEnd: '22:00'},
        'UTC',
        createUtcTime('22:00'),
      ),
    ).toBe(false);
  });
});
