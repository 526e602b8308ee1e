import type { Tenor } from '@/constants/instruments';
import { TEN_YEAR_MEAN_PERIOD, TWO_YEAR_FIT_PERIOD, type ChartRange } from '@/constants/rules';
import { computeMean } from '@/lib/arithmetic';
import { computeLinearFit } from '@/lib/indicators/linearFit';
import type { IndicatorValues } from '@/lib/indicators/values';
import type { Bar } from '@/lib/series/types';
import type { ChartSpec } from './chartSpec';
import { sliceToRange } from './ranges';

/** The overlay is the rolling mean for `10Y`, and the latest fitted line for `2Y`. */
export function createYieldChart(tenor: Tenor, bars: readonly Bar[], range: ChartRange): ChartSpec {
  const closes = bars.map((bar) => bar.close);
  const overlayValues = tenor === '10Y' ? computeRollingMean(closes) : computeFittedLine(closes);
  return {
    primary: { values: sliceToRange(closes, range), color: 'accent', stroke: 'price' },
    overlays: [{ values: sliceToRange(overlayValues, range), color: 'slowLine', stroke: 'dashed' }],
  };
}

function computeRollingMean(closes: readonly number[]): IndicatorValues {
  return closes.map((_, index) => {
    const startIndex = index + 1 - TEN_YEAR_MEAN_PERIOD;
    return startIndex < 0 ? null : computeMean(closes.slice(startIndex, index + 1));
  });
}

function computeFittedLine(closes: readonly number[]): IndicatorValues {
  const startIndex = closes.length - TWO_YEAR_FIT_PERIOD;
  if (startIndex < 0) return closes.map(() => null);
  const { slope, intercept } = computeLinearFit(closes.slice(startIndex));
  return closes.map((_, index) =>
    index < startIndex ? null : intercept + slope * (index - startIndex),
  );
}
