import {deburr} from 'es-toolkit';

/** Folds case, accents and whitespace, for both stored text and queries. */
export function normalizeSearchText(text: string): string {
  return deburr(text.normalize('NFKC').toLowerCase())
    .replace(/\s+/g, ' ')
    .trim();
}
