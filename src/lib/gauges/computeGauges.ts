import {
  FUND_PAIRS,
  FUND_SYMBOLS,
  GAUGE_INPUTS,
  type Gauge,
  type Instrument,
} from '@/constants/instruments';
import type { IsoDate } from '@/lib/calendar/isoDate';
import { isAvailable } from '@/lib/series/evaluateSeries';
import type { SeriesState } from '@/lib/series/types';
import { computeBreadthPair, type BreadthPair } from './breadth';
import { computeMomentumReading, scoreMomentum, type MomentumReading } from './momentum';
import { computeTrendRow, scoreTrend, type TrendRow } from './trend';
import {
  computeTenYearReading,
  computeTwoYearReading,
  DIRECTION_SCORES,
  PHASE_SCORES,
  type TenYearReading,
  type TwoYearReading,
} from './yields';

/** The series behind each instrument. `2Y` holds the fallback series when that one is in use. */
export type InstrumentSeries = Record<Instrument, SeriesState>;

/** A null score marks an unavailable gauge. */
export type GaugeScores = Record<Gauge, number | null>;

/** The readings of every available series, including those whose gauge is unavailable. */
export interface GaugeReadings {
  trendRows: TrendRow[];
  breadthPairs: BreadthPair[];
  tenYear: TenYearReading | null;
  twoYear: TwoYearReading | null;
  momentumReadings: MomentumReading[];
  /** Whether the trend score includes the penalty for narrow leadership. */
  isNarrow: boolean;
  scores: GaugeScores;
}

export function computeGauges(
  series: InstrumentSeries,
  sessionDate: IsoDate,
  fallbackName: string | null,
): GaugeReadings {
  const hasSeries = (instrument: Instrument) => isAvailable(series[instrument]);

  const trendRows = FUND_SYMBOLS.filter(hasSeries).map((symbol) =>
    computeTrendRow(symbol, series[symbol].bars),
  );
  const breadthPairs = FUND_PAIRS.filter(
    (pair) => hasSeries(pair.capSymbol) && hasSeries(pair.equalSymbol),
  )
    .map((pair) =>
      computeBreadthPair(pair, series[pair.capSymbol].bars, series[pair.equalSymbol].bars),
    )
    .filter((pair) => pair !== null);
  const tenYear = hasSeries('10Y') ? computeTenYearReading(series['10Y'].bars) : null;
  const twoYear = hasSeries('2Y') ? computeTwoYearReading(series['2Y'].bars, fallbackName) : null;
  const momentumReadings = GAUGE_INPUTS.momentum
    .filter(hasSeries)
    .map((symbol) => computeMomentumReading(symbol, series[symbol].bars, sessionDate));

  const hasTrend = breadthPairs.length === FUND_PAIRS.length;
  const isNarrow = hasTrend && breadthPairs.some((pair) => pair.narrow);
  const lights = trendRows.map((row) => row.light);
  const scores = {
    trend: hasTrend ? scoreTrend(lights, isNarrow) : null,
    ten: tenYear ? DIRECTION_SCORES[tenYear.direction] : null,
    two: twoYear ? PHASE_SCORES[twoYear.phase] : null,
    momentum: GAUGE_INPUTS.momentum.every(hasSeries) ? scoreMomentum(momentumReadings) : null,
  };
  return { trendRows, breadthPairs, tenYear, twoYear, momentumReadings, isNarrow, scores };
}
