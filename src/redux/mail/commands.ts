import {chunk, groupBy, pick} from 'es-toolkit';

import type {
  Intray,
  Message,
  MessageChanges,
  ReleasedReference,
} from 'src/apis/generatedApi';

import type {CountChanges} from './countChanges';
import type {MessageLookup, UpdateCommand} from './pendingAction';

export type MessageChange =
  {archived: true} | {unread: boolean} | {intray: Intray};

type MessageReference = UpdateCommand['payload']['messages'][number];

/** The limit of POST /messages/batch. */
const MAX_BATCH_SIZE = 1000;

/** The fields that each kind of command patches, and that its undo restores. */
const PATCHED_FIELDS: Record<UpdateCommand['kind'], (keyof Message)[]> = {
  archive: ['archived'],
  markUnread: ['unread'],
  move: [
    'intray',
    'section',
    'heldUntil',
    'archived',
    'moved',
    'placedByRuleId',
    'placedByRuleName',
  ],
};

const predictChange = (
  change: MessageChange,
  heldUntil: string | null,
): Pick<UpdateCommand, 'kind' | 'patch'> => {
  if ('archived' in change) return {kind: 'archive', patch: change};
  if ('unread' in change) return {kind: 'markUnread', patch: change};
  return {
    kind: 'move',
    patch: {
      intray: change.intray,
      section: heldUntil ? 'held' : 'earlier',
      heldUntil,
      archived: false,
      moved: true,
      placedByRuleId: null,
      placedByRuleName: null,
    },
  };
};

type UpdateOptions = {
  messageIds: string[];
  change: MessageChange;
  getMessage: MessageLookup;
  /** The release time of the target intray, if a move starts a hold. */
  heldUntil: string | null;
};

export const createUpdateCommands = ({
  messageIds,
  change,
  getMessage,
  heldUntil,
}: UpdateOptions): UpdateCommand[] => {
  // With a version, the server ignores an archive that a change in Gmail has superseded.
  const references = messageIds.map((id): MessageReference =>
    'archived' in change ? {id, version: getMessage(id)?.version} : {id},
  );
  return chunk(references, MAX_BATCH_SIZE).map(messages => ({
    ...predictChange(change, heldUntil),
    payload: {messages, changes: change},
  }));
};

/** Archives or restores `messages`, none of which is held. The count changes are explicit, because they need not be cached. */
export const createArchiveAllCommands = (
  intray: Intray,
  messages: ReleasedReference[],
  changes: {archived: boolean},
): {command: UpdateCommand; countChanges: CountChanges}[] => {
  const sign = changes.archived ? -1 : 1;
  return chunk(messages, MAX_BATCH_SIZE).map(batch => ({
    command: {
      kind: 'archive',
      patch: changes,
      payload: {
        messages: batch.map(({id, version}) => ({id, version})),
        changes,
      },
    },
    countChanges: {
      [intray]: {
        totalCount: sign * batch.length,
        heldCount: 0,
        unreadCount: sign * batch.filter(message => message.unread).length,
      },
    },
  }));
};

/** Restores `previousMessages`, with one command for each distinct previous state. */
export const createUndoCommands = (
  kind: UpdateCommand['kind'],
  previousMessages: Message[],
): UpdateCommand[] => {
  const groups = groupBy(previousMessages, message =>
    JSON.stringify(pick(message, PATCHED_FIELDS[kind])),
  );
  return Object.entries(groups).map(([serializedPatch, group]) => {
    const patch = JSON.parse(serializedPatch) as Partial<Message>;
    const changes: MessageChanges = pick(patch, [
      'intray',
      'section',
      'archived',
      'unread',
    ]);
    return {
      kind,
      patch,
      payload: {
        messages: group.map(({id, version}) => ({id, version})),
        changes,
      },
    };
  });
};
