import {z} from 'zod';

import type {FakeMailbox} from '../fake-mailbox.js';
import type {FaultKind} from '../fault-injector.js';
import type {GmailCall, GmailMethodName} from '../gmail-call.js';

export interface MethodContext extends GmailCall {
  mailbox: FakeMailbox;
  /** The `:id` path parameter; empty when the path has none. */
  id: string;
  attachmentId?: string;
  faultKind?: FaultKind;
}

export interface GmailMethod {
  name: GmailMethodName;
  httpMethod: 'get' | 'post' | 'delete';
  path: string;
  quotaUnits: number | ((query: GmailCall['query']) => number);
  /** Returns the response body, or undefined for 204. */
  execute(context: MethodContext): unknown;
}

const MAX_PAGE_SIZE = 500;

export const repeatedParameterSchema = z
  .union([z.string().transform(value => [value]), z.array(z.string())])
  .default([]);

export const pageQuerySchema = z.object({
  maxResults: z.coerce
    .number()
    .int()
    .positive()
    .default(100)
    .transform(size => Math.min(size, MAX_PAGE_SIZE)),
  pageToken: z.string().optional(),
});
