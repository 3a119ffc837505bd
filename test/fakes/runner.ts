import { createFakeAppState } from '../../dev/fakes/appState';
import { createFakeClock } from '../../dev/fakes/clock';
import { createTestColony } from '../../dev/testColonies';
import { createSimulationRunner } from '../../src/utils/runner/simulationRunner';
import { generateTerrainPreview } from '../../src/utils/simulation/island/terrain/generateTerrain';

const COARSE_TERRAIN = generateTerrainPreview('7');

/** Returns a newly released colony that already has a terrain, so that a runner requests no frames to generate one. */
export function createReleasedColony(overrides = {}) {
  const colony = createTestColony({ id: 'colony', name: 'Test', speciesId: 'harvester', seed: '7' });
  return Object.assign(colony, { terrain: COARSE_TERRAIN }, overrides);
}

export function createRunnerServices() {
  return {
    clock: createFakeClock(),
    appState: createFakeAppState(),
    saveStore: { saveColony: jest.fn(async () => {}) },
  };
}

export function startTestRunner(colony = createReleasedColony()) {
  const services = createRunnerServices();
  const onMomentReached = jest.fn();
  return { ...services, colony, onMomentReached, runner: createSimulationRunner(colony, services, onMomentReached) };
}
