import { computeMacd, findLastCross } from '@/lib/indicators/macd';
import { createLinearCloses } from '../../support/series';

const countNulls = (values) => values.filter((value) => value === null).length;

test('MACD starts at index 25 and its signal at index 33', () => {
  const { macd, signal, histogram } = computeMacd(createLinearCloses(60, 100, 1));

  expect([macd, signal, histogram].map(countNulls)).toEqual([25, 33, 33]);
});

test('on a straight line, MACD is the slope times the difference of the two EMA lags', () => {
  const { macd } = computeMacd(createLinearCloses(60, 100, 2));

  expect(macd.at(-1)).toBeCloseTo(2 * (12.5 - 5.5), 9);
});

test('the signal is seeded with the mean of the first 9 MACD values', () => {
  const { macd, signal } = computeMacd(Array.from({ length: 40 }, (_, index) => 100 + index ** 2));

  expect(signal[33]).toBeCloseTo(macd.slice(25, 34).reduce((sum, value) => sum + value) / 9, 9);
});

test.each([
  ['the latest of several sign changes', [1, -1, -1, 1, 1], { direction: 'bull', index: 3 }],
  ['a cross through zero on the signed bar', [1, 0, -1], { direction: 'bear', index: 2 }],
  ['a cross before trailing zeros', [-1, 1, 0], { direction: 'bull', index: 1 }],
  ['no cross when the histogram only touches zero', [1, 0, 1], null],
  ['no cross at the first defined value', [null, -1, -2], null],
  ['no cross in floating-point noise', [1e-13, -1e-13], null],
])('findLastCross finds %s', (_, histogram, expectedCross) => {
  expect(findLastCross(histogram)).toEqual(expectedCross);
});
