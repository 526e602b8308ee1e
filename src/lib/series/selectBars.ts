import { isFundSymbol, type SeriesId } from '@/constants/instruments';
import { MAX_BAR_COUNT } from '@/constants/rules';
import type { IsoDate } from '@/lib/calendar/isoDate';
import { isPublicationDate } from '@/lib/calendar/sessions';
import { getCalendarId } from './evaluateSeries';
import type { Bar } from './types';

/**
 * Returns the newest `maxCount` real closes among `rows`, up to `sessionDate`, in ascending order.
 * A fund close of 0 is a feed's placeholder. Of two rows with one date, the later row wins.
 */
export function selectBars(
  id: SeriesId,
  rows: readonly Bar[],
  sessionDate: IsoDate,
  maxCount = MAX_BAR_COUNT,
): Bar[] {
  const isFund = isFundSymbol(id);
  const rowByDate = new Map<IsoDate, Bar>();
  for (const row of rows) {
    const isPlaceholder = isFund && row.close === 0;
    if (!isPlaceholder && row.date <= sessionDate) rowByDate.set(row.date, row);
  }
  const newestFirst = [...rowByDate.values()].sort((left, right) =>
    left.date < right.date ? 1 : -1,
  );

  const calendar = getCalendarId(id);
  const bars: Bar[] = [];
  for (const row of newestFirst) {
    if (bars.length === maxCount) break;
    if (isPublicationDate(row.date, calendar)) bars.push(row);
  }
  return bars.reverse();
}
