import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import { advanceTime, pressControl, withinTestId } from './app';

const HANDLE_HEIGHT = 24;
const CONTENT_HEIGHT = 600;

const createLayoutEvent = (height) => ({
  nativeEvent: { layout: { x: 0, y: 0, width: Dimensions.get('window').width, height } },
});

function fireLayout(componentName, height) {
  const [component] = screen.UNSAFE_root.findAll(
    ({ type }) => (type.render ?? type).name === componentName,
  );
  const [view] = component.findAll((node) => typeof node.type === 'string' && node.props.onLayout);
  act(() => view.props.onLayout(createLayoutEvent(height)));
}

/** Sends the layout events that a phone would, so that the real sheet presents itself. */
export async function layOutSheet() {
  const { height } = Dimensions.get('window');
  fireEvent(screen.getByTestId('sheet-anchor'), 'layout', createLayoutEvent(height));
  await advanceTime(50);
  fireLayout('BottomSheetHostingContainerComponent', height);
  fireLayout('BottomSheetHandleContainerComponent', HANDLE_HEIGHT);
  fireEvent(screen.getByTestId('sheet-content'), 'contentSizeChange', 0, CONTENT_HEIGHT);
  await advanceTime();
}

export async function openSheet(buttonName) {
  await pressControl(buttonName);
  await layOutSheet();
}

export async function pressInSheet(name) {
  fireEvent.press(withinSheet().getByRole('button', { name }));
  // The first wait settles a request, and the second the closing animation that it may start.
  await advanceTime();
  await advanceTime();
}

export async function openProSheet() {
  await openSheet('Settings');
  await pressInSheet(/^Remove ads/);
}

export async function selectLanguage(language) {
  if (Platform.OS === 'ios') await pressControl(/^Language/);
  fireEvent(screen.getByTestId('language-picker'), 'valueChange', language);
  await advanceTime();
}

export const withinSheet = () => withinTestId('sheet-content');
export const querySheet = () => screen.queryByTestId('sheet-content');
