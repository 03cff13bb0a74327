import {findKey, union, without} from 'es-toolkit';

import {INBOX, UNREAD, isTrashOrSpam} from '../gmail/system-labels.js';
import type {Intray} from '../messages/intray.js';
import type {Message} from '../messages/message.entity.js';
import type {SortingContext} from '../sorting/sorting-context.js';
import {clearHold, moveMessage} from '../triage/message-transitions.js';
import type {LabelWrite} from './label-write.entity.js';

export interface LabelEvent {
  labelId: string;
  isAdded: boolean;
}

/**
 * Applies one message's history events, in order. Our own events only update
 * the known labels, and are removed from `writes` as they are matched.
 */
export function mirrorLabelEvents(
  message: Message,
  events: LabelEvent[],
  writes: LabelWrite[],
  context: SortingContext,
): Message {
  let result = message;
  for (const event of events) {
    // Gmail's "Move to" adds a label and removes INBOX, which is a hold and not an archive.
    const isPartOfMove =
      isInboxRemoval(event) &&
      result.intray !== message.intray &&
      result.heldUntil !== null;
    if (!consumeOwnEvent(event, writes) && !isPartOfMove) {
      result = {
        ...applyUserEvent(result, event, context),
        updatedAt: context.now,
      };
    }
    result = applyKnownLabel(result, event);
  }
  return result;
}

function isInboxRemoval({labelId, isAdded}: LabelEvent): boolean {
  return labelId === INBOX && !isAdded;
}

function consumeOwnEvent(event: LabelEvent, writes: LabelWrite[]): boolean {
  const column = event.isAdded ? 'addLabelIds' : 'removeLabelIds';
  const matchingWrite = writes.find(write =>
    write[column].includes(event.labelId),
  );
  if (matchingWrite) {
    matchingWrite[column] = without(matchingWrite[column], event.labelId);
    return true;
  }
  // Mistaking our hold for the user's archive would cancel its release, so an
  // INBOX removal counts as ours however often it occurs beside our write.
  return isInboxRemoval(event) && writes.some(write => write.removesInbox);
}

function applyKnownLabel(
  message: Message,
  {labelId, isAdded}: LabelEvent,
): Message {
  const gmailLabelIds = isAdded
    ? union(message.gmailLabelIds, [labelId])
    : without(message.gmailLabelIds, labelId);
  return {...message, gmailLabelIds, trashed: isTrashOrSpam(gmailLabelIds)};
}

function applyUserEvent(
  message: Message,
  {labelId, isAdded}: LabelEvent,
  context: SortingContext,
): Message {
  if (labelId === UNREAD) {
    return {...message, unread: isAdded};
  }
  if (labelId === INBOX) {
    const version = message.version + 1;
    return isAdded
      ? {...clearHold(message), archived: false, unlisted: false, version}
      : {...message, archived: true, version};
  }
  const intray = findIntrayOfLabel(labelId, context);
  if (intray === message.intray) {
    return {...message, labelled: isAdded};
  }
  return intray && isAdded
    ? {...moveMessage(message, intray, context), labelled: true}
    : message;
}

function findIntrayOfLabel(
  labelId: string,
  {account}: SortingContext,
): Intray | undefined {
  return account.triageLabelIds
    ? findKey(account.triageLabelIds, id => id === labelId)
    : undefined;
}
