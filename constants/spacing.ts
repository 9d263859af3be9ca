export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  /** Horizontal padding of a screen. */
  page: 16,
  /** Padding inside a card. */
  card: 14,
} as const;

export const radii = {
  input: 8,
  tag: 8,
  card: 12,
  button: 12,
  tab: 14,
  hero: 16,
  sheet: 24,
  full: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  button: 48,
  input: 56,
  chip: 36,
  header: 52,
} as const;
