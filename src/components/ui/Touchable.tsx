import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {
  PRESS_DELAY_MS,
  PRESS_DURATION_MS,
  PRESSED_OPACITY,
  PRESSED_SCALE,
} from '@/constants/motion';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control. It dims while pressed, and shrinks unless motion is reduced. */
export function Touchable({ style, accessible = true, ...pressableProps }: TouchableProps) {
  const pressedScale = useReducedMotion() ? 1 : PRESSED_SCALE;
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_OPACITY]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) }],
  }));

  function animatePress(progress: number) {
    pressProgress.set(withTiming(progress, { duration: PRESS_DURATION_MS }));
  }

  return (
    <AnimatedPressable
      accessible={accessible}
      focusable={accessible}
      role={accessible ? 'button' : undefined}
      // Without a delay, the touch that starts a scroll would dim the control under it.
      unstable_pressDelay={PRESS_DELAY_MS}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      {...pressableProps}
      style={[style, pressStyle]}
    />
  );
}
