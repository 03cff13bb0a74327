import {DateTime} from 'luxon';
import {z} from 'zod';

import {GMAIL_TOPIC_NAME} from '../fake-gmail.js';
import type {GmailMethod, MethodContext} from './gmail-method.js';

const WATCH_LIFETIME = {hours: 7 * 24};

const labelBodySchema = z.object({name: z.string().trim().min(1).max(225)});
const watchBodySchema = z.object({
  topicName: z.literal(GMAIL_TOPIC_NAME),
  labelIds: z.array(z.string()).default([]),
});

function getProfile({mailbox: {state}}: MethodContext) {
  return {
    emailAddress: state.emailAddress,
    messagesTotal: state.messages.size,
    threadsTotal: state.messageIdsByThreadId.size,
    historyId: String(state.historyId),
  };
}

function listSendAs({mailbox: {state}}: MethodContext) {
  const {emailAddress, displayName, aliasAddresses} = state;
  return {
    sendAs: [
      {
        sendAsEmail: emailAddress,
        displayName,
        isPrimary: true,
        isDefault: true,
      },
      ...aliasAddresses.map(sendAsEmail => ({
        sendAsEmail,
        displayName,
        verificationStatus: 'accepted',
      })),
    ],
  };
}

function startWatch({mailbox: {state}, body, at}: MethodContext) {
  const {labelIds} = watchBodySchema.parse(body);
  const expiresAt = DateTime.fromJSDate(at).plus(WATCH_LIFETIME).toJSDate();
  state.watch = {expiresAt, labelIds};
  return {
    historyId: String(state.historyId),
    expiration: String(expiresAt.getTime()),
  };
}

function stopWatch({mailbox: {state}}: MethodContext): void {
  state.watch = null;
}

export const mailboxMethods: GmailMethod[] = [
  {
    name: 'getProfile',
    httpMethod: 'get',
    path: '/profile',
    quotaUnits: 1,
    execute: getProfile,
  },
  {
    name: 'sendAs.list',
    httpMethod: 'get',
    path: '/settings/sendAs',
    quotaUnits: 1,
    execute: listSendAs,
  },
  {
    name: 'watch',
    httpMethod: 'post',
    path: '/watch',
    quotaUnits: 100,
    execute: startWatch,
  },
  {
    name: 'stop',
    httpMethod: 'post',
    path: '/stop',
    quotaUnits: 50,
    execute: stopWatch,
  },
  {
    name: 'labels.list',
    httpMethod: 'get',
    path: '/labels',
    quotaUnits: 1,
    execute: ({mailbox}) => ({labels: mailbox.labels.list()}),
  },
  {
    name: 'labels.get',
    httpMethod: 'get',
    path: '/labels/:id',
    quotaUnits: 1,
    execute: ({mailbox, id}) => mailbox.labels.get(id),
  },
  {
    name: 'labels.create',
    httpMethod: 'post',
    path: '/labels',
    quotaUnits: 5,
    execute: ({mailbox, body}) =>
      mailbox.labels.create(labelBodySchema.parse(body).name),
  },
  {
    name: 'labels.delete',
    httpMethod: 'delete',
    path: '/labels/:id',
    quotaUnits: 5,
    execute: ({mailbox, id, actor}) => mailbox.deleteLabel(id, actor),
  },
];
