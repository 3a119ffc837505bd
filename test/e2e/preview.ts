import { test as baseTest, expect, type Page } from '@playwright/test';

import { HINT_IDS } from '../../src/components/hints/hints';

const FIRST_BUNDLE_TIMEOUT_MS = 240_000;

export { expect };

/** Ends and fails a test as soon as the page throws an uncaught error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => {
      errors.push(error.stack ?? error.message);
      void page.close();
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** query is the URL's query string. settings are stored before the first load; by default hints are off and the sky is at midday. */
export async function openPreview(page: Page, query = '', settings: object = {}) {
  // Without its WebSocket, Metro cannot reload the page in the middle of a test.
  await page.routeWebSocket(/.*/, () => {});
  const settingsJson = JSON.stringify({ sky: 'off', shownHintIds: HINT_IDS, ...settings });
  await page.addInitScript(
    (json) => localStorage.setItem('settings', localStorage.getItem('settings') ?? json),
    settingsJson,
  );
  await page.goto(`/?${query}`);
  await page.getByRole('button').first().waitFor({ timeout: FIRST_BUNDLE_TIMEOUT_MS });
}

/** Waits until the shown scene has loaded and its camera has stopped. */
export async function waitForScene(page: Page) {
  await page.locator('[data-testid=scene][aria-busy=false]').waitFor();
  let previousCamera = '';
  await expect
    .poll(
      async () => {
        const camera = await page.evaluate(() => JSON.stringify(window.devControls.getView().camera));
        const isAtRest = camera !== 'null' && camera === previousCamera;
        previousCamera = camera;
        return isAtRest;
      },
      { intervals: [600] },
    )
    .toBe(true);
}

/** Opens the scenario's colony, paused. */
export async function openScenario(page: Page, name: string, query = '', settings: object = {}) {
  await openPreview(page, `scenario=${name}&paused&${query}`, settings);
  await waitForScene(page);
}
