import {
  BP_PER_PERCENT,
  TEN_YEAR_MEAN_PERIOD,
  TEN_YEAR_THRESHOLD_BP,
  TWO_YEAR_FIT_PERIOD,
  TWO_YEAR_THRESHOLD_BP,
} from '@/constants/rules';
import { compareNumbers, computeMean } from '@/lib/arithmetic';
import { getItem } from '@/lib/collections';
import { computeLinearFit } from '@/lib/indicators/linearFit';
import type { Bar } from '@/lib/series/types';

export type YieldDirection = 'falling' | 'steady' | 'rising';
export type RatePhase = 'cuts' | 'hold' | 'tightening';

export interface TenYearReading {
  tenor: '10Y';
  value: number;
  mean5: number;
  /** `value` minus `mean5`. */
  deviationBp: number;
  direction: YieldDirection;
  slopeBpPerDay: null;
  moveBp: null;
  phase: null;
  fallbackName: null;
}

export interface TwoYearReading {
  tenor: '2Y';
  value: number;
  mean5: null;
  slopeBpPerDay: number;
  moveBp: number;
  phase: RatePhase;
  fallbackName: string | null;
}

/** Each tenor has the other's fields as null, because `npm run readings` prints one record shape. */
export type YieldReading = TenYearReading | TwoYearReading;

export const DIRECTION_SCORES: Record<YieldDirection, number> = {
  falling: 1,
  steady: 0,
  rising: -1,
};
export const PHASE_SCORES: Record<RatePhase, number> = { cuts: 1, hold: 0, tightening: -2 };

export function classifyDirection(deviationBp: number): YieldDirection {
  if (compareNumbers(deviationBp, -TEN_YEAR_THRESHOLD_BP) <= 0) return 'falling';
  if (compareNumbers(deviationBp, TEN_YEAR_THRESHOLD_BP) >= 0) return 'rising';
  return 'steady';
}

export function classifyPhase(moveBp: number): RatePhase {
  if (compareNumbers(moveBp, -TWO_YEAR_THRESHOLD_BP) <= 0) return 'cuts';
  if (compareNumbers(moveBp, TWO_YEAR_THRESHOLD_BP) >= 0) return 'tightening';
  return 'hold';
}

export function computeTenYearReading(bars: readonly Bar[]): TenYearReading {
  const closes = bars.slice(-TEN_YEAR_MEAN_PERIOD).map((bar) => bar.close);
  const value = getItem(closes, -1);
  const mean5 = computeMean(closes);
  const deviationBp = (value - mean5) * BP_PER_PERCENT;
  return {
    tenor: '10Y',
    value,
    mean5,
    deviationBp,
    direction: classifyDirection(deviationBp),
    slopeBpPerDay: null,
    moveBp: null,
    phase: null,
    fallbackName: null,
  };
}

export function computeTwoYearReading(
  bars: readonly Bar[],
  fallbackName: string | null,
): TwoYearReading {
  const closes = bars.slice(-TWO_YEAR_FIT_PERIOD).map((bar) => bar.close);
  const slopeBpPerDay = computeLinearFit(closes).slope * BP_PER_PERCENT;
  const moveBp = slopeBpPerDay * (TWO_YEAR_FIT_PERIOD - 1);
  return {
    tenor: '2Y',
    value: getItem(closes, -1),
    mean5: null,
    slopeBpPerDay,
    moveBp,
    phase: classifyPhase(moveBp),
    fallbackName,
  };
}
