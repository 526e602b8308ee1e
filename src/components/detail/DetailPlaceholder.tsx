import { useTranslation } from 'react-i18next';
import { RetryButton } from '@/components/readings/RetryButton';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { StateMessage } from '@/components/ui/StateMessage';
import type { Instrument } from '@/constants/instruments';
import { RADIUS } from '@/constants/layout';
import { useCurrentMinute } from '@/hooks/useClock';
import { useLocale } from '@/hooks/useLocale';
import { useReadings } from '@/hooks/useReadings';
import { useRefresh } from '@/hooks/useRefresh';
import { describeLastAttempt } from '@/lib/i18n/statusText';

interface DetailPlaceholderProps {
  instrument: Instrument;
}

/** Replaces the charts of an instrument that has no bars. */
export function DetailPlaceholder({ instrument }: DetailPlaceholderProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const now = useCurrentMinute();
  const { lastAttemptAt } = useReadings().series[instrument];
  const { isRefreshing } = useRefresh();

  if (!isRefreshing) {
    return (
      <StateMessage
        icon="unlink"
        title={t('states.sourceUnavailable')}
        body={describeLastAttempt(locale, lastAttemptAt, now)}
        action={<RetryButton variant="primary" />}
      />
    );
  }
  return (
    <Skeleton label={t('common.loading')}>
      <SkeletonBlock width="50%" height={12} />
      <SkeletonBlock width="35%" height={40} />
      <SkeletonBlock height={36} radius={RADIUS.pill} />
      <Card>
        <SkeletonBlock width="30%" height={16} />
        <SkeletonBlock height={230} />
      </Card>
    </Skeleton>
  );
}
