import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  changeScenario,
  launchApp,
  readStoredRecord,
  relaunchApp,
} from '../../support/app';
import {
  openProSheet,
  openSheet,
  pressInSheet,
  querySheet,
  withinSheet,
} from '../../support/sheets';

const isAdVisible = () => screen.queryByText('Advertisement') !== null;
const getToast = () => screen.getByRole('alert');

async function launchToProSheet(options) {
  const device = await launchApp(options);
  await openProSheet();
  return device;
}

async function launchAndBuyPro() {
  const device = await launchToProSheet();
  await pressInSheet('Buy');
  return device;
}

describe('the Pro sheet', () => {
  test('shows a skeleton while the price loads', async () => {
    await launchToProSheet({ latencyMs: 60_000 });

    expect(withinSheet().getByRole('progressbar', { name: 'Loading the price' })).toBeOnTheScreen();
  });

  test("shows the store's price", async () => {
    await launchToProSheet();

    expect(withinSheet().getByText('$4.99')).toBeOnTheScreen();
  });

  test('says when the store is unreachable', async () => {
    await launchToProSheet({ billing: 'unreachable' });

    expect(withinSheet().getByText(/Couldn't reach the store/)).toBeOnTheScreen();
  });

  test('loads the price on Retry', async () => {
    const device = await launchToProSheet({ billing: 'unreachable' });
    changeScenario(device, { billing: 'succeed' });

    await pressInSheet('Retry');

    expect(withinSheet().getByText('$4.99')).toBeOnTheScreen();
  });

  test('offers only Cancel in a build with no store', async () => {
    await launchToProSheet({ billing: 'unavailable' });

    expect(querySheet()).toHaveTextContent(/Purchases aren't available in this versionCancel$/);
  });

  test('closes on Cancel', async () => {
    await launchToProSheet();

    await pressInSheet('Cancel');

    expect(querySheet()).toBeNull();
  });
});

describe('a purchase', () => {
  test('shows a busy button while the store works', async () => {
    const device = await launchToProSheet();
    changeScenario(device, { latencyMs: 60_000 });

    await pressInSheet('Buy');

    expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeBusy();
  });

  test('is made once for a double tap', async () => {
    const billing = {
      getPrice: async () => ({ status: 'available', price: '$1' }),
      verify: async () => 'notOwned',
      buy: jest.fn(() => new Promise(() => {})),
    };
    await launchToProSheet({ services: { billing } });
    const buyButton = screen.getByRole('button', { name: 'Buy' });

    act(() => {
      fireEvent.press(buyButton);
      fireEvent.press(buyButton);
    });
    await advanceTime();

    expect(billing.buy).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['succeed', /Thank you\. Ads are removed\./],
    ['cancel', /Purchase cancelled\./],
    ['fail', /The purchase didn't go through/],
  ])('reports the outcome "%s"', async (billing, expectedText) => {
    await launchToProSheet({ billing });

    await pressInSheet('Buy');

    expect(getToast()).toHaveTextContent(expectedText);
  });

  test.each(['cancel', 'fail'])('with the outcome "%s" grants nothing', async (billing) => {
    const device = await launchToProSheet({ billing });

    await pressInSheet('Buy');

    expect(readStoredRecord(device, 'entitlement').proActive).toBe(false);
  });

  test('shows as active in Settings', async () => {
    await launchAndBuyPro();

    await openSheet('Settings');

    expect(withinSheet().getByText('Pro is active')).toBeOnTheScreen();
  });
});

test.each([
  [{ isProOwned: true }, /Purchase restored/],
  [{ isProOwned: false }, /No purchase was found/],
  [{ billing: 'unreachable' }, /Couldn't reach the store/],
])('Restore purchase with the store at %j reports %s', async (storeState, expectedText) => {
  const device = await launchApp();
  await openSheet('Settings');
  changeScenario(device, storeState);

  await pressInSheet('Restore purchase');

  expect(getToast()).toHaveTextContent(expectedText);
});

describe('at the launch after a purchase', () => {
  test.each([
    ['a store that confirms it keeps Pro', {}, false],
    ['an unreachable store keeps Pro', { billing: 'unreachable' }, false],
    ['a refund brings ads back', { billing: 'refund' }, true],
  ])('%s', async (_, scenarioChanges, isAdExpected) => {
    const device = await launchAndBuyPro();

    await relaunchApp(device, scenarioChanges);
    await advanceTime();

    expect(isAdVisible()).toBe(isAdExpected);
  });

  test('verification waits until the device is online', async () => {
    const device = await launchAndBuyPro();
    await relaunchApp(device, { isOnline: false, billing: 'refund' });
    expect(readStoredRecord(device, 'entitlement').proActive).toBe(true);

    changeScenario(device, { isOnline: true });
    await advanceTime();

    expect(readStoredRecord(device, 'entitlement').proActive).toBe(false);
  });
});
