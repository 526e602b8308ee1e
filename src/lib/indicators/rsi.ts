import type { IndicatorValues } from './values';

/** Relative strength index with Wilder's smoothing. The first value is at index `period`. */
export function computeRsi(closes: readonly number[], period: number): IndicatorValues {
  let averageGain = 0;
  let averageLoss = 0;

  return closes.map((close, index) => {
    const change = close - (closes[index - 1] ?? close);
    // The first `period` changes accumulate into a simple mean; later ones decay the average.
    const decay = index <= period ? 1 : (period - 1) / period;
    averageGain *= decay;
    averageLoss *= decay;
    if (change > 0) averageGain += change / period;
    else averageLoss -= change / period;

    if (index < period) return null;
    const averageMove = averageGain + averageLoss;
    return averageMove === 0 ? 50 : 100 * (averageGain / averageMove);
  });
}
