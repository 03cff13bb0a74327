import {domainToASCII} from 'node:url';

import {normalizeText} from './normalize-text.js';

export const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

const SHARED_MAIL_DOMAINS = new Set([
  ...GMAIL_DOMAINS,
  '163.com',
  'aol.com',
  'att.net',
  'btinternet.com',
  'comcast.net',
  'fastmail.com',
  'free.fr',
  'hey.com',
  'icloud.com',
  'laposte.net',
  'mac.com',
  'mail.com',
  'mail.ru',
  'me.com',
  'msn.com',
  'naver.com',
  'orange.fr',
  'pm.me',
  'proton.me',
  'protonmail.com',
  'qq.com',
  'sapo.pt',
  't-online.de',
  'uol.com.br',
  'web.de',
  'ymail.com',
  'zoho.com',
]);

/** Providers with a domain in many countries, such as yahoo.co.uk and hotmail.fr. */
const REGIONAL_PROVIDER_PATTERN =
  /^(gmx|hotmail|live|outlook|yahoo|yandex)\.(com?\.)?[a-z]{2,3}$/;

export function getAddressDomain(address: string): string {
  const separatorIndex = address.lastIndexOf('@');
  return separatorIndex === -1 ? '' : address.slice(separatorIndex + 1);
}

/** Gives the Unicode and Punycode spellings of a domain the same form. */
export function normalizeDomain(domain: string): string {
  const normalizedDomain = normalizeText(domain);
  return /\P{ASCII}/u.test(normalizedDomain)
    ? domainToASCII(normalizedDomain) || normalizedDomain
    : normalizedDomain;
}

/** True for a public mail provider, whose users have nothing in common. */
export function isSharedMailDomain(domain: string): boolean {
  const normalizedDomain = normalizeDomain(domain);
  return (
    SHARED_MAIL_DOMAINS.has(normalizedDomain) ||
    REGIONAL_PROVIDER_PATTERN.test(normalizedDomain)
  );
}
