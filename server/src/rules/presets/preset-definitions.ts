import {isEqual} from 'es-toolkit';

import {createCondition} from '../condition.js';
import {getAddressDomain, isSharedMailDomain} from '../mail-domains.js';
import type {RuleDraft} from '../rule.dto.js';

export const PRESET_KEYS = [
  'signInCodes',
  'repliesToMe',
  'peopleIWriteTo',
  'colleagues',
  'timeSensitive',
  'promotionsAndSocial',
] as const;
export type PresetKey = (typeof PRESET_KEYS)[number];
export type Preset = RuleDraft & {key: PresetKey};

const TIME_SENSITIVE_PHRASES = [
  'fraud',
  'suspicious',
  'security alert',
  'payment failed',
  'overdue',
  'cancelled',
  'canceled',
  'rescheduled',
  'undeliverable',
  'delivery status notification',
];

const DEFAULTS = {
  matchMode: 'all',
  targetIntray: 'now',
  enabled: true,
} as const;

const SIGN_IN_CODES: Preset = {
  ...DEFAULTS,
  key: 'signInCodes',
  name: 'Sign-in codes',
  conditions: [createCondition('containsSignInCode')],
};

const REPLIES_TO_ME: Preset = {
  ...DEFAULTS,
  key: 'repliesToMe',
  name: 'Replies to me',
  conditions: [createCondition('threadIRepliedTo')],
};

const PEOPLE_I_WRITE_TO: Preset = {
  ...DEFAULTS,
  key: 'peopleIWriteTo',
  name: 'People I write to',
  conditions: [
    createCondition('senderIsPriorRecipient'),
    createCondition('toMeOnly'),
  ],
};

const TIME_SENSITIVE: Preset = {
  ...DEFAULTS,
  key: 'timeSensitive',
  name: 'Time-sensitive',
  matchMode: 'any',
  conditions: TIME_SENSITIVE_PHRASES.map(phrase =>
    createCondition('subjectContains', phrase),
  ),
};

export const PROMOTIONS_AND_SOCIAL: Preset = {
  ...DEFAULTS,
  key: 'promotionsAndSocial',
  name: 'Promotions and social',
  matchMode: 'any',
  conditions: [
    createCondition('hasGmailLabel', 'CATEGORY_PROMOTIONS'),
    createCondition('hasGmailLabel', 'CATEGORY_SOCIAL'),
  ],
  targetIntray: 'weekly',
};

function buildColleaguesPreset(domain: string): Preset {
  return {
    ...DEFAULTS,
    key: 'colleagues',
    name: 'Colleagues',
    conditions: [
      createCondition('fromDomain', domain),
      createCondition('toMeOnly'),
    ],
  };
}

/** The presets for the mailbox `emailAddress`, in evaluation order. */
export function buildPresets(emailAddress: string): Preset[] {
  const domain = getAddressDomain(emailAddress);
  return [
    SIGN_IN_CODES,
    REPLIES_TO_ME,
    PEOPLE_I_WRITE_TO,
    ...(isSharedMailDomain(domain) ? [] : [buildColleaguesPreset(domain)]),
    TIME_SENSITIVE,
    PROMOTIONS_AND_SOCIAL,
  ];
}

/** An accepted preset is an ordinary rule. It is recognised while it keeps its intray and either its name or its conditions. */
export function isPresetRule(rule: RuleDraft, preset: RuleDraft): boolean {
  return (
    rule.targetIntray === preset.targetIntray &&
    (rule.name === preset.name || isEqual(rule.conditions, preset.conditions))
  );
}

/** True for the two presets that stay above corrections and suggestions. */
export function isPriorityPreset(rule: RuleDraft): boolean {
  return [SIGN_IN_CODES, REPLIES_TO_ME].some(preset =>
    isPresetRule(rule, preset),
  );
}
