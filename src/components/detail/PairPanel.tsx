import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartPanel } from '@/components/charts/ChartPanel';
import { Caption } from '@/components/ui/Caption';
import { InfoCard } from '@/components/ui/InfoCard';
import { PAIR_BY_FUND, type FundSymbol } from '@/constants/instruments';
import { useLocale } from '@/hooks/useLocale';
import { useReadings } from '@/hooks/useReadings';
import { createPairChart } from '@/lib/charts/fundCharts';
import { getItem } from '@/lib/collections';
import { summarizePairChart } from '@/lib/i18n/chartSummaries';
import { formatRebasedValue } from '@/lib/i18n/figures';
import type { PanelProps } from './panelProps';

export function PairPanel({ instrument, crosshair }: PanelProps<FundSymbol>) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { series } = useReadings();
  const pair = PAIR_BY_FUND[instrument];
  const { dates } = crosshair;
  const spec = useMemo(
    () => createPairChart(dates, series[pair.capSymbol].bars, series[pair.equalSymbol].bars),
    [dates, series, pair],
  );

  const { symbol, newestDate } =
    series[instrument === pair.capSymbol ? pair.equalSymbol : pair.capSymbol];
  const endsEarlier = newestDate !== null && newestDate < getItem(dates, -1);
  const endDateText =
    endsEarlier &&
    t('states.lastSavedClose', { date: locale.formatSessionDate(newestDate, 'weekdayMonthDay') });

  if (!spec) {
    return (
      <InfoCard
        icon="unlink"
        iconColor="textSecondary"
        title={t('detail.pairTitle')}
        body={t('detail.pairMissing', { symbol })}
      />
    );
  }
  return (
    <ChartPanel
      chartId="pair"
      title={t('detail.pairTitle')}
      badge={
        <>
          <Caption>{t('detail.rebased')}</Caption>
          {endDateText && (
            <Caption color="caution">{`${locale.embedText(symbol)} · ${endDateText}`}</Caption>
          )}
        </>
      }
      legend={[
        { name: pair.capSymbol, line: spec.primary },
        { name: pair.equalSymbol, line: getItem(spec.overlays, 0) },
      ]}
      formatValue={formatRebasedValue}
      summary={summarizePairChart(locale, pair, spec, dates)}
      spec={spec}
      crosshair={crosshair}
      height={144}
      hasDateAxis
    />
  );
}
