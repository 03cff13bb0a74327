import {setTimeout} from 'node:timers/promises';

import type {Fault} from '../../dev/fakes/gmail/fault-injector.js';
import type {
  MessageContext,
  UserContext,
  WeightedAction,
} from './actions/action.js';

const REQUEST_FAULT_KINDS = ['rateLimited', 'serverError', 'timeout'] as const;
const READ_FAULT_KINDS = [
  ...REQUEST_FAULT_KINDS,
  'quotaExceeded',
  'unauthorized',
] as const;
const WRITE_FAULT_KINDS = [
  ...READ_FAULT_KINDS,
  'responseDropped',
  'writeDeferred',
] as const;

function injectGmailFault({user}: UserContext, fault: Fault): void {
  // A deletion that loses its grant erases the account without returning held mail.
  const endsGrant =
    fault.kind === 'unauthorized' || fault.kind === 'grantRevoked';
  if (!(endsGrant && user.record.isDeleted)) {
    user.mailbox.faults.inject(fault);
    user.activity.addCount(`Gmail faults: ${fault.kind}`);
  }
}

function injectReadFault(context: UserContext): void {
  const {random} = context;
  injectGmailFault(context, {
    kind: random.drawItem(READ_FAULT_KINDS),
    method: random.drawItem([undefined, 'messages.get']),
    count: random.drawItem([1, 1, 1, 2]),
  });
}

function injectWriteFault(context: UserContext): void {
  const {random} = context;
  injectGmailFault(context, {
    kind: random.drawItem([...WRITE_FAULT_KINDS, 'notFound']),
    method: random.drawBoolean(0.8)
      ? 'messages.modify'
      : 'messages.batchModify',
  });
}

/** Names one message, because a 404 for a write and for the read after it means that a message is gone. */
function injectMissingMessage(context: MessageContext): void {
  injectGmailFault(context, {kind: 'notFound', messageId: context.message.id});
}

export function injectSendFault(context: UserContext): void {
  injectGmailFault(context, {
    kind: context.random.drawItem(WRITE_FAULT_KINDS),
    method: 'messages.send',
  });
}

function injectExpoFault({user, random}: UserContext): void {
  const {pushToken} = user;
  const error = random.drawItem([...REQUEST_FAULT_KINDS, 'responseDropped']);
  user.cluster.fakes.expo.injectFault(
    random.drawBoolean(0.8)
      ? {pushToken, stage: 'request', error}
      : {pushToken, stage: 'ticket', error: 'MessageRateExceeded'},
  );
  user.activity.addCount('Expo faults');
}

/** Publishes the mailbox's last three notifications again, late and newest first. */
async function replayNotifications({user, random}: UserContext): Promise<void> {
  const {mailbox} = user;
  for (const {id} of mailbox.state.history.slice(-3).toReversed()) {
    await setTimeout(random.drawInteger(0, 200));
    await user.cluster.fakes.gmail.publishNotification(mailbox, id);
    user.activity.addCount('Notifications duplicated and reordered');
  }
}

export const PROVIDER_FAULTS: WeightedAction[] = [
  [20, injectReadFault],
  [40, injectWriteFault],
  [3, injectMissingMessage],
  [10, injectExpoFault],
  [8, replayNotifications],
  [
    10,
    context =>
      injectGmailFault(context, {kind: 'notificationDropped', count: 4}),
  ],
  [6, context => injectGmailFault(context, {kind: 'historyExpired'})],
  [2, context => injectGmailFault(context, {kind: 'emptyHistoryPage'})],
  [2, context => injectGmailFault(context, {kind: 'grantRevoked'})],
];
