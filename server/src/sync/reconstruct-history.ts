import {DAY_MS, addMilliseconds} from '../common/durations.js';
import type {MailboxChange, MailboxHistory} from '../gmail/gmail.types.js';
import {INBOX, SENT, SPAM, TRASH, UNREAD} from '../gmail/system-labels.js';
import {Message} from '../messages/message.entity.js';
import type {SyncRun} from './sync-run.js';

/** Widens date filters, because Gmail's search and `internalDate` can disagree. */
const DATE_MARGIN_MS = DAY_MS;

type KnownMessage = Pick<
  Message,
  'id' | 'threadId' | 'gmailLabelIds' | 'receivedAt'
>;

/** Replaces expired history with the differences between Gmail and the stored rows. */
export async function reconstructHistory(
  run: SyncRun,
): Promise<MailboxHistory> {
  // The cursor comes first, so that changes made during the listing are read again.
  const {historyId} = await run.gmail.getProfile();
  const knownMessages = await run.reader.find(Message, {
    select: {id: true, threadId: true, gmailLabelIds: true, receivedAt: true},
    where: {accountId: run.account.id},
    order: {receivedAt: 'ASC'},
  });
  const labelChanges = await listLabelDifferences(run, knownMessages);
  const missedMessages = await listMissedMessages(run, knownMessages);
  return {historyId, changes: [...labelChanges, ...missedMessages]};
}

/** Lists ids by label: 500 cost 5 units, where reading each message would cost 10,000. */
async function listLabelDifferences(
  {account, gmail}: SyncRun,
  knownMessages: KnownMessage[],
): Promise<MailboxChange[]> {
  const [oldestMessage] = knownMessages;
  if (!oldestMessage) {
    return [];
  }
  const receivedAfter = addMilliseconds(
    oldestMessage.receivedAt,
    -DATE_MARGIN_MS,
  );
  const existingLabelIds = (await gmail.listLabels()).map(label => label.id);
  const triageLabelIds = Object.values(account.triageLabelIds ?? {}).filter(
    id => existingLabelIds.includes(id),
  );

  const changes: MailboxChange[] = [];
  for (const labelId of [...triageLabelIds, TRASH, SPAM, UNREAD, INBOX]) {
    const listedMessages = await gmail.listAllMessages({
      labelIds: [labelId],
      receivedAfter,
      includeSpamTrash: true,
    });
    const listedIds = new Set(listedMessages.map(message => message.id));
    for (const {id, threadId, gmailLabelIds} of knownMessages) {
      const hasLabel = listedIds.has(id);
      if (hasLabel !== gmailLabelIds.includes(labelId)) {
        changes.push({
          kind: hasLabel ? 'labelsAdded' : 'labelsRemoved',
          messageId: id,
          threadId,
          labelIds: [labelId],
        });
      }
    }
  }
  return changes;
}

async function listMissedMessages(
  {account, gmail}: SyncRun,
  knownMessages: KnownMessage[],
): Promise<MailboxChange[]> {
  const knownIds = new Set(knownMessages.map(message => message.id));
  const listAdditions = async (labelId: string, receivedAfter: Date) =>
    (await gmail.listAllMessages({labelIds: [labelId], receivedAfter}))
      .filter(message => !knownIds.has(message.id))
      .toReversed()
      .map(({id, threadId}): MailboxChange => ({
        kind: 'messageAdded',
        messageId: id,
        threadId,
        labelIds: [labelId],
      }));

  const setupTime = account.setupCompletedAt ?? account.createdAt;
  const lastSyncTime = account.lastSyncedAt ?? setupTime;
  return [
    ...(await listAdditions(
      SENT,
      addMilliseconds(lastSyncTime, -DATE_MARGIN_MS),
    )),
    ...(await listAdditions(INBOX, setupTime)),
  ];
}
