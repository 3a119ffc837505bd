import { readdirSync } from 'node:fs';
import path from 'node:path';

import { openPreview, openScenario, test } from '../e2e/preview';

const DEFINITION_DIRECTORY = path.resolve(__dirname, '../../dev/screenshots');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const TRANSITION_MS = 900;
const WINDOWS = [
  { width: 320, height: 568, posture: 'flat' },
  { width: 390, height: 844, posture: 'flat' },
  { width: 844, height: 390, posture: 'flat' },
  { width: 700, height: 840, posture: 'tabletop' },
  { width: 840, height: 760, posture: 'book' },
  { width: 1180, height: 820, posture: 'flat' },
];

const definitions = readdirSync(DEFINITION_DIRECTORY)
  .map((fileName) => require(path.join(DEFINITION_DIRECTORY, fileName)).default)
  .filter(Array.isArray)
  .flat();

for (const { width, height, posture } of WINDOWS) {
  for (const look of ['glass', 'classic']) {
    test.describe(`${width}x${height} ${look}`, () => {
      test.use({ viewport: { width, height }, deviceScaleFactor: Number(process.env.PIXEL_RATIO ?? 1) });

      for (const { name, scenario, prepare } of definitions) {
        test(name, async ({ page }) => {
          const query = `posture=${posture}`;
          const opensColony = scenario && !scenario.includes(',') && scenario !== 'corrupt-save';
          if (opensColony) await openScenario(page, scenario, query, { look });
          else await openPreview(page, scenario ? `${query}&scenario=${scenario}` : query, { look });
          await prepare?.(page);
          await page.waitForTimeout(TRANSITION_MS);
          await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${width}x${height}-${look}`, `${name}.png`) });
        });
      }
    });
  }
}
