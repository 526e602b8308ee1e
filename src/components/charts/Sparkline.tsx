import { useMemo } from 'react';
import { View } from 'react-native';
import type { ChartSpec } from '@/lib/charts/chartSpec';
import { computeChartGeometry } from '@/lib/charts/geometry';
import { Chart } from './Chart';
import { LeftToRightView } from './LeftToRightView';
import { useMarkerStyles } from './useMarkerStyles';

interface SparklineProps {
  spec: ChartSpec;
  width: number;
}

const SPARKLINE_HEIGHT = 54;

export function Sparkline({ spec, width }: SparklineProps) {
  const styles = useMarkerStyles();
  const geometry = useMemo(
    () => ({ ...computeChartGeometry(spec, width, SPARKLINE_HEIGHT), gridPath: '' }),
    [spec, width],
  );
  const translateX = geometry.xPositions.at(-1) ?? 0;
  const translateY = geometry.yPositions.at(-1) ?? 0;
  return (
    <LeftToRightView aria-hidden>
      <Chart spec={spec} geometry={geometry} />
      <View style={[styles.dot, { transform: [{ translateX }, { translateY }] }]} />
    </LeftToRightView>
  );
}
