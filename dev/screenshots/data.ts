import type { Page } from '@playwright/test';

import type { ScreenshotDefinition } from './screenshotDefinition';

async function openDataTab(page: Page, tabName: string): Promise<void> {
  await page.getByRole('button', { name: 'Data', exact: true }).click();
  await page.getByRole('tab', { name: tabName }).click();
}

async function openCharts(page: Page): Promise<void> {
  await openDataTab(page, 'Charts');
  await page
    .getByLabel('Charts')
    .getByRole('slider', { name: /^Population chart/ })
    .click();
}

const definitions: ScreenshotDefinition[] = [
  { name: 'data-notes', scenario: 'growing', prepare: (page) => openDataTab(page, 'Field notes') },
  { name: 'data-charts', scenario: 'island', prepare: openCharts },
  { name: 'data-export', scenario: 'growing', prepare: (page) => openDataTab(page, 'Export') },
  {
    name: 'data-port-closed',
    scenario: 'founding',
    async prepare(page) {
      await openDataTab(page, 'Charts');
      await page.getByRole('radio', { name: 'Outdoor' }).click();
    },
  },
];

export default definitions;
