import {GmailError} from './gmail-error.js';

/** Google's clients declare every response field as optional. */
export function requireField<Value>(
  value: Value | null | undefined,
  fieldName: string,
): Value {
  if (value === null || value === undefined) {
    throw new GmailError(
      'unavailable',
      `Google's response lacks the field ${fieldName}`,
    );
  }
  return value;
}
