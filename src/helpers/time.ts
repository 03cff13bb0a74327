import moment from 'moment';

/** An ISO 8601 string or epoch milliseconds. */
export type Timestamp = string | number;

const DAYS_PER_WEEK = 7;

const getClockPattern = (uses24HourClock: boolean): string =>
  uses24HourClock ? 'HH:mm' : 'h:mm A';

/** Calendar days from today in the device's timezone; negative in the past. */
const getDayOffset = (timestamp: Timestamp): number =>
  moment(timestamp).startOf('day').diff(moment().startOf('day'), 'days');

const formatDate = (timestamp: Timestamp): string => {
  const time = moment(timestamp);
  return time.format(time.isSame(moment(), 'year') ? 'D MMM' : 'D MMM YYYY');
};

export const isToday = (timestamp: Timestamp): boolean =>
  getDayOffset(timestamp) === 0;

/** "Today", "Friday" or "22 Jan". */
export const formatDay = (timestamp: Timestamp): string => {
  const dayOffset = getDayOffset(timestamp);
  if (dayOffset === -1) return 'Yesterday';
  if (dayOffset === 0) return 'Today';
  if (dayOffset === 1) return 'Tomorrow';
  if (dayOffset > 1 && dayOffset < DAYS_PER_WEEK) {
    return moment(timestamp).format('dddd');
  }
  return formatDate(timestamp);
};

/** "17:00" or "5:00 PM". */
export const formatClockTime = (
  timestamp: Timestamp,
  uses24HourClock: boolean,
): string => moment(timestamp).format(getClockPattern(uses24HourClock));

/** Formats an "HH:mm" setting. It is parsed as UTC, where no daylight-saving change skips an hour. */
export const formatTimeOfDay = (
  timeOfDay: string,
  uses24HourClock: boolean,
): string =>
  moment.utc(timeOfDay, 'HH:mm').format(getClockPattern(uses24HourClock));

/** The shortest unambiguous form: "09:12", "Yesterday", "Sat", "3 Jan" or "3 Jan 2025". */
export const formatRowTime = (
  timestamp: Timestamp,
  uses24HourClock: boolean,
): string => {
  // Every row calls this, and Date parses ISO 8601 much faster than moment.
  const epochMs = new Date(timestamp).getTime();
  const dayOffset = getDayOffset(epochMs);
  if (dayOffset === 0) return formatClockTime(epochMs, uses24HourClock);
  if (dayOffset === -1) return 'Yesterday';
  if (dayOffset < 0 && dayOffset > -DAYS_PER_WEEK) {
    return moment(epochMs).format('ddd');
  }
  return formatDate(epochMs);
};

/** "Today at 17:00", "Friday at 17:00" or "22 Jan at 17:00". */
export const formatDayAndTime = (
  timestamp: Timestamp,
  uses24HourClock: boolean,
): string =>
  `${formatDay(timestamp)} at ${formatClockTime(timestamp, uses24HourClock)}`;

/** "11 Jan at 09:12". */
export const formatDateAndTime = (
  timestamp: Timestamp,
  uses24HourClock: boolean,
): string =>
  `${formatDate(timestamp)} at ${formatClockTime(timestamp, uses24HourClock)}`;

const WEEKDAY_PATTERNS = {long: 'dddd', short: 'ddd', narrow: 'dd'};

/** `dayIndex` 0 is Sunday. */
export const formatWeekday = (
  dayIndex: number,
  length: keyof typeof WEEKDAY_PATTERNS = 'long',
): string => moment().day(dayIndex).format(WEEKDAY_PATTERNS[length]);
