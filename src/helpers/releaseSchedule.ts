import type {Settings} from 'src/apis/generatedApi';

export type DailySchedule = Pick<
  Settings,
  'dailyReleaseTime' | 'extraDailyReleaseTimes'
>;
export type WeeklySchedule = Pick<
  Settings,
  'weeklyReleaseDay' | 'weeklyReleaseTime'
>;
export type DeliverySettings = DailySchedule &
  WeeklySchedule &
  Pick<Settings, 'unmatchedIntray'>;

const MAX_EXTRA_RELEASE_COUNT = 3;
const SUGGESTED_RELEASE_TIMES = ['12:00', '09:00', '20:00', '15:00'];

/** Returns the distinct daily release times in chronological order. */
export const listDailyReleaseTimes = (schedule: DailySchedule) =>
  [
    ...new Set([schedule.dailyReleaseTime, ...schedule.extraDailyReleaseTimes]),
  ].sort();

/** Returns an unused time, or undefined if the schedule is at its limit. */
export const suggestExtraReleaseTime = (schedule: DailySchedule) => {
  if (schedule.extraDailyReleaseTimes.length >= MAX_EXTRA_RELEASE_COUNT) {
    return undefined;
  }
  const usedTimes = listDailyReleaseTimes(schedule);
  return SUGGESTED_RELEASE_TIMES.find(time => !usedTimes.includes(time));
};

/** Sorts the extra times and removes those that repeat another release time. */
export const normalizeDailySchedule = (
  schedule: DailySchedule,
): DailySchedule => ({
  dailyReleaseTime: schedule.dailyReleaseTime,
  extraDailyReleaseTimes: listDailyReleaseTimes(schedule).filter(
    time => time !== schedule.dailyReleaseTime,
  ),
});
