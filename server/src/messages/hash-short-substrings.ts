const ASCII_CODE_COUNT = 128;
const SMALLINT_VALUE_COUNT = 2 ** 15;

/** Hashes each character and each pair of adjacent characters in the words of `text`. ASCII has no collisions. */
export function hashShortSubstrings(text: string): number[] {
  const hashes = new Set<number>();
  for (const word of text.split(' ')) {
    let previousCode = 0;
    for (let index = 0; index < word.length; index += 1) {
      const code = word.charCodeAt(index);
      hashes.add(code % SMALLINT_VALUE_COUNT);
      hashes.add(
        (previousCode * ASCII_CODE_COUNT + code) % SMALLINT_VALUE_COUNT,
      );
      previousCode = code;
    }
  }
  return [...hashes];
}
