export const FUND_SYMBOLS = ['SPY', 'RSP', 'QQQ', 'QQEW'] as const;
export type FundSymbol = (typeof FUND_SYMBOLS)[number];

export const TENORS = ['10Y', '2Y'] as const;
export type Tenor = (typeof TENORS)[number];

export const INSTRUMENTS = [...FUND_SYMBOLS, ...TENORS] as const;
export type Instrument = (typeof INSTRUMENTS)[number];

/** `fallback` is the substitute for the 2-year yield. Its symbol comes from the configuration. */
export const SERIES_IDS = [...INSTRUMENTS, 'fallback'] as const;
export type SeriesId = (typeof SERIES_IDS)[number];

export interface FallbackInstrument {
  symbol: string;
  name: string;
}

export const DEFAULT_FALLBACK: FallbackInstrument = {
  symbol: '2YY',
  name: '2-Year Yield futures (2YY)',
};

export interface FundPair {
  capSymbol: FundSymbol;
  equalSymbol: FundSymbol;
}

const SP500_PAIR: FundPair = { capSymbol: 'SPY', equalSymbol: 'RSP' };
const NASDAQ_PAIR: FundPair = { capSymbol: 'QQQ', equalSymbol: 'QQEW' };

export const FUND_PAIRS = [SP500_PAIR, NASDAQ_PAIR];

export const PAIR_BY_FUND: Record<FundSymbol, FundPair> = {
  SPY: SP500_PAIR,
  RSP: SP500_PAIR,
  QQQ: NASDAQ_PAIR,
  QQEW: NASDAQ_PAIR,
};

export const GAUGES = ['trend', 'ten', 'two', 'momentum'] as const;
export type Gauge = (typeof GAUGES)[number];

export const GAUGE_INPUTS = {
  trend: FUND_SYMBOLS,
  ten: ['10Y'],
  two: ['2Y'],
  momentum: ['SPY', 'QQQ'],
} as const satisfies Record<Gauge, readonly Instrument[]>;

export function isFundSymbol(id: string): id is FundSymbol {
  return FUND_SYMBOLS.some((symbol) => symbol === id);
}
