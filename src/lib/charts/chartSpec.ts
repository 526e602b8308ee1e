import type { ColorName } from '@/constants/colors';
import type { IndicatorValues } from '@/lib/indicators/values';

export interface ChartLine {
  values: IndicatorValues;
  color: ColorName;
  /** `price` is the wide gradient line over a fading fill. */
  stroke: 'price' | 'solid' | 'dashed';
}

/** What a chart draws. Every value array has one entry for each session on the x axis. */
export interface ChartSpec {
  /** The line that the crosshair's dot follows. */
  primary: ChartLine;
  overlays: readonly ChartLine[];
  histogram?: IndicatorValues;
  /** A shaded value range. Its bounds replace the automatic axis ticks. */
  band?: readonly [low: number, high: number];
  /** The session at which a ring marks the primary line. */
  markerIndex?: number;
}
