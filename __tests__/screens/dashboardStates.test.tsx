import { screen } from '@testing-library/react-native';
import { COLORS } from '@/constants/colors';
import { GRADES } from '@/constants/rules';
import {
  advanceTime,
  changeScenario,
  createDevice,
  launchApp,
  mountApp,
  pressControl,
  pullToRefresh,
  relaunchApp,
  withinTestId,
} from '../support/app';

test.each(GRADES)('the banner shows the grade %s', async (grade) => {
  await launchApp({ fixture: grade });

  expect(withinTestId('verdict-banner').getByText(grade)).toBeOnTheScreen();
});

test('the first load shows a skeleton', () => {
  mountApp(createDevice());

  expect(screen.getByRole('progressbar', { name: 'Loading closes' })).toBeOnTheScreen();
});

test('a launch with a cache shows the saved verdict in its first frame', async () => {
  const device = await launchApp({ fixture: 'Rain' });
  screen.unmount();

  mountApp(device);

  expect(withinTestId('verdict-banner').getByText('Rain')).toBeOnTheScreen();
});

test('offline with no cache shows the empty state', async () => {
  await launchApp({ isOnline: false });

  expect(screen.getByTestId('dashboard')).toHaveTextContent(
    /No data yet\.Connect to load closes\.Retry$/,
  );
});

test('Retry in the empty state loads the closes', async () => {
  const network = { getIsOnline: () => false, subscribe: () => () => {} };
  const device = await launchApp({ isOnline: false, services: { network } });
  changeScenario(device, { isOnline: true });

  await pressControl('Retry');

  expect(screen.getByTestId('verdict-banner')).toBeOnTheScreen();
});

test('losing the network shows the offline notice', async () => {
  const device = await launchApp();

  changeScenario(device, { isOnline: false });

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

describe('online with every request refused', () => {
  beforeEach(() => launchApp({ sourceFault: 'refusal' }));

  test('the banner reads "Not enough data"', () => {
    expect(screen.getByTestId('dashboard')).toHaveTextContent(
      /^Not enough data.*4 of 4 gauges dark/,
    );
  });

  test('four cards show "Source unavailable" with the last attempt', () => {
    expect(screen.getAllByText('Source unavailable')).toHaveLength(4);
    expect(screen.getAllByText(/^Last attempt today, \d+:\d\d [AP]M$/)).toHaveLength(4);
  });
});

test('a source that times out makes its card unavailable', async () => {
  await launchApp({ sourceFault: 'timeout', faultTarget: '10Y' });

  await advanceTime(10_000);

  expect(withinTestId('ten-card').getByText('Source unavailable')).toBeOnTheScreen();
});

describe('a stale series', () => {
  beforeEach(() => launchApp({ sourceFault: 'stale', faultTarget: '10Y' }));

  test('tags its card and dates it', () => {
    expect(screen.getByTestId('ten-card')).toHaveTextContent(/As of Wed, Oct 21 close.*Stale/);
  });

  test('is noted in the banner', () => {
    expect(withinTestId('verdict-banner').getByText('Some readings stale')).toBeOnTheScreen();
  });
});

test('a series that is too old shows the date of its last saved close', async () => {
  await launchApp({ sourceFault: 'tooOld', faultTarget: '10Y' });

  expect(screen.getByTestId('ten-card')).toHaveTextContent(/Last saved close Wed, Oct 14Dark/);
});

test("one unavailable fund leaves the other funds' rows visible", async () => {
  await launchApp({ sourceFault: 'refusal', faultTarget: 'RSP' });

  expect(withinTestId('trend-card').getAllByLabelText(/closed at/)).toHaveLength(3);
});

test('a card names the one fund that makes it unavailable', async () => {
  await launchApp({ sourceFault: 'refusal', faultTarget: 'RSP' });

  expect(withinTestId('trend-card').getByText('Source unavailable · RSP')).toBeOnTheScreen();
});

test('one stale fund is dated in its own rows', async () => {
  await launchApp({ sourceFault: 'stale', faultTarget: 'QQQ' });

  const datedRows = screen.getAllByLabelText(/Stale · As of Wed, Oct 21 close$/);

  expect(datedRows.map((row) => row.props.accessibilityLabel)).toEqual([
    expect.stringMatching(/^QQQ closed at/),
    expect.stringMatching(/^QQQ, RSI/),
  ]);
});

test('too few bars read "Not enough history"', async () => {
  await launchApp({ fixture: 'shortHistory' });

  expect(withinTestId('trend-card').getByText('Not enough history')).toBeOnTheScreen();
});

test('overbought reads as caution', async () => {
  await launchApp({ fixture: 'overbought' });

  expect(screen.getAllByText('Overbought · caution')[0]).toHaveStyle({
    color: COLORS.light.caution,
  });
});

test('a rising 10-year reads "Stay alert"', async () => {
  await launchApp({ fixture: 'overbought' });

  expect(screen.getByTestId('ten-card')).toHaveTextContent(/Rising.*Stay alert\./);
});

test('a build with no endpoint says so and shows no reading', async () => {
  await launchApp({ hasEndpoint: false });

  await pullToRefresh();

  expect(screen.getByTestId('dashboard')).toHaveTextContent(/No data source.*can't load closes\.$/);
});

test('a corrupt series record makes only its own gauge unavailable', async () => {
  const device = await launchApp();
  device.storage.set('series.10Y', '{"version":1,"data":{"sym');

  await relaunchApp(device, { isOnline: false });

  expect(screen.getByText('1 of 4 gauges dark')).toBeOnTheScreen();
});

describe('a render error', () => {
  const AdBanner = jest.fn();
  let errorLog;

  beforeEach(async () => {
    errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
    AdBanner.mockImplementation(() => {
      throw new Error('render failed');
    });
    await launchApp({ services: { AdBanner } });
  });

  afterEach(() => errorLog.mockRestore());

  test('shows the error screen', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('recovers on Retry', async () => {
    AdBanner.mockImplementation(() => null);

    await pressControl('Retry');

    expect(screen.getByTestId('verdict-banner')).toBeOnTheScreen();
  });
});
