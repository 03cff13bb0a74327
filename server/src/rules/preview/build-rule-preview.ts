import {
  type RuleCriteria,
  compileRules,
  filterMatchingMessages,
} from '../evaluate-rules.js';
import type {RecentMessage} from '../recent-messages.js';
import type {Rule} from '../rule.entity.js';
import {mapMessageSummary} from './message-summary.dto.js';
import type {RulePreviewDto} from './rule-preview.dto.js';

const SAMPLE_MESSAGE_COUNT = 3;

/** Describes how a rule with `criteria`, evaluated after `earlierRules`, would have sorted `messages`. */
export function buildRulePreview(
  criteria: RuleCriteria,
  earlierRules: Rule[],
  messages: RecentMessage[],
): RulePreviewDto {
  const matchingMessages = filterMatchingMessages(criteria, messages);
  const messagesByRule = Map.groupBy(
    matchingMessages,
    compileRules(earlierRules),
  );
  return {
    messageCount: messages.length,
    matchCount: matchingMessages.length,
    sampleMessages: matchingMessages
      .slice(0, SAMPLE_MESSAGE_COUNT)
      .map(mapMessageSummary),
    shadowingRules: earlierRules
      .map(rule => ({
        id: rule.id,
        name: rule.name,
        targetIntray: rule.targetIntray,
        messageCount: messagesByRule.get(rule)?.length ?? 0,
      }))
      .filter(({messageCount}) => messageCount > 0),
  };
}
