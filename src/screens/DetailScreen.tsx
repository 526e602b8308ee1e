import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailCharts } from '@/components/detail/DetailCharts';
import { DetailHeader } from '@/components/detail/DetailHeader';
import { DetailPlaceholder } from '@/components/detail/DetailPlaceholder';
import { InfoCard } from '@/components/ui/InfoCard';
import { Page } from '@/components/ui/Page';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { GAUGE_INPUTS, isFundSymbol, TENORS, type Instrument } from '@/constants/instruments';
import { useCrosshair } from '@/hooks/useCrosshair';
import { useLocale } from '@/hooks/useLocale';
import { useReadings } from '@/hooks/useReadings';
import { useSetting } from '@/hooks/useStores';
import { sliceToRange } from '@/lib/charts/ranges';
import { formatInstrumentName } from '@/lib/i18n/figures';
import type { ScreenProps } from './routes';

const TENOR_GAUGES = { '10Y': 'ten', '2Y': 'two' } as const;

export function DetailScreen({ route: { params }, navigation }: ScreenProps<'Detail'>) {
  const { t } = useTranslation();
  const locale = useLocale();
  const [instrument, setInstrument] = useState(params.instrument);
  const [range] = useSetting('defaultRange');
  const { bars } = useReadings().series[instrument];
  const dates = useMemo(() => sliceToRange(bars, range).map((bar) => bar.date), [bars, range]);
  const crosshair = useCrosshair(dates);

  const isFund = isFundSymbol(instrument);
  const gauge = isFund ? params.gauge : TENOR_GAUGES[instrument];
  const instruments: readonly Instrument[] = isFund ? GAUGE_INPUTS[gauge] : TENORS;
  const title = t(isFund ? `gauges.${gauge}.title` : 'detail.yieldsTitle');
  const chartProps = { instrument, bars, range, crosshair };

  return (
    <Page
      testID="detail"
      header={<DetailHeader {...chartProps} title={title} onBack={() => navigation.goBack()} />}
    >
      <SegmentedControl
        label={t('detail.instrument')}
        options={instruments.map((value) => ({
          value,
          label: formatInstrumentName(locale, value),
        }))}
        selectedValue={instrument}
        onSelect={setInstrument}
      />
      {bars.length > 0 ? (
        <DetailCharts {...chartProps} />
      ) : (
        <DetailPlaceholder instrument={instrument} />
      )}
      <InfoCard title={t('guide.title')} body={t(`guide.${gauge}`)} />
    </Page>
  );
}
