import type { Locator } from '@playwright/test';

import type { AntPartName } from '../../src/types/antModel';
import { createSpecimen, getPartAnchor } from '../../src/utils/rendering/ant/specimen';
import { expect, openPreview, openScenario, test } from './preview';

/** Taps a part of the wood ant worker that figure shows. */
async function tapPart(figure: Locator, partName: AntPartName) {
  const { width } = (await figure.boundingBox())!;
  const [x, y] = getPartAnchor(createSpecimen('wood', 'major', width), partName);
  await figure.tap({ position: { x, y } });
}

test('the Ant card opens the Lens, which names a tapped part', async ({ page }) => {
  await openScenario(page, 'founding');
  await page.evaluate(() => {
    const { getRunner, updateView } = window.devControls;
    updateView({ selectedAntId: getRunner()!.colony.farm.queen!.id });
  });
  await page.getByRole('region', { name: 'Ant card' }).getByRole('button', { name: 'Lens' }).tap();
  await page.getByRole('img', { name: /queen, magnified/ }).tap({ position: { x: 135, y: 205 } });
  await expect(page.getByRole('heading', { name: 'Gaster' })).toBeVisible();
  await page.getByRole('button', { name: 'Close lens' }).tap();
  await expect(page.getByRole('dialog', { name: 'Lens' })).toBeHidden();
});

test('the field guide opens from the colony list and names a tapped part', async ({ page }) => {
  await openPreview(page);
  await page.getByRole('button', { name: 'Field guide' }).tap();
  await page.getByRole('button', { name: 'The parts of an ant' }).tap();
  await tapPart(page.getByRole('img', { name: /magnified/ }), 'petiole');
  await expect(page.getByRole('heading', { name: 'Petiole' })).toBeVisible();
});
