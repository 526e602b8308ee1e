import { createReadings, NO_BARS } from '../../support/series';

const createFailure = (endDate) => ({ endDate, lastError: 'refused' });

test.each([
  ['a primary that succeeded, over a newer fallback', { endDate: '2026-10-20' }, {}, '2Y'],
  [
    'a fallback that succeeded, over a newer cached primary',
    createFailure('2026-10-23'),
    { endDate: '2026-10-20' },
    '2YY',
  ],
  ['the fallback when the primary is too old', { endDate: '2026-10-16' }, {}, '2YY'],
  ['the fallback when the primary is too short', { closes: [4, 4] }, {}, '2YY'],
  [
    'a cached primary when the fallback is too old',
    createFailure('2026-10-20'),
    { endDate: '2026-10-16' },
    '2Y',
  ],
  ['the newer of two caches', createFailure('2026-10-20'), createFailure('2026-10-21'), '2YY'],
  [
    'the primary when two caches tie',
    createFailure('2026-10-21'),
    createFailure('2026-10-21'),
    '2Y',
  ],
  ['the only saved chart when neither is available', NO_BARS, createFailure('2026-09-01'), '2YY'],
])('the 2-year gauge uses %s', (_, primary, fallback, expectedSymbol) => {
  expect(createReadings({ '2Y': primary, fallback }).series['2Y'].symbol).toBe(expectedSymbol);
});

test('the fallback is never spliced with the primary', () => {
  const { series } = createReadings({
    '2Y': createFailure('2026-10-20'),
    fallback: { closes: Array(21).fill(4) },
  });

  expect(series['2Y'].bars.map((bar) => bar.symbol)).toEqual(Array(21).fill('2YY'));
});
