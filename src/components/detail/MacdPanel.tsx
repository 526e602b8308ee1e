import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartPanel } from '@/components/charts/ChartPanel';
import { getSignTone } from '@/components/readings/appearance';
import { Caption } from '@/components/ui/Caption';
import { TONES } from '@/constants/colors';
import { useSelectedIndex } from '@/hooks/useCrosshair';
import { useLocale } from '@/hooks/useLocale';
import { createMacdChart } from '@/lib/charts/fundCharts';
import { getItem } from '@/lib/collections';
import { formatMacdValue } from '@/lib/i18n/figures';
import type { PanelProps } from './panelProps';

export function MacdPanel({ bars, range, crosshair }: PanelProps) {
  const { t } = useTranslation();
  const { formatSessionDate } = useLocale();
  const { spec, lastCrossDate } = useMemo(() => createMacdChart(bars, range), [bars, range]);
  const index = useSelectedIndex(crosshair);
  const { histogram = [] } = spec;
  const histogramColor = TONES[getSignTone(histogram[index] ?? 0, 2)].fill;

  return (
    <ChartPanel
      chartId="macd"
      title="MACD"
      badge={
        <Caption>
          {lastCrossDate
            ? t('detail.lastCross', { date: formatSessionDate(lastCrossDate, 'monthDay') })
            : t('momentum.noCross')}
        </Caption>
      }
      legend={[
        { name: 'MACD', line: spec.primary },
        { name: t('detail.signal'), line: getItem(spec.overlays, 0) },
        {
          name: t('detail.histogram'),
          line: { values: histogram, color: histogramColor, stroke: 'solid' },
        },
      ]}
      formatValue={formatMacdValue}
      spec={spec}
      crosshair={crosshair}
      height={116}
    />
  );
}
