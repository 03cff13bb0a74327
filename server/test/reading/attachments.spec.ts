import {randomBytes} from 'node:crypto';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import type {MessageDetailDto} from '../../src/reading/reading.dto.js';
import {
  type TestServer,
  requireSuccess,
  startTestServer,
} from '../support/index.js';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({environment: {PROVIDER_TIMEOUT_MS: '30000'}});
});
afterAll(() => server.close());

async function deliverAttachment(filename: string, content: Buffer) {
  const account = await server.createTestAccount();
  const {id} = await account.deliverMessage({
    attachments: [{filename, content, contentType: 'application/pdf'}],
  });
  return {
    getMessage: () =>
      requireSuccess(account.api.get<MessageDetailDto>(`/messages/${id}`)),
    downloadAttachment: (index: number) =>
      fetch(`${server.url}/messages/${id}/attachments/${index}`, {
        headers: {authorization: `Bearer ${account.api.sessionToken}`},
      }),
  };
}

describe('attachments', () => {
  it('lists the name, type and size', async () => {
    const {getMessage} = await deliverAttachment(
      'Lease 2027.pdf',
      Buffer.alloc(184),
    );

    expect((await getMessage()).attachments).toEqual([
      {
        index: 0,
        fileName: 'Lease 2027.pdf',
        mimeType: 'application/pdf',
        byteCount: 184,
      },
    ]);
  });

  it.each([
    ['../../lease.pdf', 'lease.pdf'],
    ['C:\\Users\\ana\\lease.pdf', 'lease.pdf'],
    ['Invoice 01/2027.pdf', 'Invoice 01-2027.pdf'],
    ['..', 'attachment-1.pdf'],
    ['lease\u202efdp.exe', 'leasefdp.exe'],
    ['契約書.pdf', '契約書.pdf'],
  ])('reduces the name %j to %j', async (filename, expectedFileName) => {
    const {getMessage} = await deliverAttachment(filename, Buffer.alloc(1));

    expect((await getMessage()).attachments).toMatchObject([
      {fileName: expectedFileName},
    ]);
  });

  it.each([100, 25_000_000])(
    'downloads %i bytes intact',
    async byteCount => {
      const content = randomBytes(byteCount);
      const {downloadAttachment} = await deliverAttachment('scan.pdf', content);

      const response = await downloadAttachment(0);

      expect(content.equals(await response.bytes())).toBe(true);
    },
    90_000,
  );

  it('answers 404 for an index that the message lacks', async () => {
    const {downloadAttachment} = await deliverAttachment(
      'scan.pdf',
      Buffer.alloc(1),
    );

    expect((await downloadAttachment(1)).status).toBe(404);
  });
});
