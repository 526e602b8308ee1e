import * as fc from 'fast-check';
import { compareNumbers, roundHalfAwayFromZero, roundWithinCategory } from '@/lib/arithmetic';
import { classifyRsi } from '@/lib/gauges/momentum';
import { assertProperty } from '../support/properties';

test('compareNumbers treats floating-point noise as equality', () => {
  expect(compareNumbers(0.1 + 0.2, 0.3)).toBe(0);
});

test.each([
  [1.000001, 1],
  [0.999999, -1],
])('compareNumbers(%d, 1) is %d', (value, expectedSign) => {
  expect(compareNumbers(value, 1)).toBe(expectedSign);
});

test.each([
  [0.5, 0, 1],
  [-0.5, 0, -1],
  [-1.5, 0, -2],
  [1.005, 2, 1.01],
])('roundHalfAwayFromZero(%d, %d) is %d', (value, fractionDigits, expectedValue) => {
  expect(roundHalfAwayFromZero(value, fractionDigits)).toBe(expectedValue);
});

test('rounding never returns negative zero', () => {
  expect(roundHalfAwayFromZero(-0.04, 1)).toBe(0);
});

test('property: a displayed RSI has the band of its exact value', () => {
  const offsetArbitrary = fc
    .integer({ min: -200, max: 200 })
    .map((thousandths) => thousandths / 1000);

  assertProperty(fc.constantFrom(30, 70), offsetArbitrary, (threshold, offset) => {
    const rsi = threshold + offset;
    expect(classifyRsi(roundWithinCategory(rsi, 1, classifyRsi))).toBe(classifyRsi(rsi));
  });
});
