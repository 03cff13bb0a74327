import {uniqBy} from 'es-toolkit';
import {z} from 'zod';

import {type Condition, conditionInputSchema} from '../../rules/condition.js';
import {filterMatchingMessages} from '../../rules/evaluate-rules.js';
import {
  getAddressDomain,
  isSharedMailDomain,
} from '../../rules/mail-domains.js';
import {sanitizeLine} from '../../rules/normalize-text.js';
import {createUniqueName} from '../../rules/rule-names.js';
import type {MessageUsage} from '../../usage/message-usage.js';
import type {SuggestionDraft} from '../build-suggestions.js';
import {isCorrespondence} from '../find-evidence.js';
import {isSenderRule} from '../is-sender-rule.js';
import type {SenderAnalysis} from './analysis-client.js';

const reasonSchema = z.string().overwrite(sanitizeLine).min(1).max(200);

/** Applies the valid parts of the model's output. Drafts that merge into the same rule become one. */
export function applyAnalysis(
  drafts: readonly SuggestionDraft[],
  analyses: readonly SenderAnalysis[],
  messages: readonly MessageUsage[],
): SuggestionDraft[] {
  const senderDomains = drafts.map(draft =>
    getAddressDomain(draft.senderAddress),
  );
  const analyzedDrafts = drafts.map(draft => {
    const analysis = analyses.find(
      ({senderAddress}) => senderAddress === draft.senderAddress,
    );
    const condition = parseMergedCondition(
      analysis?.mergedCondition,
      senderDomains,
    );
    return {
      ...(condition ? widenDraft(draft, condition, messages) : draft),
      reason: reasonSchema.safeParse(analysis?.reason).data ?? draft.reason,
    };
  });
  return uniqBy(analyzedDrafts, ({proposedRule}) =>
    JSON.stringify([proposedRule.conditions, proposedRule.targetIntray]),
  );
}

/** Accepts only one of `senderDomains`, which excludes a public suffix such as "co.uk". */
function parseMergedCondition(
  value: unknown,
  senderDomains: string[],
): Condition | undefined {
  const condition = conditionInputSchema.safeParse(value).data;
  const isValid =
    condition?.field === 'fromDomain' &&
    !condition.negate &&
    senderDomains.includes(condition.value) &&
    !isSharedMailDomain(condition.value);
  return isValid ? condition : undefined;
}

/** Returns `draft` unchanged when `condition` misses its sender or would hold mail from a correspondent. */
function widenDraft(
  draft: SuggestionDraft,
  condition: Condition,
  messages: readonly MessageUsage[],
): SuggestionDraft {
  const proposedRule = {
    ...draft.proposedRule,
    name: createUniqueName(condition.value, []),
    conditions: [condition],
  };
  const matchingMessages = filterMatchingMessages(proposedRule, messages);
  const holdsCorrespondence =
    proposedRule.targetIntray !== 'now' &&
    matchingMessages.some(isCorrespondence);
  if (
    holdsCorrespondence ||
    !isSenderRule(proposedRule, draft.senderAddress, proposedRule.targetIntray)
  ) {
    return draft;
  }
  return {
    ...draft,
    proposedRule,
    senderName: `Everyone at ${condition.value}`,
    matchCount: matchingMessages.length,
  };
}
