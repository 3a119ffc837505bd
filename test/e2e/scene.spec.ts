import { expect, openScenario, test, waitForScene } from './preview';
import { dispatchTouchGesture } from './touch';

const getView = (page) => page.evaluate(() => window.devControls.getView());

test('a pinch zooms the farm', async ({ page }) => {
  await openScenario(page, 'growing');
  const { scale } = (await getView(page)).camera;

  await dispatchTouchGesture(page, [
    [
      { x: 195, y: 400 },
      { x: 195, y: 280 },
    ],
    [
      { x: 195, y: 460 },
      { x: 195, y: 580 },
    ],
  ]);

  await expect.poll(async () => (await getView(page)).camera.scale).toBeGreaterThan(scale * 2);
});

test('a tap on the nest opens an Ant card', async ({ page }) => {
  await openScenario(page, 'growing');
  await page.touchscreen.tap(195, 380);
  await expect(page.getByRole('button', { name: 'Follow' })).toBeVisible();
});

test('the spray bottle mists the farm', async ({ page }) => {
  await openScenario(page, 'growing');
  const getMoisture = () => page.evaluate(() => window.devControls.getRunner().colony.farm.habitat.moisturePct);
  const moistureBefore = await getMoisture();

  await page.getByRole('button', { name: /^Spray bottle/ }).tap();

  await expect.poll(getMoisture).toBeCloseTo(moistureBefore + 8);
});

test('a tap leaves Cinematic and restores the camera', async ({ page }) => {
  await openScenario(page, 'growing');
  const { camera } = await getView(page);
  await page.getByRole('button', { name: 'Cinematic' }).tap();
  await page.getByRole('button', { name: /Farm tour/ }).tap();
  await expect.poll(async () => (await getView(page)).camera?.scale).toBeGreaterThan(camera.scale * 1.5);

  await page.getByRole('button', { name: 'Leave Cinematic' }).tap();

  await expect.poll(async () => (await getView(page)).camera).toEqual(camera);
});

test('acceptance check 6: Manual feeding', async ({ page }) => {
  await openScenario(page, 'growing');
  await page.getByRole('button', { name: 'Feed', exact: true }).tap();
  await page.getByRole('button', { name: /^Cricket/ }).tap();
  await page.getByRole('button', { name: 'Follow' }).tap();
  await page.evaluate(() => window.devControls.getRunner().setSpeed(2));

  await expect(page.getByText(/^Carrying/)).toBeVisible({ timeout: 120_000 });
  expect(await getView(page)).toMatchObject({ followedAntId: expect.any(Number) });
});

test('acceptance check 8: Lightning', async ({ page }) => {
  await openScenario(page, 'island');
  await page.getByRole('button', { name: 'Map' }).tap();
  await waitForScene(page);
  await page.getByRole('button', { name: 'Weather' }).tap();

  await page.touchscreen.tap(195, 400);

  await page.getByRole('button', { name: 'Data', exact: true }).tap();
  await expect(
    page
      .getByText(/lightning/i)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
});
