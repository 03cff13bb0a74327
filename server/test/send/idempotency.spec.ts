import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import type {FaultKind} from '../../dev/fakes/gmail/fault-injector.js';
import type {SendStatusDto} from '../../src/send/send.dto.js';
import {
  type TestAccount,
  type TestServer,
  startTestServer,
} from '../support/index.js';
import {countSentMessages, postSend} from './support.js';

const KEY = 'draft-1';
const UNCONFIRMED_RESPONSE = {status: 409, body: {code: 'send_unconfirmed'}};

let server: TestServer;
let account: TestAccount;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  account = await server.createTestAccount();
});

const sendDraft = () => postSend(account, {}, KEY);

function injectSendFault(kind: FaultKind): void {
  account.mailbox.faults.inject({kind, method: 'messages.send'});
}

async function getSendStatus(): Promise<string> {
  const {body} = await account.api.get<SendStatusDto>(`/send/${KEY}`);
  return body.status;
}

describe('a repeated Idempotency-Key', () => {
  it('returns the first result and sends once', async () => {
    const firstResponse = await sendDraft();

    expect(await sendDraft()).toMatchObject({
      status: 201,
      body: firstResponse.body,
    });
    expect(countSentMessages(account)).toBe(1);
  });

  it('sends once when the requests are concurrent', async () => {
    await Promise.all([sendDraft(), sendDraft(), sendDraft()]);

    expect(countSentMessages(account)).toBe(1);
  });

  it('is refused for different content', async () => {
    await sendDraft();

    expect(await postSend(account, {body: 'Edited'}, KEY)).toMatchObject({
      status: 422,
      body: {code: 'idempotency_key_reused'},
    });
  });

  it('does not affect another account', async () => {
    const otherAccount = await server.createTestAccount();
    await sendDraft();

    await postSend(otherAccount, {}, KEY);

    expect(countSentMessages(otherAccount)).toBe(1);
  });

  it('sends after Gmail refused the first attempt', async () => {
    injectSendFault('rateLimited');
    await sendDraft();
    expect(await getSendStatus()).toBe('notSent');

    await sendDraft();

    expect(countSentMessages(account)).toBe(1);
  });

  it('sends after an outage that began before the first attempt', async () => {
    account.mailbox.faults.inject({kind: 'serverError', count: 10});
    expect((await sendDraft()).status).toBe(503);
    account.mailbox.faults.clear();

    await sendDraft();

    expect(countSentMessages(account)).toBe(1);
  });
});

describe('an unknown outcome', () => {
  it('succeeds when the response was dropped but the message is in SENT', async () => {
    injectSendFault('responseDropped');

    expect((await sendDraft()).status).toBe(201);
    expect(countSentMessages(account)).toBe(1);
  });

  it('is never resent, although SENT is still empty', async () => {
    injectSendFault('writeDeferred');
    expect(await sendDraft()).toMatchObject(UNCONFIRMED_RESPONSE);

    expect(await sendDraft()).toMatchObject(UNCONFIRMED_RESPONSE);
    await account.mailbox.faults.applyDeferredWrites();

    expect(countSentMessages(account)).toBe(1);
  });

  it('becomes sent once the message appears in SENT', async () => {
    injectSendFault('writeDeferred');
    await sendDraft();
    expect(await getSendStatus()).toBe('unconfirmed');

    await account.mailbox.faults.applyDeferredWrites();

    expect(await getSendStatus()).toBe('sent');
  });

  it('is not confirmed by another message with the same content', async () => {
    injectSendFault('serverError');
    await sendDraft();

    await postSend(account);

    expect(await getSendStatus()).toBe('unconfirmed');
  });

  it('is not resent after a server restart', async () => {
    injectSendFault('serverError');
    await sendDraft();

    await server.stopApp();
    await server.startApp();

    expect(await sendDraft()).toMatchObject(UNCONFIRMED_RESPONSE);
    expect(countSentMessages(account)).toBe(0);
  });
});
