import { ActivityIndicator } from 'react-native';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles, useColors } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { selectStyles } from './selectStyles';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

const LABEL_COLORS = {
  primary: 'onAccentFill',
  secondary: 'textSecondary',
  inline: 'accent',
} as const;

export function Button({ label, onPress, variant = 'primary', isBusy = false }: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const isInline = variant === 'inline';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      // A `disabled` button would pass the tap on to the card around it.
      onPress={() => {
        if (!isBusy) onPress();
      }}
      style={selectStyles(styles, 'button', { primary: variant === 'primary', inline: isInline })}
    >
      {isBusy && <ActivityIndicator color={colors[LABEL_COLORS[variant]]} />}
      <AppText
        variant={isInline ? 'label' : 'heading'}
        weight="semibold"
        color={LABEL_COLORS[variant]}
        align="center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: 48,
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  primary: { backgroundColor: colors.accentFill },
  inline: { flexShrink: 1, paddingHorizontal: SPACING.xs },
}));
