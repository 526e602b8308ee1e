import { memoizeByKey } from '@/lib/collections';
import {
  createIsoDate,
  getDayOfWeek,
  getNthDayOfWeek,
  getYear,
  isWeekend,
  MONDAY,
  SATURDAY,
  shiftDate,
  SUNDAY,
  THURSDAY,
  type IsoDate,
} from './isoDate';

export type CalendarId = 'nyse' | 'yield';

interface YearSchedule {
  /** The weekdays on which each calendar has no session. */
  closures: Record<CalendarId, readonly IsoDate[]>;
  /** The NYSE closures on which the Treasury may still publish yields. */
  optionalYieldDates: readonly IsoDate[];
  /** The dates on which the NYSE closes at 13:00, if it opens. */
  earlyCloseDates: readonly IsoDate[];
}

const UNSCHEDULED_CLOSURES: readonly IsoDate[] = [
  '2007-01-02', // Day of mourning for Gerald Ford
  '2012-10-29', // Hurricane Sandy
  '2012-10-30', // Hurricane Sandy
  '2018-12-05', // Day of mourning for George H. W. Bush
  '2025-01-09', // Day of mourning for Jimmy Carter
];

const FIRST_JUNETEENTH_YEAR = 2022;

export const getYearSchedule = memoizeByKey((year: number): YearSchedule => {
  const goodFriday = shiftDate(getEasterSunday(year), -2);
  const thanksgiving = getNthDayOfWeek(year, 11, THURSDAY, 4);
  const unscheduledClosures = UNSCHEDULED_CLOSURES.filter((date) => getYear(date) === year);

  const nyseHolidays = [
    moveSundayToMonday(createIsoDate(year, 1, 1)), // New Year's Day
    getNthDayOfWeek(year, 1, MONDAY, 3), // Martin Luther King Jr. Day
    getNthDayOfWeek(year, 2, MONDAY, 3), // Washington's Birthday
    goodFriday,
    shiftDate(getNthDayOfWeek(year, 6, MONDAY, 1), -7), // Memorial Day
    ...(year >= FIRST_JUNETEENTH_YEAR ? [moveToNearestWeekday(createIsoDate(year, 6, 19))] : []),
    moveToNearestWeekday(createIsoDate(year, 7, 4)), // Independence Day
    getNthDayOfWeek(year, 9, MONDAY, 1), // Labor Day
    thanksgiving,
    moveToNearestWeekday(createIsoDate(year, 12, 25)), // Christmas Day
    ...unscheduledClosures,
  ];
  const bondHolidays = [
    getNthDayOfWeek(year, 10, MONDAY, 2), // Columbus Day
    moveSundayToMonday(createIsoDate(year, 11, 11)), // Veterans Day
  ];

  return {
    closures: {
      nyse: nyseHolidays.filter((date) => !isWeekend(date)),
      yield: [...nyseHolidays, ...bondHolidays].filter((date) => !isWeekend(date)),
    },
    optionalYieldDates: [goodFriday, ...unscheduledClosures],
    earlyCloseDates: [
      createIsoDate(year, 7, 3),
      shiftDate(thanksgiving, 1),
      createIsoDate(year, 12, 24),
    ],
  };
});

function moveSundayToMonday(date: IsoDate): IsoDate {
  return getDayOfWeek(date) === SUNDAY ? shiftDate(date, 1) : date;
}

function moveToNearestWeekday(date: IsoDate): IsoDate {
  return getDayOfWeek(date) === SATURDAY ? shiftDate(date, -1) : moveSundayToMonday(date);
}

/** Gauss's Easter algorithm with Lichtenberg's correction: the Sunday after the Paschal full moon. */
function getEasterSunday(year: number): IsoDate {
  const century = Math.floor(year / 100);
  const metonicIndex = year % 19;
  const lunarShift = 15 + Math.floor((3 * century + 3) / 4) - Math.floor((8 * century + 13) / 25);
  const daysToFullMoon = (19 * metonicIndex + lunarShift) % 30;
  const correction = Math.floor((daysToFullMoon + Math.floor(metonicIndex / 11)) / 29);
  const fullMoon = createIsoDate(year, 3, 21 + daysToFullMoon - correction);
  return shiftDate(fullMoon, 7 - getDayOfWeek(fullMoon));
}
