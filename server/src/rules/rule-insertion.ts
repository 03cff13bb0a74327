import type {Message} from '../messages/message.entity.js';
import {
  type MessageFacts,
  type RuleCriteria,
  compileRules,
  filterMatchingMessages,
} from './evaluate-rules.js';
import {isPriorityPreset} from './presets/preset-definitions.js';
import type {RuleDraft} from './rule.dto.js';

export function assignPositions<T extends object>(
  rules: readonly T[],
): (T & {position: number})[] {
  return rules.map((rule, position) => ({...rule, position}));
}

/**
 * Returns the index in the ordered `rules` for a correction or suggestion: that of the first
 * rule that would shadow it on `messages`. A priority preset is passed over, unless it sorted
 * `correctedMessage`.
 */
export function findInsertionIndex(
  rules: readonly (RuleDraft & {id: string})[],
  criteria: RuleCriteria,
  messages: readonly MessageFacts[],
  correctedMessage?: MessageFacts & Pick<Message, 'placedByRuleId'>,
): number {
  const findShadowingRule = compileRules(
    assignPositions(rules).filter(
      rule =>
        !isPriorityPreset(rule) || rule.id === correctedMessage?.placedByRuleId,
    ),
  );
  const matchingMessages = filterMatchingMessages(criteria, [
    ...messages,
    ...(correctedMessage ? [correctedMessage] : []),
    ...createSenderSamples(criteria),
  ]);
  return matchingMessages.reduce(
    (index, message) =>
      Math.min(index, findShadowingRule(message)?.position ?? index),
    rules.length,
  );
}

/** One plain message per sender that `criteria` names, so that shadowing is found without recent mail from them. */
function createSenderSamples({conditions}: RuleCriteria): MessageFacts[] {
  return conditions
    .filter(({field}) => field === 'fromAddress' || field === 'fromDomain')
    .map(({field, value}) =>
      createSampleMessage(field === 'fromDomain' ? `@${value}` : value),
    );
}

/** A message sent only to the user, with no other trait that a condition can test. */
export function createSampleMessage(fromAddress: string): MessageFacts {
  return {
    fromAddress,
    subject: '',
    receivedLabelIds: [],
    toMeOnly: true,
    threadIRepliedTo: false,
    senderIsPriorRecipient: false,
    containsSignInCode: false,
  };
}
