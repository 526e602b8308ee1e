import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useSelectedIndex } from '@/hooks/useCrosshair';
import { useLocale } from '@/hooks/useLocale';
import type { ChartLine } from '@/lib/charts/chartSpec';
import { getItem } from '@/lib/collections';
import { summarizeChart, type ValueFormatter } from '@/lib/i18n/chartSummaries';
import { joinLabel } from '@/lib/i18n/joinText';
import { ChartLegend, type LegendItem } from './ChartLegend';
import { InteractiveChart, type InteractiveChartProps } from './InteractiveChart';
import { StableHeightView } from './StableHeightView';

interface ChartPanelProps extends InteractiveChartProps {
  title: string;
  badge?: ReactNode;
  /** An item without `valueText` shows the value of its line at the selected session. */
  legend: readonly LegendItem[];
  formatValue: ValueFormatter;
  /** The sentence for screen readers. By default it describes the primary line. */
  summary?: string;
}

export function ChartPanel({
  title,
  badge,
  legend,
  formatValue,
  summary,
  ...chartProps
}: ChartPanelProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { chartId, spec, crosshair } = chartProps;
  const { dates } = crosshair;
  const selectedIndex = useSelectedIndex(crosshair);

  function getValueText(line: ChartLine) {
    const value = line.values[selectedIndex] ?? null;
    return value === null ? null : formatValue(locale, value);
  }
  const legendItems = legend.map((item) => ({ valueText: getValueText(item.line), ...item }));

  const spokenSummary = useMemo(
    () => summary ?? summarizeChart(locale, title, spec, dates, formatValue),
    [summary, locale, title, spec, dates, formatValue],
  );
  const isPrimaryInLegend = legend.some((item) => item.line === spec.primary);
  const spokenValue = joinLabel([
    locale.formatSessionDate(getItem(dates, selectedIndex), 'fullDate'),
    !isPrimaryInLegend && getValueText(spec.primary),
    ...legendItems.map(({ name, valueText }) => valueText && `${name} ${valueText}`),
  ]);

  function stepSession({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    const steppedIndex = Math.max(0, selectedIndex + (actionName === 'increment' ? 1 : -1));
    const index = steppedIndex < dates.length - 1 ? steppedIndex : null;
    crosshair.sharedIndex.set(index);
    crosshair.indexStore.setState(index);
  }

  return (
    <Card testID={`${chartId}-panel`} style={styles.spaced}>
      <StableHeightView crosshair={crosshair} style={styles.spaced}>
        <Row isWrapping isJustified style={styles.titleRow}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {badge}
        </Row>
        <ChartLegend items={legendItems} />
      </StableHeightView>
      <View
        testID={`${chartId}-chart`}
        accessible
        accessibilityRole="adjustable"
        aria-label={spokenSummary}
        aria-valuetext={spokenValue}
        accessibilityActions={[
          { name: 'increment', label: t('detail.nextSession') },
          { name: 'decrement', label: t('detail.previousSession') },
        ]}
        onAccessibilityAction={stepSession}
      >
        <InteractiveChart {...chartProps} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: 6 },
  titleRow: { minHeight: 24 },
});
