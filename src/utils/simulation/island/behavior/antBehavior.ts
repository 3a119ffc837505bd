import type { Colony } from '../../../../types/colony';
import type { Island, IslandAnt, OutdoorNest, Trail } from '../../../../types/island';
import { takeDueItems } from '../../time/timingWheel';
import { scheduleAnt } from '../antMovement';
import { depositScent } from '../trails';
import { gatherAtSite, inspectSite, recruitFounders } from './expeditions';
import { continueFighting, marchHome } from './fights';
import { continueWandering, turnAtFarm, visitMouth } from './mouthWorker';
import { collectFood, continueMoundWork, continueSearch, deliverFood, enterNest } from './nestWorker';

function requireTrail(ant: IslandAnt): Trail {
  if (!ant.trail) throw new Error(`Ant ${ant.id} has activity ${ant.activity} but no trail`);
  return ant.trail;
}

function decideAtMouth(colony: Colony, island: Island, ant: IslandAnt): void {
  switch (ant.activity) {
    case 'searching':
      return continueWandering(colony, island, ant);
    case 'tubeInbound':
      return turnAtFarm(colony, island, ant);
    default:
      return visitMouth(colony, island, ant);
  }
}

function decideAtNest(colony: Colony, island: Island, ant: IslandAnt, nest: OutdoorNest): void {
  switch (ant.activity) {
    case 'tendingMound':
      return continueMoundWork(colony, island, ant, nest);
    case 'searching':
      return continueSearch(colony, island, ant, nest);
    case 'walkingToFood':
      return collectFood(colony, island, ant, nest);
    case 'returningFromFood':
      return deliverFood(colony, island, ant, nest);
    case 'surveyingSite':
      return inspectSite(colony, ant, requireTrail(ant));
    case 'reportingSite':
      return recruitFounders(colony, island, ant, nest, requireTrail(ant));
    case 'marching':
    case 'fighting':
      return continueFighting(colony, island, ant, nest);
    case 'retreating':
      return marchHome(colony, island, ant, nest);
    default:
      return enterNest(colony, island, ant, nest);
  }
}

/** The ant has finished her segment. Her activity decides whether she starts another one or is removed. */
function decideNextSegment(colony: Colony, island: Island, ant: IslandAnt): void {
  const { activity } = ant;
  if (activity === 'carrying') depositScent(requireTrail(ant));
  if (activity === 'leadingFounders' || activity === 'foundingNest' || activity === 'waitingAtSite') {
    gatherAtSite(colony, island, ant, requireTrail(ant));
  } else if (ant.nest) {
    decideAtNest(colony, island, ant, ant.nest);
  } else {
    decideAtMouth(colony, island, ant);
  }
}

function compareIds(first: IslandAnt, second: IslandAnt): number {
  return first.id - second.id;
}

/** Runs the ants whose segments end at this tick. They run in order of id, so a save need not keep the wheel's order. */
export function advanceAnts(colony: Colony, island: Island): void {
  const dueAnts = takeDueItems(island.wheel, colony.tick).slice().sort(compareIds);
  for (let index = 0; index < dueAnts.length; index++) {
    const ant = dueAnts[index];
    if (ant.listIndex >= 0 && ant.endTick <= colony.tick) decideNextSegment(colony, island, ant);
    if (ant.listIndex >= 0) scheduleAnt(island, ant, colony.tick);
  }
}
