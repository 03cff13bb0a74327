import {z} from 'zod';

import {
  type ImportProgressDto,
  importProgressSchema,
} from '../import/import-progress.dto.js';
import {settingsSchema} from '../settings/settings.dto.js';
import {sortingStateSchema} from '../sorting/get-sorting-state.js';
import type {SortingContext} from '../sorting/sorting-context.js';

const entitlementSchema = z
  .object({
    status: z.enum(['none', 'trial', 'active', 'expired']),
    endsAt: z.iso.datetime().nullable(),
    remainingDayCount: z.int().nullable(),
  })
  .meta({id: 'Entitlement'});

export const accountSchema = z
  .object({
    id: z.uuid(),
    emailAddress: z.string(),
    displayName: z.string(),
    aliasAddresses: z.array(z.string()),
    timezone: z.string(),
    setupCompleted: z.boolean(),
    sortingState: sortingStateSchema,
    entitlement: entitlementSchema,
    importProgress: importProgressSchema.nullable(),
    lastSyncedAt: z.iso.datetime().nullable(),
  })
  .meta({id: 'Account'});
export type AccountDto = z.infer<typeof accountSchema>;

export const setupRequestSchema = settingsSchema
  .pick({
    dailyReleaseTime: true,
    extraDailyReleaseTimes: true,
    weeklyReleaseDay: true,
    weeklyReleaseTime: true,
    unmatchedIntray: true,
  })
  .partial({extraDailyReleaseTimes: true})
  .meta({id: 'SetupRequest'});
export type SetupRequest = z.infer<typeof setupRequestSchema>;

export function mapAccount(
  {account, sortingState, entitlement}: SortingContext,
  importProgress: ImportProgressDto | null,
): AccountDto {
  return {
    id: account.id,
    emailAddress: account.emailAddress,
    displayName: account.displayName,
    aliasAddresses: account.aliasAddresses,
    timezone: account.timezone,
    setupCompleted: account.setupCompletedAt !== null,
    sortingState,
    entitlement: {
      ...entitlement,
      endsAt: entitlement.endsAt?.toISOString() ?? null,
    },
    importProgress,
    lastSyncedAt: account.lastSyncedAt?.toISOString() ?? null,
  };
}
