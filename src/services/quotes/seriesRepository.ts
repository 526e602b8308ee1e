import { Mutex } from 'async-mutex';
import type { SeriesCaches } from '@/lib/series/types';
import type { Clock } from '@/services/clock';
import type { KeyValueStorage } from '@/services/storage/records';
import { readSeriesCaches, writeSeriesCaches } from '@/services/storage/seriesStorage';
import { fetchCaches } from './fetchCaches';
import type { QuoteSource } from './QuoteSource';

interface SeriesRepositoryOptions {
  storage: KeyValueStorage;
  clock: Clock;
  fallbackSymbol: string;
  /** Called when the caches cannot be stored. They stay in memory and the next refresh stores them. */
  onWriteError: (error: unknown) => void;
}

interface SeriesRepository {
  getCaches(): SeriesCaches;
  /** Fetches and stores every series. A call during a running refresh joins that refresh. */
  refreshCaches(source: QuoteSource): Promise<SeriesCaches>;
}

export function createSeriesRepository({
  storage,
  clock,
  fallbackSymbol,
  onWriteError,
}: SeriesRepositoryOptions): SeriesRepository {
  const mutex = new Mutex();
  let caches = readSeriesCaches(storage, fallbackSymbol);

  async function fetchAndStoreCaches(source: QuoteSource) {
    caches = await fetchCaches(source, caches, clock.getTime());
    try {
      writeSeriesCaches(storage, caches);
    } catch (error) {
      onWriteError(error);
    }
  }

  return {
    getCaches: () => caches,
    async refreshCaches(source) {
      if (mutex.isLocked()) await mutex.waitForUnlock();
      else await mutex.runExclusive(() => fetchAndStoreCaches(source));
      return caches;
    },
  };
}
