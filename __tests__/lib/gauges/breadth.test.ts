import { PAIR_BY_FUND } from '@/constants/instruments';
import { computeBreadthPair } from '@/lib/gauges/breadth';
import { createLinearCloses, createTestBars } from '../../support/series';

// SPY closes at 100, 101, ... 129. RSP is constant, so the spread is SPY's return.
const capBars = createTestBars('SPY', createLinearCloses(30, 100, 1));
const equalBars = createTestBars('RSP', Array(30).fill(50));
const omitBar = (bars, omittedIndex) => bars.filter((_, index) => index !== omittedIndex);
const computePair = (cap, equal) => computeBreadthPair(PAIR_BY_FUND.SPY, cap, equal);

test('the return starts 21 sessions before the latest date', () => {
  expect(computePair(capBars, equalBars).spreadPct).toBeCloseTo((129 / 108 - 1) * 100);
});

test('the return ends on the latest date that both funds have', () => {
  expect(computePair(capBars, omitBar(equalBars, 29)).spreadPct).toBeCloseTo((128 / 107 - 1) * 100);
});

test('a missing start date moves the start to the nearest earlier common date', () => {
  expect(computePair(capBars, omitBar(equalBars, 8)).spreadPct).toBeCloseTo((129 / 107 - 1) * 100);
});

test('a missing date inside the window does not move the start', () => {
  expect(computePair(omitBar(capBars, 15), equalBars)).toEqual(computePair(capBars, equalBars));
});

test('a pair with no common date far enough back has no reading', () => {
  expect(computePair(capBars, equalBars.slice(-21))).toBeNull();
});

test.each([
  [102, true],
  [101.99, false],
  [97, false],
])('a move from 100 to %d against a constant fund is narrow: %s', (close, isExpectedNarrow) => {
  const bars = createTestBars('SPY', [...Array(29).fill(100), close]);

  expect(computePair(bars, equalBars).narrow).toBe(isExpectedNarrow);
});
