import {randomUUID} from 'node:crypto';

import {SECOND_MS} from '../../src/common/durations.js';
import {INBOX, UNREAD} from '../../src/gmail/system-labels.js';
import type {Intray} from '../../src/messages/intray.js';
import {
  type MessageFacts,
  evaluateRules,
} from '../../src/rules/evaluate-rules.js';
import {normalizeText} from '../../src/rules/normalize-text.js';
import {isAddressedOnlyTo} from '../../src/rules/own-addresses.js';
import {buildPresets} from '../../src/rules/presets/preset-definitions.js';
import {
  assignPositions,
  findInsertionIndex,
} from '../../src/rules/rule-insertion.js';
import type {RuleDraft} from '../../src/rules/rule.dto.js';
import {containsSignInCode} from '../../src/rules/sign-in-code.js';
import {buildSuggestions} from '../../src/suggestions/build-suggestions.js';
import type {MessageUsage} from '../../src/usage/message-usage.js';
import type {MailRecord, RecordedMailbox} from './read-mailboxes.js';

const UNMATCHED_INTRAY = 'daily';

/** Holds in memory what the server stores for an account that accepts every preset and suggestion. */
export class MailboxSimulation {
  private readonly rules: (RuleDraft & {id: string})[];
  /** Newest first. */
  private readonly messages: MessageUsage[] = [];
  private readonly newestMessageByThreadId = new Map<string, MessageUsage>();
  private readonly sentThreadIds = new Set<string>();
  private readonly recipientAddresses = new Set<string>();

  constructor(
    private readonly ownerAddresses: RecordedMailbox['ownerAddresses'],
    private readonly observedSince: Date,
  ) {
    this.rules = buildPresets(ownerAddresses[0]).map(preset => ({
      ...preset,
      id: randomUUID(),
    }));
  }

  sortMessage(record: MailRecord): Intray {
    const facts = this.deriveFacts(record);
    const rule = evaluateRules(assignPositions(this.rules), facts);
    const sortedIntray = rule?.targetIntray ?? UNMATCHED_INTRAY;
    const message: MessageUsage = {
      ...facts,
      id: record.id,
      fromName: '',
      receivedAt: record.at,
      imported: record.at < this.observedSince,
      sortedIntray,
      placedByRuleId: rule?.id ?? null,
      events: {},
    };
    this.messages.unshift(message);
    this.newestMessageByThreadId.set(record.threadId, message);
    return sortedIntray;
  }

  recordSentMessage({threadId, at, to, cc}: MailRecord): void {
    this.sentThreadIds.add(threadId);
    for (const address of [...to, ...cc]) {
      this.recipientAddresses.add(normalizeText(address));
    }
    const parent = this.newestMessageByThreadId.get(threadId);
    if (parent) {
      const secondsAfterReceive =
        (at.getTime() - parent.receivedAt.getTime()) / SECOND_MS;
      parent.events.replied ??= {
        secondsAfterReceive,
        toIntray: null,
        whileHeld: false,
      };
    }
  }

  acceptSuggestions(now: Date): void {
    const {messages, rules, observedSince} = this;
    for (const {proposedRule} of buildSuggestions({
      messages,
      rules,
      earlierSuggestions: [],
      observedSince,
      now,
    })) {
      rules.splice(findInsertionIndex(rules, proposedRule, messages), 0, {
        ...proposedRule,
        id: randomUUID(),
      });
    }
  }

  private deriveFacts({
    fromAddress,
    subject,
    threadId,
    to,
  }: MailRecord): MessageFacts {
    return {
      fromAddress,
      subject,
      receivedLabelIds: [INBOX, UNREAD],
      toMeOnly: isAddressedOnlyTo(to, this.ownerAddresses),
      threadIRepliedTo: this.sentThreadIds.has(threadId),
      senderIsPriorRecipient: this.recipientAddresses.has(
        normalizeText(fromAddress),
      ),
      containsSignInCode: containsSignInCode({subject, snippet: ''}),
    };
  }
}
