import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';

const DOT_SIZE = 10;

/** Each marker is centered on its parent's origin, and a transform moves it to its point. */
export const useMarkerStyles = createThemedStyles((colors) => ({
  line: {
    position: 'absolute',
    top: 0,
    left: -0.5,
    width: 1,
    backgroundColor: colors.textSecondary,
  },
  dot: {
    position: 'absolute',
    top: -DOT_SIZE / 2,
    left: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 2,
    borderColor: colors.priceGradientStart,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onAccentFill,
  },
}));
