import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { clampNumber } from '@/lib/arithmetic';
import type { IndicatorValues } from '@/lib/indicators/values';
import type { ChartSpec } from './chartSpec';

/** The margin inside the plot that keeps strokes and rings from being clipped. */
const PLOT_PADDING = 7;

/** The least value range that a chart spans: a share of its magnitude, and an absolute floor. */
const MIN_SPAN_RATIO = 0.01;
const MIN_SPAN = 0.1;

/** The value range that stays visible on each side of a band. */
const BAND_MARGIN = 10;

const TARGET_TICK_SPACING = 38;
const HISTOGRAM_BAR_RATIO = 0.66;
const MAX_HISTOGRAM_BAR_WIDTH = 12;

type Point = [x: number, y: number];
type Scale = ScaleLinear<number, number>;

export interface ChartGeometry {
  width: number;
  height: number;
  /** The x of each session. */
  xPositions: number[];
  /** The y of the primary line at each session. */
  yPositions: (number | null)[];
  ticks: { value: number; y: number }[];
  gridPath: string;
  primaryPath: string;
  areaPath: string;
  overlayPaths: string[];
  band: { y: number; height: number } | null;
  /** Each path is a set of vertical segments, to be stroked `barWidth` wide. */
  histogram: { positivePath: string; negativePath: string; barWidth: number } | null;
  marker: Point | null;
}

/** Lays `spec` out in a plot of `width` by `height` points. Every coordinate is finite. */
export function computeChartGeometry(
  spec: ChartSpec,
  width: number,
  height: number,
): ChartGeometry {
  const xScale = scaleLinear(
    [0, spec.primary.values.length - 1],
    [PLOT_PADDING, Math.max(PLOT_PADDING, width - PLOT_PADDING)],
  );
  const yScale = scaleLinear(computeDomain(spec), [height - PLOT_PADDING, PLOT_PADDING]);

  const xPositions = spec.primary.values.map((_, index) => roundCoordinate(xScale(index)));
  const getYPositions = (values: IndicatorValues) =>
    values.map((value) => (value === null ? null : roundCoordinate(yScale(value))));
  const yPositions = getYPositions(spec.primary.values);
  const primaryPoints = zipPoints(xPositions, yPositions);
  const primaryPath = createLinePath(primaryPoints);

  const tickValues = spec.band ?? computeTickValues(yScale, height);
  const ticks = tickValues.map((value) => ({ value, y: roundCoordinate(yScale(value)) }));

  return {
    width,
    height,
    xPositions,
    yPositions,
    ticks,
    gridPath: ticks.map(({ y }) => `M0,${y}H${width}`).join(''),
    primaryPath,
    areaPath: closeAreaPath(primaryPath, primaryPoints, height),
    overlayPaths: spec.overlays.map(({ values }) =>
      createLinePath(zipPoints(xPositions, getYPositions(values))),
    ),
    band: spec.band
      ? { y: yScale(spec.band[1]), height: yScale(spec.band[0]) - yScale(spec.band[1]) }
      : null,
    histogram: spec.histogram
      ? createHistogram(
          zipPoints(xPositions, getYPositions(spec.histogram)),
          roundCoordinate(yScale(0)),
          xScale(1) - xScale(0),
        )
      : null,
    marker:
      spec.markerIndex === undefined ? null : getPoint(xPositions, yPositions, spec.markerIndex),
  };
}

function computeDomain({ primary, overlays, histogram, band }: ChartSpec): [number, number] {
  const valueArrays = [primary.values, ...overlays.map((overlay) => overlay.values)];
  if (histogram) valueArrays.push(histogram, [0]);
  if (band) valueArrays.push([band[0] - BAND_MARGIN, band[1] + BAND_MARGIN]);

  const values = valueArrays.flat().filter((value) => value !== null);
  if (values.length === 0) return [0, 1];
  const min = Math.min(...values);
  const max = Math.max(...values);
  const center = (min + max) / 2;
  const span = Math.max(max - min, Math.abs(center) * MIN_SPAN_RATIO, MIN_SPAN);
  return [center - span / 2, center + span / 2];
}

/** Returns at least two round values. */
function computeTickValues(yScale: Scale, height: number): number[] {
  const ticks = yScale.ticks(height / TARGET_TICK_SPACING);
  // d3 returns at least two ticks for a requested count of 4.
  return ticks.length >= 2 ? ticks : yScale.ticks(4);
}

function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * 100) / 100;
}

function getPoint(
  xPositions: readonly number[],
  yPositions: IndicatorValues,
  index: number,
): Point | null {
  const x = xPositions[index] ?? null;
  const y = yPositions[index] ?? null;
  return x === null || y === null ? null : [x, y];
}

/** A session without a value has no point, so the line joins its neighbors. */
function zipPoints(xPositions: readonly number[], yPositions: IndicatorValues): Point[] {
  return xPositions
    .map((_, index) => getPoint(xPositions, yPositions, index))
    .filter((point) => point !== null);
}

function createLinePath(points: Point[]): string {
  return line().digits(null)(points) ?? '';
}

function closeAreaPath(linePath: string, points: readonly Point[], baseline: number): string {
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || firstPoint === lastPoint) return '';
  return `${linePath}V${baseline}H${firstPoint[0]}Z`;
}

function createHistogram(points: readonly Point[], zeroY: number, sessionWidth: number) {
  const createPath = (barPoints: Point[]) =>
    barPoints.map(([x, y]) => `M${x},${zeroY}V${y}`).join('');
  return {
    positivePath: createPath(points.filter(([, y]) => y < zeroY)),
    negativePath: createPath(points.filter(([, y]) => y > zeroY)),
    barWidth: clampNumber(sessionWidth * HISTOGRAM_BAR_RATIO, 0.75, MAX_HISTOGRAM_BAR_WIDTH),
  };
}
