import type { FundSymbol } from '@/constants/instruments';
import {
  FAST_EMA_PERIOD,
  MAX_GAUGE_SCORE,
  NARROW_PENALTY,
  SLOW_EMA_PERIOD,
} from '@/constants/rules';
import {
  clampNumber,
  compareNumbers,
  computeReturnPct,
  computeSum,
  roundHalfAwayFromZero,
} from '@/lib/arithmetic';
import { getItem } from '@/lib/collections';
import { computeEma } from '@/lib/indicators/ema';
import { getLatestValue } from '@/lib/indicators/values';
import type { Bar } from '@/lib/series/types';

export type Light = 'green' | 'amber' | 'red';

export interface TrendRow {
  symbol: FundSymbol;
  close: number;
  /** The return since the previous bar. */
  changePct: number;
  ema9: number;
  ema21: number;
  light: Light;
}

const LIGHT_POINTS: Record<Light, number> = { green: 0.5, amber: 0, red: -0.5 };

export function classifyLight(close: number, ema9: number, ema21: number): Light {
  if (compareNumbers(close, Math.max(ema9, ema21)) > 0) return 'green';
  if (compareNumbers(close, Math.min(ema9, ema21)) < 0) return 'red';
  return 'amber';
}

export function computeTrendRow(symbol: FundSymbol, bars: readonly Bar[]): TrendRow {
  const closes = bars.map((bar) => bar.close);
  const close = getItem(closes, -1);
  const changePct = computeReturnPct(getItem(closes, -2), close);
  const ema9 = getLatestValue(computeEma(closes, FAST_EMA_PERIOD));
  const ema21 = getLatestValue(computeEma(closes, SLOW_EMA_PERIOD));
  return { symbol, close, changePct, ema9, ema21, light: classifyLight(close, ema9, ema21) };
}

/** The trend score before the penalty for narrow leadership. */
export function scoreLights(lights: readonly Light[]): number {
  return roundHalfAwayFromZero(computeSum(lights.map((light) => LIGHT_POINTS[light])));
}

export function scoreTrend(lights: readonly Light[], isNarrow: boolean): number {
  const score = scoreLights(lights) + (isNarrow ? NARROW_PENALTY : 0);
  return clampNumber(score, -MAX_GAUGE_SCORE, MAX_GAUGE_SCORE);
}
