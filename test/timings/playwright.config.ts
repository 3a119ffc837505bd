import { defineConfig } from '@playwright/test';

import testConfig from '../../playwright.config';

const { webServer } = testConfig;

// React's development mode renders several times more slowly, so the timings use a production bundle.
export default defineConfig({
  ...testConfig,
  testDir: '.',
  outputDir: '../../test-results',
  webServer: { ...webServer, command: `${webServer.command} --no-dev` },
});
