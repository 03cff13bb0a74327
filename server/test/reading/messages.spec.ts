import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import type {
  ConversationDto,
  MessageContentDto,
  MessageDetailDto,
} from '../../src/reading/reading.dto.js';
import {
  type MessageInput,
  type TestAccount,
  type TestServer,
  requireSuccess,
  startTestServer,
} from '../support/index.js';

let server: TestServer;
let account: TestAccount;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  account = await server.createTestAccount();
});

async function openMessage(input: MessageInput): Promise<MessageDetailDto> {
  const {id} = await account.deliverMessage(input);
  return requireSuccess(account.api.get<MessageDetailDto>(`/messages/${id}`));
}

describe('GET /messages/:id', () => {
  it('returns the row with its headers, body and reply recipients', async () => {
    const message = await openMessage({
      from: 'Ana Lima <ana@team.test>',
      cc: 'Bo <bo@team.test>',
      subject: 'Lease',
      html: '<p>Please <b>sign</b></p><script>alert(1)</script>',
    });

    expect(message).toMatchObject({
      subject: 'Lease',
      from: {name: 'Ana Lima', address: 'ana@team.test'},
      cc: [{name: 'Bo', address: 'bo@team.test'}],
      html: expect.stringContaining('<p>Please <b>sign</b></p>'),
      text: 'Please sign',
      replyToAddresses: ['ana@team.test'],
      replyAllCcAddresses: ['bo@team.test'],
    });
    expect(message.html).not.toContain('script');
  });

  it("links to the message in the account's Gmail", async () => {
    const {id, webUrl} = await openMessage({});

    const {searchParams, hash} = new URL(webUrl);
    expect([searchParams.get('authuser'), hash]).toEqual([
      account.emailAddress,
      `#all/${id}`,
    ]);
  });

  it('shows markup in plain mail as text', async () => {
    const {html} = await openMessage({text: 'Use <b> & <i>'});

    expect(html).toContain('Use &lt;b&gt; &amp; &lt;i&gt;');
  });

  it('returns text to quote for HTML mail with an attachment', async () => {
    const {text} = await openMessage({
      html: '<p>Please sign</p>',
      attachments: [{filename: 'lease.txt', content: 'Rent'}],
    });

    expect(text).toBe('Please sign');
  });

  it('decodes an ISO-2022-JP body', async () => {
    const {html} = await openMessage({
      raw: Buffer.from(
        'From: kenji@team.test\r\nContent-Type: text/plain; charset=ISO-2022-JP\r\n\r\n\x1b$B$3$s$K$A$O\x1b(B',
      ),
    });

    expect(html).toContain('こんにちは');
  });

  it('embeds an inline image instead of listing it', async () => {
    const message = await openMessage({
      html: '<img src="cid:logo@team.test">',
      attachments: [
        {filename: 'logo.png', cid: 'logo@team.test', content: 'png'},
      ],
    });

    expect(message).toMatchObject({
      html: '<img src="data:image/png;base64,cG5n" />',
      attachments: [],
    });
  });

  it("lists an invitation's event once", async () => {
    const {attachments} = await openMessage({
      icalEvent: 'BEGIN:VCALENDAR\r\nEND:VCALENDAR',
    });

    expect(attachments).toMatchObject([{fileName: 'invite.ics'}]);
  });

  it('omits HTML above 5 MB and still lists the attachments', async () => {
    const message = await openMessage({
      html: `<p>${'0123456789 abcdefghi\n'.repeat(260_000)}</p>`,
      text: 'Report',
      attachments: [{filename: 'report.txt', content: 'Total'}],
    });

    expect(message).toMatchObject({
      html: null,
      attachments: [{fileName: 'report.txt'}],
    });
  }, 60_000);

  it('leaves the message unread', async () => {
    const {id} = await openMessage({});
    await account.sync();

    expect(account.mailbox.getLabelNames(id)).toContain('UNREAD');
  });

  it('reports a message that was deleted in Gmail', async () => {
    const {id} = await account.deliverMessage();
    account.mailbox.faults.inject({kind: 'notificationDropped'});
    account.mailbox.deleteMessage(id);

    expect(await account.api.get(`/messages/${id}`)).toMatchObject({
      status: 404,
      body: {code: 'message_deleted'},
    });
  });

  it.each(['', '/content', '/conversation', '/attachments/0'])(
    "answers 404 at /messages/:id%s for another account's id",
    async suffix => {
      const {id} = await account.deliverMessage({
        attachments: [{filename: 'a.txt', content: 'Private'}],
      });
      const otherAccount = await server.createTestAccount();

      expect(
        (await otherAccount.api.get(`/messages/${id}${suffix}`)).status,
      ).toBe(404);
    },
  );
});

describe('GET /messages/:id/conversation', () => {
  async function listEarlierMessages(id: string) {
    const {items} = await requireSuccess(
      account.api.get<ConversationDto>(`/messages/${id}/conversation`),
    );
    return items;
  }

  it("lists earlier messages oldest first, the user's own included", async () => {
    const {threadId} = await account.deliverMessage({text: 'First'});
    await account.deliverMessage({
      threadId,
      text: 'Second',
      from: account.emailAddress,
      labelIds: ['SENT'],
    });
    const {id} = await account.deliverMessage({threadId, text: 'Third'});
    await account.deliverMessage({threadId, text: 'Fourth'});

    expect(await listEarlierMessages(id)).toMatchObject([
      {snippet: 'First', isFromUser: false},
      {snippet: 'Second', isFromUser: true},
    ]);
  });

  it.each(['DRAFT', 'TRASH'])('omits a message labelled %s', async labelId => {
    const {threadId} = await account.deliverMessage({labelIds: [labelId]});
    const {id} = await account.deliverMessage({threadId});

    expect(await listEarlierMessages(id)).toEqual([]);
  });
});

describe('GET /messages/:id/content', () => {
  it('returns the body of a message that the user sent', async () => {
    const {id} = await account.deliverMessage({
      text: 'My question',
      from: account.emailAddress,
      labelIds: ['SENT'],
    });

    const {body} = await account.api.get<MessageContentDto>(
      `/messages/${id}/content`,
    );

    expect(body.html).toContain('My question');
  });
});
