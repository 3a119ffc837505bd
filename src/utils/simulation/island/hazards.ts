import type { Island, IslandAnt, Trail } from '../../../types/island';
import type { IslandBounds, IslandPoint } from '../../../types/terrain';
import { DAYS_PER_YEAR, TICKS_PER_DAY } from '../time/calendar';
import { delayAnt, getAntPoint } from './antMovement';
import { isExposed, killAnt } from './ants';
import { isNearBounds } from './geometry';
import { getCellCenter, getCellIndex, getCellSizeM } from './terrain/terrainGrid';

/** Scorched ground is fully green again after this long. */
export const REGROWTH_TICKS = DAYS_PER_YEAR * TICKS_PER_DAY;

/** Each trail and ant is checked against fire and water once in this many ticks. */
const CHECK_INTERVAL_TICKS = 10;
/** An ant stops when fire or water lies this many ticks ahead of her. */
const LOOK_AHEAD_TICKS = 25;
const LOOK_AHEAD_STEP_TICKS = 5;

const scratchPoint: IslandPoint = { x: 0, y: 0 };

/** Returns 0 for a cell that has just burnt and 1 for one with its full vegetation. */
export function getRegrowthRatio(island: Island, cellIndex: number, tick: number): number {
  const igniteTick = island.burnScars.get(cellIndex);
  return igniteTick === undefined ? 1 : Math.min((tick - igniteTick) / REGROWTH_TICKS, 1);
}

function hasHazards(island: Island): boolean {
  return island.burningCells.length > 0 || island.floods.length > 0;
}

export function isHazardAt(island: Island, x: number, y: number): boolean {
  return hasHazards(island) && island.hazardCounts[getCellIndex(island.terrain, x, y)] > 0;
}

/** Returns a rectangle that contains every burning or flooded cell, so that most ants and trails need no cell look-up. */
function measureHazardBounds({ terrain, burningCells, floods }: Island): IslandBounds {
  const cellSizeM = getCellSizeM(terrain);
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  function includeSquare({ x, y }: IslandPoint, halfSizeM: number): void {
    if (x - halfSizeM < bounds.minX) bounds.minX = x - halfSizeM;
    if (x + halfSizeM > bounds.maxX) bounds.maxX = x + halfSizeM;
    if (y - halfSizeM < bounds.minY) bounds.minY = y - halfSizeM;
    if (y + halfSizeM > bounds.maxY) bounds.maxY = y + halfSizeM;
  }
  burningCells.forEach(({ cellIndex }) => includeSquare(getCellCenter(terrain, cellIndex), cellSizeM));
  floods.forEach((flood) => includeSquare(flood, flood.radiusM + cellSizeM));
  return bounds;
}

function isTrailCrossed(island: Island, { kind, path }: Trail, hazardBounds: IslandBounds): boolean {
  const { minX, minY, maxX, maxY } = path.bounds;
  const isNearHazard =
    maxX >= hazardBounds.minX && minX <= hazardBounds.maxX && maxY >= hazardBounds.minY && minY <= hazardBounds.maxY;
  return kind !== 'tube' && isNearHazard && path.points.some((point) => isHazardAt(island, point.x, point.y));
}

/** Samples several points, because a path can clip just the corner of a flooded or burning cell. */
function isHazardAhead(island: Island, ant: IslandAnt, tick: number): boolean {
  for (let aheadTicks = LOOK_AHEAD_TICKS; aheadTicks > 0; aheadTicks -= LOOK_AHEAD_STEP_TICKS) {
    getAntPoint(ant, tick + aheadTicks, scratchPoint);
    if (isHazardAt(island, scratchPoint.x, scratchPoint.y)) return true;
  }
  return false;
}

/** Marks the blocked trails, kills the exposed ants in fire or water, and stops those who would walk into it. */
export function applyHazards(island: Island, tick: number): void {
  const { trails, ants } = island;
  const firstIndex = tick % CHECK_INTERVAL_TICKS;
  const hazardBounds = hasHazards(island) ? measureHazardBounds(island) : null;
  for (let index = firstIndex; index < trails.length; index += CHECK_INTERVAL_TICKS) {
    trails[index].isBlocked = hazardBounds !== null && isTrailCrossed(island, trails[index], hazardBounds);
  }
  if (hazardBounds === null) return;

  // A removal moves the last ant to another index, so one of her checks can come late; LOOK_AHEAD_TICKS allows for it.
  for (let index = firstIndex; index < ants.length; index += CHECK_INTERVAL_TICKS) {
    const ant = ants[index];
    const { trail, fromX, fromY, toX, toY } = ant;
    const isAtRisk = trail
      ? trail.isBlocked
      : (isNearBounds(hazardBounds, toX, toY, 0) && isHazardAt(island, toX, toY)) ||
        (isNearBounds(hazardBounds, fromX, fromY, 0) && isHazardAt(island, fromX, fromY));
    if (!isAtRisk) continue;
    getAntPoint(ant, tick, scratchPoint);
    const isInHazard = isHazardAt(island, scratchPoint.x, scratchPoint.y);
    if (isInHazard && isExposed(ant, tick)) {
      killAnt(island, ant, 'deathsWeather');
      if (island.fireReport && island.burnScars.has(getCellIndex(island.terrain, scratchPoint.x, scratchPoint.y))) {
        island.fireReport.antsKilled++;
      }
      continue;
    }
    const isAboutToMove = ant.startTick < tick + LOOK_AHEAD_TICKS;
    if (isAboutToMove && (isInHazard || isHazardAhead(island, ant, tick))) delayAnt(ant, tick, CHECK_INTERVAL_TICKS);
  }
}
