import type {ExpoPushMessage} from 'expo-server-sdk';
import {randomUUID} from 'node:crypto';

import type {Clock} from '../../../src/config/clock.js';

export type PushMessage = Omit<ExpoPushMessage, 'to'> & {to: string};
export type ReceivedPush = PushMessage & {receivedAt: Date};

type PushErrorCode =
  | 'DeviceNotRegistered'
  | 'MessageTooBig'
  | 'MessageRateExceeded'
  | 'InvalidCredentials'
  | 'MismatchSenderId';
export type RequestErrorKind =
  'rateLimited' | 'serverError' | 'timeout' | 'responseDropped';

export type ExpoFault = {pushToken: string; count?: number} & (
  | {stage: 'request'; error: RequestErrorKind}
  | {stage: 'ticket' | 'receipt'; error: PushErrorCode}
);

type PushError = {
  status: 'error';
  message: string;
  details: {error: string; expoPushToken: string};
};
type PushTicket = {status: 'ok'; id: string} | PushError;
type PushReceipt = {status: 'ok'} | PushError;

const MAX_MESSAGE_BYTES = 4096;
const RECEIPT_RETENTION_MS = 24 * 60 * 60 * 1000;

function buildPushError(error: string, pushToken: string): PushError {
  return {
    status: 'error',
    message: `${error} for "${pushToken}"`,
    details: {error, expoPushToken: pushToken},
  };
}

export class FakeExpo {
  private readonly pushesByToken = new Map<string, ReceivedPush[]>();
  private readonly receipts = new Map<
    string,
    {receipt: PushReceipt; createdAt: Date}
  >();
  private readonly faults = new Set<ExpoFault & {count: number}>();

  constructor(private readonly clock: Clock) {}

  /** The accepted messages of one token, or of all tokens, oldest first. */
  getPushes(pushToken?: string): ReceivedPush[] {
    const pushes =
      pushToken === undefined
        ? [...this.pushesByToken.values()].flat()
        : (this.pushesByToken.get(pushToken) ?? []);
    return pushes.toSorted(
      (first, second) =>
        first.receivedAt.getTime() - second.receivedAt.getTime(),
    );
  }

  /** Affects the next `count` pushes to `pushToken`, so inject a receipt fault before the push is sent. */
  injectFault(fault: ExpoFault): void {
    this.faults.add({...fault, count: fault.count ?? 1});
  }

  clearFaults(): void {
    this.faults.clear();
  }

  consumeFault(
    stage: ExpoFault['stage'],
    pushTokens: string[],
  ): ExpoFault['error'] | undefined {
    const fault = [...this.faults].find(
      candidate =>
        candidate.stage === stage && pushTokens.includes(candidate.pushToken),
    );
    if (fault && --fault.count === 0) {
      this.faults.delete(fault);
    }
    return fault?.error;
  }

  acceptMessage(message: PushMessage): PushTicket {
    const isTooBig =
      Buffer.byteLength(JSON.stringify(message)) > MAX_MESSAGE_BYTES;
    const ticketError = isTooBig
      ? 'MessageTooBig'
      : this.consumeFault('ticket', [message.to]);
    if (ticketError) {
      return buildPushError(ticketError, message.to);
    }
    const receivedAt = this.clock.now();
    const pushes = this.pushesByToken.get(message.to) ?? [];
    pushes.push({...message, receivedAt});
    this.pushesByToken.set(message.to, pushes);

    const id = randomUUID();
    const receiptError = this.consumeFault('receipt', [message.to]);
    this.receipts.set(id, {
      receipt: receiptError
        ? buildPushError(receiptError, message.to)
        : {status: 'ok'},
      createdAt: receivedAt,
    });
    return {status: 'ok', id};
  }

  /** Unknown and expired receipts are omitted. */
  getReceipts(ticketIds: string[]): Record<string, PushReceipt> {
    const oldestTimeMs = this.clock.now().getTime() - RECEIPT_RETENTION_MS;
    return Object.fromEntries(
      ticketIds.flatMap(id => {
        const entry = this.receipts.get(id);
        return entry && entry.createdAt.getTime() >= oldestTimeMs
          ? [[id, entry.receipt]]
          : [];
      }),
    );
  }
}
