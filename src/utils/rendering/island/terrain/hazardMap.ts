import type { Island } from '../../../../types/island';
import { clamp, lerp, smoothstep } from '../../../math';
import { REGROWTH_TICKS } from '../../../simulation/island/hazards';
import { getCellIndex, MAX_BYTE } from '../../../simulation/island/terrain/terrainGrid';
import { getDay } from '../../../simulation/time/calendar';

const CHANNEL_COUNT = 4;
const [SCAR_CHANNEL, FLAME_CHANNEL, FLOOD_CHANNEL] = [0, 1, 2];
/** An opaque black pixel on a little-endian processor. */
const EMPTY_PIXEL = 0xff000000;
/** The lowest values of an affected cell, which keep its outline distinct from the cells around it. */
const MIN_SCAR_LEVEL = 0.3;

const MIN_FLOOD_LEVEL = 0.55;
/** A cell flares as it ignites and then smolders, which makes a front. */
const SMOLDERING_FLAME_LEVEL = 0.16;

type Hazards = Pick<Island, 'terrain' | 'burnScars' | 'burningCells' | 'floods'>;

function getScarRegrowth(igniteTick: number, tick: number): number {
  return clamp((tick - igniteTick) / REGROWTH_TICKS, 0, 1);
}

/** Returns 0 for ground that has just burned, and 1 for ground that has regrown or never burned. */
export function getRegrowth({ terrain, burnScars }: Hazards, x: number, y: number, tick: number): number {
  const igniteTick = burnScars.get(getCellIndex(terrain, x, y));
  return igniteTick === undefined ? 1 : getScarRegrowth(igniteTick, tick);
}

/** Changes with each fire or flood, and daily while scars regrow. */
export function getHazardKey(island: Island, tick: number): string {
  return `${island.revisions.ground} ${island.burnScars.size > 0 ? getDay(tick) : ''}`;
}

/** Returns RGBA bytes on the terrain's grid: burn scar, flame and flood depth. Only affected cells are visited. */
export function computeHazardBytes({ terrain, burnScars, burningCells, floods }: Hazards, tick: number): Uint8Array {
  const bytes = new Uint8Array(new Uint32Array(terrain.gridSize * terrain.gridSize).fill(EMPTY_PIXEL).buffer);
  burnScars.forEach((igniteTick, cellIndex) => {
    bytes[cellIndex * CHANNEL_COUNT + SCAR_CHANNEL] =
      lerp(1, MIN_SCAR_LEVEL, getScarRegrowth(igniteTick, tick)) * MAX_BYTE;
  });
  for (const { cellIndex, igniteTick, endTick } of burningCells) {
    const burnedRatio = clamp((tick - igniteTick) / (endTick - igniteTick), 0, 1);
    bytes[cellIndex * CHANNEL_COUNT + FLAME_CHANNEL] =
      lerp(1, SMOLDERING_FLAME_LEVEL, smoothstep(0.1, 0.7, burnedRatio)) * MAX_BYTE;
  }
  for (const { cellIndices, initialCellCount } of floods) {
    cellIndices.forEach((cellIndex, rank) => {
      const level = lerp(MIN_FLOOD_LEVEL, 1, (cellIndices.length - rank) / initialCellCount);
      bytes[cellIndex * CHANNEL_COUNT + FLOOD_CHANNEL] = level * MAX_BYTE;
    });
  }
  return bytes;
}
