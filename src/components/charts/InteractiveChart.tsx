import { memo, useMemo } from 'react';
import { SPACING } from '@/constants/layout';
import { RANGE_BAR_COUNTS } from '@/constants/rules';
import { MAX_AXIS_FONT_SCALE, TEXT_VARIANTS } from '@/constants/typography';
import type { Crosshair } from '@/hooks/useCrosshair';
import { useLocale } from '@/hooks/useLocale';
import { usePageLayout } from '@/hooks/usePageLayout';
import { computeDateLabels, getTickFractionDigits } from '@/lib/charts/axisLabels';
import type { ChartSpec } from '@/lib/charts/chartSpec';
import { computeChartGeometry } from '@/lib/charts/geometry';
import { getItem } from '@/lib/collections';
import { AxisLabels, type AxisLabel } from './AxisLabels';
import { Chart } from './Chart';
import { CrosshairOverlay } from './CrosshairOverlay';
import { LeftToRightView } from './LeftToRightView';

export interface InteractiveChartProps {
  chartId: string;
  spec: ChartSpec;
  crosshair: Crosshair;
  /** The plot's height on a phone. */
  height: number;
  hasDateAxis?: boolean;
}

/** The same in every panel, so that the crosshair lines up across them. */
const VALUE_AXIS_WIDTH = 38;
/** Fits the tallest line of a system font. */
const DATE_AXIS_HEIGHT = 22;
const TABLET_HEIGHT_RATIO = 1.4;

/** A chart with its axes and crosshair. It does not re-render while the crosshair moves. */
export const InteractiveChart = memo(function InteractiveChart({
  chartId,
  spec,
  crosshair,
  height,
  hasDateAxis = false,
}: InteractiveChartProps) {
  const { formatNumber, formatSessionDate } = useLocale();
  const { wideCardInnerWidth, isTablet, fontScale } = usePageLayout();

  const labelScale = Math.min(fontScale, MAX_AXIS_FONT_SCALE);
  const labelHeight = TEXT_VARIANTS.axis.lineHeight * labelScale;
  const plotWidth = Math.floor(wideCardInnerWidth - VALUE_AXIS_WIDTH * labelScale);
  const plotHeight = isTablet ? Math.round(height * TABLET_HEIGHT_RATIO) : height;
  const geometry = useMemo(
    () => computeChartGeometry(spec, plotWidth, plotHeight),
    [spec, plotWidth, plotHeight],
  );

  const { dates } = crosshair;
  const dateFormat = dates.length > RANGE_BAR_COUNTS['6M'] ? 'monthYear' : 'monthDay';
  const getDateText = (index: number) => formatSessionDate(getItem(dates, index), dateFormat);
  const tickDigits = getTickFractionDigits(geometry.ticks);

  const valueLabels = geometry.ticks.map(({ value, y }): AxisLabel => ({
    text: formatNumber(value, tickDigits),
    layout: { position: 'absolute', top: y - labelHeight / 2, right: 0 },
  }));
  const datePositions = hasDateAxis
    ? computeDateLabels(geometry, TEXT_VARIANTS.axis.fontSize * labelScale, getDateText)
    : [];
  const dateLabels = datePositions.map(({ text, left, width }): AxisLabel => ({
    text,
    layout: { position: 'absolute', top: plotHeight + SPACING.xs, left, minWidth: width },
  }));

  return (
    <LeftToRightView style={hasDateAxis && { paddingBottom: DATE_AXIS_HEIGHT * labelScale }}>
      <Chart spec={spec} geometry={geometry} />
      <AxisLabels labels={[...valueLabels, ...dateLabels]} />
      <CrosshairOverlay chartId={chartId} crosshair={crosshair} geometry={geometry} />
    </LeftToRightView>
  );
});
