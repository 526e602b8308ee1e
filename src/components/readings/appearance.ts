import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/colors';
import type { Gauge } from '@/constants/instruments';
import type { Grade } from '@/constants/rules';
import { roundHalfAwayFromZero } from '@/lib/arithmetic';
import type { MacdState, RsiBand } from '@/lib/gauges/momentum';
import type { Light } from '@/lib/gauges/trend';
import type { RatePhase, YieldDirection } from '@/lib/gauges/yields';

/** A shape accompanies each color, so that nothing depends on color alone. */
interface Appearance {
  tone: Tone;
  icon: IconName;
}

export const GAUGE_ICONS: Record<Gauge, IconName> = {
  trend: 'analytics',
  ten: 'business',
  two: 'pulse',
  momentum: 'speedometer',
};

export const GRADE_ICONS: Record<Grade, IconName> = {
  Clear: 'sunny',
  Fair: 'partly-sunny',
  Cloudy: 'cloudy',
  Rain: 'rainy',
  Storm: 'thunderstorm',
};

export const LIGHT_APPEARANCE: Record<Light, Appearance> = {
  green: { tone: 'positive', icon: 'caret-up' },
  amber: { tone: 'caution', icon: 'remove' },
  red: { tone: 'negative', icon: 'caret-down' },
};

export const DIRECTION_APPEARANCE: Record<YieldDirection, Appearance> = {
  falling: { tone: 'positive', icon: 'trending-down' },
  steady: { tone: 'neutral', icon: 'remove' },
  rising: { tone: 'caution', icon: 'trending-up' },
};

export const MACD_APPEARANCE: Record<MacdState, Appearance> = {
  above: { tone: 'positive', icon: 'trending-up' },
  equal: { tone: 'neutral', icon: 'remove' },
  below: { tone: 'negative', icon: 'trending-down' },
};

export const PHASE_TONES: Record<RatePhase, Tone> = {
  cuts: 'positive',
  hold: 'neutral',
  tightening: 'negative',
};

export const RSI_TONES: Record<RsiBand, Tone> = {
  overbought: 'caution',
  neutral: 'neutral',
  oversold: 'accent',
};

/** The tone of `value` as displayed with `fractionDigits`: a figure that shows as zero is neutral. */
export function getSignTone(value: number, fractionDigits = 0): Tone {
  const rounded = roundHalfAwayFromZero(value, fractionDigits);
  if (rounded === 0) return 'neutral';
  return rounded > 0 ? 'positive' : 'negative';
}
