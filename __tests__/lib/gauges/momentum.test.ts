import { classifyRsi, computeMomentumReading, scoreMomentum } from '@/lib/gauges/momentum';
import { getFixture } from '../../../dev/fixtures/fixtures';
import { createTestBars, SESSION } from '../../support/series';

test.each([
  [70, 'overbought'],
  [69.99, 'neutral'],
  [30.01, 'neutral'],
  [30, 'oversold'],
])('an RSI of %d is %s', (rsi, expectedBand) => {
  expect(classifyRsi(rsi)).toBe(expectedBand);
});

test.each([
  ['both funds above signal', [1, 1], 'neutral', 1],
  ['one fund above and one below', [1, -1], 'neutral', 0],
  ['both funds equal to signal', [0, 0], 'neutral', 0],
  ['-0.5, rounded away from zero', [0, -1], 'neutral', -1],
  ['both funds above signal and overbought', [1, 1], 'overbought', 0],
  ['both funds below signal and overbought', [-1, -1], 'overbought', -2],
  ['both funds below signal and oversold', [-1, -1], 'oversold', -1],
])('the momentum score for %s', (_, histograms, rsiBand, expectedScore) => {
  expect(scoreMomentum(histograms.map((hist) => ({ hist, rsiBand })))).toBe(expectedScore);
});

test('a cached cross keeps ageing after the newest bar', () => {
  const bars = createTestBars('SPY', getFixture('oldCross').SPY, '2026-10-21');

  expect(computeMomentumReading('SPY', bars, '2026-10-23').sessionsSinceCross).toBe(42);
});

test('a constant series has no cross', () => {
  const reading = computeMomentumReading(
    'SPY',
    createTestBars('SPY', Array(100).fill(123.45)),
    SESSION,
  );

  expect(reading).toMatchObject({ lastCross: null, lastCrossDate: null, sessionsSinceCross: null });
});
