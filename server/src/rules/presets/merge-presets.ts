import {isEqual, partition, uniq} from 'es-toolkit';

import {createCondition} from '../condition.js';
import {createUniqueName} from '../rule-names.js';
import type {RuleDraft} from '../rule.dto.js';
import {isPresetRule, isPriorityPreset} from './preset-definitions.js';

/**
 * Returns the ordered rule list after accepting `presets` and `senderAddresses`. Priority presets
 * and the senders go first and other presets last. A preset that is already a rule is enabled, so
 * accepting twice adds nothing.
 */
export function mergePresets<T extends RuleDraft>(
  rules: T[],
  presets: RuleDraft[],
  senderAddresses: string[],
): (T | RuleDraft)[] {
  const takenNames = rules.map(rule => rule.name);
  const renameDraft = (draft: RuleDraft) => ({
    ...draft,
    name: createUniqueName(draft.name, takenNames),
  });
  const newPresets = presets.filter(
    preset => !rules.some(rule => isPresetRule(rule, preset)),
  );
  const [priorityPresets, otherPresets] = partition(
    newPresets.map(renameDraft),
    isPriorityPreset,
  );
  return [
    ...priorityPresets,
    ...buildSenderRules(rules, senderAddresses).map(renameDraft),
    ...rules.map(rule =>
      presets.some(preset => isPresetRule(rule, preset))
        ? {...rule, enabled: true}
        : rule,
    ),
    ...otherPresets,
  ];
}

/** Returns one rule, or none when there is no sender or `rules` has that rule. */
function buildSenderRules(
  rules: RuleDraft[],
  senderAddresses: string[],
): RuleDraft[] {
  const conditions = uniq(senderAddresses).map(address =>
    createCondition('fromAddress', address),
  );
  const isDuplicate = rules.some(
    rule =>
      rule.enabled &&
      rule.targetIntray === 'now' &&
      isEqual(rule.conditions, conditions),
  );
  if (conditions.length === 0 || isDuplicate) {
    return [];
  }
  return [
    {
      name: 'Always reach me',
      matchMode: 'any',
      conditions,
      targetIntray: 'now',
      enabled: true,
    },
  ];
}
