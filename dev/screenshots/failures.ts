import type { Page } from '@playwright/test';

import type { SaveStoreErrorCode } from '../../src/types/saveStore';
import { type ScreenshotDefinition, pressButtons } from './screenshotDefinition';

async function failColonyList(page: Page, code: SaveStoreErrorCode): Promise<void> {
  await page.evaluate((errorCode) => window.devControls.injectSaveStoreFailure(errorCode), code);
  // The list reloads when it regains focus.
  await pressButtons(page, 'Settings', 'Back');
}

async function failSave(page: Page): Promise<void> {
  await page.evaluate(async () => {
    window.devControls.injectSaveStoreFailure('diskFull');
    const runner = window.devControls.getRunner();
    // A runner saves only after a change.
    runner?.pause();
    await runner?.save();
  });
}

async function failSimulation(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.devControls.getRunner()?.dispatch({
      get type(): never {
        throw new Error('Injected failure in applyCommand');
      },
    });
  });
}

export const FAILURE_SCREENSHOTS: ScreenshotDefinition[] = [
  { name: 'failure-database', prepare: (page) => failColonyList(page, 'unopenableDatabase') },
  { name: 'failure-newer-database', prepare: (page) => failColonyList(page, 'newerDatabase') },
  { name: 'failure-autosave', scenario: 'growing', prepare: failSave },
  {
    name: 'failure-save-on-leaving',
    scenario: 'growing',
    async prepare(page) {
      await failSave(page);
      await pressButtons(page, 'Back');
    },
  },
  { name: 'failure-recovery', scenario: 'growing', prepare: failSimulation },
];
