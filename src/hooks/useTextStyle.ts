import type { TextStyle } from 'react-native';
import type { ColorName } from '@/constants/colors';
import {
  FONT_FAMILIES,
  SYSTEM_FONT_WEIGHTS,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from '@/constants/typography';
import { useLocale } from './useLocale';
import { useColors } from './useTheme';

export interface TextStyleOptions {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: keyof typeof TEXT_ALIGNMENTS;
  isTabular?: boolean;
}

/** On phones `left` means start, and iOS mirrors only an explicit alignment. */
const TEXT_ALIGNMENTS = { start: 'left', center: 'center', end: 'right' } as const;

/** Resolves the font, color and direction of text. Charts call it once for a set of labels. */
export function useTextStyle({
  variant = 'body',
  weight = TEXT_VARIANTS[variant].weight,
  color = 'text',
  align = 'start',
  isTabular = false,
}: TextStyleOptions): TextStyle {
  const colors = useColors();
  const { usesSystemFont, direction } = useLocale();
  const { fontSize, lineHeight, letterSpacing } = TEXT_VARIANTS[variant];

  // A fixed line height clips tall scripts, and `fontWeight` makes Android drop a custom family.
  const fontStyle = usesSystemFont
    ? { fontWeight: SYSTEM_FONT_WEIGHTS[weight] }
    : { fontFamily: FONT_FAMILIES[weight], lineHeight, letterSpacing };
  return {
    flexShrink: 1,
    fontSize,
    fontVariant: isTabular ? ['tabular-nums'] : undefined,
    color: colors[color],
    textAlign: TEXT_ALIGNMENTS[align],
    writingDirection: direction,
    ...fontStyle,
  };
}
