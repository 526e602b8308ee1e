import { useTranslation } from 'react-i18next';
import { GAUGE_ICONS } from '@/components/readings/appearance';
import { ScoreTag } from '@/components/readings/ScoreTag';
import { Caption } from '@/components/ui/Caption';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { useLocale } from '@/hooks/useLocale';
import type { VerdictChange } from '@/lib/verdict/history';

export function ScoreChanges({ previousDate, previousGrade, scoreChanges }: VerdictChange) {
  const { t } = useTranslation();
  const { formatSessionDate, formatSignedNumber } = useLocale();
  return (
    <>
      <Caption role="heading">
        {t('explanation.since', {
          date: formatSessionDate(previousDate, 'weekdayMonthDay'),
          grade: t(`grades.${previousGrade}`),
        })}
      </Caption>
      <ListGroup>
        {scoreChanges.length === 0 && <ListRow icon="remove" title={t('explanation.noChanges')} />}
        {scoreChanges.map(({ gauge, previousScore, score }) => {
          const title = t(`gauges.${gauge}.title`);
          const previous = formatSignedNumber(previousScore, 0);
          return (
            <ListRow
              key={gauge}
              aria-label={t('explanation.scoreChange', {
                gauge: title,
                previous,
                current: formatSignedNumber(score, 0),
              })}
              icon={GAUGE_ICONS[gauge]}
              title={title}
              trailing={
                <Row gap={6}>
                  <Caption>{previous}</Caption>
                  <Icon name="arrow-forward" size={14} />
                  <ScoreTag score={score} />
                </Row>
              }
            />
          );
        })}
      </ListGroup>
    </>
  );
}
