import type { Page } from '@playwright/test';

import { type ScreenshotDefinition, pressButtons } from './screenshotDefinition';

const BRUSH_ANIMATION_MS = 2000;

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

async function liftIntoDish(page: Page): Promise<void> {
  await openLens(page);
  await pressButtons(page, 'Lift into dish', 'Next part');
  await page.waitForTimeout(BRUSH_ANIMATION_MS);
}

export const COLONY_SCREENSHOTS: ScreenshotDefinition[] = [
  { name: 'founding', scenario: 'founding' },
  {
    name: 'lodge',
    scenario: 'growing',
    variants: [
      { name: 'lodge' },
      { name: 'lodge-caption', show: (page) => page.getByRole('switch', { name: 'Loudspeaker' }).tap() },
      { name: 'radio', show: (page) => pressButtons(page, 'Radio', 'Next track') },
      { name: 'habitat', show: (page) => pressButtons(page, 'Habitat') },
      { name: 'feed', show: (page) => pressButtons(page, 'Feed', 'Cricket') },
      { name: 'speed', show: (page) => pressButtons(page, /^Speed,/) },
      { name: 'cinematic-chooser', show: (page) => pressButtons(page, 'Cinematic') },
    ],
  },
  { name: 'habitat-color-picker', scenario: 'growing', prepare: (page) => pressButtons(page, 'Habitat', 'Any colour') },
  {
    name: 'ant',
    scenario: 'growing',
    variants: [
      { name: 'ant-card', show: selectWorker },
      { name: 'lens-soil', show: openLens },
      { name: 'lens-dish', show: liftIntoDish },
    ],
  },
  {
    name: 'cinematic',
    scenario: 'growing',
    prepare: (page) => page.evaluate(() => window.devControls.updateView({ cinematicMode: 'hold' })),
  },
  { name: 'port-decision', scenario: 'full' },
];
