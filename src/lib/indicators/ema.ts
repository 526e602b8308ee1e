import { computeMean } from '@/lib/arithmetic';
import type { IndicatorValues } from './values';

/** Exponential moving average, seeded with the simple mean of the first `period` non-null values. */
export function computeEma(values: IndicatorValues, period: number): IndicatorValues {
  const alpha = 2 / (period + 1);
  const seedValues: number[] = [];
  let ema: number | null = null;

  return values.map((value) => {
    if (value === null) return null;
    if (ema === null) {
      seedValues.push(value);
      if (seedValues.length === period) ema = computeMean(seedValues);
    } else {
      ema += alpha * (value - ema);
    }
    return ema;
  });
}
