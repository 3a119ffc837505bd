import type { AntSprites, ItemKind, SpriteBatch } from '../../../types/antSprite';
import type { Farm, FoodItem } from '../../../types/farm';
import type { FarmNest } from '../../../types/farmNest';
import type { FarmLayer } from '../../../types/farmRendering';
import type { Graphics } from '../../../types/graphics';
import { clamp, lerp } from '../../math';
import { hasWings } from '../../simulation/farm/adults';
import { getSurfaceY } from '../../simulation/farm/nest/surface';
import { hashToFloat } from '../../simulation/random/hash';
import { TICKS_PER_DAY } from '../../simulation/time/calendar';
import { createSpriteBatch } from '../ant/spriteBatch';
import { getDrawnLengthMm } from './antSize';

const DROP_DURATION_TICKS = 6;
const DROP_HEIGHT_MM = 95;
const BOUNCE_HEIGHT_MM = 3;
const DISH_RIM_HEIGHT_MM = 2.6;
const SLOPE_SPAN_MM = 6;
const MAX_CORPSE_COUNT = 30;
/** The queen's shed wings lie on the surface until this day. */
const WING_LIFETIME_DAYS = 45;

const WHOLE_FOODS = {
  sugar: { kind: 'sugarSide', lengthMm: 15 },
  fly: { kind: 'flySide', lengthMm: 15 },
  cricket: { kind: 'cricketSide', lengthMm: 27 },
} as const;
const MIN_WHOLE_FOOD_SCALE = 0.35;

interface Heap {
  kinds: ItemKind[];
  x: number;
  y: number;
  /** In radians. */
  slope: number;
  pieceCount: number;
}

/** The offsets of a heap's pieces in millimeters, in the order in which they remain as it is carried off. */
const HEAP_OFFSETS = [
  [0, -0.9], [3.4, -0.8], [-3.3, -0.9], [1.6, -2.3], [-1.8, -2.4], [6.4, -0.8], [-6.3, -0.8],
  [4.7, -2.2], [-4.8, -2.1], [0, -3.8], [3, -3.6], [-3.1, -3.5], [8.8, -0.7], [-8.9, -0.7],
]; // prettier-ignore
const PIECE_LENGTH_MM = 4.2;

/** Returns the height above the surface of food that was dropped ageTicks ago: a fall and one small bounce. */
export function getDropHeightMm(ageTicks: number): number {
  const progress = ageTicks / DROP_DURATION_TICKS;
  if (progress < 1) return DROP_HEIGHT_MM * (1 - Math.max(0, progress) ** 2);
  return BOUNCE_HEIGHT_MM * Math.sin(Math.PI * clamp((progress - 1) * 2.5, 0, 1));
}

/** Returns the angle, in radians, at which something that is lying at x rests on the surface. */
export function getSurfaceSlope(nest: FarmNest, x: number): number {
  return Math.atan2(getSurfaceY(nest, x + SLOPE_SPAN_MM) - getSurfaceY(nest, x - SLOPE_SPAN_MM), 2 * SLOPE_SPAN_MM);
}

function addHeap(batch: SpriteBatch, { kinds, x, y, slope, pieceCount }: Heap): void {
  for (let index = pieceCount - 1; index >= 0; index--) {
    const [offsetX, offsetY] = HEAP_OFFSETS[index];
    const angle = (hashToFloat(index, 5) - 0.5) * 1.1;
    batch.addItem(
      kinds[index % kinds.length],
      index,
      x + offsetX * Math.cos(slope),
      y + offsetY + offsetX * Math.sin(slope),
      angle + slope,
      PIECE_LENGTH_MM,
    );
  }
}

function addFoodItem(batch: SpriteBatch, { nest, species }: Farm, item: FoodItem, time: number): void {
  const remainingRatio = Math.min(1, item.remainingUg / item.initialUg);
  const pieceCount = Math.ceil(HEAP_OFFSETS.length * remainingRatio);
  const { x, type } = item;
  const surfaceY = getSurfaceY(nest, x);
  const slope = getSurfaceSlope(nest, x);
  if (type === 'auto') {
    const kinds = [species.diet.sugarLoad, species.diet.proteinLoad];
    addHeap(batch, { kinds, x, y: surfaceY - DISH_RIM_HEIGHT_MM + 0.8, slope, pieceCount });
    return;
  }
  const y = surfaceY - getDropHeightMm(time - item.placedTick);
  if (type === 'seeds') {
    addHeap(batch, { kinds: [species.diet.seedLoad], x, y, slope, pieceCount });
    return;
  }
  const { kind, lengthMm } = WHOLE_FOODS[type];
  batch.addItem(kind, item.id, x, y + 0.3, slope, lengthMm * lerp(MIN_WHOLE_FOOD_SCALE, 1, Math.sqrt(remainingRatio)));
}

function addShedWings(batch: SpriteBatch, { queen, nest, progress, tick }: Farm): void {
  if (queen === null || hasWings(queen) || tick > WING_LIFETIME_DAYS * TICKS_PER_DAY) return;
  const lengthMm = getDrawnLengthMm(queen.sizeMm, true) * 0.62;
  const y = getSurfaceY(nest, progress.wingsX) - 1.2;
  batch.addItem('wing', 0, progress.wingsX - 3, y, -0.12, lengthMm);
  batch.addItem('wing', 1, progress.wingsX + 2, y, Math.PI + 0.16, lengthMm);
}

/** Draws the food on the surface, the queen's shed wings, and the dead that await an undertaker. */
export function createLooseItemLayer(graphics: Graphics, sprites: AntSprites): FarmLayer {
  const batch = createSpriteBatch(graphics, sprites);
  return {
    draw(canvas, farm, view) {
      batch.begin(view.pixelsPerMm);
      addShedWings(batch, farm);
      // A nest without a queen is outdoors, where there is no dish.
      for (const item of farm.queen ? farm.foodItems : [])
        if (item.remainingUg > 0) addFoodItem(batch, farm, item, view.frame.time);
      for (const { id, x, y, sizeMm } of farm.corpses.slice(0, MAX_CORPSE_COUNT)) {
        const lengthMm = getDrawnLengthMm(sizeMm, false) * 0.7;
        batch.addItem('corpse', id, x, y - lengthMm * 0.2, hashToFloat(id, 6) - 0.5, lengthMm);
      }
      batch.draw(canvas);
    },
    dispose: batch.dispose,
  };
}
