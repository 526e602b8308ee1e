import { useMemo } from 'react';
import type { ChartSpec } from '@/lib/charts/chartSpec';
import { computeChartGeometry } from '@/lib/charts/geometry';
import { Chart } from './Chart';
import { ChartDot } from './ChartDot';
import { LeftToRightView } from './LeftToRightView';

interface SparklineProps {
  spec: ChartSpec;
  width: number;
}

const SPARKLINE_HEIGHT = 54;

export function Sparkline({ spec, width }: SparklineProps) {
  const geometry = useMemo(
    () => ({ ...computeChartGeometry(spec, width, SPARKLINE_HEIGHT), gridPath: '' }),
    [spec, width],
  );
  return (
    <LeftToRightView aria-hidden>
      <Chart spec={spec} geometry={geometry} />
      <ChartDot x={geometry.xPositions.at(-1)} y={geometry.yPositions.at(-1) ?? 0} />
    </LeftToRightView>
  );
}
