import { execFileSync } from 'node:child_process';

import { expect, openPreview, openScenario, test } from '../e2e/preview';

const SCENARIO_NAMES = ['growing-carpenter', 'island-large'];

/** Returns a function that prints how long an action takes until its result is visible, and the script time within. */
async function createStopwatch(page, scenarioName) {
  const session = await page.context().newCDPSession(page);
  await session.send('Performance.enable');
  const readScriptMs = async () =>
    (await session.send('Performance.getMetrics')).metrics.find(({ name }) => name === 'ScriptDuration').value * 1000;

  return async (label, action, result?) => {
    await page.waitForTimeout(1500);
    const [startMs, startScriptMs] = [Date.now(), await readScriptMs()];
    await action();
    await result?.first().waitFor();
    const scriptMs = Math.round((await readScriptMs()) - startScriptMs);
    console.log(`${scenarioName.padEnd(18)} ${label.padEnd(12)} ${Date.now() - startMs} ms, script ${scriptMs} ms`);
  };
}

test.beforeAll(() => {
  execFileSync('npm', ['run', '-s', 'scenarios', '--', ...SCENARIO_NAMES]);
});

for (const scenarioName of SCENARIO_NAMES) {
  test(scenarioName, async ({ page }) => {
    const getButton = (name) => page.getByRole('button', { name, exact: true }).filter({ visible: true });
    const tapButton = (name) => () => getButton(name).dispatchEvent('click');
    const loadedScene = page.locator('[data-testid=scene][aria-busy=false]');
    await openScenario(page, scenarioName);
    const time = await createStopwatch(page, scenarioName);
    const save = async () =>
      expect(
        await page.evaluate(() => {
          const runner = window.devControls.getRunner();
          runner.pause();
          return runner.save();
        }),
      ).toBe(true);

    await time('save', save);
    await time('launch', () => openPreview(page), getButton(/^Open /));
    await page
      .getByRole('button', { name: /^Open / })
      .locator('img')
      .waitFor();
    await time('open', tapButton(/^Open /), loadedScene);
    for (const sheet of ['Habitat', 'Feed', 'Cinematic']) {
      await time(sheet, tapButton(sheet), getButton(`Close ${sheet}`));
      await tapButton(`Close ${sheet}`)();
    }
    await time('Data', tapButton('Data'), page.getByText(/^(spring|summer|autumn|winter), year/i));
    await time(
      'Charts',
      () => page.getByRole('tab', { name: 'Charts' }).dispatchEvent('click'),
      page.getByRole('slider'),
    );
    await time(
      'Export',
      () => page.getByRole('tab', { name: 'Export' }).dispatchEvent('click'),
      page.getByText(/\d rows$/),
    );
    await tapButton('Back')();
    // The scale bar appears as soon as the map is the shown scene, which then reports when it has loaded.
    const openMap = () => tapButton('Map')().then(() => page.getByText(/^\d+ m$/).waitFor());
    if (await getButton('Map').isEnabled()) await time('Map', openMap, loadedScene);
  });
}
