import { act, fireEvent, screen } from '@testing-library/react-native';
import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';
import { advanceTime, launchApp, pressControl, withinTestId } from '../../support/app';
import { dragCrosshair, getChartValue, releaseCrosshair } from '../../support/charts';

const CHART_IDS = ['price', 'rsi', 'macd', 'pair'];
const FIRST_DATE = 'Wed, Oct 22, 2025';
const LATEST_DATE = 'Fri, Oct 23, 2026';

const stepSession = (actionName) =>
  fireEvent(screen.getByTestId('price-chart'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

beforeEach(async () => {
  await launchApp({ settings: { defaultRange: '1Y' } });
  await pressControl(/^Index Trend/);
});

test('a drag on one panel selects the session in every panel', async () => {
  await dragCrosshair('rsi', 0);

  expect(CHART_IDS.map(getChartValue)).toEqual(Array(4).fill(expect.stringContaining(FIRST_DATE)));
});

test('a drag moves the line in every panel', async () => {
  await dragCrosshair('rsi', 0);

  for (const line of screen.getAllByTestId('crosshair-line')) {
    expect(line).toHaveAnimatedStyle({ opacity: 1, transform: [{ translateX: 7 }] });
  }
});

test('the quote shows the selected session', async () => {
  await dragCrosshair('price', 0);

  expect(withinTestId('quote').getByText(`${FIRST_DATE} close`)).toBeOnTheScreen();
});

test('the fixed header shows the selected date', async () => {
  await dragCrosshair('macd', 0);

  expect(withinTestId('detail-header').getByText(FIRST_DATE)).toBeOnTheScreen();
});

test('release returns to the latest close', async () => {
  await dragCrosshair('price', 0);

  await releaseCrosshair('price');

  expect(getChartValue('price')).toContain(LATEST_DATE);
});

test('a cancelled gesture returns to the latest close', async () => {
  await dragCrosshair('price', 0);

  act(() =>
    fireGestureHandler(getByGestureTestId('price-pan'), [
      { state: State.ACTIVE, x: 0 },
      { state: State.CANCELLED },
    ]),
  );
  await advanceTime();

  expect(getChartValue('price')).toContain(LATEST_DATE);
});

test('there is one haptic for each change of session', async () => {
  const playHaptic = Platform.select({ ios: selectionAsync, android: performAndroidHapticsAsync });
  playHaptic.mockClear();

  for (const x of [0, 1, 100]) await dragCrosshair('price', x);

  expect(playHaptic).toHaveBeenCalledTimes(2);
});

test('a drag across a year re-renders no series path', async () => {
  const renderPath = jest.spyOn(Path.prototype, 'render');

  for (let x = 280; x >= 0; x -= 10) await dragCrosshair('price', x);

  expect(getChartValue('price')).toContain(FIRST_DATE);
  expect(renderPath).not.toHaveBeenCalled();
});

test('the pan is configured to fail on a vertical offset', () => {
  expect(getByGestureTestId('price-pan').config).toMatchObject({
    activeOffsetXEnd: 6,
    failOffsetYStart: -10,
    failOffsetYEnd: 10,
  });
});

test('a change of range clears the selection', async () => {
  await dragCrosshair('price', 200);

  await pressControl('1 month', 'radio');

  expect(getChartValue('price')).toContain(LATEST_DATE);
});

test('a screen reader gets a one-sentence summary of each chart', () => {
  expect(
    screen.getAllByRole('adjustable', { name: new RegExp(`chart: from .+ on ${FIRST_DATE}`) }),
  ).toHaveLength(4);
});

test('a screen reader steps to the previous session', () => {
  stepSession('decrement');

  expect(getChartValue('price')).toContain('Thu, Oct 22, 2026');
});

test('a screen reader cannot step past the latest session', () => {
  stepSession('increment');

  expect(getChartValue('price')).toContain(LATEST_DATE);
});
