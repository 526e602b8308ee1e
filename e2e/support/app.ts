import { test as baseTest, expect, type Page } from '@playwright/test';
import type { Settings } from '@/store/settings';
import type { Scenario } from '../../dev/scenario';

export interface LaunchOptions {
  scenario?: Partial<Scenario>;
  /** Null is a fresh install. */
  settings?: Partial<Settings> | null;
}

/** A test that fails when the page logs an error or throws. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** Seeds MMKV's browser storage once, so that a reload is a relaunch, and opens the dev entry. */
export async function launchApp(page: Page, { scenario, settings = {} }: LaunchOptions = {}) {
  const records = {
    'afterbell-scenario\\scenario': {
      fixedInstant: '2026-10-13T22:42:00Z',
      latencyMs: 0,
      ...scenario,
    },
    ...(settings && {
      'afterbell-sample\\settings': { version: 1, data: { disclaimerAcceptedAt: 1, ...settings } },
    }),
  };
  await page.addInitScript((entries) => {
    if (localStorage.length > 0) return;
    for (const [key, value] of entries) localStorage.setItem(key, JSON.stringify(value));
  }, Object.entries(records));
  await page.goto('/');
}

export async function clickButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function clickInSheet(page: Page, text: string) {
  await page.getByTestId('sheet-content').getByText(text, { exact: true }).click();
}

export async function selectScenarioOptions(page: Page, ...labels: string[]) {
  await page.getByTestId('scenario-bar').click();
  for (const label of labels) await clickButton(page, label);
  await page.getByTestId('scenario-bar').click();
}

export async function openDetail(page: Page, gauge: string) {
  await page.getByTestId(`${gauge}-card`).getByRole('button').first().click();
  await expect(page.getByTestId('detail')).toBeVisible();
}

/** Drags from the middle of a chart to `widthRatio` of its width, and keeps the pointer down. */
export async function dragCrosshair(page: Page, chartId: string, widthRatio: number) {
  const chart = page.getByTestId(`${chartId}-chart`);
  await chart.hover();
  const box = await chart.boundingBox();
  if (!box) throw new Error(`chart ${chartId} is not visible`);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width * widthRatio, box.y + box.height / 2, { steps: 12 });
}
