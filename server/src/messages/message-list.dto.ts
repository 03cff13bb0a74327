import {z} from 'zod';

import {intraySchema} from './intray.js';
import {messageSchema} from './message.dto.js';

const MAX_PAGE_SIZE = 100;
const DEFAULT_PAGE_SIZE = 50;
const MAX_QUERY_LENGTH = 200;

const searchQuerySchema = z
  .string()
  // PostgreSQL rejects NUL in text.
  .overwrite(query => query.replaceAll('\0', ''))
  .trim()
  .max(MAX_QUERY_LENGTH, `Search for at most ${MAX_QUERY_LENGTH} characters.`);

export const messageListQuerySchema = z.object({
  intray: intraySchema.optional(),
  query: searchQuerySchema
    .optional()
    .describe(
      'Words that must all occur in the sender, subject or snippet. Includes archived mail.',
    ),
  held: z
    .preprocess(
      value => z.stringbool().safeParse(value).data ?? value,
      z.boolean(),
    )
    .optional()
    .meta({type: 'boolean'}),
  cursor: z.string().optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE, `A page holds at most ${MAX_PAGE_SIZE} rows`)
    .default(DEFAULT_PAGE_SIZE),
});
export type MessageListQuery = z.infer<typeof messageListQuerySchema>;

export const gmailSearchQuerySchema = z.object({
  query: searchQuerySchema.regex(/[^\s"“”]/, 'Enter something to search for.'),
  cursor: z.string().max(512).optional(),
});
export type GmailSearchQuery = z.infer<typeof gmailSearchQuerySchema>;

export const messagePageSchema = z
  .object({items: z.array(messageSchema), nextCursor: z.string().nullable()})
  .meta({id: 'MessagePage'});
export type MessagePageDto = z.infer<typeof messagePageSchema>;
