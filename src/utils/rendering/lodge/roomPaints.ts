import type { SkPaint } from '@shopify/react-native-skia';

import type { LodgeLayout } from '../../../types/lodge';
import type { Rgb } from '../common/color';
import type { DrawingScope } from '../common/drawingScope';
import { compileShader } from '../common/shader';
import { DESK_TILE, WALL_TILE } from './artLayout';
import type { RoomLight } from './lighting';
import { createImageShader, type LodgeImages } from './lodgeImages';
import { ROOM_SHADER } from './roomShader';

export interface RoomPaints {
  room: SkPaint;
  shelf: SkPaint;
  desk: SkPaint;
  frame: SkPaint;
  tubeGlow: SkPaint;
}

function createTintPaint(scope: DrawingScope, tint: Rgb, alpha = 1): SkPaint {
  const { Skia, BlendMode } = scope.graphics;
  const paint = scope.track(Skia.Paint());
  paint.setColorFilter(scope.track(Skia.ColorFilter.MakeBlend(Float32Array.of(...tint, alpha), BlendMode.Modulate)));
  return paint;
}

/** The paints belong to scope. */
export function createRoomPaints(
  scope: DrawingScope,
  images: LodgeImages,
  layout: LodgeLayout,
  light: RoomLight,
): RoomPaints {
  const { x, y, width, height } = layout.windowRect;
  const roomShader = compileShader(scope.graphics, ROOM_SHADER).makeShaderWithChildren(
    [layout.deskY, x, y, width, height, ...light.ambient, ...light.window, ...light.sunbeam, ...light.lamp],
    [
      createImageShader(scope, images.shared.wall, WALL_TILE, { x: 'Mirror', y: 'Repeat', mipmap: 'Linear' }),
      createImageShader(scope, images.shared.desk, DESK_TILE, { x: 'Mirror', y: 'Mirror', mipmap: 'Linear' }),
      createImageShader(scope, images[layout.id].desk, layout.furnitureRects.desk, {
        x: 'Decal',
        y: 'Decal',
        mipmap: 'Linear',
      }),
    ],
  );
  const room = scope.createPaint(scope.track(roomShader));
  // Anti-aliasing would leave seams between the adjoining rectangles that this paint fills.
  room.setAntiAlias(false);
  room.setDither(true);
  return {
    room,
    shelf: createTintPaint(scope, light.shelfTint),
    desk: createTintPaint(scope, light.deskTint),
    frame: createTintPaint(scope, light.frameTint),
    tubeGlow: createTintPaint(scope, light.tubeGlow, Math.min(1, Math.max(...light.lamp) * 1.2)),
  };
}
