import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  changeScenario,
  createDevice,
  getRefreshControl,
  launchApp,
  mountApp,
  pressControl,
  pullToRefresh,
  withinTestId,
} from '../support/app';
import { returnToForeground } from '../support/platform';
import { createStubSource, refuseRequest } from '../support/stubSource';

const MINUTE_MS = 60_000;

async function launchWithRefreshCounter() {
  const quoteSource = createStubSource({ SPY: refuseRequest });
  const device = await launchApp({ services: { quoteSource } });
  return {
    device,
    countRefreshes: () => quoteSource.requestedSymbols.filter((symbol) => symbol === 'SPY').length,
  };
}

function launchWithRunningClock(instant) {
  jest.setSystemTime(new Date(instant));
  return launchApp({ fixedInstant: null });
}

test('a pull loads the new closes', async () => {
  const device = await launchApp({ fixture: 'Clear' });
  changeScenario(device, { fixture: 'Storm' });

  await pullToRefresh();

  expect(withinTestId('verdict-banner').getByText('Storm')).toBeOnTheScreen();
});

test('the saved grade stays until the slowest request has settled', async () => {
  const device = await launchApp({ fixture: 'Clear' });
  changeScenario(device, { fixture: 'Storm', sourceFault: 'timeout', faultTarget: '2Y' });

  await pullToRefresh();

  expect(withinTestId('verdict-banner').getByText('Clear')).toBeOnTheScreen();
});

test('the launch refresh shows no pull indicator', () => {
  mountApp(createDevice());

  expect(getRefreshControl().props.refreshing).toBe(false);
});

test('the pull indicator shows until the refresh has settled', async () => {
  await launchApp();

  fireEvent(getRefreshControl(), 'refresh');
  expect(getRefreshControl().props.refreshing).toBe(true);

  await advanceTime();
  expect(getRefreshControl().props.refreshing).toBe(false);
});

test.each([
  ['59 seconds later', '2026-10-23T22:42:59Z', 1],
  ['a minute later', '2026-10-23T22:43:00Z', 2],
  ['after the clock was set back', '2026-10-23T21:00:00Z', 2],
])(
  'a return to the foreground %s (%s) makes %d refreshes in all',
  async (_, fixedInstant, expectedCount) => {
    const { device, countRefreshes } = await launchWithRefreshCounter();
    changeScenario(device, { fixedInstant });

    returnToForeground();
    await advanceTime();

    expect(countRefreshes()).toBe(expectedCount);
  },
);

test('a return to the foreground repeats a refresh that was suspended in the background', async () => {
  const device = await launchApp({ sourceFault: 'timeout', faultTarget: '10Y' });
  changeScenario(device, { sourceFault: 'none', fixedInstant: '2026-10-23T23:30:00Z' });

  returnToForeground();
  await advanceTime(11_000);

  expect(withinTestId('ten-card').getByText('Falling')).toBeOnTheScreen();
});

test("a tap on a busy Retry does not open the card's Detail", async () => {
  await launchApp({ sourceFault: 'timeout', faultTarget: '10Y' });
  await advanceTime(10_000);
  await pressControl('Retry');

  await pressControl('Retry');

  expect(screen.queryByTestId('detail')).toBeNull();
});

test('a failed request is never retried or polled', async () => {
  const { countRefreshes } = await launchWithRefreshCounter();

  await advanceTime(30 * MINUTE_MS);

  expect(countRefreshes()).toBe(1);
});

test('reconnecting does not refresh', async () => {
  const { device, countRefreshes } = await launchWithRefreshCounter();

  changeScenario(device, { isOnline: false });
  changeScenario(device, { isOnline: true });
  await advanceTime();

  expect(countRefreshes()).toBe(1);
});

test('a failed save is shown', async () => {
  const device = await launchApp();
  device.storage.set = () => {
    throw new Error('no space left on device');
  };

  await pullToRefresh();

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't save to this device/);
});

test('the status line changes when the market closes', async () => {
  await launchWithRunningClock('2026-10-23T19:59:00Z');
  expect(screen.getByText(/^Market open/)).toBeOnTheScreen();

  await advanceTime(MINUTE_MS);

  expect(screen.getByText(/^Just closed/)).toBeOnTheScreen();
});

test('readings become stale when the next session completes while the app is open', async () => {
  await launchWithRunningClock('2026-10-23T20:19:00Z');
  expect(screen.queryByText('Some readings stale')).toBeNull();

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('Some readings stale')).toBeOnTheScreen();
});

test.each([
  ['the status line', /^Closed for a holiday/],
  ['the age of the series', '4 of 4 gauges dark'],
])('a return to the foreground updates %s at once', async (_, expectedText) => {
  const device = await launchApp();
  changeScenario(device, { fixedInstant: '2026-11-26T16:00:00Z' });

  returnToForeground();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
