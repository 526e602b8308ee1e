import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import { estimateLongestWordWidth, estimateTextWidth } from '@/lib/i18n/estimateTextWidth';
import { AppText } from './AppText';
import { Caption } from './Caption';
import { Icon } from './Icon';
import { Row } from './Row';

interface AccessoryRowProps {
  leading?: ReactNode;
  title: string;
  titleVariant?: keyof typeof TITLE_WEIGHTS;
  subtitle?: string | null;
  trailing?: ReactNode;
  /** Marks a row that opens something. Unlike `trailing`, it never wraps. */
  hasChevron?: boolean;
}

const TITLE_WEIGHTS = { heading: 'semibold', body: 'medium', label: 'semibold' } as const;

/** The narrowest column in which wrapped text stays readable. */
const MIN_WRAPPED_WIDTH = 116;

/** A title between two accessories. `trailing` moves under the text when the text needs its width. */
export function AccessoryRow({
  leading,
  title,
  titleVariant = 'body',
  subtitle,
  trailing,
  hasChevron = false,
}: AccessoryRowProps) {
  const { fontScale } = useWindowDimensions();
  const { fontSize } = TEXT_VARIANTS[titleVariant];
  const unwrappedWidth = subtitle ? Infinity : estimateTextWidth(title, fontSize);
  const minTextWidth = Math.max(
    Math.min(unwrappedWidth, MIN_WRAPPED_WIDTH),
    estimateLongestWordWidth(title, fontSize),
  );

  return (
    <Row gap={SPACING.md}>
      {leading}
      <Row isWrapping style={styles.content}>
        <View style={[styles.text, { flexBasis: minTextWidth * fontScale }]}>
          <AppText variant={titleVariant} weight={TITLE_WEIGHTS[titleVariant]}>
            {title}
          </AppText>
          {subtitle ? <Caption>{subtitle}</Caption> : null}
        </View>
        {trailing}
      </Row>
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={20} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  chevron: { marginStart: -SPACING.sm },
  text: { flexGrow: 1, flexShrink: 1 },
});
