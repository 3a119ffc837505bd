import { createFakeAppState } from '../../dev/fakes/appState';
import { createFakeClock } from '../../dev/fakes/clock';
import { createSimulationRunner } from '../../src/utils/runner/simulationRunner';
import { createColony } from '../../src/utils/simulation/colony/createColony';
import { generateTerrainPreview } from '../../src/utils/simulation/island/terrain/generateTerrain';

const COARSE_TERRAIN = generateTerrainPreview('7');

/** Returns a newly released colony that already has a terrain, so that a runner requests no frames to generate one. */
export function createReleasedColony(overrides = {}) {
  const identity = { id: 'colony', name: 'Test', createdAt: '2027-01-01T12:00:00.000Z' };
  const colony = createColony({ ...identity, speciesId: 'harvester', soilId: 'loam', seed: '7' });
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
