import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { memoizeByKey } from '@/lib/collections';

/** A calendar date as `YYYY-MM-DD`. It has no time zone, and string order is date order. */
export type IsoDate = string;

export const SUNDAY = 0;
export const MONDAY = 1;
export const THURSDAY = 4;
export const SATURDAY = 6;

const ISO_DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const MIN_DAYS_IN_MONTH = 28;

export function isIsoDate(value: unknown): value is IsoDate {
  if (typeof value !== 'string' || !ISO_DATE_PATTERN.test(value)) return false;
  const day = Number(value.slice(8));
  // Date parsing accepts February 30 and rolls it into March, which changes the day.
  return day <= MIN_DAYS_IN_MONTH || new Date(value).getUTCDate() === day;
}

export function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

/** Returns noon of `date` in the device's time zone, which is the zone that date-fns works in. */
export function toLocalDate(date: IsoDate): Date {
  return new Date(getYear(date), Number(date.slice(5, 7)) - 1, Number(date.slice(8)), 12);
}

/** `month` is 1 for January. */
export function createIsoDate(year: number, month: number, day: number): IsoDate {
  return formatISO(new Date(year, month - 1, day, 12), { representation: 'date' });
}

export function shiftDate(date: IsoDate, dayCount: number): IsoDate {
  return formatISO(addDays(toLocalDate(date), dayCount), { representation: 'date' });
}

// Every series of a refresh has the same dates, so each date is parsed once.
export const getDayOfWeek = memoizeByKey((date: IsoDate) => new Date(date).getUTCDay());

export function isWeekend(date: IsoDate): boolean {
  const dayOfWeek = getDayOfWeek(date);
  return dayOfWeek === SATURDAY || dayOfWeek === SUNDAY;
}

/** `getNthDayOfWeek(2026, 1, MONDAY, 3)` is the third Monday of January 2026. */
export function getNthDayOfWeek(
  year: number,
  month: number,
  dayOfWeek: number,
  ordinal: number,
): IsoDate {
  const daysToFirst = (dayOfWeek - getDayOfWeek(createIsoDate(year, month, 1)) + 7) % 7;
  return createIsoDate(year, month, 1 + daysToFirst + (ordinal - 1) * 7);
}
