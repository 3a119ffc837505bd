import type { Page } from '@playwright/test';

import type { ScreenshotDefinition } from './screenshotDefinition';

const LIST_SCENARIOS = 'corrupt-save,island,growing';

async function tapButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name, exact: true }).first().tap();
}

function defineScreenshot(
  name: string,
  scenario: string | undefined,
  ...buttonNames: (string | RegExp)[]
): ScreenshotDefinition {
  return { name, scenario, prepare: (page) => tapButtons(page, ...buttonNames) };
}

const definitions: ScreenshotDefinition[] = [
  defineScreenshot('colony-list-empty', undefined),
  {
    name: 'colony-list',
    scenario: LIST_SCENARIOS,
    // The second thumbnail is the last to be drawn.
    prepare: (page) => page.locator('img[src^="data:image/jpeg"]').nth(1).waitFor({ state: 'attached' }),
  },
  defineScreenshot('colony-menu', LIST_SCENARIOS, /^Options for/),
  defineScreenshot('colony-rename', LIST_SCENARIOS, /^Options for/, /^Rename/),
  defineScreenshot('colony-delete', LIST_SCENARIOS, /^Delete /),
  {
    name: 'new-colony',
    prepare: async (page) => {
      await tapButtons(page, 'New colony');
      await page.getByRole('textbox', { name: 'Name' }).fill('Clover Hill');
      await page.getByRole('radio', { name: 'Wood ant' }).tap();
    },
  },
  {
    name: 'new-colony-errors',
    prepare: async (page) => {
      await tapButtons(page, 'New colony');
      await page.getByRole('textbox', { name: 'Island seed' }).fill('4.2');
      await tapButtons(page, 'Release the queen');
    },
  },
  defineScreenshot('settings', undefined, 'Settings'),
  defineScreenshot('about', undefined, 'Settings', /^About Queenright/),
  defineScreenshot('habitat', 'growing', 'Habitat'),
  defineScreenshot('habitat-color-picker', 'growing', 'Habitat', 'Any colour'),
  defineScreenshot('feed', 'growing', 'Feed', 'Cricket'),
  defineScreenshot('speed', 'growing', /^Speed,/),
  defineScreenshot('port-decision', 'full'),
];

export default definitions;
