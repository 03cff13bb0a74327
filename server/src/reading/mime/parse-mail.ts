// The entry point of the parser threads. Node loads it and its imports without
// a compiler in tests and development, hence the `.ts` import suffix.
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
export const MAX_HTML_BYTES = 5 * 1024 * 1024;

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
  const attachments = mail.attachments.map((part, index) =>
    mapAttachment(part, index, unsafeHtml),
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
    text: mail.text?.trim() ?? '',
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

function mapAttachment(
  {filename = '', contentType, content, cid}: Attachment,
  index: number,
  html: string,
): MailAttachment {
  // Format characters such as U+202E would disguise the file extension.
  const baseName = filename
    .replace(/^.*[/\\]/s, '')
    .replace(/\p{Bidi_Control}/gu, '');
  return {
    index,
    fileName:
      sanitizeFileName(baseName) ||
      `attachment-${index + 1}.${libmime.detectExtension(contentType)}`,
    mimeType: /^[\w.+-]+\/[\w.+-]+$/.test(contentType)
      ? contentType
      : 'application/octet-stream',
    content,
    contentId: cid && html.includes(`cid:${cid}`) ? cid : undefined,
  };
}
