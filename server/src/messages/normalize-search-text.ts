import {deburr} from 'es-toolkit';

/** Folds case, accents, curly quotes and whitespace, for both stored text and queries. */
export function normalizeSearchText(text: string): string {
  return deburr(text.normalize('NFKC').toLowerCase())
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}
