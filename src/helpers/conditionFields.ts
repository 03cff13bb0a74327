import type {ConditionField} from 'src/apis/generatedApi';
import type {IconName} from 'src/theme';

type TextValueInput = {
  kind: 'text';
  inputMode: 'email' | 'url' | 'text';
  placeholder: string;
};

type ConditionFieldDetails = {
  label: string;
  hint: string;
  icon: IconName;
  operators: {positive: string; negative: string};
  /** Absent when the field takes no value. */
  valueInput?: TextValueInput | {kind: 'label'};
};

const IS = {positive: 'is', negative: 'is not'};
const YES = {positive: 'yes', negative: 'no'};

export const CONDITION_FIELD_DETAILS: Record<
  ConditionField,
  ConditionFieldDetails
> = {
  fromAddress: {
    label: 'Sender’s address',
    hint: 'One person or service',
    icon: 'person',
    operators: IS,
    valueInput: {
      kind: 'text',
      inputMode: 'email',
      placeholder: 'name@example.com',
    },
  },
  fromDomain: {
    label: 'Sender’s domain',
    hint: 'Everyone at a company or school',
    icon: 'business',
    operators: IS,
    valueInput: {kind: 'text', inputMode: 'url', placeholder: 'example.com'},
  },
  subjectContains: {
    label: 'Subject',
    hint: 'A word or phrase',
    icon: 'text',
    operators: {positive: 'contains', negative: 'doesn’t contain'},
    valueInput: {
      kind: 'text',
      inputMode: 'text',
      placeholder: 'Word or phrase',
    },
  },
  hasGmailLabel: {
    label: 'Gmail label',
    hint: 'A category or one of your labels',
    icon: 'pricetag',
    operators: IS,
    valueInput: {kind: 'label'},
  },
  toMeOnly: {
    label: 'Sent only to me',
    hint: 'Nobody else is in the To line',
    icon: 'at',
    operators: YES,
  },
  threadIRepliedTo: {
    label: 'Thread I replied to',
    hint: 'You wrote in the conversation',
    icon: 'arrow-undo',
    operators: YES,
  },
  senderIsPriorRecipient: {
    label: 'Someone I write to',
    hint: 'You have emailed the sender before',
    icon: 'people',
    operators: YES,
  },
  containsSignInCode: {
    label: 'Has a sign-in code',
    hint: 'Also sign-in links and password resets',
    icon: 'key',
    operators: YES,
  },
};

/** In the order that the editor offers them. */
export const CONDITION_FIELDS = Object.keys(
  CONDITION_FIELD_DETAILS,
) as ConditionField[];
