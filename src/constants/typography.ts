/** PostScript names. Set a weight by choosing the family, never with `fontWeight`. */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.bold, fontSize: 34, lineHeight: 42, letterSpacing: -0.8 },
  title: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  figure: { fontFamily: FONTS.bold, fontSize: 21, lineHeight: 27, letterSpacing: -0.4 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 21, letterSpacing: -0.1 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  secondaryStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  secondaryMedium: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
};

export type TextVariant = keyof typeof TEXT_VARIANTS;
