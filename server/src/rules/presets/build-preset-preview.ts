import {sumBy} from 'es-toolkit';

import type {Intray} from '../../messages/intray.js';
import {type MessageFacts, compileRules} from '../evaluate-rules.js';
import {mapMessageSummary} from '../preview/message-summary.dto.js';
import {assignPositions} from '../rule-insertion.js';
import type {RuleDraft} from '../rule.dto.js';
import {findCandidateSenders} from './find-candidate-senders.js';
import {mergePresets} from './merge-presets.js';
import {type Preset, isPresetRule} from './preset-definitions.js';
import type {PresetPreviewDto} from './preset.dto.js';
import type {PreviewMessages} from './preview-messages.js';

const MAX_MISSED_MESSAGE_COUNT = 50;

interface PresetPreviewInput extends PreviewMessages {
  rules: RuleDraft[];
  presets: Preset[];
  senderAddresses: string[];
  unmatchedIntray: Intray;
}

/** Sorts `messages` with the rule list that accepting `presets` and `senderAddresses` would give. */
export function buildPresetPreview({
  rules,
  presets,
  senderAddresses,
  unmatchedIntray,
  messages,
  answeredMessages,
}: PresetPreviewInput): PresetPreviewDto {
  const findRule = compileRules(
    assignPositions(mergePresets(rules, presets, senderAddresses)),
  );
  const getIntray = (rule: RuleDraft | undefined) =>
    rule?.targetIntray ?? unmatchedIntray;
  const isDelayed = (message: MessageFacts) =>
    getIntray(findRule(message)) !== 'now';

  const messagesByRule = [...Map.groupBy(messages, findRule)];
  const countMessages = (isCounted: (rule: RuleDraft | undefined) => boolean) =>
    sumBy(messagesByRule, ([rule, ruleMessages]) =>
      isCounted(rule) ? ruleMessages.length : 0,
    );
  const missedMessages = answeredMessages.filter(isDelayed);

  return {
    messageCount: messages.length,
    intrayCounts: {
      now: countMessages(rule => getIntray(rule) === 'now'),
      daily: countMessages(rule => getIntray(rule) === 'daily'),
      weekly: countMessages(rule => getIntray(rule) === 'weekly'),
    },
    presetCounts: presets.map(preset => ({
      key: preset.key,
      messageCount: countMessages(
        rule => rule !== undefined && isPresetRule(rule, preset),
      ),
    })),
    answeredCount: answeredMessages.length,
    caughtCount: answeredMessages.length - missedMessages.length,
    missedMessages: missedMessages
      .slice(0, MAX_MISSED_MESSAGE_COUNT)
      .map(mapMessageSummary),
    candidateSenders: findCandidateSenders(
      {messages, answeredMessages},
      isDelayed,
      senderAddresses,
    ),
  };
}
