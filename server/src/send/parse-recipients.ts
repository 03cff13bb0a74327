import {domainToASCII} from 'node:url';
import {z} from 'zod';

import type {MailAddress} from '../gmail/gmail.types.js';

const MAX_ADDRESS_LENGTH = 254;

/** Matches `Name <address>`, with or without quotes, or else one bare word. */
const RECIPIENT_PATTERN =
  /(?:"(?<quotedName>[^"]{0,200})" *|(?<name>[^<>@;"\n]{0,200}))<(?<address>[^<>]{0,320})>|[^\s,;]+/g;

export interface ParsedRecipients {
  recipients: MailAddress[];
  invalidEntries: string[];
}

/** Each entry may list several recipients, separated by commas, semicolons or whitespace. */
export function parseRecipients(entries: string[]): ParsedRecipients {
  const result: ParsedRecipients = {recipients: [], invalidEntries: []};
  const text = entries.join('\n').normalize('NFKC');
  for (const {0: entry, groups = {}} of text.matchAll(RECIPIENT_PATTERN)) {
    const address = parseAddress(groups.address ?? entry);
    const name = (groups.quotedName ?? groups.name ?? '')
      .replace(/^[\s,]+/, '')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim();
    if (address) {
      result.recipients.push({name, address});
    } else {
      result.invalidEntries.push(entry);
    }
  }
  return result;
}

/** Keeps the case of the local part, which some reply addresses depend on. */
function parseAddress(text: string): string | undefined {
  const match = /^["'(]?(?:mailto:)?([^@]+)@([^@/\\?#%]+?)["').]{0,2}$/i.exec(
    text.replace(/\p{Cf}/gu, '').trim(),
  );
  const domain = domainToASCII(match?.[2] ?? '');
  const address = `${match?.[1]}@${domain}`;
  const isValid =
    domain.includes('.') &&
    address.length <= MAX_ADDRESS_LENGTH &&
    z.regexes.html5Email.test(address);
  return isValid ? address : undefined;
}
