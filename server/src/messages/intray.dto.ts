import {z} from 'zod';

import {messageSchema} from './message.dto.js';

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
  .object({items: z.array(messageSchema)})
  .meta({id: 'ReleasedMessages'});
export type ReleasedMessagesDto = z.infer<typeof releasedMessagesSchema>;
