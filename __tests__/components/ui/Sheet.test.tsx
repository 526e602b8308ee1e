import { BottomSheetBackdrop, BottomSheetModal } from '@gorhom/bottom-sheet';
import { screen } from '@testing-library/react-native';
import { advanceTime, launchApp } from '../../support/app';
import { pressHardwareBack, setWindowSize } from '../../support/platform';
import { layOutSheet, openSheet, pressInSheet, querySheet } from '../../support/sheets';

test("Android's back button closes a sheet", async () => {
  await launchApp();
  await openSheet('Settings');

  pressHardwareBack();
  await advanceTime();

  expect(querySheet()).toBeNull();
});

test("Android's back button does not close the first-launch sheet", async () => {
  await launchApp({ settings: null });
  await layOutSheet();

  pressHardwareBack();
  await advanceTime();

  expect(querySheet()).toBeOnTheScreen();
});

test('a sheet moves to the top of the screen when a rotation leaves it too little height', async () => {
  await launchApp({ settings: null });
  await layOutSheet();

  setWindowSize({ width: 844, height: 390 });
  await layOutSheet();

  expect(screen.UNSAFE_getByType(BottomSheetBackdrop.type).props.animatedPosition.get()).toBe(12);
});

test('a closed sheet opens again', async () => {
  await launchApp();
  await openSheet('Settings');
  await pressInSheet('Close');

  await openSheet('Settings');

  expect(querySheet()).toBeOnTheScreen();
});

test('the screen behind a sheet is hidden from screen readers', async () => {
  await launchApp();

  await openSheet('Settings');

  expect(screen.queryByTestId('verdict-banner')).toBeNull();
});

test("no screen reader element carries the library's English labels", async () => {
  await launchApp();

  await openSheet('Settings');

  expect(screen.queryAllByLabelText(/bottom sheet/i)).toEqual([]);
});

test('a sheet is centered and 520 wide on a tablet', async () => {
  setWindowSize({ width: 1024 });
  await launchApp();

  await openSheet('Settings');

  expect(screen.UNSAFE_getByType(BottomSheetModal.type).props.style).toEqual({
    marginHorizontal: (1024 - 520) / 2,
  });
});
