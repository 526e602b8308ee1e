import { useTranslation } from 'react-i18next';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { RADIUS } from '@/constants/layout';
import { CardColumns } from './CardColumns';
import { GaugeCardSkeleton } from './GaugeCardSkeleton';

export function DashboardSkeleton() {
  const { t } = useTranslation();
  return (
    <Skeleton label={t('common.loading')}>
      <SkeletonBlock height={230} radius={RADIUS.sheet} />
      <CardColumns firstColumn={<GaugeCardSkeleton rowCount={5} />}>
        <GaugeCardSkeleton rowCount={2} />
        <GaugeCardSkeleton rowCount={1} />
      </CardColumns>
      <GaugeCardSkeleton rowCount={3} />
    </Skeleton>
  );
}
