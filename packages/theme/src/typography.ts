/** PostScript names. Each equals its file name, so iOS and Android resolve the same value. */
export const fonts = {
  serif: 'Newsreader-Regular',
  serifItalic: 'Newsreader-Italic',
  serifMedium: 'Newsreader-Medium',
  serifBold: 'Newsreader-SemiBold',
  serifBoldItalic: 'Newsreader-SemiBoldItalic',
  sans: 'Figtree-Regular',
  sansSemiBold: 'Figtree-SemiBold',
  sansBold: 'Figtree-Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.serifMedium, fontSize: 34, lineHeight: 40, letterSpacing: -0.4 },
  headline: { fontFamily: fonts.serifMedium, fontSize: 28, lineHeight: 34, letterSpacing: -0.3 },
  title: { fontFamily: fonts.serifMedium, fontSize: 24, lineHeight: 30, letterSpacing: -0.2 },
  cardTitle: { fontFamily: fonts.serifMedium, fontSize: 20, lineHeight: 25, letterSpacing: -0.1 },
  letter: { fontFamily: fonts.serif, fontSize: 19, lineHeight: 28, letterSpacing: 0 },
  quote: { fontFamily: fonts.serifItalic, fontSize: 19, lineHeight: 26, letterSpacing: 0 },
  heading: { fontFamily: fonts.sansSemiBold, fontSize: 17, lineHeight: 23, letterSpacing: 0 },
  button: { fontFamily: fonts.sansBold, fontSize: 16, lineHeight: 22, letterSpacing: 0 },
  body: { fontFamily: fonts.sans, fontSize: 16, lineHeight: 23, letterSpacing: 0 },
  bodyStrong: { fontFamily: fonts.sansSemiBold, fontSize: 16, lineHeight: 22, letterSpacing: 0 },
  caption: { fontFamily: fonts.sans, fontSize: 14, lineHeight: 20, letterSpacing: 0 },
  label: { fontFamily: fonts.sansSemiBold, fontSize: 14, lineHeight: 20, letterSpacing: 0 },
  footnote: { fontFamily: fonts.sans, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  badge: { fontFamily: fonts.sansSemiBold, fontSize: 12, lineHeight: 16, letterSpacing: 0.1 },
  overline: {
    fontFamily: fonts.sansBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof typography;
