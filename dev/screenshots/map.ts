import type { Page } from '@playwright/test';

import type { ScreenshotDefinition } from './screenshotDefinition';

/** The time in which the tiles of a close view are built under software rendering. */
const TILE_BUILD_MS = 4000;

async function openMap(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Map', exact: true }).tap();
  await page.getByLabel(/^Map scale/).waitFor();
  await page.locator('[data-testid=scene][aria-busy=false]').waitFor();
}

async function showFirstNest(page: Page, viewWidthM: number): Promise<void> {
  await openMap(page);
  await page.evaluate((viewWidth) => {
    const nest = window.devControls.getRunner()?.colony.island?.nests.find(({ kind }) => kind === 'outdoor');
    if (!nest) throw new Error('The scenario has no outdoor nest');
    window.devControls.flyTo({ scene: 'island', x: nest.x, y: nest.y }, { viewWidth, pace: 'instant' });
  }, viewWidthM);
  await page.waitForTimeout(TILE_BUILD_MS);
}

const definitions: ScreenshotDefinition[] = [
  { name: 'map', scenario: 'island', prepare: openMap },
  ...[25, 8, 0.6, 0.14].map((viewWidthM) => ({
    name: `map-${viewWidthM * 100}cm`,
    scenario: 'island',
    prepare: (page: Page) => showFirstNest(page, viewWidthM),
  })),
  { name: 'map-winter', scenario: 'winter', prepare: (page) => showFirstNest(page, 108) },
  { name: 'map-storm', scenario: 'storm', prepare: (page) => showFirstNest(page, 72) },
  {
    name: 'map-scent',
    scenario: 'island',
    async prepare(page) {
      await showFirstNest(page, 50);
      await page.getByRole('switch', { name: /Scent/ }).tap();
      await page.waitForTimeout(TILE_BUILD_MS);
    },
  },
  {
    name: 'map-weather',
    scenario: 'island',
    async prepare(page) {
      await openMap(page);
      await page.getByRole('button', { name: 'Weather' }).tap();
    },
  },
  {
    name: 'map-nest',
    scenario: 'island',
    async prepare(page) {
      await page.evaluate(() => {
        const nestId = window.devControls.getRunner()?.colony.island?.nests[0].id;
        window.devControls.updateView({ sceneId: 'nest', nestId, camera: null });
      });
      await page.waitForTimeout(TILE_BUILD_MS);
    },
  },
];

export default definitions;
