import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {
  type TestAccount,
  type TestServer,
  startTestServer,
} from '../support/index.js';
import {listAllSubjects} from './message-queries.js';

let server: TestServer;
let account: TestAccount;
beforeAll(async () => {
  server = await startTestServer();
  account = await server.createTestAccount({
    existingMessages: [
      {
        from: 'José Núñez <jose@team.test>',
        subject: 'Café order',
        text: 'Two croissants',
      },
      {subject: '50% off'},
      {subject: 'file_name'},
      {subject: 'C:\\temp'},
      {subject: "O'Brien (.*)"},
      {subject: '会議の予定'},
      {subject: 'Old invoice', labelIds: []},
    ],
  });
  await account.createTestRule({
    conditions: [{field: 'toMeOnly'}],
    targetIntray: 'weekly',
  });
  await account.deliverMessage({subject: 'Held invoice'});
});
afterAll(() => server.close());

describe('search of stored mail', () => {
  it.each([
    'jose nunez',
    'NÚÑEZ',
    'jose@team.test',
    'CAFE',
    'cafe\u0301',
    'croiss',
    '  order   josé ',
    'caf\0e',
    '\u200bcafe',
  ])('finds a message by %j', async query => {
    expect(await listAllSubjects(account, {query})).toEqual(['Café order']);
  });

  it.each([
    ['%', '50% off'],
    ['_', 'file_name'],
    ['\\', 'C:\\temp'],
    ["'", "O'Brien (.*)"],
    ['O’Brien', "O'Brien (.*)"],
    ['.*', "O'Brien (.*)"],
    ['会議', '会議の予定'],
  ])('treats %s as text', async (query, expectedSubject) => {
    expect(await listAllSubjects(account, {query})).toEqual([expectedSubject]);
  });

  it('includes held and archived mail, newest first', async () => {
    expect(
      await listAllSubjects(account, {query: 'invoice', limit: '1'}),
    ).toEqual(['Held invoice', 'Old invoice']);
  });

  it('requires every word', async () => {
    expect(await listAllSubjects(account, {query: 'cafe invoice'})).toEqual([]);
  });

  it("finds none of another account's mail", async () => {
    expect(
      await listAllSubjects(await server.createTestAccount(), {
        query: 'invoice',
      }),
    ).toEqual([]);
  });

  it('names the limit of an overlong query', async () => {
    expect(
      await account.api.get(`/messages?query=${'a'.repeat(201)}`),
    ).toMatchObject({
      status: 400,
      body: {fieldErrors: {query: 'Search for at most 200 characters.'}},
    });
  });
});
