import type {gmail_v1} from '@googleapis/gmail';
import {escape} from 'es-toolkit';
import type {Attachment} from 'mailparser';

import type {StoredMessage} from './mailbox-state.js';
import {findHeader, parseMime} from './mime.js';

type MessagePart = gmail_v1.Schema$MessagePart;

export interface FormatOptions {
  format: 'minimal' | 'metadata' | 'full' | 'raw';
  metadataHeaders: string[];
}

const SNIPPET_LENGTH = 200;

/** Google's JSON omits an empty repeated field. */
export function omitIfEmpty<Item>(items: Item[]): Item[] | undefined {
  return items.length > 0 ? items : undefined;
}

export function encodeBody(content: Buffer): gmail_v1.Schema$MessagePartBody {
  return {size: content.length, data: content.toString('base64url')};
}

export function getAttachmentId(attachmentIndex: number): string {
  return `attachment-${attachmentIndex}`;
}

function buildTextParts(
  mimeType: string,
  text: string | false | undefined,
): MessagePart[] {
  return text
    ? [{mimeType, filename: '', body: encodeBody(Buffer.from(text))}]
    : [];
}

function buildAttachmentPart(
  attachment: Attachment,
  index: number,
): MessagePart {
  return {
    mimeType: attachment.contentType,
    filename: attachment.filename ?? '',
    headers: attachment.contentId
      ? [{name: 'Content-ID', value: attachment.contentId}]
      : [],
    body: {attachmentId: getAttachmentId(index), size: attachment.size},
  };
}

function groupParts(mimeType: string, parts: MessagePart[]): MessagePart[] {
  return parts.length > 1
    ? [{mimeType, filename: '', body: {size: 0}, parts}]
    : parts;
}

/** The part tree is normalised to the alternative bodies followed by the attachments. */
async function buildFullPayload(message: StoredMessage): Promise<MessagePart> {
  const mail = await parseMime(message.raw);
  const bodyParts = [
    ...buildTextParts('text/plain', mail.text),
    ...buildTextParts('text/html', mail.html),
  ];
  const [rootPart] = groupParts('multipart/mixed', [
    ...groupParts('multipart/alternative', bodyParts),
    ...mail.attachments.map(buildAttachmentPart),
  ]);
  return {
    mimeType: 'text/plain',
    body: {size: 0},
    ...rootPart,
    headers: message.headers,
  };
}

function buildMetadataPayload(
  {headers}: StoredMessage,
  metadataHeaders: string[],
): MessagePart {
  const requestedNames = new Set(
    metadataHeaders.map(name => name.toLowerCase()),
  );
  return {
    mimeType:
      findHeader(headers, 'Content-Type')?.split(';')[0]?.toLowerCase() ??
      'text/plain',
    headers: omitIfEmpty(
      headers.filter(
        ({name}) =>
          requestedNames.size === 0 || requestedNames.has(name.toLowerCase()),
      ),
    ),
  };
}

export async function buildMessageResource(
  message: StoredMessage,
  {format, metadataHeaders}: FormatOptions,
): Promise<gmail_v1.Schema$Message> {
  const resource = {
    id: message.id,
    threadId: message.threadId,
    labelIds: omitIfEmpty(message.labelIds),
    snippet: escape(message.bodyText.slice(0, SNIPPET_LENGTH).toWellFormed()),
    historyId: String(message.historyId),
    internalDate: String(message.receivedAt.getTime()),
    sizeEstimate: message.raw.length,
  };
  switch (format) {
    case 'minimal':
      return resource;
    case 'metadata':
      return {
        ...resource,
        payload: buildMetadataPayload(message, metadataHeaders),
      };
    case 'full':
      return {...resource, payload: await buildFullPayload(message)};
    case 'raw':
      return {...resource, raw: message.raw.toString('base64url')};
  }
}
