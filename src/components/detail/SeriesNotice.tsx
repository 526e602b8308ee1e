import { StyleSheet } from 'react-native';
import { UnavailableRow } from '@/components/readings/UnavailableRow';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import type { Instrument } from '@/constants/instruments';
import { SPACING } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';
import { useReadings } from '@/hooks/useReadings';
import { getGaugeStatus } from '@/lib/gauges/gaugeStatus';
import { describeSeriesStatus } from '@/lib/i18n/statusText';
import { isAvailable } from '@/lib/series/evaluateSeries';

interface SeriesNoticeProps {
  instrument: Instrument;
}

/** Marks the charts of a stale or unavailable series. A current series has no notice. */
export function SeriesNotice({ instrument }: SeriesNoticeProps) {
  const series = useReadings().series[instrument];
  const statusText = describeSeriesStatus(useLocale(), series);
  return (
    <>
      {statusText !== null && <Notice icon="time" text={statusText} />}
      {!isAvailable(series) && (
        <Card style={styles.card}>
          <UnavailableRow status={getGaugeStatus([series], false)} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.sm } });
