import {beforeEach, describe, expect, it} from 'vitest';

import {DAY_MS} from '../../../src/common/durations.js';
import {ADD_INBOX, JudgeFixture} from './judge-fixture.js';

const DAILY_RELEASE = {kind: 'release', intray: 'daily'};

let fixture: JudgeFixture;

beforeEach(async () => {
  fixture = await JudgeFixture.createHeld();
  fixture.advanceTime(DAY_MS);
  fixture.writeLabels(ADD_INBOX);
});

describe('judgeAnnouncements', () => {
  it('reports released mail without a release push', () => {
    expect(fixture.listFindingKinds()).toEqual(['missingAnnouncement']);
  });

  it('accepts a repeated push under one collapse key', () => {
    fixture.sendPush('release-1', DAILY_RELEASE);
    fixture.sendPush('release-1', DAILY_RELEASE);

    expect(fixture.listFindingKinds()).toEqual([]);
  });

  it('reports two collapse keys for one release time', () => {
    fixture.sendPush('release-1', DAILY_RELEASE);
    fixture.sendPush('release-2', DAILY_RELEASE);

    expect(fixture.listFindingKinds()).toEqual(['duplicateAnnouncement']);
  });

  it('accepts a push that was delayed until the next release', () => {
    fixture.advanceTime(DAY_MS);
    fixture.sendPush('release-1', DAILY_RELEASE);
    fixture.sendPush('release-2', DAILY_RELEASE);

    expect(fixture.listFindingKinds()).toEqual([]);
  });

  it('lets no unused release time of an earlier round excuse a duplicate', () => {
    fixture.advanceTime(DAY_MS);
    fixture.timeline.checkpointTimesMs.push(fixture.createInterval().endMs);
    fixture.sendPush('release-1', DAILY_RELEASE);
    fixture.sendPush('release-2', DAILY_RELEASE);

    expect(fixture.listFindingKinds()).toEqual(['duplicateAnnouncement']);
  });
});
