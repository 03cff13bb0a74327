import {randomUUID} from 'node:crypto';

import type {Condition} from '../../src/rules/condition.js';
import {
  type PresetKey,
  buildPresets,
} from '../../src/rules/presets/preset-definitions.js';
import type {RecentMessage} from '../../src/rules/recent-messages.js';
import {createSampleMessage} from '../../src/rules/rule-insertion.js';
import type {Rule} from '../../src/rules/rule.entity.js';

export function buildRule(
  conditions: Condition[],
  overrides: Partial<Rule> = {},
): Rule {
  return {
    accountId: randomUUID(),
    id: randomUUID(),
    name: 'Rule',
    matchMode: 'all',
    conditions,
    targetIntray: 'now',
    position: 0,
    enabled: true,
    origin: 'user',
    createdAt: new Date(0),
    ...overrides,
  };
}

export function buildMessage(
  overrides: Partial<RecentMessage> = {},
): RecentMessage {
  return {
    ...createSampleMessage('ana@team.test'),
    id: randomUUID(),
    fromName: 'Ana',
    receivedAt: new Date(0),
    placedByRuleId: null,
    ...overrides,
  };
}

export function pickPresets(...keys: PresetKey[]) {
  return buildPresets('sam@owner.test').filter(({key}) => keys.includes(key));
}
