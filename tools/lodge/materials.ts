import serifFont from '@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf';
import sansFont from '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';
import type { SkImage, SkRuntimeEffect, SkShader, SkTypeface } from '@shopify/react-native-skia';

import harvesterImage from '../../assets/ants/portraits/harvester-worker.webp';
import woodAntImage from '../../assets/ants/portraits/wood-worker.webp';
import type { SpriteBatch } from '../../src/types/antSprite';
import type { Graphics } from '../../src/types/graphics';
import { loadAntSprites } from '../../src/utils/rendering/ant/antSprites';
import { createSpriteBatch } from '../../src/utils/rendering/ant/spriteBatch';
import { compileShader } from '../../src/utils/rendering/common/shader';
import { createNoiseImage } from './noise';

export interface Materials {
  typefaces: Record<'serif' | 'sans', SkTypeface>;
  woodEffect: SkRuntimeEffect;
  /** Repeats every unit. */
  noiseShader: SkShader;
  /** Square portraits, head up. */
  antImages: Record<'harvester' | 'wood', SkImage>;
  itemBatch: SpriteBatch;
}

const NOISE_PX = 512;

const WOOD_SHADER = `
uniform shader noise;
uniform float3 darkColor;
uniform float3 lightColor;
uniform float seed;
uniform float isVertical;

half4 main(float2 position) {
  float2 point = mix(position, position.yx, isVertical) * 1.15 + seed * float2(173.0, 61.0);
  float figure = noise.eval(point * float2(0.00035, 0.0032)).r;
  float ring = fract(figure * 9.0 + point.y * 0.085);
  float fiber = noise.eval(point * float2(0.0011, 0.075)).g;
  float pore = noise.eval(point * float2(0.012, 0.21)).b;
  float tone = 0.5 + (fiber - 0.5) * 0.85 + (figure - 0.5) * 0.6 + (pore - 0.5) * 0.22
    + (smoothstep(0.0, 0.2, ring) * (1.0 - ring) - 0.4) * 0.4;
  return half4(mix(darkColor, lightColor, saturate(tone)), 1.0);
}`;

export async function loadMaterials(graphics: Graphics): Promise<Materials> {
  const { Skia, TileMode, FilterMode, MipmapMode } = graphics;
  return {
    typefaces: { serif: await graphics.loadTypeface(serifFont), sans: await graphics.loadTypeface(sansFont) },
    woodEffect: compileShader(graphics, WOOD_SHADER),
    noiseShader: createNoiseImage(graphics, NOISE_PX).makeShaderOptions(
      TileMode.Repeat,
      TileMode.Repeat,
      FilterMode.Linear,
      MipmapMode.None,
      Skia.Matrix().scale(1 / NOISE_PX, 1 / NOISE_PX),
    ),
    antImages: { harvester: await graphics.loadImage(harvesterImage), wood: await graphics.loadImage(woodAntImage) },
    itemBatch: createSpriteBatch(graphics, await loadAntSprites(graphics, 'harvester')),
  };
}
