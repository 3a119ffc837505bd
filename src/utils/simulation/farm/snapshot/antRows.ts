import type { Ant, AntRole, Footing, LoadKind } from '../../../../types/ant';
import type { AdultRow, AntRow, BroodRow } from '../../../../types/colonySnapshot';
import type { Farm } from '../../../../types/farm';
import type { FarmNest, Route, Tunnel } from '../../../../types/farmNest';
import { listScheduledItems, MAX_DELAY_TICKS, scheduleItem } from '../../time/timingWheel';
import { addAdult, ANT_NATURES, createAnt } from '../adults';
import { measureMovement } from '../antPose';
import { addBroodItem, BROOD_STAGES } from '../brood';
import { createRoute } from '../nest/routePath';
import { ANT_TASKS } from '../roles/decisions';
import { isInFarm } from './nestSnapshot';
import { assertValid, getValidItem, isCount } from './validation';

// A row's stateCode packs indices into these lists, so new entries go at their ends.
const FOOTINGS: readonly Footing[] = ['floor', 'wall', 'surface'];
const LOADS: readonly (LoadKind | null)[] = [
  null,
  'egg',
  'larva',
  'pupa',
  'corpse',
  'soilPellet',
  'sawdust',
  'needle',
  'refuse',
  'seed',
  'oatFlake',
  'leafFragment',
  'droplet',
  'preyPiece',
  'springtail',
];
const FROM_FOOTING_SHIFT = 2;
const TASK_SHIFT = 4;
const LOAD_SHIFT = 10;
const FOOTING_MASK = 3;
const TASK_MASK = 63;

const WORKER_ROLE_CODES = createCodes<AntRole>(['nurse', 'digger', 'forager', 'undertaker', 'scout']);
const NATURE_CODES = createCodes(ANT_NATURES);
const TASK_CODES = createCodes(ANT_TASKS);
const FOOTING_CODES = createCodes(FOOTINGS);
const NO_ROUTE = -1;

/** The positions of the numbers in an AdultRow. A standing ant's row ends before WALK, an unladen one's before CARGO. */
const POSITION = 6;
const WALK = 13;
const CARGO = 18;
const FULL_LENGTH = 22;

function createCodes<Value extends string>(values: readonly Value[]): Record<Value, number> {
  return Object.fromEntries(values.map((value, index) => [value, index])) as Record<Value, number>;
}

function toTenths(valueMm: number): number {
  return (valueMm * 10 + 0.5) | 0;
}

function createAdultRow(ant: Ant, tick: number, routeIndices: Map<Route, number>): AdultRow {
  const stateCode =
    FOOTING_CODES[ant.toFooting] |
    (FOOTING_CODES[ant.fromFooting] << FROM_FOOTING_SHIFT) |
    (TASK_CODES[ant.task] << TASK_SHIFT) |
    (ant.load === null ? 0 : LOADS.indexOf(ant.load) << LOAD_SHIFT);
  const row: AdultRow = [
    ant.id,
    ant.caste,
    ant.role,
    ant.birthTick,
    ant.nature,
    ant.sizeMm,
    toTenths(ant.toX),
    toTenths(ant.toY),
    ant.deathTick - ant.birthTick,
    stateCode,
    ant.targetId,
    ant.nodeId,
    ant.endTick - tick,
  ];
  const hasCargo = ant.load !== null || ant.loadSoilMm2 > 0;
  if (tick >= ant.arriveTick && !hasCargo) return row;

  if (ant.route && !routeIndices.has(ant.route)) routeIndices.set(ant.route, routeIndices.size);
  const routeIndex = (ant.route && routeIndices.get(ant.route)) ?? NO_ROUTE;
  row.push(toTenths(ant.fromX), toTenths(ant.fromY), tick - ant.startTick, ant.arriveTick - tick, routeIndex);
  if (hasCargo) row.push(ant.foodItemId, ant.loadSugarUg, ant.loadProteinUg, ant.loadSoilMm2);
  return row;
}

/** Returns the adults in the order in which they act, then the brood, and the routes that the rows refer to. */
export function createAntRows(farm: Farm): { rows: AntRow[]; routes: number[][] } {
  const routeIndices = new Map<Route, number>();
  const adultRows: AntRow[] = listScheduledItems(farm.wheel).map((ant) => createAdultRow(ant, farm.tick, routeIndices));
  const broodRows = farm.brood.map((item): BroodRow => [
    item.id,
    item.stage,
    'none',
    item.laidTick,
    null,
    null,
    item.roomId,
    item.isCarried ? 1 : 0,
    item.laidDegreeDays,
  ]);
  const routes: number[][] = [];
  routeIndices.forEach((_, { startNodeId, tunnels }) => {
    const ids = [startNodeId];
    for (let index = 0; index < tunnels.length; index++) ids[index + 1] = tunnels[index].id;
    routes.push(ids);
  });
  return { rows: adultRows.concat(broodRows), routes };
}

function restoreRoute(nest: FarmNest, ids: readonly number[]): Route {
  assertValid(ids.length > 1, 'a route is empty');
  const tunnels: Tunnel[] = [];
  // An unknown id gives undefined, on which createRoute throws.
  for (let index = 1; index < ids.length; index++) tunnels[index - 1] = nest.tunnels[ids[index]];
  return createRoute(nest, getValidItem(nest.nodes, ids[0], 'node').id, tunnels);
}

function isAdultRowValid(row: AdultRow): boolean {
  for (let index = POSITION, { length } = row; index < length; index++) {
    const value = row[index] as number;
    if (value !== (value | 0)) return false;
  }
  const hasValidRole = row[1] === 'queen' ? row[2] === 'none' : WORKER_ROLE_CODES[row[2]] >= 0;
  const hasValidLength = row.length === WALK || row.length === CARGO || row.length === FULL_LENGTH;
  const hasValidIdentity =
    row[0] === (row[0] | 0) && row[3] === (row[3] | 0) && typeof row[5] === 'number' && row[5] > 0;
  const isScheduled = row[12] >= 1 && row[12] <= MAX_DELAY_TICKS;
  return hasValidRole && hasValidLength && hasValidIdentity && isScheduled && NATURE_CODES[row[4]] >= 0;
}

function restoreMovement(ant: Ant, row: AdultRow, tick: number, routes: readonly Route[]): void {
  const values = row as unknown as readonly number[];
  ant.fromX = values[WALK] / 10;
  ant.fromY = values[WALK + 1] / 10;
  ant.startTick = tick - values[WALK + 2];
  ant.arriveTick = tick + values[WALK + 3];
  ant.route = values[WALK + 4] === NO_ROUTE ? null : getValidItem(routes, values[WALK + 4], 'route');
  measureMovement(ant);
  if (row.length === CARGO) return;
  ant.foodItemId = values[CARGO];
  ant.loadSugarUg = values[CARGO + 1];
  ant.loadProteinUg = values[CARGO + 2];
  ant.loadSoilMm2 = values[CARGO + 3];
  assertValid(ant.loadSugarUg >= 0 && ant.loadProteinUg >= 0 && ant.loadSoilMm2 >= 0, 'a load is negative');
}

function restoreAdult(farm: Farm, row: AdultRow, routes: readonly Route[]): void {
  if (!isAdultRowValid(row) || !isInFarm(row[6] / 10, row[7] / 10)) assertValid(false, `ant ${row[0]} has a bad value`);
  const ant = createAnt(
    { id: row[0], birthTick: row[3], nature: row[4], sizeMm: row[5] },
    row[1],
    row[2],
    row[6] / 10,
    row[7] / 10,
  );
  const stateCode = row[9];
  ant.deathTick = ant.birthTick + row[8];
  ant.toFooting = FOOTINGS[stateCode & FOOTING_MASK];
  ant.fromFooting = FOOTINGS[(stateCode >> FROM_FOOTING_SHIFT) & FOOTING_MASK];
  ant.task = ANT_TASKS[(stateCode >> TASK_SHIFT) & TASK_MASK];
  ant.load = LOADS[stateCode >> LOAD_SHIFT];
  ant.targetId = row[10];
  ant.nodeId = row[11];
  const hasKnownState = ant.toFooting && ant.fromFooting && ant.task && ant.load !== undefined;
  if (!hasKnownState || !farm.nest.nodes[ant.nodeId]) assertValid(false, `ant ${row[0]} has a bad stateCode or nodeId`);
  ant.endTick = farm.tick + row[12];
  // A save does not hold the way she faces.
  ant.endHeading = (ant.id % 13) / 2 - 3;
  if (row.length > WALK) restoreMovement(ant, row, farm.tick, routes);
  addAdult(farm, ant);
  scheduleItem(farm.wheel, ant, ant.endTick);
}

function restoreBroodItem(farm: Farm, row: BroodRow): void {
  const previous = farm.brood[farm.brood.length - 1];
  const stageIndex = BROOD_STAGES.indexOf(row[1]);
  const isInOrder = !previous || (row[0] > previous.id && stageIndex <= BROOD_STAGES.indexOf(previous.stage));
  if (stageIndex < 0 || !isInOrder || !isCount(row[0]) || !isCount(row[3]) || !isCount(row[8])) {
    assertValid(false, `brood item ${row[0]} has a bad value`);
  }
  const roomId = getValidItem(farm.nest.rooms, row[6], 'room').id;
  addBroodItem(farm, {
    id: row[0],
    stage: row[1],
    laidTick: row[3],
    laidDegreeDays: row[8],
    roomId,
    isCarried: row[7] === 1,
  });
}

function isAdultRow(row: AntRow): row is AdultRow {
  return row[1] === 'worker' || row[1] === 'queen';
}

/** Adds the rows' adults and brood to a farm whose nest and tick are already restored. */
export function restoreAnts(farm: Farm, rows: readonly AntRow[], routeIds: readonly number[][]): void {
  const routes = routeIds.map((ids) => restoreRoute(farm.nest, ids));
  for (let index = 0; index < rows.length; index++) {
    const row = rows[index];
    if (isAdultRow(row)) restoreAdult(farm, row, routes);
    else restoreBroodItem(farm, row);
  }
  assertValid(farm.queen !== null, 'there is no queen');
  assertValid(farm.adultsById.size + farm.brood.length === rows.length, 'two ants share an id');
}
