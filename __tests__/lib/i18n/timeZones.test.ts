/** @jest-environment ./__tests__/support/timeZoneEnvironment.js */
import { getLatestCompletedSession } from '@/lib/calendar/marketHours';
import { countSessionsAfter } from '@/lib/calendar/sessions';
import { createLocale } from '@/lib/i18n/createLocale';
import { describeLastAttempt, describeMarketStatus } from '@/lib/i18n/statusText';

const locale = createLocale('en');
const normalizeSpaces = (text) => text.replace(/\s/g, ' ');
const TIME_ZONES = ['America/New_York', 'Pacific/Honolulu', 'Asia/Singapore'];

// Each case lists the next close in the order of TIME_ZONES.
const STATUS_CASES = [
  [
    'an evening',
    '2026-10-13T22:42:00Z',
    'Market closed · next close TIME',
    ['Wed 4:00 PM', 'Wed 10:00 AM', 'Thu 4:00 AM'],
  ],
  [
    'an open market',
    '2026-10-14T15:00:00Z',
    'Market open until TIME · readings are from the last close',
    ['Wed 4:00 PM', 'Wed 10:00 AM', 'Thu 4:00 AM'],
  ],
  [
    'the minutes after a close',
    '2026-10-14T20:10:00Z',
    'Just closed, waiting for final closes · next close TIME',
    ['Thu 4:00 PM', 'Thu 10:00 AM', 'Fri 4:00 AM'],
  ],
  [
    'a holiday',
    '2026-09-07T16:00:00Z',
    'Closed for a holiday · next close TIME',
    ['Tue 4:00 PM', 'Tue 10:00 AM', 'Wed 4:00 AM'],
  ],
  [
    'a holiday before an early close',
    '2026-11-26T16:00:00Z',
    'Closed for a holiday · next close TIME (early)',
    ['Fri 1:00 PM', 'Fri 8:00 AM', 'Sat 2:00 AM'],
  ],
  [
    'an early-close session',
    '2026-11-27T16:00:00Z',
    'Market open, closing early TIME · readings are from the last close',
    ['Fri 1:00 PM', 'Fri 8:00 AM', 'Sat 2:00 AM'],
  ],
  [
    'the day before daylight time starts',
    '2026-03-07T17:00:00Z',
    'Market closed · next close TIME',
    ['Mon 4:00 PM', 'Mon 10:00 AM', 'Tue 4:00 AM'],
  ],
  [
    'the day before daylight time ends',
    '2026-10-31T17:00:00Z',
    'Market closed · next close TIME',
    ['Mon 4:00 PM', 'Mon 11:00 AM', 'Tue 5:00 AM'],
  ],
];

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  const zoneIndex = TIME_ZONES.indexOf(timeZone);

  beforeEach(() => global.setTimeZone(timeZone));

  test.each(STATUS_CASES)('the status line for %s', (_, instant, template, expectedTimes) => {
    expect(normalizeSpaces(describeMarketStatus(locale, Date.parse(instant)))).toBe(
      template.replace('TIME', expectedTimes[zoneIndex]),
    );
  });

  test.each([
    ['2026-10-13T22:42:00Z', 'Tue, Oct 13, 2026'],
    ['2026-11-26T22:00:00Z', 'Wed, Nov 25, 2026'],
    ['2026-11-27T18:20:00Z', 'Fri, Nov 27, 2026'],
    ['2026-03-09T20:30:00Z', 'Mon, Mar 9, 2026'],
    ['2026-11-02T20:30:00Z', 'Fri, Oct 30, 2026'],
  ])('the latest completed session at %s reads %s', (instant, expectedText) => {
    expect(
      locale.formatSessionDate(getLatestCompletedSession(Date.parse(instant)), 'fullDate'),
    ).toBe(expectedText);
  });

  test.each([
    ['2026-03-05', '2026-03-10'],
    ['2026-10-29', '2026-11-03'],
  ])(
    'there are 3 sessions after %s up to %s, across a daylight-saving change',
    (startDate, endDate) => {
      expect(countSessionsAfter(startDate, endDate)).toBe(3);
    },
  );

  test("the last attempt is in the device's day and time", () => {
    const expectedTexts = [
      'Last attempt Oct 13, 6:42 PM',
      'Last attempt today, 12:42 PM',
      'Last attempt today, 6:42 AM',
    ];
    const text = describeLastAttempt(
      locale,
      Date.parse('2026-10-13T22:42:00Z'),
      Date.parse('2026-10-14T05:00:00Z'),
    );

    expect(normalizeSpaces(text)).toBe(expectedTexts[zoneIndex]);
  });
});
