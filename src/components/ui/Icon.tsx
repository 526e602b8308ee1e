import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { useLocale } from '@/hooks/useLocale';
import { useColors } from '@/hooks/useTheme';
import { selectStyles } from './selectStyles';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A color that is the same in both themes. It replaces `color`. */
  fixedColor?: string;
}

const DIRECTIONAL_ICONS: readonly IconName[] = ['chevron-forward', 'chevron-back', 'arrow-forward'];

/** A decorative icon. Its box has a fixed size, so the layout is stable while the font loads. */
export function Icon({ name, size = 18, color = 'textSecondary', fixedColor }: IconProps) {
  const colors = useColors();
  const isMirrored = useLocale().direction === 'rtl' && DIRECTIONAL_ICONS.includes(name);
  return (
    <View
      aria-hidden
      style={[selectStyles(styles, 'box', { mirrored: isMirrored }), { width: size, height: size }]}
    >
      <Ionicons name={name} size={size} color={fixedColor ?? colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
