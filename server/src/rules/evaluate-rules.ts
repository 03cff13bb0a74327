import {memoize} from 'es-toolkit';

import type {Message} from '../messages/message.entity.js';
import type {Condition} from './condition.js';
import {getAddressDomain, normalizeDomain} from './mail-domains.js';
import {normalizeText} from './normalize-text.js';
import type {Rule} from './rule.entity.js';

export const MESSAGE_FACT_COLUMNS = [
  'fromAddress',
  'subject',
  'receivedLabelIds',
  'toMeOnly',
  'threadIRepliedTo',
  'senderIsPriorRecipient',
  'containsSignInCode',
] as const;

/** Everything that a condition can read from a message. */
export type MessageFacts = Pick<Message, (typeof MESSAGE_FACT_COLUMNS)[number]>;
export type RuleCriteria = Pick<Rule, 'matchMode' | 'conditions'>;
export type OrderedRule = RuleCriteria & Pick<Rule, 'position' | 'enabled'>;

type NormalizedFacts = MessageFacts & {fromDomains: Set<string>};
type Predicate = (facts: NormalizedFacts) => boolean;

/** Returns the first enabled rule, by position, that matches `message`. */
export function evaluateRules<T extends OrderedRule>(
  rules: readonly T[],
  message: MessageFacts,
): T | undefined {
  return compileRules(rules)(message);
}

/** `evaluateRules` for many messages: normalises each condition value once. */
export function compileRules<T extends OrderedRule>(
  rules: readonly T[],
): (message: MessageFacts) => T | undefined {
  const compiledRules = rules
    .filter(rule => rule.enabled)
    .sort((first, second) => first.position - second.position)
    .map(rule => ({rule, predicate: compileCriteria(rule)}));
  const normalizeFacts = createFactsNormalizer();
  return message => {
    const facts = normalizeFacts(message);
    return compiledRules.find(({predicate}) => predicate(facts))?.rule;
  };
}

/** Returns the messages that satisfy `criteria`, whatever other rules would do. */
export function filterMatchingMessages<T extends MessageFacts>(
  criteria: RuleCriteria,
  messages: readonly T[],
): T[] {
  const predicate = compileCriteria(criteria);
  const normalizeFacts = createFactsNormalizer();
  return messages.filter(message => predicate(normalizeFacts(message)));
}

/** The returned function normalises each sender once. */
function createFactsNormalizer(): (message: MessageFacts) => NormalizedFacts {
  const getAddress = memoize(normalizeAddress);
  const getDomains = memoize(
    (address: string) => new Set(listEnclosingDomains(address)),
  );
  return message => ({
    fromAddress: getAddress(message.fromAddress),
    fromDomains: getDomains(message.fromAddress),
    subject: normalizeText(message.subject),
    receivedLabelIds: message.receivedLabelIds.map(normalizeText),
    toMeOnly: message.toMeOnly,
    threadIRepliedTo: message.threadIRepliedTo,
    senderIsPriorRecipient: message.senderIsPriorRecipient,
    containsSignInCode: message.containsSignInCode,
  });
}

function normalizeAddress(address: string): string {
  const domainIndex = address.lastIndexOf('@') + 1;
  return (
    normalizeText(address.slice(0, domainIndex)) +
    normalizeDomain(address.slice(domainIndex))
  );
}

/** The domain of `address` and each of its parent domains. */
function listEnclosingDomains(address: string): string[] {
  const labels = normalizeDomain(getAddressDomain(address)).split('.');
  return labels.map((_label, index) => labels.slice(index).join('.'));
}

function compileCriteria({matchMode, conditions}: RuleCriteria): Predicate {
  const predicates = conditions.map(compileCondition);
  return matchMode === 'all'
    ? facts => predicates.every(predicate => predicate(facts))
    : facts => predicates.some(predicate => predicate(facts));
}

function compileCondition(condition: Condition): Predicate {
  const predicate = compileComparison(condition);
  return condition.negate ? facts => !predicate(facts) : predicate;
}

function compileComparison({field, value}: Condition): Predicate {
  switch (field) {
    case 'fromAddress': {
      const address = normalizeAddress(value);
      return facts => facts.fromAddress === address;
    }
    case 'fromDomain': {
      const domain = normalizeDomain(value);
      return facts => facts.fromDomains.has(domain);
    }
    case 'subjectContains': {
      const text = normalizeText(value);
      return facts => facts.subject.includes(text);
    }
    case 'hasGmailLabel': {
      const labelId = normalizeText(value);
      return facts => facts.receivedLabelIds.includes(labelId);
    }
    default:
      return facts => facts[field];
  }
}
