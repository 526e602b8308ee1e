import { act, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { withinTestId } from './app';

/** Sends a pan update at `x` without ending the gesture, which `fireGestureHandler` would do. */
export async function dragCrosshair(chartId, x) {
  await act(async () => {
    getByGestureTestId(`${chartId}-pan`).handlers.onUpdate({ x });
    await jest.advanceTimersByTimeAsync(20);
  });
}

export async function releaseCrosshair(chartId) {
  await act(async () => {
    getByGestureTestId(`${chartId}-pan`).handlers.onFinalize();
    await jest.advanceTimersByTimeAsync(20);
  });
}

export function countLinePoints(chartId) {
  return withinTestId(`${chartId}-chart`).getByTestId('primary-line').props.d.match(/[ML]/g).length;
}

/** The selected session's date and legend values, as a screen reader speaks them. */
export function getChartValue(chartId) {
  return screen.getByTestId(`${chartId}-chart`).props['aria-valuetext'];
}
