import {range} from 'es-toolkit';
import {DateTime} from 'luxon';

import type {ScheduledIntray} from '../messages/intray.js';
import type {Settings} from '../settings/settings.entity.js';

export type ReleaseSchedule = {timezone: string} & Pick<
  Settings,
  | 'dailyReleaseTime'
  | 'extraDailyReleaseTimes'
  | 'weeklyReleaseDay'
  | 'weeklyReleaseTime'
>;

/** A skipped local time resolves to after the gap, and a repeated one to its first occurrence. */
function resolveLocalTime(date: DateTime, time: string, zone: string): number {
  const occurrences = DateTime.fromISO(`${date.toISODate()}T${time}`, {
    zone,
  }).getPossibleOffsets();
  return Math.min(...occurrences.map(occurrence => occurrence.toMillis()));
}

/** Returns the first release time of `intray` that is later than `after`. */
export function computeNextRelease(
  intray: ScheduledIntray,
  after: Date,
  schedule: ReleaseSchedule,
): Date {
  const today = DateTime.fromJSDate(after, {zone: schedule.timezone}).setZone(
    'utc',
    {keepLocalTime: true},
  );
  // Starts yesterday, because a gap can shift yesterday's release past midnight.
  const listDates = (dayCount: number) =>
    range(-1, dayCount + 1).map(days => today.plus({days}));
  const isDaily = intray === 'daily';
  const dates = isDaily
    ? listDates(1)
    : listDates(7).filter(
        date => date.weekday % 7 === schedule.weeklyReleaseDay,
      );
  const times = isDaily
    ? [schedule.dailyReleaseTime, ...schedule.extraDailyReleaseTimes]
    : [schedule.weeklyReleaseTime];

  const timestamps = dates.flatMap(date =>
    times.map(time => resolveLocalTime(date, time, schedule.timezone)),
  );
  return new Date(
    Math.min(...timestamps.filter(timestamp => timestamp > after.getTime())),
  );
}
