import {DateTime} from 'luxon';

import type {Settings} from '../settings/settings.entity.js';

export type QuietHours = Pick<
  Settings,
  'quietHoursEnabled' | 'quietHoursStart' | 'quietHoursEnd'
>;

/** The start is inclusive and the end exclusive, so equal times select nothing. */
export function isQuietTime(
  quietHours: QuietHours,
  timezone: string,
  now: Date,
): boolean {
  const {
    quietHoursEnabled,
    quietHoursStart: start,
    quietHoursEnd: end,
  } = quietHours;
  if (!quietHoursEnabled) {
    return false;
  }
  const localTime = DateTime.fromJSDate(now, {zone: timezone}).toFormat(
    'HH:mm',
  );
  const crossesMidnight = start > end;
  return crossesMidnight
    ? localTime >= start || localTime < end
    : localTime >= start && localTime < end;
}
