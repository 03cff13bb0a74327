import {setTimeout} from 'node:timers/promises';

import {ACCOUNT_ACTIONS} from './actions/account-actions.js';
import type {MessageContext, UserContext} from './actions/action.js';
import {APP_ACTIONS} from './actions/app-actions.js';
import {GMAIL_ACTIONS} from './actions/gmail-actions.js';
import type {MessageRecord} from './judge/user-record.js';
import {PROVIDER_FAULTS} from './provider-faults.js';

const USER_ACTIONS = [...GMAIL_ACTIONS, ...APP_ACTIONS, ...ACCOUNT_ACTIONS];
const INTRAY_WEIGHTS = [
  [25, 'now'],
  [55, 'daily'],
  [20, 'weekly'],
] as const;
const FILTERED_MAIL_PROBABILITY = 0.03;
const FAULT_PROBABILITY = 0.35;
const SESSION_PROBABILITY = 0.5;
const RECENT_MESSAGE_COUNT = 20;
/** About the duration of a sync, so that actions land between its calls. */
const MAX_ACTION_DELAY_MS = 300;

function receiveMessage({user, random}: UserContext): Promise<MessageRecord> {
  return user.receiveMessage(
    random.drawWeightedItem(INTRAY_WEIGHTS),
    !random.drawBoolean(FILTERED_MAIL_PROBABILITY),
  );
}

/** A few actions on one message in quick succession, in Gmail and in the app. */
async function actOnMessage(context: MessageContext): Promise<void> {
  const {user, message, random} = context;
  const actionCount = random.drawInteger(1, 4);
  for (let index = 0; index < actionCount; index += 1) {
    await setTimeout(random.drawInteger(0, MAX_ACTION_DELAY_MS));
    const runAction = random.drawWeightedItem(USER_ACTIONS);
    if (user.mailbox.state.messages.has(message.id)) {
      await runAction({...context, random: random.createChild()});
    }
  }
}

/** Delivers mail to one user, perhaps with a provider fault and a reaction of the user. */
export async function runBurst(
  context: UserContext,
  messageCount: number,
): Promise<void> {
  const {user, random} = context;
  const firstMessage = await receiveMessage(context);
  const fault =
    random.drawBoolean(FAULT_PROBABILITY) &&
    random.drawWeightedItem(PROVIDER_FAULTS)({
      user,
      message: firstMessage,
      random: random.createChild(),
    });
  for (let index = 1; index < messageCount; index += 1) {
    await receiveMessage(context);
  }
  if (random.drawBoolean(SESSION_PROBABILITY)) {
    const message = random.drawBoolean(0.5)
      ? firstMessage
      : random.drawItem(user.record.messages.slice(-RECENT_MESSAGE_COUNT));
    await user.runSession(() => actOnMessage({...context, message}));
  }
  await fault;
}
