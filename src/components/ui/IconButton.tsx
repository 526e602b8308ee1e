import { StyleSheet } from 'react-native';
import { getTint, type ColorName } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  color: ColorName;
  isTinted?: boolean;
  onPress: () => void;
}

export function IconButton({ icon, label, color, isTinted = true, onPress }: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isTinted && { backgroundColor: getTint(colors[color]) }]}
    >
      <Icon name={icon} size={isTinted ? 22 : 26} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
