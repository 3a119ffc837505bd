import type { Island, IslandActivity, IslandAnt, IslandLoad, OutdoorNest, Trail } from '../../../types/island';
import type { IslandAntRow, IslandSnapshot, IslandState, NestRecord, TrailRecord } from '../../../types/islandSnapshot';
import type { IslandPoint, Terrain } from '../../../types/terrain';
import { ANT_NATURES } from '../farm/adults';
import { getRandomState, restoreRandomStream } from '../random/randomStream';
import { createTimingWheel } from '../time/timingWheel';
import { scheduleAnt, setAntTrail, setTrailSegment } from './antMovement';
import { ACTIVITY_ROLES, addAnt } from './ants';
import { addFoodSource } from './foodSources';
import { MILLIMETERS_PER_METER } from './geometry';
import { FARM_NEST_ID, PLAYER_FACTION_ID } from './nests';
import { validateIslandSnapshot } from './snapshotValidation';
import { createTrailPath } from './trailPath';

// Saved rows refer to these by index: append to them, and never reorder them.
const ACTIVITIES = Object.keys(ACTIVITY_ROLES) as IslandActivity[];
const LOADS: readonly (IslandLoad | null)[] = [null, 'seeds', 'honeydew', 'insect', 'leaves', 'brood', 'soil'];

/** A trail's path never changes, so only its first save converts it. */
const coordinatesByPath = new WeakMap<Trail['path'], number[]>();

function toMillimeters(valueM: number): number {
  return Math.round(valueM * MILLIMETERS_PER_METER);
}

function toPoint(xMm: number, yMm: number): IslandPoint {
  return { x: xMm / MILLIMETERS_PER_METER, y: yMm / MILLIMETERS_PER_METER };
}

function copyPlain<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value)) as Value;
}

function createAntRow(ant: IslandAnt, tick: number): IslandAntRow {
  const row: IslandAntRow = [
    ant.id,
    ant.factionId === PLAYER_FACTION_ID ? 'worker' : 'rival',
    ACTIVITY_ROLES[ant.activity],
    ant.birthTick,
    ant.nature,
    ant.sizeMm,
    toMillimeters(ant.fromX),
    toMillimeters(ant.fromY),
    ant.nest ? ant.nest.id : FARM_NEST_ID,
    ACTIVITIES.indexOf(ant.activity),
    LOADS.indexOf(ant.load),
    ant.loadUg,
    ant.startTick - tick,
    ant.endTick - tick,
    ant.emergeTick > tick ? ant.emergeTick - tick : 0,
    toMillimeters(ant.trail ? ant.fromDistanceM : ant.toX),
    toMillimeters(ant.trail ? ant.toDistanceM : ant.toY),
  ];
  if (ant.trail) row.push(ant.trail.id);
  return row;
}

function createTrailRecord({
  id,
  kind,
  factionId,
  fromNestId,
  toNestId,
  strength,
  isBlocked,
  path,
}: Trail): TrailRecord {
  const coordinates =
    coordinatesByPath.get(path) ?? path.points.flatMap(({ x, y }) => [toMillimeters(x), toMillimeters(y)]);
  coordinatesByPath.set(path, coordinates);
  return { id, kind, factionId, fromNestId, toNestId, strength, isBlocked, path: coordinates.slice() };
}

function createNestRecord({ foodSources, individualCount, ...record }: OutdoorNest): NestRecord {
  return record;
}

export function createIslandSnapshot(island: Island, tick: number): IslandSnapshot {
  const { nextEntityId, nextAntId, rivalSpeciesId, expeditions, fights, predators, nuptialFlight, lastFlightYear } =
    island;
  const { burningCells, fireReport, floods, recentWeatherEvents, today, searcherCount } = island;
  const state: IslandState = {
    ...copyPlain({ nextEntityId, nextAntId, rivalSpeciesId, expeditions, fights, predators, nuptialFlight }),
    ...copyPlain({ lastFlightYear, burningCells, fireReport, floods, recentWeatherEvents, today, searcherCount }),
    random: getRandomState(island.random),
    weatherRandom: getRandomState(island.weatherRandom),
    foodSources: island.foodSources.map(({ trail, ...source }) => ({ ...source, trailId: trail ? trail.id : null })),
    burnScars: Array.from(island.burnScars),
  };
  return {
    nests: island.nests.map(createNestRecord),
    trails: island.trails.map(createTrailRecord),
    ants: island.ants.map((ant) => createAntRow(ant, tick)),
    state,
  };
}

function restoreTrail({ id, kind, factionId, fromNestId, toNestId, strength, isBlocked, path }: TrailRecord): Trail {
  const points: IslandPoint[] = [];
  for (let index = 0; index < path.length; index += 2) points.push(toPoint(path[index], path[index + 1]));
  return {
    id,
    kind,
    factionId,
    fromNestId,
    toNestId,
    path: createTrailPath(points),
    strength,
    isBlocked,
    walkerCount: 0,
  };
}

function getById<Item>(itemsById: Map<number, Item>, id: number, label: string): Item {
  const item = itemsById.get(id);
  if (!item) throw new Error(`Island snapshot refers to the missing ${label} ${id}`);
  return item;
}

function restoreAnts(island: Island, rows: readonly IslandAntRow[], tick: number): void {
  const nestsById = new Map(island.nests.map((nest) => [nest.id, nest]));
  const trailsById = new Map(island.trails.map((trail) => [trail.id, trail]));
  for (let index = 0; index < rows.length; index++) {
    // Indexing is several times faster than array destructuring on Hermes.
    const row = rows[index];
    const nest = row[8] === FARM_NEST_ID ? null : getById(nestsById, row[8], 'nest');
    const identity = { id: row[0], birthTick: row[3], nature: row[4], sizeMm: row[5] };
    const ant = addAnt(island, identity, nest, toPoint(row[6], row[7]));
    ant.activity = ACTIVITIES[row[9]];
    ant.load = LOADS[row[10]];
    ant.loadUg = row[11];
    ant.startTick = tick + row[12];
    ant.endTick = tick + row[13];
    ant.emergeTick = tick + row[14];
    if (row.length > 17) {
      const trail = getById(trailsById, row[17], 'trail');
      setAntTrail(ant, trail);
      setTrailSegment(ant, trail, row[15] / MILLIMETERS_PER_METER, row[16] / MILLIMETERS_PER_METER);
    } else {
      ant.toX = row[15] / MILLIMETERS_PER_METER;
      ant.toY = row[16] / MILLIMETERS_PER_METER;
    }
    const sum = ant.id + ant.birthTick + ant.sizeMm + ant.fromX + ant.fromY + ant.toX + ant.toY + ant.loadUg;
    const isValid =
      Number.isFinite(sum + ant.startTick + ant.endTick + ant.emergeTick) &&
      ant.endTick > tick &&
      ant.endTick > ant.startTick &&
      ant.activity !== undefined &&
      ant.load !== undefined &&
      ANT_NATURES.includes(ant.nature);
    if (!isValid) throw new Error(`Island snapshot has an invalid ant row at index ${index}`);
    scheduleAnt(island, ant, tick);
  }
}

/** Rebuilds the island at tick. Throws if snapshot holds a bad value or a broken reference. */
export function restoreIsland(snapshot: IslandSnapshot, terrain: Terrain, tick: number): Island {
  validateIslandSnapshot(snapshot, terrain);
  const { random, weatherRandom, foodSources, burnScars, ...plainState } = snapshot.state;
  const island: Island = {
    ...copyPlain(plainState),
    terrain,
    random: restoreRandomStream(random),
    weatherRandom: restoreRandomStream(weatherRandom),
    nests: snapshot.nests.map((record) => ({ ...record, individualCount: 0, foodSources: [] })),
    trails: snapshot.trails.map(restoreTrail),
    ants: [],
    wheel: createTimingWheel(),
    foodSources: [],
    burnScars: new Map(burnScars),
    hazardCounts: new Uint8Array(terrain.gridSize * terrain.gridSize),
    revisions: { layout: 0, ground: 0 },
  };
  const nestsById = new Map(island.nests.map((nest) => [nest.id, nest]));
  const trailsById = new Map(island.trails.map((trail) => [trail.id, trail]));
  for (const { trailId, ...source } of foodSources) {
    const trail = trailId === null ? null : getById(trailsById, trailId, 'trail');
    addFoodSource(island, getById(nestsById, source.nestId, 'nest'), { ...source, trail });
  }
  for (const expedition of island.expeditions) getById(trailsById, expedition.trailId, 'trail');
  for (const cell of island.burningCells) island.hazardCounts[cell.cellIndex]++;
  for (const flood of island.floods) for (const cellIndex of flood.cellIndices) island.hazardCounts[cellIndex]++;
  restoreAnts(island, snapshot.ants, tick);
  return island;
}
