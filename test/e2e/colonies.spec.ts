import { expect, openPreview, test } from './preview';

test('acceptance check 1: First launch', async ({ page }) => {
  await page.addInitScript(() => {
    HTMLMediaElement.prototype.play = async () => {
      document.documentElement.dataset.hasPlayedSound = 'true';
    };
  });
  await openPreview(page);

  await expect(page.getByText('No colonies yet')).toBeVisible();
  await expect(page.locator('html')).not.toHaveAttribute('data-has-played-sound');
});

test('acceptance check 2: New colony', async ({ page }) => {
  await openPreview(page);
  await page.getByRole('button', { name: 'New colony' }).tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Test');
  await page.getByRole('radio', { name: 'Harvester ant' }).tap();
  await page.getByRole('button', { name: 'Release the queen' }).tap();

  await expect(page.getByRole('heading', { name: /^Test, Spring/ })).toBeVisible();
  const adults = await page.evaluate(() => {
    const { adultsById, queen } = window.devControls.getRunner()!.colony.farm;
    return [...adultsById.values()].map((ant) => (ant === queen ? 'queen' : 'worker'));
  });
  expect(adults).toEqual(['queen']);

  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByRole('button', { name: /^Open / })).toHaveText([/Test.*Harvester ant/]);
});

test('acceptance check 3: Experimental badge', async ({ page }) => {
  await openPreview(page);
  await page.getByRole('button', { name: 'New colony' }).tap();
  await page.getByRole('radio', { name: 'Fire ant' }).tap();
  await expect(page.getByText('Experimental')).toBeHidden();

  await page.getByRole('radio', { name: 'Wood ant' }).tap();
  await expect(page.getByText('Experimental')).toBeVisible();
});
