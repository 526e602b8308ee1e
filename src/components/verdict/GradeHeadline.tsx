import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Caption } from '@/components/ui/Caption';
import { BANNER_PADDING, SPACING } from '@/constants/layout';
import type { Grade } from '@/constants/rules';
import { TEXT_VARIANTS } from '@/constants/typography';
import { usePageLayout } from '@/hooks/usePageLayout';
import { estimateLongestWordWidth, estimateTextWidth } from '@/lib/i18n/estimateTextWidth';
import { GRADE_ICON_SIZE, GradeIcon } from './GradeIcon';

interface GradeHeadlineProps {
  grade: Grade;
  caption: string;
}

const VARIANTS_BY_SIZE = ['grade', 'quote', 'value'] as const;

/** The grade in the largest size that fits beside its icon, or under it when a word is too wide. */
export function GradeHeadline({ grade, caption }: GradeHeadlineProps) {
  const { t } = useTranslation();
  const { contentWidth, fontScale } = usePageLayout();
  const gradeName = t(`grades.${grade}`);
  const textWidth = contentWidth - 2 * BANNER_PADDING - GRADE_ICON_SIZE - SPACING.xs;
  const isStacked =
    estimateLongestWordWidth(gradeName, TEXT_VARIANTS.value.fontSize * fontScale) > textWidth;
  const fittingVariant = VARIANTS_BY_SIZE.find(
    (variant) =>
      estimateTextWidth(gradeName, TEXT_VARIANTS[variant].fontSize * fontScale) <= textWidth,
  );

  return (
    <View style={[styles.headline, isStacked ? styles.stacked : styles.sideBySide]}>
      <View style={styles.text}>
        <Caption color="onAccentFill">{caption}</Caption>
        <AppText variant={fittingVariant ?? 'value'} color="onAccentFill">
          {gradeName}
        </AppText>
      </View>
      <GradeIcon grade={grade} />
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: SPACING.xs, marginBottom: SPACING.xxs },
  sideBySide: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  stacked: { flexDirection: 'column-reverse' },
  text: { flexShrink: 1 },
});
