import {range} from 'es-toolkit';
import {randomUUID} from 'node:crypto';

import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../src/common/durations.js';
import {CONVERSATIONS, type Conversation} from './conversations.js';
import {renderNewsletter} from './demo-content.js';
import type {DemoEmail, DemoUser} from './demo-email.js';
import {RECURRING_SENDERS, type RecurringSender} from './recurring-senders.js';

const MAIL_PERIOD_MS = 29 * DAY_MS;

function buildRecurringEmails(
  sender: RecurringSender,
  user: DemoUser,
): DemoEmail[] {
  const {name, address, listAddress, labelId, reaction, brandColor} = sender;
  const domain = address.slice(address.indexOf('@') + 1);
  const entries = Object.entries(sender.emails);
  const intervalMs = sender.intervalDays * DAY_MS;

  return entries.flatMap(([subject, text], index) => {
    const html =
      brandColor &&
      renderNewsletter({
        brandName: name,
        brandColor,
        domain,
        heading: subject,
        text,
      });
    const fields = {
      from: {name, address},
      to: listAddress ?? user.emailAddress,
      subject,
      text,
      html,
    };
    const newestAgeMs =
      sender.newestAgeMinutes * MINUTE_MS + index * intervalMs;
    return range(newestAgeMs, MAIL_PERIOD_MS, entries.length * intervalMs).map(
      ageMs => ({ageMs, labelId, reaction, fields}),
    );
  });
}

function buildConversationEmails(
  {correspondent, subject, messages}: Conversation,
  user: DemoUser,
): DemoEmail[] {
  const userAddress = {name: user.displayName, address: user.emailAddress};
  const messageIds = messages.map(() => `<${randomUUID()}@demo.test>`);

  return messages.map(({ageHours, isSent, text, ...fields}, index) => ({
    ageMs: ageHours * HOUR_MS,
    labelId: isSent ? 'SENT' : 'CATEGORY_PERSONAL',
    reaction: isSent ? 'ignore' : 'read',
    fields: {
      ...fields,
      from: isSent ? userAddress : correspondent,
      to: isSent ? correspondent : userAddress,
      subject: index === 0 ? subject : `Re: ${subject}`,
      text: text.replaceAll('{name}', user.firstName),
      messageId: messageIds[index],
      inReplyTo: messageIds[index - 1],
      references: messageIds.slice(0, index),
    },
  }));
}

/** About a month of mail, oldest first. */
export function buildDemoEmails(user: DemoUser): DemoEmail[] {
  return [
    ...RECURRING_SENDERS.flatMap(sender => buildRecurringEmails(sender, user)),
    ...CONVERSATIONS.flatMap(conversation =>
      buildConversationEmails(conversation, user),
    ),
  ].toSorted((first, second) => second.ageMs - first.ageMs);
}
