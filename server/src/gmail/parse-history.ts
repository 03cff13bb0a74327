import type {gmail_v1} from '@googleapis/gmail';

import type {MailboxChange} from './gmail.types.js';
import {parseMessageReference} from './parse-message.js';
import {requireField} from './require-field.js';

export function parseHistoryRecord({
  messagesAdded = [],
  labelsAdded = [],
  labelsRemoved = [],
  messagesDeleted = [],
}: gmail_v1.Schema$History): MailboxChange[] {
  return [
    ...messagesAdded.map(({message}) =>
      createChange('messageAdded', message, message?.labelIds),
    ),
    ...labelsAdded.map(({message, labelIds}) =>
      createChange('labelsAdded', message, labelIds),
    ),
    ...labelsRemoved.map(({message, labelIds}) =>
      createChange('labelsRemoved', message, labelIds),
    ),
    ...messagesDeleted.map(({message}) =>
      createChange('messageDeleted', message, []),
    ),
  ];
}

function createChange(
  kind: MailboxChange['kind'],
  message: gmail_v1.Schema$Message | undefined,
  labelIds: string[] | null | undefined,
): MailboxChange {
  const {id, threadId} = parseMessageReference(
    requireField(message, 'history.message'),
  );
  return {kind, messageId: id, threadId, labelIds: labelIds ?? []};
}
