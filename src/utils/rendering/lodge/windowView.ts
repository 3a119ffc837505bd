import type { SkCanvas, SkPicture, SkRuntimeEffect, SkShader } from '@shopify/react-native-skia';

import type { LiveFrame } from '../../../types/liveFrame';
import type { Rectangle } from '../../../types/scene';
import { recordPicture, withTransform } from '../common/canvas';
import { type DrawingScope, withDrawingScope } from '../common/drawingScope';
import { compileShader } from '../common/shader';
import { createCoastline, VIEW_WIDTH } from './coastline';
import { drawLandscape } from './landscape';
import { createImageShader, type LodgeImages } from './lodgeImages';
import type { OutdoorConditions } from './outdoorConditions';
import { createScopedCache } from './scopedCache';
import { SKY_AND_SEA_SHADER, WEATHER_SHADER } from './viewShaders';
import { getLandColorMatrix, getSkyAndSeaUniforms, getWeatherUniforms } from './viewUniforms';

export interface WindowView {
  draw(canvas: SkCanvas, seed: string, conditions: OutdoorConditions, frame: LiveFrame): void;
}

const UNIT_RECT: Rectangle = { x: 0, y: 0, width: 1, height: 1 };
const MIN_LAND_HEIGHT = 58;
const LAND_HEIGHT_RATIO = 0.37;
/** Keeps the shaders' time small enough for single precision. */
const ANIMATION_PERIOD_S = 1111;

/** Draws the island as seen through the window. The view's Skia objects belong to scope. */
export function createWindowView(scope: DrawingScope, images: LodgeImages): WindowView {
  const { graphics } = scope;
  const noiseShader = createImageShader(scope, images.shared.noise, UNIT_RECT, {
    x: 'Repeat',
    y: 'Repeat',
    mipmap: 'None',
  });
  const skyAndSeaEffect = compileShader(graphics, SKY_AND_SEA_SHADER);
  const weatherEffect = compileShader(graphics, WEATHER_SHADER);
  const shaderPaint = scope.createPaint('#ffffff');
  const landPaint = scope.createPaint('#ffffff');
  const landCache = scope.track(createScopedCache<{ picture: SkPicture; bayX: number }>(graphics));

  function fillClip(canvas: SkCanvas, effect: SkRuntimeEffect, uniforms: number[], children: SkShader[]): void {
    const shader = effect.makeShaderWithChildren(uniforms, children);
    shaderPaint.setShader(shader);
    canvas.drawPaint(shaderPaint);
    shader.dispose();
  }

  function drawLand(canvas: SkCanvas, picture: SkPicture, conditions: OutdoorConditions): void {
    const colorFilter = graphics.Skia.ColorFilter.MakeMatrix(getLandColorMatrix(conditions));
    landPaint.setColorFilter(colorFilter);
    canvas.saveLayer(landPaint);
    canvas.drawPicture(picture);
    canvas.restore();
    colorFilter.dispose();
  }

  return {
    draw(canvas, seed, conditions, frame) {
      const { windowRect } = frame.lodgeLayout;
      const { foliageId } = conditions;
      const scale = windowRect.width / VIEW_WIDTH;
      const height = windowRect.height / scale;
      const landHeight = Math.max(MIN_LAND_HEIGHT, height * LAND_HEIGHT_RATIO);
      const { picture, bayX } = landCache.getValue(`${seed} ${foliageId} ${landHeight}`, (cacheScope) => {
        const coastline = createCoastline(seed);
        const landscape = { coastline, foliageId, landHeight, noiseShader, treeSheet: images.shared.trees };
        const landPicture = withDrawingScope(graphics, (drawingScope) =>
          recordPicture(graphics, (landCanvas) => drawLandscape(landCanvas, drawingScope, landscape)),
        );
        return { picture: cacheScope.track(landPicture), bayX: coastline.bayX };
      });
      const view = { skyHeight: height - landHeight, landHeight, bayX };
      const timeS = frame.isReducedMotion ? 0 : frame.animationTimeS % ANIMATION_PERIOD_S;

      withTransform(canvas, { x: windowRect.x, y: windowRect.y + view.skyHeight * scale, scale }, () => {
        canvas.clipRect({ x: 0, y: -view.skyHeight, width: VIEW_WIDTH, height }, graphics.ClipOp.Intersect, false);
        fillClip(canvas, skyAndSeaEffect, getSkyAndSeaUniforms(conditions, view, timeS), [noiseShader]);
        drawLand(canvas, picture, conditions);
        fillClip(canvas, weatherEffect, getWeatherUniforms(conditions, view, timeS), []);
      });
    },
  };
}
