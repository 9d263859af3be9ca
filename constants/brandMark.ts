/** The high-beam headlight mark, as one stroked path. `dev/renderBrandAssets.ts` also reads it. */
export const brandMark = {
  viewBox: '0 0 48 48',
  strokeWidth: 4,
  path: 'M27 10C37 10 44 16 44 24S37 38 27 38C24.5 38 23 32 23 24S24.5 10 27 10ZM4 12H16M4 20H15M4 28H15M4 36H16',
} as const;
