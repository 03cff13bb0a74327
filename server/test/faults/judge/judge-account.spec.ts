import {beforeEach, describe, expect, it} from 'vitest';

import {JudgeFixture} from './judge-fixture.js';

let fixture: JudgeFixture;

beforeEach(async () => {
  fixture = await JudgeFixture.create('daily');
});

describe('judgeAccount', () => {
  it('reports a missing message that the user did not delete', () => {
    fixture.mailbox.deleteMessage(fixture.message.id);

    expect(fixture.listFindingKinds()).toEqual(['deletedMessage']);
  });

  it('reports a message that the server trashed', () => {
    fixture.writeLabels({add: ['TRASH']});

    expect(fixture.listFindingKinds()).toEqual(['deletedMessage']);
  });

  it('reports a send that is in SENT twice', async () => {
    fixture.user.sends.push({subject: 'Send 1', isConfirmed: false});
    await fixture.mailbox.sendMessage({subject: 'Send 1'});
    await fixture.mailbox.sendMessage({subject: 'Send 1'});

    expect(fixture.listFindingKinds()).toEqual(['duplicateSend']);
  });

  it('reports a confirmed send that is not in SENT', () => {
    fixture.user.sends.push({subject: 'Send 1', isConfirmed: true});

    expect(fixture.listFindingKinds()).toEqual(['missingSend']);
  });

  it('reports a deleted account whose labels remain', () => {
    fixture.user.isDeleted = true;

    expect(fixture.listFindingKinds()).toEqual(['incompleteDeletion']);
  });
});
