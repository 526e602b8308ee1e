import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { COMPLETION_DELAY_MINUTES } from '@/constants/rules';
import { getYearSchedule } from './holidays';
import { getNthDayOfWeek, getYear, isWeekend, shiftDate, SUNDAY, type IsoDate } from './isoDate';
import { isSession, shiftSession } from './sessions';

const OPEN_HOUR = 9.5;
const CLOSE_HOUR = 16;
const EARLY_CLOSE_HOUR = 13;

/** `awaitingCloses` lasts from a session's close until the session is completed. */
type MarketPhase = 'open' | 'awaitingCloses' | 'closed' | 'holiday';

interface MarketStatus {
  phase: MarketPhase;
  nextCloseTime: number;
  isNextCloseEarly: boolean;
}

/** Every time in this module is in epoch milliseconds. */
export function getCloseTime(session: IsoDate): number {
  return getNewYorkTime(session, isEarlyClose(session) ? EARLY_CLOSE_HOUR : CLOSE_HOUR);
}

export function getCompletionTime(session: IsoDate): number {
  return getCloseTime(session) + COMPLETION_DELAY_MINUTES * millisecondsInMinute;
}

export function getLatestCompletedSession(now: number): IsoDate {
  const today = getNewYorkDate(now);
  return isSession(today) && now >= getCompletionTime(today) ? today : shiftSession(today, -1);
}

export function getMarketStatus(now: number): MarketStatus {
  const today = getNewYorkDate(now);
  const nextSession =
    isSession(today) && now < getCloseTime(today) ? today : shiftSession(today, 1);
  return {
    phase: getMarketPhase(today, now),
    nextCloseTime: getCloseTime(nextSession),
    isNextCloseEarly: isEarlyClose(nextSession),
  };
}

function getMarketPhase(today: IsoDate, now: number): MarketPhase {
  if (isWeekend(today)) return 'closed';
  if (!isSession(today)) return 'holiday';
  if (now < getNewYorkTime(today, OPEN_HOUR)) return 'closed';
  if (now < getCloseTime(today)) return 'open';
  return now < getCompletionTime(today) ? 'awaitingCloses' : 'closed';
}

function isEarlyClose(session: IsoDate): boolean {
  return getYearSchedule(getYear(session)).earlyCloseDates.includes(session);
}

function getNewYorkDate(time: number): IsoDate {
  const utcDate = new Date(time).toISOString().slice(0, 10);
  return time >= getNewYorkTime(utcDate, 0) ? utcDate : shiftDate(utcDate, -1);
}

/**
 * Derives the UTC offset from the US daylight-saving rule, because Hermes has no reliable time zone
 * data. The offset applies to the whole of a transition Sunday, which is never a session.
 */
function getNewYorkTime(date: IsoDate, hour: number): number {
  const year = getYear(date);
  const isDaylightTime =
    date >= getNthDayOfWeek(year, 3, SUNDAY, 2) && date < getNthDayOfWeek(year, 11, SUNDAY, 1);
  return Date.parse(date) + (hour + (isDaylightTime ? 4 : 5)) * millisecondsInHour;
}
