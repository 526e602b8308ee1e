import { useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { useStore } from 'zustand';
import type { Crosshair } from '@/hooks/useCrosshair';

interface StableHeightViewProps extends ViewProps {
  crosshair: Crosshair;
}

/** Never shrinks during a drag, so a readout that wraps and unwraps does not shake the charts. */
export function StableHeightView({ crosshair, style, ...viewProps }: StableHeightViewProps) {
  const isDragging = useStore(crosshair.indexStore, (index) => index !== null);
  const [height, setHeight] = useState(0);
  return (
    <View
      {...viewProps}
      style={[style, isDragging && { minHeight: height }]}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    />
  );
}
