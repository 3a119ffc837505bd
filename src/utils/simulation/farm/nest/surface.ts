import type { FarmNest } from '../../../../types/farmNest';
import { clamp, lerp } from '../../../math';
import { sampleValueNoise } from '../../random/hash';
import { FARM_WIDTH_MM, GROUND_Y } from '../farmGeometry';
import { logNestChange } from './nestChanges';

const SURFACE_STEP_MM = 2;
const LAST_SURFACE_INDEX = FARM_WIDTH_MM / SURFACE_STEP_MM;
/** The deposit at which a mound reaches its species' full size. Further soil compacts it or rolls away. */
const FULL_MOUND_DEPOSIT_MM2 = 17000;
const MOUND_HEIGHT_STEPS_PER_MM = 2;
const MIN_MOUND_WIDTH_RATIO = 0.2;
const CRATER_RADIUS_MM = 11;
const CRATER_DEPTH_RATIO = 0.3;

/** Returns the level of the undisturbed ground. */
export function getGroundY(nest: Pick<FarmNest, 'shapeSeed'>, x: number): number {
  return GROUND_Y + sampleValueNoise(x / 60, nest.shapeSeed) * 2.5 + sampleValueNoise(x / 14, nest.shapeSeed + 1) * 0.8;
}

/** Returns the level on which ants walk outside: the ground, or the mound where it covers the ground. */
export function getSurfaceY(nest: FarmNest, x: number): number {
  const position = x <= 0 ? 0 : x >= FARM_WIDTH_MM ? LAST_SURFACE_INDEX : x / SURFACE_STEP_MM;
  const index = position >= LAST_SURFACE_INDEX ? LAST_SURFACE_INDEX - 1 : position | 0;
  const leftY = nest.surfaceYs[index];
  return leftY + (nest.surfaceYs[index + 1] - leftY) * (position - index);
}

function getMoundThickness(nest: FarmNest, x: number): number {
  const { mound } = nest;
  const { roundness } = nest.architecture.mound;
  const skew = 1 + 0.1 * sampleValueNoise(x / 45, nest.shapeSeed + 2);
  const offset = clamp((Math.abs(x - mound.x) * skew) / mound.halfWidthMm, 0, 1);
  const cone = (1 - offset) * (1 - offset * offset) * 1.15;
  const domeBase = 1 - offset * offset * (0.35 + 0.65 * offset);
  const craterBase = Math.max(0, 1 - ((x - mound.x) * (x - mound.x)) / (CRATER_RADIUS_MM * CRATER_RADIUS_MM));
  const crater = craterBase * craterBase * CRATER_DEPTH_RATIO;
  return mound.heightMm * lerp(Math.max(0, cone - crater), domeBase * domeBase, roundness);
}

/** Derives the mound's size and the surface from the soil deposited so far. */
export function updateSurface(nest: FarmNest): void {
  const { mound } = nest;
  const plan = nest.architecture.mound;
  const growth = Math.sqrt(Math.min(1, mound.depositedMm2 / FULL_MOUND_DEPOSIT_MM2));
  const heightMm = Math.floor(plan.maxHeightMm * growth * MOUND_HEIGHT_STEPS_PER_MM) / MOUND_HEIGHT_STEPS_PER_MM;
  if (heightMm === mound.heightMm && nest.surfaceYs.length > 0) return;

  mound.heightMm = heightMm;
  mound.halfWidthMm = plan.halfWidthMm * lerp(MIN_MOUND_WIDTH_RATIO, 1, heightMm / plan.maxHeightMm);
  for (let index = 0; index <= LAST_SURFACE_INDEX; index++) {
    const x = index * SURFACE_STEP_MM;
    nest.surfaceYs[index] = getGroundY(nest, x) - getMoundThickness(nest, x);
  }
  const reachMm = mound.halfWidthMm * 1.15;
  const top = GROUND_Y - heightMm - 5;
  logNestChange(nest, { x: mound.x - reachMm, y: top, width: reachMm * 2, height: GROUND_Y + 5 - top });
}
