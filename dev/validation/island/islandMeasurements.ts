import type { Island } from '../../../src/types/island';
import type { IslandPoint, Terrain } from '../../../src/types/terrain';
import { advanceColony } from '../../../src/utils/simulation/colony/advanceColony';
import { applyCommand } from '../../../src/utils/simulation/colony/applyCommand';
import { getAntPoint } from '../../../src/utils/simulation/island/antMovement';
import { findBest, getPointDistance } from '../../../src/utils/simulation/island/geometry';
import { getTubeMouth } from '../../../src/utils/simulation/island/nests';
import { findReachableCells } from '../../../src/utils/simulation/island/routing';
import {
  getCellIndex,
  getCellSizeM,
  isDryCell,
  isDryLand,
} from '../../../src/utils/simulation/island/terrain/terrainGrid';
import { advanceDays, type OpenColony, reloadColony } from '../../testColonies';

export function countUnreachableNests(island: Island): number {
  const reachable = findReachableCells(island.terrain, getTubeMouth(island));
  return island.nests.filter(({ x, y }) => reachable[getCellIndex(island.terrain, x, y)] === 0).length;
}

export function measureDryAreaM2(terrain: Terrain): number {
  const cellCount = [...terrain.coast.keys()].filter((index) => isDryCell(terrain, index)).length;
  return cellCount * getCellSizeM(terrain) * getCellSizeM(terrain);
}

export function measureMinNestSpacingM({ nests }: Island): number {
  return Math.min(
    ...nests.flatMap((nest, index) => nests.slice(index + 1).map((other) => getPointDistance(nest, other))),
  );
}

/**
 * Watches every ant once a second for two minutes. Counts those who step into water, and those who stay within a body
 * length for 60 s while no fire or flood holds them up.
 */
export function countMovementFaults(colony: OpenColony): number {
  const { island } = colony;
  const anchors = new Map<number, IslandPoint & { tick: number }>();
  const faultyIds = new Set<number>();
  for (let second = 0; second < 120; second++) {
    advanceColony(colony, 10);
    const hasHazards = island.floods.length + island.burningCells.length > 0;
    for (const ant of island.ants) {
      const point = getAntPoint(ant, colony.tick, { x: 0, y: 0 });
      const anchor = anchors.get(ant.id);
      if (
        !anchor ||
        hasHazards ||
        ant.emergeTick > colony.tick ||
        getPointDistance(anchor, point) > ant.sizeMm / 1000
      ) {
        anchors.set(ant.id, { ...point, tick: colony.tick });
      } else if (colony.tick - anchor.tick >= 600) {
        faultyIds.add(ant.id);
      }
      if (!isDryLand(island.terrain, point.x, point.y)) faultyIds.add(ant.id);
    }
  }
  return faultyIds.size;
}

/** Exhausts the busiest food source, and returns the percentage by which its trail's traffic falls in 20 days. */
export function measureStaleTrafficDropPct(colony: OpenColony): number {
  const source = findBest(colony.island.foodSources, ({ amountG, trail }) =>
    trail && amountG > 0 ? trail.walkerCount : -Infinity,
  );
  if (!source?.trail) return NaN;
  const initialCount = source.trail.walkerCount;
  source.amountG = 0;
  advanceDays(colony, 20);
  return 100 * (1 - source.trail.walkerCount / initialCount);
}

/** Floods the ground around three nests, and returns the player's ants that drown after the first day. */
export function countLateDrownings(colony: OpenColony): number {
  const nests = colony.island.nests.filter((nest) => nest.kind === 'outdoor').slice(0, 3);
  for (const { x, y } of nests) applyCommand(colony, { type: 'triggerDownpour', x, y });
  advanceDays(colony, 1);
  const { pendingSamples, pendingWeatherEvents } = colony.records;
  pendingSamples.length = 0;
  pendingWeatherEvents.length = 0;
  advanceDays(colony, 11);
  const deathCount = pendingSamples.reduce(
    (sum, sample) => sum + (sample.scope === 'outdoor' ? sample.deathsWeather : 0),
    0,
  );
  const naturalDeathCount = pendingWeatherEvents.reduce((sum, event) => sum + event.antsKilled, 0);
  return Math.max(0, deathCount - naturalDeathCount);
}

/** Runs 60 days with weather calls, with and without a weekly reload, and counts the days whose records differ. */
export function countReloadDifferences(colony: OpenColony): number {
  const copies = [reloadColony(colony), reloadColony(colony)];
  let differenceCount = 0;
  for (let day = 0; day < 60; day++) {
    const { x, y } = colony.island.nests[day % colony.island.nests.length];
    const [direct, reloaded] = copies.map((copy) => {
      if (day % 5 === 0) applyCommand(copy, { type: day % 10 === 0 ? 'triggerLightning' : 'triggerDownpour', x, y });
      advanceDays(copy, 1);
      return JSON.stringify([copy.records.pendingSamples.splice(0), copy.records.pendingNotes.splice(0)]);
    });
    if (direct !== reloaded) differenceCount++;
    if (day % 7 === 0) copies[1] = reloadColony(copies[1]);
  }
  return differenceCount;
}
