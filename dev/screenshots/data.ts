import type { Page } from '@playwright/test';

import { type ScreenshotDefinition, pressButtons } from './screenshotDefinition';

async function selectTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).tap();
}

export const DATA_SCREENSHOTS: ScreenshotDefinition[] = [
  {
    name: 'data',
    scenario: 'island',
    prepare: (page) => pressButtons(page, 'Data'),
    variants: [
      { name: 'data-notes', show: (page) => selectTab(page, 'Field notes') },
      { name: 'data-charts', show: (page) => selectTab(page, 'Charts') },
      { name: 'data-guide', show: (page) => selectTab(page, 'Field guide') },
      { name: 'data-export', show: (page) => selectTab(page, 'Export') },
    ],
  },
  {
    name: 'data-port-closed',
    scenario: 'founding',
    async prepare(page) {
      await pressButtons(page, 'Data');
      await selectTab(page, 'Charts');
      await page.getByRole('radio', { name: 'Outdoor' }).tap();
    },
  },
];
