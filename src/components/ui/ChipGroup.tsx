import { BORDER_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { RadioOptions, type RadioGroupProps } from './RadioOptions';
import { Row } from './Row';
import { selectStyles } from './selectStyles';

export function ChipGroup<Value extends string>({ label, ...optionProps }: RadioGroupProps<Value>) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} isWrapping style={styles.group}>
      <RadioOptions
        {...optionProps}
        getStyle={(isSelected) => selectStyles(styles, 'chip', { selected: isSelected })}
        renderContent={(option, isSelected) => (
          <AppText
            variant="label"
            weight="semibold"
            color={isSelected ? 'onAccentFill' : 'textSecondary'}
            align="center"
            style={styles.label}
          >
            {option.label}
          </AppText>
        )}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // A hit slop ends at the parent's bounds, so the group's padding makes room for it.
  group: { paddingVertical: SPACING.xs, marginVertical: -SPACING.xs },
  chip: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 36,
    paddingHorizontal: SPACING.sm,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  label: { minWidth: 40 },
}));
