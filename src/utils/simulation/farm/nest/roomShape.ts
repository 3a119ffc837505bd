import type { FarmNest, Room } from '../../../../types/farmNest';
import { clamp, lerp } from '../../../math';
import { hashToFloat, sampleValueNoise } from '../../random/hash';

export const ROOM_GROWTH_STEP_COUNT = 16;
/** From this step on, ants use the room while it is still being widened. */
export const USABLE_GROWTH_STEP = 8;
export const OUTLINE_SEGMENT_COUNT = 24;

const INITIAL_WIDTH_RATIO = 0.3;
const INITIAL_HEIGHT_RATIO = 0.6;
/** How far the floor curves up at each end, as a fraction of the height. */
const FLOOR_CURL_RATIO = 0.26;

/** Derives the room's current size and outline from its growthStep. */
export function updateRoomOutline(nest: FarmNest, room: Room): void {
  if (room.growthStep === 0) return;
  const growth = room.growthStep / ROOM_GROWTH_STEP_COUNT;
  const { roomSquareness } = nest.architecture;
  const seed = nest.shapeSeed + 100 + room.id * 2;
  const skew = (hashToFloat(seed, 1) - 0.5) * 0.6 * (1 - roomSquareness);
  room.widthMm = room.plannedWidthMm * lerp(INITIAL_WIDTH_RATIO, 1, growth);
  room.heightMm = room.plannedHeightMm * lerp(INITIAL_HEIGHT_RATIO, 1, growth);

  for (let index = 0; index <= OUTLINE_SEGMENT_COUNT; index++) {
    const offset = (2 * index) / OUTLINE_SEGMENT_COUNT - 1;
    const x = room.x + (offset * room.widthMm) / 2;
    const squared = offset * offset;
    const sixthPower = squared * squared * squared;
    const floorY = room.floorY - room.heightMm * FLOOR_CURL_RATIO * sixthPower + sampleValueNoise(x / 15, seed) * 0.5;
    const vault = Math.sqrt(Math.max(0, 1 - lerp(squared, sixthPower, roomSquareness)));
    const roughnessMm = sampleValueNoise(x / 12, seed + 1) * Math.min(2.5, room.plannedHeightMm * 0.1);
    room.floorYs[index] = floorY;
    room.ceilingYs[index] = floorY - vault * (1 + offset * skew) * (room.heightMm + roughnessMm);
  }
}

function sampleOutline(room: Room, ys: readonly number[], x: number): number {
  if (ys.length === 0) return room.floorY;
  const position = clamp((x - room.x) / room.widthMm + 0.5, 0, 1) * OUTLINE_SEGMENT_COUNT;
  const index = Math.min(position | 0, OUTLINE_SEGMENT_COUNT - 1);
  return lerp(ys[index], ys[index + 1], position - index);
}

export function getRoomFloorY(room: Room, x: number): number {
  return sampleOutline(room, room.floorYs, x);
}

export function getRoomCeilingY(room: Room, x: number): number {
  return sampleOutline(room, room.ceilingYs, x);
}

export function getRoomArea(room: Room): number {
  let heightSum = 0;
  for (let index = 0; index < room.floorYs.length; index++) heightSum += room.floorYs[index] - room.ceilingYs[index];
  return (heightSum * room.widthMm) / OUTLINE_SEGMENT_COUNT;
}
