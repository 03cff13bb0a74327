import {Platform} from 'react-native';

import type {DeviceServices} from 'src/services/deviceServices';
import {nativeServices} from 'src/services/native/nativeServices';

import {devConfig} from '../devConfig';
import WebHtmlView from './WebHtmlView';
import {WebPush} from './WebPush';
import WebTimePicker from './WebTimePicker';
import {createWebAuthSession} from './webAuthSession';
import {webBodyStorage} from './webBodyStorage';
import {webFileSharing} from './webFileSharing';
import {webSecureStorage} from './webSecureStorage';

/** Replaces the native services that do not work in a browser. */
const createWebServices = (): Partial<DeviceServices> => ({
  authSession: createWebAuthSession(),
  bodyStorage: webBodyStorage,
  fileSharing: webFileSharing,
  push: new WebPush(devConfig.fakesUrl),
  secureStorage: webSecureStorage,
  HtmlView: WebHtmlView,
  TimePicker: WebTimePicker,
});

export const createDevServices = (): DeviceServices => ({
  ...nativeServices,
  ...(Platform.OS === 'web' && createWebServices()),
});
