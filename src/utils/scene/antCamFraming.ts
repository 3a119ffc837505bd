import type { SceneArea } from '../../types/camera';
import type { Point } from '../../types/geometry';
import type { SimulationRunner } from '../../types/runner';
import type { Camera, SceneLocation } from '../../types/scene';
import { convertWorldToScreen } from '../rendering/camera/cameraMath';
import { getDrawnLengthMm } from '../rendering/farm/antSize';
import { describeAnt } from '../simulation/colony/antQueries';

/** The view's width at 1×, in lengths of the followed ant. Outdoors she walks three times as fast. */
const VIEW_WIDTH_IN_BODY_LENGTHS = { farm: 2.2, island: 10 };
const MAX_FARM_VIEW_WIDTH_MM = 130;
const MM_PER_METER = 1000;
/** The view widens with this power of the speed, so that the ground stays readable at 25×. */
const SPEED_EXPONENT = 0.6;
/** An approach flight ends this many times wider than the final view, so that a walking ant is still in it. */
const APPROACH_WIDTH_FACTOR = 4;

/** Returns the width of the Ant cam view, in the scene's units. */
export function getAntCamViewWidth({ colony }: SimulationRunner, antId: number, scene: SceneLocation['scene']): number {
  const ant = describeAnt(colony, antId);
  const bodyLengthMm = getDrawnLengthMm(ant?.sizeMm ?? 0, ant?.caste === 'queen');
  const widthMm = bodyLengthMm * VIEW_WIDTH_IN_BODY_LENGTHS[scene] * colony.speed ** SPEED_EXPONENT;
  return scene === 'farm' ? Math.min(widthMm, MAX_FARM_VIEW_WIDTH_MM) : widthMm / MM_PER_METER;
}

/** Returns the scale of the flight that brings target into view, or null when it is in view already. */
export function getApproachScale(camera: Camera, area: SceneArea, target: Point, finalScale: number): number | null {
  const { x, y } = convertWorldToScreen(camera, area, target);
  const isInView = x >= 0 && x <= area.widthPt && y >= 0 && y <= area.heightPt;
  return isInView ? null : finalScale / APPROACH_WIDTH_FACTOR;
}
