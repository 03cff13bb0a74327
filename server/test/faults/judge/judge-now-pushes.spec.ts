import {beforeEach, describe, expect, it} from 'vitest';

import {JudgeFixture} from './judge-fixture.js';

let fixture: JudgeFixture;

beforeEach(async () => {
  fixture = await JudgeFixture.create('now');
});

describe('judgeNowPushes', () => {
  it('reports an unread Now message without a push', () => {
    expect(fixture.listFindingKinds()).toEqual(['missingNowPush']);
  });

  it('accepts a push that names the message', () => {
    fixture.sendPush('message', {messageId: fixture.message.id});

    expect(fixture.listFindingKinds()).toEqual([]);
  });

  it('accepts a summary that names the message', () => {
    fixture.sendPush('bundle', {messageIds: [fixture.message.id]});

    expect(fixture.listFindingKinds()).toEqual([]);
  });

  it('does not accept a summary of other messages', () => {
    fixture.sendPush('bundle', {messageIds: ['other']});

    expect(fixture.listFindingKinds()).toEqual(['missingNowPush']);
  });

  it('exempts a message whose sync overlapped a stop of sorting', () => {
    fixture.user.suspensions.push(fixture.createInterval());

    expect(fixture.listFindingKinds()).toEqual(['racedSuspension']);
  });

  it('reports a message that was labelled despite a stop of sorting', () => {
    fixture.user.suspensions.push(fixture.createInterval());
    fixture.writeLabels({
      add: [fixture.mailbox.labels.create('Triage/Now').id],
    });

    expect(fixture.listFindingKinds()).toEqual(['missingNowPush']);
  });

  it('reports a message whose sync ended before sorting stopped', () => {
    fixture.readHistory();
    fixture.user.suspensions.push(fixture.createInterval());

    expect(fixture.listFindingKinds()).toEqual(['missingNowPush']);
  });
});
