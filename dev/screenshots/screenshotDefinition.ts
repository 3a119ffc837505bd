import type { Page } from '@playwright/test';

export interface ScreenshotDefinition {
  /** The file name without its extension. */
  name: string;
  /** One scenario is opened, paused; several, separated by commas, only fill the colony list. */
  scenario?: string;
  /** Brings the app into the state to capture. */
  prepare?(page: Page): Promise<void>;
}
