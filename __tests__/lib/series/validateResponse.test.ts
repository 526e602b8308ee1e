import * as fc from 'fast-check';
import { validateResponse } from '@/lib/series/validateResponse';
import { assertProperty } from '../../support/properties';
import {
  createCache,
  createLinearCloses,
  createTestBars,
  NO_BARS,
  SESSION,
} from '../../support/series';

const validateRows = (id, rows, cache = createCache(id, NO_BARS)) =>
  validateResponse(id, rows, cache, SESSION);
const createRow = (symbol, date, close) => ({ symbol, date, close, source: 'Test' });
const listCloses = (bars) => bars.map((bar) => bar.close);

test('property: the order of the rows does not matter', () => {
  const bars = createTestBars('SPY').slice(-70);

  assertProperty(fc.shuffledSubarray(bars, { minLength: bars.length }), (rows) => {
    expect(validateRows('SPY', rows)).toEqual(bars);
  });
});

test('the last valid row of a date wins', () => {
  const rows = [100, 101, 0].map((close) => createRow('SPY', SESSION, close));

  expect(listCloses(validateRows('SPY', rows))).toEqual([101]);
});

test('equal closes on different dates are all kept', () => {
  expect(listCloses(validateRows('10Y', createTestBars('10Y', [4, 4, 4])))).toEqual([4, 4, 4]);
});

test('a fund close of 0 is skipped', () => {
  expect(listCloses(validateRows('SPY', createTestBars('SPY', [100, 0, 101])))).toEqual([100, 101]);
});

test.each(['2Y', 'fallback'])('a %s yield of 0 is kept', (id) => {
  expect(listCloses(validateRows(id, createTestBars(id, [0.1, 0, -0.1])))).toEqual([0.1, 0, -0.1]);
});

test.each([
  ['SPY', 'an unfinished session', '2026-10-26', false],
  ['SPY', 'a weekend', '2026-10-17', false],
  ['SPY', 'Good Friday', '2026-04-03', false],
  ['SPY', 'Columbus Day', '2026-10-12', true],
  ['10Y', 'Columbus Day', '2026-10-12', false],
  ['10Y', 'Labor Day', '2026-09-07', false],
  ['10Y', 'Good Friday', '2026-04-03', true],
  ['10Y', 'an unscheduled closure', '2025-01-09', true],
])('a %s row on %s (%s) is kept: %s', (id, _, date, isExpectedKept) => {
  const bars = validateRows(id, [createRow(id, date, 4), createRow(id, SESSION, 4)]);

  expect(bars.some((bar) => bar.date === date)).toBe(isExpectedKept);
});

test('only the newest 300 of 3,000 bars are kept', () => {
  const rows = createTestBars('SPY', createLinearCloses(3000, 100, 1));

  expect(validateRows('SPY', rows)).toEqual(rows.slice(-300));
});

test('a split before the kept bars does not fail the series', () => {
  expect(validateRows('SPY', createTestBars('SPY', [400, ...Array(300).fill(100)]))).toHaveLength(
    300,
  );
});

test.each([
  ['SPY', [100, -1], 'close must be positive for symbol SPY, received -1 on 2026-10-23'],
  [
    'SPY',
    [100, 50],
    'close must be within 35% of the previous close 100 for symbol SPY, received 50',
  ],
  ['10Y', [42.1], 'close must be between -5 and 25 for symbol 10Y, received 42.1 on 2026-10-23'],
  ['10Y', [-5.01], 'close must be between -5 and 25'],
  [
    '2Y',
    [4, 5.51],
    'close must be within 150 bp of the previous close 4 for symbol 2Y, received 5.51',
  ],
  ['fallback', [103.5], 'close must be between -5 and 25 for symbol 2YY'],
])('%s closes %j are implausible', (id, closes, expectedMessage) => {
  expect(() => validateRows(id, createTestBars(id, closes))).toThrow(expectedMessage);
});

test.each([
  ['SPY', [100, 135]],
  ['2Y', [4.1, 5.6]],
  ['10Y', [25]],
])('%s closes %j, exactly at a limit, are accepted', (id, closes) => {
  expect(listCloses(validateRows(id, createTestBars(id, closes)))).toEqual(closes);
});

test('a response whose rows are all dropped fails', () => {
  expect(() => validateRows('SPY', [createRow('SPY', '2027-01-04', 100)])).toThrow(
    'bars must include a session close up to 2026-10-23 for symbol SPY',
  );
});

describe.each([
  ['too old', createTestBars('SPY', undefined, '2026-10-16'), 'received 2026-10-16'],
  ['too short', createTestBars('SPY', Array(59).fill(100)), 'bar count must be at least 60'],
])('a response that is %s', (_, rows, expectedMessage) => {
  test('fails while the cache is available', () => {
    expect(() => validateRows('SPY', rows, createCache('SPY'))).toThrow(expectedMessage);
  });

  test('is kept when there is no cache', () => {
    expect(validateRows('SPY', rows)).toEqual(rows);
  });
});

test('a clock set far back cannot truncate the cache', () => {
  const cache = createCache('10Y');

  expect(() => validateResponse('10Y', cache.bars, cache, '2025-10-23')).toThrow(
    'the clock must not be behind the cached bars',
  );
});

test('future-dated cached bars do not block a response with a new close', () => {
  const cache = createCache('10Y', { closes: Array(300).fill(4), endDate: '2027-10-22' });
  const rows = createTestBars('10Y', Array(300).fill(4.2));

  expect(validateRows('10Y', rows, cache)).toEqual(rows);
});
