import { isSameDay } from 'date-fns/isSameDay';
import { getMarketStatus } from '@/lib/calendar/marketHours';
import type { GaugeStatus } from '@/lib/gauges/gaugeStatus';
import type { AppLocale } from './createLocale';

export function describeMarketStatus({ t, formatTime }: AppLocale, now: number): string {
  const { phase, nextCloseTime, isNextCloseEarly } = getMarketStatus(now);
  const closeKind = isNextCloseEarly ? 'earlyClose' : 'regularClose';
  return t(`marketStatus.${closeKind}.${phase}`, {
    time: formatTime(nextCloseTime, 'weekdayTime'),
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

export function describeLastAttempt(
  { t, formatTime }: AppLocale,
  lastAttemptAt: number | null,
  now: number,
): string | null {
  if (lastAttemptAt === null) return null;
  const time = formatTime(lastAttemptAt, 'time');
  return isSameDay(lastAttemptAt, now)
    ? t('states.lastAttemptToday', { time })
    : t('states.lastAttemptOn', { date: formatTime(lastAttemptAt, 'monthDay'), time });
}
