const ALPHANUMERIC_PATTERN = /[\p{L}\p{N}]/u;

const listInitials = (text: string): string[] =>
  text.split(/\s+/).flatMap(word => ALPHANUMERIC_PATTERN.exec(word)?.[0] ?? []);

/** Initials of the first two words of `name`, or the first letter of `address` when `name` has no letters. */
export const getInitials = (name: string, address = ''): string => {
  const nameInitials = listInitials(name).slice(0, 2).join('');
  return (nameInitials || (listInitials(address)[0] ?? '?')).toUpperCase();
};
