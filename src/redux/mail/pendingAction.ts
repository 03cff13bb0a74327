import {weakMapMemoize} from '@reduxjs/toolkit';

import type {
  Message,
  ScheduledIntray,
  SendRequest,
  UpdateMessagesRequest,
} from 'src/apis/generatedApi';
import {listIds} from 'src/helpers/messages';

import type {CountChanges} from './countChanges';

export type MessagesById = Record<string, Message>;

export type UpdateCommand = {
  kind: 'move' | 'archive' | 'markUnread';
  payload: UpdateMessagesRequest;
  /** The expected effect on each message, displayed until the server responds. */
  patch: Partial<Message>;
};

export type ReleaseCommand = {
  kind: 'release';
  payload: {intray: ScheduledIntray; heldMessageIds: string[]};
};

export type SendCommand = {
  kind: 'send';
  payload: {draftId: string; request: SendRequest};
};

export type Command = UpdateCommand | ReleaseCommand | SendCommand;

export type PendingAction = Command & {
  /** Sent as the Idempotency-Key header. */
  id: string;
  createdAt: string;
  /** The number of times that the server has rejected the action. */
  attempts: number;
  countChanges: CountChanges;
};

const RELEASED_PATCH: Partial<Message> = {section: 'released', heldUntil: null};
const EARLIER_PATCH: Partial<Message> = {section: 'earlier'};

// Memoised so that a patched row keeps its identity when another row changes.
const applyPatch = weakMapMemoize(
  (message: Message, patch: Partial<Message>): Message => ({
    ...message,
    ...patch,
  }),
);

/** Skips ids that are not cached. */
export const findMessages = (
  messagesById: MessagesById,
  ids: string[],
): Message[] =>
  ids.map(id => messagesById[id]).filter(message => message !== undefined);

const predictRelease = (
  {payload}: ReleaseCommand,
  messagesById: MessagesById,
): Message[] => {
  const heldMessageIds = new Set(payload.heldMessageIds);
  return Object.values(messagesById)
    .filter(
      ({id, intray, section}) =>
        intray === payload.intray &&
        (heldMessageIds.has(id) || section === 'released'),
    )
    .map(message =>
      applyPatch(
        message,
        heldMessageIds.has(message.id) ? RELEASED_PATCH : EARLIER_PATCH,
      ),
    );
};

/**
 * Returns the messages that `command` affects, in their expected state. It is
 * idempotent, so `messagesById` may already reflect the command.
 */
export const predictMessages = (
  command: Command,
  messagesById: MessagesById,
): Message[] => {
  switch (command.kind) {
    case 'send':
      return [];
    case 'release':
      return predictRelease(command, messagesById);
    default:
      return findMessages(messagesById, listIds(command.payload.messages)).map(
        message => applyPatch(message, command.patch),
      );
  }
};
