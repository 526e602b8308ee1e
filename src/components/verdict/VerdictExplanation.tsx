import { useTranslation } from 'react-i18next';
import { GAUGE_ICONS } from '@/components/readings/appearance';
import { ScoreTag } from '@/components/readings/ScoreTag';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { GAUGES } from '@/constants/instruments';
import { useLocale } from '@/hooks/useLocale';
import { useReadings } from '@/hooks/useReadings';
import { formatScoreLabel } from '@/lib/i18n/figures';
import { joinLabel } from '@/lib/i18n/joinText';
import { describeScore } from '@/lib/i18n/readingText';
import { computeScoreTotal } from '@/lib/verdict/grade';
import { computeVerdictChange } from '@/lib/verdict/history';
import { GradeScale } from './GradeScale';
import { ScoreChanges } from './ScoreChanges';
import { ScoreTotals } from './ScoreTotals';

/** The verdict sheet. A refresh can remove the grade while it is open. */
export function VerdictExplanation() {
  const { t } = useTranslation();
  const locale = useLocale();
  const readings = useReadings();
  const { grade } = readings.verdict;
  const scoreTotal = computeScoreTotal(readings.scores);
  const change = computeVerdictChange(readings.verdictHistory);

  return (
    <>
      <SheetHeader
        title={
          grade
            ? t('explanation.title', { grade: t(`grades.${grade}`) })
            : t('verdict.noVerdictTitle')
        }
      />
      <ListGroup>
        {GAUGES.map((gauge) => {
          const title = t(`gauges.${gauge}.title`);
          const score = readings.scores[gauge];
          const reason = describeScore(locale, gauge, readings);
          return (
            <ListRow
              key={gauge}
              aria-label={joinLabel([title, formatScoreLabel(locale, score), reason])}
              icon={GAUGE_ICONS[gauge]}
              title={title}
              subtitle={reason}
              trailing={<ScoreTag score={score} />}
            />
          );
        })}
      </ListGroup>
      {scoreTotal && <ScoreTotals {...scoreTotal} />}
      {grade && <GradeScale currentGrade={grade} />}
      {change && <ScoreChanges {...change} />}
    </>
  );
}
