import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { GRADE_ICONS } from '@/components/readings/appearance';
import { AppText } from '@/components/ui/AppText';
import { Caption } from '@/components/ui/Caption';
import { GradientFill } from '@/components/ui/GradientFill';
import { Icon } from '@/components/ui/Icon';
import { GRADE_COLORS } from '@/constants/colors';
import { BORDER_WIDTH, MAX_SHEET_WIDTH, RADIUS, SHEET_PADDING, SPACING } from '@/constants/layout';
import { GRADES, type Grade } from '@/constants/rules';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useLocale } from '@/hooks/useLocale';
import { createThemedStyles } from '@/hooks/useTheme';
import { estimateLongestWordWidth } from '@/lib/i18n/estimateTextWidth';
import { joinLabel } from '@/lib/i18n/joinText';
import { describeGradeThreshold } from '@/lib/i18n/verdictText';

interface GradeScaleProps {
  currentGrade: Grade;
}

const TILE_GAP = 5;

/** The five grades with their thresholds: tiles side by side, or a list when a word is too wide. */
export function GradeScale({ currentGrade }: GradeScaleProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();

  const tiles = GRADES.map((grade) => ({
    grade,
    name: t(`grades.${grade}`),
    threshold: describeGradeThreshold(locale, grade),
  }));
  const tileWidth =
    (Math.min(width, MAX_SHEET_WIDTH) - 2 * SHEET_PADDING) / GRADES.length - TILE_GAP;
  const fitsTiles = tiles.every(
    ({ name, threshold }) =>
      estimateLongestWordWidth(
        `${name} ${threshold}`,
        TEXT_VARIANTS.caption.fontSize * fontScale,
      ) <=
      tileWidth - SPACING.xs,
  );

  return (
    <View style={[styles.scale, fitsTiles && styles.sideBySide]}>
      {tiles.map(({ grade, name, threshold }) => {
        const isCurrent = grade === currentGrade;
        const color = isCurrent ? 'onAccentFill' : 'textSecondary';
        return (
          <View
            key={grade}
            accessible
            aria-label={joinLabel([name, threshold])}
            aria-selected={isCurrent}
            style={[
              styles.item,
              fitsTiles ? styles.tile : styles.listRow,
              isCurrent && { borderColor: GRADE_COLORS[grade].gradient[0] },
            ]}
          >
            {isCurrent && <GradientFill colors={GRADE_COLORS[grade].gradient} />}
            <Icon name={GRADE_ICONS[grade]} size={24} color={color} />
            <Caption
              weight="semibold"
              color={color}
              align={fitsTiles ? 'center' : 'start'}
              style={styles.name}
            >
              {name}
            </Caption>
            <AppText variant="axis" color={color} align="center">
              {threshold}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scale: { gap: TILE_GAP },
  sideBySide: { flexDirection: 'row' },
  item: {
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  tile: { flex: 1, gap: SPACING.xs },
  listRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, paddingHorizontal: 18 },
  name: { flexGrow: 1 },
}));
