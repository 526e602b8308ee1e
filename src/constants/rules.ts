export const FAST_EMA_PERIOD = 9;
export const SLOW_EMA_PERIOD = 21;
export const MIN_FUND_BAR_COUNT = 60;

export const BREADTH_SESSION_COUNT = 21;
export const NARROW_SPREAD_PCT = 2;
export const NARROW_PENALTY = -1;

export const RSI_PERIOD = 14;
export const RSI_OVERBOUGHT = 70;
export const RSI_OVERSOLD = 30;

export const MACD_FAST_PERIOD = 12;
export const MACD_SLOW_PERIOD = 26;
export const MACD_SIGNAL_PERIOD = 9;

export const BP_PER_PERCENT = 100;
export const TEN_YEAR_MEAN_PERIOD = 5;
export const TEN_YEAR_THRESHOLD_BP = 3;
export const TWO_YEAR_FIT_PERIOD = 21;
export const TWO_YEAR_THRESHOLD_BP = 15;

export const MAX_GAUGE_SCORE = 2;
export const MIN_AVAILABLE_GAUGE_COUNT = 2;
export const VERDICT_HISTORY_LENGTH = 20;

/** In ascending order. */
export const GRADES = ['Storm', 'Rain', 'Cloudy', 'Fair', 'Clear'] as const;
export type Grade = (typeof GRADES)[number];

/** The inclusive lower bound of each grade's scaled total. */
export const GRADE_MINIMUMS: Record<Grade, number> = {
  Storm: -Infinity,
  Rain: -3,
  Cloudy: -1,
  Fair: 1,
  Clear: 3,
};

/** A series more sessions behind than this is unavailable. */
export const MAX_SERIES_AGE = 4;
export const MAX_BAR_COUNT = 300;

/** Delayed feeds still carry a live price for this long after the close. */
export const COMPLETION_DELAY_MINUTES = 20;

export const REBASE_VALUE = 100;

export const CHART_RANGES = ['1M', '3M', '6M', '1Y'] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

export const RANGE_BAR_COUNTS: Record<ChartRange, number> = {
  '1M': 22,
  '3M': 64,
  '6M': 127,
  '1Y': 253,
};
