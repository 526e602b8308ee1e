import { isFundSymbol, type SeriesId } from '@/constants/instruments';
import { MAX_BAR_COUNT } from '@/constants/rules';
import type { IsoDate } from '@/lib/calendar/isoDate';
import { selectBars } from '@/lib/series/selectBars';
import type { Bar } from '@/lib/series/types';
import type { QuoteSource } from '@/services/quotes/QuoteSource';

/**
 * Returns a factory of sources that answer as `liveSource` would have on a session up to `endDate`.
 * Each series is downloaded once, when it is first requested.
 */
export function createReplaySourceFactory(
  liveSource: QuoteSource,
  endDate: IsoDate,
): (sessionDate: IsoDate) => QuoteSource {
  const downloads: Partial<Record<SeriesId, Promise<Bar[]>>> = {};

  async function getBars(id: SeriesId, sessionDate: IsoDate, downloadRows: () => Promise<Bar[]>) {
    downloads[id] ??= downloadRows().then((rows) => selectBars(id, rows, endDate, Infinity));
    const bars = await downloads[id];
    const endIndex = bars.findLastIndex((bar) => bar.date <= sessionDate) + 1;
    return bars.slice(Math.max(0, endIndex - MAX_BAR_COUNT), endIndex);
  }

  return (sessionDate) => ({
    getDailyBars: (symbol, sessions) =>
      getBars(isFundSymbol(symbol) ? symbol : 'fallback', sessionDate, () =>
        liveSource.getDailyBars(symbol, sessions),
      ),
    getYield: (tenor) => getBars(tenor, sessionDate, () => liveSource.getYield(tenor)),
  });
}
