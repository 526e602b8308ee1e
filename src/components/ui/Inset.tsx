import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';

/** A recessed area inside a card. */
export function Inset({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.inset, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  inset: {
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inset,
  },
}));
