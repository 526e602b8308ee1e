import { expect } from '@playwright/test';
import { launchApp, test } from './support/app';
import { SHEET_STATES, type ScreenState } from './support/screenStates';

test.use({ viewport: { width: 320, height: 568 } });

for (const [sheetName, lastText] of [
  ['welcome', 'I understand, continue'],
  ['settings', /^Afterbell \d/],
  ['notes', 'Read more online'],
  ['pro', 'Cancel'],
  ['verdict', /^[+−]?\d$/],
] as const) {
  test(`the ${sheetName} sheet scrolls to its end at 320x568`, async ({ page }) => {
    const state: ScreenState = SHEET_STATES[sheetName];
    await launchApp(page, state);
    await state.navigate?.(page);
    const lastElement = page.getByTestId('sheet-content').getByText(lastText).last();

    await expect(async () => {
      await page.mouse.move(160, 500);
      await page.mouse.wheel(0, 2000);
      await expect(lastElement).toBeInViewport({ ratio: 1, timeout: 500 });
    }).toPass({ timeout: 15_000 });
  });
}
