// The entry point of the parser threads. Node loads it and its imports without
// a compiler in tests and development, hence the `.ts` import suffix.
import {compile} from 'html-to-text';
import libmime from 'libmime';
import {
  type AddressObject,
  type Attachment,
  type HeaderLines,
  parseAddressHeader,
  simpleParser,
} from 'mailparser';
import sanitizeFileName from 'sanitize-filename';

import type {MailAddress} from '../../gmail/gmail.types.js';
import type {MailAttachment, ParsedMail} from './parsed-mail.js';
import {sanitizeBody} from './sanitize-body.ts';

export const PARSER_MODULE_PATH = import.meta.filename;
const MAX_HTML_BYTES = 5 * 1024 * 1024;

const convertHtmlToText = compile({
  wordwrap: false,
  limits: {maxDepth: 200},
  selectors: [{selector: 'img', format: 'skip'}],
});

export async function parseMail(raw: Uint8Array): Promise<ParsedMail> {
  const mail = await simpleParser(
    Buffer.from(raw.buffer, raw.byteOffset, raw.byteLength),
    {
      keepCidLinks: true,
      checksumAlgo: false,
      maxHtmlLengthToParse: MAX_HTML_BYTES,
    },
  );
  const unsafeHtml = mail.html || wrapPlainText(mail.textAsHtml);
  const attachments = removeDuplicateInvitation(mail.attachments).map(
    (part, index) => mapAttachment(part, index, unsafeHtml),
  );
  return {
    from: listAddresses(mail.from)[0] ?? {name: '', address: ''},
    replyTo: listAddresses(mail.replyTo),
    to: listAddresses(mail.to),
    cc: listAddresses(mail.cc),
    deliveredTo: listDeliveryAddresses(mail.headerLines),
    subject: mail.subject ?? '',
    messageIdHeader: mail.messageId,
    references: [mail.references ?? mail.inReplyTo ?? []].flat(),
    // mailparser yields no text for a multipart message whose only body is HTML.
    text:
      mail.text?.trim() ||
      convertHtmlToText(unsafeHtml.slice(0, MAX_HTML_BYTES)),
    unsafeHtml,
    body:
      Buffer.byteLength(unsafeHtml) > MAX_HTML_BYTES
        ? null
        : sanitizeBody(unsafeHtml, attachments),
    attachments,
  };
}

function wrapPlainText(textAsHtml: string | undefined): string {
  return textAsHtml
    ? `<div style="white-space:pre-wrap">${textAsHtml}</div>`
    : '';
}

function listAddresses(
  headers: AddressObject | AddressObject[] = [],
): MailAddress[] {
  return [headers]
    .flat()
    .flatMap(header => header.value)
    .flatMap(entry => entry.group ?? [entry])
    .flatMap(({name, address}) => (address ? [{name, address}] : []));
}

function listDeliveryAddresses(headerLines: HeaderLines): MailAddress[] {
  return headerLines
    .filter(({key}) => key === 'delivered-to')
    .flatMap(({line}) =>
      listAddresses(parseAddressHeader(libmime.decodeHeader(line).value)),
    );
}

/** An invitation carries its event twice: as an unnamed alternative and as a file. */
function removeDuplicateInvitation(parts: Attachment[]): Attachment[] {
  return parts.some(({filename}) => filename?.endsWith('.ics'))
    ? parts.filter(
        ({filename, contentType}) =>
          filename || contentType !== 'text/calendar',
      )
    : parts;
}

/** Drops the directories of a path, and characters such as U+202E that disguise an extension. */
function getPathSegment(fileName: string): string {
  const baseName = fileName.replace(/^(\.{0,2}|[a-z]:)[/\\](.*[/\\])?/is, '');
  return sanitizeFileName(
    baseName.replace(/[/\\]/g, '-').replace(/\p{Bidi_Control}/gu, ''),
  );
}

function mapAttachment(
  {filename = '', contentType, content, cid}: Attachment,
  index: number,
  html: string,
): MailAttachment {
  return {
    index,
    fileName:
      getPathSegment(filename) ||
      `attachment-${index + 1}.${libmime.detectExtension(contentType)}`,
    mimeType: /^[\w.+-]+\/[\w.+-]+$/.test(contentType)
      ? contentType
      : 'application/octet-stream',
    content,
    contentId: cid && html.includes(`cid:${cid}`) ? cid : undefined,
  };
}
