import {HOUR_MS} from '../common/durations.js';
import type {Message} from '../messages/message.entity.js';
import {holdMessage} from '../triage/message-transitions.js';
import {isSortingSuspended} from './get-sorting-state.js';
import type {SortingContext} from './sorting-context.js';

/** Applies the sorting state to the row of a message that arrived in INBOX. */
export function sortArrival(
  message: Message,
  context: SortingContext,
): Message {
  if (isSortingSuspended(context.sortingState)) {
    return {
      ...message,
      intray: 'unsorted',
      sortedIntray: 'unsorted',
      placedByRuleId: null,
      placedByRuleName: null,
    };
  }
  if (context.sortingState === 'noRules') {
    return message;
  }
  const sortedMessage = {...message, sortedOnArrival: true, labelled: true};
  // After an outage, mail that the user has read in Gmail must not vanish from the inbox.
  const isLate = context.now.getTime() - message.receivedAt.getTime() > HOUR_MS;
  return isLate && !message.unread
    ? sortedMessage
    : holdMessage(sortedMessage, context);
}
