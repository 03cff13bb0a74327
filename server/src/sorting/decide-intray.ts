import type {Message} from '../messages/message.entity.js';
import {type MessageFacts, evaluateRules} from '../rules/evaluate-rules.js';
import type {SortingContext} from './sorting-context.js';

export type SortingDecision = Pick<
  Message,
  'sortedIntray' | 'placedByRuleId' | 'placedByRuleName'
>;

export function decideIntray(
  ruleInputs: MessageFacts,
  {rules, settings}: Pick<SortingContext, 'rules' | 'settings'>,
): SortingDecision {
  const rule = evaluateRules(rules, ruleInputs);
  return {
    sortedIntray: rule?.targetIntray ?? settings.unmatchedIntray,
    placedByRuleId: rule?.id ?? null,
    placedByRuleName: rule?.name ?? null,
  };
}
