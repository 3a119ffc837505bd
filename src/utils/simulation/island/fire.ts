import type { Colony } from '../../../types/colony';
import type { BurningCell, Island } from '../../../types/island';
import type { WeatherEvent } from '../../../types/records';
import type { Biome, IslandPoint } from '../../../types/terrain';
import { formatCount, formatQuantity } from '../../format/formatCount';
import { clamp } from '../../math';
import { nextChance, nextInRange, pickItem } from '../random/randomStream';
import { addFieldNote, addWeatherEvent } from '../records/colonyRecords';
import { getPointDistance, roundToMillimeter } from './geometry';
import { getGroundMoisturePct } from './groundMoisture';
import { getRegrowthRatio, REGROWTH_TICKS } from './hazards';
import { toIslandLocation } from './islandNotes';
import { getBuildingClearanceM } from './terrain/landmarks';
import { getCellBiome, getCellCenter, getCellIndex, getCellSizeM, isDryCell } from './terrain/terrainGrid';
import { getIslandWeather } from './weather';

const IGNITION_MOISTURE_PCT = 30;
export const FIRE_STEP_TICKS = 10;

/** Fire spreads at its full rate below the first moisture and not at all above the second. */
const SPREAD_MOISTURE_PCT = { full: 15, none: 45 };
const SPREAD_PROBABILITY = 0.6;
const BURN_TICKS = { min: 70, max: 190 };
const VIGOR_LOSS_PER_CELL = { min: 0.015, max: 0.09 };
/** These bound the cost of a step and the size of a save. */
const MAX_BURNING_CELL_COUNT = 240;
const MAX_SCAR_COUNT = 4000;
const BUILDING_FIREBREAK_M = 2;

const BIOME_FUEL: Record<Biome, number> = { heath: 1, woodland: 0.9, meadow: 0.7, wetland: 0.4, dunes: 0.22 };
const NEIGHBOR_STEPS = [-1, 0, 1]
  .flatMap((rowStep) => [-1, 0, 1].map((columnStep) => ({ rowStep, columnStep })))
  .filter(({ rowStep, columnStep }) => rowStep !== 0 || columnStep !== 0);

function getFuel(island: Island, cellIndex: number, tick: number): number {
  const regrowth = getRegrowthRatio(island, cellIndex, tick);
  return BIOME_FUEL[getCellBiome(island.terrain, cellIndex)] * regrowth * regrowth;
}

function canBurn(island: Island, cellIndex: number): boolean {
  if (island.hazardCounts[cellIndex] > 0 || !isDryCell(island.terrain, cellIndex)) return false;
  const { x, y } = getCellCenter(island.terrain, cellIndex);
  return getBuildingClearanceM(island.terrain.landmarks, x, y) > BUILDING_FIREBREAK_M;
}

function igniteCell(island: Island, cellIndex: number, vigor: number, tick: number): void {
  const burnTicks = BURN_TICKS.min + Math.round((BURN_TICKS.max - BURN_TICKS.min) * getFuel(island, cellIndex, tick));
  island.burningCells.push({ cellIndex, igniteTick: tick, endTick: tick + burnTicks, vigor });
  island.hazardCounts[cellIndex]++;
  // Deleting first keeps the map in order of ignition.
  island.burnScars.delete(cellIndex);
  island.burnScars.set(cellIndex, tick);
  if (island.fireReport) island.fireReport.cellCount++;
  island.revisions.ground++;
}

/** Starts a fire at point if the ground there is dry enough, and returns whether it did. */
export function tryIgnite(colony: Colony, island: Island, point: IslandPoint, source: WeatherEvent['source']): boolean {
  const cellIndex = getCellIndex(island.terrain, point.x, point.y);
  if (!canBurn(island, cellIndex)) return false;
  if (getGroundMoisturePct(colony, island, point.x, point.y) >= IGNITION_MOISTURE_PCT) return false;
  island.fireReport ??= { x: point.x, y: point.y, source, cellCount: 0, antsKilled: 0 };
  igniteCell(island, cellIndex, 1, colony.tick);
  return true;
}

function spreadFromCell(colony: Colony, island: Island, cell: BurningCell, moistureOffsetPct: number): void {
  const { terrain, weatherRandom } = island;
  const { rowStep, columnStep } = pickItem(weatherRandom, NEIGHBOR_STEPS);
  const cellIndex = cell.cellIndex + rowStep * terrain.gridSize + columnStep;
  if (!nextChance(weatherRandom, SPREAD_PROBABILITY * Math.min(1, cell.vigor * 3)) || !canBurn(island, cellIndex))
    return;
  const { x, y } = getCellCenter(terrain, cellIndex);
  const moisturePct = getGroundMoisturePct(colony, island, x, y, moistureOffsetPct);
  const { full, none } = SPREAD_MOISTURE_PCT;
  const dryness = clamp((none - moisturePct) / (none - full), 0, 1);
  if (!nextChance(weatherRandom, dryness * getFuel(island, cellIndex, colony.tick))) return;
  const vigor = cell.vigor - nextInRange(weatherRandom, VIGOR_LOSS_PER_CELL.min, VIGOR_LOSS_PER_CELL.max);
  igniteCell(island, cellIndex, vigor, colony.tick);
}

function extinguishCells(island: Island, isExtinguished: (cell: BurningCell) => boolean): number {
  const previousCount = island.burningCells.length;
  island.burningCells = island.burningCells.filter((cell) => {
    if (!isExtinguished(cell)) return true;
    island.hazardCounts[cell.cellIndex]--;
    island.revisions.ground++;
    return false;
  });
  return previousCount - island.burningCells.length;
}

/** Puts out the fire within radiusM of center, and returns whether any was burning there. */
export function extinguishFire(island: Island, center: IslandPoint, radiusM: number): boolean {
  return (
    extinguishCells(
      island,
      (cell) => getPointDistance(getCellCenter(island.terrain, cell.cellIndex), center) <= radiusM,
    ) > 0
  );
}

function reportFire(colony: Colony, island: Island): void {
  if (!island.fireReport) return;
  const { x, y, source, cellCount, antsKilled } = island.fireReport;
  island.fireReport = null;
  const cellSizeM = getCellSizeM(island.terrain);
  const areaM2 = cellCount * cellSizeM * cellSizeM;
  const radiusM = roundToMillimeter(Math.sqrt(areaM2 / Math.PI));
  const toll = antsKilled > 0 ? `killed ${formatQuantity(antsKilled, 'ant')}` : 'killed no ants';
  addFieldNote(colony, {
    scope: 'outdoor',
    category: 'weather',
    text: `The fire is out. It scorched ${formatCount(areaM2)} m² and ${toll}.`,
    location: toIslandLocation({ x, y }),
    weatherEventId: addWeatherEvent(colony, { kind: 'fire', source, x, y, radiusM, antsKilled }),
  });
}

/** Runs every FIRE_STEP_TICKS: cells burn out, each remaining one may ignite a neighbour, and scars regrow. */
export function advanceFire(colony: Colony, island: Island): void {
  for (const [cellIndex, igniteTick] of island.burnScars) {
    if (colony.tick - igniteTick < REGROWTH_TICKS && island.burnScars.size <= MAX_SCAR_COUNT) break;
    island.burnScars.delete(cellIndex);
    island.revisions.ground++;
  }
  if (!island.fireReport) return;
  extinguishCells(island, (cell) => cell.endTick <= colony.tick);
  const { moistureOffsetPct } = getIslandWeather(colony);
  for (const cell of [...island.burningCells]) {
    if (island.burningCells.length >= MAX_BURNING_CELL_COUNT) break;
    spreadFromCell(colony, island, cell, moistureOffsetPct);
  }
  if (island.burningCells.length === 0) reportFire(colony, island);
}
