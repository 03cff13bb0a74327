import {weakMapMemoize} from '@reduxjs/toolkit';
import {uniqBy} from 'es-toolkit';

import type {MailAddress} from 'src/apis/generatedApi';

import {foldText} from './search';

/** The chips of a recipient field, and the text that follows them. */
export type RecipientInput = {recipients: MailAddress[]; text: string};

const MAX_SUGGESTION_COUNT = 4;
/** Matches `Name <address>`, or else one word. */
const ENTRY_PATTERN =
  /("[^"]{0,200}" *|[^<>@;\n]{0,200})<([^<>]{0,320})>|[^\s,;]+/g;

const getAddressKey = ({address}: MailAddress) => address.toLowerCase();

/** Catches typing mistakes at once, also offline. The server has the full rules. */
export const isPlausibleAddress = (address: string): boolean =>
  /^[^\s@<>:]+@[^\s@<>.]+(\.[^\s@<>.]+)+$/.test(address);

const parseRecipients = (text: string): MailAddress[] =>
  [...text.normalize('NFKC').matchAll(ENTRY_PATTERN)].map(
    ([entry, name = '', address = entry]) => ({
      name: name.replace(/^[\s,]+|"/g, '').trim(),
      address: address.trim().replace(/^mailto:|\.$/gi, ''),
    }),
  );

export const addRecipients = (
  {recipients}: RecipientInput,
  addedRecipients: MailAddress[],
): RecipientInput => ({
  recipients: uniqBy([...recipients, ...addedRecipients], getAddressKey),
  text: '',
});

/** Turns the text into chips. */
export const commitText = (input: RecipientInput): RecipientInput =>
  addRecipients(input, parseRecipients(input.text));

export const hasCompleteAddress = (text: string): boolean =>
  parseRecipients(text).some(({address}) => isPlausibleAddress(address));

export const formatAddress = ({name, address}: MailAddress): string =>
  name ? `${name} <${address}>` : address;

export const serializeAddress = ({name, address}: MailAddress): string =>
  name ? `"${name.replaceAll('"', '').slice(0, 100)}" <${address}>` : address;

const getContactText = weakMapMemoize(({name, address}: MailAddress) =>
  foldText(` ${name} ${address} ${address.replace(/[@._-]/g, ' ')}`),
);

/** Returns the contacts, not yet chosen, in which each typed word starts a word. */
export const suggestContacts = (
  contacts: MailAddress[],
  {recipients, text}: RecipientInput,
): MailAddress[] => {
  const words = foldText(text).match(/\S+/g);
  if (!words) {
    return [];
  }
  const chosenKeys = new Set(recipients.map(getAddressKey));
  return contacts
    .filter(
      contact =>
        !chosenKeys.has(getAddressKey(contact)) &&
        words.every(word => getContactText(contact).includes(` ${word}`)),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
};

/** "me, Ana Lima, bo@team.example", with the user first. */
export const summarizeRecipients = (
  recipients: MailAddress[],
  ownAddresses: string[],
): string => {
  const others = recipients.filter(
    recipient => !ownAddresses.includes(getAddressKey(recipient)),
  );
  const names = others.map(({name, address}) => name || address);
  const includesUser =
    others.length < recipients.length || recipients.length === 0;
  return (includesUser ? ['me', ...names] : names).join(', ');
};
