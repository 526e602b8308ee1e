import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  changeScenario,
  launchApp,
  pressControl,
  readStoredRecord,
  withinTestId,
} from '../support/app';
import { countLinePoints, getChartValue } from '../support/charts';

const listCheckedLabels = () =>
  screen.getAllByRole('radio', { checked: true }).map((radio) => radio.props.accessibilityLabel);
const listPanelIds = () => screen.queryAllByTestId(/-panel$/).map((panel) => panel.props.testID);

async function openDetail(buttonName, options) {
  const device = await launchApp(options);
  await pressControl(buttonName);
  return device;
}

describe('navigation', () => {
  test.each([
    [/^Index Trend/, 'SPY'],
    [/^QQEW closed at/, 'QQEW'],
    [/^10-Year Yield/, '10-Year'],
    [/^2-Year Yield/, '2-Year'],
    [/^QQQ, RSI/, 'QQQ'],
  ])('%s opens %s at 3M', async (buttonName, expectedInstrument) => {
    await openDetail(buttonName);

    expect(listCheckedLabels()).toEqual([expectedInstrument, '3 months']);
  });

  test("a tap on a card's body opens its Detail", async () => {
    await launchApp();

    fireEvent.press(screen.getByText(/^5-day mean/));

    expect(screen.getByText('Treasury Yields')).toBeOnTheScreen();
  });

  test("the segmented control offers only the card's instruments", async () => {
    await openDetail(/^Momentum/);

    expect(screen.getByLabelText('Instrument')).toHaveTextContent('SPYQQQ');
  });

  test('the segmented control switches the instrument', async () => {
    await openDetail(/^Index Trend/);

    await pressControl('RSP', 'radio');

    expect(screen.getByText('RSP · S&P 500, equal-weighted')).toBeOnTheScreen();
  });

  test('Back returns to the same Dashboard scroll view', async () => {
    await launchApp();
    const scrollView = screen.getByTestId('dashboard');

    await pressControl(/^Momentum/);
    await pressControl('Back');

    expect(screen.getByTestId('dashboard')).toBe(scrollView);
  });

  test('the last range chosen is saved as defaultRange', async () => {
    const device = await openDetail(/^Index Trend/);

    await pressControl('6 months', 'radio');

    expect(readStoredRecord(device, 'settings').defaultRange).toBe('6M');
  });
});

describe('panels', () => {
  test('a fund has price, RSI, MACD and rebased panels', async () => {
    await openDetail(/^Index Trend/);

    expect(listPanelIds()).toEqual(['price-panel', 'rsi-panel', 'macd-panel', 'pair-panel']);
  });

  test.each(['1M', '3M', '6M', '1Y'])(
    "in %s the price panel shows the card's figures",
    async (defaultRange) => {
      await launchApp({ settings: { defaultRange } });
      const [close, , ema9, ema21] = screen
        .getByLabelText(/^SPY closed at/)
        .props.accessibilityLabel.match(/\d+\.\d\d/g);

      await pressControl(/^Index Trend/);

      expect(getChartValue('price')).toBe(
        `Fri, Oct 23, 2026, ${close}, EMA 9 ${ema9}, EMA 21 ${ema21}`,
      );
    },
  );

  test('the RSI axis is labelled at 30 and 70', async () => {
    await openDetail(/^Momentum/);

    expect(screen.getByTestId('rsi-chart')).toHaveTextContent('3070');
  });

  test.each([
    ['3M', 1],
    ['1M', 0],
  ])('a cross 40 sessions ago has, in %s, %d markers', async (defaultRange, expectedCount) => {
    await openDetail(/^Momentum/, { fixture: 'oldCross', settings: { defaultRange } });

    expect(screen.queryAllByTestId('cross-marker')).toHaveLength(expectedCount);
  });

  test('the count of SVG elements does not grow from 1M to 1Y', async () => {
    const countSvgElements = () =>
      screen
        .getByTestId('detail')
        .findAll(({ type }) => typeof type === 'string' && type.startsWith('RNSVG')).length;
    await openDetail(/^Index Trend/, { settings: { defaultRange: '1M' } });
    const monthCount = countSvgElements();

    await pressControl('1 year', 'radio');

    expect(monthCount).toBeGreaterThan(0);
    expect(countSvgElements()).toBe(monthCount);
  });

  test.each([
    [/^Index Trend/, /by 2 points or more over 21 sessions/],
    [/^10-Year Yield/, /3 bp or more below its 5-day mean/],
    [/^2-Year Yield/, /A fall of 15 bp or more/],
    [/^Momentum/, /An RSI of 70 or more/],
  ])('%s explains its thresholds', async (buttonName, expectedText) => {
    await openDetail(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('the 2-year names the fallback instrument', async () => {
    await openDetail(/^2-Year Yield/, { sourceFault: 'refusal', faultTarget: '2Y' });

    expect(withinTestId('quote').getByText('2-Year Yield futures (2YY)')).toBeOnTheScreen();
  });
});

describe('states', () => {
  const REFUSED_TEN_YEAR = { sourceFault: 'refusal', faultTarget: '10Y' };

  test('a stale series shows its date', async () => {
    await openDetail(/^Index Trend/, { sourceFault: 'stale' });

    expect(screen.getByText('Stale · As of Wed, Oct 21 close')).toBeOnTheScreen();
  });

  test('an unavailable series keeps its saved chart, marked with its date', async () => {
    await openDetail(/^Index Trend/, { sourceFault: 'tooOld' });

    expect(screen.getByText('Dark · Last saved close Wed, Oct 14')).toBeOnTheScreen();
    expect(countLinePoints('price')).toBe(64);
  });

  test('a series with no bars shows a skeleton while it loads', async () => {
    await openDetail(/^10-Year Yield/, REFUSED_TEN_YEAR);

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    await advanceTime(10);

    expect(screen.getByRole('progressbar', { name: 'Loading closes' })).toBeOnTheScreen();
  });

  test('Retry loads a series with no bars', async () => {
    const device = await openDetail(/^10-Year Yield/, REFUSED_TEN_YEAR);
    changeScenario(device, { sourceFault: 'none' });

    await pressControl('Retry');

    expect(listPanelIds()).toEqual(['yield-panel']);
  });

  test('less history than the range is stated', async () => {
    await openDetail(/^Index Trend/, {
      fixture: 'partialHistory',
      settings: { defaultRange: '1Y' },
    });

    expect(screen.getByText('Only 100 sessions of history are available.')).toBeOnTheScreen();
  });

  test('a fund with too little history has no indicator panels', async () => {
    await openDetail(/^Index Trend/, { fixture: 'shortHistory' });

    expect(listPanelIds()).toEqual(['price-panel', 'pair-panel']);
  });

  test('a missing equal-weighted fund is named in place of the rebased chart', async () => {
    await openDetail(/^Index Trend/, { sourceFault: 'refusal', faultTarget: 'RSP' });

    expect(screen.getByText(/needs closes for RSP/)).toBeOnTheScreen();
  });

  test('an equal-weighted fund that ends earlier is dated on the rebased chart', async () => {
    await openDetail(/^Index Trend/, { sourceFault: 'tooOld', faultTarget: 'RSP' });

    expect(
      withinTestId('pair-panel').getByText('RSP · Last saved close Wed, Oct 14'),
    ).toBeOnTheScreen();
  });

  test('a constant series has an RSI of 50', async () => {
    await openDetail(/^Index Trend/, { fixture: 'constant' });

    expect(getChartValue('rsi')).toBe('Fri, Oct 23, 2026, RSI 14 50.0');
  });

  test.each([
    [/^Index Trend/, 'price'],
    [/^10-Year Yield/, 'yield'],
    [/^2-Year Yield/, 'yield'],
  ])('%s draws a series of one bar', async (buttonName, chartId) => {
    const getOneBar = async (symbol) => [{ symbol, date: '2026-10-23', close: 4, source: 'Test' }];

    await openDetail(buttonName, {
      services: { quoteSource: { getDailyBars: getOneBar, getYield: getOneBar } },
    });

    expect(countLinePoints(chartId)).toBe(1);
  });
});
