import { View } from 'react-native';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';

/** Screen readers skip the handle: every dismissible sheet has a button that closes it. */
export function SheetHandle() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  handle: { alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  indicator: {
    width: 36,
    height: 4,
    borderRadius: RADIUS.pill,
    opacity: 0.5,
    backgroundColor: colors.textSecondary,
  },
}));
