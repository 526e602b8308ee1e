import { isFundSymbol, type SeriesId } from '@/constants/instruments';
import { BP_PER_PERCENT } from '@/constants/rules';
import { compareNumbers, computeReturnPct } from '@/lib/arithmetic';
import type { Bar } from './types';

const MAX_FUND_MOVE_PCT = 35;
const MIN_YIELD = -5;
const MAX_YIELD = 25;
const MAX_YIELD_MOVE_BP = 150;

/** Returns an error message when `bars` indicate a split or a wrong unit, otherwise null. */
export function findPlausibilityError(id: SeriesId, bars: readonly Bar[]): string | null {
  const findViolation = isFundSymbol(id) ? findFundViolation : findYieldViolation;
  let previousClose: number | undefined;
  for (const { symbol, date, close } of bars) {
    const violation = findViolation(close, previousClose ?? close);
    if (violation) return `${violation} for symbol ${symbol}, received ${close} on ${date}`;
    previousClose = close;
  }
  return null;
}

function findFundViolation(close: number, previousClose: number): string | null {
  if (close <= 0) return 'close must be positive';
  if (compareNumbers(Math.abs(computeReturnPct(previousClose, close)), MAX_FUND_MOVE_PCT) > 0) {
    return `close must be within ${MAX_FUND_MOVE_PCT}% of the previous close ${previousClose}`;
  }
  return null;
}

function findYieldViolation(close: number, previousClose: number): string | null {
  if (compareNumbers(close, MIN_YIELD) < 0 || compareNumbers(close, MAX_YIELD) > 0) {
    return `close must be between ${MIN_YIELD} and ${MAX_YIELD}`;
  }
  if (compareNumbers(Math.abs(close - previousClose) * BP_PER_PERCENT, MAX_YIELD_MOVE_BP) > 0) {
    return `close must be within ${MAX_YIELD_MOVE_BP} bp of the previous close ${previousClose}`;
  }
  return null;
}
