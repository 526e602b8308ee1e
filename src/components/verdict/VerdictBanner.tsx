import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Caption } from '@/components/ui/Caption';
import { GradientFill } from '@/components/ui/GradientFill';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { GRADE_COLORS, GRADE_SCRIM_COLOR } from '@/constants/colors';
import { BANNER_PADDING, RADIUS, SPACING } from '@/constants/layout';
import type { Grade } from '@/constants/rules';
import { useLocale } from '@/hooks/useLocale';
import { useReadings } from '@/hooks/useReadings';
import type { IsoDate } from '@/lib/calendar/isoDate';
import { joinLabel } from '@/lib/i18n/joinText';
import {
  describeChange,
  describeHistory,
  describeVerdict,
  listVerdictNotes,
} from '@/lib/i18n/verdictText';
import { GradeHeadline } from './GradeHeadline';
import { VerdictHistory } from './VerdictHistory';

interface VerdictBannerProps {
  grade: Grade;
  asOf: IsoDate;
  onPress: () => void;
}

export function VerdictBanner({ grade, asOf, onPress }: VerdictBannerProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const readings = useReadings();

  const date = locale.formatSessionDate(asOf, 'weekdayMonthDay');
  const summary = describeVerdict(locale, grade, readings);
  const notes = listVerdictNotes(locale, readings);
  const changeText = describeChange(locale, readings.verdictHistory);
  const spokenLabel = joinLabel([
    t('verdict.label', { grade: t(`grades.${grade}`), date }),
    summary,
    ...notes,
    changeText,
    describeHistory(locale, readings.verdictHistory),
  ]);

  return (
    <Touchable
      testID="verdict-banner"
      aria-label={spokenLabel}
      accessibilityHint={t('verdict.hint')}
      onPress={onPress}
      style={styles.banner}
    >
      <GradientFill colors={GRADE_COLORS[grade].gradient} />
      <GradeHeadline grade={grade} caption={t('common.asOf', { date })} />
      <AppText color="onAccentFill">{summary}</AppText>
      {notes.length > 0 && (
        <Row gap={6} isWrapping style={styles.notes}>
          {notes.map((note) => (
            <View key={note} style={styles.note}>
              <Caption weight="semibold" color="onAccentFill">
                {note}
              </Caption>
            </View>
          ))}
        </Row>
      )}
      <VerdictHistory verdictHistory={readings.verdictHistory} changeText={changeText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { padding: BANNER_PADDING, borderRadius: RADIUS.sheet, overflow: 'hidden' },
  notes: { marginTop: SPACING.sm },
  note: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.tag,
    backgroundColor: GRADE_SCRIM_COLOR,
  },
});
