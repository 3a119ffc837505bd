import type { Ant } from '../../../../types/ant';
import type { Farm } from '../../../../types/farm';
import { roundTo } from '../../../math';
import { nextChance, pickItem } from '../../random/randomStream';
import { TICKS_PER_DAY } from '../../time/calendar';
import { removeWorker } from '../adults';
import { getCurrentRoom, getRouteTo, setDestination, startTask, walkToRoom } from '../movement';
import { getRoomFloorY } from '../nest/roomShape';
import type { Room } from '../../../../types/farmNest';
import { startPatrol } from './idle';

/** About this many undertakers answer each corpse. */
const UNDERTAKERS_PER_CORPSE = 3;
/** A corpse that nobody collects crumbles after this long. */
const CORPSE_DECAY_TICKS = 60 * TICKS_PER_DAY;
const MIDDEN_DAILY_DECAY_RATIO = 0.02;

/** The worker dies where she stands in room. */
export function killWorker(farm: Farm, worker: Ant, room: Room): void {
  removeWorker(farm, worker);
  const y = roundTo(getRoomFloorY(room, worker.toX), 10);
  farm.corpses.push({ id: worker.id, roomId: room.id, x: worker.toX, y, sizeMm: worker.sizeMm, deathTick: farm.tick });
}

export function startUndertaking(farm: Farm, undertaker: Ant): void {
  const { midden, storage } = farm.nest.usableRooms;
  if (midden.length === 0) return startPatrol(farm, undertaker);
  if (nextChance(farm.random, (farm.corpses.length * UNDERTAKERS_PER_CORPSE) / farm.roleCounts.undertaker)) {
    const corpse = pickItem(farm.random, farm.corpses);
    const route = getRouteTo(farm, undertaker, farm.nest.rooms[corpse.roomId].nodeId);
    undertaker.targetId = corpse.id;
    setDestination(undertaker, route, corpse.x, corpse.y, 'floor');
    return startTask(farm, undertaker, 'collectCorpse', 12);
  }
  const store = pickItem(farm.random, storage);
  if (store.refuseCount > 0) walkToRoom(farm, undertaker, 'collectRefuse', store, 12);
  else startPatrol(farm, undertaker);
}

function carryToMidden(farm: Farm, undertaker: Ant, load: 'corpse' | 'refuse'): void {
  undertaker.load = load;
  walkToRoom(farm, undertaker, 'carryToMidden', pickItem(farm.random, farm.nest.usableRooms.midden), 10);
}

export function finishCollectingCorpse(farm: Farm, undertaker: Ant): void {
  const index = farm.corpses.findIndex(({ id }) => id === undertaker.targetId);
  if (index < 0) return;
  farm.corpses.splice(index, 1);
  carryToMidden(farm, undertaker, 'corpse');
  farm.events.push({ type: 'corpseCarried', ant: undertaker });
}

export function finishCollectingRefuse(farm: Farm, undertaker: Ant): void {
  const room = getCurrentRoom(farm, undertaker);
  if (!room || room.refuseCount === 0) return;
  room.refuseCount--;
  carryToMidden(farm, undertaker, 'refuse');
}

export function finishCarryingToMidden(farm: Farm, undertaker: Ant): void {
  const midden = getCurrentRoom(farm, undertaker);
  if (midden) midden.refuseCount++;
  undertaker.load = null;
}

/** Rots the midden, and any long-dead ants, by one day. */
export function decayWaste(farm: Farm): void {
  for (const midden of farm.nest.usableRooms.midden) {
    midden.refuseCount -= Math.floor(midden.refuseCount * MIDDEN_DAILY_DECAY_RATIO);
  }
  farm.corpses = farm.corpses.filter((corpse) => farm.tick - corpse.deathTick < CORPSE_DECAY_TICKS);
}
