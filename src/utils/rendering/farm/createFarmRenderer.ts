import type { SkCanvas } from '@shopify/react-native-skia';

import type { Colony } from '../../../types/colony';
import type { FarmRendererOptions } from '../../../types/farmRendering';
import type { Graphics } from '../../../types/graphics';
import type { PickableRenderer, SceneFrame } from '../../../types/scene';
import { toDegrees } from '../../math';
import { FEEDER_X, MISTER_X, PORT_X, PORT_Y } from '../../simulation/farm/farmGeometry';
import { getSurfaceY } from '../../simulation/farm/nest/surface';
import { withTransform } from '../common/canvas';
import { createEcologyLayer } from './ecologyLayer';
import { GLASS_RECT } from './farmView';
import { createGlassLayer } from './glassLayer';
import { createLampPainter } from './lampPainter';
import { getSurfaceSlope } from './looseItemLayer';
import { createMistPainter } from './mistPainter';
import { createNestScene } from './nestScene';
import type { SceneryPainter } from './sceneryPainter';

/** The cover at which every plant is drawn full-grown. */
const LUSH_COVER_PCT = 75;

function drawFittings(canvas: SkCanvas, drawScenery: SceneryPainter, { farm, portState }: Colony): void {
  drawScenery(canvas, farm.nutrition.isAutoFeederOn ? 'fullHopper' : 'emptyHopper', { x: FEEDER_X, y: 0 });
  const dishPlacement = {
    x: FEEDER_X,
    y: getSurfaceY(farm.nest, FEEDER_X),
    degrees: toDegrees(getSurfaceSlope(farm.nest, FEEDER_X)),
  };
  withTransform(canvas, dishPlacement, () => drawScenery(canvas, 'dish', { x: 0, y: 0 }));
  drawScenery(canvas, 'nozzle', { x: MISTER_X, y: 0 });
  drawScenery(canvas, portState === 'open' ? 'openPort' : 'closedPort', { x: PORT_X, y: PORT_Y });
}

/** Returns the renderer of everything inside the glass. */
export async function createFarmRenderer(graphics: Graphics, options: FarmRendererOptions): Promise<PickableRenderer> {
  const scene = await createNestScene(graphics, options);
  const { scope, sprites, drawScenery } = scene;
  const lamp = createLampPainter(scope, drawScenery);
  const drawMist = createMistPainter(scope, drawScenery);
  const ecologyLayer = scope.track(createEcologyLayer(graphics, sprites, drawScenery));
  const glassLayer = scope.track(createGlassLayer(scope, drawScenery));

  function draw(canvas: SkCanvas, colony: Colony, frame: SceneFrame): boolean {
    const { farm } = colony;
    const { habitat, ecology } = farm;
    let isMisting = false;
    const isSceneUnsettled = scene.draw(canvas, farm, frame, {
      bounds: GLASS_RECT,
      vegetation: {
        mossCover: Math.min(1, ecology.mossPct / LUSH_COVER_PCT),
        grassCover: Math.min(1, ecology.grassPct / LUSH_COVER_PCT),
        clearingX: FEEDER_X,
        repeatCount: 0,
      },
      drawAir: () => lamp.drawAir(canvas, habitat),
      drawFixtures: (view) => {
        ecologyLayer.draw(canvas, farm, view);
        drawFittings(canvas, drawScenery, colony);
      },
      drawLight: (view) => {
        isMisting = drawMist(canvas, habitat, view);
        glassLayer.draw(canvas, farm, view);
        lamp.drawLight(canvas, habitat);
      },
    });
    return isSceneUnsettled || isMisting;
  }

  return { draw, findDrawnAnt: scene.findDrawnAnt, dispose: scope.dispose };
}
