import type { Graphics } from '../../src/types/graphics';
import type { LodgeLayoutId } from '../../src/types/lodge';
import type { Rectangle } from '../../src/types/scene';
import { renderImage } from '../../src/utils/rendering/common/canvas';
import { withDrawingScope } from '../../src/utils/rendering/common/drawingScope';
import {
  DESK_TILE,
  DIAL_EXTENT,
  FRAME_RECTS,
  SCREEN_EXTENT,
  TREE_SHEET_HEIGHT_PX,
  TREE_SHEET_WIDTH_PX,
  WALL_TILE,
} from '../../src/utils/rendering/lodge/artLayout';
import { LODGE_LAYOUTS } from '../../src/utils/rendering/lodge/lodgeLayout';
import { LOSSLESS_QUALITY, writeImageAsset } from '../assetFiles';
import { FRAME_DRAWINGS } from './farmFrame';
import { FURNITURE_DRAWINGS } from './furniture';
import { loadMaterials } from './materials';
import { createNoiseImage } from './noise';
import { createPainter, type Painter } from './painter';
import { drawShadedProp } from './propImages';
import { drawComputerScreen, drawLitDial } from './props/electronics';
import { drawDeskTile, drawWallTile } from './surfaces';
import { drawTreeSheet } from './trees';

// A phone shows the tall layout at about 3.3 pixels per millimeter, and a tablet the wide one at about 2.5.
const PROP_PIXELS_PER_MM: Record<LodgeLayoutId, number> = { tall: 7, wide: 5.5 };
const FURNITURE_PIXELS_PER_MM = 4.5;
const SURFACE_PIXELS_PER_MM = 4;
const FRAME_PIXELS_PER_MM = 8;
const EMISSIVE_PIXELS_PER_UNIT = 8;
const CLOUD_NOISE_PX = 256;

function listKeys<Key extends string>(record: Record<Key, unknown>): Key[] {
  return Object.keys(record) as Key[];
}

export async function generateLodgeAssets(graphics: Graphics): Promise<void> {
  const materials = await loadMaterials(graphics);

  function writeArtwork(name: string, rect: Rectangle, pixelsPerUnit: number, draw: (painter: Painter) => void): void {
    const [widthPx, heightPx] = [Math.round(rect.width * pixelsPerUnit), Math.round(rect.height * pixelsPerUnit)];
    const image = renderImage(graphics, widthPx, heightPx, (canvas) => {
      canvas.scale(widthPx / rect.width, heightPx / rect.height);
      canvas.translate(-rect.x, -rect.y);
      withDrawingScope(graphics, (scope) => draw(createPainter(canvas, scope, materials)));
    });
    writeImageAsset(graphics, `lodge/${name}.webp`, image, 93);
    image.dispose();
  }

  writeImageAsset(graphics, 'lodge/noise.webp', createNoiseImage(graphics, CLOUD_NOISE_PX), LOSSLESS_QUALITY);
  writeArtwork('wall', WALL_TILE, SURFACE_PIXELS_PER_MM, drawWallTile);
  writeArtwork('desk', DESK_TILE, SURFACE_PIXELS_PER_MM, drawDeskTile);
  writeArtwork('trees', { x: 0, y: 0, width: TREE_SHEET_WIDTH_PX, height: TREE_SHEET_HEIGHT_PX }, 1, drawTreeSheet);
  writeArtwork('computerScreen', SCREEN_EXTENT, EMISSIVE_PIXELS_PER_UNIT, drawComputerScreen);
  writeArtwork('radioDial', DIAL_EXTENT, EMISSIVE_PIXELS_PER_UNIT, drawLitDial);
  for (const partId of listKeys(FRAME_RECTS)) {
    writeArtwork(`frame/${partId}`, FRAME_RECTS[partId], FRAME_PIXELS_PER_MM, FRAME_DRAWINGS[partId]);
  }
  for (const layout of LODGE_LAYOUTS) {
    for (const furnitureId of listKeys(layout.furnitureRects)) {
      const draw = FURNITURE_DRAWINGS[layout.id][furnitureId];
      writeArtwork(
        `${layout.id}/${furnitureId}`,
        layout.furnitureRects[furnitureId],
        FURNITURE_PIXELS_PER_MM,
        (painter) => draw(painter, layout),
      );
    }
    for (const prop of layout.props) {
      writeArtwork(`${layout.id}/${prop.id}`, prop.imageRect, PROP_PIXELS_PER_MM[layout.id], (painter) =>
        drawShadedProp(painter, prop),
      );
    }
  }
}
