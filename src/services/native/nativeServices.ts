import type {DeviceServices} from '../deviceServices';
import NativeHtmlView from './NativeHtmlView';
import NativeTimePicker from './NativeTimePicker';
import {createNativeFileStorage} from './createNativeFileStorage';
import {nativeAuthSession} from './nativeAuthSession';
import {nativeBilling} from './nativeBilling';
import {nativeBrowser} from './nativeBrowser';
import {nativeFileSharing} from './nativeFileSharing';
import {nativeLocale} from './nativeLocale';
import {nativePush} from './nativePush';
import {nativeSecureStorage} from './nativeSecureStorage';

export const nativeServices: DeviceServices = {
  authSession: nativeAuthSession,
  billing: nativeBilling,
  bodyStorage: createNativeFileStorage('cache', 'message-bodies'),
  browser: nativeBrowser,
  draftStorage: createNativeFileStorage('document', 'drafts'),
  fileSharing: nativeFileSharing,
  locale: nativeLocale,
  push: nativePush,
  secureStorage: nativeSecureStorage,
  HtmlView: NativeHtmlView,
  TimePicker: NativeTimePicker,
};
