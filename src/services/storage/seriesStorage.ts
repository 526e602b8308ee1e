import { z } from 'zod';
import { SERIES_IDS } from '@/constants/instruments';
import { createRecord } from '@/lib/collections';
import { createEmptyCaches } from '@/lib/series/createEmptyCaches';
import type { SeriesCaches } from '@/lib/series/types';
import { readRecord, writeRecord, type KeyValueStorage } from './records';
import { decodeSeries, encodeSeries } from './seriesRecord';

/** A series whose record is absent or corrupt is empty. */
export function readSeriesCaches(storage: KeyValueStorage, fallbackSymbol: string): SeriesCaches {
  const emptyCaches = createEmptyCaches(fallbackSymbol);
  const journal = readRecord(storage, 'seriesJournal', z.record(z.unknown()));

  return createRecord(SERIES_IDS, (id) => {
    const { symbol } = emptyCaches[id];
    return (
      decodeSeries(id, symbol, journal?.[id]) ??
      decodeSeries(id, symbol, readRecord(storage, `series.${symbol}`, z.unknown())) ??
      emptyCaches[id]
    );
  });
}

/**
 * Each series has its own record, so corruption is limited to one series. The write-ahead journal makes
 * the set atomic: an interrupted write never leaves today's series mixed with yesterday's.
 */
export function writeSeriesCaches(storage: KeyValueStorage, caches: SeriesCaches): void {
  const records = createRecord(SERIES_IDS, (id) => encodeSeries(caches[id]));
  writeRecord(storage, 'seriesJournal', records);
  for (const record of Object.values(records)) {
    writeRecord(storage, `series.${record.symbol}`, record);
  }
  storage.remove('seriesJournal');
}
