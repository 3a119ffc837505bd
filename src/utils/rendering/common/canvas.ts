import type { SkCanvas, SkImage, SkPicture } from '@shopify/react-native-skia';

import type { Graphics } from '../../../types/graphics';

/** Skia's default bounds start at the origin, which would cull anything at negative coordinates. */
const RECORDING_BOUNDS = { x: -1e6, y: -1e6, width: 2e6, height: 2e6 };

export interface Placement {
  x?: number;
  y?: number;
  degrees?: number;
  scale?: number;
}

/** Runs draw with the origin at (x, y), rotated by degrees and scaled by scale. */
export function withTransform(
  canvas: SkCanvas,
  { x = 0, y = 0, degrees = 0, scale = 1 }: Placement,
  draw: () => void,
): void {
  canvas.save();
  canvas.translate(x, y);
  if (degrees !== 0) canvas.rotate(degrees, 0, 0);
  if (scale !== 1) canvas.scale(scale, scale);
  draw();
  canvas.restore();
}

/** The caller disposes of the result. */
export function recordPicture({ Skia }: Graphics, draw: (canvas: SkCanvas) => void): SkPicture {
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording(RECORDING_BOUNDS));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** Rasterizes draw on the CPU, into an image that any thread can use. The caller disposes of the result. */
export function renderImage(
  { Skia }: Graphics,
  widthPx: number,
  heightPx: number,
  draw: (canvas: SkCanvas) => void,
): SkImage {
  const surface = Skia.Surface.Make(widthPx, heightPx);
  if (surface === null) throw new Error(`Cannot create a surface of widthPx ${widthPx} and heightPx ${heightPx}`);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('#00000000'));
  draw(canvas);
  surface.flush();
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}
