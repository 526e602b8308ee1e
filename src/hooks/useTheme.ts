import { StyleSheet } from 'react-native';
import { COLORS, type Colors, type ColorScheme } from '@/constants/colors';
import { memoizeByKey } from '@/lib/collections';
import { createRequiredContext } from './createRequiredContext';

export const [ColorSchemeContext, useAppColorScheme] =
  createRequiredContext<ColorScheme>('ColorSchemeContext');

export function useColors(): Colors {
  return COLORS[useAppColorScheme()];
}

/** Returns a hook that gives the style sheet for the current color scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const getStyles = memoizeByKey((colorScheme: ColorScheme) =>
    StyleSheet.create(createStyles(COLORS[colorScheme])),
  );
  return function useStyles() {
    return getStyles(useAppColorScheme());
  };
}
