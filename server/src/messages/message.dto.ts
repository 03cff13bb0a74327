import {z} from 'zod';

import {messageIntraySchema} from './intray.js';
import type {Message} from './message.entity.js';

export const messageIdSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/, 'Expected a Gmail message id');

/** The parts of an intray list, in display order. */
export const messageSectionSchema = z
  .enum(['paused', 'released', 'held', 'earlier'])
  .meta({id: 'MessageSection'});
export type MessageSection = z.infer<typeof messageSectionSchema>;

export const messageSchema = z
  .object({
    id: z.string(),
    threadId: z.string(),
    fromName: z.string(),
    fromAddress: z.string(),
    subject: z.string(),
    snippet: z.string(),
    receivedAt: z.iso.datetime(),
    unread: z.boolean(),
    intray: messageIntraySchema,
    placedByRuleId: z.uuid().nullable(),
    placedByRuleName: z.string().nullable(),
    moved: z.boolean().describe('True when the user chose the intray.'),
    heldUntil: z.iso.datetime().nullable(),
    archived: z.boolean().describe('Also true for trash and spam.'),
    version: z.int(),
    section: messageSectionSchema,
  })
  .meta({id: 'Message'});
export type MessageDto = z.infer<typeof messageSchema>;

/** The columns that `mapMessage` reads. */
export const MESSAGE_DTO_COLUMNS = [
  'id',
  'threadId',
  'fromName',
  'fromAddress',
  'subject',
  'snippet',
  'receivedAt',
  'unread',
  'intray',
  'sortedIntray',
  'placedByRuleId',
  'placedByRuleName',
  'heldUntil',
  'inLatestRelease',
  'archived',
  'trashed',
  'version',
] as const;
export type MessageDtoRow = Pick<Message, (typeof MESSAGE_DTO_COLUMNS)[number]>;

function getSection(message: MessageDtoRow): MessageSection {
  if (message.intray === 'unsorted') {
    return 'paused';
  }
  if (message.heldUntil) {
    return 'held';
  }
  return message.inLatestRelease ? 'released' : 'earlier';
}

export function mapMessage(message: MessageDtoRow): MessageDto {
  const moved = message.intray !== message.sortedIntray;
  return {
    id: message.id,
    threadId: message.threadId,
    fromName: message.fromName,
    fromAddress: message.fromAddress,
    subject: message.subject,
    snippet: message.snippet,
    receivedAt: message.receivedAt.toISOString(),
    unread: message.unread,
    intray: message.intray,
    placedByRuleId: moved ? null : message.placedByRuleId,
    placedByRuleName: moved ? null : message.placedByRuleName,
    moved,
    heldUntil: message.heldUntil?.toISOString() ?? null,
    archived: message.archived || message.trashed,
    version: message.version,
    section: getSection(message),
  };
}
