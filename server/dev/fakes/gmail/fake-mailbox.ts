import {difference, intersection, uniq} from 'es-toolkit';
import {randomBytes, randomUUID} from 'node:crypto';

import type {Clock} from '../../../src/config/clock.js';
import {type MessageFields, buildRawMessage} from '../raw-message.js';
import {FaultInjector} from './fault-injector.js';
import type {GmailCall} from './gmail-call.js';
import {FakeGmailError} from './gmail-error.js';
import {LabelStore} from './label-store.js';
import {
  type Actor,
  type HistoryField,
  type HistoryRecord,
  type MailboxState,
  type MessageReference,
  type StoredMessage,
  toMessageReference,
} from './mailbox-state.js';
import {
  findHeader,
  getBaseSubject,
  indexRawMessage,
  listReferencedIds,
  replaceMessageIdHeader,
} from './mime.js';
import {QuotaMeter} from './quota-meter.js';

export type MessageInput = MessageFields & {
  /** A complete RFC 5322 message, stored as it is. It replaces the other message fields. */
  raw?: Buffer | string;
  /** Defaults to INBOX and UNREAD. */
  labelIds?: string[];
  threadId?: string;
  receivedAt?: Date;
};

export interface LabelUpdate {
  add?: string[];
  remove?: string[];
}

/** An entry of a mailbox's label log. It holds only labels that changed. */
export interface LabelChange {
  messageId: string;
  actor: Actor;
  at: Date;
  addedLabelIds: string[];
  removedLabelIds: string[];
}

/** History ids are not consecutive in Gmail. */
const HISTORY_ID_STEP = 5;

function compareByReceipt(first: StoredMessage, second: StoredMessage): number {
  return (
    first.receivedAt.getTime() - second.receivedAt.getTime() ||
    first.sequenceNumber - second.sequenceNumber
  );
}

/** One Gmail mailbox. Its methods act as the user unless they are given another actor. */
export class FakeMailbox {
  readonly calls: GmailCall[] = [];
  readonly labelChanges: LabelChange[] = [];
  readonly faults = new FaultInjector(() => this.revokeGrant());
  readonly labels: LabelStore;
  readonly quota: QuotaMeter;

  constructor(
    readonly state: MailboxState,
    private readonly clock: Clock,
    private readonly onHistoryRecord: (record: HistoryRecord) => void,
  ) {
    this.labels = new LabelStore(state);
    this.quota = new QuotaMeter(clock);
  }

  get emailAddress(): string {
    return this.state.emailAddress;
  }

  getMessage(messageId: string): StoredMessage {
    const message = this.state.messages.get(messageId);
    if (!message) {
      throw new FakeGmailError('notFound');
    }
    return message;
  }

  getLabelNames(messageId: string): string[] {
    return this.getMessage(messageId).labelIds.map(
      labelId => this.labels.get(labelId).name,
    );
  }

  /** Newest first. */
  listMessages(labelId?: string): StoredMessage[] {
    return [...this.state.messages.values()]
      .filter(message => !labelId || message.labelIds.includes(labelId))
      .toSorted((first, second) => compareByReceipt(second, first));
  }

  /** Oldest first. */
  listThreadMessages(threadId: string): StoredMessage[] {
    const messageIds = this.state.messageIdsByThreadId.get(threadId);
    if (!messageIds?.size) {
      throw new FakeGmailError('notFound');
    }
    return [...messageIds]
      .map(messageId => this.getMessage(messageId))
      .toSorted(compareByReceipt);
  }

  /** Without a `threadId`, the message joins the thread that its In-Reply-To or References header names. */
  async deliverMessage(input: MessageInput = {}): Promise<MessageReference> {
    const {
      raw,
      labelIds = ['INBOX', 'UNREAD'],
      threadId,
      receivedAt,
      ...fields
    } = input;
    this.labels.validateIds(labelIds);
    const content = await indexRawMessage(
      raw === undefined
        ? await buildRawMessage({
            to: this.emailAddress,
            date: receivedAt ?? this.clock.now(),
            ...fields,
          })
        : Buffer.from(raw),
    );
    const referencedThreadId = listReferencedIds(content.headers)
      .map(referencedId =>
        this.state.threadIdsByMessageIdHeader.get(referencedId),
      )
      .find(Boolean);
    return this.storeMessage(
      {...content, labelIds, receivedAt: receivedAt ?? this.clock.now()},
      threadId ?? referencedThreadId,
    );
  }

  /** Sends a message from Gmail's own interface. */
  sendMessage(input: MessageInput): Promise<MessageReference> {
    const from = {name: this.state.displayName, address: this.emailAddress};
    return this.deliverMessage({from, labelIds: ['SENT'], ...input});
  }

  /** Sends a message through the API, which honours `threadId` only for a reply with a matching subject. */
  async sendRawMessage(
    raw: Buffer,
    threadId?: string,
  ): Promise<MessageReference> {
    const content = await indexRawMessage(
      replaceMessageIdHeader(raw, `<${randomUUID()}@mail.gmail.com>`),
    );
    const {headers} = content;
    if (!['To', 'Cc', 'Bcc'].some(name => findHeader(headers, name))) {
      throw new FakeGmailError('invalidArgument', 'Recipient address required');
    }
    const threadMessages = threadId ? this.listThreadMessages(threadId) : [];
    const isReply =
      listReferencedIds(headers).length > 0 &&
      threadMessages.some(
        message => getBaseSubject(message.headers) === getBaseSubject(headers),
      );
    return this.storeMessage(
      {...content, labelIds: ['SENT'], receivedAt: this.clock.now()},
      isReply ? threadId : undefined,
    );
  }

  modifyLabels(
    messageId: string,
    {add = [], remove = []}: LabelUpdate,
    actor: Actor = 'user',
  ): MessageReference {
    const message = this.getMessage(messageId);
    this.labels.validateIds([...add, ...remove]);
    if (intersection(add, remove).length > 0) {
      throw new FakeGmailError(
        'invalidArgument',
        'Cannot both add and remove the same label',
      );
    }
    const addedLabelIds = difference(uniq(add), message.labelIds);
    const removedLabelIds = intersection(message.labelIds, remove);
    message.labelIds = [
      ...difference(message.labelIds, remove),
      ...addedLabelIds,
    ];

    if (addedLabelIds.length > 0) {
      this.appendHistory('labelsAdded', message, addedLabelIds);
    }
    if (removedLabelIds.length > 0) {
      this.appendHistory('labelsRemoved', message, removedLabelIds);
    }
    if (addedLabelIds.length + removedLabelIds.length > 0) {
      this.labelChanges.push({
        messageId,
        actor,
        at: this.clock.now(),
        addedLabelIds,
        removedLabelIds,
      });
    }
    return toMessageReference(message);
  }

  trashMessage(messageId: string, actor?: Actor): MessageReference {
    return this.modifyLabels(
      messageId,
      {add: ['TRASH'], remove: ['INBOX']},
      actor,
    );
  }

  /** Does not restore INBOX. */
  untrashMessage(messageId: string, actor?: Actor): MessageReference {
    return this.modifyLabels(messageId, {remove: ['TRASH']}, actor);
  }

  deleteMessage(messageId: string): void {
    const message = this.getMessage(messageId);
    this.state.messages.delete(messageId);
    this.state.messageIdsByThreadId.get(message.threadId)?.delete(messageId);
    this.appendHistory('messagesDeleted', message);
  }

  deleteLabel(labelId: string, actor?: Actor): void {
    if (this.labels.get(labelId).type === 'system') {
      throw new FakeGmailError('invalidArgument', 'Invalid delete request');
    }
    for (const message of this.listMessages(labelId)) {
      this.modifyLabels(message.id, {remove: [labelId]}, actor);
    }
    this.state.labels.delete(labelId);
  }

  /** Makes every history id issued so far stale. */
  expireHistory(): void {
    this.state.historyId += HISTORY_ID_STEP;
    this.state.oldestValidHistoryId = this.state.historyId;
  }

  revokeGrant(): void {
    this.state.grantVersion += 1;
    this.state.hasGrant = false;
    this.state.watch = null;
  }

  storeMessage(
    content: Omit<
      StoredMessage,
      'id' | 'threadId' | 'historyId' | 'sequenceNumber'
    >,
    existingThreadId?: string,
  ): MessageReference {
    const {
      messages,
      messageIdsByThreadId,
      threadIdsByMessageIdHeader,
      historyId,
    } = this.state;
    const id = randomBytes(8).toString('hex');
    const threadId = existingThreadId ?? id;
    const message = {
      ...content,
      id,
      threadId,
      historyId,
      sequenceNumber: historyId,
    };
    messages.set(id, message);
    messageIdsByThreadId.set(
      threadId,
      (messageIdsByThreadId.get(threadId) ?? new Set<string>()).add(id),
    );
    const messageIdHeader = findHeader(message.headers, 'Message-ID');
    if (messageIdHeader) {
      threadIdsByMessageIdHeader.set(messageIdHeader, threadId);
    }
    this.appendHistory('messagesAdded', message);
    return toMessageReference(message);
  }

  private appendHistory(
    field: HistoryField,
    message: StoredMessage,
    changedLabelIds?: string[],
  ): void {
    this.state.historyId += HISTORY_ID_STEP;
    message.historyId = this.state.historyId;
    const record = {
      id: this.state.historyId,
      field,
      message: toMessageReference(message),
      changedLabelIds,
    };
    this.state.history.push(record);
    this.onHistoryRecord(record);
  }
}
