import { type ScreenshotDefinition, pressButtons } from './screenshotDefinition';

export const FIELD_GUIDE_SCREENSHOTS: ScreenshotDefinition[] = [
  { name: 'guide-contents', prepare: (page) => pressButtons(page, 'Field guide') },
  { name: 'guide-species', prepare: (page) => pressButtons(page, 'Field guide', 'Wood ant') },
  { name: 'guide-calibration', prepare: (page) => pressButtons(page, 'Field guide', 'Wood ant', 'Calibrate') },
  { name: 'guide-chapter', prepare: (page) => pressButtons(page, 'Field guide', 'From egg to worker') },
  { name: 'guide-anatomy', prepare: (page) => pressButtons(page, 'Field guide', 'The parts of an ant', 'Next part') },
];
