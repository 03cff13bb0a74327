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

/** What the app needs to count and archive a message that it has not loaded. */
const releasedReferenceSchema = messageSchema
  .pick({
    id: true,
    receivedAt: true,
    unread: true,
    version: true,
    section: true,
  })
  .meta({id: 'ReleasedReference'});
export type ReleasedReferenceDto = z.infer<typeof releasedReferenceSchema>;

export const releasedMessagesSchema = z
  .object({items: z.array(releasedReferenceSchema)})
  .meta({id: 'ReleasedMessages'});
export type ReleasedMessagesDto = z.infer<typeof releasedMessagesSchema>;
