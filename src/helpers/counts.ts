const MAX_BADGE_COUNT = 999;

export const formatNumber = (value: number): string =>
  value.toLocaleString('en-US');

/** `formatCount(1204, 'email')` is "1,204 emails". */
export const formatCount = (
  count: number,
  singular: string,
  plural = `${singular}s`,
): string => `${formatNumber(count)} ${count === 1 ? singular : plural}`;

export const formatBadgeCount = (count: number): string =>
  count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
