import * as fc from 'fast-check';
import {
  getCloseTime,
  getCompletionTime,
  getLatestCompletedSession,
  getMarketStatus,
} from '@/lib/calendar/marketHours';
import { shiftSession } from '@/lib/calendar/sessions';
import { assertProperty } from '../../support/properties';

test.each([
  ['standard time', '2026-03-06', '21:00'],
  ['daylight time', '2026-03-09', '20:00'],
  ['the last daylight-time session', '2026-10-30', '20:00'],
  ['the first standard-time session', '2026-11-02', '21:00'],
  ['July 3', '2025-07-03', '17:00'],
  ['the day after Thanksgiving', '2026-11-27', '18:00'],
  ['Christmas Eve', '2026-12-24', '18:00'],
])('the close for %s (%s) is at %s UTC', (_, session, expectedTime) => {
  expect(getCloseTime(session)).toBe(Date.parse(`${session}T${expectedTime}Z`));
});

test.each([
  ['19 minutes after the close', '2026-10-13T20:19:59Z', '2026-10-12'],
  ['20 minutes after the close', '2026-10-13T20:20:00Z', '2026-10-13'],
  ['20 minutes after an early close', '2026-11-27T18:20:00Z', '2026-11-27'],
  ['after midnight UTC', '2026-10-14T01:00:00Z', '2026-10-13'],
  ['on a weekend', '2026-10-18T22:00:00Z', '2026-10-16'],
  ['on a holiday', '2026-11-26T23:00:00Z', '2026-11-25'],
])('the latest completed session %s', (_, instant, expectedSession) => {
  expect(getLatestCompletedSession(Date.parse(instant))).toBe(expectedSession);
});

test.each([
  ['2026-10-13T13:29:00Z', 'closed'],
  ['2026-10-13T13:30:00Z', 'open'],
  ['2026-10-13T20:00:00Z', 'awaitingCloses'],
  ['2026-10-13T20:20:00Z', 'closed'],
  ['2026-10-17T15:00:00Z', 'closed'],
  ['2026-11-26T04:59:00Z', 'closed'],
  ['2026-11-26T05:00:00Z', 'holiday'],
])('the market phase at %s is %s', (instant, expectedPhase) => {
  expect(getMarketStatus(Date.parse(instant)).phase).toBe(expectedPhase);
});

test('property: the latest completed session is complete, and the next one is not', () => {
  assertProperty(fc.integer({ min: Date.UTC(2010, 0), max: Date.UTC(2060, 0) }), (now) => {
    const session = getLatestCompletedSession(now);

    expect(getCompletionTime(session)).toBeLessThanOrEqual(now);
    expect(getCompletionTime(shiftSession(session, 1))).toBeGreaterThan(now);
  });
});
