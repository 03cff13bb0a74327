import {FakeBilling} from 'dev/services/FakeBilling';
import {FakePush} from 'dev/services/FakePush';
import type {DeviceServices} from 'src/services/deviceServices';

import TestHtmlView from './TestHtmlView';
import TestTimePicker from './TestTimePicker';
import {createTestAuthSession} from './testAuthSession';
import {createTestBodyStorage, createTestFileSharing} from './testFileServices';
import {createTestSecureStorage} from './testSecureStorage';

export type TestServices = ReturnType<typeof createTestServices>;

export const createTestServices = () =>
  ({
    authSession: createTestAuthSession(),
    billing: new FakeBilling(),
    bodyStorage: createTestBodyStorage(),
    browser: {openUrl: jest.fn<Promise<void>, [string]>().mockResolvedValue()},
    fileSharing: createTestFileSharing(),
    locale: {
      getTimezone: jest.fn(() => 'Europe/London'),
      uses24HourClock: jest.fn((): boolean => true),
    },
    push: new FakePush(),
    secureStorage: createTestSecureStorage(),
    HtmlView: TestHtmlView,
    TimePicker: TestTimePicker,
  }) satisfies DeviceServices;
