import { createField, visitRows, type Field, type SlicedTask } from './field';
import { getCellSizeM } from './terrainGrid';

/** The nearest known zero crossing of each cell, in cell units. */
interface Crossings {
  columns: Float32Array;
  rows: Float32Array;
  squaredDistances: Float32Array;
}

/**
 * Returns the signed distance in metres to the zero contour of field, limited to rangeM. Crossings between cell centres
 * are found to sub-cell accuracy and then propagated by a forward and a backward raster sweep.
 */
export function* computeSignedDistance(field: Field, rangeM: number): SlicedTask<Field> {
  const { gridSize, values } = field;
  const cellSizeM = getCellSizeM(field);
  const range = rangeM / cellSizeM + 1;
  const crossings: Crossings = {
    columns: new Float32Array(values.length).fill(-1),
    rows: new Float32Array(values.length),
    squaredDistances: new Float32Array(values.length).fill(range * range),
  };
  yield* visitRows(gridSize - 1, (row) => findRowCrossings(field, crossings, row));
  yield* visitRows(gridSize - 2, (step) => sweepRow(gridSize, crossings, step + 1, 1));
  yield* visitRows(gridSize - 2, (step) => sweepRow(gridSize, crossings, gridSize - 2 - step, -1));

  const result = createField(gridSize);
  yield* visitRows(gridSize, (row) => {
    for (let index = row * gridSize; index < (row + 1) * gridSize; index++) {
      const distanceM =
        crossings.columns[index] < 0 ? rangeM : Math.sqrt(crossings.squaredDistances[index]) * cellSizeM;
      result.values[index] = values[index] > 0 ? distanceM : -distanceM;
    }
  });
  return result;
}

function findRowCrossings({ gridSize, values }: Field, crossings: Crossings, row: number): void {
  const setCrossing = (index: number, distance: number, crossingColumn: number, crossingRow: number): void => {
    if (distance * distance >= crossings.squaredDistances[index]) return;
    crossings.squaredDistances[index] = distance * distance;
    crossings.columns[index] = crossingColumn;
    crossings.rows[index] = crossingRow;
  };
  for (let column = 0, index = row * gridSize; column < gridSize - 1; column++, index++) {
    const value = values[index];
    if (value > 0 !== values[index + 1] > 0) {
      const ratio = value / (value - values[index + 1]);
      setCrossing(index, ratio, column + ratio, row);
      setCrossing(index + 1, 1 - ratio, column + ratio, row);
    }
    if (value > 0 !== values[index + gridSize] > 0) {
      const ratio = value / (value - values[index + gridSize]);
      setCrossing(index, ratio, column, row + ratio);
      setCrossing(index + gridSize, 1 - ratio, column, row + ratio);
    }
  }
}

/** Offers each cell of row the crossings of the four neighbours that a sweep in direction (1 or -1) has visited. */
function sweepRow(
  gridSize: number,
  { columns, rows, squaredDistances }: Crossings,
  row: number,
  direction: number,
): void {
  for (let step = 1; step < gridSize - 1; step++) {
    const column = direction > 0 ? step : gridSize - 1 - step;
    const index = row * gridSize + column;
    for (let neighborNumber = 0; neighborNumber < 4; neighborNumber++) {
      const neighbor = index - direction * (neighborNumber === 0 ? 1 : gridSize + neighborNumber - 2);
      const crossingColumn = columns[neighbor];
      if (crossingColumn < 0) continue;
      const offsetX = column - crossingColumn;
      const offsetY = row - rows[neighbor];
      const squaredDistance = offsetX * offsetX + offsetY * offsetY;
      if (squaredDistance < squaredDistances[index]) {
        squaredDistances[index] = squaredDistance;
        columns[index] = crossingColumn;
        rows[index] = rows[neighbor];
      }
    }
  }
}
