import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import type {SettingsDto} from '../../src/settings/settings.dto.js';
import {type TestServer, startTestServer} from '../support/index.js';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function patchNewAccount(changes: object) {
  const account = await server.createTestAccount({skipSetup: true});
  return account.api.patch('/settings', changes);
}

describe('PATCH /settings', () => {
  it.each([{}, {hidePushContent: true}, {timezone: 'Asia/Tokyo'}])(
    'changes only the fields of %j',
    async changes => {
      const account = await server.createTestAccount({skipSetup: true});
      const {body: previous} = await account.api.get<SettingsDto>('/settings');

      const {status} = await account.api.patch('/settings', changes);

      const {body: current} = await account.api.get('/settings');
      expect(status).toBe(200);
      expect(current).toEqual({...previous, ...changes});
    },
  );

  it('accepts a time with spaces and no leading zero', async () => {
    expect(await patchNewAccount({dailyReleaseTime: ' 9:05 '})).toMatchObject({
      body: {dailyReleaseTime: '09:05'},
    });
  });

  it('sorts the extra release times and drops duplicates', async () => {
    const {body} = await patchNewAccount({
      extraDailyReleaseTimes: ['12:00', '08:00', '12:00'],
    });

    expect(body).toMatchObject({extraDailyReleaseTimes: ['08:00', '12:00']});
  });

  it('removes extra release times', async () => {
    const account = await server.createTestAccount({
      settings: {extraDailyReleaseTimes: ['08:00', '12:00']},
    });

    await account.api.patch('/settings', {extraDailyReleaseTimes: []});

    expect(await account.api.get('/settings')).toMatchObject({
      body: {extraDailyReleaseTimes: []},
    });
  });

  it('takes a push token from the account that held it', async () => {
    const earlierAccount = await server.createTestAccount();
    const {pushToken} = earlierAccount;

    expect(await patchNewAccount({pushToken})).toMatchObject({
      body: {pushToken},
    });
    expect(await earlierAccount.api.get('/settings')).toMatchObject({
      body: {pushToken: null},
    });
  });

  it.each([
    [{dailyReleaseTime: '19:30'}, '2027-01-11T19:30:00.000Z'],
    [{extraDailyReleaseTimes: ['12:00']}, '2027-01-11T12:00:00.000Z'],
    [{timezone: 'America/New_York'}, '2027-01-11T22:00:00.000Z'],
  ])('reschedules held mail after %j', async (changes, heldUntil) => {
    const account = await server.createTestAccount();
    await account.createTestRule({
      conditions: [{field: 'toMeOnly'}],
      targetIntray: 'daily',
    });
    await account.deliverMessage();

    await account.api.patch('/settings', changes);

    expect(await account.listMessages('daily')).toMatchObject([{heldUntil}]);
  });

  it.each([
    ['dailyReleaseTime', '17:60'],
    ['weeklyReleaseDay', 1.5],
    ['extraDailyReleaseTimes', ['08:00', '09:00', '10:00', '11:00']],
    ['timezone', 'London'],
    ['pushToken', 'not-a-token'],
    ['quietHoursEnabled', null],
  ])('refuses %s = %j', async (field, value) => {
    expect(await patchNewAccount({[field]: value})).toMatchObject({
      status: 400,
      body: {fieldErrors: {[field]: expect.any(String)}},
    });
  });

  it('names an unknown field', async () => {
    expect(await patchNewAccount({dailyTime: '09:00'})).toMatchObject({
      status: 400,
      body: {fieldErrors: {request: expect.stringContaining('dailyTime')}},
    });
  });

  it('names the limit of an oversized body', async () => {
    expect(
      await patchNewAccount({timezone: 'x'.repeat(1_100_000)}),
    ).toMatchObject({
      status: 413,
      body: {message: expect.stringContaining('1048576 bytes')},
    });
  });
});
