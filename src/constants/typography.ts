/** One family for each weight. Each is the name of a file in assets/fonts. */
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;

export const SYSTEM_FONT_WEIGHTS = {
  regular: '400',
  medium: '500',
  semibold: '600',
  bold: '700',
} as const;

export const TEXT_VARIANTS = {
  grade: { fontSize: 44, lineHeight: 52, letterSpacing: -1, weight: 'bold' },
  quote: { fontSize: 32, lineHeight: 38, letterSpacing: -0.8, weight: 'bold' },
  value: { fontSize: 28, lineHeight: 34, letterSpacing: -0.5, weight: 'bold' },
  title: { fontSize: 20, lineHeight: 28, letterSpacing: -0.2, weight: 'bold' },
  heading: { fontSize: 16, lineHeight: 22, letterSpacing: 0, weight: 'semibold' },
  body: { fontSize: 15, lineHeight: 22, letterSpacing: 0, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 20, letterSpacing: 0, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0, weight: 'medium' },
  axis: { fontSize: 11, lineHeight: 14, letterSpacing: 0, weight: 'medium' },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Chart labels are the only text whose scaling is capped. */
export const MAX_AXIS_FONT_SCALE = 1.3;
