import { View } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';

interface ChartDotProps {
  x?: number;
  y?: number;
}

const DOT_SIZE = 10;

/** A ringed dot centered on a point of its parent. */
export function ChartDot({ x = 0, y = 0 }: ChartDotProps) {
  return <View style={[useStyles().dot, { left: x - DOT_SIZE / 2, top: y - DOT_SIZE / 2 }]} />;
}

const useStyles = createThemedStyles((colors) => ({
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 2,
    borderColor: colors.priceGradientStart,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onAccentFill,
  },
}));
