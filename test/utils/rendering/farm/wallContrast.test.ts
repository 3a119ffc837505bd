import type { SkCanvas } from '@shopify/react-native-skia';

import type { SoilId } from '../../../../src/types/colony';
import type { Graphics } from '../../../../src/types/graphics';
import type { SpeciesId } from '../../../../src/types/species';
import { loadAntSprites } from '../../../../src/utils/rendering/ant/antSprites';
import { createAntSprite, createSpriteBatch } from '../../../../src/utils/rendering/ant/spriteBatch';
import { renderImage } from '../../../../src/utils/rendering/common/canvas';
import { withDrawingScope } from '../../../../src/utils/rendering/common/drawingScope';
import { loadFarmImages } from '../../../../src/utils/rendering/farm/farmImages';
import { createFarmView } from '../../../../src/utils/rendering/farm/farmView';
import { createGroundPainter } from '../../../../src/utils/rendering/farm/groundPainter';
import { createNestMask } from '../../../../src/utils/rendering/farm/nestMask';
import { SOIL_PALETTES } from '../../../../src/utils/rendering/farm/soilPalettes';
import { createStillFrame } from '../../../../src/utils/rendering/stillFrame';
import { SPECIES_IDS } from '../../../../src/utils/simulation/species/speciesCatalog';
import { createNodeGraphics } from '../../../../tools/nodeGraphics';
import { createInhabitedFarm } from './farmFixtures';

const SOIL_IDS = Object.keys(SOIL_PALETTES) as SoilId[];
const PIXELS_PER_MM = 3;
const luminances = new Map<SoilId | SpeciesId, number>();

/** Returns the mean WCAG relative luminance of the opaque pixels that draw produces. */
function measureLuminance(graphics: Graphics, width: number, height: number, draw: (canvas: SkCanvas) => void): number {
  const bytes = renderImage(graphics, width, height, draw).readPixels() as Uint8Array;
  const toLinear = (byte: number): number => (byte <= 10 ? byte / 255 / 12.92 : ((byte / 255 + 0.055) / 1.055) ** 2.4);
  const values: number[] = [];
  for (let index = 0; index < bytes.length; index += 4) {
    if (bytes[index + 3] < 250) continue;
    values.push(
      0.2126 * toLinear(bytes[index]) + 0.7152 * toLinear(bytes[index + 1]) + 0.0722 * toLinear(bytes[index + 2]),
    );
  }
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Measures the middle of the deepest room, where the lamp is weakest. */
async function measureWall(graphics: Graphics, soilId: SoilId): Promise<number> {
  const farm = createInhabitedFarm(1500);
  const room = farm.nest.usableRooms.all.reduce((deepest, other) => (other.floorY > deepest.floorY ? other : deepest));
  const area = { x: room.x - 12, y: room.floorY - room.heightMm * 0.7, width: 24, height: 10 };
  const viewport = { widthPt: 24, heightPt: 10, pixelRatio: PIXELS_PER_MM, overscanPt: 0 };
  const frame = createStillFrame({ centerX: room.x, centerY: area.y + 5, scale: 1 }, viewport, 0);
  const ground = {
    farm,
    view: createFarmView(farm, frame, area, null),
    mask: createNestMask(graphics).update(farm.nest, 0),
  };
  const images = await loadFarmImages(graphics, { speciesId: 'harvester', soilId });
  return measureLuminance(graphics, area.width * PIXELS_PER_MM, area.height * PIXELS_PER_MM, (canvas) => {
    canvas.scale(PIXELS_PER_MM, PIXELS_PER_MM);
    canvas.translate(-area.x, -area.y);
    withDrawingScope(graphics, (scope) =>
      createGroundPainter(scope, images, SOIL_PALETTES[soilId]).drawCavities(canvas, ground),
    );
  });
}

async function measureWorker(graphics: Graphics, speciesId: SpeciesId): Promise<number> {
  const sprites = await loadAntSprites(graphics, speciesId);
  const batch = createSpriteBatch(graphics, sprites);
  batch.begin(1);
  batch.addAnt({ ...createAntSprite(), x: 32, y: 32, length: 32 });
  const luminance = measureLuminance(graphics, 64, 64, (canvas) => batch.draw(canvas));
  sprites.dispose();
  return luminance;
}

beforeAll(async () => {
  const graphics = await createNodeGraphics();
  for (const soilId of SOIL_IDS) luminances.set(soilId, await measureWall(graphics, soilId));
  for (const speciesId of SPECIES_IDS) luminances.set(speciesId, await measureWorker(graphics, speciesId));
}, 120_000);

describe('contrast between a worker and the wall behind her', () => {
  it.each(SPECIES_IDS.flatMap((speciesId) => SOIL_IDS.map((soilId) => [speciesId, soilId] as const)))(
    'is at least 3:1 for %s in %s',
    (speciesId, soilId) => {
      const ratio = ((luminances.get(soilId) ?? NaN) + 0.05) / ((luminances.get(speciesId) ?? NaN) + 0.05);

      expect(ratio).toBeGreaterThanOrEqual(3);
    },
  );
});
