import { Text, type TextStyle } from 'react-native';
import { MAX_AXIS_FONT_SCALE } from '@/constants/typography';
import { useTextStyle } from '@/hooks/useTextStyle';

export interface AxisLabel {
  text: string;
  layout: TextStyle;
}

interface AxisLabelsProps {
  labels: readonly AxisLabel[];
}

export function AxisLabels({ labels }: AxisLabelsProps) {
  const textStyle = useTextStyle({ variant: 'axis', color: 'textSecondary', align: 'center' });
  return labels.map(({ text, layout }, index) => (
    <Text
      key={index}
      testID="axis-label"
      maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
      style={[textStyle, layout]}
    >
      {text}
    </Text>
  ));
}
