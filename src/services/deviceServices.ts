import type {ComponentType} from 'react';

import type {AuthSessionService} from './authSession';
import type {BillingService} from './billing';
import type {BrowserService} from './browser';
import type {FileSharingService} from './fileSharing';
import type {FileStorageService} from './fileStorage';
import type {HtmlViewProps} from './htmlView';
import type {LocaleService} from './locale';
import type {PushService} from './push';
import type {SecureStorageService} from './secureStorage';
import type {TimePickerProps} from './timePicker';

/** The device capabilities that an entry point hands to the app. */
export type DeviceServices = {
  authSession: AuthSessionService;
  billing: BillingService;
  bodyStorage: FileStorageService;
  browser: BrowserService;
  draftStorage: FileStorageService;
  fileSharing: FileSharingService;
  locale: LocaleService;
  push: PushService;
  secureStorage: SecureStorageService;
  HtmlView: ComponentType<HtmlViewProps>;
  TimePicker: ComponentType<TimePickerProps>;
};
