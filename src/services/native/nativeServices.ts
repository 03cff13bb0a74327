import type {DeviceServices} from '../deviceServices';
import NativeTimePicker from './NativeTimePicker';
import {nativeAuthSession} from './nativeAuthSession';
import {nativeBrowser} from './nativeBrowser';
import {nativeLocale} from './nativeLocale';
import {nativeSecureStorage} from './nativeSecureStorage';

export const nativeServices: DeviceServices = {
  authSession: nativeAuthSession,
  browser: nativeBrowser,
  locale: nativeLocale,
  secureStorage: nativeSecureStorage,
  TimePicker: NativeTimePicker,
};
