import { screen } from '@testing-library/react-native';
import { advanceTime, changeScenario, createDevice, launchApp, mountApp } from '../../support/app';

const getAdSlot = () => screen.getByTestId('ad-slot', { includeHiddenElements: true });

test('takes no space before an ad has loaded', () => {
  mountApp(createDevice());

  expect(getAdSlot()).toHaveStyle({ height: 0 });
});

test('takes no space after an ad has failed', async () => {
  const device = await launchApp();

  changeScenario(device, { ad: 'fail' });
  await advanceTime();

  expect(getAdSlot()).toHaveStyle({ height: 0 });
});

test('takes its own space outside the scrolling cards', async () => {
  await launchApp();

  expect(screen.getByTestId('dashboard')).not.toContainElement(getAdSlot());
  expect(getAdSlot()).not.toHaveStyle({ position: 'absolute' });
});

test('stays clear of the home indicator', async () => {
  await launchApp();

  expect(getAdSlot()).toHaveStyle({ paddingBottom: 34 });
});
