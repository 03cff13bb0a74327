import {useMemo} from 'react';

import {useClock} from 'src/contexts/ClockProvider';
import {
  type Timestamp,
  formatClockTime,
  formatDateAndTime,
  formatDayAndTime,
  formatRowTime,
  formatTimeOfDay,
} from 'src/helpers/time';

/** The time formatters, bound to the device's 12/24-hour setting. */
export const useTimeFormat = () => {
  const {uses24HourClock} = useClock();

  return useMemo(
    () => ({
      formatClockTime: (timestamp: Timestamp) =>
        formatClockTime(timestamp, uses24HourClock),
      formatDateAndTime: (timestamp: Timestamp) =>
        formatDateAndTime(timestamp, uses24HourClock),
      formatDayAndTime: (timestamp: Timestamp) =>
        formatDayAndTime(timestamp, uses24HourClock),
      formatRowTime: (timestamp: Timestamp) =>
        formatRowTime(timestamp, uses24HourClock),
      formatTimeOfDay: (timeOfDay: string) =>
        formatTimeOfDay(timeOfDay, uses24HourClock),
    }),
    [uses24HourClock],
  );
};
