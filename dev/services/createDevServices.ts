import {Platform} from 'react-native';

import type {DeviceServices} from 'src/services/deviceServices';
import {nativeServices} from 'src/services/native/nativeServices';

import WebTimePicker from './WebTimePicker';
import {createWebAuthSession} from './webAuthSession';
import {webSecureStorage} from './webSecureStorage';

/** Replaces the native services that do not work in a browser. */
const createWebServices = (): Partial<DeviceServices> => ({
  authSession: createWebAuthSession(),
  secureStorage: webSecureStorage,
  TimePicker: WebTimePicker,
});

export const createDevServices = (): DeviceServices => ({
  ...nativeServices,
  ...(Platform.OS === 'web' && createWebServices()),
});
