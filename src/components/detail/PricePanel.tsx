import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartPanel } from '@/components/charts/ChartPanel';
import { LIGHT_APPEARANCE } from '@/components/readings/appearance';
import { Tag } from '@/components/ui/Tag';
import { FAST_EMA_PERIOD, SLOW_EMA_PERIOD } from '@/constants/rules';
import { useSelectedIndex } from '@/hooks/useCrosshair';
import { createPriceChart, getLightAt } from '@/lib/charts/fundCharts';
import { formatPrice } from '@/lib/i18n/figures';
import type { PanelProps } from './panelProps';

const EMA_PERIODS = [FAST_EMA_PERIOD, SLOW_EMA_PERIOD];

export function PricePanel({ bars, range, crosshair }: PanelProps) {
  const { t } = useTranslation();
  const spec = useMemo(() => createPriceChart(bars, range), [bars, range]);
  const index = useSelectedIndex(crosshair);
  const light = getLightAt(spec, index);

  return (
    <ChartPanel
      chartId="price"
      title={t('detail.price')}
      badge={light && <Tag label={t(`trend.light.${light}`)} {...LIGHT_APPEARANCE[light]} />}
      legend={spec.overlays.map((line, overlayIndex) => ({
        name: t('trend.ema', { period: EMA_PERIODS[overlayIndex] }),
        line,
      }))}
      formatValue={formatPrice}
      spec={spec}
      crosshair={crosshair}
      height={196}
      hasDateAxis
    />
  );
}
