import type { Gauge } from '@/constants/instruments';
import { NARROW_PENALTY } from '@/constants/rules';
import { roundWithinCategory } from '@/lib/arithmetic';
import type { GaugeReadings } from '@/lib/gauges/computeGauges';
import { classifyMacd, type MomentumReading } from '@/lib/gauges/momentum';
import { scoreLights, type Light } from '@/lib/gauges/trend';
import { classifyDirection } from '@/lib/gauges/yields';
import type { AppLocale } from './createLocale';
import { formatFittedMove } from './figures';
import { joinSentences } from './joinText';

export function describeDeviation({ t, formatNumber }: AppLocale, deviationBp: number): string {
  const roundedBp = roundWithinCategory(deviationBp, 1, classifyDirection);
  if (roundedBp === 0) return t('tenYear.atMean');
  const distance = t('units.basisPoints', { value: formatNumber(Math.abs(roundedBp), 1) });
  return t(roundedBp < 0 ? 'tenYear.belowMean' : 'tenYear.aboveMean', { distance });
}

export function describeCross(
  { t, formatSessionDate }: AppLocale,
  { lastCross, lastCrossDate, sessionsSinceCross }: MomentumReading,
): string {
  if (lastCross === null || lastCrossDate === null) return t('momentum.noCross');
  const cross = t(`momentum.cross.${lastCross}`, {
    date: formatSessionDate(lastCrossDate, 'monthDay'),
  });
  const age = sessionsSinceCross
    ? t('momentum.sessionsAgo', { count: sessionsSinceCross })
    : t('momentum.latestSession');
  return `${cross} · ${age}`;
}

/** Gives the reason for the score of `gauge`. */
export function describeScore(locale: AppLocale, gauge: Gauge, readings: GaugeReadings): string {
  const { scores, tenYear, twoYear } = readings;
  if (gauge === 'trend' && scores.trend !== null) return describeTrendScore(locale, readings);
  if (gauge === 'ten' && tenYear) return describeDeviation(locale, tenYear.deviationBp);
  if (gauge === 'two' && twoYear) {
    return locale.t(`explanation.phase.${twoYear.phase}`, {
      move: formatFittedMove(locale, twoYear.moveBp),
    });
  }
  if (gauge === 'momentum' && scores.momentum !== null)
    return describeMomentumScore(locale, readings);
  return locale.t('explanation.excluded');
}

function describeTrendScore(
  { t, formatSignedNumber }: AppLocale,
  { trendRows, isNarrow }: GaugeReadings,
): string {
  const lights = trendRows.map((row) => row.light);
  const countLights = (color: Light) => lights.filter((light) => light === color).length;
  return joinSentences([
    t('explanation.lights', {
      green: countLights('green'),
      amber: countLights('amber'),
      red: countLights('red'),
      points: formatSignedNumber(scoreLights(lights), 0),
    }),
    isNarrow && t('explanation.narrow', { points: formatSignedNumber(NARROW_PENALTY, 0) }),
  ]);
}

function describeMomentumScore({ t }: AppLocale, { momentumReadings }: GaugeReadings): string {
  const fundLines = momentumReadings.map(({ symbol, hist, rsiBand }) =>
    joinSentences([
      t(`explanation.macd.${classifyMacd(hist)}`, { symbol }),
      rsiBand === 'overbought' && t('explanation.overbought', { symbol }),
    ]),
  );
  return fundLines.join('\n');
}
