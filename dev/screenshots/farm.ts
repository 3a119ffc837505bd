import type { Page } from '@playwright/test';

import type { Command } from '../../src/types/command';
import type { ScreenshotDefinition } from './screenshotDefinition';

async function showLargestRoom(page: Page): Promise<void> {
  await page.evaluate(() => {
    const rooms = window.devControls.getRunner()?.colony.farm.nest.usableRooms.all ?? [];
    const room = rooms.reduce((largest, other) => (other.widthMm > largest.widthMm ? other : largest));
    window.devControls.flyTo({ scene: 'farm', x: room.x, y: room.floorY }, { viewWidth: 90, pace: 'instant' });
  });
}

async function followCarrier(page: Page): Promise<void> {
  await page.evaluate(() => {
    const carrier = window.devControls.getRunner()?.colony.farm.workers.find(({ load }) => load !== null);
    if (!carrier) throw new Error('The scenario has no worker with a load');
    window.devControls.updateView({ followedAntId: carrier.id });
  });
}

function createCommandDefinition(name: string, command: Command): ScreenshotDefinition {
  return {
    name,
    scenario: 'growing',
    prepare: (page) => page.evaluate((sent) => void window.devControls.getRunner()?.dispatch(sent), command),
  };
}

const definitions: ScreenshotDefinition[] = [
  { name: 'farm-zoom', scenario: 'growing', prepare: showLargestRoom },
  { name: 'farm-ant-cam', scenario: 'growing', prepare: followCarrier },
  {
    name: 'farm-scent',
    scenario: 'growing',
    prepare: (page) => page.evaluate(() => window.devControls.updateView({ isScentVisible: true })),
  },
  createCommandDefinition('farm-light-off', { type: 'setLight', mode: 'off', color: '#FFFFFF', brightness: 1 }),
  createCommandDefinition('farm-light-violet', { type: 'setLight', mode: 'bright', color: '#C79BFF', brightness: 2 }),
];

export default definitions;
