import {DAY_MS} from '../common/durations.js';
import {createCondition} from '../rules/condition.js';
import {compileRules} from '../rules/evaluate-rules.js';
import {sanitizeLine} from '../rules/normalize-text.js';
import {assignPositions} from '../rules/rule-insertion.js';
import {createUniqueName} from '../rules/rule-names.js';
import type {RuleDraft} from '../rules/rule.dto.js';
import {
  type MessageUsage,
  type SenderUsage,
  groupBySender,
} from '../usage/message-usage.js';
import {type Evidence, findEvidence} from './find-evidence.js';
import {formatReason} from './format-reason.js';
import {isSenderRule} from './is-sender-rule.js';
import type {Suggestion} from './suggestion.entity.js';

const MIN_OBSERVATION_MS = 7 * DAY_MS;
const MIN_MESSAGE_COUNT = 100;

/** How long an accepted or dismissed suggestion is not offered again. */
export const SUPPRESSION_MS = 90 * DAY_MS;

export interface SuggestionInput {
  /** Newest first, imported mail included. */
  messages: readonly MessageUsage[];
  /** In evaluation order. */
  rules: readonly RuleDraft[];
  earlierSuggestions: readonly Pick<
    Suggestion,
    'proposedRule' | 'resolvedAt'
  >[];
  observedSince: Date;
  now: Date;
}

export type SuggestionDraft = Pick<
  Suggestion,
  'senderAddress' | 'senderName' | 'proposedRule' | 'reason' | 'matchCount'
> & {
  evidence: Evidence;
};

/** Returns at most one suggestion per sender. */
export function buildSuggestions({
  messages,
  rules,
  earlierSuggestions,
  observedSince,
  now,
}: SuggestionInput): SuggestionDraft[] {
  if (
    messages.length < MIN_MESSAGE_COUNT ||
    now.getTime() - observedSince.getTime() < MIN_OBSERVATION_MS
  ) {
    return [];
  }
  const findWinningRule = compileRules(assignPositions(rules));
  const suppressedRules = earlierSuggestions
    .filter(
      ({resolvedAt}) =>
        resolvedAt && now.getTime() - resolvedAt.getTime() < SUPPRESSION_MS,
    )
    .map(suggestion => suggestion.proposedRule);

  const isRedundant = ({address}: SenderUsage, evidence: Evidence) =>
    [...rules, ...suppressedRules].some(rule =>
      isSenderRule(rule, address, evidence.targetIntray),
    ) ||
    evidence.messages.every(
      message =>
        findWinningRule(message)?.targetIntray === evidence.targetIntray,
    );

  return groupBySender(messages).flatMap(sender => {
    const evidence = findEvidence(sender.messages);
    return evidence && !isRedundant(sender, evidence)
      ? [createDraft(sender, evidence, rules)]
      : [];
  });
}

function createDraft(
  sender: SenderUsage,
  evidence: Evidence,
  rules: readonly RuleDraft[],
): SuggestionDraft {
  return {
    senderAddress: sender.address,
    senderName: sender.name,
    proposedRule: {
      name: createUniqueName(
        sanitizeLine(sender.name),
        rules.map(rule => rule.name),
      ),
      matchMode: 'all',
      conditions: [createCondition('fromAddress', sender.address)],
      targetIntray: evidence.targetIntray,
      enabled: true,
    },
    reason: formatReason(evidence, sender.name),
    matchCount: sender.messages.length,
    evidence,
  };
}
