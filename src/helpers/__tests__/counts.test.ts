import {formatBadgeCount, formatCount} from '../counts';

describe('formatCount', () => {
  it.each([
    [0, '0 emails'],
    [1, '1 email'],
    [1204, '1,204 emails'],
  ])('formats %i as %s', (count, expectedText) => {
    expect(formatCount(count, 'email')).toBe(expectedText);
  });
});

describe('formatBadgeCount', () => {
  it.each([
    [999, '999'],
    [1000, '999+'],
  ])('formats %i as %s', (count, expectedText) => {
    expect(formatBadgeCount(count)).toBe(expectedText);
  });
});
