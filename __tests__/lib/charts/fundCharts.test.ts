import { CHART_RANGES } from '@/constants/rules';
import {
  createMacdChart,
  createPairChart,
  createPriceChart,
  createRsiChart,
} from '@/lib/charts/fundCharts';
import { sliceToRange } from '@/lib/charts/ranges';
import { createReadings } from '../../support/series';

const { series, trendRows, momentumReadings, breadthPairs } = createReadings();
const { bars } = series.SPY;
const listDates = (range) => sliceToRange(bars, range).map((bar) => bar.date);
const getValuesAt = (spec, index) =>
  [spec.primary, ...spec.overlays].map((line) => line.values.at(index));

test.each([
  ['1M', 22],
  ['3M', 64],
  ['6M', 127],
  ['1Y', 253],
])('%s shows the last %d bars', (range, expectedCount) => {
  expect(createPriceChart(bars, range).primary.values).toHaveLength(expectedCount);
});

describe.each(CHART_RANGES)('in %s, the latest value equals the card for', (range) => {
  const { close, ema9, ema21 } = trendRows[0];
  const { rsi, macd, signal, hist } = momentumReadings[0];

  test('price and both EMAs', () => {
    expect(getValuesAt(createPriceChart(bars, range), -1)).toEqual([close, ema9, ema21]);
  });

  test('RSI', () => {
    expect(getValuesAt(createRsiChart(bars, range), -1)).toEqual([rsi]);
  });

  test('MACD, signal and histogram', () => {
    const { spec } = createMacdChart(bars, range);

    expect([...getValuesAt(spec, -1), spec.histogram.at(-1)]).toEqual([macd, signal, hist]);
  });
});

test('fewer than 60 bars show no EMA', () => {
  expect(createPriceChart(bars.slice(-59), '3M').overlays).toEqual([]);
});

test("the MACD marker is on the date of the card's last cross", () => {
  const { markerIndex } = createMacdChart(bars, '1Y').spec;

  expect(listDates('1Y')[markerIndex]).toBe(momentumReadings[0].lastCrossDate);
});

test('the 1M rebased gap equals the breadth spread', () => {
  const [capValue, equalValue] = getValuesAt(
    createPairChart(listDates('1M'), bars, series.RSP.bars),
    -1,
  );

  expect(capValue - equalValue).toBeCloseTo(breadthPairs[0].spreadPct, 9);
});

test('a pair whose second fund starts later is rebased on their first common date', () => {
  const spec = createPairChart(listDates('1M'), bars, series.RSP.bars.slice(-21));

  expect([getValuesAt(spec, 0), getValuesAt(spec, 1)]).toEqual([
    [null, null],
    [100, 100],
  ]);
});
