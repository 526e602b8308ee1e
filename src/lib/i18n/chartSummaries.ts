import type { FundPair } from '@/constants/instruments';
import type { IsoDate } from '@/lib/calendar/isoDate';
import type { ChartLine, ChartSpec } from '@/lib/charts/chartSpec';
import { getItem } from '@/lib/collections';
import { getLatestValue } from '@/lib/indicators/values';
import type { AppLocale } from './createLocale';
import { formatRebasedValue } from './figures';

export type ValueFormatter = (locale: AppLocale, value: number) => string;

/** Describes the primary line of `spec`, which has a value on at least one of `dates`. */
export function summarizeChart(
  locale: AppLocale,
  name: string,
  { primary }: ChartSpec,
  dates: readonly IsoDate[],
  formatValue: ValueFormatter,
): string {
  const values = primary.values.filter((value) => value !== null);
  return locale.t('detail.chartSummary', {
    name,
    startDate: formatStartDate(locale, primary, dates),
    startValue: formatValue(locale, getItem(values, 0)),
    endDate: locale.formatSessionDate(getItem(dates, -1), 'fullDate'),
    endValue: formatValue(locale, getItem(values, -1)),
    low: formatValue(locale, Math.min(...values)),
    high: formatValue(locale, Math.max(...values)),
  });
}

export function summarizePairChart(
  locale: AppLocale,
  pair: FundPair,
  { primary, overlays }: ChartSpec,
  dates: readonly IsoDate[],
): string {
  const equalLine = getItem(overlays, 0);
  const endIndex = dates.findLastIndex(
    (_, index) => primary.values[index] !== null && equalLine.values[index] !== null,
  );
  const formatEndValue = (line: ChartLine) =>
    formatRebasedValue(locale, getLatestValue(line.values.slice(0, endIndex + 1)));
  return locale.t('detail.pairSummary', {
    ...pair,
    startDate: formatStartDate(locale, primary, dates),
    capValue: formatEndValue(primary),
    equalValue: formatEndValue(equalLine),
  });
}

function formatStartDate(locale: AppLocale, line: ChartLine, dates: readonly IsoDate[]): string {
  const startIndex = line.values.findIndex((value) => value !== null);
  return locale.formatSessionDate(getItem(dates, startIndex), 'fullDate');
}
