import {
  expect,
  expectLoading,
  expectSheet,
  expectText,
  getMessageBody,
  getTab,
  openMessage,
  pressButton,
  test,
} from './support';

const MESSAGE_PATH = '/messages/[^/]+';

test.describe('with a body', () => {
  test.beforeEach(({openDemo}) => openDemo('Now'));

  test('attachment', async ({page}) => {
    await openMessage(page, 'Re: Lease renewal');
    await expect(getMessageBody(page)).toContainText('The landlord agreed');
    await expectText(page, 'Could you send the final version?');
  });

  test('conversation and headers', async ({page}) => {
    await openMessage(page, 'Re: Q1 budget');
    await pressButton(page, /^Jo Whitaker to me/);
    await expectText(page, 'It needs another $600');
  });

  test('conversation error', async ({page, interceptor}) => {
    await interceptor.failRequests('/messages/.+/conversation');
    await openMessage(page, 'Re: Q1 budget');
    await expectText(page, 'Earlier emails didn’t load');
  });

  test('newsletter', async ({page}) => {
    await getTab(page, 'Daily').click();
    await openMessage(page, 'The Morning Ledger');
    await expect(getMessageBody(page)).toContainText('Read more');
  });

  test('move sheet', async ({page}) => {
    await openMessage(page, 'Dinner on Thursday');
    await pressButton(page, 'Move');
    await expectSheet(page, 'Move to');
  });
});

// Unlike Now, Daily does not prefetch its bodies.
test.describe('without a body', () => {
  test.beforeEach(async ({page, openDemo}) => {
    await openDemo('Daily');
    await expectText(page, 'City Library');
  });

  test('loading', async ({page, interceptor}) => {
    await interceptor.stallRequests(MESSAGE_PATH);
    await openMessage(page, 'City Library');
    await expectLoading(page);
  });

  test('error', async ({page, interceptor}) => {
    await interceptor.failRequests(MESSAGE_PATH, 503, 'gmail_unavailable');
    await openMessage(page, 'City Library');
    await expectText(page, 'This email didn’t load');
  });

  test('offline', async ({page, context}) => {
    await context.setOffline(true);
    await openMessage(page, 'City Library');
    await expectText(page, 'You’re offline');
  });
});
