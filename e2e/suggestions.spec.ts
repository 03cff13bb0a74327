import {expect, getTab, signIn, test} from './support';

const IMPORTED_MESSAGE_COUNT = 96;
const OPENED_MESSAGE_COUNT = 4;

test('check 10: quick opens produce a Now suggestion that can be dismissed', async ({
  page,
  server,
  control,
  mailbox,
  clock,
  openApp,
}) => {
  const receivedAt = new Date((await clock.getTime()).getTime() - 3_600_000);
  for (let index = 0; index < IMPORTED_MESSAGE_COUNT; index++) {
    await control.post(`/mailboxes/${mailbox.emailAddress}/messages`, {
      from: 'news@shop.test',
      receivedAt,
    });
  }
  const account = await signIn(server, mailbox);
  await account.completeSetup();

  for (let index = 0; index < OPENED_MESSAGE_COUNT; index++) {
    const {id} = await mailbox.deliverMessage({
      from: 'Dana Okafor <dana@team.test>',
    });
    await clock.advanceBy({minutes: 4, seconds: 5});
    await account.api.patch(`/messages/${id}`, {unread: false});
    await clock.advanceBy({days: 2});
  }
  await clock.advanceToTime('03:00');
  await openApp(account);
  await getTab(page, 'Rules').click();

  const reason = page.getByText(
    'You opened 4 recent emails from Dana Okafor within 5 minutes.',
  );
  await expect(reason).toBeVisible();
  expect(await account.api.get('/suggestions')).toMatchObject({
    items: [{evidenceCount: 4, proposedRule: {targetIntray: 'now'}}],
  });

  await page.getByRole('button', {name: 'Dismiss suggestion'}).click();

  await expect(reason).toBeHidden();
  await expect.poll(() => account.api.get('/suggestions')).toEqual({items: []});
});
