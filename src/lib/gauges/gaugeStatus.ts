import type { IsoDate } from '@/lib/calendar/isoDate';
import { isAvailable } from '@/lib/series/evaluateSeries';
import type { SeriesState } from '@/lib/series/types';

export interface GaugeStatus {
  state: 'current' | 'stale' | 'sourceUnavailable' | 'insufficientHistory';
  /** The oldest of the newest bar dates of the inputs that cause `state`. */
  date: IsoDate | null;
  lastAttemptAt: number | null;
  /** The symbols of the inputs that cause `state`. */
  symbols: string[];
}

/** Explains how current a gauge is, or why it has no score, from its input series. */
export function getGaugeStatus(inputs: readonly SeriesState[], hasScore: boolean): GaugeStatus {
  if (hasScore) {
    const staleInputs = inputs.filter((series) => series.status === 'stale');
    return staleInputs.length > 0
      ? createStatus('stale', staleInputs)
      : createStatus('current', inputs);
  }
  const unavailableInputs = inputs.filter((series) => !isAvailable(series));
  const failedInputs = unavailableInputs.filter(
    (series) => series.unavailableReason !== 'tooShort',
  );
  return failedInputs.length > 0
    ? createStatus('sourceUnavailable', failedInputs)
    : createStatus('insufficientHistory', unavailableInputs);
}

function createStatus(state: GaugeStatus['state'], inputs: readonly SeriesState[]): GaugeStatus {
  const dates = inputs.flatMap((series) => series.newestDate ?? []).sort();
  return {
    state,
    date: dates[0] ?? null,
    lastAttemptAt: inputs[0]?.lastAttemptAt ?? null,
    symbols: inputs.map((series) => series.symbol),
  };
}
