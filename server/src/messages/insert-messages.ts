import type {EntityManager} from 'typeorm';

import {insertIgnoringConflicts} from '../database/insert-ignoring-conflicts.js';
import {hashShortSubstrings} from './hash-short-substrings.js';
import {Message} from './message.entity.js';
import {normalizeSearchText} from './normalize-search-text.js';
import {SearchEntry} from './search-entry.entity.js';

function createSearchEntry(message: Message): SearchEntry {
  const {accountId, id, receivedAt, fromName, fromAddress, subject, snippet} =
    message;
  const text = normalizeSearchText(
    `${fromName} ${fromAddress} ${subject} ${snippet}`,
  );
  return {
    accountId,
    messageId: id,
    receivedAt,
    text,
    shortSubstringHashes: hashShortSubstrings(text),
  };
}

/** Inserts the messages that have no row yet, with their search entries. `manager` must be in a transaction. */
export async function insertMessages(
  manager: EntityManager,
  messages: Message[],
): Promise<void> {
  await insertIgnoringConflicts(manager, Message, messages);
  await insertIgnoringConflicts(
    manager,
    SearchEntry,
    messages.map(createSearchEntry),
  );
}
