import { memo, useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useColors } from '@/hooks/useTheme';
import type { ChartLine, ChartSpec } from '@/lib/charts/chartSpec';
import type { ChartGeometry } from '@/lib/charts/geometry';

interface ChartProps {
  spec: ChartSpec;
  geometry: ChartGeometry;
}

const PRICE_LINE_WIDTH = 2.25;
const LINE_WIDTH = 1.5;
const LINE_DASHES = [4, 3];
const GRID_DASHES = [3, 4];

/** Draws every panel and sparkline. Each SVG element is a native view, so a series is one Path. */
export const Chart = memo(function Chart({ spec, geometry }: ChartProps) {
  const colors = useColors();
  const lineGradientId = useId();
  const areaGradientId = useId();
  const { width, height, band, histogram, marker } = geometry;
  const isPriceChart = spec.primary.stroke === 'price';

  function getLineProps({ color, stroke }: ChartLine) {
    return {
      fill: 'none',
      stroke: stroke === 'price' ? `url(#${lineGradientId})` : colors[color],
      strokeWidth: stroke === 'price' ? PRICE_LINE_WIDTH : LINE_WIDTH,
      strokeDasharray: stroke === 'dashed' ? LINE_DASHES : undefined,
      strokeLinejoin: 'round' as const,
    };
  }

  return (
    <Svg width={width} height={height}>
      {isPriceChart && (
        <Defs>
          {/* User-space units keep the gradient defined for a constant series, whose box has no height. */}
          <LinearGradient
            id={lineGradientId}
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={0}
            x2={width}
            y2={0}
          >
            <Stop offset={0} stopColor={colors.priceGradientStart} />
            <Stop offset={1} stopColor={colors.priceGradientEnd} />
          </LinearGradient>
          <LinearGradient
            id={areaGradientId}
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={0}
            x2={0}
            y2={height}
          >
            <Stop offset={0} stopColor={colors.priceGradientStart} stopOpacity={0.3} />
            <Stop offset={1} stopColor={colors.priceGradientEnd} stopOpacity={0} />
          </LinearGradient>
        </Defs>
      )}
      {band && <Rect {...band} width={width} fill={colors.accent} fillOpacity={0.07} />}
      <Path
        d={geometry.gridPath}
        stroke={band ? colors.textSecondary : colors.border}
        strokeDasharray={GRID_DASHES}
      />
      {isPriceChart && <Path d={geometry.areaPath} fill={`url(#${areaGradientId})`} />}
      {histogram && (
        <>
          <Path
            d={histogram.positivePath}
            stroke={colors.positiveFill}
            strokeWidth={histogram.barWidth}
            strokeOpacity={0.75}
          />
          <Path
            d={histogram.negativePath}
            stroke={colors.negativeFill}
            strokeWidth={histogram.barWidth}
            strokeOpacity={0.75}
          />
        </>
      )}
      {spec.overlays.map((overlay, index) => (
        <Path key={overlay.color} d={geometry.overlayPaths[index]} {...getLineProps(overlay)} />
      ))}
      <Path testID="primary-line" d={geometry.primaryPath} {...getLineProps(spec.primary)} />
      {marker && (
        <Circle
          testID="cross-marker"
          cx={marker[0]}
          cy={marker[1]}
          r={6}
          fill="none"
          stroke={colors.text}
          strokeWidth={LINE_WIDTH}
        />
      )}
    </Svg>
  );
});
