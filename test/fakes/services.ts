import { randomUUID } from 'node:crypto';

import { createFakeAppState } from '../../dev/fakes/appState';
import { createFakeClock } from '../../dev/fakes/clock';
import { createFakePostureSource } from '../../dev/fakes/postureSource';
import { createCountingGraphics } from '../../dev/benchmark/countingGraphics';
import { createFakeFileWriter } from './fileWriter';
import { createFakeSaveStore } from './saveStore';
import { createFakeSettingsStorage } from './settingsStorage';
import { createFakeSoundPlayer } from './soundPlayer';

export async function createFakeServices(overrides = {}) {
  return {
    saveStore: createFakeSaveStore(),
    settingsStorage: createFakeSettingsStorage(),
    fileWriter: createFakeFileWriter(),
    shareSheet: { isAvailable: jest.fn(async () => true), shareFile: jest.fn(async () => {}) },
    postureSource: createFakePostureSource(),
    soundPlayer: createFakeSoundPlayer(),
    graphics: createCountingGraphics().graphics,
    haptics: { playHeavyImpact: jest.fn() },
    clock: createFakeClock(),
    appState: createFakeAppState(),
    isTabletDevice: false,
    createUuid: randomUUID,
    ...overrides,
  };
}
