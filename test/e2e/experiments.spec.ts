import { expect, openPreview, test } from './preview';

test('an experiment started from a colony card is still there after a reload', async ({ page }) => {
  const openExperiments = async () => {
    await page.getByRole('button', { name: 'Options for Clover Hill' }).click();
    await page.getByRole('button', { name: /Experiments/ }).click();
  };
  await openPreview(page, 'scenario=founding,corrupt-save');
  await openExperiments();
  await page.getByRole('radio', { name: 'Mister' }).click();
  await page.getByRole('radio', { name: '2 replicates' }).click();
  await page.getByRole('button', { name: 'Run experiment' }).click();
  await expect(page.getByText(/^After 60 days with the mister off/)).toBeVisible();

  await page.goto('/');
  await openExperiments();

  await expect(page.getByText('Mister off against mister on')).toBeVisible();
});
