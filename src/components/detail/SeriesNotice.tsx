import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { UnavailableRow } from '@/components/readings/UnavailableRow';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import type { Instrument } from '@/constants/instruments';
import { SPACING } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';
import { useReadings } from '@/hooks/useReadings';
import { getGaugeStatus } from '@/lib/gauges/gaugeStatus';
import { describeStatusDate } from '@/lib/i18n/statusText';
import { isAvailable } from '@/lib/series/evaluateSeries';

interface SeriesNoticeProps {
  instrument: Instrument;
}

/** Marks the charts of a stale or unavailable series. A current series has no notice. */
export function SeriesNotice({ instrument }: SeriesNoticeProps) {
  const { t } = useTranslation();
  const series = useReadings().series[instrument];
  const status = getGaugeStatus([series], isAvailable(series));
  const dateText = describeStatusDate(useLocale(), status);
  const stateText = t(isAvailable(series) ? 'states.stale' : 'states.unavailable');
  return (
    <>
      {dateText !== null && <Notice icon="time" text={`${stateText} · ${dateText}`} />}
      {!isAvailable(series) && (
        <Card style={styles.card}>
          <UnavailableRow status={status} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.sm } });
