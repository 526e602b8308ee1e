import type { SeriesId } from '@/constants/instruments';
import { MAX_SERIES_AGE } from '@/constants/rules';
import type { IsoDate } from '@/lib/calendar/isoDate';
import { countSessionsAfter } from '@/lib/calendar/sessions';
import { evaluateSeries, getMinBarCount, isAvailable } from './evaluateSeries';
import { findPlausibilityError } from './plausibility';
import { selectBars } from './selectBars';
import type { Bar, SeriesCache } from './types';

/** Returns the bars among `rows` that replace those in `cache`, or throws when none may. */
export function validateResponse(
  id: SeriesId,
  rows: readonly Bar[],
  cache: SeriesCache,
  sessionDate: IsoDate,
): Bar[] {
  const { symbol } = cache;
  const bars = selectBars(id, rows, sessionDate);
  const newestBar = bars.at(-1);
  if (!newestBar) {
    throw new Error(
      `bars must include a session close up to ${sessionDate} for symbol ${symbol}, received none in ${rows.length} rows`,
    );
  }

  const plausibilityError = findPlausibilityError(id, bars);
  if (plausibilityError) throw new Error(plausibilityError);

  if (isAvailable(evaluateSeries(id, cache, sessionDate))) {
    const { unavailableReason } = evaluateSeries(id, { ...cache, bars }, sessionDate);
    if (unavailableReason === 'tooOld') {
      throw new Error(
        `newest date must be within ${MAX_SERIES_AGE} sessions of ${sessionDate} for symbol ${symbol}, received ${newestBar.date}`,
      );
    }
    if (unavailableReason === 'tooShort') {
      throw new Error(
        `bar count must be at least ${getMinBarCount(id)} for symbol ${symbol}, received ${bars.length}`,
      );
    }
  }

  if (isClockBehindCache(cache, newestBar, sessionDate)) {
    throw new Error(
      `the clock must not be behind the cached bars for symbol ${symbol}, received session ${sessionDate}`,
    );
  }
  return bars;
}

/**
 * A clock set far back truncates the response, and storing that would delete the later closes.
 * Requiring `newestBar` in the cache lets any new close through, so future-dated cached bars cannot
 * block later refreshes.
 */
function isClockBehindCache(cache: SeriesCache, newestBar: Bar, sessionDate: IsoDate): boolean {
  const newestCachedDate = cache.bars.at(-1)?.date ?? sessionDate;
  return (
    countSessionsAfter(sessionDate, newestCachedDate) > MAX_SERIES_AGE &&
    cache.bars.some((bar) => bar.date === newestBar.date && bar.close === newestBar.close)
  );
}
