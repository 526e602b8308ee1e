import type { TextProps } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { MAX_AXIS_FONT_SCALE } from '@/constants/typography';

export function AxisLabel(props: TextProps) {
  return (
    <AppText
      testID="axis-label"
      variant="axis"
      color="textSecondary"
      align="center"
      maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
      {...props}
    />
  );
}
