import type { ItemKind, SpriteBatch } from '../../../../types/antSprite';
import type { FoodSourceKind } from '../../../../types/island';
import type { MapScene } from '../../../../types/islandMap';
import { GOLDEN_ANGLE, TAU } from '../../../math';
import { hashToFloat } from '../../../simulation/random/hash';
import { isInView, projectX, projectY } from '../mapView';
import { getEnlargement } from '../zoomLevels';

const MIN_SCALE = 70;

/** A full source is a pile of maxCount items, of which the outermost go first. */
const FOOD_PILES: Record<FoodSourceKind, { kind: ItemKind; maxCount: number; lengthM: number }> = {
  seeds: { kind: 'seed', maxCount: 14, lengthM: 0.0042 },
  honeydew: { kind: 'droplet', maxCount: 8, lengthM: 0.004 },
  insect: { kind: 'cricket', maxCount: 1, lengthM: 0.022 },
  leaves: { kind: 'leaf', maxCount: 4, lengthM: 0.016 },
};

export function addFoodSprites(batch: SpriteBatch, { view, island }: MapScene): void {
  if (view.scale < MIN_SCALE) return;
  // Piles are enlarged less than ants, or they would hide the trail.
  const pointsPerMeter = view.scale * getEnlargement(view.scale) ** 0.75;
  for (const food of island.foodSources) {
    const { kind, maxCount, lengthM } = FOOD_PILES[food.kind];
    const lengthPt = lengthM * pointsPerMeter;
    if (!isInView(view, food, 3 * lengthPt)) continue;
    const itemCount = Math.ceil((maxCount * food.amountG) / food.initialAmountG);
    for (let index = 0; index < itemCount; index++) {
      const distancePt = Math.sqrt(index) * lengthPt * 0.55;
      const x = projectX(view, food.x) + Math.cos(index * GOLDEN_ANGLE) * distancePt;
      const y = projectY(view, food.y) + Math.sin(index * GOLDEN_ANGLE) * distancePt;
      batch.addItem(kind, index, x, y, hashToFloat(food.id, index) * TAU, lengthPt);
    }
  }
}
