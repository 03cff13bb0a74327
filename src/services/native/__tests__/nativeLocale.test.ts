import {getTimeZone, uses24HourClock} from 'react-native-localize';

import {nativeLocale} from '../nativeLocale';

jest.mock('react-native-localize', () => ({
  getTimeZone: jest.fn(),
  uses24HourClock: jest.fn(),
}));

it('reads the timezone again on each call', () => {
  jest
    .mocked(getTimeZone)
    .mockReturnValueOnce('Europe/London')
    .mockReturnValueOnce('Asia/Tokyo');

  expect(nativeLocale.getTimezone()).toBe('Europe/London');
  expect(nativeLocale.getTimezone()).toBe('Asia/Tokyo');
});

it('reports the 12-hour clock setting', () => {
  jest.mocked(uses24HourClock).mockReturnValue(false);

  expect(nativeLocale.uses24HourClock()).toBe(false);
});
