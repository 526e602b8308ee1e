import { computeMean, computeSum } from '@/lib/arithmetic';

interface LinearFit {
  slope: number;
  intercept: number;
}

/** Least-squares fit of two or more `values` against their index. */
export function computeLinearFit(values: readonly number[]): LinearFit {
  const meanIndex = (values.length - 1) / 2;
  const meanValue = computeMean(values);
  const covariance = computeSum(
    values.map((value, index) => (index - meanIndex) * (value - meanValue)),
  );
  const variance = computeSum(values.map((_, index) => (index - meanIndex) ** 2));
  const slope = covariance / variance;
  return { slope, intercept: meanValue - slope * meanIndex };
}
