import type { Colony } from '../../../types/colony';
import type { Graphics } from '../../../types/graphics';
import type { LiveFrame } from '../../../types/liveFrame';
import type { Rectangle, SceneRenderer } from '../../../types/scene';
import { FARM_HEIGHT_MM, FARM_WIDTH_MM } from '../../simulation/farm/farmGeometry';
import { withTransform } from '../common/canvas';
import { createDrawingScope } from '../common/drawingScope';
import { createFarmFramePainter } from './farmFramePainter';
import { computeRoomLight } from './lighting';
import { drawLodgeImage, loadLodgeImages } from './lodgeImages';
import { getOutdoorConditions, type OutdoorConditions } from './outdoorConditions';
import { createPropPainter } from './propPainter';
import { createRoomPaints, type RoomPaints } from './roomPaints';
import { createScopedCache } from './scopedCache';
import { createWindowView } from './windowView';

/** The room's paints are rebuilt when the daylight or the cloud has changed by one of this many steps. */
const LIGHT_STEP_COUNT = 96;

function getVisibleRect({ camera, viewport }: LiveFrame): Rectangle {
  const width = (viewport.widthPt + 2 * viewport.overscanPt) / camera.scale;
  const height = (viewport.heightPt + 2 * viewport.overscanPt) / camera.scale;
  return { x: camera.centerX - width / 2, y: camera.centerY - height / 2, width, height };
}

/** Returns the parts of visibleRect that the farm does not cover, so that the room's shader runs only there. */
function listRectsAroundGlass({ x, y, width, height }: Rectangle): Rectangle[] {
  return [
    { x, y, width, height: -y },
    { x, y: FARM_HEIGHT_MM, width, height: y + height - FARM_HEIGHT_MM },
    { x, y: 0, width: -x, height: FARM_HEIGHT_MM },
    { x: FARM_WIDTH_MM, y: 0, width: x + width - FARM_WIDTH_MM, height: FARM_HEIGHT_MM },
  ].filter((rect) => rect.width > 0 && rect.height > 0);
}

function getLightKey({ farm: { habitat } }: Colony, { sky, overcast }: OutdoorConditions, frame: LiveFrame): string {
  const steps = [sky.daylight, sky.twilight, overcast].map((ratio) => Math.round(ratio * LIGHT_STEP_COUNT));
  return [frame.lodgeLayout.id, habitat.lightMode, habitat.lightColor, habitat.brightness, ...steps].join();
}

/** Draws the room, the window, the props and the farm's frame. The farm's renderer then covers the glass. */
export async function createLodgeRenderer(graphics: Graphics): Promise<SceneRenderer<LiveFrame>> {
  const scope = createDrawingScope(graphics);
  const images = await loadLodgeImages(scope);
  const farmFrame = await createFarmFramePainter(scope, images);
  const windowView = createWindowView(scope, images);
  const props = createPropPainter(scope, images);
  const paintCache = scope.track(createScopedCache<RoomPaints>(graphics));

  return {
    draw(canvas, colony, frame) {
      const { camera, viewport, lodgeLayout: layout } = frame;
      const roomRects = listRectsAroundGlass(getVisibleRect(frame));
      if (roomRects.length === 0) return false;

      const conditions = getOutdoorConditions(colony, frame.sky);
      const paints = paintCache.getValue(getLightKey(colony, conditions, frame), (paintScope) => {
        const light = computeRoomLight(conditions.sky, conditions.overcast, colony.farm.habitat);
        return createRoomPaints(paintScope, images, layout, light);
      });
      const placement = {
        x: viewport.widthPt / 2 - camera.centerX * camera.scale,
        y: viewport.heightPt / 2 - camera.centerY * camera.scale,
        scale: camera.scale,
      };
      let isAnimating = false;
      withTransform(canvas, placement, () => {
        for (const rect of roomRects) canvas.drawRect(rect, paints.room);
        windowView.draw(canvas, colony.seed, conditions, frame);
        for (const furnitureId of ['window', 'shelves'] as const) {
          drawLodgeImage(
            graphics,
            canvas,
            images[layout.id][furnitureId],
            layout.furnitureRects[furnitureId],
            paints.shelf,
          );
        }
        farmFrame.draw(canvas, colony.farm, paints);
        isAnimating = props.draw(canvas, frame, paints);
      });
      return isAnimating;
    },
    dispose: scope.dispose,
  };
}
