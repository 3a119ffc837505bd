import type { Rectangle } from '../../../types/scene';
import { clamp } from '../../math';
import { FARM_HEIGHT_MM, FARM_WIDTH_MM } from '../../simulation/farm/farmGeometry';

/** How far a change spreads through the mask's wide blur. */
export const BLUR_REACH_MM = 10;

const TILE_SIZE_MM = 30;
const COLUMN_COUNT = Math.ceil(FARM_WIDTH_MM / TILE_SIZE_MM);
const ROW_COUNT = Math.ceil(FARM_HEIGHT_MM / TILE_SIZE_MM);

function getTileIndex(positionMm: number, tileCount: number): number {
  return clamp(Math.floor(positionMm / TILE_SIZE_MM), 0, tileCount - 1);
}

/** Returns each tile of the mask that changedRectangles affect, once. */
export function listAffectedTiles(changedRectangles: Rectangle[]): Rectangle[] {
  const tiles = new Map<number, Rectangle>();
  for (const { x, y, width, height } of changedRectangles) {
    const lastColumn = getTileIndex(x + width + BLUR_REACH_MM, COLUMN_COUNT);
    const lastRow = getTileIndex(y + height + BLUR_REACH_MM, ROW_COUNT);
    for (let row = getTileIndex(y - BLUR_REACH_MM, ROW_COUNT); row <= lastRow; row++) {
      for (let column = getTileIndex(x - BLUR_REACH_MM, COLUMN_COUNT); column <= lastColumn; column++) {
        const tile = { x: column * TILE_SIZE_MM, y: row * TILE_SIZE_MM, width: TILE_SIZE_MM, height: TILE_SIZE_MM };
        tiles.set(row * COLUMN_COUNT + column, tile);
      }
    }
  }
  return [...tiles.values()];
}
