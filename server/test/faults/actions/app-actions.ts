import {randomUUID} from 'node:crypto';

import {
  intraySchema,
  scheduledIntraySchema,
} from '../../../src/messages/intray.js';
import type {
  MessageChanges,
  UpdatedMessagesDto,
} from '../../../src/triage/triage.dto.js';
import type {MessageAction} from '../judge/user-record.js';
import {injectSendFault} from '../provider-faults.js';
import type {MessageContext, UserContext, WeightedAction} from './action.js';

const source = 'app';
/** Enough for a `batchModify`. */
const BULK_ARCHIVE_SIZE = 20;

/** The server answers 404 for a message that it has not stored. */
async function updateMessage(
  {user, message}: MessageContext,
  kind: MessageAction['kind'],
  changes: MessageChanges & Pick<MessageAction, 'intray'>,
): Promise<void> {
  const startMs = user.nowMs;
  const {status} = await user.app.sendRequest({
    method: 'patch',
    path: `/messages/${message.id}`,
    body: changes,
    allowedStatuses: [404],
  });
  if (status === 200) {
    user.recordAction(message, {source, kind, intray: changes.intray}, startMs);
  }
}

function moveMessage(context: MessageContext): Promise<void> {
  const intray = context.random.drawItem(intraySchema.options);
  return updateMessage(context, 'move', {intray});
}

async function archiveRecentMessages({user}: UserContext): Promise<void> {
  const startMs = user.nowMs;
  const messages = user.record.messages.slice(-BULK_ARCHIVE_SIZE);
  const {body} = await user.app.sendRequest<UpdatedMessagesDto>({
    method: 'post',
    path: '/messages/batch',
    body: {messages: messages.map(({id}) => ({id})), changes: {archived: true}},
  });
  for (const message of messages) {
    if (body.items.some(item => item.id === message.id && item.archived)) {
      user.recordAction(message, {source, kind: 'archive'}, startMs);
    }
  }
}

async function releaseIntray({user, random}: UserContext): Promise<void> {
  const startMs = user.nowMs;
  const path = `/intrays/${random.drawItem(scheduledIntraySchema.options)}/release`;
  await user.app.sendRequest({method: 'post', path});
  user.record.manualReleases.push(user.getIntervalSince(startMs));
  user.activity.addCount('Manual releases');
}

/** Submits one send three times, as an app that loses responses does: twice at once, then again. */
async function sendMail(context: UserContext): Promise<void> {
  const {user, random} = context;
  const subject = `Send ${user.record.sends.length + 1}`;
  const idempotencyKey = randomUUID();
  const submitSend = () =>
    user.app.sendRequest({
      method: 'post',
      path: '/send',
      body: {to: ['friend@recipient.test'], subject, body: 'Hello'},
      idempotencyKey,
      allowedStatuses: [409, 429],
    });
  if (random.drawBoolean(0.6)) {
    injectSendFault(context);
  }
  const responses = [
    ...(await Promise.all([submitSend(), submitSend()])),
    await submitSend(),
  ];
  const isConfirmed = responses.some(response => response.status === 201);
  user.record.sends.push({subject, isConfirmed});
  user.activity.addCount('Sends');
}

export const APP_ACTIONS: WeightedAction[] = [
  [12, context => updateMessage(context, 'archive', {archived: true})],
  [6, context => updateMessage(context, 'restore', {archived: false})],
  [4, context => updateMessage(context, 'read', {unread: false})],
  [16, moveMessage],
  [0.5, archiveRecentMessages],
  [1, releaseIntray],
  [5, sendMail],
];
