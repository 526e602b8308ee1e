import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { StatusBar } from 'react-native';
import { COLORS } from '@/constants/colors';
import { parseConfig } from '@/services/config';
import { createDevice, launchApp, mountApp, pressControl } from '../../support/app';
import { setDeviceColorScheme } from '../../support/platform';
import { openSheet, pressInSheet, selectLanguage, withinSheet } from '../../support/sheets';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => {}) }));

const getAppName = () => screen.getByText('Afterbell', { includeHiddenElements: true });

async function openSettings(options) {
  await launchApp(options);
  await openSheet('Settings');
}

describe('theme', () => {
  test('the saved theme is in the first frame', () => {
    mountApp(createDevice({ settings: { theme: 'dark' } }));

    expect(getAppName()).toHaveStyle({ color: COLORS.dark.text });
  });

  test.each([
    ['system', 'dark'],
    ['light', 'light'],
  ])('when the device turns dark, the %s theme is %s', async (theme, expectedScheme) => {
    await launchApp({ settings: { theme } });

    setDeviceColorScheme('dark');

    expect(getAppName()).toHaveStyle({ color: COLORS[expectedScheme].text });
  });

  test('the status bar follows the theme', async () => {
    await openSettings();

    await pressControl('Dark', 'radio');

    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  });

  test.each([
    ['Dark', 'dark'],
    ['System', 'unspecified'],
  ])('choosing %s sets native dialogs to %s', async (label, expectedScheme) => {
    const setNativeColorScheme = jest.fn();
    await openSettings({ settings: { theme: 'light' }, services: { setNativeColorScheme } });

    await pressControl(label, 'radio');

    expect(setNativeColorScheme).toHaveBeenLastCalledWith(expectedScheme);
  });
});

test('a new language applies at once, in the open sheet too', async () => {
  await openSettings();

  await selectLanguage('es');

  expect(withinSheet().getByText('Ajustes')).toBeOnTheScreen();
});

test.each([/gives no advice, makes no recommendation/, 'Afterbell 1.2.3'])(
  'Settings shows %s',
  async (expectedText) => {
    await openSettings();

    expect(withinSheet().getByText(expectedText)).toBeOnTheScreen();
  },
);

describe('data-source notes', () => {
  const NOTES_URL = 'https://example.com/notes';
  const WITH_LINK = { services: { config: parseConfig({ DATA_SOURCE_NOTES_URL: NOTES_URL }) } };

  async function openNotes(options) {
    await openSettings(options);
    await pressInSheet(/^Data-source notes/);
  }

  test("name each series' source", async () => {
    await openNotes();

    expect(withinSheet().getAllByText('Sample data')).toHaveLength(6);
  });

  test('are readable offline with no cache', async () => {
    await openNotes({ isOnline: false });

    expect(withinSheet().getByText(/QQEW has held 50 selected/)).toBeOnTheScreen();
  });

  test('have no link unless one is configured', async () => {
    await openNotes();

    expect(screen.queryByText('Read more online')).toBeNull();
  });

  test('open the configured link', async () => {
    await openNotes(WITH_LINK);

    await pressInSheet('Read more online');

    expect(openBrowserAsync).toHaveBeenCalledWith(NOTES_URL);
  });

  test('report a browser that fails to open', async () => {
    openBrowserAsync.mockRejectedValueOnce(new Error('no browser'));
    await openNotes(WITH_LINK);

    await pressInSheet('Read more online');

    expect(screen.getByText("Couldn't open the browser.")).toBeOnTheScreen();
  });

  test('lead back to Settings', async () => {
    await openNotes();

    await pressInSheet('Back');

    expect(withinSheet().getByText('Settings')).toBeOnTheScreen();
  });
});
