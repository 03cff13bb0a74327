import {DateTime} from 'luxon';

const RUN_HOUR = 3;

/** The first 03:00 in `timezone` after `now`. */
export function computeNextSuggestionRun(now: Date, timezone: string): Date {
  const localTime = DateTime.fromJSDate(now, {zone: timezone});
  return localTime
    .plus({days: localTime.hour < RUN_HOUR ? 0 : 1})
    .set({hour: RUN_HOUR})
    .startOf('hour')
    .toJSDate();
}
