import type {Message} from '../messages/message.entity.js';
import type {MessageFacts} from '../rules/evaluate-rules.js';
import type {SortingContext} from './sorting-context.js';

export type SortingDecision = Pick<
  Message,
  'sortedIntray' | 'placedByRuleId' | 'placedByRuleName'
>;

export function decideIntray(
  ruleInputs: MessageFacts,
  {findRule, settings}: Pick<SortingContext, 'findRule' | 'settings'>,
): SortingDecision {
  const rule = findRule(ruleInputs);
  return {
    sortedIntray: rule?.targetIntray ?? settings.unmatchedIntray,
    placedByRuleId: rule?.id ?? null,
    placedByRuleName: rule?.name ?? null,
  };
}
