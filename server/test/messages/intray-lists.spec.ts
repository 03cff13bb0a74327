import {pick, range} from 'es-toolkit';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {Account} from '../../src/accounts/account.entity.js';
import {
  type TestAccount,
  type TestServer,
  startTestServer,
} from '../support/index.js';
import {listAllSubjects} from './message-queries.js';

let server: TestServer;
let account: TestAccount;

/** Fills every section. The tests only read this account. */
beforeAll(async () => {
  server = await startTestServer();
  account = await server.createTestAccount({
    existingMessages: [
      {subject: 'Earlier', labelIds: ['INBOX']},
      {subject: 'Archived', labelIds: ['UNREAD']},
    ],
  });
  await account.createTestRule({
    conditions: [{field: 'subjectContains', value: 'urgent'}],
    targetIntray: 'now',
  });
  await account.deliverMessage({subject: 'Released'});
  await server.advanceClockToTime('17:01');
  await account.deliverMessage({subject: 'Held first'});
  await account.deliverMessage({subject: 'Held second'});
  account.mailbox.trashMessage(
    (await account.deliverMessage({subject: 'Trashed'})).id,
  );
  await account.deliverMessage({subject: 'Urgent'});
  await server.dataSource.manager.update(Account, account.id, {
    trialStartedAt: new Date(0),
  });
  await account.deliverMessage({
    subject: 'Paused',
    receivedAt: new Date('2027-01-11T12:00:00Z'),
  });
});
afterAll(() => server.close());

describe('GET /messages', () => {
  it.each(['1', '2', '3', '100'])(
    'lists released, held, then earlier mail in pages of %s',
    async limit => {
      expect(await listAllSubjects(account, {intray: 'daily', limit})).toEqual([
        'Released',
        'Held second',
        'Held first',
        'Earlier',
      ]);
    },
  );

  it('lists paused mail at the top of Now', async () => {
    expect(await listAllSubjects(account, {intray: 'now'})).toEqual([
      'Paused',
      'Urgent',
    ]);
  });

  it('lists only held mail for held=true', async () => {
    expect(await listAllSubjects(account, {held: 'true'})).toEqual([
      'Held second',
      'Held first',
    ]);
  });

  it('omits held mail for held=false', async () => {
    expect(
      await listAllSubjects(account, {intray: 'daily', held: 'false'}),
    ).toEqual(['Released', 'Earlier']);
  });

  it('ends on a page that is exactly full', async () => {
    expect(
      await account.api.get('/messages?intray=daily&limit=4'),
    ).toMatchObject({body: {nextCursor: null}});
  });

  it('pages through messages with the same time once each', async () => {
    const subjects = range(5).map(index => `Message ${index}`);
    const otherAccount = await server.createTestAccount({
      existingMessages: subjects.map(subject => ({subject})),
    });

    const listedSubjects = await listAllSubjects(otherAccount, {
      intray: 'daily',
      limit: '2',
    });

    expect(listedSubjects.toSorted()).toEqual(subjects);
  });

  it("lists none of another account's mail", async () => {
    expect(await listAllSubjects(await server.createTestAccount(), {})).toEqual(
      [],
    );
  });

  it.each([
    ['intray', 'monthly'],
    ['limit', '101'],
    ['limit', '0'],
    ['limit', 'all'],
    ['held', 'maybe'],
    ['cursor', 'page-2'],
    ['cursor', '9.1.a'],
    ['cursor', '0.-99999999999999.a'],
  ])('refuses %s=%s', async (field, value) => {
    expect(await account.api.get(`/messages?${field}=${value}`)).toMatchObject({
      status: 400,
      body: {fieldErrors: {[field]: expect.any(String)}},
    });
  });
});

describe('GET /intrays', () => {
  it('counts the unread, listed and held mail of each intray', async () => {
    const {body} = await account.api.get('/intrays');

    expect(body).toMatchObject({
      now: {unreadCount: 2, totalCount: 2, heldCount: 0},
      daily: {unreadCount: 1, totalCount: 4, heldCount: 2},
      weekly: {unreadCount: 0, totalCount: 0, heldCount: 0},
    });
  });

  it('gives the next release times', async () => {
    const {body} = await account.api.get('/intrays');

    expect(body).toMatchObject({
      now: {nextReleaseAt: null},
      daily: {nextReleaseAt: '2027-01-12T17:00:00.000Z'},
      weekly: {nextReleaseAt: '2027-01-15T17:00:00.000Z'},
    });
  });
});

describe('GET /intrays/{intray}/released-references', () => {
  it('lists the mail that is not held, the latest release first', async () => {
    const expectedItems = (await account.listMessages('daily'))
      .filter(({subject}) => ['Released', 'Earlier'].includes(subject))
      .map(message =>
        pick(message, ['id', 'receivedAt', 'unread', 'version', 'section']),
      );

    const {body} = await account.api.get('/intrays/daily/released-references');

    expect(body).toEqual({items: expectedItems});
  });

  it('refuses Now, which has no releases', async () => {
    expect(
      await account.api.get('/intrays/now/released-references'),
    ).toMatchObject({
      status: 400,
    });
  });
});
