import {mapValues} from 'es-toolkit';

import type {
  Intray,
  IntraySummaries,
  IntraySummary,
  Message,
} from 'src/apis/generatedApi';
import {isHeld, isListedIn} from 'src/helpers/messages';
import {INTRAYS} from 'src/theme/intrays';

type Counts = Omit<IntraySummary, 'nextReleaseAt'>;

/** The signed difference that an action makes. Unaffected intrays are omitted. */
export type CountChanges = Partial<Record<Intray, Counts>>;

export const countMessages = (messages: Message[], intray: Intray): Counts => {
  const listedMessages = messages.filter(message =>
    isListedIn(message, intray),
  );
  return {
    totalCount: listedMessages.length,
    heldCount: listedMessages.filter(isHeld).length,
    unreadCount: listedMessages.filter(
      message => message.unread && !isHeld(message),
    ).length,
  };
};

export const computeCountChanges = (
  messagesBefore: Message[],
  messagesAfter: Message[],
): CountChanges => {
  const countChanges: CountChanges = {};
  for (const intray of INTRAYS) {
    const countsBefore = countMessages(messagesBefore, intray);
    const differences = mapValues(
      countMessages(messagesAfter, intray),
      (count, name) => count - countsBefore[name],
    );
    if (Object.values(differences).some(difference => difference !== 0)) {
      countChanges[intray] = differences;
    }
  }
  return countChanges;
};

export const applyCountChanges = (
  summaries: IntraySummaries,
  countChanges: CountChanges,
): IntraySummaries =>
  mapValues(summaries, (summary, intray) => {
    const differences = countChanges[intray];
    if (!differences) return summary;
    return {
      ...summary,
      ...mapValues(differences, (difference, name) =>
        Math.max(0, summary[name] + difference),
      ),
    };
  });
