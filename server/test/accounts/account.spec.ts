import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {DEFAULT_SETUP} from '../../dev/sign-in.js';
import type {ErrorResponse} from '../../src/common/api-error.js';
import {type TestServer, startTestServer} from '../support/index.js';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe('POST /account/setup', () => {
  it('saves the chosen schedule and unmatched intray', async () => {
    const account = await server.createTestAccount({skipSetup: true});
    const setup = {
      dailyReleaseTime: '08:30',
      extraDailyReleaseTimes: ['12:00'],
      weeklyReleaseDay: 0,
      weeklyReleaseTime: '09:15',
      unmatchedIntray: 'weekly',
    };

    await account.api.post('/account/setup', setup);

    expect(await account.api.get('/settings')).toMatchObject({body: setup});
  });

  it("reads the mailbox's aliases", async () => {
    const account = await server.createTestAccount({
      skipSetup: true,
      aliasAddresses: ['Ana@Team.test'],
    });

    const {body} = await account.api.post('/account/setup', DEFAULT_SETUP);

    expect(body).toMatchObject({
      setupCompleted: true,
      aliasAddresses: ['ana@team.test'],
    });
  });

  it('keeps the history cursor when it is repeated', async () => {
    const account = await server.createTestAccount();
    account.mailbox.faults.inject({kind: 'notificationDropped'});
    const {id} = await account.mailbox.deliverMessage();

    await account.completeSetup();
    await account.sync();

    expect(await account.listMessages('daily')).toMatchObject([{id}]);
  });

  it('stays incomplete when Gmail is unavailable', async () => {
    const account = await server.createTestAccount({skipSetup: true});
    account.mailbox.faults.inject({kind: 'serverError', method: 'getProfile'});

    const response = await account.api.post('/account/setup', DEFAULT_SETUP);

    expect(response.status).toBe(503);
    expect(await account.api.get('/account')).toMatchObject({
      body: {setupCompleted: false},
    });
  });

  it('names every invalid field', async () => {
    const account = await server.createTestAccount({skipSetup: true});

    const {body} = await account.api.post<ErrorResponse>('/account/setup', {
      dailyReleaseTime: '24:00',
      weeklyReleaseDay: 7,
      unmatchedIntray: 'unsorted',
    });

    expect(Object.keys(body.fieldErrors ?? {})).toEqual([
      'dailyReleaseTime',
      'weeklyReleaseDay',
      'weeklyReleaseTime',
      'unmatchedIntray',
    ]);
  });
});

describe('POST /account/sync', () => {
  it('answers once new mail is listed', async () => {
    const account = await server.createTestAccount();
    account.mailbox.faults.inject({kind: 'notificationDropped'});
    await account.mailbox.deliverMessage({subject: 'Unannounced'});

    await account.api.post('/account/sync');

    expect(await account.listMessages('daily')).toMatchObject([
      {subject: 'Unannounced'},
    ]);
  });

  it('reports a revoked grant', async () => {
    const account = await server.createTestAccount();
    account.mailbox.revokeGrant();

    expect(await account.api.post('/account/sync')).toMatchObject({
      body: {sortingState: 'reconnectRequired'},
    });
  });
});
