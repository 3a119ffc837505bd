import { readFileSync } from 'node:fs';

import type { Locator, Page } from '@playwright/test';

import { parseCsv, unzipFiles } from '../utils/export/exportFixtures';
import { expect, openScenario, test } from './preview';
import { dispatchTouchGesture } from './touch';

/** Drags from the chart's left edge to its middle. */
async function scrubToMiddle(page: Page, chart: Locator) {
  const { x, y, width, height } = (await chart.boundingBox())!;
  const start = { x: x + 1, y: y + height / 2 };
  await dispatchTouchGesture(page, [[start, { ...start, x: x + width / 2 }]]);
}

test('acceptance check 10: CSV export', async ({ page }) => {
  await openScenario(page, 'founding');
  await page.getByRole('button', { name: 'Data', exact: true }).tap();
  await page.getByRole('tab', { name: 'Charts' }).tap();
  const chart = page.getByRole('slider', { name: /^Population chart/ });
  await scrubToMiddle(page, chart);
  await expect(chart).toHaveAttribute('aria-valuetext', /^8 Apr, Year 1/);
  const chartValues = await chart.getAttribute('aria-valuetext');

  await page.getByRole('tab', { name: 'Export' }).tap();
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export 2 tables' }).tap();
  const text = unzipFiles(readFileSync(await (await downloading).path()))['daily-records.csv'];

  const { date, queens, workers, eggs, larvae, pupae } = parseCsv(text)[7];
  const broodCount = Number(eggs) + Number(larvae) + Number(pupae);
  expect(text).toMatch(/^\uFEFF# Simplified simulation data/);
  expect(chartValues).toBe(`${date}: Queen ${queens}, Workers ${workers}, Brood ${broodCount}`);
});
