import type { SkCanvas, SkPaint, SkPath, SkPoint } from '@shopify/react-native-skia';

import type { FarmNest, Room } from '../../../types/farmNest';
import type { Rectangle } from '../../../types/scene';
import { getSurfaceY } from '../../simulation/farm/nest/surface';
import { type DrawingScope, withDrawingScope } from '../common/drawingScope';
import { isNearRectangle } from './farmView';
import { EDGE_BLUR_MM } from './maskShaderLibrary';
import { BLUR_REACH_MM } from './maskTiles';

export type MaskPainter = (canvas: SkCanvas, nest: FarmNest, region: Rectangle) => void;

const WIDE_BLUR_MM = 3.2;
const SURFACE_SAMPLE_STEP_MM = 2;
const MAX_TUNNEL_RADIUS_MM = 8;

/** Cavities are drawn larger than the simulation's, so that legs and the floor's depth fit inside them. */
const TUNNEL_INFLATION_MM = 0.7;
const ROOM_INFLATION_MM = 1.5;

function getRoomOutline({ x, widthMm, floorYs, ceilingYs }: Room): SkPoint[] {
  const getEdge = (ys: number[], offsetY: number): SkPoint[] =>
    ys.map((y, index) => ({
      x: x + (widthMm + 2 * ROOM_INFLATION_MM) * (index / (ys.length - 1) - 0.5),
      y: y + offsetY,
    }));
  return [...getEdge(ceilingYs, -ROOM_INFLATION_MM), ...getEdge(floorYs, ROOM_INFLATION_MM).reverse()];
}

function createTunnelPath(scope: DrawingScope, nest: FarmNest, region: Rectangle): SkPath {
  const builder = scope.track(scope.graphics.Skia.PathBuilder.Make());
  const reach = BLUR_REACH_MM + MAX_TUNNEL_RADIUS_MM;
  for (const { points, dugPointCount } of nest.tunnels) {
    if (!isNearRectangle(region, points[0].x, points[0].y, reach + points.length * 3)) continue;
    for (let index = 0; index < dugPointCount; index++) {
      const { x, y, radiusMm } = points[index];
      if (isNearRectangle(region, x, y, reach)) builder.addCircle(x, y, radiusMm + TUNNEL_INFLATION_MM);
    }
  }
  return scope.track(builder.build());
}

function createRoomPath(scope: DrawingScope, nest: FarmNest, region: Rectangle): SkPath {
  const builder = scope.track(scope.graphics.Skia.PathBuilder.Make());
  for (const room of nest.rooms) {
    const reach = BLUR_REACH_MM + Math.max(room.widthMm / 2, room.heightMm * 1.3);
    if (room.growthStep > 0 && isNearRectangle(region, room.x, room.floorY, reach)) {
      builder.addPoly(getRoomOutline(room), true);
    }
  }
  return scope.track(builder.build());
}

function createAirPath(scope: DrawingScope, nest: FarmNest, region: Rectangle): SkPath {
  const [left, right] = [region.x - BLUR_REACH_MM, region.x + region.width + BLUR_REACH_MM];
  const points: [number, number][] = [
    [right, -BLUR_REACH_MM],
    [left, -BLUR_REACH_MM],
  ];
  for (let x = left; x <= right; x += SURFACE_SAMPLE_STEP_MM) points.push([x, getSurfaceY(nest, x)]);
  return scope.createPolygon(points);
}

/** Returns a function that replaces one region of the mask; MASK_SHADER_LIBRARY lists its channels. */
export function createMaskPainter(scope: DrawingScope): MaskPainter {
  const { graphics } = scope;
  const { Skia, ClipOp, TileMode } = graphics;
  const createLayerPaint = (sigmaMm: number): SkPaint => {
    const paint = scope.createPaint('#ffffff', { blendMode: 'Plus' });
    paint.setImageFilter(scope.track(Skia.ImageFilter.MakeBlur(sigmaMm, sigmaMm, TileMode.Decal, null)));
    return paint;
  };
  const createChannel = (color: string, sigmaMm: number): Record<'layer' | 'fill', SkPaint> => ({
    layer: createLayerPaint(sigmaMm),
    fill: scope.createPaint(color),
  });
  const narrowChannel = createChannel('#ff0000', EDGE_BLUR_MM);
  const wideChannel = createChannel('#00ff00', WIDE_BLUR_MM);
  wideChannel.fill.setAntiAlias(false);
  const airPaint = scope.createPaint('#0000ff', { blendMode: 'Plus' });
  const solidSoilPaint = scope.createPaint('#000000');

  return (canvas, nest, region) =>
    withDrawingScope(graphics, (regionScope) => {
      const tunnelPath = createTunnelPath(regionScope, nest, region);
      const roomPath = createRoomPath(regionScope, nest, region);
      canvas.save();
      canvas.clipRect(region, ClipOp.Intersect, false);
      canvas.drawPaint(solidSoilPaint);
      for (const channel of [narrowChannel, wideChannel]) {
        canvas.saveLayer(channel.layer);
        canvas.drawPath(tunnelPath, channel.fill);
        canvas.drawPath(roomPath, channel.fill);
        if (channel === narrowChannel) canvas.drawPath(createAirPath(regionScope, nest, region), airPaint);
        canvas.restore();
      }
      canvas.restore();
    });
}
