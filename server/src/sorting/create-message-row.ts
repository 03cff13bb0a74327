import type {MessageMetadata} from '../gmail/gmail.types.js';
import {INBOX, UNREAD, isTrashOrSpam} from '../gmail/system-labels.js';
import type {Message} from '../messages/message.entity.js';
import {isAddressedOnlyTo} from '../rules/own-addresses.js';
import {containsSignInCode} from '../rules/sign-in-code.js';
import type {SentMailFacts} from '../sent-mail/sent-mail.service.js';
import {decideIntray} from './decide-intray.js';
import type {SortingContext} from './sorting-context.js';

const NO_SENT_MAIL: SentMailFacts = {
  threadIRepliedTo: false,
  senderIsPriorRecipient: false,
};

/** Builds a row that mirrors Gmail: it has an intray, but no Triage label and no hold. */
export function createMessageRow(
  metadata: MessageMetadata,
  context: SortingContext,
  sentMailFacts: SentMailFacts = NO_SENT_MAIL,
): Message {
  const {account, now} = context;
  const {id, threadId, labelIds, receivedAt, from, to, subject, snippet} =
    metadata;
  const ruleInputs = {
    fromAddress: from.address,
    subject,
    receivedLabelIds: labelIds,
    toMeOnly: isAddressedOnlyTo(
      to.map(recipient => recipient.address),
      [account.emailAddress, ...account.aliasAddresses],
    ),
    containsSignInCode: containsSignInCode({subject, snippet}),
    ...sentMailFacts,
  };
  const decision = decideIntray(ruleInputs, context);
  return {
    ...ruleInputs,
    ...decision,
    accountId: account.id,
    id,
    threadId,
    fromName: from.name,
    snippet,
    receivedAt,
    imported: true,
    sortedOnArrival: false,
    intray: decision.sortedIntray,
    labelled: false,
    unread: labelIds.includes(UNREAD),
    archived: !labelIds.includes(INBOX),
    trashed: isTrashOrSpam(labelIds),
    unlisted: false,
    heldSince: null,
    heldUntil: null,
    inLatestRelease: false,
    gmailLabelIds: labelIds,
    version: 0,
    updatedAt: now,
  };
}
