import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Caption } from '@/components/ui/Caption';
import { Divider } from '@/components/ui/Divider';
import { Inset } from '@/components/ui/Inset';
import { Row } from '@/components/ui/Row';
import { SPACING } from '@/constants/layout';
import { FAST_EMA_PERIOD, SLOW_EMA_PERIOD } from '@/constants/rules';
import { usePageLayout } from '@/hooks/usePageLayout';
import { useReadings } from '@/hooks/useReadings';
import { BreadthRow } from './BreadthRow';
import { FundRow } from './FundRow';
import { GaugeCard, type OpenDetailProps } from './GaugeCard';

/** The width that a row needs beside its two EMA columns. */
const MIN_FUND_WIDTH = 176;
const EMA_COLUMN_RATIO = 0.2;

export function TrendCard({ onOpenDetail }: OpenDetailProps) {
  const { t } = useTranslation();
  const { trendRows, breadthPairs } = useReadings();
  const { columnCardInnerWidth, fontScale } = usePageLayout();

  const hasFourDigitPrice = trendRows.some((row) => Math.max(row.ema9, row.ema21) > 999);
  const minColumnWidth = (hasFourDigitPrice ? 72 : 58) * fontScale;
  const columnWidth = Math.max(minColumnWidth, columnCardInnerWidth * EMA_COLUMN_RATIO);
  const fitsColumns = columnCardInnerWidth >= MIN_FUND_WIDTH * fontScale + 2 * columnWidth;

  return (
    <GaugeCard gauge="trend" onOpenDetail={onOpenDetail}>
      {trendRows.length > 0 && (
        <View>
          <Row aria-hidden gap={0} style={styles.header}>
            <Caption style={styles.fundHeader}>{t('trend.fund')}</Caption>
            <Caption align="end">{t('trend.close')}</Caption>
            {fitsColumns &&
              [FAST_EMA_PERIOD, SLOW_EMA_PERIOD].map((period) => (
                <Caption key={period} align="end" style={{ width: columnWidth }}>
                  {t('trend.ema', { period })}
                </Caption>
              ))}
          </Row>
          {trendRows.map((row) => (
            <Fragment key={row.symbol}>
              <Divider />
              <FundRow
                row={row}
                emaColumnWidth={fitsColumns ? columnWidth : null}
                onPress={() => onOpenDetail('trend', row.symbol)}
              />
            </Fragment>
          ))}
          {breadthPairs.length > 0 && (
            <Inset style={styles.breadth}>
              <Caption>{t('trend.breadthTitle')}</Caption>
              {breadthPairs.map((pair) => (
                <BreadthRow key={pair.capSymbol} pair={pair} />
              ))}
            </Inset>
          )}
        </View>
      )}
    </GaugeCard>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.xs },
  fundHeader: { flexGrow: 1 },
  breadth: { marginTop: SPACING.xs },
});
