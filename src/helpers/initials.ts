const ALPHANUMERIC_PATTERN = /[\p{L}\p{N}]/u;
const TITLE_PATTERN = /^(the|dr|mr|mrs|ms|prof)\.?\s+/i;
/** Two letters of a script without case, such as Arabic or Chinese, read as a word. */
const CASELESS_LETTER_PATTERN = /\p{Lo}/u;

const listInitials = (text: string): string[] =>
  text.split(/\s+/).flatMap(word => ALPHANUMERIC_PATTERN.exec(word)?.[0] ?? []);

/** Initials of the first two words of `name`, or the first letter of `address` when `name` has no letters. */
export const getInitials = (name: string, address = ''): string => {
  const [first = '', second = ''] = listInitials(
    name.replace(TITLE_PATTERN, ''),
  );
  const nameInitials = CASELESS_LETTER_PATTERN.test(first)
    ? first
    : first + second;
  return (nameInitials || (listInitials(address)[0] ?? '?')).toUpperCase();
};
