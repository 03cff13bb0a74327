import {intersection} from 'es-toolkit';

import type {Clock} from '../../../src/config/clock.js';
import type {FakePubSub} from '../google/fake-pubsub.js';
import {FakeMailbox} from './fake-mailbox.js';
import {FakeGmailError} from './gmail-error.js';
import {
  type HistoryRecord,
  type MailboxProfile,
  type MailboxState,
  createMailboxState,
} from './mailbox-state.js';

export const GMAIL_TOPIC_NAME = 'projects/stillpost-dev/topics/gmail';

/** All mailboxes, and the notifications that their watches publish. */
export class FakeGmail {
  private readonly mailboxes = new Map<string, FakeMailbox>();
  private readonly changedMailboxes = new Set<FakeMailbox>();

  constructor(
    private readonly clock: Clock,
    private readonly pubSub: FakePubSub,
    mailboxStates: MailboxState[] = [],
  ) {
    mailboxStates.forEach(state => this.addMailbox(state));
  }

  createMailbox(profile: MailboxProfile): FakeMailbox {
    if (this.findMailbox(profile.emailAddress)) {
      throw new Error(`Mailbox ${profile.emailAddress} already exists`);
    }
    return this.addMailbox(createMailboxState(profile));
  }

  findMailbox(emailAddress: string): FakeMailbox | undefined {
    return this.mailboxes.get(emailAddress.toLowerCase());
  }

  getMailbox(emailAddress: string): FakeMailbox {
    const mailbox = this.findMailbox(emailAddress);
    if (!mailbox) {
      throw new FakeGmailError(
        'notFound',
        `Mailbox ${emailAddress} does not exist`,
      );
    }
    return mailbox;
  }

  listMailboxes(): FakeMailbox[] {
    return [...this.mailboxes.values()];
  }

  /** Tests call this directly to duplicate or reorder notifications. */
  publishNotification(
    mailbox: FakeMailbox,
    historyId = mailbox.state.historyId,
  ): Promise<void> {
    return this.pubSub.publish(GMAIL_TOPIC_NAME, {
      emailAddress: mailbox.emailAddress,
      historyId,
    });
  }

  private addMailbox(state: MailboxState): FakeMailbox {
    const mailbox: FakeMailbox = new FakeMailbox(state, this.clock, record =>
      this.scheduleNotification(mailbox, record),
    );
    this.mailboxes.set(state.emailAddress.toLowerCase(), mailbox);
    return mailbox;
  }

  /** The records of one synchronous change, such as a batchModify, share a notification. */
  private scheduleNotification(
    mailbox: FakeMailbox,
    record: HistoryRecord,
  ): void {
    if (
      this.changedMailboxes.has(mailbox) ||
      !this.isWatched(mailbox.state, record)
    ) {
      return;
    }
    this.changedMailboxes.add(mailbox);
    queueMicrotask(() => {
      this.changedMailboxes.delete(mailbox);
      if (!mailbox.faults.consumeNotificationFault()) {
        void this.publishNotification(mailbox);
      }
    });
  }

  private isWatched(
    {watch}: MailboxState,
    {message, changedLabelIds = []}: HistoryRecord,
  ): boolean {
    if (!watch || watch.expiresAt <= this.clock.now()) {
      return false;
    }
    return (
      watch.labelIds.length === 0 ||
      intersection(watch.labelIds, [...message.labelIds, ...changedLabelIds])
        .length > 0
    );
  }
}
