import { screen } from '@testing-library/react-native';
import { COLORS } from '@/constants/colors';
import {
  changeScenario,
  launchApp,
  pressControl,
  pullToRefresh,
  relaunchApp,
  withinTestId,
} from '../support/app';
import { countLinePoints, dragCrosshair, getChartValue } from '../support/charts';
import {
  layOutSheet,
  openProSheet,
  openSheet,
  pressInSheet,
  querySheet,
  selectLanguage,
  withinSheet,
} from '../support/sheets';

describe('acceptance check 1: a fresh install, online', () => {
  beforeEach(async () => {
    await launchApp({ settings: null });
    await layOutSheet();
  });

  test('opens the Settings sheet', () => {
    expect(withinSheet().getByText('Welcome to Afterbell')).toBeOnTheScreen();
  });

  test('shows four cards and a verdict after confirming', async () => {
    await pressInSheet('I understand, continue');

    expect(querySheet()).toBeNull();
    expect(screen.getAllByTestId(/-card$/)).toHaveLength(4);
    expect(withinTestId('verdict-banner').getByText('Fair')).toBeOnTheScreen();
  });
});

test('acceptance check 3: returns of 4.0% and 1.5% show "Narrow" and a 2.5 pt spread', async () => {
  await launchApp({ fixture: 'narrowBreadth' });

  expect(screen.getByLabelText(/^SPY vs RSP/)).toHaveTextContent('SPY vs RSPNarrow+2.5 pt');
});

test('acceptance check 5: a 10-year of 4.10 with a mean of 4.20 is falling and positive', async () => {
  await launchApp({ fixture: 'tenYearFalling' });

  expect(screen.getByTestId('ten-card')).toHaveTextContent(
    /4\.10%.*Falling.*5-day mean 4\.20%.*Positive for equities\./,
  );
});

test('acceptance check 6: a cross 40 sessions ago shows its date and its age', async () => {
  await launchApp({ fixture: 'oldCross' });

  expect(
    withinTestId('momentum-card').getByText(/cross on Aug 27 · 40 sessions ago$/),
  ).toBeOnTheScreen();
});

test('acceptance check 7: a blocked yield source makes one gauge unavailable and keeps a verdict', async () => {
  await launchApp({ sourceFault: 'refusal', faultTarget: 'yields' });

  await pullToRefresh();

  expect(screen.getByTestId('verdict-banner')).toHaveTextContent(/Fair.*1 of 4 gauges dark/);
});

test('acceptance check 8: a failed 2-year primary makes the card name the fallback', async () => {
  const device = await launchApp();
  changeScenario(device, { sourceFault: 'refusal', faultTarget: '2Y' });

  await pullToRefresh();

  expect(withinTestId('two-card').getByText('2-Year Yield futures (2YY)')).toBeOnTheScreen();
});

test('acceptance check 9: a relaunch in airplane mode shows the cached readings and their date', async () => {
  const device = await launchApp();

  await relaunchApp(device, { isOnline: false, fixedInstant: '2026-10-26T22:00:00Z' });

  expect(screen.getByTestId('verdict-banner')).toHaveTextContent(/As of Fri, Oct 23 closeFair/);
  expect(screen.getAllByLabelText(/closed at/)).toHaveLength(4);
});

describe('acceptance check 10: buying Pro', () => {
  async function buyPro() {
    await openProSheet();
    await pressInSheet('Buy');
  }

  /** Every text and chart path of the Dashboard and of a Detail. */
  async function captureContent() {
    const listContent = (testId) =>
      screen
        .getByTestId(testId)
        .findAll((node) => typeof node.type === 'string')
        .flatMap(
          (node) => node.props.d ?? node.children.filter((child) => typeof child === 'string'),
        );

    const dashboard = listContent('dashboard');
    await pressControl(/^Index Trend/);
    const detail = listContent('detail');
    await pressControl('Back');
    return { dashboard, detail };
  }

  test('removes the ad', async () => {
    await launchApp();
    expect(screen.getByText('Advertisement')).toBeOnTheScreen();

    await buyPro();

    expect(screen.queryByTestId('ad-slot', { includeHiddenElements: true })).toBeNull();
  });

  test('changes no card and no chart', async () => {
    await launchApp();
    const freeContent = await captureContent();

    await buyPro();

    expect(await captureContent()).toEqual(freeContent);
  });
});

describe('acceptance check 11: the 1Y chip on an index fund', () => {
  beforeEach(async () => {
    await launchApp();
    await pressControl(/^Index Trend/);
    await pressControl('1 year', 'radio');
  });

  test('shows a year of bars', () => {
    expect(countLinePoints('price')).toBe(253);
  });

  test('starts both rebased lines at 100', async () => {
    await dragCrosshair('pair', 0);

    expect(getChartValue('pair')).toBe('Wed, Oct 22, 2025, SPY 100.0, RSP 100.0');
  });
});

test('acceptance check 12: the language and the theme persist over a relaunch', async () => {
  const device = await launchApp();
  await openSheet('Settings');
  await pressControl('Dark', 'radio');
  await selectLanguage('es');

  await relaunchApp(device);

  expect(screen.getByRole('button', { name: 'Ajustes' })).toBeOnTheScreen();
  expect(screen.getByText('Afterbell')).toHaveStyle({ color: COLORS.dark.text });
});
