import { type ScreenshotDefinition, pressButtons } from './screenshotDefinition';

const listedScenarios = ['corrupt-save', 'island', 'growing'];

export const START_SCREENSHOTS: ScreenshotDefinition[] = [
  { name: 'colony-list-empty' },
  {
    name: 'colony-list',
    listedScenarios,
    // The second thumbnail is the last to be drawn.
    prepare: (page) => page.locator('img[src^="data:image/jpeg"]').nth(1).waitFor({ state: 'attached' }),
  },
  { name: 'colony-menu', listedScenarios, prepare: (page) => pressButtons(page, /^Options for/) },
  { name: 'colony-rename', listedScenarios, prepare: (page) => pressButtons(page, /^Options for/, /^Rename/) },
  { name: 'colony-delete', listedScenarios, prepare: (page) => pressButtons(page, /^Delete /) },
  {
    name: 'new-colony',
    async prepare(page) {
      await pressButtons(page, 'New colony');
      await page.getByRole('textbox', { name: 'Name' }).fill('Clover Hill');
      await page.getByRole('radio', { name: 'Wood ant' }).tap();
    },
  },
  {
    name: 'new-colony-errors',
    async prepare(page) {
      await pressButtons(page, 'New colony');
      await page.getByRole('textbox', { name: 'Island seed' }).fill('4.2');
      await pressButtons(page, 'Release the queen');
    },
  },
  { name: 'settings', prepare: (page) => pressButtons(page, 'Settings') },
  { name: 'about', prepare: (page) => pressButtons(page, 'Settings', /^About Queenright/) },
];
