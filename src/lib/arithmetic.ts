const FLOATING_POINT_NOISE = 1e-9;

/** Returns the sign of `left - right`, ignoring floating-point noise. Every rule compares with it. */
export function compareNumbers(left: number, right: number): -1 | 0 | 1 {
  const difference = left - right;
  if (difference > FLOATING_POINT_NOISE) return 1;
  if (difference < -FLOATING_POINT_NOISE) return -1;
  return 0;
}

/** Never returns negative zero. */
export function roundHalfAwayFromZero(value: number, fractionDigits = 0): number {
  const scale = 10 ** fractionDigits;
  const magnitude = Math.round((Math.abs(value) + FLOATING_POINT_NOISE) * scale) / scale;
  return magnitude === 0 ? 0 : Math.sign(value) * magnitude;
}

/**
 * Rounds `value` for display without changing the result of `classify`, so that a figure never
 * contradicts its tag: an RSI of 69.96 is neutral and becomes 69.9, not 70.0.
 */
export function roundWithinCategory(
  value: number,
  fractionDigits: number,
  classify: (value: number) => unknown,
): number {
  const rounded = roundHalfAwayFromZero(value, fractionDigits);
  if (classify(rounded) === classify(value)) return rounded;
  const step = Math.sign(value - rounded) / 10 ** fractionDigits;
  return roundHalfAwayFromZero(rounded + step, fractionDigits);
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function computeMean(values: readonly number[]): number {
  return computeSum(values) / values.length;
}

export function computeReturnPct(startValue: number, endValue: number): number {
  return (endValue / startValue - 1) * 100;
}
