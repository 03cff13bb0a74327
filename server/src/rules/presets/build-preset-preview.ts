import type {Intray} from '../../messages/intray.js';
import {compileRules} from '../evaluate-rules.js';
import {mapMessageSummary} from '../preview/message-summary.dto.js';
import {assignPositions} from '../rule-insertion.js';
import type {RuleDraft} from '../rule.dto.js';
import {findCandidateSenders} from './find-candidate-senders.js';
import {mergePresets} from './merge-presets.js';
import {type Preset, isPresetRule} from './preset-definitions.js';
import type {PresetPreviewDto} from './preset.dto.js';
import type {PreviewMessage} from './preview-messages.js';

const MAX_MISSED_MESSAGE_COUNT = 50;

interface PresetPreviewInput {
  rules: RuleDraft[];
  presets: Preset[];
  senderAddresses: string[];
  unmatchedIntray: Intray;
  messages: PreviewMessage[];
}

/** Sorts `messages` with the rule list that accepting `presets` and `senderAddresses` would give. */
export function buildPresetPreview({
  rules,
  presets,
  senderAddresses,
  unmatchedIntray,
  messages,
}: PresetPreviewInput): PresetPreviewDto {
  const findRule = compileRules(
    assignPositions(mergePresets(rules, presets, senderAddresses)),
  );
  const decisions = messages.map(message => {
    const rule = findRule(message);
    return {message, rule, intray: rule?.targetIntray ?? unmatchedIntray};
  });
  const countMessages = (intray: Intray) =>
    decisions.filter(decision => decision.intray === intray).length;
  const delayedMessages = decisions
    .filter(({intray}) => intray !== 'now')
    .map(({message}) => message);
  const missedMessages = delayedMessages.filter(message => message.isAnswered);
  const answeredCount = messages.filter(message => message.isAnswered).length;

  return {
    messageCount: messages.length,
    intrayCounts: {
      now: countMessages('now'),
      daily: countMessages('daily'),
      weekly: countMessages('weekly'),
    },
    presetCounts: presets.map(preset => ({
      key: preset.key,
      messageCount: decisions.filter(
        ({rule}) => rule && isPresetRule(rule, preset),
      ).length,
    })),
    answeredCount,
    caughtCount: answeredCount - missedMessages.length,
    missedMessages: missedMessages
      .slice(0, MAX_MISSED_MESSAGE_COUNT)
      .map(mapMessageSummary),
    candidateSenders: findCandidateSenders(
      messages,
      delayedMessages,
      senderAddresses,
    ),
  };
}
