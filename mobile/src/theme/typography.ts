import type { TextStyle } from 'react-native';

// Android does not select a runtime-loaded font by fontWeight, so each weight is a family.
export const FONTS = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} as const;

export const TYPOGRAPHY = {
  pageTitle: { fontFamily: FONTS.bold, fontSize: 29, lineHeight: 35, letterSpacing: -0.6 },
  detailTitle: { fontFamily: FONTS.bold, fontSize: 25, lineHeight: 31, letterSpacing: -0.4 },
  figure: { fontFamily: FONTS.bold, fontSize: 25, lineHeight: 31, fontVariant: ['tabular-nums'] },
  section: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 19 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
