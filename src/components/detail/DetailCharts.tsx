import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Notice } from '@/components/ui/Notice';
import { selectStyles } from '@/components/ui/selectStyles';
import { isFundSymbol } from '@/constants/instruments';
import { SPACING } from '@/constants/layout';
import { CHART_RANGES, MIN_FUND_BAR_COUNT, RANGE_BAR_COUNTS } from '@/constants/rules';
import { usePageLayout } from '@/hooks/usePageLayout';
import { useSetting } from '@/hooks/useStores';
import { MacdPanel } from './MacdPanel';
import { PairPanel } from './PairPanel';
import type { PanelProps } from './panelProps';
import { PricePanel } from './PricePanel';
import { QuoteReadout } from './QuoteReadout';
import { RsiPanel } from './RsiPanel';
import { SeriesNotice } from './SeriesNotice';
import { YieldPanel } from './YieldPanel';

/** The quote, range chips and panels of an instrument that has at least one bar. */
export function DetailCharts(props: PanelProps) {
  const { instrument, bars, range } = props;
  const { t } = useTranslation();
  const { isTablet } = usePageLayout();
  const [, saveRange] = useSetting('defaultRange');
  const rangeOptions = CHART_RANGES.map((value) => ({
    value,
    label: t(`detail.ranges.${value}`),
    spokenLabel: t(`detail.rangeLabels.${value}`),
  }));
  const hasIndicators = bars.length >= MIN_FUND_BAR_COUNT;

  return (
    <>
      <SeriesNotice instrument={instrument} />
      <View style={selectStyles(styles, 'toolbar', { sideBySide: isTablet })}>
        <View style={isTablet && styles.half}>
          <QuoteReadout {...props} />
        </View>
        <View style={isTablet && styles.half}>
          <ChipGroup
            label={t('detail.range')}
            options={rangeOptions}
            selectedValue={range}
            onSelect={saveRange}
          />
        </View>
      </View>
      {bars.length < RANGE_BAR_COUNTS[range] && (
        <Notice
          icon="hourglass-outline"
          tone="neutral"
          text={t('detail.partialRange', { count: bars.length })}
        />
      )}
      {isFundSymbol(instrument) ? (
        <>
          <PricePanel {...props} />
          {hasIndicators && <RsiPanel {...props} />}
          {hasIndicators && <MacdPanel {...props} />}
          <PairPanel {...props} instrument={instrument} />
        </>
      ) : (
        <YieldPanel {...props} instrument={instrument} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: SPACING.md },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-end' },
  half: { flex: 1 },
});
