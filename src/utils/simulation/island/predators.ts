import type { Colony } from '../../../types/colony';
import type { Island, IslandAnt, OutdoorNest, Predator, PredatorKind } from '../../../types/island';
import type { IslandPoint } from '../../../types/terrain';
import { clamp } from '../../math';
import { nextChance, nextIndex, nextInRange, pickItem } from '../random/randomStream';
import { markReported } from '../records/colonyRecords';
import { TICKS_PER_DAY } from '../time/calendar';
import { getAntPoint } from './antMovement';
import { isExposed, killAnt } from './ants';
import { findBest, getPointDistance, lerpPoint, nextPointNear, roundPoint } from './geometry';
import { addIslandNote, recordIslandMoment } from './islandNotes';
import { findNest } from './nests';
import { getPathPoint } from './trailPath';
import { isDormantSeason } from './weather';

interface PredatorTraits {
  /** The distance and the time over which it arrives and leaves. */
  approachM: number;
  approachTicks: number;
  /** It strikes at ants within this distance. */
  reachM: number;
  isMobile: boolean;
  lurkTicks: number;
  feedTicks: number;
  stayDays: number;
  firstKillNote: string;
}

const PREDATOR_TRAITS: Record<PredatorKind, PredatorTraits> = {
  spider: {
    approachM: 0.6,
    approachTicks: 120,
    reachM: 0.14,
    isMobile: true,
    lurkTicks: 50,
    feedTicks: 180,
    stayDays: 30,
    firstKillNote: 'A wolf spider is picking off workers beside a trail.',
  },
  antlion: {
    approachM: 0,
    approachTicks: 60,
    reachM: 0.04,
    isMobile: false,
    lurkTicks: 40,
    feedTicks: 260,
    stayDays: 50,
    firstKillNote: 'An antlion has dug its pit in the dunes, and a worker slid in.',
  },
  bird: {
    approachM: 25,
    approachTicks: 50,
    reachM: 0.4,
    isMobile: true,
    lurkTicks: 22,
    feedTicks: 16,
    stayDays: 5,
    firstKillNote: 'A bird dropped onto a trail and pecked up workers.',
  },
};

const MAX_PREDATOR_COUNT = 8;
const DAILY_ARRIVAL_PROBABILITY_PER_NEST = 0.02;
const BIRD_PROBABILITY = 0.3;
const STRIKE_TICKS = 4;
/** The prey escapes if she is further than this from the predator when the strike ends. */
const CATCH_RADIUS_M = 0.05;

export function getPredatorPoint(predator: Predator, time: number): IslandPoint {
  const progress = clamp((time - predator.startTick) / (predator.endTick - predator.startTick), 0, 1);
  return lerpPoint({ x: predator.fromX, y: predator.fromY }, { x: predator.toX, y: predator.toY }, progress);
}

function beginActivity(
  predator: Predator,
  activity: Predator['activity'],
  tick: number,
  durationTicks: number,
  target: IslandPoint = { x: predator.toX, y: predator.toY },
): void {
  predator.activity = activity;
  predator.fromX = predator.toX;
  predator.fromY = predator.toY;
  predator.toX = target.x;
  predator.toY = target.y;
  predator.startTick = tick;
  predator.endTick = tick + durationTicks;
}

/** Once a day: a predator may come to one of the busy food trails. */
export function tryAddPredator(colony: Colony, island: Island): void {
  const { random } = island;
  if (isDormantSeason(colony.tick) || island.predators.length >= MAX_PREDATOR_COUNT) return;
  if (!nextChance(random, DAILY_ARRIVAL_PROBABILITY_PER_NEST * island.nests.length)) return;
  const nest = pickItem(random, island.nests);
  const trail = findBest(nest.foodSources, (source) => source.trail?.walkerCount || -Infinity)?.trail;
  if (!trail) return;
  const groundKind = nest.biome === 'dunes' ? 'antlion' : 'spider';
  const kind = nextChance(random, BIRD_PROBABILITY) ? 'bird' : groundKind;
  const { approachM, approachTicks, reachM, stayDays } = PREDATOR_TRAITS[kind];
  const trailPoint = getPathPoint(trail.path, trail.path.lengthM * nextInRange(random, 0.3, 0.8), { x: 0, y: 0 });
  const ambush = nextPointNear(random, trailPoint, reachM * 0.4, reachM * 0.6);
  const origin = nextPointNear(random, ambush, approachM, approachM);
  island.predators.push({
    id: island.nextEntityId++,
    kind,
    activity: 'arriving',
    nestId: nest.id,
    fromX: origin.x,
    fromY: origin.y,
    toX: ambush.x,
    toY: ambush.y,
    startTick: colony.tick,
    endTick: colony.tick + approachTicks,
    leaveTick: colony.tick + stayDays * TICKS_PER_DAY,
    killCount: 0,
  });
}

function findPrey(
  island: Island,
  nest: OutdoorNest,
  position: IslandPoint,
  reachM: number,
  time: number,
): IslandAnt | null {
  const point = { x: 0, y: 0 };
  const { ants } = island;
  for (let index = 0; index < ants.length; index++) {
    const ant = ants[index];
    if (ant.nest !== nest || !isExposed(ant, time)) continue;
    if (getPointDistance(getAntPoint(ant, time, point), position) <= reachM) return ant;
  }
  return null;
}

function finishStrike(colony: Colony, island: Island, predator: Predator, nest: OutdoorNest): void {
  const traits = PREDATOR_TRAITS[predator.kind];
  const position = { x: predator.toX, y: predator.toY };
  const prey = findPrey(island, nest, position, CATCH_RADIUS_M, colony.tick);
  if (!prey) return beginActivity(predator, 'lurking', colony.tick, traits.lurkTicks);
  killAnt(island, prey, 'deathsPredator');
  predator.killCount++;
  beginActivity(predator, 'feeding', colony.tick, traits.feedTicks);
  if (nest.kind === 'outdoor' && markReported(colony, `firstKill:${predator.kind}`)) {
    addIslandNote(colony, 'ecology', traits.firstKillNote, position);
    recordIslandMoment(colony, 'predator', traits.firstKillNote.slice(0, -1), position);
  }
}

function decidePredatorActivity(colony: Colony, island: Island, predator: Predator): void {
  const traits = PREDATOR_TRAITS[predator.kind];
  const position = { x: predator.toX, y: predator.toY };
  const nest = findNest(island, predator.nestId);
  if (nest && predator.activity === 'striking') return finishStrike(colony, island, predator, nest);
  if (!nest || colony.tick >= predator.leaveTick || isDormantSeason(colony.tick)) {
    const exit = nextPointNear(island.random, position, traits.approachM, traits.approachM);
    return beginActivity(predator, 'leaving', colony.tick, traits.approachTicks, exit);
  }
  const strikeEndTick = colony.tick + STRIKE_TICKS;
  const prey = predator.activity === 'lurking' ? findPrey(island, nest, position, traits.reachM, strikeEndTick) : null;
  if (!prey)
    return beginActivity(
      predator,
      'lurking',
      colony.tick,
      traits.lurkTicks + nextIndex(island.random, traits.lurkTicks),
    );
  const target = traits.isMobile ? roundPoint(getAntPoint(prey, strikeEndTick, { x: 0, y: 0 })) : position;
  beginActivity(predator, 'striking', colony.tick, STRIKE_TICKS, target);
}

export function advancePredators(colony: Colony, island: Island): void {
  for (let index = island.predators.length - 1; index >= 0; index--) {
    const predator = island.predators[index];
    if (predator.endTick > colony.tick) continue;
    if (predator.activity === 'leaving') island.predators.splice(index, 1);
    else decidePredatorActivity(colony, island, predator);
  }
}
