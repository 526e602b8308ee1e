import type { SeriesId } from '@/constants/instruments';
import type { IsoDate } from '@/lib/calendar/isoDate';

export interface Bar {
  symbol: string;
  date: IsoDate;
  close: number;
  source: string;
}

export const SERIES_STATUSES = ['ok', 'stale', 'failed'] as const;

export interface SeriesCache {
  symbol: string;
  /** In ascending date order, with no date twice. */
  bars: readonly Bar[];
  /** Epoch milliseconds of the last successful request. */
  fetchedAt: number | null;
  /** Epoch milliseconds of the last request. */
  lastAttemptAt: number | null;
  /** Null after a successful request. */
  lastError: string | null;
  /** As of the last write. `evaluateSeries` recomputes it on read. */
  status: (typeof SERIES_STATUSES)[number];
}

export type SeriesCaches = Record<SeriesId, SeriesCache>;

type UnavailableReason = 'noBars' | 'tooOld' | 'tooShort';

/** A SeriesCache as of one session: `bars` has none after it, and `status` is current. */
export interface SeriesState extends SeriesCache {
  id: SeriesId;
  newestDate: IsoDate | null;
  unavailableReason: UnavailableReason | null;
}
