import type { Page } from '@playwright/test';

import type { Posture } from '../../src/types/layout';
import { expect, openScenario, test } from './preview';

const OPEN_WINDOW = { width: 840, height: 760 };

function setPosture(page: Page, kind: Posture['kind']) {
  return page.evaluate((postureKind) => window.devControls.setPosture(postureKind), kind);
}

function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().tap();
}

/** Lists the names of the controls that a touch on the hinge, or 4 points to either side of it, would hit. */
function listControlsOnHinge(page: Page, kind: 'tabletop' | 'book') {
  return page.evaluate((isTabletop) => {
    const selector = 'input, [role=button], [role=radio], [role=switch], [role=slider], [role=tab], [role=checkbox]';
    const names = new Set<string | null>();
    for (let position = 0; position < (isTabletop ? innerWidth : innerHeight); position += 8) {
      for (const offset of [-4, 4]) {
        const [x, y] = isTabletop ? [position, innerHeight / 2 + offset] : [innerWidth / 2 + offset, position];
        const control = document.elementFromPoint(x, y)?.closest(selector);
        if (control) names.add(control.ariaLabel ?? control.textContent);
      }
    }
    return [...names];
  }, kind === 'tabletop');
}

// These tests read no pixels, and software rendering of a close-up is slow at full resolution.
test.use({ deviceScaleFactor: 0.25 });

test('acceptance check 12: Fold change', async ({ page }) => {
  await openScenario(page, 'founding');
  const runner = await page.evaluateHandle(() => window.devControls.getRunner()!);
  const scene = await page.getByTestId('scene').elementHandle();
  await runner.evaluate((openRunner) => openRunner.setSpeed(1));

  await page.setViewportSize(OPEN_WINDOW);

  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
  const unfoldedTick = await runner.evaluate(({ colony }) => colony.tick);
  await expect.poll(() => runner.evaluate(({ colony }) => colony.tick)).toBeGreaterThan(unfoldedTick);
  expect(await scene!.evaluate((element) => element.isConnected)).toBe(true);
});

test.describe('on an open foldable', () => {
  test.use({ viewport: OPEN_WINDOW });

  test('Ant cam keeps its ant through ten posture changes', async ({ page }) => {
    await openScenario(page, 'founding');
    const queenId = await page.evaluate(() => window.devControls.getRunner()!.colony.farm.queen!.id);
    await page.evaluate(
      (antId) => window.devControls.updateView({ selectedAntId: antId, followedAntId: antId }),
      queenId,
    );

    for (let index = 0; index < 10; index++) {
      const [kind, expectedHeight] = index % 2 === 0 ? (['tabletop', '372px'] as const) : (['book', '760px'] as const);
      await setPosture(page, kind);
      await expect(page.getByTestId('scene')).toHaveCSS('height', expectedHeight);
    }

    expect(await page.evaluate(() => window.devControls.getView().followedAntId)).toBe(queenId);
  });

  for (const kind of ['tabletop', 'book'] as const) {
    test(`no control lies on the hinge in ${kind} posture`, async ({ page }) => {
      await openScenario(page, 'founding', `posture=${kind}`);
      const buttonNames = [
        'Habitat',
        'Close Habitat',
        'Feed',
        'Close Feed',
        'Data',
        'Back',
        'Settings',
        'Back',
        'Back',
        /^Options for/,
        'Close',
        'New colony',
      ];

      for (const name of buttonNames) {
        await tapButton(page, name);
        expect(await listControlsOnHinge(page, kind), `after ${name}`).toEqual([]);
      }
    });
  }
});
