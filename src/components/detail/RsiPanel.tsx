import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartPanel } from '@/components/charts/ChartPanel';
import { RSI_TONES } from '@/components/readings/appearance';
import { Tag } from '@/components/ui/Tag';
import { RSI_PERIOD } from '@/constants/rules';
import { useSelectedIndex } from '@/hooks/useCrosshair';
import { useLocale } from '@/hooks/useLocale';
import { createRsiChart } from '@/lib/charts/fundCharts';
import { classifyRsi } from '@/lib/gauges/momentum';
import { formatRsi } from '@/lib/i18n/figures';
import type { PanelProps } from './panelProps';

export function RsiPanel({ bars, range, crosshair }: PanelProps) {
  const { t } = useTranslation();
  const { embedText, formatNumber } = useLocale();
  const spec = useMemo(() => createRsiChart(bars, range), [bars, range]);
  const index = useSelectedIndex(crosshair);
  const rsi = spec.primary.values[index] ?? null;
  const band = rsi === null ? null : classifyRsi(rsi);

  return (
    <ChartPanel
      chartId="rsi"
      title="RSI"
      badge={band && <Tag label={t(`momentum.band.${band}`)} tone={RSI_TONES[band]} />}
      legend={[{ name: embedText(`RSI ${formatNumber(RSI_PERIOD, 0)}`), line: spec.primary }]}
      formatValue={formatRsi}
      spec={spec}
      crosshair={crosshair}
      height={100}
    />
  );
}
