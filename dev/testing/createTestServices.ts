import type {DeviceServices} from 'src/services/deviceServices';

import TestTimePicker from './TestTimePicker';
import {createTestAuthSession} from './testAuthSession';
import {createTestSecureStorage} from './testSecureStorage';

export type TestServices = ReturnType<typeof createTestServices>;

export const createTestServices = () =>
  ({
    authSession: createTestAuthSession(),
    browser: {openUrl: jest.fn<Promise<void>, [string]>().mockResolvedValue()},
    locale: {
      getTimezone: jest.fn(() => 'Europe/London'),
      uses24HourClock: jest.fn((): boolean => true),
    },
    secureStorage: createTestSecureStorage(),
    TimePicker: TestTimePicker,
  }) satisfies DeviceServices;
