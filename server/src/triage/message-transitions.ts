import {type MessageIntray, isScheduledIntray} from '../messages/intray.js';
import type {Message} from '../messages/message.entity.js';
import {isSortingSuspended} from '../sorting/get-sorting-state.js';
import type {SortingContext} from '../sorting/sorting-context.js';
import type {MessageChanges} from './triage.dto.js';

export interface MessageUpdate {
  before: Message;
  after: Message;
}

export function clearHold(message: Message): Message {
  return {...message, heldSince: null, heldUntil: null};
}

/** Starts a hold, unless the message is in Now or sorting is suspended. */
export function holdMessage(
  message: Message,
  context: SortingContext,
): Message {
  if (
    !isScheduledIntray(message.intray) ||
    isSortingSuspended(context.sortingState)
  ) {
    return clearHold(message);
  }
  return {
    ...message,
    heldSince: context.now,
    heldUntil: context.getNextRelease(message.intray),
  };
}

export function moveMessage(
  message: Message,
  intray: MessageIntray,
  context: SortingContext,
): Message {
  if (intray === message.intray && !message.archived && !message.unlisted) {
    return message;
  }
  const labelled =
    message.labelled || !isSortingSuspended(context.sortingState);
  return holdMessage(
    {
      ...message,
      intray,
      labelled,
      archived: false,
      unlisted: false,
      inLatestRelease: false,
    },
    context,
  );
}

export function applyMessageChanges(
  message: Message,
  {intray, section, archived, unread}: MessageChanges,
  context: SortingContext,
): Message {
  let result = intray ? moveMessage(message, intray, context) : message;
  if (intray && section && section !== 'held') {
    result = {
      ...clearHold(result),
      inLatestRelease: section === 'released' && isScheduledIntray(intray),
    };
  }
  return {
    ...result,
    archived: archived ?? result.archived,
    unread: unread ?? result.unread,
  };
}
