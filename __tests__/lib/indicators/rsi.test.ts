import { computeRsi } from '@/lib/indicators/rsi';
import { assertProperty, closesArbitrary } from '../../support/properties';
import { RSI_14_EXAMPLE } from '../../support/publishedExamples';
import { createLinearCloses } from '../../support/series';

test('matches the published 14-day example after a 14-bar warm-up', () => {
  const { closes, expectedValues } = RSI_14_EXAMPLE;

  expect(computeRsi(closes, 14)).toEqual([
    ...Array(14).fill(null),
    ...expectedValues.map((value) => expect.closeTo(value, 6)),
  ]);
});

test.each([
  ['a constant series', 0, 50],
  ['gains only', 1, 100],
  ['losses only', -1, 0],
])('%s (step %d) gives %d', (_, step, expectedRsi) => {
  expect(computeRsi(createLinearCloses(30, 100, step), 14).at(-1)).toBe(expectedRsi);
});

test('property: stays between 0 and 100', () => {
  assertProperty(closesArbitrary, (closes) => {
    const values = computeRsi(closes, 14).slice(14);

    expect(Math.min(...values)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...values)).toBeLessThanOrEqual(100);
  });
});

test('property: does not depend on the price scale', () => {
  assertProperty(closesArbitrary, (closes) => {
    const scaledCloses = closes.map((close) => close * 7);

    expect(computeRsi(scaledCloses, 14).at(-1)).toBeCloseTo(computeRsi(closes, 14).at(-1), 8);
  });
});
