import {
  convertScreenToWorld,
  convertWorldToScreen,
  createOverviewCamera,
  panCamera,
  zoomCamera,
} from '../../../../src/utils/rendering/camera/cameraMath';

const visibleRect = { x: 0, y: 100, width: 400, height: 600 };
const area = { widthPt: 400, heightPt: 900, overviewRect: visibleRect, freeRect: visibleRect };
const limits = { area, bounds: { x: 0, y: 0, width: 200, height: 300 }, minScale: 2, maxScale: 40 };
const camera = { centerX: 100, centerY: 150, scale: 10 };

it('fits the bounds between the header and the bottom bar', () => {
  expect(convertWorldToScreen(createOverviewCamera(limits), area, { x: 0, y: 0 })).toEqual({ x: 0, y: 100 });
});

it('keeps the world point under the fingers while zooming', () => {
  const focalPoint = { x: 300, y: 250 };
  expect(convertScreenToWorld(zoomCamera(camera, limits, focalPoint, 2), area, focalPoint)).toEqual({ x: 110, y: 130 });
});

it('stops zooming at maxScale', () => {
  expect(zoomCamera(camera, limits, { x: 200, y: 450 }, 100).scale).toBe(40);
});

it('stops panning at the edge of the bounds', () => {
  expect(panCamera(camera, limits, 5000, 0).centerX).toBe(20);
});
