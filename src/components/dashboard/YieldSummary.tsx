import { useMemo, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sparkline } from '@/components/charts/Sparkline';
import { AppText } from '@/components/ui/AppText';
import { Caption } from '@/components/ui/Caption';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import type { Tenor } from '@/constants/instruments';
import { SPACING } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import { usePageLayout } from '@/hooks/usePageLayout';
import { useReadings } from '@/hooks/useReadings';
import { createYieldChart } from '@/lib/charts/yieldCharts';
import { estimateLongestWordWidth, estimateTextWidth } from '@/lib/i18n/estimateTextWidth';
import { joinLabel } from '@/lib/i18n/joinText';

interface YieldSummaryProps {
  tenor: Tenor;
  headline: string;
  tag: ComponentProps<typeof Tag>;
  caption: string;
}

const TEXT_WIDTH_RATIO = 0.6;
const MIN_TEXT_WIDTH = 140;

/** A yield's headline beside its sparkline, or above it when the text needs the width. */
export function YieldSummary({ tenor, headline, tag, caption }: YieldSummaryProps) {
  const { bars } = useReadings().series[tenor];
  const spec = useMemo(() => createYieldChart(tenor, bars, '1M'), [tenor, bars]);

  const { columnCardInnerWidth: cardWidth, fontScale } = usePageLayout();
  const minTextWidth = Math.max(
    MIN_TEXT_WIDTH,
    estimateLongestWordWidth(headline, TEXT_VARIANTS.title.fontSize),
  );
  const isStacked = minTextWidth * fontScale > cardWidth * TEXT_WIDTH_RATIO;
  const textWidth = isStacked ? cardWidth : Math.round(cardWidth * TEXT_WIDTH_RATIO);
  const fitsLargeHeadline =
    estimateTextWidth(headline, TEXT_VARIANTS.value.fontSize * fontScale) <= textWidth;

  return (
    <View
      accessible
      aria-label={joinLabel([headline, tag.label, caption])}
      style={isStacked ? styles.stacked : styles.sideBySide}
    >
      <View style={[styles.text, { width: textWidth }]}>
        <Row isWrapping>
          <AppText variant={fitsLargeHeadline ? 'value' : 'title'}>{headline}</AppText>
          {fitsLargeHeadline && <Tag {...tag} />}
        </Row>
        <Row isWrapping>
          {!fitsLargeHeadline && <Tag {...tag} />}
          <Caption>{caption}</Caption>
        </Row>
      </View>
      <Sparkline spec={spec} width={isStacked ? cardWidth : cardWidth - textWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  stacked: { gap: SPACING.sm },
  text: { gap: SPACING.xxs },
});
