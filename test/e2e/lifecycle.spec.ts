import type { Page } from '@playwright/test';

import { expect, openPreview, openScenario, test } from './preview';

const getTick = (page: Page) => page.evaluate(() => window.devControls.getRunner().colony.tick);

async function runAtFullSpeed(page: Page, tickCount: number) {
  const startTick = await getTick(page);
  await page.evaluate(() => window.devControls.getRunner().setSpeed(25));
  await expect.poll(() => getTick(page)).toBeGreaterThan(startTick + tickCount);
}

/** react-native-web derives AppState from the document's visibility. */
async function setVisibility(page: Page, visibilityState: 'hidden' | 'visible') {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('acceptance check 7: Port decision', async ({ page }) => {
  await openScenario(page, 'full');

  await page.getByRole('button', { name: 'Open port' }).tap();

  await expect(page.getByRole('button', { name: 'Map' })).toBeEnabled();
  expect(await page.evaluate(() => window.devControls.getRunner().colony.farm.queen.caste)).toBe('queen');
});

test('acceptance check 11: Pause while away', async ({ page }) => {
  await openScenario(page, 'founding');
  await runAtFullSpeed(page, 50);
  await setVisibility(page, 'hidden');
  const tickBefore = await getTick(page);

  await page.waitForTimeout(3000);

  expect(await getTick(page)).toBe(tickBefore);
});

test('a colony continues from the same tick after a reload', async ({ page }) => {
  await openScenario(page, 'founding');
  await runAtFullSpeed(page, 200);
  await page.evaluate(() => window.devControls.getRunner().pause());
  const tickBefore = await getTick(page);
  await page.getByRole('button', { name: /^Back/ }).tap();
  await page.getByRole('button', { name: 'Open Clover Hill' }).waitFor();

  await openPreview(page);
  await page.getByRole('button', { name: 'Open Clover Hill' }).tap();

  await page.getByRole('button', { name: 'Habitat' }).waitFor();
  expect(await getTick(page)).toBe(tickBefore);
});
