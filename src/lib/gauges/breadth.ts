import type { FundPair } from '@/constants/instruments';
import { BREADTH_SESSION_COUNT, NARROW_SPREAD_PCT } from '@/constants/rules';
import { compareNumbers, computeReturnPct } from '@/lib/arithmetic';
import type { IsoDate } from '@/lib/calendar/isoDate';
import { shiftSession } from '@/lib/calendar/sessions';
import { getItem } from '@/lib/collections';
import type { Bar } from '@/lib/series/types';

export interface BreadthPair extends FundPair {
  spreadPct: number;
  narrow: boolean;
}

export function isNarrowSpread(spreadPct: number): boolean {
  return compareNumbers(spreadPct, NARROW_SPREAD_PCT) >= 0;
}

/** Returns null when the two funds have no common date far enough back. */
export function computeBreadthPair(
  pair: FundPair,
  capBars: readonly Bar[],
  equalBars: readonly Bar[],
): BreadthPair | null {
  const end = findLatestCommonCloses(capBars, equalBars, getItem(capBars, -1).date);
  if (!end) return null;
  const start = findLatestCommonCloses(
    capBars,
    equalBars,
    shiftSession(end.date, -BREADTH_SESSION_COUNT),
  );
  if (!start) return null;

  const spreadPct =
    computeReturnPct(start.capClose, end.capClose) -
    computeReturnPct(start.equalClose, end.equalClose);
  return { ...pair, spreadPct, narrow: isNarrowSpread(spreadPct) };
}

function findLatestCommonCloses(
  capBars: readonly Bar[],
  equalBars: readonly Bar[],
  maxDate: IsoDate,
) {
  for (let index = capBars.length - 1; index >= 0; index -= 1) {
    const { date, close } = getItem(capBars, index);
    if (date > maxDate) continue;
    const equalBar = equalBars.findLast((bar) => bar.date === date);
    if (equalBar) return { date, capClose: close, equalClose: equalBar.close };
  }
  return null;
}
