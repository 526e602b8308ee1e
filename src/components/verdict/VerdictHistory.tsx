import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LeftToRightView } from '@/components/charts/LeftToRightView';
import { Caption } from '@/components/ui/Caption';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { selectStyles } from '@/components/ui/selectStyles';
import { SPACING } from '@/constants/layout';
import type { Grade } from '@/constants/rules';
import { createThemedStyles } from '@/hooks/useTheme';
import type { HistoryEntry } from '@/lib/verdict/history';

interface VerdictHistoryProps {
  verdictHistory: readonly HistoryEntry[];
  changeText: string | null;
}

const BAR_HEIGHTS: Record<Grade, number> = { Storm: 6, Rain: 13, Cloudy: 20, Fair: 27, Clear: 34 };
const UNGRADED_BAR_HEIGHT = 1;

export function VerdictHistory({ verdictHistory, changeText }: VerdictHistoryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <LeftToRightView style={styles.bars}>
        {verdictHistory.map(({ date, grade }, index) => (
          <View
            key={date}
            testID="history-bar"
            style={[
              selectStyles(styles, 'bar', { earlier: index < verdictHistory.length - 1 }),
              { height: grade ? BAR_HEIGHTS[grade] : UNGRADED_BAR_HEIGHT },
            ]}
          />
        ))}
      </LeftToRightView>
      <Row isWrapping isJustified>
        <Caption color="onAccentFill">{t('history.title')}</Caption>
        <Row gap={SPACING.xxs}>
          <Caption color="onAccentFill" weight="semibold">
            {changeText}
          </Caption>
          <Icon name="chevron-forward" size={14} color="onAccentFill" />
        </Row>
      </Row>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.xs,
    height: BAR_HEIGHTS.Clear,
    marginTop: 14,
    marginBottom: SPACING.sm,
  },
  bar: { flex: 1, borderRadius: 4, backgroundColor: colors.onAccentFill },
  earlier: { opacity: 0.4 },
}));
