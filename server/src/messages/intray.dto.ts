import {z} from 'zod';

const intraySummarySchema = z
  .object({
    unreadCount: z.int().describe('Unread mail that is not held: the badge.'),
    totalCount: z.int().describe('All listed mail, held mail included.'),
    heldCount: z.int(),
    nextReleaseAt: z.iso.datetime().nullable().describe('Null for Now.'),
  })
  .meta({id: 'IntraySummary'});
export type IntraySummaryDto = z.infer<typeof intraySummarySchema>;

export const intraySummariesSchema = z
  .object({
    now: intraySummarySchema,
    daily: intraySummarySchema,
    weekly: intraySummarySchema,
  })
  .meta({id: 'IntraySummaries'});
export type IntraySummariesDto = z.infer<typeof intraySummariesSchema>;

export const releasedMessagesSchema = z
  .object({
    items: z.array(
      z.object({id: z.string(), version: z.int(), unread: z.boolean()}),
    ),
  })
  .meta({id: 'ReleasedMessages'});
export type ReleasedMessagesDto = z.infer<typeof releasedMessagesSchema>;
