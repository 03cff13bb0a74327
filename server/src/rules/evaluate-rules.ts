import {sumBy} from 'es-toolkit';

import type {Message} from '../messages/message.entity.js';
import {
  type Comparison,
  createComparisonLookups,
} from './comparison-lookups.js';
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

/** Bit `i` of each mask stands for condition `i`. */
interface RuleState<T extends RuleCriteria = RuleCriteria> {
  rule: T;
  /** Null when any one condition suffices. */
  requiredBits: number | null;
  negatedBits: number;
  /** The comparisons that are true for the current message, before negation. */
  trueBits: number;
}

type RuleComparison = Comparison & {state: RuleState; bit: number};

/** Returns the first enabled rule, by position, that matches `message`. */
export function evaluateRules<T extends OrderedRule>(
  rules: readonly T[],
  message: MessageFacts,
): T | undefined {
  return compileRules(rules)(message);
}

/** `evaluateRules` for many messages: indexes the conditions once. */
export function compileRules<T extends OrderedRule>(
  rules: readonly T[],
): (message: MessageFacts) => T | undefined {
  return compileCriteria(
    rules
      .filter(rule => rule.enabled)
      .sort((first, second) => first.position - second.position),
  );
}

/** Returns the messages that satisfy `criteria`, whatever other rules would do. */
export function filterMatchingMessages<T extends MessageFacts>(
  criteria: RuleCriteria,
  messages: readonly T[],
): T[] {
  const findMatch = compileCriteria([criteria]);
  return messages.filter(message => findMatch(message) !== undefined);
}

/** Returns a function that finds the first of `rules` that a message matches. */
function compileCriteria<T extends RuleCriteria>(
  rules: readonly T[],
): (message: MessageFacts) => T | undefined {
  const states = rules.map(createRuleState);
  const lookups = createComparisonLookups(states.flatMap(listComparisons));
  return message => {
    for (const state of states) {
      state.trueBits = 0;
    }
    for (const visitTrueComparisons of lookups) {
      visitTrueComparisons(message, markTrue);
    }
    return states.find(isMatch)?.rule;
  };
}

function createRuleState<T extends RuleCriteria>(rule: T): RuleState<T> {
  const {matchMode, conditions} = rule;
  return {
    rule,
    requiredBits: matchMode === 'all' ? (1 << conditions.length) - 1 : null,
    negatedBits: sumBy(conditions, ({negate}, index) =>
      negate ? 1 << index : 0,
    ),
    trueBits: 0,
  };
}

function listComparisons(state: RuleState): RuleComparison[] {
  return state.rule.conditions.map(({field, value}, index) => ({
    field,
    value,
    state,
    bit: 1 << index,
  }));
}

function markTrue({state, bit}: RuleComparison): void {
  state.trueBits |= bit;
}

function isMatch({requiredBits, negatedBits, trueBits}: RuleState): boolean {
  // XOR inverts the comparisons of the negated conditions.
  const satisfiedBits = trueBits ^ negatedBits;
  return requiredBits === null
    ? satisfiedBits !== 0
    : satisfiedBits === requiredBits;
}
