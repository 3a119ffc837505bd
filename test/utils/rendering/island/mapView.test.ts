import { getTileTransform, projectBounds, projectX } from '../../../../src/utils/rendering/island/mapView';
import { createTestView } from './islandFixtures';

describe('projectX', () => {
  it('puts the center of the camera in the middle of the viewport', () => {
    expect(projectX(createTestView(150, 0, 18_000), 150)).toBeCloseTo(200, 6);
  });
});

describe('getTileTransform', () => {
  it('keeps a pan of 1 µm at the edge of the island after rounding to float32', () => {
    const [before, after] = [150, 150.000001].map((x) =>
      Math.fround(getTileTransform(createTestView(x, 0, 18_000), 0.256, 1024)[0]),
    );
    expect(after - before).toBeCloseTo(0.004, 3);
  });

  it('returns an offset within one repetition for a negative position', () => {
    expect(getTileTransform(createTestView(-99, -99, 100), 10, 100).slice(0, 2)).toEqual([90, 90]);
  });
});

describe('projectBounds', () => {
  it('clips to the view', () => {
    const rect = projectBounds(createTestView(0, 0, 10), { minX: 5, minY: -100, maxX: 100, maxY: 0 }, 1);
    expect(rect).toEqual({ x: 240, y: 0, width: 160, height: 210 });
  });

  it('is empty for bounds outside the view', () => {
    expect(projectBounds(createTestView(0, 0, 10), { minX: 50, minY: 0, maxX: 60, maxY: 1 }, 1).width).toBe(0);
  });
});
