import { classifyLight, scoreTrend } from '@/lib/gauges/trend';

test.each([
  ['above both EMAs', 104.01, 'green'],
  ['equal to the higher EMA', 104, 'amber'],
  ['equal to the lower EMA', 102, 'amber'],
  ['below both EMAs', 101.99, 'red'],
])('a close %s (%d) is %s', (_, close, expectedLight) => {
  expect(classifyLight(close, 102, 104)).toBe(expectedLight);
});

test.each([
  ['+0.5 rounds to +1', ['green', 'amber', 'amber', 'amber'], false, 1],
  ['-0.5 rounds to -1', ['red', 'amber', 'amber', 'amber'], false, -1],
  ['-1.5 rounds to -2', ['red', 'red', 'red', 'amber'], false, -2],
  ['the narrow penalty follows the rounding', ['green', 'amber', 'amber', 'amber'], true, 0],
  ['the clamp follows the narrow penalty', ['red', 'red', 'red', 'red'], true, -2],
])('trend score: %s', (_, lights, isNarrow, expectedScore) => {
  expect(scoreTrend(lights, isNarrow)).toBe(expectedScore);
});
