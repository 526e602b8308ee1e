import { expect } from '@playwright/test';
import {
  clickButton,
  clickInSheet,
  dragCrosshair,
  launchApp,
  openDetail,
  selectScenarioOptions,
  test,
} from './support/app';

test('first launch leads to the Dashboard and on to a Detail', async ({ page }) => {
  await launchApp(page, { settings: null });

  await clickButton(page, 'I understand, continue');
  await clickButton(page, /^QQQ closed at/);

  await expect(page.getByTestId('quote')).toContainText('QQQ · Nasdaq-100');
});

test('a tap outside does not dismiss the first-launch sheet', async ({ page }) => {
  await launchApp(page, { settings: null });
  const acceptButton = page.getByRole('button', { name: 'I understand, continue' });
  await acceptButton.click({ trial: true });

  await page.mouse.click(200, 60);

  await acceptButton.click({ trial: true });
  await expect(acceptButton).toBeInViewport();
});

test('a drag shows its date while the quote is scrolled away, until release', async ({ page }) => {
  await launchApp(page);
  await openDetail(page, 'trend');

  await dragCrosshair(page, 'pair', 0);
  await expect(page.getByTestId('quote')).not.toBeInViewport();
  await expect(page.getByTestId('detail-header').getByText('Wed, Jul 15, 2026')).toBeInViewport();

  await page.mouse.up();
  await expect(page.getByTestId('detail-header')).toContainText('Index Trend');
});

test('Back returns to the Dashboard at its scroll offset', async ({ page }) => {
  await launchApp(page);
  await openDetail(page, 'momentum');

  await clickButton(page, 'Back');

  await expect(page.getByTestId('momentum-card')).toBeInViewport();
});

test('a purchase removes the ad, also after a relaunch', async ({ page }) => {
  await launchApp(page);
  await expect(page.getByTestId('ad-slot')).toBeVisible();

  await clickButton(page, 'Settings');
  await clickInSheet(page, 'Remove ads (Pro)');
  await clickButton(page, 'Buy');
  await expect(page.getByTestId('ad-slot')).not.toBeAttached();

  await page.reload();
  await expect(page.getByTestId('verdict-banner')).toBeVisible();
  await expect(page.getByTestId('ad-slot')).not.toBeAttached();
});

test('the language and the theme survive a relaunch', async ({ page }) => {
  await launchApp(page);
  await clickButton(page, 'Settings');
  await clickInSheet(page, 'Dark');
  await page.getByTestId('language-picker').selectOption('es');

  await page.reload();
  await clickButton(page, 'Ajustes');

  await expect(page.getByRole('radio', { name: 'Oscuro' })).toBeChecked();
});

test('an offline relaunch shows the saved verdict and its date', async ({ page }) => {
  await launchApp(page);
  await expect(page.getByTestId('verdict-banner')).toBeVisible();

  await selectScenarioOptions(page, 'Airplane mode');
  await page.reload();

  await expect(page.getByTestId('dashboard')).toContainText(/Offline.*As of Tue, Oct 13 closeFair/);
});

test('Retry loads the closes after an offline first launch', async ({ page }) => {
  await launchApp(page, { scenario: { isOnline: false } });
  await expect(page.getByText('No data yet.')).toBeVisible();

  await selectScenarioOptions(page, 'Online');
  await clickButton(page, 'Retry');

  await expect(page.getByTestId('verdict-banner')).toBeVisible();
});

test('choosing a clock in the scenario panel clears the cached closes', async ({ page }) => {
  await launchApp(page);
  await expect(page.getByTestId('verdict-banner')).toBeVisible();

  await selectScenarioOptions(page, 'Refusal', 'Market open');

  await expect(page.getByText('4 of 4 gauges dark')).toBeVisible();
});
