import {weakMapMemoize} from '@reduxjs/toolkit';
import {deburr} from 'es-toolkit';

import type {Message} from 'src/apis/generatedApi';

const NON_ASCII_PATTERN = /[\u0080-\uffff]+/g;

const foldNonAscii = (text: string): string =>
  deburr(text.normalize('NFKC').toLowerCase())
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');

/** `deburr` is slow, so ASCII, which is most of a typical message, bypasses it. */
export const foldText = (text: string): string =>
  text.replace(NON_ASCII_PATTERN, foldNonAscii).toLowerCase();

export const getSearchText = weakMapMemoize(
  ({fromName, fromAddress, subject, snippet}: Message) =>
    foldText([fromName, fromAddress, subject, snippet].join(' ')),
);

/** Returns the first `limit` messages that contain every word of `query`, ignoring case, accents and the style of quotes. */
export const searchMessages = (
  messages: Message[],
  query: string,
  limit = Infinity,
): Message[] => {
  const words = foldText(query).split(/\s+/);
  const matches: Message[] = [];
  for (const message of messages) {
    if (matches.length === limit) break;
    const searchText = getSearchText(message);
    if (words.every(word => searchText.includes(word))) matches.push(message);
  }
  return matches;
};
