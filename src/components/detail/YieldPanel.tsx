import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartPanel } from '@/components/charts/ChartPanel';
import { DIRECTION_APPEARANCE, PHASE_TONES } from '@/components/readings/appearance';
import { Tag } from '@/components/ui/Tag';
import type { Tenor } from '@/constants/instruments';
import { useBarsToSelection } from '@/hooks/useCrosshair';
import { useLocale } from '@/hooks/useLocale';
import { createYieldChart } from '@/lib/charts/yieldCharts';
import { getItem } from '@/lib/collections';
import { computeTenYearReading, computeTwoYearReading } from '@/lib/gauges/yields';
import { formatFittedMove, formatYield } from '@/lib/i18n/figures';
import { getMinBarCount } from '@/lib/series/evaluateSeries';
import type { PanelProps } from './panelProps';

/** Its tag and legend give the gauge's reading as of the selected session. */
export function YieldPanel({ instrument: tenor, bars, range, crosshair }: PanelProps<Tenor>) {
  const { t } = useTranslation();
  const locale = useLocale();
  const spec = useMemo(() => createYieldChart(tenor, bars, range), [tenor, bars, range]);
  const selectedBars = useBarsToSelection(crosshair, bars);

  const hasReading = selectedBars.length >= getMinBarCount(tenor);
  const line = getItem(spec.overlays, 0);
  const panelProps = {
    chartId: 'yield',
    title: t('detail.yield'),
    formatValue: formatYield,
    spec,
    crosshair,
    height: 236,
    hasDateAxis: true,
  };

  if (tenor === '10Y') {
    const direction = hasReading && computeTenYearReading(selectedBars).direction;
    return (
      <ChartPanel
        {...panelProps}
        badge={
          direction && (
            <Tag label={t(`tenYear.direction.${direction}`)} {...DIRECTION_APPEARANCE[direction]} />
          )
        }
        legend={[{ name: t('tenYear.mean'), line }]}
      />
    );
  }

  const reading = hasReading ? computeTwoYearReading(selectedBars, null) : null;
  return (
    <ChartPanel
      {...panelProps}
      badge={
        reading && (
          <Tag label={t(`twoYear.phase.${reading.phase}`)} tone={PHASE_TONES[reading.phase]} />
        )
      }
      legend={[
        {
          name: t('detail.fit'),
          line,
          valueText: reading && formatFittedMove(locale, reading.moveBp),
        },
      ]}
    />
  );
}
