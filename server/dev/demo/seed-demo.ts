import {partition} from 'es-toolkit';
import {randomUUID} from 'node:crypto';
import {DataSource, In} from 'typeorm';

import {Account} from '../../src/accounts/account.entity.js';
import {
  DAY_MS,
  MINUTE_MS,
  addMilliseconds,
} from '../../src/common/durations.js';
import {AdjustableClock} from '../adjustable-clock.js';
import {type ApiClient, requireSuccess} from '../api-client.js';
import {DevStack} from '../dev-stack.js';
import {
  type Fakes,
  type FakesState,
  getFakesState,
} from '../fakes/create-fakes.js';
import {DEFAULT_SETUP, signIn} from '../sign-in.js';
import {waitForDueWork, waitUntilIdle} from '../wait-for-work.js';
import {buildDemoEmails} from './build-demo-emails.js';
import type {DemoEmail, DemoUser} from './demo-email.js';
import {
  CHANGES_BY_REACTION,
  type DeliveredEmail,
  applyReactionsInGmail,
  deliverDemoEmails,
} from './demo-mailbox.js';
import {createDemoRules} from './demo-rules.js';

export const NEW_USER: DemoUser = {
  emailAddress: 'robin@larkfield.test',
  displayName: 'Robin Ellis',
  firstName: 'Robin',
};
export const RETURNING_USER: DemoUser = {
  emailAddress: 'sam@larkfield.test',
  displayName: 'Sam Carter',
  firstName: 'Sam',
};

const USAGE_DAY_COUNT = 14;
const USAGE_PERIOD_MS = USAGE_DAY_COUNT * DAY_MS;
const OPEN_DELAY_MS = 3 * MINUTE_MS;

async function applyReactionsInApp(
  api: ApiClient,
  emails: DeliveredEmail[],
): Promise<void> {
  const updateMessage = (id: string, changes: object) =>
    requireSuccess(
      api.patch(`/messages/${id}`, changes, {'Idempotency-Key': randomUUID()}),
    );
  for (const {id, reaction} of emails) {
    if (CHANGES_BY_REACTION[reaction].isRead) {
      await updateMessage(id, {unread: false});
    }
    if (CHANGES_BY_REACTION[reaction].isArchived) {
      await updateMessage(id, {archived: true});
    }
  }
}

/** Each day's mail arrives in one batch, and the user handles it on the next day. */
async function replayUsage(
  stack: DevStack,
  api: ApiClient,
  emails: DemoEmail[],
  endTime: Date,
): Promise<void> {
  const {clock, gmail} = stack.fakes;
  const mailbox = gmail.getMailbox(RETURNING_USER.emailAddress);
  let previousEmails: DeliveredEmail[] = [];

  for (let ageDays = USAGE_DAY_COUNT - 1; ageDays >= 0; ageDays -= 1) {
    await clock.advanceTo(
      addMilliseconds(endTime, -ageDays * DAY_MS - OPEN_DELAY_MS),
    );
    const dayEmails = emails.filter(
      email => Math.floor(email.ageMs / DAY_MS) === ageDays,
    );
    const deliveredEmails = await deliverDemoEmails(
      mailbox,
      dayEmails,
      endTime,
    );
    await requireSuccess(api.post('/account/sync'));
    await waitUntilIdle(stack);
    await clock.advanceBy(OPEN_DELAY_MS);

    const [urgentEmails, otherEmails] = partition(
      deliveredEmails,
      email => email.reaction === 'openAtOnce',
    );
    // The last release stays unread, apart from personal mail.
    const handledEmails = previousEmails.filter(
      email => ageDays > 0 || email.labelId === 'CATEGORY_PERSONAL',
    );
    await applyReactionsInApp(api, [...urgentEmails, ...handledEmails]);
    await waitUntilIdle(stack);
    previousEmails = otherEmails;
  }
}

/** Plays two weeks of use through the real server, which advances the clock by that period. Does nothing a second time. */
export async function seedReturningUser(
  stack: DevStack,
  timezone: string,
): Promise<void> {
  const {clock, gmail} = stack.fakes;
  if (gmail.findMailbox(RETURNING_USER.emailAddress)) {
    return;
  }
  const endTime = addMilliseconds(clock.now(), USAGE_PERIOD_MS);
  const mailbox = gmail.createMailbox(RETURNING_USER);
  const [earlierEmails, laterEmails] = partition(
    buildDemoEmails(RETURNING_USER),
    email => email.ageMs >= USAGE_PERIOD_MS,
  );
  applyReactionsInGmail(
    mailbox,
    await deliverDemoEmails(mailbox, earlierEmails, endTime),
  );

  const api = await signIn(stack, mailbox.emailAddress, timezone);
  await requireSuccess(api.post('/account/setup', DEFAULT_SETUP));
  await requireSuccess(
    api.patch('/settings', {pushToken: 'ExponentPushToken[demo]'}),
  );
  await waitUntilIdle(stack);
  await createDemoRules(api);
  await replayUsage(stack, api, laterEmails, endTime);
  await waitForDueWork(stack);
}

/** Creates a mailbox with a month of mail and no account. Does nothing a second time. */
export async function seedNewUser({gmail, clock}: Fakes): Promise<void> {
  if (gmail.findMailbox(NEW_USER.emailAddress)) {
    return;
  }
  const mailbox = gmail.createMailbox(NEW_USER);
  const emails = await deliverDemoEmails(
    mailbox,
    buildDemoEmails(NEW_USER),
    clock.now(),
  );
  applyReactionsInGmail(
    mailbox,
    emails.filter(email => email.ageMs > DAY_MS),
  );
}

/** Creates both demo mailboxes on a temporary stack whose clock ends at the real time. */
export async function createDemoState(
  databaseUrl: string,
): Promise<FakesState> {
  const stack = await DevStack.start({
    databaseUrl,
    clock: new AdjustableClock(-USAGE_PERIOD_MS - MINUTE_MS),
  });
  try {
    // Accounts from an earlier state file refer to messages that no longer exist.
    const emailAddress = In([
      NEW_USER.emailAddress,
      RETURNING_USER.emailAddress,
    ]);
    await stack.app.get(DataSource).manager.delete(Account, {emailAddress});
    await seedReturningUser(
      stack,
      Intl.DateTimeFormat().resolvedOptions().timeZone,
    );
    await seedNewUser(stack.fakes);
    return getFakesState(stack.fakes);
  } finally {
    await stack.close();
  }
}
