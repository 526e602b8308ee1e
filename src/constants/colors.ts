import type { Grade } from './rules';

export type ColorScheme = 'light' | 'dark';

const DARK_COLORS = {
  background: '#0B0B17',
  sheet: '#121222',
  surface: '#1A1A2E',
  inset: '#131324',
  border: '#2B2B42',
  text: '#ECECF5',
  textSecondary: '#A2A3B8',
  accent: '#A78BFA',
  accentFill: '#7C3AED',
  onAccentFill: '#FFFFFF',
  positive: '#34D399',
  caution: '#FBBF24',
  negative: '#FB7185',
  positiveFill: '#34D399',
  cautionFill: '#FBBF24',
  negativeFill: '#F8566B',
  onStatusFill: '#0B0B17',
  priceGradientStart: '#A78BFA',
  priceGradientEnd: '#60A5FA',
  fastLine: '#F472B6',
  slowLine: '#FDBA74',
};

export type ColorName = keyof typeof DARK_COLORS;
export type Colors = Record<ColorName, string>;

const LIGHT_COLORS: Colors = {
  background: '#F5F7FB',
  sheet: '#F8FAFC',
  surface: '#FFFFFF',
  inset: '#F3F5F9',
  border: '#E0E6EF',
  text: '#1B2437',
  textSecondary: '#56637A',
  accent: '#4F46E5',
  accentFill: '#4F46E5',
  onAccentFill: '#FFFFFF',
  positive: '#047152',
  caution: '#9A4D06',
  negative: '#BE1E3C',
  positiveFill: '#10B981',
  cautionFill: '#F9AE12',
  negativeFill: '#F4525F',
  onStatusFill: '#0B0B17',
  priceGradientStart: '#7C3AED',
  priceGradientEnd: '#2563EB',
  fastLine: '#DB2777',
  slowLine: '#D9690B',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Each tone pairs a text color with the color whose tint lies behind that text. */
export const TONES = {
  neutral: { text: 'textSecondary', fill: 'textSecondary' },
  accent: { text: 'accent', fill: 'accent' },
  positive: { text: 'positive', fill: 'positiveFill' },
  caution: { text: 'caution', fill: 'cautionFill' },
  negative: { text: 'negative', fill: 'negativeFill' },
} as const satisfies Record<string, { text: ColorName; fill: ColorName }>;
export type Tone = keyof typeof TONES;

export const GRADE_COLORS: Record<Grade, { gradient: [string, string]; icon: string }> = {
  Clear: { gradient: ['#075EAF', '#0A7C9E'], icon: '#FDE68A' },
  Fair: { gradient: ['#5B34D6', '#2563EB'], icon: '#FFF7DB' },
  Cloudy: { gradient: ['#434D66', '#626E8A'], icon: '#E2E8F0' },
  Rain: { gradient: ['#172747', '#28507F'], icon: '#93C5FD' },
  Storm: { gradient: ['#26123F', '#7A1D4B'], icon: '#FDA4AF' },
};

/** The background of a note on a grade's gradient. */
export const GRADE_SCRIM_COLOR = '#00000042';

export const GRADE_GLOW_OPACITY = 0.14;

export const TOAST_SHADOW = '0 6px 20px #00000040';

export const LOGO_COLORS = {
  gradientStart: '#8B5CF6',
  gradientEnd: '#2563EB',
  sun: '#FDE68A',
  lines: '#FFFFFF',
};

/** Returns `hexColor` at 12% opacity. */
export function getTint(hexColor: string): string {
  return `${hexColor}1F`;
}
