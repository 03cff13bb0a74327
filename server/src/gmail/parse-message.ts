import type {gmail_v1} from '@googleapis/gmail';
import {decodeHTML} from 'entities';
import libmime from 'libmime';
import addressparser from 'nodemailer/lib/addressparser';

import type {
  MailAddress,
  MessageMetadata,
  MessageReference,
} from './gmail.types.js';
import {requireField} from './require-field.js';

// Senders control header lengths, and PostgreSQL limits the size of an index entry.
const MAX_ADDRESS_LENGTH = 320;
const MAX_TEXT_LENGTH = 1000;

export function parseMessageReference(
  message: gmail_v1.Schema$Message,
): MessageReference {
  return {
    id: requireField(message.id, 'message.id'),
    threadId: requireField(message.threadId, 'message.threadId'),
  };
}

/** Malformed or missing headers yield empty values. */
export function parseMessageMetadata(
  message: gmail_v1.Schema$Message,
): MessageMetadata {
  return {
    ...parseMessageReference(message),
    labelIds: message.labelIds ?? [],
    receivedAt: new Date(
      Number(requireField(message.internalDate, 'message.internalDate')),
    ),
    from: parseSender(getHeaderValues(message, 'from')[0] ?? ''),
    to: parseAddresses(getHeaderValues(message, 'to')),
    cc: parseAddresses(getHeaderValues(message, 'cc')),
    bcc: parseAddresses(getHeaderValues(message, 'bcc')),
    subject: decodeHeaderText(getHeaderValues(message, 'subject')[0] ?? ''),
    snippet: sanitizeText(decodeHTML(message.snippet ?? ''), MAX_TEXT_LENGTH),
  };
}

export function getHeaderValues(
  message: gmail_v1.Schema$Message,
  headerName: string,
): string[] {
  return (message.payload?.headers ?? [])
    .filter(header => header.name?.toLowerCase() === headerName.toLowerCase())
    .map(header => header.value ?? '');
}

function parseSender(headerValue: string): MailAddress {
  return (
    parseAddresses([headerValue])[0] ?? {
      name: decodeHeaderText(headerValue),
      address: '',
    }
  );
}

function parseAddresses(headerValues: string[]): MailAddress[] {
  return headerValues
    .flatMap(headerValue => addressparser(headerValue, {flatten: true}))
    .map(({name, address}) => ({
      name: decodeHeaderText(name),
      address: sanitizeText(address, MAX_ADDRESS_LENGTH).toLowerCase(),
    }))
    .filter(({address}) => address !== '');
}

/** Gmail decodes RFC 2047 words itself, with rare exceptions. */
function decodeHeaderText(text: string): string {
  return sanitizeText(libmime.decodeWords(text), MAX_TEXT_LENGTH);
}

/** PostgreSQL rejects NUL in text, and unpaired surrogates in JSON. */
function sanitizeText(text: string, maxLength: number): string {
  return text
    .replaceAll('\0', '')
    .replace(/[\t\n\r ]+/g, ' ')
    .trim()
    .slice(0, maxLength)
    .toWellFormed();
}
