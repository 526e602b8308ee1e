import { INSTRUMENTS, type SeriesId } from '@/constants/instruments';
import { MAX_BAR_COUNT } from '@/constants/rules';
import { getLatestCompletedSession } from '@/lib/calendar/marketHours';
import { getErrorMessage } from '@/lib/errors';
import { evaluateSeries, isAvailable } from '@/lib/series/evaluateSeries';
import type { SeriesCache, SeriesCaches } from '@/lib/series/types';
import { validateResponse } from '@/lib/series/validateResponse';
import type { QuoteSource } from './QuoteSource';

/**
 * Requests every series in parallel, and resolves with the updated `caches` once all have settled.
 * It never rejects: a failure is recorded in its own series, which keeps its bars.
 */
export async function fetchCaches(
  source: QuoteSource,
  caches: SeriesCaches,
  startTime: number,
): Promise<SeriesCaches> {
  const updatedCaches = { ...caches };
  await Promise.all(
    INSTRUMENTS.map(async (id) => {
      updatedCaches[id] = await fetchCache(source, id, caches[id], startTime);
      if (id === '2Y' && needsFallback(updatedCaches[id])) {
        updatedCaches.fallback = await fetchCache(source, 'fallback', caches.fallback, startTime);
      }
    }),
  );
  return updatedCaches;
}

function needsFallback(primary: SeriesCache): boolean {
  return primary.lastError !== null || !isAvailable(primary);
}

async function fetchCache(
  source: QuoteSource,
  id: SeriesId,
  cache: SeriesCache,
  startTime: number,
): Promise<SeriesCache> {
  const sessionDate = getLatestCompletedSession(startTime);
  let updatedCache: SeriesCache;
  try {
    const rows =
      id === '10Y' || id === '2Y'
        ? await source.getYield(id)
        : await source.getDailyBars(cache.symbol, MAX_BAR_COUNT);
    const bars = validateResponse(id, rows, cache, sessionDate);
    updatedCache = { ...cache, bars, fetchedAt: startTime, lastError: null };
  } catch (error) {
    updatedCache = { ...cache, lastError: getErrorMessage(error) };
  }
  const { status } = evaluateSeries(id, updatedCache, sessionDate);
  return { ...updatedCache, lastAttemptAt: startTime, status };
}
