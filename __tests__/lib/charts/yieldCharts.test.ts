import { CHART_RANGES } from '@/constants/rules';
import { createYieldChart } from '@/lib/charts/yieldCharts';
import { createReadings } from '../../support/series';

const { series, tenYear, twoYear } = createReadings();
const getOverlayValues = (tenor, range) =>
  createYieldChart(tenor, series[tenor].bars, range).overlays[0].values;

test.each(CHART_RANGES)("in %s, the 10-year mean ends at the card's value", (range) => {
  expect(getOverlayValues('10Y', range).at(-1)).toBe(tenYear.mean5);
});

test.each(CHART_RANGES)("in %s, the fitted line rises by the card's move", (range) => {
  const values = getOverlayValues('2Y', range);

  expect((values.at(-1) - values.at(-21)) * 100).toBeCloseTo(twoYear.moveBp, 9);
});

test('the fitted line covers only its 21 sessions', () => {
  expect(getOverlayValues('2Y', '1Y').filter((value) => value !== null)).toHaveLength(21);
});
