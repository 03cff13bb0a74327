import type {Page} from '@playwright/test';

import {
  type Mailbox,
  expect,
  getButton,
  getTextbox,
  pressButton,
} from './support';
import {test} from './support/messageFixtures';

const REPLY_TEXT = 'Signed and on its way.';

async function writeReply(page: Page): Promise<void> {
  await pressButton(page, 'Reply');
  await getTextbox(page, 'Message').fill(REPLY_TEXT);
}

async function listSentMessages(mailbox: Mailbox) {
  const messages = await mailbox.listMessages();
  return messages.filter(message => message.labelNames.includes('SENT'));
}

/** Waits for the app's confirmation, and asserts that Sent has exactly one message. */
async function waitForSentMessage(page: Page, mailbox: Mailbox) {
  await expect(page.getByText('Sent', {exact: true})).toBeVisible();
  const sentMessages = await listSentMessages(mailbox);
  expect(sentMessages).toHaveLength(1);
  const {raw, threadId} = await mailbox.gmail.get<{
    raw: string;
    threadId: string;
  }>(`/messages/${sentMessages[0]?.id}?format=raw`);
  return {threadId, source: Buffer.from(raw, 'base64url').toString()};
}

test('a reply joins the thread and quotes it', async ({
  page,
  mailbox,
  openMessage,
}) => {
  const parentSource = [
    'From: Priya Raman <priya@raman.test>',
    'Subject: Lease renewal',
    'Message-ID: <b@team.test>',
    'References: <a@team.test>',
    '',
    'Can you sign?',
  ].join('\r\n');
  const parent = await openMessage({
    raw: Buffer.from(parentSource).toString('base64url'),
  });
  await writeReply(page);

  await pressButton(page, 'Send');

  const {threadId, source} = await waitForSentMessage(page, mailbox);
  expect(threadId).toBe(parent.threadId);
  expect(source).toContain('In-Reply-To: <b@team.test>');
  expect(source).toContain('References: <a@team.test> <b@team.test>');
  expect(source).toMatch(/Signed and on its way\..+> Can you sign\?/s);
});

test('reply all copies everyone but the user', async ({
  page,
  mailbox,
  openMessage,
}) => {
  await openMessage({
    to: `${mailbox.emailAddress}, Jo <jo@team.test>`,
    cc: 'marco@silva.test',
  });
  await pressButton(page, 'Reply all');

  await pressButton(page, 'Send');

  const {source} = await waitForSentMessage(page, mailbox);
  expect(source).toContain('To: Priya Raman <priya@raman.test>\r\n');
  expect(source).toContain('Cc: Jo <jo@team.test>, marco@silva.test\r\n');
});

test('a forward carries the original attachment', async ({
  page,
  mailbox,
  openMessage,
}) => {
  await openMessage({
    attachments: [{filename: 'lease.pdf', content: 'Rent: 950'}],
  });
  await pressButton(page, 'Forward');
  await getTextbox(page, 'To').fill('marco@silva.test');

  await pressButton(page, 'Send');

  const {source} = await waitForSentMessage(page, mailbox);
  expect(source).toContain('filename=lease.pdf');
  expect(source).toContain(Buffer.from('Rent: 950').toString('base64'));
});

test('a new message goes to a completed name and a Cc', async ({
  page,
  account,
  mailbox,
  openApp,
}) => {
  await mailbox.deliverMessage({from: 'Priya Raman <priya@raman.test>'});
  await openApp(account);
  await pressButton(page, 'New message');
  await getTextbox(page, 'To').fill('ram');
  await pressButton(page, 'Add Priya Raman <priya@raman.test>');
  await pressButton(page, 'Add Cc');
  await getTextbox(page, 'Cc').fill('jo@team.test');
  await getTextbox(page, 'Subject').fill('Keys');

  await pressButton(page, 'Send');

  const {source} = await waitForSentMessage(page, mailbox);
  expect(source).toContain(
    'To: Priya Raman <priya@raman.test>\r\nCc: jo@team.test\r\nSubject: Keys\r\n',
  );
});

test('an address that only the server refuses returns to the draft', async ({
  page,
  account,
  openApp,
}) => {
  await openApp(account);
  await pressButton(page, 'New message');
  await getTextbox(page, 'To').fill('jo@-team.test');
  await getTextbox(page, 'Message').fill('See you there.');

  await pressButton(page, 'Send');
  await pressButton(page, '1 email not sent');

  await expect(
    page.getByText('“jo@-team.test” isn’t an email address'),
  ).toBeVisible();
  await expect(getTextbox(page, 'Message')).toHaveValue('See you there.');
});

test('a reply written on Wi-Fi without internet is sent once on reconnect', async ({
  page,
  server,
  mailbox,
  openMessage,
}) => {
  await openMessage({});
  await writeReply(page);
  await page.route(`${server.apiUrl}/**`, route => route.abort());
  await pressButton(page, 'Send');
  await pressButton(page, 'Back');
  await expect(getButton(page, '1 email waiting to send')).toBeVisible();

  await page.unrouteAll();

  const {source} = await waitForSentMessage(page, mailbox);
  expect(source).toContain(REPLY_TEXT);
});

test('a queued send and Retry on the same draft put one message in Sent', async ({
  page,
  server,
  mailbox,
  openMessage,
}) => {
  await openMessage({});
  await writeReply(page);
  // The server receives each request, and the app no response.
  await page.route(`${server.apiUrl}/send`, async route => {
    await route.fetch();
    await route.abort();
  });
  await pressButton(page, 'Send');
  await pressButton(page, 'Back');
  await pressButton(page, '1 email waiting to send');

  await pressButton(page, 'Retry');
  await page.unrouteAll({behavior: 'wait'});

  const {source} = await waitForSentMessage(page, mailbox);
  expect(source).toContain(REPLY_TEXT);
});

test('a send with an unknown outcome is resent only when the user asks', async ({
  page,
  mailbox,
  openMessage,
}) => {
  await openMessage({});
  await writeReply(page);
  await mailbox.injectFault({kind: 'serverError', method: 'messages.send'});
  await pressButton(page, 'Send');
  await pressButton(page, 'Back');
  await pressButton(page, '1 email not confirmed');
  expect(await listSentMessages(mailbox)).toEqual([]);

  await pressButton(page, 'Resend');
  await pressButton(page, 'Send again');

  const {source} = await waitForSentMessage(page, mailbox);
  expect(source).toContain(REPLY_TEXT);
});
