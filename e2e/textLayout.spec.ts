import { expect, type Page } from '@playwright/test';
import { CHART_RANGES } from '@/constants/rules';
import { LANGUAGES } from '@/lib/i18n/languages';
import { MESSAGE_LOADERS } from '@/lib/i18n/messageLoaders';
import {
  clickButton,
  clickInSheet,
  launchApp,
  openDetail,
  selectScenarioOptions,
  test,
} from './support/app';
import { findTextDefects } from './support/findTextDefects';

test.use({ viewport: { width: 320, height: 568 } });

async function expectNoTextDefects(page: Page, screenName: string, rootTestId = 'layout-root') {
  expect.soft(await page.getByTestId(rootTestId).evaluate(findTextDefects), screenName).toEqual([]);
}

async function expectNoSheetDefects(page: Page, visibleText: string) {
  // A trial click waits until the sheet has stopped moving.
  await page
    .getByTestId('sheet-content')
    .getByText(visibleText, { exact: true })
    .first()
    .click({ trial: true });
  await expectNoTextDefects(page, `the sheet with "${visibleText}"`, 'sheet-content');
}

for (const [expectedDefect, html] of Object.entries({
  overflow: '<div style="width: 20px; overflow: hidden">Momentum</div>',
  'line break inside a word': '<div style="width: 40px; overflow-wrap: break-word">Momentum</div>',
  overlap: '<div>Momentum</div><div style="margin-top: -15px">Trend</div>',
})) {
  test(`findTextDefects reports ${expectedDefect}`, async ({ page }) => {
    await page.setContent(html);

    expect(await page.locator('body').evaluate(findTextDefects)).toEqual([
      expect.stringContaining(expectedDefect),
    ]);
  });
}

test('a sign stays to the left of its number inside Hebrew text', async ({ page }) => {
  await launchApp(page, { settings: { language: 'he' }, scenario: { fixture: 'narrowBreadth' } });

  const digitOffset = await page
    .getByText('+2.5')
    .last()
    .evaluate(({ firstChild }) => {
      const text = firstChild as Text;
      function getCharacterX(character: string) {
        const range = document.createRange();
        range.setStart(text, text.data.indexOf(character));
        range.setEnd(text, text.data.indexOf(character) + 1);
        return range.getBoundingClientRect().x;
      }
      return getCharacterX('2') - getCharacterX('+');
    });

  expect(digitOffset).toBeGreaterThan(0);
});

for (const language of LANGUAGES) {
  const messages = MESSAGE_LOADERS[language]();

  test(`${language}: text fits the Dashboard`, async ({ page }) => {
    await launchApp(page, { settings: { language } });
    await expect(page.getByTestId('verdict-banner')).toBeVisible();
    await expectNoTextDefects(page, 'Fair');

    for (const [option, expectedText] of [
      ['Overbought, rising 10Y', messages.twoYear.phase.tightening],
      ['4 Cuts', messages.twoYear.phase.cuts],
      ['2 sessions old', messages.verdict.staleNote],
      ['7 Yields blocked', messages.states.sourceUnavailable],
      ['All symbols', messages.verdict.staleNote],
      ['7 sessions old', messages.verdict.noVerdictTitle],
    ] as const) {
      await selectScenarioOptions(page, option);
      await expect(page.getByTestId('dashboard')).toContainText(expectedText);
      await expectNoTextDefects(page, option);
    }
  });

  test(`${language}: text fits a fund's and a yield's Detail in every range`, async ({ page }) => {
    await launchApp(page, { settings: { language }, scenario: { fixture: 'overbought' } });

    for (const gauge of ['trend', 'two']) {
      await openDetail(page, gauge);
      for (const range of CHART_RANGES) {
        await page
          .getByRole('radio', { name: messages.detail.rangeLabels[range], exact: true })
          .click();
        await expectNoTextDefects(page, `${gauge} ${range}`);
      }
      await clickButton(page, messages.common.back);
    }
  });

  test(`${language}: text fits the sheets`, async ({ page }) => {
    await launchApp(page, {
      settings: { language, disclaimerAcceptedAt: null },
      scenario: { sourceFault: 'refusal', faultTarget: '10Y' },
    });
    await expectNoSheetDefects(page, messages.welcome.accept);

    await clickInSheet(page, messages.welcome.accept);
    await expect(page.getByTestId('sheet-content')).toBeHidden();
    await page.getByTestId('verdict-banner').click();
    await expectNoSheetDefects(page, messages.explanation.total);

    await clickButton(page, messages.common.dismiss);
    await clickButton(page, messages.settings.title);
    await expectNoSheetDefects(page, messages.pro.restore);

    await clickInSheet(page, messages.notes.title);
    await expectNoSheetDefects(page, messages.notes.link);

    await clickButton(page, messages.common.back);
    await clickInSheet(page, messages.pro.upgrade);
    await expectNoSheetDefects(page, messages.pro.buy);
  });
}
