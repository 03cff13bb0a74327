import {z} from 'zod';

import {FakeGmailError} from '../gmail-error.js';
import type {StoredMessage} from '../mailbox-state.js';
import {
  buildMessageResource,
  encodeBody,
  getAttachmentId,
  omitIfEmpty,
} from '../message-resource.js';
import {parseMime} from '../mime.js';
import {searchMessages} from '../search-query.js';
import {
  type GmailMethod,
  type MethodContext,
  pageQuerySchema,
  repeatedParameterSchema,
} from './gmail-method.js';

const listQuerySchema = pageQuerySchema.extend({
  q: z.string().default(''),
  labelIds: repeatedParameterSchema,
  includeSpamTrash: z.stringbool().default(false),
});
const messageQuerySchema = z.object({
  format: z.enum(['minimal', 'metadata', 'full', 'raw']).default('full'),
  metadataHeaders: repeatedParameterSchema,
});
const threadQuerySchema = messageQuerySchema.refine(
  query => query.format !== 'raw',
  'threads.get has no raw format',
);

function includesBody({format}: MethodContext['query']): boolean {
  return format !== 'minimal' && format !== 'metadata';
}

/** Page tokens are sort keys, so that a change to the mailbox between pages skips no message. */
function getSortKey({receivedAt, sequenceNumber}: StoredMessage): string {
  return [receivedAt.getTime(), sequenceNumber]
    .map(value => String(value).padStart(15, '0'))
    .join('');
}

function listMessages({mailbox, query}: MethodContext) {
  const {maxResults, pageToken, ...filters} = listQuerySchema.parse(query);
  const matches = searchMessages(mailbox, filters);
  const remainingMatches = pageToken
    ? matches.filter(message => getSortKey(message) <= pageToken)
    : matches;
  const nextMessage = remainingMatches[maxResults];
  return {
    messages: omitIfEmpty(
      remainingMatches
        .slice(0, maxResults)
        .map(({id, threadId}) => ({id, threadId})),
    ),
    nextPageToken: nextMessage && getSortKey(nextMessage),
    // Gmail's estimate is unreliable, so the fake gives no exact count to depend on.
    resultSizeEstimate: Math.min(matches.length, 201),
  };
}

async function getAttachment({mailbox, id, attachmentId}: MethodContext) {
  const {attachments} = await parseMime(mailbox.getMessage(id).raw);
  const attachment = attachments.find(
    (_attachment, index) => getAttachmentId(index) === attachmentId,
  );
  if (!attachment) {
    throw new FakeGmailError('invalidArgument', 'Invalid attachment token');
  }
  return encodeBody(attachment.content);
}

async function getThread({mailbox, id, query}: MethodContext) {
  const options = threadQuerySchema.parse(query);
  const messages = mailbox.listThreadMessages(id);
  return {
    id,
    historyId: String(Math.max(...messages.map(message => message.historyId))),
    messages: await Promise.all(
      messages.map(message => buildMessageResource(message, options)),
    ),
  };
}

export const readMethods: GmailMethod[] = [
  {
    name: 'messages.list',
    httpMethod: 'get',
    path: '/messages',
    quotaUnits: 5,
    execute: listMessages,
  },
  {
    name: 'messages.get',
    httpMethod: 'get',
    path: '/messages/:id',
    quotaUnits: query => (includesBody(query) ? 60 : 20),
    execute: ({mailbox, id, query}) =>
      buildMessageResource(
        mailbox.getMessage(id),
        messageQuerySchema.parse(query),
      ),
  },
  {
    name: 'attachments.get',
    httpMethod: 'get',
    path: '/messages/:id/attachments/:attachmentId',
    quotaUnits: 20,
    execute: getAttachment,
  },
  {
    name: 'threads.get',
    httpMethod: 'get',
    path: '/threads/:id',
    quotaUnits: query => (includesBody(query) ? 120 : 40),
    execute: getThread,
  },
];
