import { MACD_FAST_PERIOD, MACD_SIGNAL_PERIOD, MACD_SLOW_PERIOD } from '@/constants/rules';
import { compareNumbers } from '@/lib/arithmetic';
import { computeEma } from './ema';
import type { IndicatorValues } from './values';

interface MacdValues {
  macd: IndicatorValues;
  signal: IndicatorValues;
  histogram: IndicatorValues;
}

export interface MacdCross {
  direction: 'bull' | 'bear';
  index: number;
}

export function computeMacd(closes: readonly number[]): MacdValues {
  const macd = subtractValues(
    computeEma(closes, MACD_FAST_PERIOD),
    computeEma(closes, MACD_SLOW_PERIOD),
  );
  const signal = computeEma(macd, MACD_SIGNAL_PERIOD);
  return { macd, signal, histogram: subtractValues(macd, signal) };
}

/** Finds the latest sign change. Zero has no sign, so `+, 0, -` crosses on the negative bar. */
export function findLastCross(histogram: IndicatorValues): MacdCross | null {
  let runStart: MacdCross | null = null;
  for (let index = histogram.length - 1; index >= 0; index -= 1) {
    const sign = compareNumbers(histogram[index] ?? 0, 0);
    if (sign === 0) continue;
    const direction = sign > 0 ? 'bull' : 'bear';
    if (runStart && runStart.direction !== direction) return runStart;
    runStart = { direction, index };
  }
  return null;
}

function subtractValues(left: IndicatorValues, right: IndicatorValues): IndicatorValues {
  return left.map((leftValue, index) => {
    const rightValue = right[index] ?? null;
    return leftValue === null || rightValue === null ? null : leftValue - rightValue;
  });
}
