import {DAY_MS, addMilliseconds} from '../common/durations.js';

export const FIRST_WARNING_LEAD_TIME_MS = 3 * DAY_MS;
const WARNING_LEAD_TIMES_MS = [FIRST_WARNING_LEAD_TIME_MS, DAY_MS];

/** True when a warning time has passed since `lastWarnedAt`, and `endsAt` has not. */
export function isWarningDue(
  endsAt: Date,
  lastWarnedAt: Date | null,
  now: Date,
): boolean {
  const warningTimes = WARNING_LEAD_TIMES_MS.map(leadTimeMs =>
    addMilliseconds(endsAt, -leadTimeMs),
  );
  return (
    now < endsAt &&
    warningTimes.some(
      time => time <= now && (!lastWarnedAt || lastWarnedAt < time),
    )
  );
}
