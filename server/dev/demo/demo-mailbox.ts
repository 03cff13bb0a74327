import {addMilliseconds} from '../../src/common/durations.js';
import type {FakeMailbox} from '../fakes/gmail/fake-mailbox.js';
import type {DemoEmail, Reaction} from './demo-email.js';

export type DeliveredEmail = DemoEmail & {id: string};

export const CHANGES_BY_REACTION: Record<
  Reaction,
  {isRead: boolean; isArchived: boolean}
> = {
  openAtOnce: {isRead: true, isArchived: false},
  read: {isRead: true, isArchived: false},
  readAndArchive: {isRead: true, isArchived: true},
  archiveUnread: {isRead: false, isArchived: true},
  ignore: {isRead: false, isArchived: false},
};

export async function deliverDemoEmails(
  mailbox: FakeMailbox,
  emails: DemoEmail[],
  endTime: Date,
): Promise<DeliveredEmail[]> {
  const deliveredEmails: DeliveredEmail[] = [];
  for (const email of emails) {
    const {id} = await mailbox.deliverMessage({
      ...email.fields,
      labelIds:
        email.labelId === 'SENT'
          ? ['SENT']
          : ['INBOX', 'UNREAD', email.labelId],
      receivedAt: addMilliseconds(endTime, -email.ageMs),
    });
    deliveredEmails.push({...email, id});
  }
  return deliveredEmails;
}

export function applyReactionsInGmail(
  mailbox: FakeMailbox,
  emails: DeliveredEmail[],
): void {
  for (const {id, reaction} of emails) {
    const {isRead, isArchived} = CHANGES_BY_REACTION[reaction];
    mailbox.modifyLabels(id, {
      remove: [...(isRead ? ['UNREAD'] : []), ...(isArchived ? ['INBOX'] : [])],
    });
  }
}
