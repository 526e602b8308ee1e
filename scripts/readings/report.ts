import { GAUGES, type Gauge } from '@/constants/instruments';
import { roundWithinCategory } from '@/lib/arithmetic';
import { isNarrowSpread } from '@/lib/gauges/breadth';
import { classifyMacd, classifyRsi, type MomentumReading } from '@/lib/gauges/momentum';
import { classifyPhase, type YieldReading } from '@/lib/gauges/yields';
import type { SeriesCache, SeriesCaches } from '@/lib/series/types';
import type { Readings } from '@/lib/verdict/computeReadings';

interface GaugeScore {
  gauge: Gauge;
  score: number | null;
}

export function formatJsonReport(readings: Readings, caches: SeriesCaches): string {
  return JSON.stringify({
    sessionDate: readings.sessionDate,
    verdict: readings.verdict,
    gaugeScores: GAUGES.map((gauge): GaugeScore => ({ gauge, score: readings.scores[gauge] })),
    trendRows: readings.trendRows,
    breadthPairs: readings.breadthPairs,
    yieldReadings: listYieldReadings(readings),
    momentumReadings: readings.momentumReadings,
    series: listRequestedCaches(caches).map(({ symbol, status, lastError }) => ({
      symbol,
      status,
      error: lastError,
    })),
  });
}

export function formatTextReport(readings: Readings, caches: SeriesCaches): string {
  const { grade, asOf, darkCount } = readings.verdict;
  const scores = GAUGES.map((gauge) => `${gauge} ${readings.scores[gauge] ?? 'dark'}`);
  return [
    `${readings.sessionDate}: ${grade ?? 'Not enough data'} (as of ${asOf ?? 'no date'}, ${darkCount} of ${GAUGES.length} gauges dark)`,
    `Scores    ${scores.join(', ')}`,
    ...readings.trendRows.map(
      ({ symbol, close, ema9, ema21, light }) =>
        `Trend     ${symbol} ${close.toFixed(2)}, EMA 9 ${ema9.toFixed(2)}, EMA 21 ${ema21.toFixed(2)}, ${light}`,
    ),
    ...readings.breadthPairs.map(
      ({ capSymbol, equalSymbol, spreadPct, narrow }) =>
        `Breadth   ${capSymbol} vs ${equalSymbol} ${roundWithinCategory(spreadPct, 1, isNarrowSpread).toFixed(1)} pt${narrow ? ', narrow' : ''}`,
    ),
    ...listYieldReadings(readings).map((reading) => `Yield     ${describeYield(reading)}`),
    ...readings.momentumReadings.map((reading) => `Momentum  ${describeMomentum(reading)}`),
    ...listRequestedCaches(caches).map((cache) => `Series    ${describeCache(cache)}`),
  ].join('\n  ');
}

function listYieldReadings({ tenYear, twoYear }: Readings): YieldReading[] {
  return [tenYear, twoYear].filter((reading) => reading !== null);
}

function listRequestedCaches(caches: SeriesCaches): SeriesCache[] {
  return Object.values(caches).filter((cache) => cache.lastAttemptAt !== null);
}

function describeYield(reading: YieldReading): string {
  const quote = `${reading.fallbackName ?? reading.tenor} ${reading.value.toFixed(2)}%`;
  return reading.tenor === '10Y'
    ? `${quote}, mean ${reading.mean5.toFixed(3)}%, ${reading.direction}`
    : `${quote}, move ${roundWithinCategory(reading.moveBp, 0, classifyPhase)} bp, ${reading.phase}`;
}

function describeMomentum({ symbol, rsi, rsiBand, hist, lastCrossDate }: MomentumReading): string {
  const rsiText = roundWithinCategory(rsi, 1, classifyRsi).toFixed(1);
  return `${symbol} RSI ${rsiText} ${rsiBand}, MACD ${classifyMacd(hist)} signal, last cross ${lastCrossDate ?? 'none'}`;
}

function describeCache({ symbol, status, bars, lastError }: SeriesCache): string {
  return `${symbol} ${status}: ${lastError ?? `${bars.length} bars to ${bars.at(-1)?.date ?? 'no date'}`}`;
}
