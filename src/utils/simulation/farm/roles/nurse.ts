import type { Ant, BroodItem } from '../../../../types/ant';
import type { Farm } from '../../../../types/farm';
import type { Room } from '../../../../types/farmNest';
import { nextChance, nextFloat, pickItem } from '../../random/randomStream';
import { findBroodItem, liftBroodItem, setDownBroodItem } from '../brood';
import { drawDuration, drawUnhurriedDuration, getCurrentRoom, walkToRoom } from '../movement';
import { getQueenRoom, pickSpaciousRoom } from '../roomChoice';
import { startPatrol } from './idle';

/** About this many nurses set out to attend the queen per round of decisions, whatever the colony's size. */
const RETINUE_COUNT = 12;
const MAX_ATTENDANCE_CHANCE = 0.25;
/** She checks up to this many items for one that lies in the wrong room. */
const INSPECTED_BROOD_COUNT = 3;
const FEEDING_CHANCE = 0.35;
const KEEP_SORTING_CHANCE = 0.5;
const GARDENING_CHANCE = 0.4;
const STAY_WITH_BROOD_CHANCE = 0.75;
/** The queen's chamber keeps this many eggs; nurses move the others to the egg rooms. */
const QUEEN_ROOM_EGG_COUNT = 40;

/** Returns true when the item lies in a room that is not meant for its stage, and a better one exists. */
function isMisplaced(farm: Farm, item: BroodItem): boolean {
  const { stage } = item;
  const room = farm.nest.rooms[item.roomId];
  if (room.broodStage === stage || item.isCarried) return false;
  const suitableRoomCount = farm.nest.usableRooms[stage].length;
  if (stage === 'egg' && room.type === 'queen') {
    return suitableRoomCount > 1 && room.broodCounts.egg > QUEEN_ROOM_EGG_COUNT;
  }
  return suitableRoomCount > 0 && (room.type !== 'fungus' || stage === 'egg');
}

function startBroodCare(farm: Farm, nurse: Ant, room: Room): void {
  let item = pickItem(farm.random, farm.brood);
  let needsMoving = isMisplaced(farm, item);
  for (let count = 1; count < INSPECTED_BROOD_COUNT && !needsMoving; count++) {
    item = pickItem(farm.random, farm.brood);
    needsMoving = isMisplaced(farm, item);
  }
  const broodRoom = farm.nest.rooms[item.roomId];
  const { storage } = farm.nest.usableRooms;
  if (needsMoving) {
    nurse.targetId = item.id;
    walkToRoom(farm, nurse, 'collectBrood', broodRoom, 8);
  } else if (item.stage === 'larva' && storage.length > 0 && nextChance(farm.random, FEEDING_CHANCE)) {
    nurse.targetId = broodRoom.id;
    walkToRoom(farm, nurse, 'collectLarvalFood', pickItem(farm.random, storage), 15);
  } else {
    const { egg, larva, pupa } = room.broodCounts;
    const isStaying = egg + larva + pupa > 0 && nextChance(farm.random, STAY_WITH_BROOD_CHANCE);
    walkToRoom(farm, nurse, 'tendBrood', isStaying ? room : broodRoom, drawUnhurriedDuration(farm, 110, 330));
  }
}

export function startNursing(farm: Farm, nurse: Ant, room: Room): void {
  const { fungus } = farm.nest.usableRooms;
  const draw = nextFloat(farm.random);
  if (farm.queen && draw < MAX_ATTENDANCE_CHANCE && draw * farm.roleCounts.nurse < RETINUE_COUNT) {
    walkToRoom(farm, nurse, 'attendQueen', getQueenRoom(farm), drawUnhurriedDuration(farm, 120, 320));
  } else if (fungus.length > 0 && draw > 1 - GARDENING_CHANCE) {
    const garden = room.type === 'fungus' ? room : pickSpaciousRoom(farm, fungus);
    walkToRoom(farm, nurse, 'tendFungus', garden, drawUnhurriedDuration(farm, 110, 330));
  } else if (farm.brood.length > 0) {
    startBroodCare(farm, nurse, room);
  } else {
    startPatrol(farm, nurse);
  }
}

/** The mouthful itself is accounted for in the colony's daily consumption. */
export function finishCollectingLarvalFood(farm: Farm, nurse: Ant): void {
  const store = getCurrentRoom(farm, nurse);
  if (!store || store.proteinUg === 0) return;
  nurse.load = farm.species.diet.proteinLoad;
  walkToRoom(farm, nurse, 'feedLarvae', farm.nest.rooms[nurse.targetId], drawDuration(farm, 30, 70));
}

export function finishFeedingLarvae(_farm: Farm, nurse: Ant): void {
  nurse.load = null;
}

export function finishCollectingBrood(farm: Farm, nurse: Ant): void {
  const item = findBroodItem(farm, nurse.targetId);
  if (!item || item.roomId !== getCurrentRoom(farm, nurse)?.id || !isMisplaced(farm, item)) return;
  const rooms = farm.nest.usableRooms[item.stage].filter((room) => room.id !== item.roomId);
  liftBroodItem(farm, item);
  nurse.load = item.stage;
  walkToRoom(farm, nurse, 'carryBrood', pickSpaciousRoom(farm, rooms), 10);
}

/** The item may have emerged, died or left for the island on the way. */
export function finishCarryingBrood(farm: Farm, nurse: Ant): void {
  const item = findBroodItem(farm, nurse.targetId);
  const room = getCurrentRoom(farm, nurse);
  nurse.load = null;
  if (!item || !room) return;
  setDownBroodItem(item, room);
  if (nextChance(farm.random, KEEP_SORTING_CHANCE)) startBroodCare(farm, nurse, room);
}
