import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { SPACING } from '@/constants/layout';
import { useTextStyle } from '@/hooks/useTextStyle';
import { useColors } from '@/hooks/useTheme';
import type { ChartLine } from '@/lib/charts/chartSpec';

export interface LegendItem {
  name: string;
  line: ChartLine;
  /** Null when the series has no value at the selected session. */
  valueText?: string | null;
}

interface ChartLegendProps {
  items: readonly LegendItem[];
}

/**
 * It re-renders on every crosshair step, so it uses host components directly. Screen readers skip it,
 * because the chart itself speaks its values.
 */
export function ChartLegend({ items }: ChartLegendProps) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const nameStyle = useTextStyle({ variant: 'caption', color: 'textSecondary' });
  const valueStyle = useTextStyle({ variant: 'caption', weight: 'semibold', isTabular: true });
  return (
    <View aria-hidden style={styles.legend}>
      {items.map(({ name, valueText, line: { color, stroke } }) => (
        <View key={name} style={[styles.item, { gap: SPACING.xs * fontScale }]}>
          <View
            style={[
              styles.swatch,
              { borderColor: colors[color] },
              stroke !== 'dashed' && { backgroundColor: colors[color] },
            ]}
          />
          <Text style={nameStyle}>{name}</Text>
          <Text style={[valueStyle, styles.value]}>{valueText ?? '–'}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: SPACING.xs },
  item: { flexDirection: 'row', flexShrink: 1, alignItems: 'center' },
  // Without a background, the two borders form the dashes of a dashed line.
  swatch: { width: 10, height: 3, borderStartWidth: 4, borderEndWidth: 4, borderRadius: 1 },
  value: { flexShrink: 0 },
});
