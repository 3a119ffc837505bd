import type { Page } from '@playwright/test';

import type { ScreenshotDefinition } from './screenshotDefinition';

const BRUSH_ANIMATION_WAIT_MS = 2000;

async function pressButtons(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

async function selectWorker(page: Page): Promise<void> {
  await page.evaluate(() => {
    const { getRunner, updateView } = window.devControls;
    updateView({ selectedAntId: getRunner()?.colony.farm.workers[0].id });
  });
}

async function openLens(page: Page): Promise<void> {
  await selectWorker(page);
  await pressButtons(page, 'Lens');
}

const definitions: ScreenshotDefinition[] = [
  { name: 'ant-card', scenario: 'growing', prepare: selectWorker },
  { name: 'lens-soil', scenario: 'growing', prepare: openLens },
  {
    name: 'lens-dish',
    scenario: 'growing',
    async prepare(page) {
      await openLens(page);
      await pressButtons(page, 'Lift into dish', 'Next part');
      await page.waitForTimeout(BRUSH_ANIMATION_WAIT_MS);
    },
  },
  { name: 'guide-contents', prepare: (page) => pressButtons(page, 'Field guide') },
  { name: 'guide-species', prepare: (page) => pressButtons(page, 'Field guide', 'Wood ant') },
  { name: 'guide-calibration', prepare: (page) => pressButtons(page, 'Field guide', 'Wood ant', 'Calibrate') },
  { name: 'guide-chapter', prepare: (page) => pressButtons(page, 'Field guide', 'From egg to worker') },
  { name: 'guide-anatomy', prepare: (page) => pressButtons(page, 'Field guide', 'The parts of an ant', 'Next part') },
];

export default definitions;
