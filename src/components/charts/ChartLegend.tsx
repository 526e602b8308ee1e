import { StyleSheet, View } from 'react-native';
import { Caption } from '@/components/ui/Caption';
import { Row } from '@/components/ui/Row';
import { SPACING } from '@/constants/layout';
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

/** Screen readers skip the legend, because the chart itself speaks its values. */
export function ChartLegend({ items }: ChartLegendProps) {
  const colors = useColors();
  return (
    <Row aria-hidden gap={10} isWrapping>
      {items.map(({ name, valueText, line: { color, stroke } }) => (
        <Row key={name} gap={SPACING.xs}>
          <View
            style={[
              styles.swatch,
              { borderColor: colors[color] },
              stroke !== 'dashed' && { backgroundColor: colors[color] },
            ]}
          />
          <Caption>{name}</Caption>
          <Caption color="text" weight="semibold" isTabular style={styles.value}>
            {valueText ?? '–'}
          </Caption>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Without a background, the two borders form the dashes of a dashed line.
  swatch: { width: 10, height: 3, borderStartWidth: 4, borderEndWidth: 4, borderRadius: 1 },
  value: { flexShrink: 0 },
});
