import path from 'node:path';

import type { Page } from '@playwright/test';

import { SCREENSHOT_DEFINITIONS } from '../../dev/screenshots/screenshotDefinitions';
import type { ColonyViewState } from '../../src/types/colonyView';
import { openPreview, openScenario, test } from '../e2e/preview';
import { createWindowSetter, DEVICE_WINDOWS } from './windows';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const TRANSITION_MS = 500;
/** A Skia canvas draws a few frames after React has committed. */
const CANVAS_LATENCY_FRAME_COUNT = 5;
const DEFINITION_TIMEOUT_MS = 900_000;
const CLOSED_VIEW: Partial<ColonyViewState> = {
  panelId: null,
  selectedAntId: null,
  followedAntId: null,
  lensAntId: null,
  cinematicMode: null,
  isScentVisible: false,
  caption: null,
};

/** Returns whether the comma-separated environment variable lists value. An unset variable selects every value. */
function isSelected(variableName: string, value: string): boolean {
  return process.env[variableName]?.split(',').includes(value) ?? true;
}

const deviceWindows = DEVICE_WINDOWS.filter(({ width, height }) => isSelected('WINDOWS', `${width}x${height}`));
const looks = (['glass', 'classic'] as const).filter((look) => isSelected('LOOKS', look));

async function waitForTransitions(page: Page): Promise<void> {
  await page.waitForTimeout(TRANSITION_MS);
  await page.locator('[aria-busy=true]:visible').first().waitFor({ state: 'detached' });
  await page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index++) await new Promise(requestAnimationFrame);
  }, CANVAS_LATENCY_FRAME_COUNT);
}

async function captureLooks(page: Page, windowName: string, fileName: string): Promise<void> {
  for (const look of looks) {
    await page.evaluate((settings) => window.devControls.updateSettings(settings), { look });
    await waitForTransitions(page);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${windowName}-${look}`, `${fileName}.png`) });
  }
}

// Reduced motion skips the sheets' and the camera's animations, which are slow under software rendering.
test.use({ deviceScaleFactor: Number(process.env.PIXEL_RATIO ?? 1), contextOptions: { reducedMotion: 'reduce' } });
test.describe.configure({ timeout: DEFINITION_TIMEOUT_MS });

for (const { name, scenario, listedScenarios, prepare, variants } of SCREENSHOT_DEFINITIONS) {
  test(name, async ({ page }) => {
    if (scenario) await openScenario(page, scenario);
    else await openPreview(page, listedScenarios ? `scenario=${listedScenarios.join(',')}` : '');
    await prepare?.(page);
    const setWindow = await createWindowSetter(page);

    for (const deviceWindow of deviceWindows) {
      const windowName = `${deviceWindow.width}x${deviceWindow.height}`;
      await setWindow(deviceWindow);
      await waitForTransitions(page);
      if (!variants) await captureLooks(page, windowName, name);
      for (const variant of variants ?? []) {
        await variant.show?.(page);
        await captureLooks(page, windowName, variant.name);
        await page.evaluate((view) => window.devControls.updateView(view), CLOSED_VIEW);
      }
    }
  });
}
