import type { Room, RoomPurpose } from '../../../../types/farmNest';

const ROOM_LABELS: Record<RoomPurpose, string> = {
  queen: 'Queen’s chamber',
  egg: 'Egg room',
  larva: 'Nursery',
  pupa: 'Pupa room',
  food: 'Food store',
  fungus: 'Fungus garden',
  midden: 'Midden',
  general: 'Resting room',
};

export function getRoomPurpose(room: Room): RoomPurpose {
  return room.type === 'brood' ? (room.broodStage ?? 'larva') : room.type;
}

/** Returns the room's name in the player's words. */
export function getRoomLabel(room: Room): string {
  return ROOM_LABELS[getRoomPurpose(room)];
}
