import { computeMean } from '@/lib/arithmetic';
import type { IndicatorValues } from './values';

/** Exponential moving average, seeded with the simple mean of the first `period` non-null values. */
export function computeEma(values: IndicatorValues, period: number): IndicatorValues {
  const alpha = 2 / (period + 1);
  const emaValues = Array<number | null>(values.length).fill(null);
  const seedValues: number[] = [];
  let ema: number | null = null;

  for (let index = 0; index < values.length; index += 1) {
    const value = values[index] ?? null;
    if (value === null) continue;
    if (ema === null) {
      seedValues.push(value);
      if (seedValues.length === period) ema = computeMean(seedValues);
    } else {
      ema += alpha * (value - ema);
    }
    emaValues[index] = ema;
  }
  return emaValues;
}
