import type { FundSymbol } from '@/constants/instruments';
import { MAX_GAUGE_SCORE, RSI_OVERBOUGHT, RSI_OVERSOLD, RSI_PERIOD } from '@/constants/rules';
import { clampNumber, compareNumbers, computeSum, roundHalfAwayFromZero } from '@/lib/arithmetic';
import type { IsoDate } from '@/lib/calendar/isoDate';
import { countSessionsAfter } from '@/lib/calendar/sessions';
import { getItem } from '@/lib/collections';
import { computeMacd, findLastCross, type MacdCross } from '@/lib/indicators/macd';
import { computeRsi } from '@/lib/indicators/rsi';
import { getLatestValue } from '@/lib/indicators/values';
import type { Bar } from '@/lib/series/types';

export type RsiBand = 'overbought' | 'neutral' | 'oversold';

/** The position of MACD relative to its signal line. */
export type MacdState = 'above' | 'equal' | 'below';

export interface MomentumReading {
  symbol: FundSymbol;
  rsi: number;
  rsiBand: RsiBand;
  macd: number;
  signal: number;
  hist: number;
  lastCross: MacdCross['direction'] | null;
  lastCrossDate: IsoDate | null;
  sessionsSinceCross: number | null;
}

const MACD_POINTS: Record<MacdState, number> = { above: 0.5, equal: 0, below: -0.5 };
const RSI_POINTS: Record<RsiBand, number> = { overbought: -0.5, neutral: 0, oversold: 0 };

export function classifyRsi(rsi: number): RsiBand {
  if (compareNumbers(rsi, RSI_OVERBOUGHT) >= 0) return 'overbought';
  if (compareNumbers(rsi, RSI_OVERSOLD) <= 0) return 'oversold';
  return 'neutral';
}

export function classifyMacd(hist: number): MacdState {
  if (compareNumbers(hist, 0) > 0) return 'above';
  if (compareNumbers(hist, 0) < 0) return 'below';
  return 'equal';
}

/** `sessionsSinceCross` counts up to `sessionDate`, so a cached cross keeps ageing. */
export function computeMomentumReading(
  symbol: FundSymbol,
  bars: readonly Bar[],
  sessionDate: IsoDate,
): MomentumReading {
  const closes = bars.map((bar) => bar.close);
  const rsi = getLatestValue(computeRsi(closes, RSI_PERIOD));
  const { macd, signal, histogram } = computeMacd(closes);
  const cross = findLastCross(histogram);
  const lastCrossDate = cross ? getItem(bars, cross.index).date : null;
  return {
    symbol,
    rsi,
    rsiBand: classifyRsi(rsi),
    macd: getLatestValue(macd),
    signal: getLatestValue(signal),
    hist: getLatestValue(histogram),
    lastCross: cross?.direction ?? null,
    lastCrossDate,
    sessionsSinceCross: lastCrossDate ? countSessionsAfter(lastCrossDate, sessionDate) : null,
  };
}

export function scoreMomentum(
  readings: readonly Pick<MomentumReading, 'hist' | 'rsiBand'>[],
): number {
  const points = readings.map(
    ({ hist, rsiBand }) => MACD_POINTS[classifyMacd(hist)] + RSI_POINTS[rsiBand],
  );
  return clampNumber(roundHalfAwayFromZero(computeSum(points)), -MAX_GAUGE_SCORE, MAX_GAUGE_SCORE);
}
