import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { BANNER_PADDING, RADIUS, SPACING } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useLocale } from '@/hooks/useLocale';
import { usePageLayout } from '@/hooks/usePageLayout';
import { useReadings } from '@/hooks/useReadings';
import { estimateLongestWordWidth } from '@/lib/i18n/estimateTextWidth';
import { listVerdictNotes } from '@/lib/i18n/verdictText';

const ICON_SIZE = 56;

export function NoVerdictBanner() {
  const { t } = useTranslation();
  const { contentWidth, fontScale } = usePageLayout();
  const notes = listVerdictNotes(useLocale(), useReadings());
  const title = t('verdict.noVerdictTitle');
  const textWidth = contentWidth - 2 * BANNER_PADDING - ICON_SIZE - SPACING.sm;
  const fitsIcon =
    estimateLongestWordWidth(title, TEXT_VARIANTS.value.fontSize * fontScale) <= textWidth;

  return (
    <Card accessible style={styles.banner}>
      <Row>
        <View style={styles.text}>
          <AppText variant={fitsIcon ? 'value' : 'title'}>{title}</AppText>
          <AppText color="textSecondary">{t('verdict.noVerdictBody')}</AppText>
          <Row gap={6} isWrapping style={styles.notes}>
            {notes.map((note) => (
              <Tag key={note} label={note} />
            ))}
          </Row>
        </View>
        {fitsIcon && <Icon name="speedometer-outline" size={ICON_SIZE} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { padding: BANNER_PADDING, borderRadius: RADIUS.sheet },
  text: { flex: 1, gap: SPACING.xs },
  notes: { marginTop: SPACING.xs },
});
