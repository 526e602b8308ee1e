import { BottomSheetBackdrop, BottomSheetModal } from '@gorhom/bottom-sheet';
import { screen } from '@testing-library/react-native';
import { launchApp, pressControl, readStoredRecord, relaunchApp } from '../../support/app';
import { EVENING_TIME } from '../../support/series';
import { layOutSheet, pressInSheet, withinSheet } from '../../support/sheets';

async function launchFreshInstall(options) {
  const device = await launchApp({ settings: null, ...options });
  await layOutSheet();
  return device;
}

test('the acknowledgement records disclaimerAcceptedAt', async () => {
  const device = await launchFreshInstall();

  await pressInSheet('I understand, continue');

  expect(readStoredRecord(device, 'settings')).toEqual({
    theme: 'system',
    language: 'en',
    disclaimerAcceptedAt: EVENING_TIME,
    defaultRange: '3M',
  });
});

test('the sheet returns on the next launch when only a theme was chosen', async () => {
  const device = await launchFreshInstall();
  await pressControl('Dark', 'radio');

  await relaunchApp(device);
  await layOutSheet();

  expect(withinSheet().getByText('Welcome to Afterbell')).toBeOnTheScreen();
});

test('the sheet does not return after the acknowledgement', async () => {
  const device = await launchFreshInstall();
  await pressInSheet('I understand, continue');

  await relaunchApp(device);

  expect(screen.queryByTestId('sheet-anchor')).toBeNull();
});

test('pan-down and backdrop dismissal are disabled', async () => {
  await launchFreshInstall();

  expect(screen.UNSAFE_getByType(BottomSheetModal.type).props.enablePanDownToClose).toBe(false);
  expect(screen.UNSAFE_getByType(BottomSheetBackdrop.type).props.pressBehavior).toBe('none');
});

test('the language is preselected from the device', async () => {
  await launchFreshInstall({ services: { languageTags: ['es-MX'] } });

  expect(withinSheet().getByLabelText('Idioma, Español')).toBeOnTheScreen();
});

test('closes load behind the sheet', async () => {
  await launchFreshInstall();

  expect(screen.getByTestId('verdict-banner', { includeHiddenElements: true })).toBeOnTheScreen();
});
