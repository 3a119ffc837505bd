import type { ScreenshotDefinition } from './screenshotDefinition';

const definitions: ScreenshotDefinition[] = [
  {
    name: 'radio',
    scenario: 'growing',
    async prepare(page) {
      await page.getByRole('button', { name: 'Radio', exact: true }).tap();
      await page.getByRole('button', { name: 'Next track' }).tap();
    },
  },
];

export default definitions;
