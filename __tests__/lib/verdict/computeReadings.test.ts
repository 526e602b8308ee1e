import * as fc from 'fast-check';
import { SERIES_IDS } from '@/constants/instruments';
import { createRecord } from '@/lib/collections';
import { getFixture } from '../../../dev/fixtures/fixtures';
import { assertProperty, marketArbitrary } from '../../support/properties';
import { createReadings, NO_BARS } from '../../support/series';

const removeSeries = (ids) => createRecord(ids, () => NO_BARS);
const listUnavailableGauges = ({ scores }) =>
  Object.keys(scores).filter((gauge) => scores[gauge] === null);

test.each([
  [['RSP'], ['trend']],
  [['SPY'], ['trend', 'momentum']],
  [['10Y'], ['ten']],
  [['2Y'], []],
  [['2Y', 'fallback'], ['two']],
])('without %j, the unavailable gauges are %j', (ids, expectedGauges) => {
  expect(listUnavailableGauges(createReadings(removeSeries(ids)))).toEqual(expectedGauges);
});

test('asOf is the newest bar date among the available gauges only', () => {
  const { verdict } = createReadings({
    SPY: NO_BARS,
    '10Y': { endDate: '2026-10-21' },
    '2Y': { endDate: '2026-10-20' },
  });

  expect(verdict.asOf).toBe('2026-10-21');
});

test('with no bars there is no grade and no date', () => {
  expect(createReadings(removeSeries(SERIES_IDS)).verdict).toEqual({
    grade: null,
    asOf: null,
    darkCount: 4,
  });
});

test('a stale gauge carries the date of its oldest input', () => {
  const { statuses } = createReadings({
    RSP: { endDate: '2026-10-22' },
    QQEW: { endDate: '2026-10-20' },
  });

  expect(statuses.trend).toMatchObject({ state: 'stale', date: '2026-10-20' });
});

test('a narrow pair does not count while the trend gauge is unavailable', () => {
  expect(createReadings({ QQEW: NO_BARS }, getFixture('narrowBreadth')).isNarrow).toBe(false);
});

test('property: every score is an integer from -2 to 2', () => {
  assertProperty(marketArbitrary, (market) => {
    expect([-2, -1, 0, 1, 2]).toEqual(
      expect.arrayContaining(Object.values(createReadings({}, market).scores)),
    );
  });
});

test('property: there is a grade exactly when at most two gauges are unavailable', () => {
  assertProperty(marketArbitrary, fc.subarray([...SERIES_IDS]), (market, removedIds) => {
    const readings = createReadings(removeSeries(removedIds), market);

    expect(readings.verdict.grade !== null).toBe(listUnavailableGauges(readings).length <= 2);
  });
});
