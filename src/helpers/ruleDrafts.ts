import type {
  Condition,
  ConditionField,
  Intray,
  Message,
  RuleDefinition,
  RuleOrigin,
} from 'src/apis/generatedApi';

import {CONDITION_FIELD_DETAILS} from './conditionFields';
import {getSenderName} from './messages';

// The server enforces both limits. The editor only avoids proposing a rule that exceeds them.
export const MAX_CONDITION_COUNT = 10;
const MAX_NAME_LENGTH = 60;

export type Sender = Pick<Message, 'fromName' | 'fromAddress'>;

/** What the editor saves to: an existing rule, a suggestion, a correction or, with no id, a new rule. */
export type RuleSource = {
  ruleId?: string;
  suggestionId?: string;
  correctedMessageId?: string;
};

export const getRuleOrigin = ({
  suggestionId,
  correctedMessageId,
}: RuleSource): RuleOrigin => {
  if (suggestionId) return 'suggestion';
  return correctedMessageId ? 'correction' : 'user';
};

export const createCondition = (
  field: ConditionField,
  value = '',
): Condition => ({field, value, negate: false});

const isTextField = (field: ConditionField): boolean =>
  CONDITION_FIELD_DETAILS[field].valueInput?.kind === 'text';

/** Typed text carries over to another text field. */
export const changeConditionField = (
  condition: Condition,
  field: ConditionField,
): Condition => ({
  ...condition,
  field,
  value:
    isTextField(condition.field) && isTextField(field) ? condition.value : '',
});

export const isValueMissing = ({field, value}: Condition): boolean =>
  CONDITION_FIELD_DETAILS[field].valueInput !== undefined &&
  value.trim() === '';

export const EMPTY_RULE_DRAFT: RuleDefinition = {
  name: '',
  matchMode: 'all',
  conditions: [createCondition('fromAddress')],
  targetIntray: 'now',
  enabled: true,
};

export const createSenderDraft = (
  sender: Sender,
  targetIntray: Intray,
): RuleDefinition => ({
  ...EMPTY_RULE_DRAFT,
  name: Array.from(getSenderName(sender)).slice(0, MAX_NAME_LENGTH).join(''),
  conditions: [createCondition('fromAddress', sender.fromAddress)],
  targetIntray,
});
