import {escapeUTF8} from 'entities';
import {compact} from 'es-toolkit';
import {DateTime} from 'luxon';
import {Readable} from 'node:stream';
import MailComposer, {
  type MailComposerOptions,
} from 'nodemailer/lib/mail-composer';

import type {MailAddress} from '../gmail/gmail.types.js';
import type {ParsedMail} from '../reading/mime/parsed-mail.js';
import {getQuotedText} from '../reading/reading.dto.js';
import type {SendRequest} from './send.dto.js';

export const SEND_ID_HEADER = 'X-Stillpost-Send-Id';

const ENCODING_CHUNK_BYTES = 256 * 1024;
const QUOTE_STYLE =
  'margin:0 0 0 4px;border-left:1px solid #ccc;padding-left:8px';

/** The message that is answered or forwarded. */
export interface OriginalMessage {
  mail: ParsedMail;
  threadId: string;
  receivedAt: Date;
}

export interface OutgoingMessage {
  request: SendRequest;
  original: OriginalMessage | undefined;
  from: MailAddress;
  sendId: string;
  date: Date;
  timezone: string;
}

/** Returns the MIME source. */
export function composeMessage(message: OutgoingMessage): Promise<Buffer> {
  const {
    request: {to, cc, subject},
    from,
    sendId,
    date,
  } = message;
  return new MailComposer({
    from,
    to,
    cc,
    subject,
    date,
    headers: {[SEND_ID_HEADER]: sendId},
    ...buildContent(message),
  })
    .compile()
    .build();
}

function buildContent({
  request,
  original,
  timezone,
}: OutgoingMessage): MailComposerOptions {
  if (!original) {
    return {text: request.body, html: convertTextToHtml(request.body)};
  }
  const dateText = DateTime.fromJSDate(original.receivedAt, {zone: timezone})
    .setLocale('en')
    .toFormat("ccc, d LLL yyyy 'at' HH:mm");
  return request.forwardMessageId
    ? buildForward(request.body, original.mail, dateText)
    : buildReply(request.body, original.mail, dateText);
}

function buildReply(
  body: string,
  mail: ParsedMail,
  dateText: string,
): MailComposerOptions {
  const attribution = `On ${dateText}, ${formatAddresses([mail.from])} wrote:`;
  const quotedText = getQuotedText(mail);
  return {
    inReplyTo: mail.messageIdHeader,
    references: compact([...mail.references, mail.messageIdHeader]),
    text: `${body}\n\n${attribution}\n${quotedText.replace(/^/gm, '> ')}`,
    // Mail clients collapse a quote that has this class or this type.
    html:
      `${convertTextToHtml(body)}<br><div class="gmail_quote">${convertTextToHtml(attribution)}` +
      `<blockquote type="cite" style="${QUOTE_STYLE}">${convertTextToHtml(quotedText)}</blockquote></div>`,
  };
}

function buildForward(
  body: string,
  mail: ParsedMail,
  dateText: string,
): MailComposerOptions {
  const headerLines = compact([
    '---------- Forwarded message ----------',
    `From: ${formatAddresses([mail.from])}`,
    `Date: ${dateText}`,
    `Subject: ${mail.subject}`,
    `To: ${formatAddresses(mail.to)}`,
    mail.cc.length > 0 && `Cc: ${formatAddresses(mail.cc)}`,
  ]);
  const introduction = `${body}\n\n${headerLines.join('\n')}\n\n`;
  return {
    text: introduction + mail.text,
    html: convertTextToHtml(introduction) + mail.unsafeHtml,
    attachments: mail.attachments.map(
      ({fileName, mimeType, contentId, content}) => ({
        filename: fileName,
        contentType: mimeType,
        contentDisposition: contentId ? 'inline' : 'attachment',
        cid: contentId,
        content: Readable.from(splitIntoChunks(content)),
      }),
    ),
  };
}

/** The encoder yields to the event loop between chunks. */
function* splitIntoChunks(content: Uint8Array): Generator<Uint8Array> {
  for (
    let offset = 0;
    offset < content.length;
    offset += ENCODING_CHUNK_BYTES
  ) {
    yield content.subarray(offset, offset + ENCODING_CHUNK_BYTES);
  }
}

function convertTextToHtml(text: string): string {
  return `<div dir="auto" style="white-space:pre-wrap">${escapeUTF8(text).replace(/\r?\n/g, '<br>')}</div>`;
}

function formatAddresses(addresses: MailAddress[]): string {
  return addresses
    .map(({name, address}) => (name ? `${name} <${address}>` : address))
    .join(', ');
}
