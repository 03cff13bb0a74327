import {uniq} from 'es-toolkit';
import {And, type FindOperator, Like, Raw} from 'typeorm';

import type {MessageCondition} from './list-sections.js';
import {normalizeSearchText} from './normalize-search-text.js';

const TRIGRAM_PATTERN = /[\p{L}\p{N}]{3}/u;

function requireSubstring(word: string): FindOperator<string> {
  return Like(`%${word.replace(/[\\%_]/g, '\\$&')}%`);
}

function requireCharacters(text: string): FindOperator<string> {
  return Raw(
    column =>
      `string_to_array(${column}, NULL) @> string_to_array(:text, NULL)`,
    {text},
  );
}

/** Matches the messages that contain every word of `query`. */
export function createSearchCondition(query: string): MessageCondition {
  const text = normalizeSearchText(query);
  const conditions = uniq(text.split(' ')).map(requireSubstring);
  if (!TRIGRAM_PATTERN.test(text)) {
    // Redundant, but the character index serves it where the trigram index cannot.
    conditions.push(requireCharacters(text));
  }
  return {trashed: false, searchText: And(...conditions)};
}
