import {normalizeText} from './normalize-text.js';

export const MAX_NAME_LENGTH = 60;

export function isNameTaken(
  name: string,
  takenNames: readonly string[],
): boolean {
  return takenNames.map(normalizeText).includes(normalizeText(name));
}

/** Returns `name`, "`name` 2", "`name` 3" and so on, truncated to `MAX_NAME_LENGTH`. */
export function createUniqueName(
  name: string,
  takenNames: readonly string[],
): string {
  for (let ordinal = 1; ; ordinal++) {
    const suffix = ordinal === 1 ? '' : ` ${ordinal}`;
    const prefix = Array.from(name)
      .slice(0, MAX_NAME_LENGTH - suffix.length)
      .join('')
      .trimEnd();
    if (!isNameTaken(prefix + suffix, takenNames)) {
      return prefix + suffix;
    }
  }
}
