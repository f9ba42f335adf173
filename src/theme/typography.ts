import type { TextStyle } from 'react-native';

/** Android selects the weight of a loaded font by family name, so these styles set no `fontWeight`. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.1 },
  subheading: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 20 },
  callout: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 18 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  // A phrase can be in any script, so it takes the system font and room for stacked marks, as in Thai.
  phrase: { fontWeight: '700', fontSize: 21, lineHeight: 30 },
  phraseLarge: { fontWeight: '700', fontSize: 32, lineHeight: 46 },
  phraseLargest: { fontWeight: '700', fontSize: 50, lineHeight: 70 },
  // A lineHeight misaligns the text of a single-line input on iOS.
  input: { fontFamily: fontFamilies.regular, fontSize: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
