import type { Ant, AntTask } from '../../../../types/ant';
import type { Farm } from '../../../../types/farm';
import type { Room, Route } from '../../../../types/farmNest';
import { nextFloat, nextIndex, nextInRange, pickItem } from '../../random/randomStream';
import {
  drawUnhurriedDuration,
  setDestination,
  setRoomDestination,
  startTask,
  walkOnSurface,
  walkToRoom,
  workInPlace,
} from '../movement';
import { createRoute } from '../nest/routePath';
import { getWanderRoute, WANDER_VARIANT_COUNT } from '../nest/wanderRoutes';
import { pickSpaciousRoom } from '../roomChoice';

const REST_TICKS = { min: 195, max: 475 };
const CALM_REST_RATIO = 1.3;
const GROOM_CHANCE = 0.06;
const MEET_CHANCE = 0.06;
const REST_IN_PASSAGE_CHANCE = 0.07;
const REST_ELSEWHERE_CHANCE = 0.45;

function pickWanderRoute(farm: Farm, ant: Ant): Route | null {
  return getWanderRoute(farm.nest, ant.nodeId, nextIndex(farm.random, WANDER_VARIANT_COUNT));
}

/** Sends her to rest part of the way to a neighbouring room. Returns false if she finds no such passage. */
function tryRestingInPassage(farm: Farm, ant: Ant, restTicks: number): boolean {
  const tunnels = pickWanderRoute(farm, ant)?.tunnels;
  if (!tunnels || tunnels.length < 3) return false;
  const tunnelCount = 1 + nextIndex(farm.random, tunnels.length - 2);
  const { x, y, radiusMm } = pickItem(farm.random, tunnels[tunnelCount].points);
  const offsetMm = nextInRange(farm.random, -0.4, 0.4) * radiusMm;
  setDestination(
    ant,
    createRoute(farm.nest, ant.nodeId, tunnels.slice(0, tunnelCount)),
    x + offsetMm,
    y + offsetMm,
    'wall',
  );
  startTask(farm, ant, 'rest', restTicks);
  return true;
}

/** She takes random turnings to a nearby room. Where those lead nowhere pleasant, she heads for any spacious room. */
function wanderToRoom(farm: Farm, ant: Ant, task: AntTask, workTicks: number): void {
  const { nest } = farm;
  const route = ant.toFooting === 'surface' ? null : pickWanderRoute(farm, ant);
  const room = route && nest.nodes[route.endNodeId].room;
  if (!room || room.type === 'midden' || (task === 'rest' && room.type === 'queen')) {
    return walkToRoom(farm, ant, task, pickSpaciousRoom(farm, nest.usableRooms.all), workTicks);
  }
  setRoomDestination(farm, ant, route, room);
  startTask(farm, ant, task, workTicks);
}

export function startPatrol(farm: Farm, ant: Ant, task: 'patrol' | 'inspectWalls' = 'patrol'): void {
  wanderToRoom(farm, ant, task, drawUnhurriedDuration(farm, 50, 190));
}

/** The ant must be on the surface. */
export function returnToEntrance(farm: Farm, ant: Ant): void {
  walkOnSurface(farm, ant, 'returnToNest', farm.nest.mound.x, 0);
}

function startRest(farm: Farm, ant: Ant, room: Room): void {
  const natureRatio = ant.nature === 'calm' ? CALM_REST_RATIO : 1;
  const restTicks = (drawUnhurriedDuration(farm, REST_TICKS.min, REST_TICKS.max) * natureRatio) | 0;
  const draw = nextFloat(farm.random);
  if (draw < REST_IN_PASSAGE_CHANCE && tryRestingInPassage(farm, ant, restTicks)) return;
  const { type } = room;
  const isStaying = draw > REST_ELSEWHERE_CHANCE && type !== 'midden' && type !== 'food' && type !== 'queen';
  if (isStaying) walkToRoom(farm, ant, 'rest', room, restTicks);
  else wanderToRoom(farm, ant, 'rest', restTicks);
}

/** Starts a rest or, now and then, a spell of grooming or a meeting with a nestmate. */
export function startBreak(farm: Farm, ant: Ant, room: Room): void {
  const draw = nextFloat(farm.random);
  if (draw < GROOM_CHANCE) {
    workInPlace(farm, ant, 'groom', drawUnhurriedDuration(farm, 120, 260));
  } else if (draw < GROOM_CHANCE + MEET_CHANCE && farm.workers.length > 1) {
    walkToRoom(farm, ant, 'meet', room, drawUnhurriedDuration(farm, 100, 220));
  } else {
    startRest(farm, ant, room);
  }
}
