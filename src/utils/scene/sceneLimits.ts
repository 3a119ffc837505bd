import type { CameraLimits, SceneArea } from '../../types/camera';
import type { Colony } from '../../types/colony';
import type { SceneId } from '../../types/colonyView';
import type { Insets, WindowSize } from '../../types/layout';
import type { LodgeLayout } from '../../types/lodge';
import type { Rectangle } from '../../types/scene';
import { getFitScale } from '../rendering/camera/cameraMath';
import { getLodgeLayout } from '../rendering/lodge/lodgeLayout';
import { FARM_HEIGHT_MM, FARM_WIDTH_MM } from '../simulation/farm/farmGeometry';

/** Points per millimetre in the farm and a nest, points per metre on the island. */
const MAX_SCALES: Record<SceneId, number> = { farm: 40, nest: 20, island: 18_000 };
const GLASS_RECT: Rectangle = { x: 0, y: 0, width: FARM_WIDTH_MM, height: FARM_HEIGHT_MM };
const SEA_MARGIN_M = 8;
const MIN_FREE_HEIGHT_RATIO = 0.25;

export function createSceneArea({ width, height }: WindowSize, insets: Insets, coveredBottomPt: number): SceneArea {
  const overviewRect = {
    x: insets.left,
    y: insets.top,
    width: Math.max(1, width - insets.left - insets.right),
    height: Math.max(1, height - insets.top - insets.bottom),
  };
  const uncoveredHeight = Math.min(overviewRect.height, height - insets.top - coveredBottomPt);
  const freeHeight = Math.max(uncoveredHeight, overviewRect.height * MIN_FREE_HEIGHT_RATIO);
  return { widthPt: width, heightPt: height, overviewRect, freeRect: { ...overviewRect, height: freeHeight } };
}

export function getAreaLodgeLayout({ overviewRect }: SceneArea): LodgeLayout {
  return getLodgeLayout(overviewRect.width / overviewRect.height);
}

function getSceneBounds(sceneId: SceneId, area: SceneArea, { terrain }: Colony): Rectangle {
  if (sceneId === 'farm') return getAreaLodgeLayout(area).fitRect;
  if (sceneId === 'nest' || terrain === null) return GLASS_RECT;
  const { minX, minY, maxX, maxY } = terrain.landmarks.landBounds;
  return {
    x: minX - SEA_MARGIN_M,
    y: minY - SEA_MARGIN_M,
    width: maxX - minX + 2 * SEA_MARGIN_M,
    height: maxY - minY + 2 * SEA_MARGIN_M,
  };
}

export function getCameraLimits(sceneId: SceneId, area: SceneArea, colony: Colony): CameraLimits {
  const bounds = getSceneBounds(sceneId, area, colony);
  return { area, bounds, minScale: getFitScale(area, bounds), maxScale: MAX_SCALES[sceneId] };
}
