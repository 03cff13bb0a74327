import {z} from 'zod';

import {getAddressDomain} from './mail-domains.js';
import {
  countCharacters,
  normalizeText,
  sanitizeLine,
} from './normalize-text.js';

/** At most 30, because `compileRules` keeps one bit for each condition of a rule. */
export const MAX_CONDITION_COUNT = 10;
const MAX_SUBJECT_LENGTH = 100;
const MAX_VALUE_LENGTH = 320;
/** `Name <address>`, unless the name starts with another address of a list. */
const NAMED_ADDRESS_PATTERN = /^(?![^"]*@[^<]*[,;])[^<>]*<([^<>]*)>$/;

const conditionFieldSchema = z
  .enum(
    [
      'fromAddress',
      'fromDomain',
      'subjectContains',
      'toMeOnly',
      'hasGmailLabel',
      'threadIRepliedTo',
      'senderIsPriorRecipient',
      'containsSignInCode',
    ],
    'Choose what this condition checks',
  )
  .meta({id: 'ConditionField'});
export type ConditionField = z.infer<typeof conditionFieldSchema>;

export const matchModeSchema = z
  .enum(['all', 'any'], 'Choose All or Any')
  .meta({id: 'MatchMode'});
export type MatchMode = z.infer<typeof matchModeSchema>;

/** A stored condition. Parse untrusted input with `conditionInputSchema`. */
export const conditionSchema = z
  .object({
    field: conditionFieldSchema,
    value: z.string().describe('Empty for the fields that take no value.'),
    negate: z.boolean(),
  })
  .meta({id: 'Condition'});
export type Condition = z.infer<typeof conditionSchema>;

interface ValueFormat {
  /** Converts what the user typed or pasted to the stored value. */
  parseValue: (text: string) => string;
  maxLength: number;
  requiredError: string;
  findFormatError?: (value: string) => string | undefined;
}

/** The fields that are absent take no value. */
const VALUE_FORMATS: Partial<Record<ConditionField, ValueFormat>> = {
  fromAddress: {
    parseValue: parseAddress,
    maxLength: MAX_VALUE_LENGTH,
    requiredError: 'Enter the sender’s address',
    findFormatError: findAddressError,
  },
  fromDomain: {
    parseValue: parseDomain,
    maxLength: MAX_VALUE_LENGTH,
    requiredError: 'Enter a domain, like example.com',
    findFormatError: findDomainError,
  },
  subjectContains: {
    parseValue: text => text,
    maxLength: MAX_SUBJECT_LENGTH,
    requiredError: 'Enter the words to look for',
  },
  hasGmailLabel: {
    parseValue: text => text,
    maxLength: MAX_VALUE_LENGTH,
    requiredError: 'Choose a label',
  },
};

/** Also accepts `Name <address>`, a `mailto:` link, and the punctuation of a sentence around one. */
function parseAddress(text: string): string {
  return normalizeText(text)
    .replace(/ ?[,;.]$/, '')
    .replace(NAMED_ADDRESS_PATTERN, '$1')
    .replace(/^(["'])(.*)\1$/, '$2')
    .replace(/^mailto:([^?]*).*$/, '$1')
    .trim();
}

/** Also accepts the address of the sender's website. */
function parseDomain(text: string): string {
  return normalizeText(text)
    .replace(/^https?:\/\/([^:/?#]*).*$/, '$1')
    .replace(/^\.|\.$/g, '')
    .replace(/^www\.(?=.+\.)/, '');
}

function findAddressError(address: string): string | undefined {
  return /^[^\s@<>,;]+@[^\s@<>,;]+$/.test(address)
    ? undefined
    : 'Enter one full address, like name@example.com';
}

function findDomainError(domain: string): string | undefined {
  if (domain.includes('@')) {
    return `Leave out the @, like ${getAddressDomain(parseAddress(domain)) || 'example.com'}`;
  }
  return /[\s,;/]/.test(domain)
    ? 'Enter one domain, like example.com'
    : undefined;
}

function parseValue({field, value}: Condition): string {
  return VALUE_FORMATS[field]?.parseValue(sanitizeLine(value)) ?? '';
}

function findValueError({field, value}: Condition): string | undefined {
  const format = VALUE_FORMATS[field];
  if (!format) {
    return undefined;
  }
  if (normalizeText(value) === '') {
    return format.requiredError;
  }
  if (countCharacters(value) > format.maxLength) {
    return `Use at most ${format.maxLength} characters`;
  }
  return format.findFormatError?.(value);
}

/** Validates a condition and converts its value to the stored form. */
export const conditionInputSchema = z
  .object({
    field: conditionFieldSchema,
    value: z.string().default(''),
    negate: z.boolean().default(false),
  })
  .overwrite(condition => ({...condition, value: parseValue(condition)}))
  .superRefine((condition, context) => {
    const message = findValueError(condition);
    if (message) {
      context.addIssue({code: 'custom', path: ['value'], message});
    }
  })
  .meta({id: 'ConditionInput'});

/** A `fromAddress` value on its own. */
export const senderAddressSchema = z
  .string()
  .overwrite(text => parseValue(createCondition('fromAddress', text)))
  .superRefine((address, context) => {
    const message = findValueError(createCondition('fromAddress', address));
    if (message) {
      context.addIssue({code: 'custom', message});
    }
  });

export function createCondition(field: ConditionField, value = ''): Condition {
  return {field, value, negate: false};
}
