import type {ServerCluster} from '../../dev/cluster/server-cluster.js';
import type {FakeMailbox} from '../../dev/fakes/gmail/fake-mailbox.js';
import {INBOX, UNREAD} from '../../src/gmail/system-labels.js';
import type {Intray} from '../../src/messages/intray.js';
import type {ActivityCounter} from './activity-counter.js';
import {AppClient} from './app-client.js';
import {
  type Interval,
  type MessageAction,
  type MessageRecord,
  UserRecord,
} from './judge/user-record.js';

export function getSenderDomain(intray: Intray): string {
  return `${intray}-sender.test`;
}

/** A mailbox, its owner's app, and the record of what happened to both. */
export class SimulatedUser {
  readonly record = new UserRecord();
  readonly mailbox: FakeMailbox;
  readonly app: AppClient;
  readonly pushToken: string;
  private lastSession: Promise<void> = Promise.resolve();

  constructor(
    readonly cluster: ServerCluster,
    readonly activity: ActivityCounter,
    name: string,
  ) {
    const emailAddress = `${name}@mailbox.test`;
    this.mailbox = cluster.fakes.gmail.createMailbox({emailAddress});
    this.app = new AppClient(cluster, emailAddress);
    this.pushToken = `ExponentPushToken[${name}]`;
  }

  get nowMs(): number {
    return this.cluster.fakes.clock.now().getTime();
  }

  async receiveMessage(
    intray: Intray,
    arrivedInInbox: boolean,
  ): Promise<MessageRecord> {
    const {id} = await this.mailbox.deliverMessage({
      from: `sender@${getSenderDomain(intray)}`,
      labelIds: arrivedInInbox ? [INBOX, UNREAD] : [UNREAD],
    });
    const receivedMs = this.nowMs;
    const message = {id, intray, receivedMs, arrivedInInbox, actions: []};
    this.record.messages.push(message);
    this.activity.addCount('Messages delivered');
    return message;
  }

  /** A user does one thing at a time, and nothing after deleting the account. */
  runSession(session: () => Promise<void>): Promise<void> {
    this.lastSession = this.lastSession.then(() =>
      this.record.isDeleted ? undefined : session(),
    );
    return this.lastSession;
  }

  getIntervalSince(startMs: number): Interval {
    return {startMs, endMs: this.nowMs};
  }

  recordAction(
    message: MessageRecord,
    action: Pick<MessageAction, 'kind' | 'source' | 'intray'>,
    startMs = this.nowMs,
  ): void {
    message.actions.push({
      ...action,
      ...this.getIntervalSince(startMs),
      historyId: this.mailbox.state.historyId,
    });
    this.activity.addCount(`Message actions: ${action.source}`);
  }
}
