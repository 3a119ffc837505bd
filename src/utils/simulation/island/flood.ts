import type { Flood, Island } from '../../../types/island';
import type { IslandPoint } from '../../../types/terrain';
import { TICKS_PER_DAY } from '../time/calendar';
import { getBuildingClearanceM } from './terrain/landmarks';
import { forEachCellNear, getCellCenter, isDryCell } from './terrain/terrainGrid';

const PEAK_TICKS = 3 * TICKS_PER_DAY;
const DRAIN_TICKS = 7 * TICKS_PER_DAY;
/** Beyond this number of floods, the oldest drains at once. */
const MAX_FLOOD_COUNT = 12;

/** Lists the lower half of the open ground within radiusM of center, lowest first. */
function listLowCells({ terrain }: Island, center: IslandPoint, radiusM: number): number[] {
  const cellCount = terrain.elevation.length;
  // Each key packs a cell's elevation above its index, so a numeric sort orders by elevation and breaks ties by index.
  const keys: number[] = [];
  forEachCellNear(terrain, center, radiusM, (cellIndex) => {
    if (!isDryCell(terrain, cellIndex)) return;
    const { x, y } = getCellCenter(terrain, cellIndex);
    if (getBuildingClearanceM(terrain.landmarks, x, y) > 0)
      keys.push(terrain.elevation[cellIndex] * cellCount + cellIndex);
  });
  keys.sort((first, second) => first - second);
  return keys.slice(0, keys.length >> 1).map((key) => key % cellCount);
}

function drainTo(island: Island, flood: Flood, cellCount: number): void {
  if (cellCount >= flood.cellIndices.length) return;
  for (const cellIndex of flood.cellIndices.splice(cellCount)) island.hazardCounts[cellIndex]--;
  island.revisions.ground++;
}

/** Floods the cells below the median elevation within radiusM of center. Returns null if there is no land to flood. */
export function addFlood(island: Island, center: IslandPoint, radiusM: number, tick: number): Flood | null {
  const cellIndices = listLowCells(island, center, radiusM);
  if (cellIndices.length === 0) return null;
  if (island.floods.length >= MAX_FLOOD_COUNT) drainTo(island, island.floods.splice(0, 1)[0], 0);
  for (const cellIndex of cellIndices) island.hazardCounts[cellIndex]++;
  const { x, y } = center;
  const flood = {
    id: island.nextEntityId++,
    x,
    y,
    radiusM,
    startTick: tick,
    cellIndices,
    initialCellCount: cellIndices.length,
  };
  island.floods.push(flood);
  island.revisions.ground++;
  return flood;
}

/** After its peak, each flood recedes from its highest cells to its lowest. */
export function drainFloods(island: Island, tick: number): void {
  if (island.floods.length === 0) return;
  for (const flood of island.floods) {
    const remainingRatio = 1 - (tick - flood.startTick - PEAK_TICKS) / DRAIN_TICKS;
    drainTo(island, flood, Math.max(0, Math.ceil(flood.initialCellCount * remainingRatio)));
  }
  island.floods = island.floods.filter((flood) => flood.cellIndices.length > 0);
}
