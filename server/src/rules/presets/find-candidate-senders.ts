import {difference, orderBy} from 'es-toolkit';

import {MAX_CONDITION_COUNT, senderAddressSchema} from '../condition.js';
import {filterMatchingMessages} from '../evaluate-rules.js';
import {PROMOTIONS_AND_SOCIAL} from './preset-definitions.js';
import type {CandidateSender} from './preset.dto.js';
import type {PreviewMessage} from './preview-messages.js';

/**
 * Proposes senders of `delayedMessages` for "Who must always reach you?", as many as fit in one
 * rule. Senders in `chosenAddresses` stay listed, so that the user can deselect them.
 */
export function findCandidateSenders(
  messages: PreviewMessage[],
  delayedMessages: PreviewMessage[],
  chosenAddresses: string[],
): CandidateSender[] {
  const senders = rankSenders(messages);
  const personalMessages = difference(
    delayedMessages,
    filterMatchingMessages(PROMOTIONS_AND_SOCIAL, delayedMessages).filter(
      message => !message.isAnswered,
    ),
  );
  const delayedAddresses = new Set(
    personalMessages.map(message => message.fromAddress),
  );
  const proposedAddresses = senders
    .values()
    .map(sender => sender.fromAddress)
    .filter(
      address =>
        delayedAddresses.has(address) &&
        senderAddressSchema.safeParse(address).success,
    )
    .take(MAX_CONDITION_COUNT);
  const listedAddresses = [
    ...new Set([...chosenAddresses, ...proposedAddresses]),
  ].slice(0, MAX_CONDITION_COUNT);
  return senders.filter(sender => listedAddresses.includes(sender.fromAddress));
}

/** Orders by answered messages, then by whether the user has written to the sender, then by direct messages. */
function rankSenders(messages: PreviewMessage[]): CandidateSender[] {
  const senders = Array.from(
    Map.groupBy(messages, message => message.fromAddress),
    ([fromAddress, senderMessages]) => ({
      fromAddress,
      fromName: senderMessages[0]?.fromName ?? '',
      answeredCount: senderMessages.filter(message => message.isAnswered)
        .length,
      isPriorRecipient: senderMessages.some(
        message => message.senderIsPriorRecipient,
      ),
      directCount: senderMessages.filter(message => message.toMeOnly).length,
    }),
  );
  return orderBy(
    senders,
    ['answeredCount', 'isPriorRecipient', 'directCount'],
    ['desc', 'desc', 'desc'],
  ).map(({fromName, fromAddress}) => ({fromName, fromAddress}));
}
