import { useTranslation } from 'react-i18next';
import { PHASE_TONES } from '@/components/readings/appearance';
import { YieldSource } from '@/components/readings/YieldSource';
import { useLocale } from '@/hooks/useLocale';
import { useReadings } from '@/hooks/useReadings';
import { formatFittedMove, formatYield } from '@/lib/i18n/figures';
import { GaugeCard, type OpenDetailProps } from './GaugeCard';
import { YieldSummary } from './YieldSummary';

export function TwoYearCard({ onOpenDetail }: OpenDetailProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { twoYear } = useReadings();
  return (
    <GaugeCard gauge="two" onOpenDetail={onOpenDetail}>
      {twoYear && (
        <>
          <YieldSummary
            tenor="2Y"
            headline={t(`twoYear.phase.${twoYear.phase}`)}
            tag={{
              label: formatFittedMove(locale, twoYear.moveBp),
              tone: PHASE_TONES[twoYear.phase],
            }}
            caption={t('twoYear.yieldValue', { value: formatYield(locale, twoYear.value) })}
          />
          <YieldSource tenor="2Y" />
        </>
      )}
    </GaugeCard>
  );
}
