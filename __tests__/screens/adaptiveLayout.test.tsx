import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { launchApp, pressControl, withinTestId } from '../support/app';
import { setWindowSize } from '../support/platform';
import { openSheet, selectLanguage } from '../support/sheets';

/** Returns the nearest value of a style `property` on `element` or its ancestors. */
function getInheritedStyle(element, property) {
  if (!element) return undefined;
  return (
    StyleSheet.flatten(element.props.style)?.[property] ??
    getInheritedStyle(element.parent, property)
  );
}

test.each(['ar', 'fa', 'he'])(
  'choosing %s mirrors the layout with no restart',
  async (language) => {
    await launchApp();
    await openSheet('Settings');

    await selectLanguage(language);

    expect(getInheritedStyle(screen.getByTestId('sheet-content'), 'direction')).toBe('rtl');
  },
);

test.each(['primary-line', 'history-bar'])('a %s stays left-to-right in Arabic', async (testId) => {
  await launchApp({ settings: { language: 'ar' } });

  const [element] = screen.getAllByTestId(testId, { includeHiddenElements: true });

  expect(getInheritedStyle(element, 'direction')).toBe('ltr');
});

test.each([
  ['en', { fontFamily: 'Inter-Bold', lineHeight: 28, fontWeight: undefined }],
  ['th', { fontFamily: undefined, lineHeight: undefined, fontWeight: '700' }],
])('text in %s uses the font style %j', async (language, expectedStyle) => {
  await launchApp({ settings: { language } });

  const { fontFamily, lineHeight, fontWeight } = StyleSheet.flatten(
    screen.getByText('Afterbell').props.style,
  );

  expect({ fontFamily, lineHeight, fontWeight }).toEqual(expectedStyle);
});

test.each([
  [767, false],
  [768, true],
])('at width %d the cards are in two columns: %s', async (width, isExpectedSideBySide) => {
  await launchApp();

  setWindowSize({ width });

  expect(getInheritedStyle(screen.getByTestId('trend-card'), 'flexDirection') === 'row').toBe(
    isExpectedSideBySide,
  );
});

test('a chart uses the width of a tablet', async () => {
  setWindowSize({ width: 1194, height: 834 });
  await launchApp();

  await pressControl(/^Index Trend/);

  expect(
    getInheritedStyle(withinTestId('price-chart').getByTestId('primary-line'), 'width'),
  ).toBeGreaterThan(900);
});

test('at 200% text each fund row stacks its EMAs under its close', async () => {
  setWindowSize({ fontScale: 2 });

  await launchApp();

  expect(screen.getByLabelText(/^SPY closed at/)).toHaveTextContent(/EMA 9[\d.]+EMA 21[\d.]+$/);
});
