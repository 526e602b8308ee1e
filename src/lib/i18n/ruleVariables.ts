import { GAUGES } from '@/constants/instruments';
import * as rules from '@/constants/rules';

/** The placeholders that every message can use, so that text and rules share their constants. */
export const RULE_VARIABLES = {
  gaugeCount: GAUGES.length,
  historyLength: rules.VERDICT_HISTORY_LENGTH,
  fastEma: rules.FAST_EMA_PERIOD,
  slowEma: rules.SLOW_EMA_PERIOD,
  breadthPeriod: rules.BREADTH_SESSION_COUNT,
  narrowSpread: rules.NARROW_SPREAD_PCT,
  meanPeriod: rules.TEN_YEAR_MEAN_PERIOD,
  tenThreshold: rules.TEN_YEAR_THRESHOLD_BP,
  fitPeriod: rules.TWO_YEAR_FIT_PERIOD,
  twoThreshold: rules.TWO_YEAR_THRESHOLD_BP,
  rsiPeriod: rules.RSI_PERIOD,
  overbought: rules.RSI_OVERBOUGHT,
  oversold: rules.RSI_OVERSOLD,
  macdFast: rules.MACD_FAST_PERIOD,
  macdSlow: rules.MACD_SLOW_PERIOD,
  macdSignal: rules.MACD_SIGNAL_PERIOD,
  rebaseValue: rules.REBASE_VALUE,
  maxAge: rules.MAX_SERIES_AGE,
  completionDelay: rules.COMPLETION_DELAY_MINUTES,
};
