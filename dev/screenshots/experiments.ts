import type { Page } from '@playwright/test';

import type { ScreenshotDefinition } from './screenshotDefinition';

const RESULT_TIMEOUT_MS = 120_000;

async function openExperiments(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Data', exact: true }).click();
  await page.getByRole('tab', { name: 'Charts' }).click();
  await page
    .getByRole('button', { name: /experiment/i })
    .first()
    .click();
  await page.getByText(/^Estimated time/).waitFor();
}

async function runExperiment(page: Page): Promise<void> {
  await openExperiments(page);
  await page.getByRole('button', { name: 'Run experiment' }).click();
  await page.getByText(/^After 60 days/).waitFor({ timeout: RESULT_TIMEOUT_MS });
  await page.getByRole('slider', { name: /chart/ }).last().waitFor();
}

export const EXPERIMENT_SCREENSHOTS: ScreenshotDefinition[] = [
  { name: 'experiment-setup', scenario: 'growing', prepare: openExperiments },
  {
    name: 'experiment-progress',
    scenario: 'island',
    async prepare(page) {
      await openExperiments(page);
      await page.getByRole('radio', { name: '120 days' }).click();
      await page.getByRole('radio', { name: '5 replicates' }).click();
      await page.getByRole('button', { name: 'Run experiment' }).click();
      await page.getByText('Finished').first().waitFor({ timeout: RESULT_TIMEOUT_MS });
    },
  },
  { name: 'experiment-result', scenario: 'growing', prepare: runExperiment },
];
