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
    window.devControls.updateView({ selectedAntId: carrier.id, followedAntId: carrier.id });
  });
}

async function dispatchCommand(page: Page, command: Command): Promise<void> {
  await page.evaluate((sentCommand) => void window.devControls.getRunner()?.dispatch(sentCommand), command);
}

export const FARM_SCREENSHOTS: ScreenshotDefinition[] = [
  {
    name: 'farm-close-up',
    scenario: 'growing',
    variants: [
      { name: 'farm-zoom', show: showLargestRoom },
      { name: 'farm-ant-cam', show: followCarrier },
    ],
  },
  {
    name: 'farm-light',
    scenario: 'growing',
    variants: [
      {
        name: 'farm-light-violet',
        show: (page) => dispatchCommand(page, { type: 'setLight', mode: 'bright', color: '#C79BFF', brightness: 2 }),
      },
      {
        name: 'farm-light-off',
        show: (page) => dispatchCommand(page, { type: 'setLight', mode: 'off', color: '#FFFFFF', brightness: 1 }),
      },
      {
        name: 'farm-scent',
        async show(page) {
          await dispatchCommand(page, { type: 'setLight', mode: 'bright', color: '#FFFFFF', brightness: 1 });
          await page.evaluate(() => window.devControls.updateView({ isScentVisible: true }));
        },
      },
    ],
  },
];
