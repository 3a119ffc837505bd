import { clamp } from '../../math';
import { FARM_HEIGHT_MM, FARM_WIDTH_MM } from '../../simulation/farm/farmGeometry';

/** Records where drawn ants stand or are about to stand, so that no two are drawn on top of each other. */
export interface StandingGrid {
  cellSizeMm: number;
  columnCount: number;
  rowCount: number;
  isCellTaken: Uint8Array;
}

export const NO_CELL = -1;

const CELLS_PER_ANT_LENGTH = 4;
/** The neighboring cells that must be free. Most ants stand level, so they need more width than height. */
const COLUMN_REACH = 3;
const ROW_REACH = 1;

export function createStandingGrid(antLengthMm: number): StandingGrid {
  const cellSizeMm = antLengthMm / CELLS_PER_ANT_LENGTH;
  const columnCount = Math.ceil(FARM_WIDTH_MM / cellSizeMm);
  const rowCount = Math.ceil(FARM_HEIGHT_MM / cellSizeMm);
  return { cellSizeMm, columnCount, rowCount, isCellTaken: new Uint8Array(columnCount * rowCount) };
}

/** Takes the cell at (x, y) and returns its index, or returns NO_CELL if a nearby cell is taken. */
export function claimCell(
  { cellSizeMm, columnCount, rowCount, isCellTaken }: StandingGrid,
  x: number,
  y: number,
): number {
  const column = clamp((x / cellSizeMm) | 0, COLUMN_REACH, columnCount - 1 - COLUMN_REACH);
  const row = clamp((y / cellSizeMm) | 0, ROW_REACH, rowCount - 1 - ROW_REACH);
  const cellIndex = row * columnCount + column;
  for (let rowOffset = -ROW_REACH; rowOffset <= ROW_REACH; rowOffset++) {
    const centerIndex = cellIndex + rowOffset * columnCount;
    for (let index = centerIndex - COLUMN_REACH; index <= centerIndex + COLUMN_REACH; index++) {
      if (isCellTaken[index] === 1) return NO_CELL;
    }
  }
  isCellTaken[cellIndex] = 1;
  return cellIndex;
}

export function releaseCell({ isCellTaken }: StandingGrid, cellIndex: number): void {
  if (cellIndex !== NO_CELL) isCellTaken[cellIndex] = 0;
}
