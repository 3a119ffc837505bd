import type { Ant } from '../../../../types/ant';
import type { Farm } from '../../../../types/farm';
import type { Room, Route } from '../../../../types/farmNest';
import { nextFloat, nextIndex, nextInRange, pickItem } from '../../random/randomStream';
import {
  drawDuration,
  setDestination,
  setRoomDestination,
  startTask,
  walkOnSurface,
  walkToRoom,
  workInPlace,
} from '../movement';
import { createRoute, getWanderRoute, WANDER_VARIANT_COUNT } from '../nest/routes';
import { pickSpaciousRoom } from '../roomChoice';

const REST_TICKS = { min: 140, max: 380 };
const CALM_REST_RATIO = 1.3;
/** In a young colony every worker is needed, and rests are this much shorter. */
const YOUNG_COLONY_WORKER_COUNT = 30;
const YOUNG_COLONY_REST_RATIO = 0.5;
const GROOM_CHANCE = 0.08;
const MEET_CHANCE = 0.08;
const REST_IN_PASSAGE_CHANCE = 0.07;
const REST_ELSEWHERE_CHANCE = 0.3;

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

/** She wanders along any passage to a neighbouring room or, failing that, heads for a random one. */
export function startPatrol(farm: Farm, ant: Ant, task: 'patrol' | 'inspectWalls' = 'patrol'): void {
  const { nest } = farm;
  const workTicks = drawDuration(farm, 20, 90);
  const route = ant.toFooting === 'surface' ? null : pickWanderRoute(farm, ant);
  const room = route && nest.nodes[route.endNodeId].room;
  if (!room) return walkToRoom(farm, ant, task, pickSpaciousRoom(farm, nest.usableRooms.all), workTicks);
  setRoomDestination(farm, ant, route, room);
  startTask(farm, ant, task, workTicks);
}

/** The ant must be on the surface. */
export function returnToEntrance(farm: Farm, ant: Ant): void {
  walkOnSurface(farm, ant, 'returnToNest', farm.nest.mound.x, 0);
}

/** Starts a rest or, now and then, a spell of grooming or a meeting with a nestmate. */
export function startBreak(farm: Farm, ant: Ant, room: Room): void {
  const draw = nextFloat(farm.random);
  if (draw < GROOM_CHANCE) {
    workInPlace(farm, ant, 'groom', drawDuration(farm, 40, 100));
  } else if (draw < GROOM_CHANCE + MEET_CHANCE && farm.workers.length > 1) {
    walkToRoom(farm, ant, 'meet', room, drawDuration(farm, 30, 80));
  } else {
    const colonyRatio = farm.workers.length < YOUNG_COLONY_WORKER_COUNT ? YOUNG_COLONY_REST_RATIO : 1;
    const restTicks =
      drawDuration(farm, REST_TICKS.min, REST_TICKS.max) * colonyRatio * (ant.nature === 'calm' ? CALM_REST_RATIO : 1);
    if (draw > 1 - REST_IN_PASSAGE_CHANCE && tryRestingInPassage(farm, ant, restTicks | 0)) return;
    // Nobody rests where the work is crowded or dirty.
    const isMoving =
      draw > 1 - REST_ELSEWHERE_CHANCE || room.type === 'midden' || room.type === 'food' || room.type === 'queen';
    walkToRoom(farm, ant, 'rest', isMoving ? pickSpaciousRoom(farm, farm.nest.usableRooms.all) : room, restTicks | 0);
  }
}
