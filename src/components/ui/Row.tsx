import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '@/constants/layout';
import { selectStyles } from './selectStyles';

interface RowProps extends ViewProps {
  gap?: number;
  /** Moves a child that does not fit to the next line. */
  isWrapping?: boolean;
  /** Pushes the first and last child to opposite ends. */
  isJustified?: boolean;
}

export function Row({ gap = SPACING.sm, isWrapping, isJustified, style, ...viewProps }: RowProps) {
  return (
    <View
      {...viewProps}
      style={[
        selectStyles(styles, 'row', { wrapping: isWrapping, justified: isJustified }),
        { columnGap: gap },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, alignItems: 'center' },
  wrapping: { flexWrap: 'wrap', alignContent: 'center', rowGap: SPACING.xs },
  justified: { justifyContent: 'space-between' },
});
