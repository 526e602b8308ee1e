import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Crosshair } from '@/hooks/useCrosshair';
import type { ChartGeometry } from '@/lib/charts/geometry';
import { getItem } from '@/lib/collections';
import { playSelectionHaptic } from '@/services/haptics';
import { useMarkerStyles } from './useMarkerStyles';

interface CrosshairOverlayProps {
  chartId: string;
  crosshair: Crosshair;
  geometry: ChartGeometry;
}

/** The pan activates at this horizontal offset, unless it first fails at this vertical offset. */
const ACTIVATION_DISTANCE = 6;
const SCROLL_DISTANCE = 10;

/**
 * Tracks a drag and draws the crosshair on the UI thread. It is a sibling of the Svg, which Android
 * would redraw whole on any change. Its worklets capture only numbers, arrays and shared values.
 */
export function CrosshairOverlay({
  chartId,
  crosshair: { sharedIndex, indexStore },
  geometry: { xPositions, yPositions, height },
}: CrosshairOverlayProps) {
  const styles = useMarkerStyles();
  const lastIndex = xPositions.length - 1;
  const firstX = getItem(xPositions, 0);
  const spanWidth = Math.max(1, getItem(xPositions, -1) - firstX);

  const panGesture = useMemo(() => {
    function publishIndex(index: number | null) {
      indexStore.setState(index);
      if (index !== null) playSelectionHaptic();
    }

    function selectIndex(index: number | null) {
      'worklet';
      if (index === sharedIndex.get()) return;
      sharedIndex.set(index);
      scheduleOnRN(publishIndex, index);
    }

    function selectNearestIndex({ x }: { x: number }) {
      'worklet';
      const ratio = Math.min(Math.max((x - firstX) / spanWidth, 0), 1);
      selectIndex(Math.round(ratio * lastIndex));
    }

    return Gesture.Pan()
      .withTestId(`${chartId}-pan`)
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
      .onStart(selectNearestIndex)
      .onUpdate(selectNearestIndex)
      .onFinalize(() => selectIndex(null));
  }, [chartId, firstX, spanWidth, lastIndex, sharedIndex, indexStore]);

  const lineStyle = useAnimatedStyle(() => {
    const index = sharedIndex.get();
    return {
      opacity: index === null ? 0 : 1,
      transform: [{ translateX: xPositions[index ?? lastIndex] ?? 0 }],
    };
  });
  const dotStyle = useAnimatedStyle(() => {
    const index = sharedIndex.get() ?? lastIndex;
    const y = yPositions[index] ?? null;
    return {
      opacity: y === null ? 0 : 1,
      transform: [{ translateX: xPositions[index] ?? 0 }, { translateY: y ?? 0 }],
    };
  });

  return (
    <GestureDetector gesture={panGesture}>
      <View style={StyleSheet.absoluteFill}>
        <Animated.View testID="crosshair-line" style={[styles.line, { height }, lineStyle]} />
        <Animated.View style={[styles.dot, dotStyle]} />
      </View>
    </GestureDetector>
  );
}
