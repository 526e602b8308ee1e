import { GRADE_MINIMUMS, type Grade } from '@/constants/rules';
import type { Readings } from '@/lib/verdict/computeReadings';
import { computeVerdictChange, type HistoryEntry } from '@/lib/verdict/history';
import { summarizeVerdict } from '@/lib/verdict/summary';
import type { AppLocale } from './createLocale';
import { joinSentences } from './joinText';

export function describeVerdict(
  { t }: AppLocale,
  grade: Grade,
  { scores, isNarrow }: Pick<Readings, 'scores' | 'isNarrow'>,
): string {
  const { stocks, yields } = summarizeVerdict(grade, scores, isNarrow);
  return joinSentences([t(`verdict.stocks.${stocks}`), t(`verdict.yields.${yields}`)]);
}

export function listVerdictNotes({ t }: AppLocale, { verdict, statuses }: Readings): string[] {
  const notes = [];
  if (verdict.darkCount > 0) notes.push(t('verdict.darkCount', { count: verdict.darkCount }));
  if (Object.values(statuses).some(({ state }) => state === 'stale'))
    notes.push(t('verdict.staleNote'));
  return notes;
}

export function describeChange({ t }: AppLocale, history: readonly HistoryEntry[]): string | null {
  const change = computeVerdictChange(history);
  return change && t(`history.${change.direction}`, { grade: t(`grades.${change.previousGrade}`) });
}

export function describeHistory({ t }: AppLocale, history: readonly HistoryEntry[]): string {
  const names = history.map(({ grade }) => t(grade ? `grades.${grade}` : 'verdict.noVerdictTitle'));
  return t('history.label', { grades: names.join(', ') });
}

export function describeGradeThreshold({ t, formatSignedNumber }: AppLocale, grade: Grade): string {
  return grade === 'Storm'
    ? t('explanation.below', { value: formatSignedNumber(GRADE_MINIMUMS.Rain, 0) })
    : t('explanation.from', { value: formatSignedNumber(GRADE_MINIMUMS[grade], 0) });
}
