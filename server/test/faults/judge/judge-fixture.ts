import {FakeExpo} from '../../../dev/fakes/expo/fake-expo.js';
import {
  FakeMailbox,
  type LabelUpdate,
} from '../../../dev/fakes/gmail/fake-mailbox.js';
import type {GmailCall} from '../../../dev/fakes/gmail/gmail-call.js';
import {createMailboxState} from '../../../dev/fakes/gmail/mailbox-state.js';
import {DEFAULT_SETUP} from '../../../dev/sign-in.js';
import type {Intray} from '../../../src/messages/intray.js';
import {Evidence} from './evidence.js';
import type {Finding} from './finding.js';
import {judgeAccount} from './judge-account.js';
import {Timeline} from './timeline.js';
import {
  type Interval,
  type MessageAction,
  type MessageRecord,
  UserRecord,
} from './user-record.js';

export const ADD_INBOX = {add: ['INBOX']};
export const REMOVE_INBOX = {remove: ['INBOX']};

/** Scripts the logs of an account with one message. Releases are at 17:00 UTC, the weekly one on Friday. */
export class JudgeFixture {
  readonly user = new UserRecord();
  readonly timeline = new Timeline();
  /** A Monday. */
  private timeMs = Date.parse('2027-01-11T10:00:00Z');
  /** No two readings are equal. */
  private readonly clock = {now: () => new Date(++this.timeMs)};
  private readonly expo = new FakeExpo(this.clock);
  readonly mailbox = new FakeMailbox(
    createMailboxState({emailAddress: 'user@mailbox.test'}),
    this.clock,
    () => undefined,
  );
  readonly dailyLabelId = this.mailbox.labels.create('Triage/Daily').id;
  readonly weeklyLabelId = this.mailbox.labels.create('Triage/Weekly').id;
  private cursor = this.mailbox.state.historyId;
  message: MessageRecord;

  /** The message has arrived, and the server has read it. */
  static async create(
    intray: Intray,
    {arrivedInInbox = true} = {},
  ): Promise<JudgeFixture> {
    const fixture = new JudgeFixture();
    fixture.changeTimezone('UTC');
    const {id} = await fixture.mailbox.deliverMessage({
      labelIds: arrivedInInbox ? ['INBOX', 'UNREAD'] : ['UNREAD'],
    });
    const receivedMs = fixture.timeMs;
    fixture.message = {id, intray, receivedMs, arrivedInInbox, actions: []};
    fixture.user.messages.push(fixture.message);
    fixture.readHistory();
    fixture.logCall({method: 'messages.get', query: {format: 'metadata'}});
    return fixture;
  }

  /** The server has held the message for Daily, and has read its own write. */
  static async createHeld(): Promise<JudgeFixture> {
    const fixture = await JudgeFixture.create('daily');
    fixture.writeLabels({...REMOVE_INBOX, add: [fixture.dailyLabelId]});
    fixture.readHistory();
    return fixture;
  }

  createInterval(): Interval {
    return {startMs: ++this.timeMs, endMs: ++this.timeMs};
  }

  advanceTime(durationMs: number): void {
    this.timeMs += durationMs;
  }

  changeTimezone(timezone: string): void {
    this.user.scheduleChanges.push({
      ...this.createInterval(),
      schedule: {...DEFAULT_SETUP, extraDailyReleaseTimes: [], timezone},
    });
  }

  /** The server commits what it read. */
  readHistory(status: 200 | 404 = 200): void {
    const query = {startHistoryId: String(this.cursor)};
    this.logCall({method: 'history.list', messageIds: [], query, status});
    this.cursor = this.mailbox.state.historyId;
  }

  /** A null `status` is a write that takes effect without a response. */
  writeLabels(update: LabelUpdate, status: number | null = 200): void {
    const body = {addLabelIds: update.add, removeLabelIds: update.remove};
    this.logCall({method: 'messages.modify', body, status});
    if (status === 200 || status === null) {
      this.mailbox.modifyLabels(this.message.id, update, 'client');
    }
  }

  actInGmail(kind: MessageAction['kind'], update: LabelUpdate): void {
    this.mailbox.modifyLabels(this.message.id, update);
    this.recordAction(kind, 'gmail');
  }

  recordAction(
    kind: MessageAction['kind'],
    source: MessageAction['source'],
  ): void {
    const {historyId} = this.mailbox.state;
    this.message.actions.push({
      ...this.createInterval(),
      kind,
      source,
      historyId,
    });
  }

  sendPush(collapseId: string, data: Record<string, unknown>): void {
    this.expo.acceptMessage({to: 'token', collapseId, data});
  }

  listFindingKinds(): Finding['kind'][] {
    const {mailbox, user, timeline, timeMs} = this;
    return judgeAccount(
      new Evidence(mailbox, this.expo.getPushes(), user, timeline, timeMs),
    ).map(finding => finding.kind);
  }

  private logCall(call: Partial<GmailCall> & Pick<GmailCall, 'method'>): void {
    this.mailbox.calls.push({
      actor: 'client',
      at: this.clock.now(),
      messageIds: [this.message.id],
      query: {},
      body: undefined,
      quotaUnits: 0,
      status: 200,
      ...call,
    });
  }
}
