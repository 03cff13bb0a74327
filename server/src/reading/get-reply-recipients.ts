import {differenceBy, uniqBy} from 'es-toolkit';

import type {MailAddress} from '../gmail/gmail.types.js';
import {isOwnAddress} from '../rules/own-addresses.js';
import type {ParsedMail} from './mime/parsed-mail.js';

type AddressHeaders = Pick<ParsedMail, 'from' | 'replyTo' | 'to' | 'cc'>;

export interface ReplyRecipients {
  replyToAddresses: string[];
  replyAllCcAddresses: string[];
}

const foldCase = (address: string) => address.toLowerCase();

export function getReplyRecipients(
  {from, replyTo, to, cc}: AddressHeaders,
  ownAddresses: string[],
): ReplyRecipients {
  const listOtherAddresses = (entries: MailAddress[]) =>
    uniqBy(
      entries.map(entry => entry.address),
      foldCase,
    ).filter(address => address !== '' && !isOwnAddress(address, ownAddresses));

  // A reply to the user's own message goes to its recipients, and a reply to a
  // note to self goes to the user.
  const candidates = from.address ? [replyTo, [from], to] : [replyTo];
  const replyToAddresses =
    candidates
      .map(listOtherAddresses)
      .find(addresses => addresses.length > 0) ??
    (from.address ? [from.address] : []);

  return {
    replyToAddresses,
    replyAllCcAddresses: differenceBy(
      listOtherAddresses([...to, ...cc]),
      replyToAddresses,
      foldCase,
    ),
  };
}
