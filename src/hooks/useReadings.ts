import type { Readings } from '@/lib/verdict/computeReadings';
import type { HistoryEntry } from '@/lib/verdict/history';
import { createRequiredContext } from './createRequiredContext';

interface ReadingsWithHistory extends Readings {
  verdictHistory: readonly HistoryEntry[];
}

export const [ReadingsContext, useReadings] =
  createRequiredContext<ReadingsWithHistory>('ReadingsContext');
