import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getSignTone, LIGHT_APPEARANCE } from '@/components/readings/appearance';
import { AppText } from '@/components/ui/AppText';
import { Caption } from '@/components/ui/Caption';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { TONES } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { FAST_EMA_PERIOD, SLOW_EMA_PERIOD } from '@/constants/rules';
import { useLocale } from '@/hooks/useLocale';
import { useReadings } from '@/hooks/useReadings';
import { useColors } from '@/hooks/useTheme';
import type { TrendRow } from '@/lib/gauges/trend';
import { formatPrice } from '@/lib/i18n/figures';
import { joinLabel } from '@/lib/i18n/joinText';
import { describeStaleFund } from '@/lib/i18n/statusText';

interface FundRowProps {
  row: TrendRow;
  /** Null puts the EMAs on a second line. */
  emaColumnWidth: number | null;
  onPress: () => void;
}

const LIGHT_SIZE = 24;
const LIGHT_MARGIN = 10;

export function FundRow({ row, emaColumnWidth, onPress }: FundRowProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { series } = useReadings();
  const colors = useColors();

  const { symbol, light } = row;
  const { tone, icon } = LIGHT_APPEARANCE[light];
  const staleText = describeStaleFund(locale, series, 'trend', symbol);
  const close = formatPrice(locale, row.close);
  const change = locale.formatSignedPercentage(row.changePct, 2);
  const fastValue = formatPrice(locale, row.ema9);
  const slowValue = formatPrice(locale, row.ema21);
  const emas = [
    { period: FAST_EMA_PERIOD, text: fastValue },
    { period: SLOW_EMA_PERIOD, text: slowValue },
  ];

  return (
    <Touchable
      aria-label={joinLabel([
        t('trend.rowLabel', { symbol, close, change, fastValue, slowValue }),
        t(`trend.light.${light}`),
        staleText,
      ])}
      accessibilityHint={t('gauges.hint')}
      onPress={onPress}
      style={styles.row}
    >
      <Row gap={0}>
        <View style={[styles.light, { backgroundColor: colors[TONES[tone].fill] }]}>
          <Icon name={icon} size={14} color="onStatusFill" />
        </View>
        <View style={styles.name}>
          <AppText weight="semibold">{symbol}</AppText>
          <Caption>{t(`funds.${symbol}.shortName`)}</Caption>
        </View>
        <View>
          <AppText weight="semibold" align="end" isTabular>
            {close}
          </AppText>
          <Caption color={TONES[getSignTone(row.changePct, 2)].text} align="end" isTabular>
            {change}
          </Caption>
        </View>
        {emaColumnWidth !== null &&
          emas.map(({ period, text }) => (
            <AppText
              key={period}
              variant="label"
              color="textSecondary"
              align="end"
              isTabular
              style={{ width: emaColumnWidth }}
            >
              {text}
            </AppText>
          ))}
      </Row>
      {emaColumnWidth === null && (
        <Row gap={SPACING.md} isWrapping style={styles.indentedLine}>
          {emas.map(({ period, text }) => (
            <Row key={period} gap={6}>
              <Caption>{t('trend.ema', { period })}</Caption>
              <Caption color="text" isTabular>
                {text}
              </Caption>
            </Row>
          ))}
        </Row>
      )}
      {staleText !== null && (
        <Caption color="caution" style={styles.indentedLine}>
          {staleText}
        </Caption>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  light: {
    width: LIGHT_SIZE,
    height: LIGHT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginEnd: LIGHT_MARGIN,
    borderRadius: RADIUS.pill,
  },
  name: { flex: 1, paddingEnd: SPACING.xs },
  indentedLine: { paddingStart: LIGHT_SIZE + LIGHT_MARGIN },
});
