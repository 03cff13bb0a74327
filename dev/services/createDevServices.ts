import {Platform} from 'react-native';

import type {DeviceServices} from 'src/services/deviceServices';
import {nativeServices} from 'src/services/native/nativeServices';

import {devConfig} from '../devConfig';
import {FakeBilling} from './FakeBilling';
import WebHtmlView from './WebHtmlView';
import {WebPush} from './WebPush';
import WebTimePicker from './WebTimePicker';
import {createSandboxBilling} from './createSandboxBilling';
import {createWebFileStorage} from './createWebFileStorage';
import {createWebAuthSession} from './webAuthSession';
import {webFileSharing} from './webFileSharing';
import {webSecureStorage} from './webSecureStorage';

/** Replaces the native services that do not work in a browser. */
const createWebServices = (): Partial<DeviceServices> => ({
  authSession: createWebAuthSession(),
  bodyStorage: createWebFileStorage('stillpost.bodies'),
  draftStorage: createWebFileStorage('stillpost.drafts'),
  fileSharing: webFileSharing,
  push: new WebPush(devConfig.fakesUrl),
  secureStorage: webSecureStorage,
  HtmlView: WebHtmlView,
  TimePicker: WebTimePicker,
});

// `npm run dev:app` serves only the in-memory backend, at both URLs.
const hasProviderFakes = devConfig.fakesUrl !== devConfig.apiUrl;

export const createDevServices = (): DeviceServices => ({
  ...nativeServices,
  // Also on a phone: the development server cannot verify a real store's tokens.
  billing: hasProviderFakes
    ? createSandboxBilling(devConfig.fakesUrl)
    : new FakeBilling(),
  ...(Platform.OS === 'web' && createWebServices()),
});
