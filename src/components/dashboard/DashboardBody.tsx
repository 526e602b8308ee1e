import { useTranslation } from 'react-i18next';
import { RetryButton } from '@/components/readings/RetryButton';
import { Notice } from '@/components/ui/Notice';
import { StateMessage } from '@/components/ui/StateMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useReadings } from '@/hooks/useReadings';
import { useRefresh } from '@/hooks/useRefresh';
import { useServices } from '@/hooks/useServices';
import { DashboardReadings, type DashboardReadingsProps } from './DashboardReadings';
import { DashboardSkeleton } from './DashboardSkeleton';

/** Chooses between the readings and the states that replace them. */
export function DashboardBody(props: DashboardReadingsProps) {
  const { t } = useTranslation();
  const { quoteSource } = useServices();
  const { series, verdict } = useReadings();
  const { isLaunchRefreshPending } = useRefresh();
  const isOffline = useIsOnline() === false;
  const hasBars = Object.values(series).some(({ bars }) => bars.length > 0);

  if (!quoteSource) {
    return (
      <StateMessage
        icon="server"
        title={t('states.unconfiguredTitle')}
        body={t('states.unconfiguredBody')}
      />
    );
  }
  if (isOffline && !hasBars) {
    return (
      <StateMessage
        icon="cloud-offline"
        title={t('states.emptyTitle')}
        body={t('states.emptyBody')}
        action={<RetryButton variant="primary" />}
      />
    );
  }
  if (!isOffline && isLaunchRefreshPending && verdict.grade === null) return <DashboardSkeleton />;
  return (
    <>
      {isOffline && <Notice icon="cloud-offline" text={t('states.offline')} />}
      <DashboardReadings {...props} />
    </>
  );
}
