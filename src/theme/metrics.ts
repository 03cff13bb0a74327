/** `lg` is the screen gutter. */
export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const radii = {
  input: 12,
  button: 15,
  card: 16,
  sheet: 24,
  round: 999,
} as const;

export const MIN_TARGET_SIZE = 44;
