import type { Biome, IslandPoint, Terrain } from '../../../../types/terrain';

export const TERRAIN_SPAN_M = 320;
export const COAST_RANGE_M = 32;
export const FRESH_WATER_RANGE_M = 8;
export const ELEVATION_STEP_M = 0.1;
export const MAX_BYTE = 255;

export const BIOMES: readonly Biome[] = ['woodland', 'meadow', 'heath', 'dunes', 'wetland'];

export const BIOME_NAMES: Record<Biome, string> = {
  woodland: 'Woodland',
  meadow: 'Meadow',
  heath: 'Heath',
  dunes: 'Dunes',
  wetland: 'Wetland',
};

interface Grid {
  gridSize: number;
}

// A signed distance is stored as m in [-1, 1], where |distance| / range = LINEAR_WEIGHT * |m| + QUADRATIC_WEIGHT * m².
// The curve spends most of the byte's precision near the edge.
const LINEAR_WEIGHT = 0.15;
const QUADRATIC_WEIGHT = 0.85;

/** Returns the byte for a signed distance, which saturates at rangeM. */
export function encodeDistance(distanceM: number, rangeM: number): number {
  const ratio = (distanceM < 0 ? -distanceM : distanceM) / rangeM;
  if (ratio >= 1) return distanceM < 0 ? 0 : MAX_BYTE;
  const root = Math.sqrt(LINEAR_WEIGHT * LINEAR_WEIGHT + 4 * QUADRATIC_WEIGHT * ratio);
  const magnitude = (root - LINEAR_WEIGHT) / (2 * QUADRATIC_WEIGHT);
  return ((1 + (distanceM < 0 ? -magnitude : magnitude)) * (MAX_BYTE / 2) + 0.5) | 0;
}

function decodeDistance(byte: number, rangeM: number): number {
  const signed = (byte / MAX_BYTE) * 2 - 1;
  return signed * (LINEAR_WEIGHT + QUADRATIC_WEIGHT * (signed < 0 ? -signed : signed)) * rangeM;
}

export function getCellSizeM(grid: Grid): number {
  return TERRAIN_SPAN_M / grid.gridSize;
}

/** Returns the column of an x coordinate or the row of a y coordinate, clamped to the grid. */
function getCellCoordinate(grid: Grid, positionM: number): number {
  const coordinate = (positionM / TERRAIN_SPAN_M + 0.5) * grid.gridSize;
  return coordinate < 0 ? 0 : coordinate >= grid.gridSize ? grid.gridSize - 1 : coordinate | 0;
}

/** Returns the x coordinate of a column's centre or the y coordinate of a row's centre. */
export function getCellPositionM(grid: Grid, coordinate: number): number {
  return ((coordinate + 0.5) / grid.gridSize - 0.5) * TERRAIN_SPAN_M;
}

export function getCellIndex(grid: Grid, x: number, y: number): number {
  return getCellCoordinate(grid, y) * grid.gridSize + getCellCoordinate(grid, x);
}

export function getCellCenter(grid: Grid, cellIndex: number): IslandPoint {
  const column = cellIndex % grid.gridSize;
  return { x: getCellPositionM(grid, column), y: getCellPositionM(grid, (cellIndex - column) / grid.gridSize) };
}

/** Calls visit for each cell whose centre is within radiusM of center, with that distance. */
export function forEachCellNear(
  grid: Grid,
  center: IslandPoint,
  radiusM: number,
  visit: (cellIndex: number, distanceM: number) => void,
): void {
  const firstColumn = getCellCoordinate(grid, center.x - radiusM);
  const lastColumn = getCellCoordinate(grid, center.x + radiusM);
  const lastRow = getCellCoordinate(grid, center.y + radiusM);
  const cellSizeM = getCellSizeM(grid);
  const firstOffsetX = getCellPositionM(grid, firstColumn) - center.x;
  for (let row = getCellCoordinate(grid, center.y - radiusM); row <= lastRow; row++) {
    const offsetY = getCellPositionM(grid, row) - center.y;
    for (let column = firstColumn; column <= lastColumn; column++) {
      const offsetX = firstOffsetX + (column - firstColumn) * cellSizeM;
      const distanceM = Math.sqrt(offsetX * offsetX + offsetY * offsetY);
      if (distanceM <= radiusM) visit(row * grid.gridSize + column, distanceM);
    }
  }
}

/** Samples a layer of grid bilinearly. Points beyond the grid take the value at its edge. */
export function sampleLayer(grid: Grid, layer: ArrayLike<number>, x: number, y: number): number {
  const size = grid.gridSize;
  const limit = size - 1.001;
  let u = (x / TERRAIN_SPAN_M + 0.5) * size - 0.5;
  let v = (y / TERRAIN_SPAN_M + 0.5) * size - 0.5;
  u = u < 0 ? 0 : u > limit ? limit : u;
  v = v < 0 ? 0 : v > limit ? limit : v;
  const column = u | 0;
  const row = v | 0;
  const index = row * size + column;
  const topLeft = layer[index];
  const bottomLeft = layer[index + size];
  const top = topLeft + (layer[index + 1] - topLeft) * (u - column);
  const bottom = bottomLeft + (layer[index + size + 1] - bottomLeft) * (u - column);
  return top + (bottom - top) * (v - row);
}

/** Positive on land. */
export function getCoastDistanceM(terrain: Terrain, x: number, y: number): number {
  return decodeDistance(sampleLayer(terrain, terrain.coast, x, y), COAST_RANGE_M);
}

/** Positive in a pond or the stream. */
export function getFreshWaterDistanceM(terrain: Terrain, x: number, y: number): number {
  return decodeDistance(sampleLayer(terrain, terrain.freshWater, x, y), FRESH_WATER_RANGE_M);
}

/** Returns the distance to the nearest sea, pond or stream, up to FRESH_WATER_RANGE_M. It is negative in water. */
export function getWaterClearanceM(terrain: Terrain, x: number, y: number): number {
  return Math.min(getCoastDistanceM(terrain, x, y), -getFreshWaterDistanceM(terrain, x, y));
}

export function isDryLand(terrain: Terrain, x: number, y: number): boolean {
  return getWaterClearanceM(terrain, x, y) > 0;
}

export function isDryCell(terrain: Terrain, cellIndex: number): boolean {
  return terrain.coast[cellIndex] > MAX_BYTE / 2 && terrain.freshWater[cellIndex] < MAX_BYTE / 2;
}

/** Returns the biome with the greatest weight in a cell. */
export function getCellBiome(terrain: Terrain, cellIndex: number): Biome {
  return BIOMES.reduce((best, biome) => (terrain[biome][cellIndex] > terrain[best][cellIndex] ? biome : best));
}

/** Returns null at sea. */
export function getBiomeAt(terrain: Terrain, x: number, y: number): Biome | null {
  return getCoastDistanceM(terrain, x, y) > 0 ? getCellBiome(terrain, getCellIndex(terrain, x, y)) : null;
}
