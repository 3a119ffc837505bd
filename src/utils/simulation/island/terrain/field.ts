import type { IslandPoint } from '../../../../types/terrain';
import { forEachCellNear, getCellPositionM, getCellSizeM, sampleLayer } from './terrainGrid';

/** A computation that yields between slices of its work, so that the caller can spread it over frames. */
export type SlicedTask<Result> = Generator<void, Result, void>;

export interface Field {
  gridSize: number;
  values: Float32Array;
}

export interface Disc extends IslandPoint {
  radiusM: number;
}

export type CellFunction = (x: number, y: number, cellIndex: number) => number;

/** Sized so that the most expensive cell function takes a few milliseconds per slice on Hermes. */
const CELLS_PER_SLICE = 256;

export function createField(gridSize: number, initialValue = 0): Field {
  return { gridSize, values: new Float32Array(gridSize * gridSize).fill(initialValue) };
}

export function sampleField(field: Field, x: number, y: number): number {
  return sampleLayer(field, field.values, x, y);
}

/** Calls visitRow with each row index in increasing order. */
export function* visitRows(gridSize: number, visitRow: (row: number) => void): SlicedTask<void> {
  const rowsPerSlice = Math.ceil(CELLS_PER_SLICE / gridSize);
  for (let row = 0; row < gridSize; row++) {
    visitRow(row);
    if ((row + 1) % rowsPerSlice === 0) yield;
  }
}

function fillCells(gridSize: number, target: Float32Array | Uint8Array, getValue: CellFunction): SlicedTask<void> {
  const grid = { gridSize };
  const cellSizeM = getCellSizeM(grid);
  const firstX = getCellPositionM(grid, 0);
  return visitRows(gridSize, (row) => {
    const y = getCellPositionM(grid, row);
    for (let column = 0, index = row * gridSize; column < gridSize; column++, index++) {
      target[index] = getValue(firstX + column * cellSizeM, y, index);
    }
  });
}

export function* computeField(gridSize: number, getValue: CellFunction): SlicedTask<Field> {
  const field = createField(gridSize);
  yield* fillCells(gridSize, field.values, getValue);
  return field;
}

/** getByte must return a value from 0 to 255; its fraction is dropped. */
export function* computeLayer(gridSize: number, getByte: CellFunction): SlicedTask<Uint8Array> {
  const layer = new Uint8Array(gridSize * gridSize);
  yield* fillCells(gridSize, layer, getByte);
  return layer;
}

/** Applies a box blur of about radiusM along each axis twice, which approximates a Gaussian blur. */
export function* blurField(field: Field, radiusM: number): SlicedTask<Field> {
  const radius = Math.max(1, Math.round(radiusM / getCellSizeM(field)));
  let result = field;
  for (let pass = 0; pass < 4; pass++) result = yield* blurRowsTransposed(result, radius);
  return result;
}

function* blurRowsTransposed({ gridSize, values }: Field, radius: number): SlicedTask<Field> {
  const result = createField(gridSize);
  const blurred = result.values;
  const lastColumn = gridSize - 1;
  const width = 2 * radius + 1;
  yield* visitRows(gridSize, (row) => {
    const start = row * gridSize;
    let sum = values[start] * radius;
    for (let column = 0; column <= radius; column++) sum += values[start + column];
    for (let column = 0; column < gridSize; column++) {
      blurred[column * gridSize + row] = sum / width;
      const entering = column + radius < lastColumn ? column + radius + 1 : lastColumn;
      sum += values[start + entering] - values[start + (column > radius ? column - radius : 0)];
    }
  });
  return result;
}

/** Returns the signed distance to the union of discs, positive inside. It is -reachM further than reachM away. */
export function* computeDiscField(gridSize: number, discs: readonly Disc[], reachM: number): SlicedTask<Field> {
  const field = createField(gridSize, -reachM);
  for (const disc of discs) {
    stampDisc(field, disc, reachM);
    yield;
  }
  return field;
}

function stampDisc(field: Field, disc: Disc, reachM: number): void {
  const { values } = field;
  forEachCellNear(field, disc, disc.radiusM + reachM, (cellIndex, distanceM) => {
    if (disc.radiusM - distanceM > values[cellIndex]) values[cellIndex] = disc.radiusM - distanceM;
  });
}

/** A maximum whose crease is rounded over a width of radius. */
export function getSmoothMaximum(first: number, second: number, radius: number): number {
  const larger = first > second ? first : second;
  const overlap = radius - (first > second ? first - second : second - first);
  return overlap > 0 ? larger + (overlap * overlap) / (4 * radius) : larger;
}
