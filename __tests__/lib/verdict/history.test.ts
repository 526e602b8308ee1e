import * as fc from 'fast-check';
import { DEFAULT_FALLBACK, SERIES_IDS } from '@/constants/instruments';
import { listSessions } from '@/lib/calendar/sessions';
import { createRecord } from '@/lib/collections';
import { computeReadings } from '@/lib/verdict/computeReadings';
import { computeVerdictChange, computeVerdictHistory } from '@/lib/verdict/history';
import { assertProperty, marketArbitrary } from '../../support/properties';
import {
  createCaches,
  createLinearCloses,
  createReadings,
  NO_BARS,
  SESSION,
} from '../../support/series';

const createHistory = (overrides, market) =>
  computeVerdictHistory(createReadings(overrides, market));

test('the history has the 20 sessions that end at asOf', () => {
  const history = createHistory(createRecord(SERIES_IDS, () => ({ endDate: '2026-10-21' })));

  expect(history.map((entry) => entry.date)).toEqual(listSessions('2026-09-24', '2026-10-21'));
});

test('a gauge that is unavailable now is left out of every earlier day', () => {
  const history = createHistory({ '10Y': { endDate: '2026-10-15' } });

  expect(history.map((entry) => entry.scores.ten)).toEqual(Array(20).fill(null));
});

test('one 2-year instrument serves the whole history', () => {
  const history = createHistory({
    '2Y': { closes: createLinearCloses(60, 3, 0.02), endDate: '2026-10-22', lastError: 'refused' },
    fallback: { closes: createLinearCloses(60, 5, -0.02) },
  });

  expect(history.map((entry) => entry.scores.two)).toEqual(Array(20).fill(1));
});

test('a day on which an available gauge had too little history has no grade', () => {
  const history = createHistory({ '2Y': { closes: Array(22).fill(4) } });

  expect(history.filter((entry) => entry.grade).map((entry) => entry.date)).toEqual([
    '2026-10-22',
    SESSION,
  ]);
});

test('there is no history without a verdict', () => {
  expect(createHistory({ SPY: NO_BARS, '10Y': NO_BARS })).toEqual([]);
});

test("property: later bars never change an earlier day's grade", () => {
  const outageArbitrary = fc.constantFrom(
    {},
    { '10Y': NO_BARS },
    { '2Y': NO_BARS },
    { SPY: NO_BARS },
  );

  assertProperty(marketArbitrary, outageArbitrary, fc.nat(19), (market, outage, index) => {
    const { date, grade } = createHistory(outage, market)[index];
    const caches = createCaches(outage, market);
    const earlierCaches = createRecord(SERIES_IDS, (id) => ({
      ...caches[id],
      bars: caches[id].bars.filter((bar) => bar.date <= date),
    }));

    expect(grade).toBe(computeReadings(earlierCaches, date, DEFAULT_FALLBACK).verdict.grade);
  });
});

describe('computeVerdictChange', () => {
  const scores = { trend: 0, ten: 1, two: null, momentum: 0 };

  test.each([
    ['Cloudy', 'up'],
    ['Fair', 'unchanged'],
    ['Clear', 'down'],
  ])('from %s to Fair is %s', (previousGrade, expectedDirection) => {
    const change = computeVerdictChange([
      { grade: previousGrade, scores },
      { grade: 'Fair', scores },
    ]);

    expect(change.direction).toBe(expectedDirection);
  });

  test('lists only the scores that changed', () => {
    const change = computeVerdictChange([
      { grade: 'Cloudy', scores: { ...scores, ten: 0 } },
      { grade: 'Fair', scores },
    ]);

    expect(change.scoreChanges).toEqual([{ gauge: 'ten', previousScore: 0, score: 1 }]);
  });

  test('is null when the previous session has no grade', () => {
    expect(
      computeVerdictChange([
        { grade: null, scores },
        { grade: 'Fair', scores },
      ]),
    ).toBeNull();
  });
});
