import {deburr} from 'es-toolkit';

/** Folds case, accents, curly quotes, invisible characters and whitespace, for both stored text and queries. */
export function normalizeSearchText(text: string): string {
  return deburr(text.normalize('NFKC').toLowerCase())
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}
