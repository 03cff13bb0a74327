import {describe, expect, it} from 'vitest';

import {parseHistoryRecord} from './parse-history.js';

describe('parseHistoryRecord', () => {
  const message = {id: 'm1', threadId: 't1', labelIds: ['INBOX', 'UNREAD']};

  it("reports an added message with the message's labels", () => {
    expect(parseHistoryRecord({messagesAdded: [{message}]})).toEqual([
      {
        kind: 'messageAdded',
        messageId: 'm1',
        threadId: 't1',
        labelIds: ['INBOX', 'UNREAD'],
      },
    ]);
  });

  it('reports no labels when Gmail omits them', () => {
    const record = {messagesAdded: [{message: {id: 'm1', threadId: 't1'}}]};

    expect(parseHistoryRecord(record)).toMatchObject([{labelIds: []}]);
  });

  it('reports only the changed labels of a modification', () => {
    const record = {
      labelsAdded: [{message, labelIds: ['Label_1']}],
      labelsRemoved: [{message, labelIds: ['STARRED']}],
    };

    expect(parseHistoryRecord(record)).toMatchObject([
      {kind: 'labelsAdded', labelIds: ['Label_1']},
      {kind: 'labelsRemoved', labelIds: ['STARRED']},
    ]);
  });
});
