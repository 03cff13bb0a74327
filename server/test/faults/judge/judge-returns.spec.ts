import {beforeEach, describe, expect, it} from 'vitest';

import {MINUTE_MS} from '../../../src/common/durations.js';
import {ADD_INBOX, JudgeFixture, REMOVE_INBOX} from './judge-fixture.js';

let fixture: JudgeFixture;

function judgeReturnAfterRead(status?: 404) {
  fixture.readHistory(status);
  fixture.writeLabels(ADD_INBOX);
  return fixture.listFindingKinds();
}

describe('a return of held mail', () => {
  beforeEach(async () => {
    fixture = await JudgeFixture.createHeld();
  });

  it('is reported after an archive in the app', () => {
    fixture.recordAction('archive', 'app');

    expect(judgeReturnAfterRead()).toEqual(['returnedMessage']);
  });

  it('is reported when the trash was in the history read', () => {
    fixture.actInGmail('trash', {add: ['TRASH']});

    expect(judgeReturnAfterRead()).toEqual(['returnedMessage']);
  });

  it('is exempt when the trash followed the history read', () => {
    fixture.actInGmail('trash', {add: ['TRASH']});
    fixture.writeLabels(ADD_INBOX);

    expect(fixture.listFindingKinds()).toEqual(['racedWrite']);
  });

  it('is reported when the write relied on an old history read', () => {
    fixture.actInGmail('trash', {add: ['TRASH']});
    fixture.advanceTime(MINUTE_MS);
    fixture.writeLabels(ADD_INBOX);

    expect(fixture.listFindingKinds()).toEqual(['returnedMessage']);
  });

  it('is exempt when an archive followed an unread move in Gmail', () => {
    fixture.actInGmail('move', {add: [fixture.weeklyLabelId]});
    fixture.recordAction('archive', 'app');

    expect(judgeReturnAfterRead()).toEqual(['unknownOrder']);
  });

  it('is reported when an archive followed a committed move in Gmail', () => {
    fixture.actInGmail('move', {add: [fixture.weeklyLabelId]});
    fixture.readHistory();
    fixture.readHistory();
    fixture.recordAction('archive', 'app');

    expect(judgeReturnAfterRead()).toEqual(['returnedMessage']);
  });

  it('is reported after an archive in Gmail that followed the read of our hold', () => {
    fixture.actInGmail('restore', ADD_INBOX);
    fixture.actInGmail('archive', REMOVE_INBOX);

    expect(judgeReturnAfterRead()).toEqual(['returnedMessage']);
  });

  it('is exempt when a restore and an archive expired unread', () => {
    fixture.actInGmail('restore', ADD_INBOX);
    fixture.actInGmail('archive', REMOVE_INBOX);

    expect(judgeReturnAfterRead(404)).toEqual(['expiredHistory']);
  });

  it('is reported when a resync can see the archive', () => {
    fixture.writeLabels(ADD_INBOX);
    fixture.actInGmail('archive', REMOVE_INBOX);

    expect(judgeReturnAfterRead(404)).toEqual(['returnedMessage']);
  });
});

describe('a return of mail that was archived in Gmail before its hold', () => {
  beforeEach(async () => {
    fixture = await JudgeFixture.create('daily');
  });

  it('is exempt when the archive raced the hold', () => {
    fixture.actInGmail('archive', REMOVE_INBOX);
    fixture.writeLabels(REMOVE_INBOX);

    expect(judgeReturnAfterRead()).toEqual(['unknownActor']);
  });

  it('is exempt while the outcome of the hold is unknown', () => {
    fixture.writeLabels(REMOVE_INBOX, 500);
    fixture.readHistory();
    fixture.actInGmail('archive', REMOVE_INBOX);

    expect(judgeReturnAfterRead()).toEqual(['unknownActor']);
  });

  it('is reported once a failed hold can no longer take effect', () => {
    fixture.writeLabels(REMOVE_INBOX, 500);
    fixture.readHistory();
    fixture.advanceTime(2 * MINUTE_MS);
    fixture.actInGmail('read', {remove: ['UNREAD']});
    fixture.readHistory();
    fixture.actInGmail('archive', REMOVE_INBOX);

    expect(judgeReturnAfterRead()).toEqual(['returnedMessage']);
  });

  it('is reported when Gmail refused the hold', () => {
    fixture.writeLabels(REMOVE_INBOX, 429);
    fixture.actInGmail('archive', REMOVE_INBOX);

    expect(judgeReturnAfterRead()).toEqual(['returnedMessage']);
  });

  it('is exempt when a worker was killed before it sent the hold', () => {
    fixture.timeline.interruptions.push(fixture.createInterval());
    fixture.actInGmail('archive', REMOVE_INBOX);

    expect(judgeReturnAfterRead()).toEqual(['unknownActor']);
  });
});

describe('a return of other mail', () => {
  it('is reported despite a kill when no removal was due', async () => {
    fixture = await JudgeFixture.create('now');
    fixture.timeline.interruptions.push(fixture.createInterval());
    fixture.actInGmail('archive', REMOVE_INBOX);

    expect(judgeReturnAfterRead()).toEqual(['returnedMessage']);
  });

  it('is reported when the message arrived without INBOX', async () => {
    fixture = await JudgeFixture.create('now', {arrivedInInbox: false});

    expect(judgeReturnAfterRead()).toEqual(['returnedMessage']);
  });
});
