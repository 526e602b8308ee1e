import { View } from 'react-native';
import { getTint } from '@/constants/colors';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RadioOptions, type RadioGroupProps } from './RadioOptions';
import { Row } from './Row';
import { selectStyles } from './selectStyles';

export function SegmentedControl<Value extends string>({
  label,
  ...optionProps
}: RadioGroupProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      <RadioOptions
        {...optionProps}
        getStyle={(isSelected) => selectStyles(styles, 'segment', { selected: isSelected })}
        renderContent={(option, isSelected) => {
          const color = isSelected ? 'accent' : 'textSecondary';
          return (
            <Row gap={6} style={styles.content}>
              {option.icon && <Icon name={option.icon} size={15} color={color} />}
              <AppText variant="label" weight="semibold" color={color} align="center">
                {option.label}
              </AppText>
            </Row>
          );
        }}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: 38,
    padding: SPACING.xs,
    borderRadius: RADIUS.tag,
  },
  selected: { backgroundColor: getTint(colors.accent) },
  content: { justifyContent: 'center', minWidth: 56 },
}));
