import {beforeEach, describe, expect, it} from 'vitest';

import {HOUR_MS} from '../../../src/common/durations.js';
import {ADD_INBOX, JudgeFixture, REMOVE_INBOX} from './judge-fixture.js';

const PAST_DAILY_RELEASE_MS = 8 * HOUR_MS;

let fixture: JudgeFixture;

beforeEach(async () => {
  fixture = await JudgeFixture.createHeld();
});

describe('judgeHold', () => {
  it('accepts held mail before its release time', () => {
    fixture.advanceTime(6 * HOUR_MS);

    expect(fixture.listFindingKinds()).toEqual([]);
  });

  it('reports mail that is out of INBOX after its release time', () => {
    fixture.advanceTime(PAST_DAILY_RELEASE_MS);

    expect(fixture.listFindingKinds()).toEqual(['hiddenMessage']);
  });

  it('computes the release time in the current timezone', () => {
    fixture.changeTimezone('Asia/Karachi');
    fixture.advanceTime(3 * HOUR_MS);

    expect(fixture.listFindingKinds()).toEqual(['hiddenMessage']);
  });

  it('accepts overdue mail that the user archived', () => {
    fixture.recordAction('archive', 'app');
    fixture.advanceTime(PAST_DAILY_RELEASE_MS);

    expect(fixture.listFindingKinds()).toEqual([]);
  });

  it('accepts overdue mail that the user trashed', () => {
    fixture.actInGmail('trash', {add: ['TRASH']});
    fixture.advanceTime(PAST_DAILY_RELEASE_MS);

    expect(fixture.listFindingKinds()).toEqual([]);
  });

  it('reports overdue mail whose archive was undone', () => {
    fixture.recordAction('archive', 'app');
    fixture.recordAction('restore', 'app');
    fixture.advanceTime(PAST_DAILY_RELEASE_MS);

    expect(fixture.listFindingKinds()).toEqual(['hiddenMessage']);
  });

  it('reports held mail of a deleted account at once', () => {
    fixture.user.isDeleted = true;

    expect(fixture.listFindingKinds()).toContain('hiddenMessage');
  });

  it('exempts an archive whose restore looks like our failed release', () => {
    fixture.writeLabels(ADD_INBOX, 500);
    fixture.recordAction('archive', 'app');
    fixture.actInGmail('restore', ADD_INBOX);
    fixture.readHistory();
    fixture.writeLabels(REMOVE_INBOX);
    fixture.advanceTime(PAST_DAILY_RELEASE_MS);

    expect(fixture.listFindingKinds()).toEqual(['unknownActor']);
  });

  it('exempts no hidden mail that the user never archived', () => {
    fixture.writeLabels(ADD_INBOX, 500);
    fixture.actInGmail('restore', ADD_INBOX);
    fixture.readHistory();
    fixture.writeLabels(REMOVE_INBOX);
    fixture.advanceTime(PAST_DAILY_RELEASE_MS);

    expect(fixture.listFindingKinds()).toEqual(['hiddenMessage']);
  });
});
