import { CHITIN_SHADER } from '../../../../src/utils/rendering/ant/chitinShader';
import { FUNGUS_SHADER } from '../../../../tools/ants/items/fungus';
import { createNodeGraphics } from '../../../../tools/nodeGraphics';

it.each(Object.entries({ CHITIN_SHADER, FUNGUS_SHADER }))('compiles %s', async (_, source) => {
  const { Skia } = await createNodeGraphics();
  expect(Skia.RuntimeEffect.Make(source)).not.toBeNull();
});
