import { fireEvent, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { advanceTime, launchApp, pressControl } from '../support/app';
import { layOutSheet, openProSheet, openSheet, pressInSheet } from '../support/sheets';

// Reanimated reads the device's setting once, when it loads.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const isHostElement = (node) => typeof node.type === 'string';
const listControls = () =>
  screen.UNSAFE_root.findAll(
    (node) => isHostElement(node) && node.props.accessible && node.props.onResponderRelease,
  );

function hasAccessibleAncestor({ parent }) {
  if (!parent) return false;
  return (
    (isHostElement(parent) && parent.props.accessible === true) || hasAccessibleAncestor(parent)
  );
}

describe.each([
  ['the Dashboard and a Detail', () => pressControl(/^Index Trend/)],
  ['Settings', () => openSheet('Settings')],
  ['the Pro sheet', openProSheet],
  ['the verdict sheet', () => openSheet(/^Verdict:/)],
  [
    'the data-source notes',
    () => openSheet('Settings').then(() => pressInSheet(/^Data-source notes/)),
  ],
  ['the first-launch sheet', layOutSheet, null],
])('in %s', (_, openScreen, settings) => {
  beforeEach(async () => {
    await launchApp({ settings, sourceFault: 'refusal', faultTarget: '10Y' });
    await openScreen();
  });

  test('every control has a role and a label', () => {
    const controls = listControls().map(({ props }) => ({
      role: props.role,
      label: props.accessibilityLabel,
    }));

    expect(controls.length).toBeGreaterThan(10);
    expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
  });

  test('no control is hidden inside another screen reader element', () => {
    expect(listControls().filter(hasAccessibleAncestor)).toHaveLength(0);
  });

  test('only chart labels limit their text', () => {
    const limitedTexts = screen.UNSAFE_root.findAll(
      ({ type, props }) => type === 'Text' && (props.maxFontSizeMultiplier || props.numberOfLines),
    );

    expect(new Set(limitedTexts.map((text) => text.props.testID))).toEqual(new Set(['axis-label']));
  });
});

test("a fund's row reads as a sentence that names its light", async () => {
  await launchApp({ fixture: 'lights' });

  expect(
    screen.getByRole('button', {
      name: /^SPY closed at 105\.00 \(.+%\), with EMA 9 at 104\.00 and EMA 21 at 102\.00\. Above both EMAs$/,
    }),
  ).toBeOnTheScreen();
});

test.each([
  [false, 0.98],
  [true, 1],
])(
  'with reduced motion %s, a pressed control has the scale %d',
  async (isMotionReduced, expectedScale) => {
    useReducedMotion.mockReturnValue(isMotionReduced);
    await launchApp();
    const banner = screen.getByTestId('verdict-banner');

    fireEvent(banner, 'pressIn');
    await advanceTime();

    expect(banner).toHaveAnimatedStyle({ transform: [{ scale: expectedScale }] });
  },
);
