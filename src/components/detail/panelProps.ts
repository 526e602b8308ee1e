import type { Instrument } from '@/constants/instruments';
import type { ChartRange } from '@/constants/rules';
import type { Crosshair } from '@/hooks/useCrosshair';
import type { Bar } from '@/lib/series/types';

export interface PanelProps<PanelInstrument extends Instrument = Instrument> {
  instrument: PanelInstrument;
  /** Every bar of the instrument, including those before `range`. */
  bars: readonly Bar[];
  range: ChartRange;
  crosshair: Crosshair;
}
