import { test, type Page } from '@playwright/test';
import { launchApp } from './support/app';
import { SCREEN_STATES } from './support/screenStates';

const VIEWPORTS = {
  'phone-320': { width: 320, height: 568 },
  'phone-390': { width: 390, height: 844 },
  'tablet-portrait': { width: 834, height: 1194 },
  'tablet-landscape': { width: 1194, height: 834 },
};

const ANIMATION_WAIT_MS = 900;

/** Grows the viewport until the scroll view `testId` shows all of its content. */
async function expandViewport(
  page: Page,
  testId: string,
  viewport: { width: number; height: number },
) {
  const hiddenHeight = await page
    .getByTestId(testId)
    .evaluate((element) => element.scrollHeight - element.clientHeight);
  await page.setViewportSize({ ...viewport, height: viewport.height + hiddenHeight });
}

for (const [screenName, states] of Object.entries(SCREEN_STATES)) {
  for (const [stateName, state] of Object.entries(states)) {
    for (const [deviceName, viewport] of Object.entries(VIEWPORTS)) {
      for (const theme of ['light', 'dark'] as const) {
        const path = `screenshots/${deviceName}/${screenName}-${stateName}-${theme}.png`;

        test(path, async ({ page }) => {
          await page.setViewportSize(viewport);
          await launchApp(page, { ...state, settings: { ...state.settings, theme } });
          await page.getByTestId('layout-root').waitFor();
          await state.navigate?.(page);
          await page.waitForTimeout(ANIMATION_WAIT_MS);
          if (await page.getByTestId(screenName).isVisible())
            await expandViewport(page, screenName, viewport);
          await page.screenshot({ path });
        });
      }
    }
  }
}
