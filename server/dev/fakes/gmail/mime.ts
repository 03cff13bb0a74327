import {decodeHTML} from 'entities';
import libmime from 'libmime';
import {
  type AddressObject,
  type HeaderValue,
  type ParsedMail,
  simpleParser,
} from 'mailparser';
import sanitizeHtml from 'sanitize-html';

import type {MessageHeader, StoredMessage} from './mailbox-state.js';

const MAX_BODY_TEXT_LENGTH = 10_000;

export function parseMime(raw: Buffer): Promise<ParsedMail> {
  return simpleParser(raw, {
    skipHtmlToText: true,
    skipTextToHtml: true,
    keepCidLinks: true,
  });
}

export function findHeader(
  headers: MessageHeader[],
  name: string,
): string | undefined {
  return headers.find(
    header => header.name.toLowerCase() === name.toLowerCase(),
  )?.value;
}

function isAddressList(value: HeaderValue | undefined): value is AddressObject {
  return typeof value === 'object' && 'text' in value;
}

function decodeHeaders(mail: ParsedMail): MessageHeader[] {
  return mail.headerLines.map(({key, line}) => {
    const name = line.slice(0, line.indexOf(':')).trim();
    const {value} = libmime.decodeHeader(
      Buffer.from(line, 'latin1').toString(),
    );
    const parsedValue = mail.headers.get(key);
    // A decoded display name can contain a comma, so it needs the quoting of the address parser.
    const hasEncodedAddress =
      value.includes('=?') && isAddressList(parsedValue);
    return {
      name,
      value: hasEncodedAddress ? parsedValue.text : libmime.decodeWords(value),
    };
  });
}

function convertHtmlToText(html: string): string {
  const spacedHtml = html.replaceAll(/<(?:br|div|h\d|li|p|td)\b/gi, ' $&');
  return decodeHTML(
    sanitizeHtml(spacedHtml, {
      allowedTags: [],
      nonTextTags: ['script', 'style', 'title'],
    }),
  );
}

/** Extracts what Gmail derives from a message on receipt. */
export async function indexRawMessage(
  raw: Buffer,
): Promise<Pick<StoredMessage, 'raw' | 'headers' | 'bodyText'>> {
  const mail = await parseMime(raw);
  const text = mail.text?.trim() || convertHtmlToText(mail.html || '');
  return {
    raw,
    headers: decodeHeaders(mail),
    bodyText: text
      .replaceAll(/\s+/g, ' ')
      .trim()
      .slice(0, MAX_BODY_TEXT_LENGTH),
  };
}

export function replaceMessageIdHeader(
  raw: Buffer,
  messageIdHeader: string,
): Buffer {
  const text = raw.toString('latin1');
  const headerLength = /\n\r?\n|$/.exec(text)?.index ?? text.length;
  const otherHeaders = text
    .slice(0, headerLength + 1)
    .replace(/^message-id:.*\r?\n(?:[ \t].*\r?\n)*/im, '');
  return Buffer.from(
    `Message-ID: ${messageIdHeader}\r\n${otherHeaders}${text.slice(headerLength + 1)}`,
    'latin1',
  );
}

/** The Message-ID values that a message replies to. */
export function listReferencedIds(headers: MessageHeader[]): string[] {
  return ['In-Reply-To', 'References'].flatMap(
    name => findHeader(headers, name)?.match(/<[^>]+>/g) ?? [],
  );
}

export function getBaseSubject(headers: MessageHeader[]): string {
  return (findHeader(headers, 'Subject') ?? '')
    .replace(/^(?:\s*(?:re|fwd?):)+/i, '')
    .trim();
}
