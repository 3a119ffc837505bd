import type { Colony } from '../../../../types/colony';
import type { Fight, Island, IslandAnt, OutdoorNest, Trail } from '../../../../types/island';
import { formatCount, formatQuantity } from '../../../format/formatCount';
import { nextChance, nextIndex } from '../../random/randomStream';
import { nextRoundedCount } from '../roundedCount';
import { TICKS_PER_DAY } from '../../time/calendar';
import { scheduleAnt, walkTo, walkTrailBack, walkTrailOut } from '../antMovement';
import { addEmergingAnt, getAvailableWorkerCount, killAnt, retireAnt } from '../ants';
import { getPointDistance, lerpPoint, nextPointNear, roundPoint } from '../geometry';
import { addIslandNote, recordIslandMoment } from '../islandNotes';
import { removeNest } from '../nestLoss';
import { findNest, getNestWorkerCount, killCountedWorkers } from '../nests';
import { findRoute, getObstacleClearanceM } from '../routing';
import { getPathEnd } from '../trailPath';
import { addTrail, depositScent } from '../trails';
import { getFileDelayTicks } from './carrier';

/** Nests quarrel when their territories come this close. */
const BORDER_GAP_M = 5;
const DAILY_RAID_PROBABILITY = 1 / 150;
const MAX_FIGHT_COUNT = 3;
const FIGHTER_COUNT = 14;
const MARCH_TICKS = 45 * TICKS_PER_DAY;
const FIGHT_TICKS = 14 * TICKS_PER_DAY;
const MELEE_RADIUS_M = 0.07;
/** Each day a side kills this many of its enemy's counted workers for each worker of its own. */
const DAILY_KILL_RATIO = 0.008;
const BOUT_DEATH_PROBABILITY = { bold: 0.004, other: 0.009 };
/** A nest is overrun when a fight leaves it with less than this share of its enemy's workers. */
const OVERRUN_WORKER_RATIO = 0.4;

function findFight(island: Island, nest: OutdoorNest): Fight | null {
  return island.fights.find((fight) => fight.nestIds.includes(nest.id)) ?? null;
}

function sendFighters(colony: Colony, island: Island, nest: OutdoorNest, trail: Trail): void {
  for (let index = 0; index < FIGHTER_COUNT; index++) {
    const ant = addEmergingAnt(colony, island, nest, colony.tick + getFileDelayTicks(island, index));
    // Bold workers are the first to volunteer.
    if (index < FIGHTER_COUNT / 2) ant.nature = 'bold';
    walkTrailOut(ant, 'marching', trail, ant.emergeTick);
    depositScent(trail);
    scheduleAnt(island, ant, colony.tick);
  }
}

/** Once a day for each rival nest: it and a bordering nest of the player may march to the point between them. */
export function tryStartFight(colony: Colony, island: Island, rival: OutdoorNest): void {
  if (island.fights.length >= MAX_FIGHT_COUNT || findFight(island, rival)) return;
  const canFight = (nest: OutdoorNest): boolean =>
    getAvailableWorkerCount(island, nest, 2 * FIGHTER_COUNT) === 2 * FIGHTER_COUNT;
  const nest = island.nests.find(
    (other) =>
      other.kind === 'outdoor' &&
      getPointDistance(other, rival) < other.territoryRadiusM + rival.territoryRadiusM + BORDER_GAP_M &&
      nextChance(island.random, DAILY_RAID_PROBABILITY),
  );
  if (!nest || findFight(island, nest) || !canFight(nest) || !canFight(rival)) return;
  const border = roundPoint(lerpPoint(nest, rival, 0.5));
  if (getObstacleClearanceM(island.terrain, border) < 1) return;
  const playerRoute = findRoute(island.terrain, island.random, nest, border);
  const rivalRoute = findRoute(island.terrain, island.random, rival, border);
  if (!playerRoute || !rivalRoute) return;

  const march = (side: OutdoorNest, route: typeof playerRoute): number => {
    const trail = addTrail(
      island,
      { kind: 'raid', factionId: side.factionId, fromNestId: side.id, toNestId: null },
      route,
    );
    sendFighters(colony, island, side, trail);
    return trail.id;
  };
  island.fights.push({
    id: island.nextEntityId++,
    ...border,
    nestIds: [nest.id, rival.id],
    trailIds: [march(nest, playerRoute), march(rival, rivalRoute)],
    startTick: null,
    endTick: colony.tick + MARCH_TICKS,
    playerLossCount: 0,
    rivalLossCount: 0,
  });
}

function addLosses(fight: Fight, nest: OutdoorNest, lossCount: number): void {
  if (nest.kind === 'outdoor') fight.playerLossCount += lossCount;
  else fight.rivalLossCount += lossCount;
}

function findRaidTrail(island: Island, nest: OutdoorNest, ant: IslandAnt): Trail | null {
  const position = { x: ant.toX, y: ant.toY };
  const isHerTrail = (trail: Trail): boolean =>
    trail.kind === 'raid' && trail.fromNestId === nest.id && getPointDistance(getPathEnd(trail.path), position) < 1;
  return island.trails.find(isHerTrail) ?? null;
}

/** A fighter at the border grapples until she dies or the fight ends. The fight begins when both sides are there. */
export function continueFighting(colony: Colony, island: Island, ant: IslandAnt, nest: OutdoorNest): void {
  const fight = findFight(island, nest);
  if (!fight || getPointDistance(fight, { x: ant.toX, y: ant.toY }) > 1) {
    const trail = findRaidTrail(island, nest, ant);
    return trail ? walkTo(ant, 'retreating', getPathEnd(trail.path), colony.tick) : retireAnt(island, ant, nest);
  }
  if (fight.startTick === null && ant.activity === 'marching') {
    const isEnemyAtBorder = (other: IslandAnt): boolean =>
      other.activity === 'fighting' &&
      other.nest !== nest &&
      other.nest !== null &&
      fight.nestIds.includes(other.nest.id);
    if (island.ants.some(isEnemyAtBorder)) {
      fight.startTick = colony.tick;
      fight.endTick = colony.tick + FIGHT_TICKS;
      recordIslandMoment(colony, 'fight', 'A fight at the border', fight);
    }
  }
  const deathProbability = ant.nature === 'bold' ? BOUT_DEATH_PROBABILITY.bold : BOUT_DEATH_PROBABILITY.other;
  if (fight.startTick !== null && nextChance(island.random, deathProbability)) {
    addLosses(fight, nest, 1);
    return killAnt(island, ant, 'deathsRival');
  }
  const target = nextPointNear(island.random, fight, 0, MELEE_RADIUS_M);
  walkTo(ant, 'fighting', target, colony.tick + nextIndex(island.random, 20));
}

export function marchHome(colony: Colony, island: Island, ant: IslandAnt, nest: OutdoorNest): void {
  const trail = findRaidTrail(island, nest, ant);
  if (trail) walkTrailBack(ant, 'returningHome', trail, colony.tick);
  else retireAnt(island, ant, nest);
}

function concludeFight(colony: Colony, island: Island, fight: Fight, nest: OutdoorNest, rival: OutdoorNest): void {
  const toll = `You lost ${formatQuantity(fight.playerLossCount, 'worker')} and the rivals ${formatCount(fight.rivalLossCount)}.`;
  const workerRatio = getNestWorkerCount(nest) / getNestWorkerCount(rival);
  if (workerRatio < OVERRUN_WORKER_RATIO) {
    addIslandNote(colony, 'island', `Rivals won a border fight and overran one of your nests. ${toll}`, nest);
    removeNest(island, nest, 'deathsRival');
  } else if (workerRatio > 1 / OVERRUN_WORKER_RATIO) {
    addIslandNote(colony, 'island', `Your ants won a border fight and overran a rival nest. ${toll}`, rival);
    removeNest(island, rival, 'deathsRival');
  } else {
    addIslandNote(colony, 'island', `A border fight ended with both nests standing. ${toll}`, fight);
  }
}

/** Runs one day of each fight. The visible fighters are a sample; each side's losses follow its enemy's numbers. */
export function updateFights(colony: Colony, island: Island): void {
  for (const fight of [...island.fights]) {
    const [nest, rival] = fight.nestIds.map((nestId) => findNest(island, nestId));
    if (nest && rival && fight.startTick !== null) {
      const attack = (attacker: OutdoorNest, defender: OutdoorNest): void => {
        const killCount = nextRoundedCount(island.random, getNestWorkerCount(attacker) * DAILY_KILL_RATIO);
        addLosses(fight, defender, killCountedWorkers(island, defender, killCount, 'deathsRival'));
      };
      attack(nest, rival);
      attack(rival, nest);
    }
    if (nest && rival && colony.tick < fight.endTick) continue;
    island.fights = island.fights.filter((other) => other !== fight);
    if (nest && rival && fight.startTick !== null) concludeFight(colony, island, fight, nest, rival);
  }
}
