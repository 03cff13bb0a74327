import type {ComponentType} from 'react';

import type {AuthSessionService} from './authSession';
import type {BrowserService} from './browser';
import type {LocaleService} from './locale';
import type {SecureStorageService} from './secureStorage';
import type {TimePickerProps} from './timePicker';

/** The device capabilities that an entry point hands to the app. */
export type DeviceServices = {
  authSession: AuthSessionService;
  browser: BrowserService;
  locale: LocaleService;
  secureStorage: SecureStorageService;
  TimePicker: ComponentType<TimePickerProps>;
};
