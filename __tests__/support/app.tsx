import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createStore } from 'zustand/vanilla';
import { App } from '@/App';
import { parseConfig } from '@/services/config';
import { writeRecord } from '@/services/storage/records';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { DEFAULT_SCENARIO } from '../../dev/scenario';
import { EVENING, EVENING_TIME } from './series';

const SAFE_AREA = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/**
 * A device keeps its storage and its scenario across launches. `settings: null` is a fresh install.
 * Every other option is a field of the Scenario.
 */
export function createDevice({ settings = {}, services = {}, ...scenario } = {}) {
  const storage = createMMKV();
  if (settings)
    writeRecord(storage, 'settings', { disclaimerAcceptedAt: EVENING_TIME, ...settings });
  return {
    storage,
    services,
    scenario: createStore(() => ({ ...DEFAULT_SCENARIO, fixedInstant: EVENING, ...scenario })),
  };
}

/** Renders the first frame of the whole app. */
export function mountApp(device) {
  const services = {
    ...createFakeServices(device.scenario),
    storage: device.storage,
    config: parseConfig({}),
    appVersion: '1.2.3',
    languageTags: ['en-US'],
    setNativeColorScheme: jest.fn(),
    ...device.services,
  };
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  return services;
}

/** Launches the whole app on a new device, and waits for its requests. */
export async function launchApp(options) {
  const device = createDevice(options);
  mountApp(device);
  await advanceTime();
  return device;
}

export async function relaunchApp(device, scenarioChanges = {}) {
  screen.unmount();
  device.scenario.setState(scenarioChanges);
  mountApp(device);
  await advanceTime();
}

/** The default outlasts a fake request, the fallback request after it, and every animation. */
export async function advanceTime(durationMs = 1200) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function changeScenario(device, changes) {
  act(() => device.scenario.setState(changes));
}

export function readStoredRecord(device, key) {
  const text = device.storage.getString(key);
  return text && JSON.parse(text).data;
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export const getRefreshControl = () => screen.UNSAFE_getByType(RefreshControl);

export async function pullToRefresh() {
  fireEvent(getRefreshControl(), 'refresh');
  await advanceTime();
}

export const withinTestId = (testId) => within(screen.getByTestId(testId));
