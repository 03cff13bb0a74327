import {z} from 'zod';

import {intraySchema} from '../messages/intray.js';
import {messageIdSchema} from '../messages/message.dto.js';
import {
  MAX_CONDITION_COUNT,
  conditionInputSchema,
  conditionSchema,
  matchModeSchema,
} from './condition.js';
import {
  countCharacters,
  normalizeText,
  sanitizeLine,
} from './normalize-text.js';
import {MAX_NAME_LENGTH} from './rule-names.js';
import {RULE_ORIGINS, type Rule} from './rule.entity.js';

export const MAX_RULE_COUNT = 200;
const NAME_REQUIRED_ERROR = 'Give this rule a name';
const CONDITION_REQUIRED_ERROR = 'Add at least one condition';

export const ruleIdSchema = z.uuid().toLowerCase();
const ruleOriginSchema = z.enum(RULE_ORIGINS).meta({id: 'RuleOrigin'});

const ruleInputSchema = z.object({
  name: z
    .string(NAME_REQUIRED_ERROR)
    .overwrite(sanitizeLine)
    .refine(name => normalizeText(name) !== '', NAME_REQUIRED_ERROR)
    .refine(
      name => countCharacters(name) <= MAX_NAME_LENGTH,
      `Use at most ${MAX_NAME_LENGTH} characters`,
    ),
  matchMode: matchModeSchema,
  conditions: z
    .array(conditionInputSchema, CONDITION_REQUIRED_ERROR)
    .min(1, CONDITION_REQUIRED_ERROR)
    .max(MAX_CONDITION_COUNT, `Use at most ${MAX_CONDITION_COUNT} conditions`),
  targetIntray: intraySchema,
  enabled: z.boolean(),
});

export const ruleChangesSchema = ruleInputSchema
  .partial()
  .meta({id: 'RuleChanges'});
export type RuleChanges = z.infer<typeof ruleChangesSchema>;

export const ruleDraftSchema = ruleInputSchema.extend({
  matchMode: matchModeSchema.default('all'),
  enabled: z.boolean().default(true),
});
export type RuleDraft = z.infer<typeof ruleDraftSchema>;

export const ruleCreationSchema = ruleDraftSchema
  .extend({
    id: ruleIdSchema
      .optional()
      .describe(
        'Repeating an id replaces that rule, so a request can be retried.',
      ),
    position: z
      .int()
      .min(0)
      .optional()
      .describe(
        'The index at which to insert the rule. By default, `origin` decides.',
      ),
    origin: ruleOriginSchema.default('user'),
    correctedMessageId: messageIdSchema
      .optional()
      .describe('The moved message from which a correction was made.'),
  })
  .meta({id: 'RuleCreation'});
export type RuleCreation = z.infer<typeof ruleCreationSchema>;

export const ruleOrderSchema = z
  .object({
    ruleIds: z
      .array(ruleIdSchema)
      .max(MAX_RULE_COUNT)
      .describe('Every rule of the account, in the new order.'),
  })
  .meta({id: 'RuleOrder'});
export type RuleOrder = z.infer<typeof ruleOrderSchema>;

/** The fields that the user edits, as responses carry them. */
export const ruleDefinitionSchema = z
  .object({
    name: z.string(),
    matchMode: matchModeSchema,
    conditions: z.array(conditionSchema),
    targetIntray: intraySchema,
    enabled: z.boolean(),
  })
  .meta({id: 'RuleDefinition'});

export const ruleSchema = z
  .object({
    id: z.uuid(),
    ...ruleDefinitionSchema.shape,
    position: z.int(),
    origin: ruleOriginSchema,
    createdAt: z.iso.datetime(),
  })
  .meta({id: 'Rule'});
export type RuleDto = z.infer<typeof ruleSchema>;

export const ruleListSchema = z
  .object({items: z.array(ruleSchema)})
  .meta({id: 'RuleList'});
export type RuleListDto = z.infer<typeof ruleListSchema>;

export const heldMatchesSchema = z
  .object({
    messageCount: z
      .int()
      .describe('Held messages that applying the rule would move.'),
  })
  .meta({id: 'HeldMatches'});
export type HeldMatchesDto = z.infer<typeof heldMatchesSchema>;

export function mapRule(rule: Rule): RuleDto {
  return {
    id: rule.id,
    name: rule.name,
    matchMode: rule.matchMode,
    conditions: rule.conditions,
    targetIntray: rule.targetIntray,
    enabled: rule.enabled,
    position: rule.position,
    origin: rule.origin,
    createdAt: rule.createdAt.toISOString(),
  };
}

export function mapRuleList(rules: Rule[]): RuleListDto {
  return {items: rules.map(mapRule)};
}
