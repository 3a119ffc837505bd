import type { SkCanvas, SkShader } from '@shopify/react-native-skia';

import type { Farm } from '../../../types/farm';
import type { FarmImages, FarmView } from '../../../types/farmRendering';
import type { Rectangle } from '../../../types/scene';
import { smoothstep } from '../../math';
import { DAMP_PATCH, GROUND_Y } from '../../simulation/farm/farmGeometry';
import { parseHexColor } from '../common/color';
import type { DrawingScope } from '../common/drawingScope';
import { compileShader } from '../common/shader';
import { CAVITY_SHADER } from './cavityShader';
import { GLASS_RECT } from './farmView';
import type { SoilPalette } from './soilPalettes';
import { SOIL_SHADER } from './soilShader';
import { GRAIN_TILE_MM, LOOSE_GRAIN_COLUMN_COUNT, NOISE_TILE_MM, THATCH_TILE_MM } from './textureLayout';
import { createBlurredTile, createImageLevels, createLevelSelector, createSquare, createTexture } from './textures';

export interface GroundFrame {
  farm: Farm;
  view: FarmView;
  mask: SkShader;
}

export interface GroundPainter {
  drawSoil(canvas: SkCanvas, ground: GroundFrame): void;
  drawCavities(canvas: SkCanvas, ground: GroundFrame): void;
}

const CLOD_TILE_MM = GRAIN_TILE_MM * 2.3;
const SOFT_GRAIN_LEVEL = 2;
const SOFT_GRAIN_BLUR_MM = 0.16;
const LOOSE_GRAIN_SIZE_MM = 1.3;
const SAWDUST_COLOR = '#c89c60';
/** The bark and the splintered ends lie outside the wood that the ants can dig. */
const LOG_MARGIN_MM = 14;

export function getLogImageRect({ x, y, width, height }: Rectangle): Rectangle {
  return {
    x: x - LOG_MARGIN_MM,
    y: y - LOG_MARGIN_MM,
    width: width + 2 * LOG_MARGIN_MM,
    height: height + 2 * LOG_MARGIN_MM,
  };
}

/** Returns the uniforms that the soil shader takes from the habitat and the ecology. */
function getMoistureUniforms({ habitat, ecology }: Farm): number[] {
  const wetness = smoothstep(58, 100, habitat.moisturePct) - smoothstep(50, 10, habitat.moisturePct);
  const dampRadiusMm = Math.max(
    0.01,
    DAMP_PATCH.radiusMm * 1.7 * smoothstep(22, 52, habitat.moisturePct) * (1 + wetness),
  );
  return [wetness, DAMP_PATCH.x, DAMP_PATCH.y, dampRadiusMm * 1.15, dampRadiusMm, ecology.algaePct / 100];
}

export function createGroundPainter(scope: DrawingScope, images: FarmImages, palette: SoilPalette): GroundPainter {
  const { graphics } = scope;
  const soilEffect = compileShader(graphics, SOIL_SHADER);
  const cavityEffect = compileShader(graphics, CAVITY_SHADER);
  const paint = scope.createPaint('#ffffff');
  paint.setAntiAlias(false);

  const transparent = scope.track(graphics.Skia.Shader.MakeColor(graphics.Skia.Color('#00000000')));
  const grainLevels = createImageLevels(scope, images.grain);
  const selectGrain = createLevelSelector(scope, grainLevels, GRAIN_TILE_MM);
  const selectClod = createLevelSelector(scope, grainLevels, CLOD_TILE_MM);
  const selectLooseGrains = createLevelSelector(
    scope,
    createImageLevels(scope, images.looseGrains),
    LOOSE_GRAIN_COLUMN_COUNT,
  );
  const selectThatch =
    images.thatch && createLevelSelector(scope, createImageLevels(scope, images.thatch), THATCH_TILE_MM);
  const softGrain = createBlurredTile(scope, grainLevels[SOFT_GRAIN_LEVEL], GRAIN_TILE_MM, SOFT_GRAIN_BLUR_MM);
  const noise = scope.track(createTexture(graphics, images.noise, createSquare(NOISE_TILE_MM), 'Repeat'));
  const beds = scope.track(createTexture(graphics, images.beds, GLASS_RECT, 'Mirror'));
  const cavityUniforms = [...parseHexColor(palette.wall), ...parseHexColor(palette.lip)];

  /** uniforms and children follow those of MASK_SHADER_LIBRARY, in the order of their declarations. */
  function drawEffect(
    canvas: SkCanvas,
    effect: typeof soilEffect,
    { farm, view, mask }: GroundFrame,
    uniforms: number[],
    children: SkShader[],
  ): void {
    const { camera, viewport } = view.frame;
    const { log } = farm.nest;
    const wood = images.log && log ? createTexture(graphics, images.log, getLogImageRect(log), 'Clamp') : null;
    const focusBand = [view.focusY, viewport.heightPt / 2 / camera.scale, view.defocus];
    const shader = effect.makeShaderWithChildren(
      [0.7 / view.pixelsPerMm, view.magnification, ...focusBand, ...uniforms],
      [mask, noise, selectGrain(view.pixelsPerMm), softGrain, beds, wood ?? transparent, ...children],
    );
    paint.setShader(shader);
    canvas.drawRect(view.visibleRect, paint);
    shader.dispose();
    wood?.dispose();
  }

  return {
    drawSoil(canvas, ground) {
      const { farm, view } = ground;
      const spoilColor = farm.nest.architecture.mound.material === 'sawdust' ? SAWDUST_COLOR : palette.spoil;
      const uniforms = [palette.grainContrast, ...parseHexColor(spoilColor), GROUND_Y, ...getMoistureUniforms(farm)];
      const children = [selectClod(view.pixelsPerMm), selectThatch?.(view.pixelsPerMm) ?? transparent];
      drawEffect(canvas, soilEffect, ground, uniforms, children);
    },
    drawCavities(canvas, ground) {
      const looseGrains = selectLooseGrains(ground.view.pixelsPerMm * LOOSE_GRAIN_SIZE_MM);
      drawEffect(canvas, cavityEffect, ground, cavityUniforms, [looseGrains]);
    },
  };
}
