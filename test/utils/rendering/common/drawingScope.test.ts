import type { SkMaskFilter } from '@shopify/react-native-skia';

import type { Graphics } from '../../../../src/types/graphics';
import { createDrawingScope, withDrawingScope } from '../../../../src/utils/rendering/common/drawingScope';
import { createNodeGraphics } from '../../../../tools/nodeGraphics';

let graphics: Graphics;

beforeAll(async () => {
  graphics = await createNodeGraphics();
});

describe('DrawingScope', () => {
  it('disposes of its resources when drawing throws', () => {
    const dispose = jest.fn();
    expect(() =>
      withDrawingScope(graphics, (scope) => {
        scope.track({ dispose });
        throw new Error('Drawing failed');
      }),
    ).toThrow('Drawing failed');
    expect(dispose).toHaveBeenCalledTimes(1);
  });

  it('continues past a mask filter without a dispose method, as on a phone', () => {
    const scope = createDrawingScope(graphics);
    const dispose = jest.fn();
    scope.track({} as SkMaskFilter);
    scope.track({ dispose });
    scope.dispose();
    expect(dispose).toHaveBeenCalledTimes(1);
  });
});
