import type { ItemKind } from '../../../types/antSprite';
import type { Room } from '../../../types/farmNest';
import type { Species } from '../../../types/species';
import { lerp } from '../../math';
import { getRoomCeilingY, getRoomFloorY } from '../../simulation/farm/nest/roomShape';
import { getRoomPurpose } from '../../simulation/farm/nest/roomLabel';
import { hashToFloat } from '../../simulation/random/hash';
import { getDrawnLengthMm } from './antSize';

/** A heap of one kind of thing on a room's floor, in the shape of half an ellipse. */
export interface Pile {
  /** Each item is one of these, chosen at random. */
  kinds: ItemKind[];
  itemCount: number;
  itemLengthMm: number;
  centerX: number;
  /** The size at itemCount. */
  halfWidthMm: number;
  heightMm: number;
}

export interface PileItem {
  kind: ItemKind;
  variant: number;
  x: number;
  y: number;
  angle: number;
  lengthMm: number;
}

interface PileStyle {
  kinds: ItemKind[];
  itemLengthMm: number;
  /** The area that one item adds to the pile, as a fraction of the square of its length. */
  areaRatio: number;
  /** The pile's center and greatest half width as fractions of the room's half width, and its greatest height. */
  offsetRatio: number;
  widthRatio: number;
  heightRatio: number;
}

const GOLDEN_RATIO_FRACTION = 0.618034;
const MAX_ITEM_COUNT = 220;
const MAIN_PILE = { offsetRatio: 0.08, widthRatio: 0.74, heightRatio: 0.55 };
const SIDE_PILE = { widthRatio: 0.26, heightRatio: 0.36 };
/** Piles show the square root of a store, so that both a founding queen's crumbs and a full granary read well. */
const FIRST_FOOD_ITEM_UG = 45;
const FULL_GARDEN_UG = 260_000;

function createPile(room: Room, style: PileStyle, count: number): Pile {
  const maxHalfWidthMm = (room.widthMm / 2) * style.widthRatio;
  const maxHeightMm = room.heightMm * style.heightRatio;
  const capacity = ((Math.PI / 2) * maxHalfWidthMm * maxHeightMm) / (style.areaRatio * style.itemLengthMm ** 2);
  const itemCount = Math.min(Math.ceil(count), Math.ceil(capacity), MAX_ITEM_COUNT);
  const sizeRatio = Math.sqrt(itemCount / capacity);
  const side = room.id % 2 === 0 ? 1 : -1;
  return {
    kinds: style.kinds,
    itemCount,
    itemLengthMm: style.itemLengthMm,
    centerX: room.x + (side * style.offsetRatio * room.widthMm) / 2,
    halfWidthMm: maxHalfWidthMm * sizeRatio,
    heightMm: maxHeightMm * sizeRatio,
  };
}

function createFoodPile(room: Room, { diet }: Species): Pile {
  const storedUg = room.sugarUg + room.proteinUg;
  if (room.type === 'fungus') {
    const garden = {
      kinds: ['fungus' as const],
      itemLengthMm: 9,
      areaRatio: 0.19,
      offsetRatio: 0,
      widthRatio: 0.84,
      heightRatio: 0.78,
    };
    const fullCount = createPile(room, garden, MAX_ITEM_COUNT).itemCount;
    return createPile(room, garden, fullCount * Math.sqrt(storedUg / FULL_GARDEN_UG));
  }
  const kinds: ItemKind[] = [];
  if (room.sugarUg > 0) kinds.push(diet.sugarLoad);
  if (room.proteinUg > 0) kinds.push(diet.proteinLoad);
  const isLeaf = diet.sugarLoad === 'leafFragment';
  const shape = room.type === 'food' ? MAIN_PILE : { ...SIDE_PILE, offsetRatio: -0.72 };
  const style = { kinds: isLeaf ? ['fungus' as const] : kinds, itemLengthMm: 4.6, areaRatio: 0.21, ...shape };
  return createPile(room, style, Math.sqrt(storedUg / FIRST_FOOD_ITEM_UG));
}

/** Returns what lies in room, back to front. A pile shows every brood item until it fills its share of the room. */
export function listPiles(room: Room, species: Species): Pile[] {
  const purpose = getRoomPurpose(room);
  const { min, max } = species.workerLengthMm;
  const workerLengthMm = getDrawnLengthMm((min + max) / 2, false);
  const getShape = (isMain: boolean, offsetRatio: number): typeof MAIN_PILE =>
    isMain ? MAIN_PILE : { ...SIDE_PILE, offsetRatio };
  const createBroodPile = (
    stage: 'egg' | 'larva' | 'pupa',
    lengthRatio: number,
    areaRatio: number,
    offsetRatio: number,
  ): Pile => {
    const style = {
      kinds: [stage],
      itemLengthMm: workerLengthMm * lengthRatio,
      areaRatio,
      ...getShape(purpose === stage, offsetRatio),
    };
    return createPile(room, style, room.broodCounts[stage]);
  };
  const refuseKinds: ItemKind[] = purpose === 'midden' ? ['refuse', 'refuse', 'husk', 'corpse'] : ['refuse', 'husk'];
  const refuseStyle = {
    kinds: refuseKinds,
    itemLengthMm: 3.8,
    areaRatio: 0.17,
    ...getShape(purpose === 'midden', 0.78),
  };
  return [
    createFoodPile(room, species),
    createPile(room, refuseStyle, room.refuseCount),
    createBroodPile('pupa', 0.7, 0.2, -0.55),
    createBroodPile('larva', 0.62, 0.2, -0.25),
    createBroodPile('egg', 0.3, 0.26, 0.5),
  ].filter((pile) => pile.itemCount > 0);
}

/** Items lie on a spiral from the pile's center, so that adding one leaves the others where they are. */
export function listPileItems(room: Room, pile: Pile): PileItem[] {
  const items: PileItem[] = [];
  for (let index = pile.itemCount - 1; index >= 0; index--) {
    const key = room.id * 1024 + index;
    const radiusRatio = Math.sqrt((index + 0.3) / pile.itemCount);
    const direction = Math.PI * ((0.5 + index * GOLDEN_RATIO_FRACTION) % 1);
    const lengthMm = pile.itemLengthMm * lerp(0.8, 1.1, hashToFloat(key, 1));
    const x = pile.centerX + Math.cos(direction) * radiusRatio * pile.halfWidthMm;
    const rise = Math.sin(direction) ** 1.5 * radiusRatio * pile.heightMm;
    const y = Math.max(getRoomFloorY(room, x) - lengthMm * 0.12 - rise, getRoomCeilingY(room, x) + lengthMm * 0.2);
    const choice = hashToFloat(key, 2);
    items.push({
      kind: pile.kinds[Math.floor(choice * pile.kinds.length)],
      variant: Math.floor(choice * 997),
      x,
      y,
      angle: (hashToFloat(key, 3) - 0.5) * 1.5,
      lengthMm,
    });
  }
  return items;
}
