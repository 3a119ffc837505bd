import { compileShader } from '../../../../src/utils/rendering/common/shader';
import { CAVITY_SHADER } from '../../../../src/utils/rendering/farm/cavityShader';
import { SOIL_SHADER } from '../../../../src/utils/rendering/farm/soilShader';
import { createNodeGraphics } from '../../../../tools/nodeGraphics';

describe('farm shaders', () => {
  it.each([
    ['soil', SOIL_SHADER],
    ['cavity', CAVITY_SHADER],
  ])('compiles the %s shader', async (_name, source) => {
    const graphics = await createNodeGraphics();

    expect(compileShader(graphics, source).getUniformCount()).toBeGreaterThan(0);
  });
});
