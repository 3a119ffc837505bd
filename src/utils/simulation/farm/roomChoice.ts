import type { Farm } from '../../../types/farm';
import type { Room } from '../../../types/farmNest';
import { nextFloat, pickItem } from '../random/randomStream';

/** Picks one of rooms, which must not be empty, favouring the larger so that ants spread evenly over the space. */
export function pickSpaciousRoom(farm: Farm, rooms: readonly Room[]): Room {
  const first = pickItem(farm.random, rooms);
  if (rooms.length === 1) return first;
  const second = pickItem(farm.random, rooms);
  const firstSize = first.type === 'midden' ? 0 : first.widthMm * first.heightMm;
  const secondSize = second.type === 'midden' ? 0 : second.widthMm * second.heightMm;
  return nextFloat(farm.random) * (firstSize + secondSize) < firstSize ? first : second;
}

/** Returns the newest usable queen's chamber. Call it only once the founding chamber is dug. */
export function getQueenRoom(farm: Farm): Room {
  const rooms = farm.nest.usableRooms.queen;
  return rooms[rooms.length - 1];
}
