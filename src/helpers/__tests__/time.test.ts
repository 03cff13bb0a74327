import {
  formatDateAndTime,
  formatDayAndTime,
  formatRowTime,
  formatTimeOfDay,
  formatWeekday,
} from '../time';

// Timestamps have no offset, so that the tests hold in any timezone.
const MONDAY_MORNING = new Date('2027-01-11T10:00');

beforeEach(() => {
  jest.useFakeTimers({now: MONDAY_MORNING});
});

afterEach(() => {
  jest.useRealTimers();
});

describe('formatRowTime', () => {
  it.each([
    ['2027-01-11T00:05', '00:05'],
    ['2027-01-10T23:55', 'Yesterday'],
    ['2027-01-05T09:00', 'Tue'],
    ['2027-01-04T23:00', '4 Jan'],
    ['2026-12-24T09:00', '24 Dec 2026'],
  ])('formats %s as %s', (timestamp, expectedText) => {
    expect(formatRowTime(timestamp, true)).toBe(expectedText);
  });

  it('follows a 12-hour device setting', () => {
    expect(formatRowTime('2027-01-11T09:12', false)).toBe('9:12 AM');
  });
});

describe('formatDayAndTime', () => {
  it.each([
    ['2027-01-11T17:00', 'Today at 17:00'],
    ['2027-01-12T08:00', 'Tomorrow at 08:00'],
    ['2027-01-15T17:00', 'Friday at 17:00'],
    ['2027-01-18T09:00', '18 Jan at 09:00'],
  ])('formats %s as %s', (timestamp, expectedText) => {
    expect(formatDayAndTime(timestamp, true)).toBe(expectedText);
  });
});

describe('formatDateAndTime', () => {
  it('names the date even when it is today', () => {
    expect(formatDateAndTime('2027-01-11T09:12', true)).toBe('11 Jan at 09:12');
  });
});

describe('formatTimeOfDay', () => {
  it('converts a setting to 12-hour time', () => {
    expect(formatTimeOfDay('17:00', false)).toBe('5:00 PM');
  });
});

describe('formatWeekday', () => {
  it('treats index 0 as Sunday', () => {
    expect(formatWeekday(0)).toBe('Sunday');
  });
});
