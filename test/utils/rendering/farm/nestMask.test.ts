import type { SkShader } from '@shopify/react-native-skia';

import type { FarmNest } from '../../../../src/types/farmNest';
import type { Graphics } from '../../../../src/types/graphics';
import { renderImage } from '../../../../src/utils/rendering/common/canvas';
import { createNestMask } from '../../../../src/utils/rendering/farm/nestMask';
import { logNestChange } from '../../../../src/utils/simulation/farm/nest/nestChanges';
import { createNodeGraphics } from '../../../../tools/nodeGraphics';
import { createInhabitedFarm } from './farmFixtures';

let graphics: Graphics;

beforeAll(async () => {
  graphics = await createNodeGraphics();
});

/** Returns RGBA bytes at one pixel per millimeter. */
function readMask(texture: SkShader): Uint8Array {
  const paint = graphics.Skia.Paint();
  paint.setShader(texture);
  return renderImage(graphics, 300, 400, (canvas) => canvas.drawPaint(paint)).readPixels() as Uint8Array;
}

function getCavityCoverage(texture: SkShader, x: number, y: number): number {
  return readMask(texture)[(y * 300 + x) * 4];
}

function addCavity(nest: FarmNest, x: number, y: number): void {
  nest.tunnels.push({
    id: -1,
    fromNodeId: 0,
    toNodeId: 0,
    points: [{ x, y, radiusMm: 5 }],
    dugPointCount: 1,
    scent: 0,
  });
}

function digCavity(nest: FarmNest, x: number, y: number): void {
  addCavity(nest, x, y);
  logNestChange(nest, { x: x - 5, y: y - 5, width: 10, height: 10 });
}

describe('createNestMask', () => {
  it('shows a newly dug cavity', () => {
    const { nest } = createInhabitedFarm(20);
    const mask = createNestMask(graphics);
    mask.update(nest, Infinity);

    digCavity(nest, 60, 360);

    expect(getCavityCoverage(mask.update(nest, 1), 60, 360)).toBeGreaterThan(250);
  });

  it('repaints only the tiles that were dug', () => {
    const { nest } = createInhabitedFarm(20);
    const mask = createNestMask(graphics);
    mask.update(nest, Infinity);

    digCavity(nest, 60, 360);
    addCavity(nest, 135, 360);

    expect(getCavityCoverage(mask.update(nest, 1), 135, 360)).toBe(0);
  });

  it('leaves no seam between repainted tiles', () => {
    const { nest } = createInhabitedFarm(20);
    const mask = createNestMask(graphics);
    mask.update(nest, Infinity);
    digCavity(nest, 60, 360);

    const tiledBytes = readMask(mask.update(nest, 1));

    const expectedBytes = readMask(createNestMask(graphics).update(nest, Infinity));
    const maxDifference = tiledBytes.reduce(
      (max, byte, index) => Math.max(max, Math.abs(byte - expectedBytes[index])),
      0,
    );
    expect(maxDifference).toBeLessThanOrEqual(3);
  });

  it('repaints one of the 140 tiles in each frame at 60 Hz', () => {
    const { nest } = createInhabitedFarm(20);
    const mask = createNestMask(graphics);
    mask.update(nest, Infinity);
    logNestChange(nest, { x: 0, y: 0, width: 300, height: 400 });

    let frameCount = 0;
    for (; !mask.isCurrent(nest) && frameCount < 1000; frameCount++) mask.update(nest, 1 / 60);

    expect(frameCount).toBeGreaterThanOrEqual(140);
    expect(frameCount).toBeLessThan(150);
  });
});
