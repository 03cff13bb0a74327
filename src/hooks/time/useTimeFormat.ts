import {useMemo} from 'react';

import {useDeviceServices} from 'src/contexts/DeviceServicesContext';
import {
  type Timestamp,
  formatClockTime,
  formatDateAndTime,
  formatDayAndTime,
  formatRowTime,
  formatTimeOfDay,
} from 'src/helpers/time';

import {useCurrentDate} from './useCurrentDate';

/** The time formatters, bound to the device's 12/24-hour setting. */
export const useTimeFormat = () => {
  const uses24HourClock = useDeviceServices().locale.uses24HourClock();
  useCurrentDate();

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
