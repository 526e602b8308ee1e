import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AccessoryRow } from '@/components/ui/AccessoryRow';
import { AppText } from '@/components/ui/AppText';
import { GAUGES } from '@/constants/instruments';
import { SPACING } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';
import { isolateLeftToRight } from '@/lib/i18n/bidi';
import type { ScoreTotal } from '@/lib/verdict/grade';

export function ScoreTotals({ total, scaledTotal, availableCount }: ScoreTotal) {
  const { t } = useTranslation();
  const { formatNumber, formatSignedNumber, direction } = useLocale();
  const totalText = formatSignedNumber(total, 0);
  const formula = `${totalText} × ${formatNumber(GAUGES.length, 0)} ÷ ${formatNumber(availableCount, 0)}`;

  return (
    <>
      <View accessible testID="score-total" style={styles.row}>
        <AccessoryRow
          titleVariant="heading"
          title={t('explanation.total')}
          trailing={<AppText variant="title">{totalText}</AppText>}
        />
      </View>
      {availableCount < GAUGES.length && (
        <View accessible testID="scaled-total" style={styles.row}>
          <AccessoryRow
            titleVariant="heading"
            title={t('explanation.scaledTotal')}
            subtitle={direction === 'rtl' ? isolateLeftToRight(formula) : formula}
            trailing={
              <AppText variant="title">
                {formatSignedNumber(scaledTotal, Number.isInteger(scaledTotal) ? 0 : 2)}
              </AppText>
            }
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACING.lg } });
