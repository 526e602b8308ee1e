import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { LOGO_COLORS } from '@/constants/colors';
import {
  LOGO_CORNER_RATIO,
  LOGO_LINE_WIDTH,
  LOGO_LINES_PATH,
  LOGO_SUN_PATH,
} from '@/constants/logo';
import { GradientFill } from './GradientFill';

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps) {
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius: size * LOGO_CORNER_RATIO }]}
    >
      <GradientFill colors={[LOGO_COLORS.gradientStart, LOGO_COLORS.gradientEnd]} />
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Path d={LOGO_SUN_PATH} fill={LOGO_COLORS.sun} />
        <Path
          d={LOGO_LINES_PATH}
          stroke={LOGO_COLORS.lines}
          strokeWidth={LOGO_LINE_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { overflow: 'hidden' } });
