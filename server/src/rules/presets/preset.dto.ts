import {z} from 'zod';

import {MAX_CONDITION_COUNT, senderAddressSchema} from '../condition.js';
import {messageSummarySchema} from '../preview/message-summary.dto.js';
import {ruleDefinitionSchema} from '../rule.dto.js';
import {PRESET_KEYS} from './preset-definitions.js';

const presetKeySchema = z.enum(PRESET_KEYS).meta({id: 'PresetKey'});

const presetSchema = ruleDefinitionSchema
  .extend({
    key: presetKeySchema,
    accepted: z
      .boolean()
      .describe('True when the account has it as an enabled rule.'),
  })
  .meta({id: 'Preset'});

export const presetListSchema = z
  .object({items: z.array(presetSchema)})
  .meta({id: 'PresetList'});
export type PresetListDto = z.infer<typeof presetListSchema>;

export const presetSelectionSchema = z
  .object({
    presetKeys: z.array(presetKeySchema),
    senderAddresses: z
      .array(senderAddressSchema)
      .max(MAX_CONDITION_COUNT, `Choose at most ${MAX_CONDITION_COUNT} senders`)
      .default([])
      .describe('Senders whose mail must always go to Now.'),
  })
  .meta({id: 'PresetSelection'});
export type PresetSelection = z.infer<typeof presetSelectionSchema>;

const candidateSenderSchema = messageSummarySchema
  .pick({fromName: true, fromAddress: true})
  .meta({id: 'CandidateSender'});
export type CandidateSender = z.infer<typeof candidateSenderSchema>;

export const presetPreviewSchema = z
  .object({
    messageCount: z
      .int()
      .describe(
        'Messages of the last 30 days: the notifications without rules.',
      ),
    intrayCounts: z.object({now: z.int(), daily: z.int(), weekly: z.int()}),
    presetCounts: z.array(
      z.object({key: presetKeySchema, messageCount: z.int()}),
    ),
    answeredCount: z.int(),
    caughtCount: z
      .int()
      .describe('Answered messages that would have gone to Now.'),
    missedMessages: z
      .array(messageSummarySchema)
      .describe('The newest of the other answered messages.'),
    candidateSenders: z.array(candidateSenderSchema),
  })
  .meta({id: 'PresetPreview'});
export type PresetPreviewDto = z.infer<typeof presetPreviewSchema>;
