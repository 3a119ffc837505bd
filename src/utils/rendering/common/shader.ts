import type { SkRuntimeEffect } from '@shopify/react-native-skia';

import type { Graphics } from '../../../types/graphics';

const effectCaches = new WeakMap<Graphics, Map<string, SkRuntimeEffect>>();

/** Compiles SkSL source once. The result is shared, so callers must not dispose of it. */
export function compileShader(graphics: Graphics, source: string): SkRuntimeEffect {
  const effects = effectCaches.get(graphics) ?? new Map<string, SkRuntimeEffect>();
  effectCaches.set(graphics, effects);
  const effect = effects.get(source) ?? graphics.Skia.RuntimeEffect.Make(source);
  if (effect === null) throw new SyntaxError(`SkSL compilation failed for source: ${source.slice(0, 80)}`);
  effects.set(source, effect);
  return effect;
}
