/** Finds anything other than printable ASCII with single spaces. */
const IRREGULAR_TEXT_PATTERN = /[^ -~]| {2}/;

/** Folds the differences that rule comparisons ignore: Unicode form, case, quote style and spacing. */
export function normalizeText(text: string): string {
  // A preview normalises thousands of strings, and most need only this.
  if (!IRREGULAR_TEXT_PATTERN.test(text)) {
    return text.trim().toLowerCase();
  }
  return (
    text
      .normalize('NFKC')
      // The round trip also folds letters without a one-to-one pair, such as ß.
      .toUpperCase()
      .toLowerCase()
      .replaceAll('ς', 'σ')
      .replace(/[‘’]/g, "'")
      .replace(/[“”„]/g, '"')
      .replace(/\p{Cf}/gu, '')
      .replace(/\s+/g, ' ')
      .trim()
  );
}

/** Makes one line that PostgreSQL can store: it rejects NUL and unpaired surrogates. */
export function sanitizeLine(text: string): string {
  return text
    .toWellFormed()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Counts code points, so that an emoji counts once toward a length limit. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
