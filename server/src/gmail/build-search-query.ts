import {compact} from 'es-toolkit';

import {SECOND_MS} from '../common/durations.js';
import type {MessageFilter} from './gmail.types.js';

/** Builds the `q` parameter of `messages.list`. */
export function buildSearchQuery({
  text = '',
  receivedAfter,
}: MessageFilter): string | undefined {
  // Gmail has no escape for a quotation mark, so one separates words like a space.
  const quotedWords = compact(text.split(/[\s"“”]+/)).map(word => `"${word}"`);
  const terms = compact([
    ...quotedWords,
    receivedAfter && `after:${Math.floor(receivedAfter.getTime() / SECOND_MS)}`,
  ]);
  return terms.length > 0 ? terms.join(' ') : undefined;
}
