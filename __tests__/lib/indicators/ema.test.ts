import { computeEma } from '@/lib/indicators/ema';
import { assertProperty, closesArbitrary } from '../../support/properties';
import { EMA_10_EXAMPLE } from '../../support/publishedExamples';

test('matches the published 10-day example after a 9-bar warm-up', () => {
  const { closes, expectedValues } = EMA_10_EXAMPLE;

  expect(computeEma(closes, 10)).toEqual([
    ...Array(9).fill(null),
    ...expectedValues.map((value) => expect.closeTo(value, 4)),
  ]);
});

test('is seeded with the mean of the first values', () => {
  expect(computeEma([1, 2, 6], 3)).toEqual([null, null, 3]);
});

test('starts its warm-up at the first non-null value', () => {
  expect(computeEma([null, 2, 4], 2)).toEqual([null, null, 3]);
});

test('property: stays within the range of its closes', () => {
  assertProperty(closesArbitrary, (closes) => {
    const values = computeEma(closes, 9).slice(8);

    expect(Math.min(...values)).toBeGreaterThanOrEqual(Math.min(...closes) - 1e-9);
    expect(Math.max(...values)).toBeLessThanOrEqual(Math.max(...closes) + 1e-9);
  });
});
