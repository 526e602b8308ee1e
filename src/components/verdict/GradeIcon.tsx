import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { GRADE_ICONS } from '@/components/readings/appearance';
import { Icon } from '@/components/ui/Icon';
import { GRADE_COLORS, GRADE_GLOW_OPACITY } from '@/constants/colors';
import type { Grade } from '@/constants/rules';

interface GradeIconProps {
  grade: Grade;
}

export const GRADE_ICON_SIZE = 74;
const GLOW_RADIUS = 150;

/** The grade's weather icon on a soft glow. */
export function GradeIcon({ grade }: GradeIconProps) {
  const gradientId = useId();
  const color = GRADE_COLORS[grade].icon;
  return (
    <View style={styles.icon}>
      <View style={styles.glow}>
        <Svg width={2 * GLOW_RADIUS} height={2 * GLOW_RADIUS}>
          <Defs>
            <RadialGradient id={gradientId}>
              <Stop offset={0} stopColor={color} stopOpacity={GRADE_GLOW_OPACITY} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx={GLOW_RADIUS} cy={GLOW_RADIUS} r={GLOW_RADIUS} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <Icon name={GRADE_ICONS[grade]} size={GRADE_ICON_SIZE} fixedColor={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { width: GRADE_ICON_SIZE },
  glow: { position: 'absolute', inset: GRADE_ICON_SIZE / 2 - GLOW_RADIUS, pointerEvents: 'none' },
});
