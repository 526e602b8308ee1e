import { act } from '@testing-library/react-native';
import { AppState, BackHandler, Dimensions, useColorScheme } from 'react-native';
import { create } from 'zustand';

const appStateListeners = new Set();
const backListeners = new Set();
const useDeviceColorScheme = create(() => 'light');

const createSubscriber = (listeners) => (_, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

/** Connects React Native's mocks to the functions below, and restores a light 390-point phone. */
export function resetPlatform() {
  AppState.addEventListener = createSubscriber(appStateListeners);
  BackHandler.addEventListener = createSubscriber(backListeners);
  useColorScheme.mockImplementation(useDeviceColorScheme);
  setDeviceColorScheme('light');
  setWindowSize();
}

export function returnToForeground() {
  act(() => [...appStateListeners].forEach((listener) => listener('active')));
}

/** As on Android, the newest listener runs first, and one that returns true ends the event. */
export function pressHardwareBack() {
  act(() => void [...backListeners].reverse().some((listener) => listener()));
}

export function setDeviceColorScheme(colorScheme) {
  act(() => useDeviceColorScheme.setState(colorScheme));
}

export function setWindowSize({ width = 390, height = 844, fontScale = 1 } = {}) {
  const size = { width, height, fontScale, scale: 3 };
  act(() => Dimensions.set({ window: size, screen: size }));
}
