import { isFundSymbol, type SeriesId } from '@/constants/instruments';
import {
  MAX_SERIES_AGE,
  MIN_FUND_BAR_COUNT,
  TEN_YEAR_MEAN_PERIOD,
  TWO_YEAR_FIT_PERIOD,
} from '@/constants/rules';
import type { CalendarId } from '@/lib/calendar/holidays';
import type { IsoDate } from '@/lib/calendar/isoDate';
import { countSessionsAfter } from '@/lib/calendar/sessions';
import type { SeriesCache, SeriesState } from './types';

export function getCalendarId(id: SeriesId): CalendarId {
  return isFundSymbol(id) ? 'nyse' : 'yield';
}

export function getMinBarCount(id: SeriesId): number {
  if (isFundSymbol(id)) return MIN_FUND_BAR_COUNT;
  return id === '10Y' ? TEN_YEAR_MEAN_PERIOD : TWO_YEAR_FIT_PERIOD;
}

/** Derives whether `cache` is current, stale or unavailable as of `sessionDate`. */
export function evaluateSeries(
  id: SeriesId,
  cache: SeriesCache,
  sessionDate: IsoDate,
): SeriesState {
  const bars = cache.bars.slice(0, cache.bars.findLastIndex((bar) => bar.date <= sessionDate) + 1);
  const newestDate = bars.at(-1)?.date ?? null;
  const series = { ...cache, id, bars, newestDate };

  if (newestDate === null) return { ...series, status: 'failed', unavailableReason: 'noBars' };
  const age = countSessionsAfter(newestDate, sessionDate, getCalendarId(id));
  if (age > MAX_SERIES_AGE) return { ...series, status: 'failed', unavailableReason: 'tooOld' };
  if (bars.length < getMinBarCount(id)) {
    return { ...series, status: 'failed', unavailableReason: 'tooShort' };
  }

  const isCurrent = age === 0 && cache.lastError === null;
  return { ...series, status: isCurrent ? 'ok' : 'stale', unavailableReason: null };
}

export function isAvailable(series: SeriesCache): boolean {
  return series.status !== 'failed';
}
