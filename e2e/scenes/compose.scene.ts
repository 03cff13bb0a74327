import type {Page} from '@playwright/test';

import {
  expectDialog,
  expectSheet,
  expectText,
  fillField,
  openMessage,
  pressButton,
  test,
} from './support';

async function writeReply(page: Page) {
  await openMessage(page, 'Re: Lease renewal');
  await pressButton(page, 'Reply');
  await fillField(
    page,
    'Message',
    'Signed and on its way. Thanks for sorting this out!',
  );
}

test.beforeEach(({openDemo}) => openDemo('Now'));

test('empty', async ({page}) => {
  await pressButton(page, 'New message');
  await expectText(page, 'New email');
});

test('recipient suggestions', async ({page}) => {
  await pressButton(page, 'New message');
  await fillField(page, 'To', 'l');
  await expectText(page, 'lena@larkfield.test');
});

test('invalid address', async ({page}) => {
  await pressButton(page, 'New message');
  await fillField(page, 'To', 'jo@larkfield.test, marco@');
  await pressButton(page, 'Send');
  await expectText(page, 'isn’t an email address');
});

test('reply', async ({page}) => {
  await writeReply(page);
  await expectText(page, 'Priya Raman wrote');
});

test('forward', async ({page}) => {
  await openMessage(page, 'Re: Lease renewal');
  await pressButton(page, 'Forward');
  await expectText(page, 'Forwarded from');
});

test('discard dialog', async ({page}) => {
  await writeReply(page);
  await pressButton(page, 'Discard draft');
  await expectDialog(page);
});

test('not sent', async ({page, interceptor}) => {
  // The send is queued behind marking the message as read.
  await interceptor.simulatePatches('/messages/.+');
  await interceptor.failRequests('/send', 422, 'gmail_rejected');
  await writeReply(page);
  await pressButton(page, 'Send');
  await pressButton(page, 'Back');
  await pressButton(page, '1 email not sent');
  await expectText(page, 'Gmail refused it');
});

test('offline', async ({page, context}) => {
  await writeReply(page);
  await context.setOffline(true);
  await pressButton(page, 'Send');
  await pressButton(page, 'Back');
  await pressButton(page, '1 email waiting to send');
  await expectText(page, /^Waiting to send/);
});

test('drafts sheet', async ({page}) => {
  await writeReply(page);
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, 'New message');
  await fillField(page, 'Subject', 'Ideas for the spring catalogue');
  await pressButton(page, 'Close');
  await pressButton(page, '2 unsent drafts');
  await expectSheet(page, 'Unsent emails');
});
