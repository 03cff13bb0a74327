import {MAX_CONDITION_COUNT, senderAddressSchema} from '../condition.js';
import {type MessageFacts, compileRules} from '../evaluate-rules.js';
import {assignPositions} from '../rule-insertion.js';
import {PROMOTIONS_AND_SOCIAL} from './preset-definitions.js';
import type {CandidateSender} from './preset.dto.js';
import type {PreviewMessages} from './preview-messages.js';

interface Sender extends CandidateSender, PreviewMessages {
  isPriorRecipient: boolean;
  directCount: number;
}

/**
 * Proposes senders of delayed personal mail for "Who must always reach you?", as many as fit in one
 * rule. Senders in `chosenAddresses` stay listed, so that the user can deselect them.
 */
export function findCandidateSenders(
  previewMessages: PreviewMessages,
  isDelayed: (message: MessageFacts) => boolean,
  chosenAddresses: string[],
): CandidateSender[] {
  const findPromotionRule = compileRules(
    assignPositions([PROMOTIONS_AND_SOCIAL]),
  );
  const hasDelayedPersonalMail = ({messages, answeredMessages}: Sender) =>
    answeredMessages.some(isDelayed) ||
    messages.some(message => !findPromotionRule(message) && isDelayed(message));

  const senders = listSenders(previewMessages).sort(compareSenders);
  const proposedAddresses = senders
    .values()
    .filter(hasDelayedPersonalMail)
    .map(sender => sender.fromAddress)
    .filter(address => senderAddressSchema.safeParse(address).success)
    .take(MAX_CONDITION_COUNT);
  const listedAddresses = [
    ...new Set([...chosenAddresses, ...proposedAddresses]),
  ].slice(0, MAX_CONDITION_COUNT);
  return senders
    .filter(sender => listedAddresses.includes(sender.fromAddress))
    .map(({fromName, fromAddress}) => ({fromName, fromAddress}));
}

function listSenders({messages, answeredMessages}: PreviewMessages): Sender[] {
  const answeredMessagesByAddress = Map.groupBy(
    answeredMessages,
    message => message.fromAddress,
  );
  return Array.from(
    Map.groupBy(messages, message => message.fromAddress),
    ([fromAddress, senderMessages]) => ({
      fromAddress,
      fromName: senderMessages[0]?.fromName ?? '',
      messages: senderMessages,
      answeredMessages: answeredMessagesByAddress.get(fromAddress) ?? [],
      isPriorRecipient: senderMessages.some(
        message => message.senderIsPriorRecipient,
      ),
      directCount: senderMessages.filter(message => message.toMeOnly).length,
    }),
  );
}

/** Orders by answered messages, then by whether the user has written to the sender, then by direct messages. */
function compareSenders(first: Sender, second: Sender): number {
  return (
    second.answeredMessages.length - first.answeredMessages.length ||
    Number(second.isPriorRecipient) - Number(first.isPriorRecipient) ||
    second.directCount - first.directCount
  );
}
