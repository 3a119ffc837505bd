import type { IslandBounds, IslandPlanId, IslandPoint, TerrainLandmarks } from '../../../../types/terrain';
import { getDirection, offsetPoint, roundPoint, smoothPolyline, turnDirection } from '../geometry';
import { sampleField, visitRows, type Field, type SlicedTask } from './field';
import { findShorePoint, type Mainland } from './outline';
import { getCellPositionM } from './terrainGrid';

/** A course through the yard as [x, y] pairs, with +x on the harbour's side of the lodge. */
type YardCourse = readonly (readonly [number, number])[];

const STATION: IslandPoint = { x: 6.4, y: -12.5 };
const FORECOURT: IslandPoint = { x: 0, y: 7 };
const JETTY_SETBACK_M = 2;
const TUBE_COURSE: YardCourse = [
  [-2.9, 2.95],
  [-2.9, 4.6],
  [-2.7, 7],
  [-4.9, 7.6],
  [-5.4, 9.4],
  [-4.9, 11],
];
const HARBOR_PATH_COURSE: YardCourse = [
  [0, 5.4],
  [0, 8.2],
  [6.5, 7.8],
  [12, 4.5],
];
const STATION_PATH_COURSE: YardCourse = [
  [4, 8],
  [7.6, 6],
  [8.8, 0],
  [6, -5.5],
  [6, -10.3],
];

const LODGE_HALF_WIDTH_M = 4.5;
const LODGE_CENTER_OFFSET_Y_M = 0.9;
const STATION_HALF_WIDTH_M = 2;

/** Returns the distance from the walls of the lodge or the field station; negative inside them. */
export function getBuildingClearanceM({ lodge, station }: TerrainLandmarks, x: number, y: number): number {
  return Math.min(
    Math.max(Math.abs(x - lodge.x), Math.abs(y - lodge.y - LODGE_CENTER_OFFSET_Y_M)) - LODGE_HALF_WIDTH_M,
    Math.max(Math.abs(x - station.x), Math.abs(y - station.y)) - STATION_HALF_WIDTH_M,
  );
}

function* computeLandBounds(coast: Field): SlicedTask<IslandBounds> {
  const { gridSize, values } = coast;
  const bounds = { minX: 0, minY: 0, maxX: 0, maxY: 0 };
  yield* visitRows(gridSize, (row) => {
    let first = 0;
    let last = gridSize - 1;
    while (first < gridSize && values[row * gridSize + first] <= 0) first++;
    if (first === gridSize) return;
    while (values[row * gridSize + last] <= 0) last--;
    bounds.minX = Math.min(bounds.minX, getCellPositionM(coast, first));
    bounds.maxX = Math.max(bounds.maxX, getCellPositionM(coast, last));
    bounds.minY = Math.min(bounds.minY, getCellPositionM(coast, row));
    bounds.maxY = Math.max(bounds.maxY, getCellPositionM(coast, row));
  });
  return bounds;
}

export function* computeLandmarks(
  planId: IslandPlanId,
  { harbor, harborSide }: Mainland,
  coast: Field,
): SlicedTask<TerrainLandmarks> {
  const createCourse = (course: YardCourse, extraPoints: IslandPoint[] = []): IslandPoint[] =>
    smoothPolyline([...course.map(([x, y]) => ({ x: x * harborSide, y })), ...extraPoints], 3).map(roundPoint);
  const jettyDirection = getDirection(FORECOURT, harbor);
  const jetty = findShorePoint((x, y) => sampleField(coast, x, y) - JETTY_SETBACK_M, FORECOURT, jettyDirection);
  const jettyApproach = offsetPoint(jetty, turnDirection(jettyDirection, 0.3), -8);
  return {
    planId,
    landBounds: yield* computeLandBounds(coast),
    harborSide,
    lodge: { x: 0, y: 0 },
    station: { x: STATION.x * harborSide, y: STATION.y },
    tube: createCourse(TUBE_COURSE),
    jetty: roundPoint(jetty),
    jettyDirection,
    footpaths: [createCourse(HARBOR_PATH_COURSE, [jettyApproach, jetty]), createCourse(STATION_PATH_COURSE)],
  };
}
