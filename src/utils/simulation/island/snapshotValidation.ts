import type { IslandSnapshot } from '../../../types/islandSnapshot';
import type { Terrain } from '../../../types/terrain';
import { OUTDOOR_HABITS } from './outdoorHabits';
import { BIOMES } from './terrain/terrainGrid';

const TRAIL_KINDS = ['tube', 'link', 'food', 'raid'];
const PREDATOR_KINDS = ['spider', 'antlion', 'bird'];

function areFinite(values: readonly unknown[]): boolean {
  return values.every(Number.isFinite);
}

function areCounts(values: readonly number[]): boolean {
  return values.every((value) => Number.isInteger(value) && value >= 0);
}

function assertEvery<Item>(label: string, items: readonly Item[], isValid: (item: Item) => boolean): void {
  const index = items.findIndex((item) => !isValid(item));
  if (index >= 0) throw new Error(`Island snapshot has an invalid ${label} at index ${index}`);
}

/** Throws if any record but an ant row holds a bad value. Ant rows are checked while they are restored. */
export function validateIslandSnapshot({ nests, trails, state }: IslandSnapshot, terrain: Terrain): void {
  const cellCount = terrain.gridSize * terrain.gridSize;
  const isCellIndex = (cellIndex: number): boolean =>
    Number.isInteger(cellIndex) && cellIndex >= 0 && cellIndex < cellCount;
  const layers = [terrain.coast, terrain.freshWater, terrain.elevation, terrain.moisture, terrain.cliff];
  assertEvery(
    'terrain layer',
    [...layers, ...BIOMES.map((biome) => terrain[biome])],
    (layer) => layer.length === cellCount,
  );

  if (trails[0]?.kind !== 'tube') throw new Error('Island snapshot does not start with the tube');
  if (!(state.rivalSpeciesId in OUTDOOR_HABITS)) throw new Error(`Unknown rival species ${state.rivalSpeciesId}`);
  const counters = [
    state.nextEntityId,
    state.nextAntId,
    state.searcherCount,
    state.lastFlightYear,
    ...Object.values(state.today),
  ];
  if (!areCounts(counters)) throw new Error('Island snapshot has an invalid counter');

  assertEvery(
    'nest',
    nests,
    (nest) =>
      areCounts([
        nest.id,
        nest.factionId,
        nest.countedWorkers,
        nest.travelerCount,
        nest.localQuota,
        nest.eggs,
        nest.larvae,
        nest.pupae,
      ]) &&
      areFinite([nest.x, nest.y, nest.seed, nest.foundedTick, nest.foodG, nest.territoryRadiusM, nest.territoryM2]) &&
      (nest.kind === 'outdoor' || nest.kind === 'rival') &&
      BIOMES.includes(nest.biome) &&
      nest.speciesId in OUTDOOR_HABITS,
  );
  assertEvery(
    'trail',
    trails,
    ({ id, kind, fromNestId, strength, path }) =>
      TRAIL_KINDS.includes(kind) &&
      areFinite([id, fromNestId, strength]) &&
      path.length >= 4 &&
      path.length % 2 === 0 &&
      areFinite(path),
  );
  assertEvery('food source', state.foodSources, ({ x, y, amountG, expiryTick }) =>
    areFinite([x, y, amountG, expiryTick]),
  );
  assertEvery('fight', state.fights, ({ x, y, endTick, nestIds, trailIds }) =>
    areFinite([x, y, endTick, ...nestIds, ...trailIds]),
  );
  assertEvery(
    'predator',
    state.predators,
    ({ kind, toX, toY, startTick, endTick }) =>
      PREDATOR_KINDS.includes(kind) && areFinite([toX, toY, startTick, endTick]),
  );
  assertEvery(
    'burning cell',
    state.burningCells,
    (cell) => isCellIndex(cell.cellIndex) && areFinite([cell.endTick, cell.vigor]),
  );
  assertEvery('burn scar', state.burnScars, (scar) => isCellIndex(scar[0]) && Number.isFinite(scar[1]));
  assertEvery(
    'flood',
    state.floods,
    (flood) => flood.cellIndices.every(isCellIndex) && Number.isFinite(flood.startTick),
  );
}
