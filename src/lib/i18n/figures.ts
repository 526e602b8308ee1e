import { isFundSymbol, type Instrument } from '@/constants/instruments';
import { roundWithinCategory } from '@/lib/arithmetic';
import { isNarrowSpread } from '@/lib/gauges/breadth';
import { classifyRsi } from '@/lib/gauges/momentum';
import { classifyPhase } from '@/lib/gauges/yields';
import type { AppLocale } from './createLocale';

export function formatSpread({ t, formatSignedNumber }: AppLocale, spreadPct: number): string {
  const value = formatSignedNumber(roundWithinCategory(spreadPct, 1, isNarrowSpread), 1);
  return t('units.points', { value });
}

export function formatRsi({ formatNumber }: AppLocale, rsi: number): string {
  return formatNumber(roundWithinCategory(rsi, 1, classifyRsi), 1);
}

export function formatFittedMove({ t, formatSignedNumber }: AppLocale, moveBp: number): string {
  const value = formatSignedNumber(roundWithinCategory(moveBp, 0, classifyPhase), 0);
  return t('units.basisPoints', { value });
}

export function formatPrice({ formatNumber }: AppLocale, price: number): string {
  return formatNumber(price, 2);
}

export function formatYield({ formatPercentage }: AppLocale, yieldPct: number): string {
  return formatPercentage(yieldPct, 2);
}

export function formatClose(locale: AppLocale, instrument: Instrument, close: number): string {
  return isFundSymbol(instrument) ? formatPrice(locale, close) : formatYield(locale, close);
}

export function formatMacdValue({ formatSignedNumber }: AppLocale, value: number): string {
  return formatSignedNumber(value, 2);
}

export function formatRebasedValue({ formatNumber }: AppLocale, value: number): string {
  return formatNumber(value, 1);
}

export function formatScoreLabel(
  { t, formatSignedNumber }: AppLocale,
  score: number | null,
): string {
  return score === null
    ? t('states.unavailable')
    : t('gauges.score', { score: formatSignedNumber(score, 0) });
}

export function formatInstrumentName({ t }: AppLocale, instrument: Instrument): string {
  if (isFundSymbol(instrument)) return instrument;
  return t(instrument === '10Y' ? 'tenYear.name' : 'twoYear.name');
}
