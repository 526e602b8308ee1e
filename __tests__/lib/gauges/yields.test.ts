import { createLinearCloses, createReadings } from '../../support/series';

test('the 5-day mean includes the latest close and nothing older than 5', () => {
  const { tenYear } = createReadings({ '10Y': { closes: [5, 4, 4, 4, 4, 4.5] } });

  expect(tenYear.mean5).toBeCloseTo(4.1);
});

test.each([
  ['exactly 3 bp below its mean', [4.16, 4.13, 4.13, 4.13, 4.1], 1],
  ['2.8 bp below its mean', [4.15, 4.13, 4.13, 4.13, 4.1], 0],
  ['2.8 bp above its mean', [4.05, 4.07, 4.07, 4.07, 4.1], 0],
  ['exactly 3 bp above its mean', [4.04, 4.07, 4.07, 4.07, 4.1], -1],
])('the score of a 10-year %s', (_, closes, expectedScore) => {
  expect(createReadings({ '10Y': { closes } }).scores.ten).toBe(expectedScore);
});

test.each([
  [-15, 'cuts', 1],
  [-14.9, 'hold', 0],
  [14.9, 'hold', 0],
  [15, 'tightening', -2],
])('a 2-year move of %d bp is %s and scores %d', (moveBp, expectedPhase, expectedScore) => {
  const { twoYear, scores } = createReadings({
    '2Y': { closes: createLinearCloses(21, 4, moveBp / 2000) },
  });

  expect([twoYear.phase, scores.two]).toEqual([expectedPhase, expectedScore]);
});

test('the 2-year fit ignores observations before the last 21', () => {
  const { twoYear } = createReadings({ '2Y': { closes: [5, ...Array(21).fill(4)] } });

  expect(twoYear.moveBp).toBeCloseTo(0);
});

test('the 2-year move is fitted, not measured between the end points', () => {
  const { twoYear } = createReadings({ '2Y': { closes: [...Array(20).fill(4), 4.77] } });

  expect(twoYear.moveBp).toBeCloseTo(20);
});
