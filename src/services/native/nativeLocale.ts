import {getTimeZone, uses24HourClock} from 'react-native-localize';

import type {LocaleService} from '../locale';

export const nativeLocale: LocaleService = {
  getTimezone: getTimeZone,
  uses24HourClock,
};
