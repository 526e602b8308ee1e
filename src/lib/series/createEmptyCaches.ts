import { SERIES_IDS } from '@/constants/instruments';
import { createRecord } from '@/lib/collections';
import type { SeriesCaches } from './types';

export function createEmptyCaches(fallbackSymbol: string): SeriesCaches {
  return createRecord(SERIES_IDS, (id) => ({
    symbol: id === 'fallback' ? fallbackSymbol : id,
    bars: [],
    fetchedAt: null,
    lastAttemptAt: null,
    lastError: null,
    status: 'failed',
  }));
}
