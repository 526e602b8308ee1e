import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Gauge, Instrument } from '@/constants/instruments';

export type RouteParams = {
  Dashboard: undefined;
  /** `gauge` is the card that was tapped. It decides which instruments the screen offers. */
  Detail: { gauge: Gauge; instrument: Instrument };
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
