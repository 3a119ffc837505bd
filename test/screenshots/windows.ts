import type { Page } from '@playwright/test';

import type { Insets, Posture } from '../../src/types/layout';

interface DeviceWindow {
  width: number;
  height: number;
  posture: Posture['kind'];
  safeAreaInsets: Partial<Insets>;
}

export const DEVICE_WINDOWS: DeviceWindow[] = [
  { width: 390, height: 844, posture: 'flat', safeAreaInsets: { top: 47, bottom: 34 } },
  { width: 320, height: 568, posture: 'flat', safeAreaInsets: { top: 20 } },
  { width: 840, height: 760, posture: 'book', safeAreaInsets: { top: 24, bottom: 16 } },
  { width: 844, height: 390, posture: 'flat', safeAreaInsets: { left: 47, right: 47, bottom: 21 } },
  { width: 700, height: 840, posture: 'tabletop', safeAreaInsets: { top: 24, bottom: 16 } },
  { width: 1180, height: 820, posture: 'flat', safeAreaInsets: { top: 24, bottom: 20 } },
];

/** Returns a function that resizes and folds page without reloading it. */
export async function createWindowSetter(page: Page): Promise<(deviceWindow: DeviceWindow) => Promise<void>> {
  const session = await page.context().newCDPSession(page);
  return async ({ width, height, posture, safeAreaInsets }) => {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await page.setViewportSize({ width, height });
    await page.waitForFunction((expectedWidth) => window.innerWidth === expectedWidth, width);
    await page.evaluate((kind) => window.devControls.setPosture(kind), posture);
  };
}
