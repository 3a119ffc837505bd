import serifFont from '@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf';
import sansFont from '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';
import type { SkCanvas } from '@shopify/react-native-skia';

import type { Farm } from '../../../types/farm';
import type { DrawingScope } from '../common/drawingScope';
import { createTextPainter } from '../text/textPainter';
import { FRAME_RECTS, NAME_PLATE_RECT, READOUT_RECT } from './artLayout';
import { drawLodgeImage, type LodgeImages } from './lodgeImages';
import type { RoomPaints } from './roomPaints';

export interface FarmFramePainter {
  draw(canvas: SkCanvas, farm: Farm, paints: RoomPaints): void;
}

const SOLID_PART_IDS = ['leftPost', 'rightPost', 'plinth', 'lampBar'] as const;
const TEXT_SIZE_MM = 6.6;
const TEXT_BASELINE_Y = 411.7;
const NAME_X = NAME_PLATE_RECT.x + NAME_PLATE_RECT.width / 2;
/** Right of the heat mat's indicator. */
const TEMPERATURE_X = READOUT_RECT.x + READOUT_RECT.width * 0.61;
const TUBE_CORE_RECT = { x: 6, y: -2.3, width: 288, height: 2.2 };

/** Draws everything of the farm that lies outside its glass. The painter's Skia objects belong to scope. */
export async function createFarmFramePainter(scope: DrawingScope, images: LodgeImages): Promise<FarmFramePainter> {
  const { graphics } = scope;
  const [nameText, temperatureText] = await Promise.all(
    [serifFont, sansFont].map(async (source) =>
      scope.track(createTextPainter(graphics, scope.track(await graphics.loadTypeface(source)), TEXT_SIZE_MM)),
    ),
  );
  const namePaint = scope.createPaint('#38200a');
  const temperaturePaint = scope.createPaint('#ffb45a');
  const emissivePaint = scope.createPaint('#ffffff');
  const tubeCorePaint = scope.createPaint('#ffffffb0');

  return {
    draw(canvas, { habitat, species }, paints) {
      for (const partId of SOLID_PART_IDS) {
        drawLodgeImage(graphics, canvas, images.shared[partId], FRAME_RECTS[partId], paints.frame);
      }
      drawLodgeImage(graphics, canvas, images.shared.lampTube, FRAME_RECTS.lampTube, paints.tubeGlow);
      if (habitat.lightMode !== 'off') canvas.drawRect(TUBE_CORE_RECT, tubeCorePaint);
      if (habitat.heatMatOn) {
        drawLodgeImage(graphics, canvas, images.shared.heatMatGlow, FRAME_RECTS.heatMatGlow, emissivePaint);
      }
      nameText.drawText(canvas, species.scientificName, NAME_X, TEXT_BASELINE_Y, namePaint, 0.5);
      const temperature = `${Math.round(habitat.temperatureC)} °C`;
      temperatureText.drawText(canvas, temperature, TEMPERATURE_X, TEXT_BASELINE_Y, temperaturePaint, 0.5);
    },
  };
}
