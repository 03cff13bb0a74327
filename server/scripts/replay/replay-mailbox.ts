import {DAY_MS, addMilliseconds} from '../../src/common/durations.js';
import type {Intray} from '../../src/messages/intray.js';
import {computeNextSuggestionRun} from '../../src/suggestions/compute-next-suggestion-run.js';
import {MailboxSimulation} from './mailbox-simulation.js';
import type {RecordedMailbox} from './read-mailboxes.js';

const IMPORT_DURATION_MS = 30 * DAY_MS;
const TIMEZONE = 'UTC';

export interface Decision {
  id: string;
  intray: Intray;
}

/** Returns one decision per received message. The first 30 days count as imported mail. */
export function replayMailbox({
  ownerAddresses,
  records,
}: RecordedMailbox): Decision[] {
  const [firstRecord] = records;
  if (!firstRecord) {
    return [];
  }
  const observedSince = addMilliseconds(firstRecord.at, IMPORT_DURATION_MS);
  const simulation = new MailboxSimulation(ownerAddresses, observedSince);
  const decisions: Decision[] = [];
  let nextRunAt = computeNextSuggestionRun(observedSince, TIMEZONE);

  for (const record of records) {
    if (record.at >= nextRunAt) {
      simulation.acceptSuggestions(record.at);
      nextRunAt = computeNextSuggestionRun(record.at, TIMEZONE);
    }
    if (record.direction === 'sent') {
      simulation.recordSentMessage(record);
    } else {
      decisions.push({id: record.id, intray: simulation.sortMessage(record)});
    }
  }
  return decisions;
}
