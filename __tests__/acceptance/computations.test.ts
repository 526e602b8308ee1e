import { getFixture } from '../../dev/fixtures/fixtures';
import { createReadings } from '../support/series';

test.each([
  [105, 'green', 'SPY'],
  [103, 'amber', 'RSP'],
])(
  'acceptance check 2: a close of %d with EMA9 104 and EMA21 102 is %s',
  (close, expectedLight, symbol) => {
    const { trendRows } = createReadings({}, getFixture('lights'));

    expect(trendRows.find((row) => row.symbol === symbol)).toMatchObject({
      close: expect.closeTo(close, 6),
      ema9: expect.closeTo(104, 6),
      ema21: expect.closeTo(102, 6),
      light: expectedLight,
    });
  },
);

test('acceptance check 4: a 2-year falling 1 bp per session is "cuts" with a move of -20 bp', () => {
  const { twoYear } = createReadings({}, getFixture('twoYearCuts'));

  expect(twoYear).toMatchObject({ phase: 'cuts', moveBp: expect.closeTo(-20, 6) });
});
