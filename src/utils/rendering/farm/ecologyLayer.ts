import type { SkCanvas } from '@shopify/react-native-skia';

import type { AntSprites } from '../../../types/antSprite';
import type { Farm } from '../../../types/farm';
import type { FarmLayer } from '../../../types/farmRendering';
import type { Graphics } from '../../../types/graphics';
import { clamp, lerp, TAU } from '../../math';
import { DAMP_PATCH, FARM_WIDTH_MM } from '../../simulation/farm/farmGeometry';
import { getSurfaceY } from '../../simulation/farm/nest/surface';
import { hashToFloat } from '../../simulation/random/hash';
import { createSpriteBatch } from '../ant/spriteBatch';
import { createPictureCache } from './pictureCache';
import type { SceneryPainter } from './sceneryPainter';

const MAX_MOULD_PATCH_COUNT = 70;
const MOULD_TINT = '#f4f4dc';
const MAX_SPRINGTAIL_COUNT = 28;
const SPRINGTAIL_LENGTH_MM = 4.2;
const SPRINGTAIL_RADIANS_PER_TICK = 0.012;

/** Returns the site of a mould patch or a springtail. Later sites lie further from the mister. */
function getDampSite({ nest }: Farm, index: number, salt: number): { x: number; y: number } {
  const reachMm = DAMP_PATCH.radiusMm * 0.6 + index * 3.6;
  const unboundedX = DAMP_PATCH.x + (hashToFloat(index, salt) * 2 - 1) * reachMm;
  const x = clamp(unboundedX > FARM_WIDTH_MM ? DAMP_PATCH.x * 2 - unboundedX : unboundedX, 4, FARM_WIDTH_MM - 4);
  return { x, y: getSurfaceY(nest, x) + 4 + hashToFloat(index, salt + 1) * Math.min(26, 10 + index) };
}

function drawMould(canvas: SkCanvas, drawScenery: SceneryPainter, farm: Farm, patchCount: number): void {
  for (let index = 0; index < patchCount; index++) {
    const maturity = Math.min(1, patchCount - index);
    const scale = lerp(0.75, 1.35, hashToFloat(index, 13)) * lerp(0.5, 1, maturity);
    const name = index % 3 === 0 ? 'denseMould' : 'sparseMould';
    drawScenery(canvas, name, {
      ...getDampSite(farm, index, 11),
      scale,
      isMirrored: index % 2 === 1,
      opacity: maturity * 0.75,
      tint: MOULD_TINT,
    });
  }
}

/** Draws the mould and the springtails that graze it. The simulation counts both, and their positions are cosmetic. */
export function createEcologyLayer(graphics: Graphics, sprites: AntSprites, drawScenery: SceneryPainter): FarmLayer {
  const mouldCache = createPictureCache(graphics);
  const batch = createSpriteBatch(graphics, sprites);
  return {
    draw(canvas, farm, view) {
      const { mouldPct, springtails } = farm.ecology;
      const patchCount = Math.round(MAX_MOULD_PATCH_COUNT * (mouldPct / 100) ** 0.7 * 4) / 4;
      mouldCache.draw(canvas, `${patchCount} ${farm.nest.mound.heightMm}`, (pictureCanvas) =>
        drawMould(pictureCanvas, drawScenery, farm, patchCount),
      );

      batch.begin(view.pixelsPerMm);
      const springtailCount = Math.min(Math.floor(springtails), MAX_SPRINGTAIL_COUNT);
      for (let index = 0; index < springtailCount; index++) {
        const { x, y } = getDampSite(farm, index % Math.max(4, Math.floor(patchCount)), 11);
        const direction = index % 2 === 0 ? 1 : -1;
        // The circuit leads below the mould, where a white springtail shows against the soil.
        const radiusMm = 7 + (index % 5);
        const angle = direction * (view.frame.time * SPRINGTAIL_RADIANS_PER_TICK * (4 / radiusMm) + index * 2.4);
        const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
        const heading = angle + (direction * TAU) / 4;
        batch.addItem(
          'springtail',
          index,
          x + cosine * radiusMm * 1.3,
          y + (1.7 + sine * 0.5) * radiusMm,
          heading,
          SPRINGTAIL_LENGTH_MM,
        );
      }
      batch.draw(canvas);
    },
    dispose() {
      mouldCache.dispose();
      batch.dispose();
    },
  };
}
