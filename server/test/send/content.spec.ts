import {randomBytes} from 'node:crypto';
import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import type {ContactListDto} from '../../src/send/send.dto.js';
import {
  type TestAccount,
  type TestServer,
  startTestServer,
} from '../support/index.js';
import {countSentMessages, postSend, sendAndParse} from './support.js';

const ALIAS_ADDRESS = 'sam@work.test';

let server: TestServer;
let account: TestAccount;

beforeAll(async () => {
  server = await startTestServer({environment: {PROVIDER_TIMEOUT_MS: '30000'}});
});
afterAll(() => server.close());
beforeEach(async () => {
  account = await server.createTestAccount({
    aliasAddresses: [ALIAS_ADDRESS],
    timezone: 'Asia/Tokyo',
  });
});

describe('a new message', () => {
  it('has the recipients, subject and body', async () => {
    const mail = await sendAndParse(account, {
      to: ['José <jose@team.test>; bo@team.test'],
      cc: ['cy@team.test', 'BO@team.test'],
      subject: 'Café ☕',
      body: '明日\nSee you',
    });

    expect(mail).toMatchObject({
      from: {value: [{address: account.emailAddress}]},
      to: {
        value: [
          {name: 'José', address: 'jose@team.test'},
          {address: 'bo@team.test'},
        ],
      },
      cc: {value: [{address: 'cy@team.test'}]},
      subject: 'Café ☕',
      text: '明日\nSee you',
    });
  });

  it('keeps what follows a line break in the subject as text', async () => {
    const mail = await sendAndParse(account, {
      subject: 'Lunch\r\nBcc: eve@other.test',
    });

    expect([mail.subject, mail.bcc]).toEqual([
      'Lunch Bcc: eve@other.test',
      undefined,
    ]);
  });

  it('keeps markup in the body as text', async () => {
    const {html} = await sendAndParse(account, {body: '<b>bold</b>'});

    expect(html).toContain('&lt;b&gt;bold&lt;/b&gt;');
  });

  it.each([
    ['to', [], 'Add someone to send this to'],
    ['to', ['ana@team.test', 'bo@'], '“bo@” isn’t an email address'],
    [
      'to',
      ['ana@team.test\r\nBcc: eve@other.test'],
      '“Bcc:” isn’t an email address',
    ],
    ['cc', ['bo'], '“bo” isn’t an email address'],
  ])('is refused when %s is %j', async (fieldName, entries, expectedError) => {
    const response = await postSend(account, {[fieldName]: entries});

    expect(response).toMatchObject({
      status: 400,
      body: {fieldErrors: {[fieldName]: expectedError}},
    });
    expect(countSentMessages(account)).toBe(0);
  });

  it('is refused above 500 recipients', async () => {
    const cc = Array.from(
      {length: 500},
      (_value, index) => `user${index}@team.test`,
    );

    expect(await postSend(account, {cc})).toMatchObject({
      status: 400,
      body: {fieldErrors: {to: 'An email can go to at most 500 people'}},
    });
  });

  it('is refused above 20 sends in a minute', async () => {
    await Promise.all(Array.from({length: 20}, () => postSend(account)));

    expect(await postSend(account)).toMatchObject({
      status: 429,
      body: {code: 'rate_limited'},
    });
    expect(countSentMessages(account)).toBe(20);
  });
});

describe('a reply', () => {
  it("continues the parent's thread and references", async () => {
    const parent = await account.deliverMessage({
      subject: 'Lunch',
      messageId: '<b@team.test>',
      references: '<a@team.test>',
    });

    const mail = await sendAndParse(account, {
      subject: 'Re: Lunch',
      replyToMessageId: parent.id,
    });

    expect(mail).toMatchObject({
      inReplyTo: '<b@team.test>',
      references: ['<a@team.test>', '<b@team.test>'],
      threadId: parent.threadId,
    });
  });

  it("quotes the parent, dated in the account's timezone", async () => {
    const {id} = await account.deliverMessage({
      from: 'Ana <ana@team.test>',
      text: 'Lunch?\n> Hungry',
    });

    const {text} = await sendAndParse(account, {
      body: 'Yes',
      replyToMessageId: id,
    });

    expect(text).toMatch(
      /^Yes\n\nOn Mon, .+ at 19:\d\d, Ana <ana@team.test> wrote:\n> Lunch\?\n> > Hungry/,
    );
  });

  it.each([
    {to: 'Sam@Work.test'},
    {to: 'sam+shop@work.test'},
    {to: 'bo@team.test', cc: ALIAS_ADDRESS},
    {to: 'list@team.test', headers: {'Delivered-To': ALIAS_ADDRESS}},
  ])('comes from the alias in %j', async headers => {
    const {id} = await account.deliverMessage(headers);

    const {from} = await sendAndParse(account, {replyToMessageId: id});

    expect(from?.value).toMatchObject([{address: ALIAS_ADDRESS}]);
  });

  it("is refused for another account's message", async () => {
    const {id} = await account.deliverMessage();
    const otherAccount = await server.createTestAccount();

    expect((await postSend(otherAccount, {replyToMessageId: id})).status).toBe(
      404,
    );
  });
});

describe('a forward', () => {
  it('has the original headers, formatting and inline images', async () => {
    const {id} = await account.deliverMessage({
      from: 'Bo <bo@team.test>',
      html: '<b>Plan</b><img src="cid:plan">',
      attachments: [{filename: 'plan.png', cid: 'plan', content: 'png'}],
    });

    const {text, html} = await sendAndParse(account, {forwardMessageId: id});

    expect(text).toContain('From: Bo <bo@team.test>');
    expect(html).toContain('<b>Plan</b><img src="data:image/png;base64,cG5n">');
  });

  it.each([100, 6_000_000])(
    'carries an attachment of %i bytes',
    async byteCount => {
      const content = randomBytes(byteCount);
      const {id} = await account.deliverMessage({
        attachments: [{filename: 'Lease 2027.pdf', content}],
      });

      const {attachments} = await sendAndParse(account, {forwardMessageId: id});

      expect(
        attachments.map(attachment => [
          attachment.filename,
          attachment.content.equals(content),
        ]),
      ).toEqual([['Lease 2027.pdf', true]]);
    },
    60_000,
  );
});

describe('GET /contacts', () => {
  async function listAddresses(): Promise<string[]> {
    const {body} = await account.api.get<ContactListDto>('/contacts');
    return body.items.map(({address}) => address);
  }

  it('lists people the user wrote to before senders, each once', async () => {
    await postSend(account, {to: ['ana@team.test']});
    await account.deliverMessage({from: 'ana@team.test'});
    await account.deliverMessage({from: 'bo@team.test'});

    expect(await listAddresses()).toEqual(['ana@team.test', 'bo@team.test']);
  });

  it('omits no-reply senders', async () => {
    await account.deliverMessage({from: 'no-reply@shop.test'});

    expect(await listAddresses()).toEqual([]);
  });
});
