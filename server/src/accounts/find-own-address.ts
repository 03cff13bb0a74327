function normalizeMailbox(address: string): string {
  const [localPart = '', domain = ''] = address.toLowerCase().split('@');
  const [mailbox = ''] = localPart.split('+');
  // Consumer Gmail ignores dots in the local part.
  return ['gmail.com', 'googlemail.com'].includes(domain)
    ? `${mailbox.replaceAll('.', '')}@gmail.com`
    : `${mailbox}@${domain}`;
}

/** Returns the member of `ownAddresses` that receives mail sent to `address`, which may have a plus suffix. */
export function findOwnAddress(
  ownAddresses: string[],
  address: string,
): string | undefined {
  const mailbox = normalizeMailbox(address);
  return (
    ownAddresses.find(ownAddress => ownAddress === address.toLowerCase()) ??
    ownAddresses.find(ownAddress => normalizeMailbox(ownAddress) === mailbox)
  );
}
