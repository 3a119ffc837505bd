import { interpolateMotion } from '../../../../src/utils/rendering/camera/cameraMotion';

const from = { centerX: 0, centerY: 0, scale: 1000 };

it('zooms out in the middle of a long flight', () => {
  const motion = { kind: 'flight', from, to: { centerX: 100, centerY: 0, scale: 1000 } };
  expect(interpolateMotion(motion, 0.5, from).scale).toBeLessThan(10);
});

it('approaches the target continuously from the whole island to one ant', () => {
  const motion = { kind: 'flight', from: { ...from, scale: 2 }, to: { centerX: 80, centerY: -60, scale: 18_000 } };
  const camera = interpolateMotion(motion, 1 - 1e-6, from);
  expect(Math.hypot(camera.centerX - 80, camera.centerY + 60) * camera.scale).toBeLessThan(1);
});

it('interpolates the scale geometrically when a flight has no displacement', () => {
  const motion = { kind: 'flight', from, to: { ...from, scale: 4000 } };
  expect(interpolateMotion(motion, 0.5, from)).toEqual({ ...from, scale: 2000 });
});

it('keeps the current center during a zoom', () => {
  const motion = { kind: 'zoom', from, to: { centerX: 50, centerY: 50, scale: 4000 } };
  expect(interpolateMotion(motion, 1, { centerX: 7, centerY: 8, scale: 1 })).toEqual({
    centerX: 7,
    centerY: 8,
    scale: 4000,
  });
});
