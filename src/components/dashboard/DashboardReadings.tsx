import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Caption } from '@/components/ui/Caption';
import { NoVerdictBanner } from '@/components/verdict/NoVerdictBanner';
import { VerdictBanner } from '@/components/verdict/VerdictBanner';
import { SPACING } from '@/constants/layout';
import { useReadings } from '@/hooks/useReadings';
import { CardColumns } from './CardColumns';
import type { OpenDetailProps } from './GaugeCard';
import { MomentumCard } from './MomentumCard';
import { TenYearCard } from './TenYearCard';
import { TrendCard } from './TrendCard';
import { TwoYearCard } from './TwoYearCard';

export interface DashboardReadingsProps extends OpenDetailProps {
  onOpenVerdict: () => void;
}

export const DashboardReadings = memo(function DashboardReadings({
  onOpenVerdict,
  onOpenDetail,
}: DashboardReadingsProps) {
  const { t } = useTranslation();
  const { grade, asOf } = useReadings().verdict;
  return (
    <>
      {grade && asOf ? (
        <VerdictBanner grade={grade} asOf={asOf} onPress={onOpenVerdict} />
      ) : (
        <NoVerdictBanner />
      )}
      <CardColumns firstColumn={<TrendCard onOpenDetail={onOpenDetail} />}>
        <TenYearCard onOpenDetail={onOpenDetail} />
        <TwoYearCard onOpenDetail={onOpenDetail} />
      </CardColumns>
      <MomentumCard onOpenDetail={onOpenDetail} />
      <Caption align="center" style={styles.disclaimer}>
        {t('disclaimer.footer')}
      </Caption>
    </>
  );
});

const styles = StyleSheet.create({
  disclaimer: { paddingHorizontal: SPACING.xxl, paddingTop: SPACING.xs },
});
