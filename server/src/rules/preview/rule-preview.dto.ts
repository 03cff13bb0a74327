import {z} from 'zod';

import {ruleCreationSchema, ruleIdSchema, ruleSchema} from '../rule.dto.js';
import {messageSummarySchema} from './message-summary.dto.js';

export const rulePreviewRequestSchema = ruleCreationSchema
  .pick({
    matchMode: true,
    conditions: true,
    origin: true,
    correctedMessageId: true,
  })
  .extend({
    id: ruleIdSchema
      .optional()
      .describe('The rule being edited, which keeps its position.'),
  })
  .meta({id: 'RulePreviewRequest'});
export type RulePreviewRequest = z.infer<typeof rulePreviewRequestSchema>;

const shadowingRuleSchema = ruleSchema
  .pick({id: true, name: true, targetIntray: true})
  .extend({messageCount: z.int()})
  .meta({id: 'ShadowingRule'});

export const rulePreviewSchema = z
  .object({
    messageCount: z
      .int()
      .describe('The number of recent messages examined, at most 500.'),
    matchCount: z.int(),
    sampleMessages: z.array(messageSummarySchema),
    shadowingRules: z
      .array(shadowingRuleSchema)
      .describe('Earlier rules that would sort some of the matches.'),
  })
  .meta({id: 'RulePreview'});
export type RulePreviewDto = z.infer<typeof rulePreviewSchema>;
