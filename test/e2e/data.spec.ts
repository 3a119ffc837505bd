import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { parseCsv, unzipFiles } from '../utils/export/exportFixtures';
import { expect, openScenario, test } from './preview';
import { dispatchTouchGesture } from './touch';

async function openPopulationChart(page: Page) {
  await openScenario(page, 'founding');
  await page.getByRole('button', { name: 'Data', exact: true }).tap();
  await page.getByRole('tab', { name: 'Charts' }).tap();
  return page.getByRole('slider', { name: /^Population chart/ });
}

test('acceptance check 10: CSV export', async ({ page }) => {
  const chart = await openPopulationChart(page);
  const chartValues = await chart.getAttribute('aria-valuetext');

  await page.getByRole('tab', { name: 'Export' }).tap();
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export 2 tables' }).tap();
  const text = unzipFiles(readFileSync(await (await downloading).path()))['daily-records.csv'];

  const { date, eggs, larvae, pupae } = parseCsv(text).at(-1)!;
  const broodCount = Number(eggs) + Number(larvae) + Number(pupae);
  expect(text).toMatch(/^\uFEFF# Simplified simulation data/);
  expect(chartValues).toBe(`${date}: Queen 1, Workers 0, Brood ${broodCount}`);
});

test('dragging across a chart shows the values of an earlier day', async ({ page }) => {
  const chart = await openPopulationChart(page);
  const box = (await chart.boundingBox())!;
  const y = box.y + box.height / 2;

  await dispatchTouchGesture(page, [
    [
      { x: box.x + box.width / 2, y },
      { x: box.x, y },
    ],
  ]);

  await expect(chart).toHaveAttribute('aria-valuetext', '1 Apr, Year 1: Queen 1, Workers 0, Brood 0');
});
