import {
  GAUGE_INPUTS,
  GAUGES,
  INSTRUMENTS,
  type FallbackInstrument,
  type Gauge,
} from '@/constants/instruments';
import type { Grade } from '@/constants/rules';
import type { IsoDate } from '@/lib/calendar/isoDate';
import { createRecord } from '@/lib/collections';
import {
  computeGauges,
  type GaugeReadings,
  type InstrumentSeries,
} from '@/lib/gauges/computeGauges';
import { getGaugeStatus, type GaugeStatus } from '@/lib/gauges/gaugeStatus';
import { evaluateSeries } from '@/lib/series/evaluateSeries';
import { selectTwoYearSeries } from '@/lib/series/selectTwoYearSeries';
import type { SeriesCaches } from '@/lib/series/types';
import { computeGrade } from './grade';

interface Verdict {
  grade: Grade | null;
  /** The newest bar date among the available gauges. */
  asOf: IsoDate | null;
  darkCount: number;
}

export interface Readings extends GaugeReadings {
  sessionDate: IsoDate;
  series: InstrumentSeries;
  /** Set when `series['2Y']` is the fallback instrument. */
  fallbackName: string | null;
  statuses: Record<Gauge, GaugeStatus>;
  verdict: Verdict;
}

/** Derives every reading from the cached bars, as of the latest completed session `sessionDate`. */
export function computeReadings(
  caches: SeriesCaches,
  sessionDate: IsoDate,
  fallback: FallbackInstrument,
): Readings {
  const primarySeries = createRecord(INSTRUMENTS, (id) =>
    evaluateSeries(id, caches[id], sessionDate),
  );
  const fallbackSeries = evaluateSeries('fallback', caches.fallback, sessionDate);
  const series = {
    ...primarySeries,
    '2Y': selectTwoYearSeries(primarySeries['2Y'], fallbackSeries),
  };
  const fallbackName = series['2Y'].id === 'fallback' ? fallback.name : null;

  const gauges = computeGauges(series, sessionDate, fallbackName);
  const getInputs = (gauge: Gauge) => GAUGE_INPUTS[gauge].map((instrument) => series[instrument]);
  const hasScore = (gauge: Gauge) => gauges.scores[gauge] !== null;

  const availableGauges = GAUGES.filter(hasScore);
  const newestDates = availableGauges.flatMap(getInputs).map((input) => input.newestDate);
  return {
    ...gauges,
    sessionDate,
    series,
    fallbackName,
    statuses: createRecord(GAUGES, (gauge) => getGaugeStatus(getInputs(gauge), hasScore(gauge))),
    verdict: {
      grade: computeGrade(gauges.scores),
      asOf: newestDates.sort().at(-1) ?? null,
      darkCount: GAUGES.length - availableGauges.length,
    },
  };
}
