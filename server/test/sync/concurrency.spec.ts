import {range} from 'es-toolkit';
import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {SECOND_MS} from '../../src/common/durations.js';
import {SyncService} from '../../src/sync/sync.service.js';
import {LabelChange} from '../../src/triage/label-change.entity.js';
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

const WRITE_LIFETIME = {seconds: 61};

describe('concurrent changes', () => {
  it('does not mistake the sorting write for a move that undoes a move in the app', async () => {
    const sortingWrite = account.mailbox.faults.pauseCall({
      method: 'messages.modify',
    });
    const {id} = await account.mailbox.deliverMessage(DAILY_MAIL);
    await sortingWrite.reached;

    await account.api.patch(`/messages/${id}`, {intray: 'now'});
    sortingWrite.resume();
    await account.waitUntilIdle();

    expect(account.mailbox.getLabelNames(id).toSorted()).toEqual([
      'INBOX',
      'Triage/Now',
      'UNREAD',
    ]);
  });

  it('does not repeat a hold with a dropped response after the user restored INBOX', async () => {
    account.mailbox.faults.inject({
      kind: 'responseDropped',
      method: 'messages.modify',
    });
    const {id} = await account.deliverMessage(DAILY_MAIL);

    account.mailbox.modifyLabels(id, {add: ['INBOX']});
    await server.advanceClock(WRITE_LIFETIME);

    expect(account.mailbox.getLabelNames(id)).toContain('INBOX');
  });

  it('releases a hold whose response was dropped', async () => {
    account.mailbox.faults.inject({
      kind: 'responseDropped',
      method: 'messages.modify',
    });
    const {id} = await account.deliverMessage(DAILY_MAIL);

    await server.advanceClockToTime('17:00');

    expect(account.mailbox.getLabelNames(id)).toContain('INBOX');
  });

  it('adds INBOX to untrashed mail whose release was skipped', async () => {
    const {id} = await account.deliverMessage(DAILY_MAIL);
    account.mailbox.trashMessage(id);
    await server.advanceClockToTime('17:00');
    expect(account.mailbox.getLabelNames(id)).not.toContain('INBOX');

    account.mailbox.untrashMessage(id);
    await account.waitUntilIdle();

    expect(account.mailbox.getLabelNames(id)).toContain('INBOX');
  });

  it('does not release mail that was trashed during a slow sync', async () => {
    const {id} = await account.deliverMessage(DAILY_MAIL);
    const historyRead = account.mailbox.faults.pauseCall({
      method: 'history.list',
      stage: 'response',
    });
    await account.api.post('/intrays/daily/release');
    await historyRead.reached;

    account.mailbox.trashMessage(id);
    await server.clock.advanceBy(6 * SECOND_MS);
    historyRead.resume();
    await account.waitUntilIdle();

    expect(account.mailbox.getLabelNames(id)).not.toContain('INBOX');
  });

  it('restores INBOX when a timed-out hold takes effect after the release', async () => {
    account.mailbox.faults.inject({
      kind: 'writeDeferred',
      method: 'messages.modify',
    });
    const {id} = await account.deliverMessage(DAILY_MAIL);
    await account.api.post('/intrays/daily/release');
    await account.waitUntilIdle();

    await account.mailbox.faults.applyDeferredWrites();
    await server.advanceClock(WRITE_LIFETIME);

    expect(account.mailbox.getLabelNames(id)).toContain('INBOX');
  });

  it('ends the outbox row of a message that is deleted during its write', async () => {
    const holdWrite = account.mailbox.faults.pauseCall({
      method: 'messages.modify',
    });
    const {id} = await account.mailbox.deliverMessage(DAILY_MAIL);
    await holdWrite.reached;

    account.mailbox.faults.inject({kind: 'notificationDropped'});
    account.mailbox.deleteMessage(id);
    holdWrite.resume();
    await account.waitUntilIdle({ignoreRetries: true});

    expect(
      await server.dataSource.manager.countBy(LabelChange, {
        accountId: account.id,
      }),
    ).toBe(0);
  });

  it('keeps a release when its write gets a 404 for a message that exists', async () => {
    const {id} = await account.deliverMessage(DAILY_MAIL);
    account.mailbox.faults.inject({
      kind: 'notFound',
      method: 'messages.modify',
    });

    await server.advanceClockToTime('17:00');
    await server.advanceClock(WRITE_LIFETIME);

    expect(account.mailbox.getLabelNames(id)).toContain('INBOX');
  });

  it('releases a hold that a failed batch applied in part', async () => {
    const {mailbox} = account;
    const batchWrite = mailbox.faults.pauseCall({
      method: 'messages.batchModify',
    });
    const {id} = await account.deliverMessage(NOW_MAIL);
    const otherMessages = await Promise.all(
      range(10).map(() => account.deliverMessage(NOW_MAIL)),
    );
    await account.api.post('/messages/batch', {
      messages: [{id}, ...otherMessages],
      changes: {intray: 'daily'},
    });
    await batchWrite.reached;

    mailbox.modifyLabels(id, {remove: ['INBOX']}, 'client');
    mailbox.faults.inject({kind: 'notFound', method: 'messages.batchModify'});
    mailbox.faults.inject({kind: 'rateLimited', messageId: id});
    batchWrite.resume();
    await account.waitUntilIdle();
    await server.advanceClockToTime('17:00');

    expect(mailbox.getLabelNames(id)).toContain('INBOX');
  });

  it('writes later changes while one message keeps failing', async () => {
    const failing = await account.deliverMessage(NOW_MAIL);
    const other = await account.deliverMessage(NOW_MAIL);
    account.mailbox.faults.inject({
      kind: 'serverError',
      messageId: failing.id,
      count: 1000,
    });

    await account.api.patch(`/messages/${failing.id}`, {archived: true});
    await account.api.patch(`/messages/${other.id}`, {archived: true});
    await account.waitUntilIdle();

    expect(account.mailbox.getLabelNames(other.id)).not.toContain('INBOX');
  });

  it('discards the work of a run that resumes after its replacement', async () => {
    const {id} = await account.deliverMessage(NOW_MAIL);
    const staleRead = account.mailbox.faults.pauseCall({
      method: 'history.list',
      stage: 'response',
    });
    account.mailbox.modifyLabels(id, {remove: ['INBOX']});
    await staleRead.reached;
    account.mailbox.modifyLabels(id, {add: ['INBOX']});
    await server.app.get(SyncService).syncMailbox(account.id);

    staleRead.resume();
    await account.waitUntilIdle();

    expect(await account.listMessages('now')).toMatchObject([{id, version: 2}]);
  });
});
