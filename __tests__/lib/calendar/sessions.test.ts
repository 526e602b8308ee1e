import * as fc from 'fast-check';
import { getYearSchedule } from '@/lib/calendar/holidays';
import { shiftDate } from '@/lib/calendar/isoDate';
import { countSessionsAfter, isSession, listSessions, shiftSession } from '@/lib/calendar/sessions';
import { assertProperty } from '../../support/properties';

test('the NYSE has ten holidays in 2026', () => {
  expect(getYearSchedule(2026).closures.nyse).toEqual([
    '2026-01-01',
    '2026-01-19',
    '2026-02-16',
    '2026-04-03',
    '2026-05-25',
    '2026-06-19',
    '2026-07-03',
    '2026-09-07',
    '2026-11-26',
    '2026-12-25',
  ]);
});

test.each([
  [2012, 250],
  [2020, 253],
  [2022, 251],
  [2025, 250],
])('%d has %d NYSE sessions', (year, expectedCount) => {
  expect(listSessions(`${year}-01-01`, `${year}-12-31`)).toHaveLength(expectedCount);
});

test.each([
  ["the Friday before a Saturday New Year's Day", '2021-12-31', true],
  ['the Friday before a Saturday Christmas', '2021-12-24', false],
  ['the Monday after a Sunday Independence Day', '2021-07-05', false],
  ['Juneteenth before 2022', '2020-06-19', true],
  ['Good Friday in March', '2035-03-23', false],
  ['Good Friday in late April', '2038-04-23', false],
  ['an unscheduled closure', '2025-01-09', false],
])('NYSE session on %s (%s): %s', (_, date, isExpectedSession) => {
  expect(isSession(date)).toBe(isExpectedSession);
});

test.each([
  ['Columbus Day', '2026-10-12', false],
  ['Veterans Day', '2026-11-11', false],
  ['the Monday after a Sunday Veterans Day', '2018-11-12', false],
  ['the Friday before a Saturday Veterans Day', '2023-11-10', true],
])('yield session on %s (%s): %s', (_, date, isExpectedSession) => {
  expect(isSession(date, 'yield')).toBe(isExpectedSession);
});

test('shiftSession skips a weekend and a holiday', () => {
  expect(shiftSession('2026-09-08', -1)).toBe('2026-09-04');
});

test('property: counting sessions agrees with listing them', () => {
  assertProperty(fc.nat(12_000), fc.nat(800), (startOffset, dayCount) => {
    const startDate = shiftDate('2010-01-01', startOffset);
    const endDate = shiftDate(startDate, dayCount);

    expect(countSessionsAfter(startDate, endDate)).toBe(
      listSessions(shiftDate(startDate, 1), endDate).length,
    );
  });
});
