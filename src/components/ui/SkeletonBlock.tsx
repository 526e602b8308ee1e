import { View, type DimensionValue } from 'react-native';
import { getTint } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/useTheme';

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function SkeletonBlock({ height, width, radius = RADIUS.tag }: SkeletonBlockProps) {
  const backgroundColor = getTint(useColors().textSecondary);
  return <View style={{ width, height, borderRadius: radius, backgroundColor }} />;
}
