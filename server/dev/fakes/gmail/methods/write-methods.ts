import {z} from 'zod';

import type {LabelUpdate} from '../fake-mailbox.js';
import {FakeGmailError} from '../gmail-error.js';
import type {GmailMethod, MethodContext} from './gmail-method.js';

const labelIdsSchema = z.array(z.string()).max(100).default([]);
const modifyBodySchema = z
  .object({addLabelIds: labelIdsSchema, removeLabelIds: labelIdsSchema})
  .refine(
    body => body.addLabelIds.length + body.removeLabelIds.length > 0,
    'No label add or removes specified',
  );
const sendBodySchema = z.object({
  raw: z.string().min(1),
  threadId: z.string().nullish(),
});
export const batchBodySchema = z.object({
  ids: z.array(z.string()).min(1).max(1000),
});

function parseLabelUpdate(body: unknown): Required<LabelUpdate> {
  const {addLabelIds, removeLabelIds} = modifyBodySchema.parse(body);
  return {add: addLabelIds, remove: removeLabelIds};
}

/** Ids that name no message are skipped without an error. */
function modifyMessages({mailbox, body, actor}: MethodContext): void {
  const {ids} = batchBodySchema.parse(body);
  const update = parseLabelUpdate(body);
  for (const messageId of ids.filter(id => mailbox.state.messages.has(id))) {
    mailbox.modifyLabels(messageId, update, actor);
  }
}

function modifyThread({mailbox, id, body, actor}: MethodContext) {
  const update = parseLabelUpdate(body);
  return {
    id,
    messages: mailbox
      .listThreadMessages(id)
      .map(message => mailbox.modifyLabels(message.id, update, actor)),
  };
}

function deleteMessage({mailbox, id, actor}: MethodContext): void {
  // The gmail.modify scope does not cover permanent deletion.
  if (actor === 'client') {
    throw new FakeGmailError('insufficientPermissions');
  }
  mailbox.deleteMessage(id);
}

function sendMessage({mailbox, body}: MethodContext) {
  const {raw, threadId} = sendBodySchema.parse(body);
  return mailbox.sendRawMessage(
    Buffer.from(raw, 'base64url'),
    threadId ?? undefined,
  );
}

export const writeMethods: GmailMethod[] = [
  {
    name: 'messages.modify',
    httpMethod: 'post',
    path: '/messages/:id/modify',
    quotaUnits: 5,
    execute: ({mailbox, id, body, actor}) =>
      mailbox.modifyLabels(id, parseLabelUpdate(body), actor),
  },
  {
    name: 'messages.batchModify',
    httpMethod: 'post',
    path: '/messages/batchModify',
    quotaUnits: 50,
    execute: modifyMessages,
  },
  {
    name: 'messages.trash',
    httpMethod: 'post',
    path: '/messages/:id/trash',
    quotaUnits: 5,
    execute: ({mailbox, id, actor}) => mailbox.trashMessage(id, actor),
  },
  {
    name: 'messages.untrash',
    httpMethod: 'post',
    path: '/messages/:id/untrash',
    quotaUnits: 5,
    execute: ({mailbox, id, actor}) => mailbox.untrashMessage(id, actor),
  },
  {
    name: 'messages.delete',
    httpMethod: 'delete',
    path: '/messages/:id',
    quotaUnits: 10,
    execute: deleteMessage,
  },
  {
    name: 'messages.send',
    httpMethod: 'post',
    path: '/messages/send',
    quotaUnits: 100,
    execute: sendMessage,
  },
  {
    name: 'threads.modify',
    httpMethod: 'post',
    path: '/threads/:id/modify',
    quotaUnits: 10,
    execute: modifyThread,
  },
];
