import { StyleSheet } from 'react-native';
import { COLORS } from '@/constants/colors';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';

const colors = COLORS.dark;

export const panelStyles = StyleSheet.create({
  bar: { paddingBottom: SPACING.xs, backgroundColor: colors.cautionFill },
  barText: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 12,
    lineHeight: 16,
    textAlign: 'center',
    color: colors.onStatusFill,
  },
  panel: { flexGrow: 0, maxHeight: '50%', backgroundColor: colors.sheet },
  panelContent: { gap: SPACING.md, padding: SPACING.md },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  groupTitle: { width: '100%', color: colors.textSecondary },
  text: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, color: colors.text },
  control: {
    justifyContent: 'center',
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accentFill },
  invalid: { borderColor: colors.negative },
});
