import {z} from 'zod';

import {messageIntraySchema} from '../messages/intray.js';
import {
  messageIdSchema,
  messageSchema,
  messageSectionSchema,
} from '../messages/message.dto.js';

const MAX_BATCH_SIZE = 1000;

const versionSchema = z
  .int()
  .min(0)
  .optional()
  .describe('The change is ignored unless the message has this version.');

const messageChangesSchema = z
  .strictObject({
    intray: messageIntraySchema
      .optional()
      .describe('Moves and unarchives the message.'),
    section: messageSectionSchema
      .optional()
      .describe(
        'With `intray`, undoes a move: the section that the message left.',
      ),
    archived: z.boolean().optional(),
    unread: z.boolean().optional(),
  })
  .refine(
    ({intray, archived, unread}) =>
      (intray ?? archived ?? unread) !== undefined,
    'Expected at least one of intray, archived and unread',
  )
  .refine(
    ({intray, section}) => intray !== 'unsorted' || section === 'paused',
    {
      path: ['intray'],
      message: 'Only an undo, with section "paused", can restore "unsorted"',
    },
  )
  .meta({id: 'MessageChanges'});
export type MessageChanges = z.infer<typeof messageChangesSchema>;

export const updateMessageSchema = messageChangesSchema
  .safeExtend({version: versionSchema})
  .meta({id: 'UpdateMessageRequest'});
export type UpdateMessageDto = z.infer<typeof updateMessageSchema>;

export const updateMessagesSchema = z
  .object({
    messages: z
      .array(z.object({id: messageIdSchema, version: versionSchema}))
      .max(MAX_BATCH_SIZE, `A batch holds at most ${MAX_BATCH_SIZE} messages`),
    changes: messageChangesSchema,
  })
  .meta({id: 'UpdateMessagesRequest'});
export type UpdateMessagesDto = z.infer<typeof updateMessagesSchema>;

export const updatedMessagesSchema = z
  .object({items: z.array(messageSchema)})
  .meta({id: 'UpdatedMessages'});
export type UpdatedMessagesDto = z.infer<typeof updatedMessagesSchema>;
