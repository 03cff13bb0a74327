import {FakeBilling} from 'dev/services/FakeBilling';
import {FakePush} from 'dev/services/FakePush';
import type {DeviceServices} from 'src/services/deviceServices';
import type {RemoteFile} from 'src/services/fileSharing';

import TestHtmlView from './TestHtmlView';
import TestTimePicker from './TestTimePicker';
import {createMemoryStorage} from './createMemoryStorage';
import {createTestAuthSession} from './testAuthSession';

export type TestServices = ReturnType<typeof createTestServices>;

export const createTestServices = () =>
  ({
    authSession: createTestAuthSession(),
    billing: new FakeBilling(),
    bodyStorage: createMemoryStorage(),
    browser: {openUrl: jest.fn<Promise<void>, [string]>().mockResolvedValue()},
    draftStorage: createMemoryStorage(),
    fileSharing: {
      openFile: jest.fn<Promise<void>, [RemoteFile]>().mockResolvedValue(),
      shareFile: jest.fn<Promise<void>, [RemoteFile]>().mockResolvedValue(),
      deleteDownloads: jest.fn<void, []>(),
    },
    locale: {
      getTimezone: jest.fn(() => 'Europe/London'),
      uses24HourClock: jest.fn((): boolean => true),
    },
    push: new FakePush(),
    secureStorage: createMemoryStorage(),
    HtmlView: TestHtmlView,
    TimePicker: TestTimePicker,
  }) satisfies DeviceServices;
