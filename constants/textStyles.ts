/** Each weight is its own font family, so styles set `fontFamily` and never `fontWeight`. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const textStyles = {
  display: { fontFamily: fontFamilies.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  sheetTitle: { fontFamily: fontFamilies.bold, fontSize: 21, lineHeight: 28, letterSpacing: -0.3 },
  header: { fontFamily: fontFamilies.semibold, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof textStyles;

/** The limit of the phone's text size setting. Headings grow less, as in the system's own apps. */
export const maxFontScales = {
  display: 1.3,
  title: 1.5,
  sheetTitle: 1.6,
  header: 1.8,
  heading: 2,
  body: 2,
  secondary: 2,
  caption: 2,
  tabLabel: 2,
} as const satisfies Record<TextVariant, number>;

/** The limit for a header, banner or other bar that does not scroll away. */
export const MAX_PINNED_FONT_SCALE = 1.4;

/** The limit for an icon beside a label. At 200%, it is about as tall as the label's letters. */
export const MAX_ICON_FONT_SCALE = 1.6;
