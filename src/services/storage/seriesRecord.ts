import { z } from 'zod';
import type { SeriesId } from '@/constants/instruments';
import { MAX_BAR_COUNT } from '@/constants/rules';
import { isIsoDate, type IsoDate } from '@/lib/calendar/isoDate';
import { getItem } from '@/lib/collections';
import { findPlausibilityError } from '@/lib/series/plausibility';
import { SERIES_STATUSES, type SeriesCache } from '@/lib/series/types';
import { timestampSchema } from './records';

// Bars are stored as columns, each checked in one pass, because they are read before the first frame.
const seriesRecordSchema = z
  .object({
    symbol: z.string(),
    source: z.string(),
    dates: z.custom<IsoDate[]>(isAscendingDateArray),
    closes: z.custom<number[]>((value) => Array.isArray(value) && value.every(Number.isFinite)),
    fetchedAt: timestampSchema.nullable(),
    lastAttemptAt: timestampSchema.nullable(),
    lastError: z.string().nullable(),
    status: z.enum(SERIES_STATUSES),
  })
  .refine(({ dates, closes }) => dates.length === closes.length && dates.length <= MAX_BAR_COUNT);

export function encodeSeries({
  bars,
  ...metadata
}: SeriesCache): z.infer<typeof seriesRecordSchema> {
  return {
    ...metadata,
    source: bars.at(-1)?.source ?? '',
    dates: bars.map((bar) => bar.date),
    closes: bars.map((bar) => bar.close),
  };
}

/** Returns null unless `record` is a valid series of `symbol`. */
export function decodeSeries(id: SeriesId, symbol: string, record: unknown): SeriesCache | null {
  const { data } = seriesRecordSchema.safeParse(record);
  if (data?.symbol !== symbol) return null;
  const { source, dates, closes, ...metadata } = data;
  const bars = dates.map((date, index) => ({
    symbol,
    date,
    close: getItem(closes, index),
    source,
  }));
  return findPlausibilityError(id, bars) ? null : { ...metadata, bars };
}

function isAscendingDateArray(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    value.every((date, index) => isIsoDate(date) && (index === 0 || date > value[index - 1]))
  );
}
