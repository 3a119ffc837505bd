import { COLONY_SCREENSHOTS } from './colony';
import { DATA_SCREENSHOTS } from './data';
import { EXPERIMENT_SCREENSHOTS } from './experiments';
import { FAILURE_SCREENSHOTS } from './failures';
import { FARM_SCREENSHOTS } from './farm';
import { FIELD_GUIDE_SCREENSHOTS } from './fieldGuide';
import { MAP_SCREENSHOTS } from './map';
import type { ScreenshotDefinition } from './screenshotDefinition';
import { START_SCREENSHOTS } from './start';

export const SCREENSHOT_DEFINITIONS: ScreenshotDefinition[] = [
  ...START_SCREENSHOTS,
  ...COLONY_SCREENSHOTS,
  ...FARM_SCREENSHOTS,
  ...FIELD_GUIDE_SCREENSHOTS,
  ...MAP_SCREENSHOTS,
  ...DATA_SCREENSHOTS,
  ...EXPERIMENT_SCREENSHOTS,
  ...FAILURE_SCREENSHOTS,
];
