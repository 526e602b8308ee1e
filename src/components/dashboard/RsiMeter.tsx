import { View } from 'react-native';
import { AxisLabels } from '@/components/charts/AxisLabels';
import { LeftToRightView } from '@/components/charts/LeftToRightView';
import { RADIUS, SPACING } from '@/constants/layout';
import { RSI_OVERBOUGHT, RSI_OVERSOLD } from '@/constants/rules';
import { useLocale } from '@/hooks/useLocale';
import { createThemedStyles } from '@/hooks/useTheme';

interface RsiMeterProps {
  rsi: number;
}

const THUMB_SIZE = 16;

export function RsiMeter({ rsi }: RsiMeterProps) {
  const styles = useStyles();
  const { formatNumber } = useLocale();
  return (
    <LeftToRightView style={styles.meter}>
      <View style={styles.track}>
        <View style={[styles.band, styles.oversold]} />
        <View style={[styles.band, styles.neutral]} />
        <View style={[styles.band, styles.overbought]} />
        <View style={[styles.thumb, { left: `${rsi}%` }]} />
      </View>
      <View style={styles.labels}>
        <AxisLabels
          labels={[RSI_OVERSOLD, RSI_OVERBOUGHT].map((bound) => ({
            text: formatNumber(bound, 0),
            layout: styles.label,
          }))}
        />
      </View>
    </LeftToRightView>
  );
}

const NEUTRAL_SPAN = RSI_OVERBOUGHT - RSI_OVERSOLD;

const useStyles = createThemedStyles((colors) => ({
  meter: { paddingTop: SPACING.xs, paddingBottom: SPACING.xxs },
  track: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs, height: THUMB_SIZE },
  band: { height: 6, borderRadius: RADIUS.pill },
  oversold: { flex: RSI_OVERSOLD, opacity: 0.55, backgroundColor: colors.accent },
  neutral: { flex: NEUTRAL_SPAN, opacity: 0.25, backgroundColor: colors.textSecondary },
  overbought: { flex: 100 - RSI_OVERBOUGHT, opacity: 0.55, backgroundColor: colors.cautionFill },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
    transform: [{ translateX: -THUMB_SIZE / 2 }],
  },
  // Two labels, each as wide as the neutral band, are centered on its two bounds.
  labels: { flexDirection: 'row', left: `${RSI_OVERSOLD - NEUTRAL_SPAN / 2}%` },
  label: { width: `${NEUTRAL_SPAN}%` },
}));
