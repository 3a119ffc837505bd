import type { ZoomRange } from '../../../types/islandMap';
import { clamp, lerp, smoothstep } from '../../math';
import { MILLIMETERS_PER_METER } from '../../simulation/island/geometry';

// Every scale is in points per metre: about 2 shows the whole island and 18,000 shows one ant.

export const ANT_MIN_SCALE = 11;

export const ZOOM_RANGES = {
  clouds: { fadeOut: [2.6, 4] },
  territory: { fadeOut: [4, 12] },
  trailLines: { fadeOut: [8, 12] },
  trailTracks: { fadeIn: [8, 11], fadeOut: [3500, 8000] },
  flowerDots: { fadeOut: [8, 11] },
  flowers: { fadeIn: [8, 11], fadeOut: [80, 130] },
  stormClouds: { fadeOut: [12, 30] },
  canopy: { fadeOut: [26, 38] },
  tufts: { fadeIn: [52, 78], fadeOut: [3200, 5000] },
  shrubs: { fadeOut: [64, 100] },
  lowPlants: { fadeOut: [80, 130] },
  footpaths: { fadeOut: [110, 160] },
  soil: { fadeIn: [110, 160] },
  groundCover: { fadeIn: [105, 145], fadeOut: [4500, 8000] },
  nestMarkers: { fadeOut: [200, 420] },
  fineLitter: { fadeIn: [700, 1000] },
} satisfies Record<string, ZoomRange>;

export const TYPICAL_ANT_LENGTH_MM = 6;
/** The length on screen of a typical ant, by scale. She is drawn at her true size once that is larger. */
const ANT_LENGTH_STOPS = [
  { scale: ANT_MIN_SCALE, lengthPt: 6 },
  { scale: 50, lengthPt: 9 },
  { scale: 600, lengthPt: 15 },
  { scale: 1600, lengthPt: 26 },
];
const MAX_MOUND_RADIUS_M = 1.15;
const MOUND_RADIUS_PT = 18;
const CRATER_RADIUS_M = 0.07;
const MARKER_GAP_PT = 8;

export function getZoomOpacity({ fadeIn, fadeOut }: ZoomRange, scale: number): number {
  return (
    (fadeIn ? smoothstep(fadeIn[0], fadeIn[1], scale) : 1) * (fadeOut ? smoothstep(fadeOut[1], fadeOut[0], scale) : 1)
  );
}

/** Returns the factor, 1 or more, by which ants and other small things are enlarged to stay legible. */
export function getEnlargement(scale: number): number {
  const endIndex = ANT_LENGTH_STOPS.findIndex((stop, index) => index > 0 && stop.scale >= scale);
  const [start, end] = endIndex < 0 ? ANT_LENGTH_STOPS.slice(-2) : ANT_LENGTH_STOPS.slice(endIndex - 1);
  const fraction = clamp(Math.log(scale / start.scale) / Math.log(end.scale / start.scale), 0, 1);
  const trueLengthPt = (TYPICAL_ANT_LENGTH_MM / MILLIMETERS_PER_METER) * scale;
  return Math.max(1, lerp(start.lengthPt, end.lengthPt, fraction) / trueLengthPt);
}

/** A mound keeps its size on screen while the camera descends, until the true crater is larger. */
export function getMoundRadiusPt(scale: number): number {
  return clamp(MOUND_RADIUS_PT, CRATER_RADIUS_M * scale, MAX_MOUND_RADIUS_M * scale);
}

/** Returns 0 while a marker covers its nest, and 1 once it floats above the mound. */
export function getNestMarkerLiftRatio(scale: number): number {
  return smoothstep(4, 13, scale);
}

export function getNestMarkerLiftPt(scale: number): number {
  return (getMoundRadiusPt(scale) + MARKER_GAP_PT) * getNestMarkerLiftRatio(scale);
}

/** Buildings are enlarged on the overview, where they would be hard to recognize. */
export function getBuildingEnlargement(scale: number): number {
  return 1 + 0.3 * smoothstep(4, 2.2, scale);
}
