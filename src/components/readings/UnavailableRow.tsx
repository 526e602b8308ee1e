import { useTranslation } from 'react-i18next';
import { AccessoryRow } from '@/components/ui/AccessoryRow';
import { Icon } from '@/components/ui/Icon';
import { useCurrentMinute } from '@/hooks/useClock';
import { useLocale } from '@/hooks/useLocale';
import type { GaugeStatus } from '@/lib/gauges/gaugeStatus';
import { describeLastAttempt } from '@/lib/i18n/statusText';
import { RetryButton } from './RetryButton';

interface UnavailableRowProps {
  status: GaugeStatus;
  /** Names the unavailable symbols, for a card that still shows the others. */
  showsSymbols?: boolean;
}

/** Says why a gauge or a series is unavailable, and offers Retry. */
export function UnavailableRow({ status, showsSymbols = false }: UnavailableRowProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const now = useCurrentMinute();
  const isTooShort = status.state === 'insufficientHistory';
  const reason = t(isTooShort ? 'states.insufficientHistory' : 'states.sourceUnavailable');
  return (
    <AccessoryRow
      leading={<Icon name={isTooShort ? 'hourglass-outline' : 'unlink'} size={22} />}
      titleVariant="label"
      title={[reason, ...(showsSymbols ? status.symbols : [])].join(' · ')}
      subtitle={
        isTooShort
          ? t('states.insufficientHistoryBody')
          : describeLastAttempt(locale, status.lastAttemptAt, now)
      }
      trailing={<RetryButton variant="inline" />}
    />
  );
}
