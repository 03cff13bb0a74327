import type {Intray} from '../messages/intray.js';
import type {Condition} from '../rules/condition.js';
import {filterMatchingMessages} from '../rules/evaluate-rules.js';
import {createSampleMessage} from '../rules/rule-insertion.js';
import type {RuleDraft} from '../rules/rule.dto.js';

function isSenderCondition({field, negate}: Condition): boolean {
  return !negate && (field === 'fromAddress' || field === 'fromDomain');
}

/** True when `rule`, enabled or not, sends all mail from `senderAddress` to `intray`. */
export function isSenderRule(
  rule: RuleDraft,
  senderAddress: string,
  intray: Intray,
): boolean {
  const {matchMode, targetIntray} = rule;
  const conditions = rule.conditions.filter(isSenderCondition);
  const requiresOtherConditions =
    matchMode === 'all' && conditions.length < rule.conditions.length;
  return (
    targetIntray === intray &&
    !requiresOtherConditions &&
    filterMatchingMessages({matchMode, conditions}, [
      createSampleMessage(senderAddress),
    ]).length > 0
  );
}
