import {weakMapMemoize} from '@reduxjs/toolkit';

import type {
  Message,
  ScheduledIntray,
  UpdateMessagesRequest,
} from 'src/apis/generatedApi';
import {listIds} from 'src/helpers/messages';

import type {CountChanges} from './countChanges';

export type MessageLookup = (id: string) => Message | undefined;

export type UpdateCommand = {
  kind: 'move' | 'archive' | 'markUnread';
  payload: UpdateMessagesRequest;
  /** The expected effect on each message, displayed until the server responds. */
  patch: Partial<Message>;
};

export type ReleaseCommand = {
  kind: 'release';
  payload: {
    intray: ScheduledIntray;
    heldMessageIds: string[];
    /** The latest release so far, which this one moves to the `earlier` section. */
    releasedMessageIds: string[];
  };
};

export type SendCommand = {
  kind: 'send';
  /** The draft holds the text, and is read-only while it is queued. */
  payload: {draftId: string};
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
  getMessage: MessageLookup,
  ids: string[],
): Message[] => ids.map(getMessage).filter(message => message !== undefined);

/**
 * Returns the messages that `command` affects, in their expected state. It is
 * idempotent, so `getMessage` may already reflect the command.
 */
export const predictMessages = (
  command: Command,
  getMessage: MessageLookup,
): Message[] => {
  const patchMessages = (ids: string[], patch: Partial<Message>) =>
    findMessages(getMessage, ids).map(message => applyPatch(message, patch));

  switch (command.kind) {
    case 'send':
      return [];
    case 'release':
      return [
        ...patchMessages(command.payload.heldMessageIds, RELEASED_PATCH),
        ...patchMessages(command.payload.releasedMessageIds, EARLIER_PATCH),
      ];
    default:
      return patchMessages(listIds(command.payload.messages), command.patch);
  }
};
