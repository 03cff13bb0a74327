import {GMAIL_DOMAINS, getAddressDomain} from './mail-domains.js';
import {normalizeText} from './normalize-text.js';

/** True when `address` delivers to one of `ownAddresses`. */
export function isOwnAddress(
  address: string,
  ownAddresses: readonly string[],
): boolean {
  return ownAddresses
    .map(getCanonicalAddress)
    .includes(getCanonicalAddress(address));
}

/** The `toMeOnly` fact. A message without a To address is not addressed to the user. */
export function isAddressedOnlyTo(
  toAddresses: readonly string[],
  ownAddresses: readonly string[],
): boolean {
  return (
    toAddresses.length > 0 &&
    toAddresses.every(address => isOwnAddress(address, ownAddresses))
  );
}

/** Drops the plus tag and, in consumer Gmail addresses only, the dots that Gmail ignores. */
function getCanonicalAddress(address: string): string {
  const normalizedAddress = normalizeText(address);
  const domain = getAddressDomain(normalizedAddress);
  const localPart = normalizedAddress.replace(/[+@].*/, '');
  return GMAIL_DOMAINS.includes(domain)
    ? `${localPart.replaceAll('.', '')}@gmail.com`
    : `${localPart}@${domain}`;
}
