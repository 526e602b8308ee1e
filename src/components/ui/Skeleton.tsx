import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { SPACING } from '@/constants/layout';
import { SKELETON_PULSE_DURATION_MS } from '@/constants/motion';

interface SkeletonProps {
  label: string;
  children: ReactNode;
}

/** Pulses the SkeletonBlocks inside it, and reads as one busy element. */
export function Skeleton({ label, children }: SkeletonProps) {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isMotionReduced) return;
    opacity.set(withRepeat(withTiming(0.6, { duration: SKELETON_PULSE_DURATION_MS }), -1, true));
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      aria-busy
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: SPACING.md } });
