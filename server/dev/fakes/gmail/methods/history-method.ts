import {takeRightWhile} from 'es-toolkit';
import {z} from 'zod';

import {FakeGmailError} from '../gmail-error.js';
import type {HistoryField, HistoryRecord} from '../mailbox-state.js';
import {omitIfEmpty} from '../message-resource.js';
import {
  type GmailMethod,
  type MethodContext,
  pageQuerySchema,
  repeatedParameterSchema,
} from './gmail-method.js';

const HISTORY_TYPES_BY_FIELD: Record<HistoryField, string> = {
  messagesAdded: 'messageAdded',
  messagesDeleted: 'messageDeleted',
  labelsAdded: 'labelAdded',
  labelsRemoved: 'labelRemoved',
};

const historyQuerySchema = pageQuerySchema.extend({
  startHistoryId: z.coerce.number().int(),
  historyTypes: repeatedParameterSchema,
});

function buildHistoryResource({
  id,
  field,
  message,
  changedLabelIds,
}: HistoryRecord) {
  return {
    id: String(id),
    messages: [{id: message.id, threadId: message.threadId}],
    [field]: [
      {
        message: {...message, labelIds: omitIfEmpty(message.labelIds)},
        labelIds: changedLabelIds,
      },
    ],
  };
}

function listHistory({mailbox, query, actor, faultKind}: MethodContext) {
  const {startHistoryId, historyTypes, maxResults, pageToken} =
    historyQuerySchema.parse(query);
  if (faultKind === 'historyExpired') {
    mailbox.expireHistory();
  }
  if (
    actor === 'client' &&
    startHistoryId < mailbox.state.oldestValidHistoryId
  ) {
    throw new FakeGmailError('notFound');
  }

  const historyId = String(mailbox.state.historyId);
  const lastReadId = Number(pageToken ?? startHistoryId);
  if (faultKind === 'emptyHistoryPage') {
    return {nextPageToken: String(lastReadId), historyId};
  }
  const records = takeRightWhile(
    mailbox.state.history,
    record => record.id > lastReadId,
  ).filter(
    record =>
      historyTypes.length === 0 ||
      historyTypes.includes(HISTORY_TYPES_BY_FIELD[record.field]),
  );
  const page = records.slice(0, maxResults).map(buildHistoryResource);
  return {
    history: omitIfEmpty(page),
    nextPageToken: records.length > maxResults ? page.at(-1)?.id : undefined,
    historyId,
  };
}

export const historyMethod: GmailMethod = {
  name: 'history.list',
  httpMethod: 'get',
  path: '/history',
  quotaUnits: 2,
  execute: listHistory,
};
