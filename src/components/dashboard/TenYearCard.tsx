import { useTranslation } from 'react-i18next';
import { DIRECTION_APPEARANCE } from '@/components/readings/appearance';
import { AppText } from '@/components/ui/AppText';
import { Inset } from '@/components/ui/Inset';
import { TONES } from '@/constants/colors';
import { useLocale } from '@/hooks/useLocale';
import { useReadings } from '@/hooks/useReadings';
import { formatYield } from '@/lib/i18n/figures';
import { describeDeviation } from '@/lib/i18n/readingText';
import { GaugeCard, type OpenDetailProps } from './GaugeCard';
import { YieldSummary } from './YieldSummary';

export function TenYearCard({ onOpenDetail }: OpenDetailProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { tenYear } = useReadings();
  return (
    <GaugeCard gauge="ten" onOpenDetail={onOpenDetail}>
      {tenYear && (
        <>
          <YieldSummary
            tenor="10Y"
            headline={formatYield(locale, tenYear.value)}
            tag={{
              label: t(`tenYear.direction.${tenYear.direction}`),
              ...DIRECTION_APPEARANCE[tenYear.direction],
            }}
            caption={t('tenYear.meanValue', { value: formatYield(locale, tenYear.mean5) })}
          />
          <Inset>
            <AppText variant="label">
              <AppText
                variant="label"
                weight="semibold"
                color={TONES[DIRECTION_APPEARANCE[tenYear.direction].tone].text}
              >
                {t(`tenYear.equityReading.${tenYear.direction}`)}
              </AppText>{' '}
              {describeDeviation(locale, tenYear.deviationBp)}
            </AppText>
          </Inset>
        </>
      )}
    </GaugeCard>
  );
}
