import type { Graphics } from '../../../types/graphics';
import { createDrawingScope, type DrawingScope } from '../common/drawingScope';

export interface ScopedCache<Value> {
  /** Returns the previous value if key is unchanged. Otherwise disposes of its Skia objects and calls createValue. */
  getValue(key: string, createValue: (scope: DrawingScope) => Value): Value;
  dispose(): void;
}

/** A cache of one value that owns Skia objects. */
export function createScopedCache<Value>(graphics: Graphics): ScopedCache<Value> {
  const scope = createDrawingScope(graphics);
  let entry: { key: string; value: Value } | null = null;
  return {
    getValue(key, createValue) {
      if (entry?.key !== key) {
        scope.dispose();
        entry = { key, value: createValue(scope) };
      }
      return entry.value;
    },
    dispose: scope.dispose,
  };
}
