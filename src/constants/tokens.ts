export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { control: 14, card: 20, header: 28, round: 999 } as const;

export const sizes = {
  touchTarget: 44,
  cardEdge: 4,
  columnWidth: 560,
} as const;

/** Each weight is its own family: with `fontWeight`, Android drops the font. */
export const fonts = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 31, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 27, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 20 },
  subheading: { fontFamily: fonts.bold, fontSize: 17 },
  label: { fontFamily: fonts.semiBold, fontSize: 15 },
  body: { fontFamily: fonts.regular, fontSize: 15 },
  smallLabel: { fontFamily: fonts.semiBold, fontSize: 13 },
  caption: { fontFamily: fonts.regular, fontSize: 13 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof typography;

const MAX_SCALED_FONT_SIZE = 40;

/** Text follows the system size up to 200%, and large text up to 40 pt. */
export function getMaxFontScale(variant: TextVariant): number {
  return Math.min(2, MAX_SCALED_FONT_SIZE / typography[variant].fontSize);
}
