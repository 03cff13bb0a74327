/** Compares items by identity. */
export const hasSameItems = <Item>(
  first: readonly Item[],
  second: readonly Item[],
): boolean =>
  first.length === second.length &&
  first.every((item, index) => item === second[index]);
