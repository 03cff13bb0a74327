import {type ParsedMail, simpleParser} from 'mailparser';
import {randomUUID} from 'node:crypto';
import type {z} from 'zod';

import type {MessageReference} from '../../src/gmail/gmail.types.js';
import type {sendRequestSchema} from '../../src/send/send.dto.js';
import type {TestAccount} from '../support/index.js';

type SendFields = Partial<z.input<typeof sendRequestSchema>>;

export function postSend(
  account: TestAccount,
  fields: SendFields = {},
  idempotencyKey: string = randomUUID(),
) {
  return account.api.post<MessageReference>(
    '/send',
    {to: ['ana@team.test'], subject: 'Lunch', body: 'Noon works.', ...fields},
    {'Idempotency-Key': idempotencyKey},
  );
}

export function countSentMessages(account: TestAccount): number {
  return account.mailbox.listMessages('SENT').length;
}

/** Sends a message and parses what arrived in Gmail. */
export async function sendAndParse(
  account: TestAccount,
  fields: SendFields,
): Promise<ParsedMail & {threadId: string}> {
  const {body} = await postSend(account, fields);
  const {raw, threadId} = account.mailbox.getMessage(body.id);
  return {...(await simpleParser(raw)), threadId};
}
