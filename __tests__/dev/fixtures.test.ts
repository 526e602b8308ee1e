import { GRADES } from '@/constants/rules';
import { getFixture } from '../../dev/fixtures/fixtures';
import { generateMarket } from '../../dev/fixtures/generateMarket';
import { createReadings } from '../support/series';

test.each(GRADES)('the %s fixture has its grade', (grade) => {
  expect(createReadings({}, getFixture(grade)).verdict.grade).toBe(grade);
});

test('a longer market of the same seed only adds older closes', () => {
  expect(generateMarket(7, 400).SPY.slice(-300)).toEqual(generateMarket(7, 300).SPY);
});

test.each(['RSP', 'QQQ', 'QQEW'])('%s moves with SPY on at least 3 days in 4', (symbol) => {
  const market = getFixture('Fair');
  const listSigns = (closes) =>
    closes.slice(1).map((close, index) => Math.sign(close - closes[index]));
  const spySigns = listSigns(market.SPY);

  const agreementCount = listSigns(market[symbol]).filter(
    (sign, index) => sign === spySigns[index],
  ).length;

  expect(agreementCount / spySigns.length).toBeGreaterThan(0.75);
});
