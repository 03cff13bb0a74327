import {IANAZone} from 'luxon';
import {z} from 'zod';

import {intraySchema} from '../messages/intray.js';
import type {Settings} from './settings.entity.js';

const MAX_EXTRA_RELEASE_COUNT = 3;
const WEEKDAY_ERROR = 'Choose a day from 0 (Sunday) to 6 (Saturday).';

export const timezoneSchema = z
  .string()
  .trim()
  .max(64)
  .refine(
    name => IANAZone.isValidZone(name),
    'Use a timezone name such as Europe/London.',
  );

const timeOfDaySchema = z
  .string()
  .trim()
  .regex(/^([01]?\d|2[0-3]):[0-5]\d$/, 'Enter a time from 00:00 to 23:59.')
  .overwrite(time => time.padStart('HH:mm'.length, '0'));

export const settingsSchema = z
  .object({
    dailyReleaseTime: timeOfDaySchema,
    extraDailyReleaseTimes: z
      .array(timeOfDaySchema)
      .max(
        MAX_EXTRA_RELEASE_COUNT,
        `Add at most ${MAX_EXTRA_RELEASE_COUNT} extra release times.`,
      ),
    weeklyReleaseDay: z
      .int(WEEKDAY_ERROR)
      .min(0, WEEKDAY_ERROR)
      .max(6, WEEKDAY_ERROR),
    weeklyReleaseTime: timeOfDaySchema,
    unmatchedIntray: intraySchema,
    timezone: timezoneSchema,
    pushEnabled: z.boolean(),
    pushToken: z
      .string()
      .regex(
        /^Expo(nent)?PushToken\[[!-~]{1,200}\]$/,
        'Expected an Expo push token',
      )
      .nullable(),
    hidePushContent: z.boolean(),
    quietHoursEnabled: z.boolean(),
    quietHoursStart: timeOfDaySchema,
    quietHoursEnd: timeOfDaySchema,
  })
  .meta({id: 'Settings'});
export type SettingsDto = z.infer<typeof settingsSchema>;

export const settingsChangesSchema = settingsSchema
  .partial()
  .strict()
  .meta({id: 'SettingsChanges'});
export type SettingsChanges = z.infer<typeof settingsChangesSchema>;

export function mapSettings(settings: Settings, timezone: string): SettingsDto {
  return {
    dailyReleaseTime: settings.dailyReleaseTime,
    extraDailyReleaseTimes: settings.extraDailyReleaseTimes,
    weeklyReleaseDay: settings.weeklyReleaseDay,
    weeklyReleaseTime: settings.weeklyReleaseTime,
    unmatchedIntray: settings.unmatchedIntray,
    timezone,
    pushEnabled: settings.pushEnabled,
    pushToken: settings.pushToken,
    hidePushContent: settings.hidePushContent,
    quietHoursEnabled: settings.quietHoursEnabled,
    quietHoursStart: settings.quietHoursStart,
    quietHoursEnd: settings.quietHoursEnd,
  };
}
