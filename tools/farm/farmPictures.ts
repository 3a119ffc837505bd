import type { SkImage } from '@shopify/react-native-skia';

import type { Colony, SoilId } from '../../src/types/colony';
import type { Graphics } from '../../src/types/graphics';
import { renderImage } from '../../src/utils/rendering/common/canvas';
import { createFarmRenderer } from '../../src/utils/rendering/farm/createFarmRenderer';
import { createStillFrame } from '../../src/utils/rendering/stillFrame';
import { advanceColony } from '../../src/utils/simulation/colony/advanceColony';
import { SOIL_IDS } from '../../src/utils/simulation/colony/colonyValues';
import { createColony } from '../../src/utils/simulation/colony/createColony';
import { writeImageAsset } from '../assetFiles';

interface SquareView {
  centerX: number;
  centerY: number;
  sizeMm: number;
  sizePx: number;
}

const PIXEL_RATIO = 3;
const SWATCH_VIEW: SquareView = { centerX: 190, centerY: 250, sizeMm: 46, sizePx: 132 };
const FOUNDING_EGG_COUNT = 10;

function releaseQueen(soilId: SoilId): Colony {
  return createColony({ id: '', name: '', speciesId: 'harvester', soilId, seed: '48151623', createdAt: '' });
}

async function renderSquare(graphics: Graphics, colony: Colony, view: SquareView): Promise<SkImage> {
  const { centerX, centerY, sizeMm, sizePx } = view;
  const sizePt = sizePx / PIXEL_RATIO;
  const viewport = { widthPt: sizePt, heightPt: sizePt, pixelRatio: PIXEL_RATIO, overscanPt: 0 };
  const frame = createStillFrame({ centerX, centerY, scale: sizePt / sizeMm }, viewport, colony.tick);
  const renderer = await createFarmRenderer(graphics, colony);
  const image = renderImage(graphics, sizePx, sizePx, (canvas) => {
    canvas.scale(PIXEL_RATIO, PIXEL_RATIO);
    renderer.draw(canvas, colony, frame);
  });
  renderer.dispose();
  return image;
}

function renderFoundingQueen(graphics: Graphics): Promise<SkImage> {
  const colony = releaseQueen('loam');
  const { queen, broodCounts } = colony.farm;
  if (queen === null) throw new Error('colony.farm.queen is null after the release');
  const isStandingOnFloor = (): boolean => queen.toFooting === 'floor' && queen.arriveTick <= colony.tick;
  while (broodCounts.egg < FOUNDING_EGG_COUNT || !isStandingOnFloor()) advanceColony(colony, 1);
  return renderSquare(graphics, colony, { centerX: queen.toX, centerY: queen.toY - 9, sizeMm: 76, sizePx: 660 });
}

/** Writes the soil swatches of the New colony screen and the picture of the empty colony list. */
export async function writeFarmPictures(graphics: Graphics): Promise<void> {
  for (const soilId of SOIL_IDS) {
    writeImageAsset(
      graphics,
      `farm/soil-swatch-${soilId}.webp`,
      await renderSquare(graphics, releaseQueen(soilId), SWATCH_VIEW),
    );
  }
  writeImageAsset(graphics, 'farm/founding-queen.webp', await renderFoundingQueen(graphics));
}
