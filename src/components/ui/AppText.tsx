import { Text, type TextProps } from 'react-native';
import { useTextStyle, type TextStyleOptions } from '@/hooks/useTextStyle';

type AppTextProps = TextProps & TextStyleOptions;

export function AppText({
  variant,
  weight,
  color,
  align,
  isTabular,
  style,
  ...textProps
}: AppTextProps) {
  const textStyle = useTextStyle({ variant, weight, color, align, isTabular });
  return <Text {...textProps} style={[textStyle, style]} />;
}
