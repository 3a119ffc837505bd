import type { SkCanvas, SkRect } from '@shopify/react-native-skia';

import type { MapView } from '../../../types/islandMap';
import type { Camera, Viewport } from '../../../types/scene';
import type { IslandBounds, IslandPoint } from '../../../types/terrain';
import { isNearBounds } from '../../simulation/island/geometry';

export function createMapView(
  { centerX, centerY, scale }: Camera,
  { widthPt, heightPt, overscanPt }: Omit<Viewport, 'pixelRatio'>,
  motionTimeS: number,
): MapView {
  const originX = centerX - widthPt / 2 / scale;
  const originY = centerY - heightPt / 2 / scale;
  return {
    scale,
    originX,
    originY,
    widthPt,
    heightPt,
    motionTimeS,
    rect: { x: -overscanPt, y: -overscanPt, width: widthPt + 2 * overscanPt, height: heightPt + 2 * overscanPt },
    bounds: {
      minX: originX - overscanPt / scale,
      minY: originY - overscanPt / scale,
      maxX: originX + (widthPt + overscanPt) / scale,
      maxY: originY + (heightPt + overscanPt) / scale,
    },
  };
}

export function projectX(view: MapView, x: number): number {
  return (x - view.originX) * view.scale;
}

export function projectY(view: MapView, y: number): number {
  return (y - view.originY) * view.scale;
}

export function areBoundsNear(first: IslandBounds, second: IslandBounds, marginM: number): boolean {
  return (
    first.minX - marginM <= second.maxX &&
    first.maxX + marginM >= second.minX &&
    first.minY - marginM <= second.maxY &&
    first.maxY + marginM >= second.minY
  );
}

/** Saves the canvas and switches it to metres from (x, y). The caller restores it. */
export function enterMeterSpace(canvas: SkCanvas, view: MapView, x: number, y: number): void {
  canvas.save();
  canvas.translate(projectX(view, x), projectY(view, y));
  canvas.scale(view.scale, view.scale);
}

export function wrapValue(value: number, period: number): number {
  return ((value % period) + period) % period;
}

/**
 * Returns [texel x, texel y, texels per point] for a texture of sizePx that repeats every periodM. The offsets are
 * reduced to one repetition here, because float32 resolves only about 15 µm at the edge of the island.
 */
export function getTileTransform(view: MapView, periodM: number, sizePx: number): number[] {
  const texelsPerMeter = sizePx / periodM;
  return [
    wrapValue(view.originX, periodM) * texelsPerMeter,
    wrapValue(view.originY, periodM) * texelsPerMeter,
    texelsPerMeter / view.scale,
  ];
}

/** Returns the part of the view, in points, within marginM of bounds. */
export function projectBounds(view: MapView, bounds: IslandBounds, marginM: number): SkRect {
  const x = projectX(view, Math.max(bounds.minX - marginM, view.bounds.minX));
  const y = projectY(view, Math.max(bounds.minY - marginM, view.bounds.minY));
  const right = projectX(view, Math.min(bounds.maxX + marginM, view.bounds.maxX));
  const bottom = projectY(view, Math.min(bounds.maxY + marginM, view.bounds.maxY));
  return { x, y, width: Math.max(0, right - x), height: Math.max(0, bottom - y) };
}

export function isInView(view: MapView, { x, y }: IslandPoint, marginPt: number): boolean {
  return isNearBounds(view.bounds, x, y, marginPt / view.scale);
}
