import { isAvailable } from './evaluateSeries';
import type { SeriesState } from './types';

/**
 * Chooses the one instrument that serves the 2-year gauge. When neither is available, the result is
 * the one whose saved chart is shown.
 */
export function selectTwoYearSeries(primary: SeriesState, fallback: SeriesState): SeriesState {
  if (isAvailable(primary) !== isAvailable(fallback)) {
    return isAvailable(primary) ? primary : fallback;
  }
  if (isAvailable(primary) && primary.lastError === null) return primary;
  if (isAvailable(fallback) && fallback.lastError === null) return fallback;
  return (fallback.newestDate ?? '') > (primary.newestDate ?? '') ? fallback : primary;
}
