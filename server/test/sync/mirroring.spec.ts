import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {
  type TestAccount,
  type TestServer,
  startTestServer,
} from '../support/index.js';
import {
  DAILY_MAIL,
  NOW_MAIL,
  createSortingAccount,
} from '../support/sorting-account.js';

let server: TestServer;
let account: TestAccount;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  account = await createSortingAccount(server);
});
afterAll(() => server.close());

async function modifyInGmail(
  messageId: string,
  change: {add?: string[]; remove?: string[]},
) {
  account.mailbox.modifyLabels(messageId, change);
  await account.waitUntilIdle();
}

function getLabelId(name: string) {
  return account.mailbox.labels.getId(name);
}

describe('changes made in Gmail', () => {
  it('mirrors a read', async () => {
    const {id} = await account.deliverMessage(NOW_MAIL);

    await modifyInGmail(id, {remove: ['UNREAD']});

    expect(await account.listMessages('now')).toMatchObject([{unread: false}]);
  });

  it('mirrors an archive', async () => {
    const {id} = await account.deliverMessage(NOW_MAIL);

    await modifyInGmail(id, {remove: ['INBOX']});

    expect(await account.listMessages('now')).toEqual([]);
  });

  it('mirrors a deletion', async () => {
    const {id} = await account.deliverMessage(DAILY_MAIL);

    account.mailbox.deleteMessage(id);
    await account.waitUntilIdle();

    expect(await account.listMessages('daily')).toEqual([]);
  });

  it('treats INBOX on held mail as an early release', async () => {
    const {id} = await account.deliverMessage(DAILY_MAIL);

    await modifyInGmail(id, {add: ['INBOX']});

    expect(await account.listMessages('daily')).toMatchObject([
      {heldUntil: null},
    ]);
    expect(account.mailbox.getLabelNames(id)).toContain('INBOX');
  });

  it('treats another Triage label as a move', async () => {
    const {id} = await account.deliverMessage(DAILY_MAIL);

    await modifyInGmail(id, {add: [getLabelId('Triage/Now')]});

    expect(account.mailbox.getLabelNames(id).toSorted()).toEqual([
      'INBOX',
      'Triage/Now',
      'UNREAD',
    ]);
  });

  it('treats "Move to" a Triage label as a hold, not an archive', async () => {
    const {id} = await account.deliverMessage(NOW_MAIL);

    await modifyInGmail(id, {
      add: [getLabelId('Triage/Weekly')],
      remove: ['INBOX'],
    });

    expect(await account.listMessages('weekly')).toMatchObject([
      {section: 'held'},
    ]);
  });

  it('still releases held mail whose Triage label was removed', async () => {
    const {id} = await account.deliverMessage(DAILY_MAIL);

    await modifyInGmail(id, {remove: [getLabelId('Triage/Daily')]});
    await server.advanceClockToTime('17:00');

    expect(account.mailbox.getLabelNames(id)).toContain('INBOX');
  });

  it('recreates a deleted Triage label for the next message', async () => {
    account.mailbox.deleteLabel(getLabelId('Triage/Daily'));

    const {id} = await account.deliverMessage(DAILY_MAIL);

    expect(account.mailbox.getLabelNames(id)).toContain('Triage/Daily');
  });

  it('lists mail that the user moves from spam to the inbox, without a hold', async () => {
    const {id} = await account.deliverMessage({
      ...DAILY_MAIL,
      labelIds: ['SPAM', 'UNREAD'],
    });

    await modifyInGmail(id, {add: ['INBOX'], remove: ['SPAM']});

    expect(await account.listMessages('daily')).toMatchObject([
      {id, heldUntil: null},
    ]);
  });
});
