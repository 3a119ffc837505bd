import type { Colony } from '../../../../types/colony';
import type { Island, IslandAnt, Trail } from '../../../../types/island';
import { nextChance, nextIndex, pickItem } from '../../random/randomStream';
import { markReported } from '../../records/colonyRecords';
import { walkTo, walkTrailBack, walkTrailOut } from '../antMovement';
import { diesOfAge, killAnt, transferAnt } from '../ants';
import { nextPointNear } from '../geometry';
import { addIslandNote, recordIslandMoment } from '../islandNotes';
import { FARM_NEST_ID, findNest, getTubeMouth } from '../nests';
import { getTube, isLinkInUse } from '../trails';
import { isDormantSeason } from '../weather';
import { findMouthExpedition, joinExpedition, tryStartMouthExpedition } from './expeditions';
import { pickCarrierLoad } from './carrier';

const WANDER_RANGE_M = { min: 0.05, max: 0.35 };
const WANDER_RETURN_PROBABILITY = 0.2;
/** On each visit to the mouth: the chance to go on to a nest, and the chance to make a round trip through the tube. */
const ONWARD_PROBABILITY = { emigrant: 0.85, resident: 0.06 };
const TUBE_TRIP_PROBABILITY = 0.15;
const FARM_VISIT_TICKS = 40;

function listMouthLinks(island: Island): Trail[] {
  return island.trails.filter((trail) => trail.fromNestId === FARM_NEST_ID && isLinkInUse(trail) && !trail.isBlocked);
}

function wanderNearMouth(colony: Colony, island: Island, ant: IslandAnt): void {
  const target = nextPointNear(island.random, getTubeMouth(island), WANDER_RANGE_M.min, WANDER_RANGE_M.max);
  walkTo(ant, 'searching', target, colony.tick + nextIndex(island.random, 20));
}

/** The ant stands at the tube's mouth. She joins the founders, goes on to a nest, re-enters the tube or looks around. */
export function visitMouth(colony: Colony, island: Island, ant: IslandAnt): void {
  const { random } = island;
  const isEmigrant = ant.activity === 'emigrating';
  if (isEmigrant && markReported(colony, 'firstAntOutdoors')) {
    addIslandNote(
      colony,
      'island',
      'The first worker has stepped out of the tube onto the island.',
      getTubeMouth(island),
    );
    recordIslandMoment(colony, 'firstAntOutdoors', 'The first worker steps outside', getTubeMouth(island), ant.id);
  }
  ant.load = null;
  if (!isEmigrant && diesOfAge(colony, island, ant)) return killAnt(island, ant, 'deathsAge');

  const isDormant = isDormantSeason(colony.tick);
  const links = listMouthLinks(island);
  if (!isDormant && links.length === 0) {
    const expedition = findMouthExpedition(island) ?? tryStartMouthExpedition(colony, island);
    if (expedition) return joinExpedition(island, ant, expedition, colony.tick);
    return wanderNearMouth(colony, island, ant);
  }
  if (!isDormant && nextChance(random, isEmigrant ? ONWARD_PROBABILITY.emigrant : ONWARD_PROBABILITY.resident)) {
    const link = pickItem(random, links);
    transferAnt(ant, findNest(island, link.toNestId));
    ant.load = isEmigrant ? null : 'brood';
    return walkTrailOut(ant, 'carrying', link, colony.tick);
  }
  if (!nextChance(random, TUBE_TRIP_PROBABILITY)) return wanderNearMouth(colony, island, ant);
  ant.load = isDormant ? null : pickCarrierLoad(island, colony.speciesId);
  walkTrailBack(ant, 'tubeInbound', getTube(island), colony.tick);
}

export function continueWandering(colony: Colony, island: Island, ant: IslandAnt): void {
  const isRecalled = findMouthExpedition(island) !== null;
  if (isRecalled || nextChance(island.random, WANDER_RETURN_PROBABILITY)) {
    walkTo(ant, 'returningHome', getTubeMouth(island), colony.tick);
  } else {
    wanderNearMouth(colony, island, ant);
  }
}

/** The ant has reached the farm's end of the tube, and turns back after a moment out of sight. */
export function turnAtFarm(colony: Colony, island: Island, ant: IslandAnt): void {
  ant.load = ant.load ? 'brood' : null;
  ant.emergeTick = colony.tick + FARM_VISIT_TICKS;
  walkTrailOut(ant, 'tubeOutbound', getTube(island), ant.emergeTick);
}
