import type { CameraMotion } from '../../../types/camera';
import type { Camera } from '../../../types/scene';

/** The view width that the flight path is computed for; it sets how far a flight zooms out. */
const REFERENCE_WIDTH_PT = 400;
/** Below this displacement the flight formula divides by almost zero, and the motion is a pure zoom. */
const MIN_FLIGHT_DISTANCE_PT = 0.5;

function blendCameras(from: Camera, to: Camera, centerFraction: number, scale: number): Camera {
  'worklet';
  return {
    centerX: from.centerX + (to.centerX - from.centerX) * centerFraction,
    centerY: from.centerY + (to.centerY - from.centerY) * centerFraction,
    scale,
  };
}

/** The path of van Wijk and Nuij (2003) with rho = sqrt(2), on which the perceived velocity is constant. */
function interpolateFlight(from: Camera, to: Camera, distance: number, progress: number): Camera {
  'worklet';
  const startWidth = REFERENCE_WIDTH_PT / from.scale;
  const endWidth = REFERENCE_WIDTH_PT / to.scale;
  const widthTerm = endWidth * endWidth - startWidth * startWidth;
  const distanceTerm = 4 * distance * distance;
  const startAngle = -Math.asinh((widthTerm + distanceTerm) / (4 * startWidth * distance));
  const endAngle = -Math.asinh((widthTerm - distanceTerm) / (4 * endWidth * distance));
  const angle = startAngle + (endAngle - startAngle) * progress;
  const centerFraction = (startWidth * Math.sinh(angle - startAngle)) / (2 * distance * Math.cosh(angle));
  return blendCameras(from, to, centerFraction, (from.scale * Math.cosh(angle)) / Math.cosh(startAngle));
}

/** Returns the camera at progress (0 to 1). A zoom keeps the center of currentCamera. */
export function interpolateMotion(motion: CameraMotion, progress: number, currentCamera: Camera): Camera {
  'worklet';
  const { kind, from, to } = motion;
  const scale = from.scale * Math.pow(to.scale / from.scale, progress);
  if (kind === 'zoom') return { ...currentCamera, scale };
  if (progress >= 1) return to;

  const distance = Math.hypot(to.centerX - from.centerX, to.centerY - from.centerY);
  const isStationary = distance * Math.max(from.scale, to.scale) < MIN_FLIGHT_DISTANCE_PT;
  if (kind === 'glide' || isStationary) return blendCameras(from, to, progress, scale);
  return interpolateFlight(from, to, distance, progress);
}

/** Returns a duration that grows with the zoom range and with the distance in view widths. */
export function getFlightDurationMs(from: Camera, to: Camera): number {
  const distance = Math.hypot(to.centerX - from.centerX, to.centerY - from.centerY);
  const distanceInViews = (distance * Math.min(from.scale, to.scale)) / REFERENCE_WIDTH_PT;
  const pathLength = Math.abs(Math.log(to.scale / from.scale)) + 2 * Math.log1p(distanceInViews);
  return Math.min(350 + 260 * pathLength, 3000);
}
