import {
  FAST_EMA_PERIOD,
  MIN_FUND_BAR_COUNT,
  REBASE_VALUE,
  RSI_OVERBOUGHT,
  RSI_OVERSOLD,
  RSI_PERIOD,
  SLOW_EMA_PERIOD,
  type ChartRange,
} from '@/constants/rules';
import type { IsoDate } from '@/lib/calendar/isoDate';
import { getItem } from '@/lib/collections';
import { classifyLight, type Light } from '@/lib/gauges/trend';
import { computeEma } from '@/lib/indicators/ema';
import { computeMacd, findLastCross } from '@/lib/indicators/macd';
import { computeRsi } from '@/lib/indicators/rsi';
import type { Bar } from '@/lib/series/types';
import type { ChartLine, ChartSpec } from './chartSpec';
import { sliceToRange } from './ranges';

// Indicators are computed on all bars and then sliced, so the last value is the same in every range.

/** The overlays are the fast and the slow EMA, or none when `bars` are too few for an EMA. */
export function createPriceChart(bars: readonly Bar[], range: ChartRange): ChartSpec {
  const closes = bars.map((bar) => bar.close);
  const primary: ChartLine = {
    values: sliceToRange(closes, range),
    color: 'accent',
    stroke: 'price',
  };
  if (bars.length < MIN_FUND_BAR_COUNT) return { primary, overlays: [] };

  const getEma = (period: number) => sliceToRange(computeEma(closes, period), range);
  return {
    primary,
    overlays: [
      { values: getEma(FAST_EMA_PERIOD), color: 'fastLine', stroke: 'solid' },
      { values: getEma(SLOW_EMA_PERIOD), color: 'slowLine', stroke: 'dashed' },
    ],
  };
}

/** Returns the light of the session at `index` in a price chart, or null where it has no EMAs. */
export function getLightAt({ primary, overlays }: ChartSpec, index: number): Light | null {
  const [close = null, ema9 = null, ema21 = null] = [primary, ...overlays].map(
    (line) => line.values[index],
  );
  return close === null || ema9 === null || ema21 === null
    ? null
    : classifyLight(close, ema9, ema21);
}

export function createRsiChart(bars: readonly Bar[], range: ChartRange): ChartSpec {
  const closes = bars.map((bar) => bar.close);
  const values = sliceToRange(computeRsi(closes, RSI_PERIOD), range);
  return {
    primary: { values, color: 'accent', stroke: 'solid' },
    overlays: [],
    band: [RSI_OVERSOLD, RSI_OVERBOUGHT],
  };
}

/** The overlay is the signal line. `lastCrossDate` can precede the range. */
export function createMacdChart(
  bars: readonly Bar[],
  range: ChartRange,
): { spec: ChartSpec; lastCrossDate: IsoDate | null } {
  const { macd, signal, histogram } = computeMacd(bars.map((bar) => bar.close));
  const cross = findLastCross(histogram);
  const lastCrossDate = cross ? getItem(bars, cross.index).date : null;
  const crossIndex = sliceToRange(bars, range).findIndex((bar) => bar.date === lastCrossDate);
  return {
    lastCrossDate,
    spec: {
      primary: { values: sliceToRange(macd, range), color: 'accent', stroke: 'solid' },
      overlays: [{ values: sliceToRange(signal, range), color: 'slowLine', stroke: 'dashed' }],
      histogram: sliceToRange(histogram, range),
      markerIndex: crossIndex >= 0 ? crossIndex : undefined,
    },
  };
}

/**
 * Rebases both funds at the first of `dates` on which both have a close. The primary line is the
 * cap-weighted fund. Returns null when there is no such date.
 */
export function createPairChart(
  dates: readonly IsoDate[],
  capBars: readonly Bar[],
  equalBars: readonly Bar[],
): ChartSpec | null {
  const capCloses = alignCloses(dates, capBars);
  const equalCloses = alignCloses(dates, equalBars);
  const baseIndex = dates.findIndex(
    (_, index) => capCloses[index] !== null && equalCloses[index] !== null,
  );
  if (baseIndex < 0) return null;

  return {
    primary: { values: rebaseCloses(capCloses, baseIndex), color: 'accent', stroke: 'solid' },
    overlays: [
      { values: rebaseCloses(equalCloses, baseIndex), color: 'fastLine', stroke: 'dashed' },
    ],
  };
}

function alignCloses(dates: readonly IsoDate[], bars: readonly Bar[]): (number | null)[] {
  const closeByDate = new Map(bars.map((bar) => [bar.date, bar.close]));
  return dates.map((date) => closeByDate.get(date) ?? null);
}

function rebaseCloses(closes: readonly (number | null)[], baseIndex: number): (number | null)[] {
  const baseClose = closes[baseIndex];
  return closes.map((close, index) =>
    close && baseClose && index >= baseIndex ? (close / baseClose) * REBASE_VALUE : null,
  );
}
