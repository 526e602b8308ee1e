import { isSameDay } from 'date-fns/isSameDay';
import { GAUGE_INPUTS, type FundSymbol, type Gauge } from '@/constants/instruments';
import { getMarketStatus } from '@/lib/calendar/marketHours';
import type { InstrumentSeries } from '@/lib/gauges/computeGauges';
import { getGaugeStatus, type GaugeStatus } from '@/lib/gauges/gaugeStatus';
import { isAvailable } from '@/lib/series/evaluateSeries';
import type { SeriesState } from '@/lib/series/types';
import type { AppLocale } from './createLocale';

export function describeMarketStatus({ t, formatTime }: AppLocale, now: number): string {
  const { phase, nextCloseTime, isNextCloseEarly } = getMarketStatus(now);
  const closeKind = isNextCloseEarly ? 'earlyClose' : 'regularClose';
  return t(`marketStatus.${closeKind}.${phase}`, {
    time: preventLineBreaks(formatTime(nextCloseTime, 'weekdayTime')),
  });
}

/** Dates a stale or unavailable gauge. Returns null for any other. */
export function describeStatusDate(
  { t, formatSessionDate }: AppLocale,
  status: GaugeStatus,
): string | null {
  if (status.date === null) return null;
  const date = formatSessionDate(status.date, 'weekdayMonthDay');
  if (status.state === 'stale') return t('common.asOf', { date });
  return status.state === 'sourceUnavailable' ? t('states.lastSavedClose', { date }) : null;
}

/** Gives the state and date of a stale or unavailable series. Returns null when it has no date. */
export function describeSeriesStatus(locale: AppLocale, series: SeriesState): string | null {
  const dateText = describeStatusDate(locale, getGaugeStatus([series], isAvailable(series)));
  const stateText = locale.t(isAvailable(series) ? 'states.stale' : 'states.unavailable');
  return dateText === null ? null : `${stateText} · ${dateText}`;
}

/** Dates one stale fund of `gauge`. Returns null when the card's own date applies to all its funds. */
export function describeStaleFund(
  locale: AppLocale,
  series: InstrumentSeries,
  gauge: Gauge,
  symbol: FundSymbol,
): string | null {
  const { status, newestDate } = series[symbol];
  const isUniform = GAUGE_INPUTS[gauge].every(
    (input) => series[input].status === status && series[input].newestDate === newestDate,
  );
  return status === 'stale' && !isUniform ? describeSeriesStatus(locale, series[symbol]) : null;
}

export function describeLastAttempt(
  { t, formatTime }: AppLocale,
  lastAttemptAt: number | null,
  now: number,
): string | null {
  if (lastAttemptAt === null) return null;
  const time = preventLineBreaks(formatTime(lastAttemptAt, 'time'));
  return isSameDay(lastAttemptAt, now)
    ? t('states.lastAttemptToday', { time })
    : t('states.lastAttemptOn', { date: formatTime(lastAttemptAt, 'monthDay'), time });
}

function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}
