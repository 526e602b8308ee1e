import { differenceInBusinessDays } from 'date-fns/differenceInBusinessDays';
import { memoizeByKey } from '@/lib/collections';
import { getYearSchedule, type CalendarId } from './holidays';
import { getYear, isWeekend, shiftDate, toLocalDate, type IsoDate } from './isoDate';

export function isSession(date: IsoDate, calendar: CalendarId = 'nyse'): boolean {
  return !isWeekend(date) && !getYearSchedule(getYear(date)).closures[calendar].includes(date);
}

/** Whether a series on `calendar` can have a real close on `date`. */
export function isPublicationDate(date: IsoDate, calendar: CalendarId): boolean {
  if (isSession(date, calendar)) return true;
  return calendar === 'yield' && getYearSchedule(getYear(date)).optionalYieldDates.includes(date);
}

/** Returns the NYSE session `sessionCount` sessions after `date`, or before it when negative. */
export function shiftSession(date: IsoDate, sessionCount: number): IsoDate {
  const getAdjacentSession = sessionCount > 0 ? getNextSession : getPreviousSession;
  let session = date;
  for (let step = 0; step < Math.abs(sessionCount); step += 1) {
    session = getAdjacentSession(session);
  }
  return session;
}

// The verdict history steps over the same dates for each of its sessions.
const getNextSession = memoizeByKey((date: IsoDate) => findAdjacentSession(date, 1));
const getPreviousSession = memoizeByKey((date: IsoDate) => findAdjacentSession(date, -1));

function findAdjacentSession(date: IsoDate, direction: 1 | -1): IsoDate {
  const candidate = shiftDate(date, direction);
  return isSession(candidate) ? candidate : findAdjacentSession(candidate, direction);
}

/** Lists the NYSE sessions from `startDate` to `endDate`, both inclusive. */
export function listSessions(startDate: IsoDate, endDate: IsoDate): IsoDate[] {
  const sessions: IsoDate[] = [];
  for (let date = endDate; date >= startDate; date = shiftDate(date, -1)) {
    if (isSession(date)) sessions.push(date);
  }
  return sessions.reverse();
}

/** Counts the sessions after `startDate`, up to and including `endDate`. */
export function countSessionsAfter(
  startDate: IsoDate,
  endDate: IsoDate,
  calendar: CalendarId = 'nyse',
): number {
  if (endDate <= startDate) return 0;
  // differenceInBusinessDays includes its earlier date and excludes its later one.
  let sessionCount = differenceInBusinessDays(
    toLocalDate(shiftDate(endDate, 1)),
    toLocalDate(shiftDate(startDate, 1)),
  );
  for (let year = getYear(startDate); year <= getYear(endDate); year += 1) {
    const closures = getYearSchedule(year).closures[calendar];
    sessionCount -= closures.filter((date) => date > startDate && date <= endDate).length;
  }
  return sessionCount;
}
