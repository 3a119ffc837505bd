import type { Page } from '@playwright/test';

/** A state that is entered again in every window, after the view's panels, cards and overlays have been closed. */
export interface ScreenshotVariant {
  /** The file name without its extension. */
  name: string;
  show?(page: Page): Promise<void>;
}

/** One page load, which is then resized and folded. */
export interface ScreenshotDefinition {
  /** The test's title, and the file name without its extension when there are no variants. */
  name: string;
  /** The scenario whose colony is opened, paused. */
  scenario?: string;
  /** Scenarios that only fill the colony list. At least two, because the preview opens a single one. */
  listedScenarios?: string[];
  /** Brings the app into the state to capture. Runs once, in a phone's window. */
  prepare?(page: Page): Promise<void>;
  /** Resizing the scene takes seconds under software rendering, so states of one scene share each resize. */
  variants?: ScreenshotVariant[];
}

/** Presses the first button with each name, in order. tap() would scroll the window towards a sheet that is still opening. */
export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name, exact: true }).first().dispatchEvent('click');
}
