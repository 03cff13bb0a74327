import type {Actor} from './mailbox-state.js';

const READ_METHOD_NAMES = [
  'getProfile',
  'history.list',
  'messages.list',
  'messages.get',
  'attachments.get',
  'threads.get',
  'labels.list',
  'labels.get',
  'sendAs.list',
] as const;

const WRITE_METHOD_NAMES = [
  'messages.modify',
  'messages.batchModify',
  'messages.trash',
  'messages.untrash',
  'messages.delete',
  'messages.send',
  'threads.modify',
  'labels.create',
  'labels.delete',
  'watch',
  'stop',
] as const;

export const GMAIL_METHOD_NAMES = [
  ...READ_METHOD_NAMES,
  ...WRITE_METHOD_NAMES,
] as const;

export type GmailMethodName = (typeof GMAIL_METHOD_NAMES)[number];

/** An entry of a mailbox's call log. */
export interface GmailCall {
  method: GmailMethodName;
  actor: Actor;
  at: Date;
  messageIds: string[];
  query: Record<string, unknown>;
  body: unknown;
  quotaUnits: number;
  /** Null until a response is sent, and forever when none is. */
  status: number | null;
}

export function isWriteMethod(method: GmailMethodName): boolean {
  return WRITE_METHOD_NAMES.some(name => name === method);
}
