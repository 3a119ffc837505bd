import type { Page } from '@playwright/test';

import { type ScreenshotDefinition, pressButtons } from './screenshotDefinition';

/** The time in which the tiles of a close view are built under software rendering. */
const TILE_BUILD_MS = 4000;

async function openMap(page: Page): Promise<void> {
  await pressButtons(page, 'Map');
  await page.getByLabel(/^Map scale/).waitFor();
  await page.locator('[data-testid=scene][aria-busy=false]').waitFor();
}

async function showFirstNest(page: Page, viewWidthM: number): Promise<void> {
  await page.evaluate((viewWidth) => {
    const nest = window.devControls.getRunner()?.colony.island?.nests.find(({ kind }) => kind === 'outdoor');
    if (!nest) throw new Error('The scenario has no outdoor nest');
    window.devControls.flyTo({ scene: 'island', x: nest.x, y: nest.y }, { viewWidth, pace: 'instant' });
  }, viewWidthM);
  await page.waitForTimeout(TILE_BUILD_MS);
}

async function openFirstNest(page: Page): Promise<void> {
  await page.evaluate(() => {
    const nestId = window.devControls.getRunner()?.colony.island?.nests[0].id;
    window.devControls.updateView({ sceneId: 'nest', nestId, camera: null });
  });
}

export const MAP_SCREENSHOTS: ScreenshotDefinition[] = [
  {
    name: 'map',
    scenario: 'island',
    prepare: openMap,
    variants: [
      { name: 'map' },
      { name: 'map-weather', show: (page) => pressButtons(page, 'Weather') },
      { name: 'map-scent', show: (page) => page.getByRole('switch', { name: /Scent/ }).tap() },
    ],
  },
  {
    name: 'map-close-up',
    scenario: 'island',
    variants: [25, 8, 0.6, 0.14].map((viewWidthM) => ({
      name: `map-${Math.round(viewWidthM * 100)}cm`,
      show: (page) => showFirstNest(page, viewWidthM),
    })),
  },
  { name: 'map-winter', scenario: 'winter', prepare: (page) => showFirstNest(page, 108) },
  { name: 'map-storm', scenario: 'storm', prepare: (page) => showFirstNest(page, 72) },
  { name: 'map-nest', scenario: 'island', prepare: openFirstNest },
];
