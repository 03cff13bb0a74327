import {z} from 'zod';

import {ruleDefinitionSchema} from '../rules/rule.dto.js';
import {SUGGESTION_STATUSES, type Suggestion} from './suggestion.entity.js';

export const suggestionIdSchema = z.uuid();

const suggestionSchema = z
  .object({
    id: suggestionIdSchema,
    senderAddress: z.string(),
    senderName: z.string(),
    proposedRule: ruleDefinitionSchema,
    reason: z.string(),
    evidenceCount: z.int().describe('Messages that support the reason.'),
    matchCount: z
      .int()
      .describe('Past messages that the proposed rule matches.'),
    status: z.enum(SUGGESTION_STATUSES),
    createdAt: z.iso.datetime(),
  })
  .meta({id: 'Suggestion'});
export type SuggestionDto = z.infer<typeof suggestionSchema>;

export const suggestionListSchema = z
  .object({items: z.array(suggestionSchema)})
  .meta({id: 'SuggestionList'});
export type SuggestionListDto = z.infer<typeof suggestionListSchema>;

export function mapSuggestion(suggestion: Suggestion): SuggestionDto {
  return {
    id: suggestion.id,
    senderAddress: suggestion.senderAddress,
    senderName: suggestion.senderName,
    proposedRule: suggestion.proposedRule,
    reason: suggestion.reason,
    evidenceCount: suggestion.evidenceCount,
    matchCount: suggestion.matchCount,
    status: suggestion.status,
    createdAt: suggestion.createdAt.toISOString(),
  };
}
