import type { Tenor } from '@/constants/instruments';
import type { Bar } from '@/lib/series/types';

export const REQUEST_TIMEOUT_MS = 10_000;

/**
 * A provider of daily closes. Each call resolves with every row that it parsed, in any order, or
 * rejects within REQUEST_TIMEOUT_MS with an error that names the symbol. It never retries.
 */
export interface QuoteSource {
  getDailyBars(symbol: string, sessions: number): Promise<Bar[]>;
  getYield(tenor: Tenor): Promise<Bar[]>;
}
