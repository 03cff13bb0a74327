import {
  type Infer,
  array,
  enums,
  is,
  literal,
  string,
  type,
  union,
} from 'superstruct';

const pushDataSchema = union([
  type({kind: literal('message'), messageId: string()}),
  type({kind: literal('summary'), messageIds: array(string())}),
  type({kind: literal('release'), intray: enums(['daily', 'weekly'])}),
  type({kind: literal('badge'), clearedMessageIds: array(string())}),
  type({kind: literal('reconnect')}),
  type({kind: literal('expiryWarning')}),
]);

/** The `data` of a push, as written by the server's push-content.ts. */
export type PushData = Infer<typeof pushDataSchema>;

/** Returns undefined for a push that this version of the app does not know. */
export const parsePushData = (data: unknown) =>
  is(data, pushDataSchema) ? data : undefined;

export const getAnnouncedMessageIds = (data: PushData): string[] => {
  if (data.kind === 'message') return [data.messageId];
  return data.kind === 'summary' ? data.messageIds : [];
};
