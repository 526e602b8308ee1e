import { useTranslation } from 'react-i18next';
import { Caption } from '@/components/ui/Caption';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import type { Tenor } from '@/constants/instruments';
import { useLocale } from '@/hooks/useLocale';
import { useReadings } from '@/hooks/useReadings';

interface YieldSourceProps {
  tenor: Tenor;
}

/** Names the source of a yield, or the fallback instrument when that is in use. */
export function YieldSource({ tenor }: YieldSourceProps) {
  const { t } = useTranslation();
  const { embedText } = useLocale();
  const { series, fallbackName } = useReadings();

  if (tenor === '2Y' && fallbackName !== null) {
    return (
      <Row accessible isWrapping>
        <Tag label={t('twoYear.fallback')} tone="caution" icon="swap-horizontal" />
        <Caption>{embedText(fallbackName)}</Caption>
      </Row>
    );
  }
  const source = series[tenor].bars.at(-1)?.source;
  return source ? <Caption>{t('common.source', { source })}</Caption> : null;
}
