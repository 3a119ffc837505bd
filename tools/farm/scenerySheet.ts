import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '../../src/types/graphics';
import { renderImage } from '../../src/utils/rendering/common/canvas';
import {
  SCENERY_SHEET_WIDTH_PX,
  SCENERY_SPRITES,
  type SceneryName,
} from '../../src/utils/rendering/farm/sceneryLayout';
import { type ArtContext, renderArt } from './artContext';
import { drawDroplet, drawLampGlow, drawMistCone, drawShadow } from './atmosphere';
import { drawClosedPort, drawDish, drawHopper, drawNozzle, drawOpenPort } from './fittings';
import { drawClover, drawGrassTuft, drawMossCushion, drawMould, drawRoots, drawSeededGrass } from './plants';

const SPRITE_PAINTERS: Record<SceneryName, (art: ArtContext) => void> = {
  seededGrass: drawSeededGrass,
  tallGrass: (art) => drawGrassTuft(art, 22, 37),
  shortGrass: (art) => drawGrassTuft(art, 13, 20),
  clover: drawClover,
  roundMoss: (art) => drawMossCushion(art, 9, 5),
  flatMoss: (art) => drawMossCushion(art, 10.4, 3),
  longRoot: (art) => drawRoots(art, [1.5], 78),
  forkedRoot: (art) => drawRoots(art, [0.9, 2.1], 44),
  shortRoot: (art) => drawRoots(art, [1.9], 28),
  denseMould: (art) => drawMould(art, 800),
  sparseMould: (art) => drawMould(art, 260),
  fullHopper: (art) => drawHopper(art, 170),
  emptyHopper: (art) => drawHopper(art, 0),
  dish: drawDish,
  nozzle: drawNozzle,
  closedPort: drawClosedPort,
  openPort: drawOpenPort,
  lampGlow: drawLampGlow,
  mistCone: drawMistCone,
  droplet: drawDroplet,
  shadow: drawShadow,
};

export function createScenerySheet(graphics: Graphics): SkImage {
  const heightPx = Math.max(...Object.values(SCENERY_SPRITES).map(({ sourcePx }) => sourcePx.y + sourcePx.height));
  return renderImage(graphics, SCENERY_SHEET_WIDTH_PX, heightPx, (canvas) => {
    (Object.keys(SPRITE_PAINTERS) as SceneryName[]).forEach((name, seed) => {
      const { extentMm, sourcePx, pixelsPerMm } = SCENERY_SPRITES[name];
      const drawSprite = (art: ArtContext): void => {
        art.canvas.scale(pixelsPerMm, pixelsPerMm);
        art.canvas.translate(-extentMm.x, -extentMm.y);
        SPRITE_PAINTERS[name](art);
      };
      canvas.drawImage(renderArt(graphics, sourcePx.width, sourcePx.height, drawSprite, seed), sourcePx.x, sourcePx.y);
    });
  });
}
