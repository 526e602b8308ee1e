import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { useLocale } from '@/hooks/useLocale';
import type { BreadthPair } from '@/lib/gauges/breadth';
import { formatSpread } from '@/lib/i18n/figures';
import { joinLabel } from '@/lib/i18n/joinText';

interface BreadthRowProps {
  pair: BreadthPair;
}

export function BreadthRow({
  pair: { capSymbol, equalSymbol, spreadPct, narrow },
}: BreadthRowProps) {
  const { t } = useTranslation();
  const pairName = t('trend.pair', { capSymbol, equalSymbol });
  const spread = formatSpread(useLocale(), spreadPct);
  return (
    <Row
      accessible
      aria-label={joinLabel([pairName, spread, narrow && t('trend.narrow')])}
      isWrapping
      isJustified
    >
      <AppText variant="label">{pairName}</AppText>
      <Row isWrapping>
        {narrow && <Tag label={t('trend.narrow')} tone="caution" />}
        <AppText weight="semibold" isTabular>
          {spread}
        </AppText>
      </Row>
    </Row>
  );
}
