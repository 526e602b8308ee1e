import { parseResponse } from '@/services/quotes/parseResponse';

const ROW = { date: '2026-10-13', close: 5.21 };
const EXPECTED_BARS = [{ symbol: '10Y', source: 'US Treasury', ...ROW }];
const createBody = (bars) => JSON.stringify({ source: 'US Treasury', bars });

test.each([
  ['a clean body', createBody([ROW])],
  [
    'unknown keys',
    JSON.stringify({ bars: [{ ...ROW, volume: 1 }], next: null, source: 'US Treasury' }),
  ],
  ['a close as a numeric string', createBody([{ ...ROW, close: '5.21' }])],
  ['a UTC time after the date', createBody([{ ...ROW, date: '2026-10-13T00:00:00Z' }])],
  [
    'a time whose UTC date differs',
    createBody([{ ...ROW, date: '2026-10-13T23:00:00.000-05:00' }]),
  ],
  ['a time after a space', createBody([{ ...ROW, date: '2026-10-13 16:00:00' }])],
  ['control characters in the source', JSON.stringify({ source: 'US\n\tTreasury\0', bars: [ROW] })],
  ['a byte order mark and CRLF', `\uFEFF${createBody([ROW])}\r\n`],
])('%s gives the clean bars', (_, body) => {
  expect(parseResponse('10Y', body)).toEqual(EXPECTED_BARS);
});

test.each([null, undefined, '', '.'])('a row whose close is %p is skipped', (close) => {
  expect(parseResponse('10Y', createBody([ROW, { date: '2026-10-14', close }]))).toEqual(
    EXPECTED_BARS,
  );
});

test.each(['5,21', '1,234.5', '5.21%', '$5', 'N/A', '0x10', ' ', true, [5]])(
  'the close %j fails and is named',
  (close) => {
    expect(() => parseResponse('10Y', createBody([{ ...ROW, close }]))).toThrow(
      `close on 2026-10-13 must be a decimal number for symbol 10Y, received ${JSON.stringify(close)}`,
    );
  },
);

test.each(['10/13/2026', '2026-1-5', '2026-02-30', '2026-13-01', '2026-10-130', 1791849600, null])(
  'the date %j fails and is named',
  (date) => {
    expect(() => parseResponse('10Y', createBody([{ ...ROW, date }]))).toThrow(
      `date must be YYYY-MM-DD for symbol 10Y, received ${JSON.stringify(date)}`,
    );
  },
);

test.each([
  ['HTML', '<html>Sign in</html>', 'body must be JSON for symbol 10Y, received "<html>'],
  ['truncated JSON', createBody([ROW]).slice(0, -3), 'body must be JSON'],
  [
    'a rate-limit note',
    '{"note":"limit reached"}',
    'for symbol 10Y, received {"note":"limit reached"}',
  ],
  ['a bare array', JSON.stringify([ROW]), 'body must have a "source" string and a "bars" array'],
  ['a null row', createBody([null]), 'row must be an object'],
  ['no rows', createBody([]), 'row count must be between 1 and 20000 for symbol 10Y, received 0'],
  ['20,001 rows', createBody(Array(20_001).fill(ROW)), 'received 20001'],
])('%s fails with its cause', (_, body, expectedMessage) => {
  expect(() => parseResponse('10Y', body)).toThrow(expectedMessage);
});

test('20,000 rows are all returned', () => {
  expect(parseResponse('10Y', createBody(Array(20_000).fill(ROW)))).toHaveLength(20_000);
});

test('a source name is cut to 120 characters', () => {
  const [bar] = parseResponse('10Y', JSON.stringify({ source: 'x'.repeat(5000), bars: [ROW] }));

  expect(bar.source).toHaveLength(120);
});
