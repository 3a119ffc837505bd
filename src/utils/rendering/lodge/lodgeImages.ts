import type { MipmapMode, SkCanvas, SkImage, SkPaint, SkShader, TileMode } from '@shopify/react-native-skia';

import computerScreen from '../../../../assets/lodge/computerScreen.webp';
import desk from '../../../../assets/lodge/desk.webp';
import heatMatGlow from '../../../../assets/lodge/frame/heatMatGlow.webp';
import lampBar from '../../../../assets/lodge/frame/lampBar.webp';
import lampTube from '../../../../assets/lodge/frame/lampTube.webp';
import leftPost from '../../../../assets/lodge/frame/leftPost.webp';
import plinth from '../../../../assets/lodge/frame/plinth.webp';
import rightPost from '../../../../assets/lodge/frame/rightPost.webp';
import noise from '../../../../assets/lodge/noise.webp';
import radioDial from '../../../../assets/lodge/radioDial.webp';
import tallBooks from '../../../../assets/lodge/tall/books.webp';
import tallComputer from '../../../../assets/lodge/tall/computer.webp';
import tallDesk from '../../../../assets/lodge/tall/desk.webp';
import tallFoodJar from '../../../../assets/lodge/tall/foodJar.webp';
import tallLamp from '../../../../assets/lodge/tall/lamp.webp';
import tallLoudspeaker from '../../../../assets/lodge/tall/loudspeaker.webp';
import tallRadio from '../../../../assets/lodge/tall/radio.webp';
import tallShelves from '../../../../assets/lodge/tall/shelves.webp';
import tallSprayBottle from '../../../../assets/lodge/tall/sprayBottle.webp';
import tallWindow from '../../../../assets/lodge/tall/window.webp';
import trees from '../../../../assets/lodge/trees.webp';
import wall from '../../../../assets/lodge/wall.webp';
import wideBooks from '../../../../assets/lodge/wide/books.webp';
import wideComputer from '../../../../assets/lodge/wide/computer.webp';
import wideDesk from '../../../../assets/lodge/wide/desk.webp';
import wideFoodJar from '../../../../assets/lodge/wide/foodJar.webp';
import wideLamp from '../../../../assets/lodge/wide/lamp.webp';
import wideLoudspeaker from '../../../../assets/lodge/wide/loudspeaker.webp';
import wideRadio from '../../../../assets/lodge/wide/radio.webp';
import wideShelves from '../../../../assets/lodge/wide/shelves.webp';
import wideSprayBottle from '../../../../assets/lodge/wide/sprayBottle.webp';
import wideWindow from '../../../../assets/lodge/wide/window.webp';
import type { Graphics } from '../../../types/graphics';
import type { Rectangle } from '../../../types/scene';
import type { DrawingScope } from '../common/drawingScope';

const SHARED_SOURCES = {
  computerScreen,
  desk,
  noise,
  radioDial,
  trees,
  wall,
  heatMatGlow,
  lampBar,
  lampTube,
  leftPost,
  plinth,
  rightPost,
};
const TALL_SOURCES = {
  books: tallBooks,
  computer: tallComputer,
  foodJar: tallFoodJar,
  lamp: tallLamp,
  loudspeaker: tallLoudspeaker,
  radio: tallRadio,
  sprayBottle: tallSprayBottle,
  desk: tallDesk,
  shelves: tallShelves,
  window: tallWindow,
};
const WIDE_SOURCES = {
  books: wideBooks,
  computer: wideComputer,
  foodJar: wideFoodJar,
  lamp: wideLamp,
  loudspeaker: wideLoudspeaker,
  radio: wideRadio,
  sprayBottle: wideSprayBottle,
  desk: wideDesk,
  shelves: wideShelves,
  window: wideWindow,
};

export interface LodgeImage {
  image: SkImage;
  /** The image's size, kept here because reading it from the image is a native call. */
  pixelRect: Rectangle;
}

export interface LodgeImages {
  shared: Record<keyof typeof SHARED_SOURCES, LodgeImage>;
  tall: Record<keyof typeof TALL_SOURCES, LodgeImage>;
  wide: Record<keyof typeof WIDE_SOURCES, LodgeImage>;
}

async function loadImageSet<Name extends string>(
  scope: DrawingScope,
  sources: Record<Name, number>,
): Promise<Record<Name, LodgeImage>> {
  const entries = await Promise.all(
    Object.entries<number>(sources).map(async ([name, source]) => {
      const image = scope.track(await scope.graphics.loadImage(source));
      return [name, { image, pixelRect: { x: 0, y: 0, width: image.width(), height: image.height() } }];
    }),
  );
  return Object.fromEntries(entries);
}

/** Skia decodes an image when it is first drawn, so the unused layout costs only its file size. scope owns the images. */
export async function loadLodgeImages(scope: DrawingScope): Promise<LodgeImages> {
  const [shared, tall, wide] = await Promise.all([
    loadImageSet(scope, SHARED_SOURCES),
    loadImageSet(scope, TALL_SOURCES),
    loadImageSet(scope, WIDE_SOURCES),
  ]);
  return { shared, tall, wide };
}

export function drawLodgeImage(
  { FilterMode, MipmapMode }: Graphics,
  canvas: SkCanvas,
  { image, pixelRect }: LodgeImage,
  rect: Rectangle,
  paint: SkPaint,
): void {
  canvas.drawImageRectOptions(image, pixelRect, rect, FilterMode.Linear, MipmapMode.Linear, paint);
}

/** Returns a shader, owned by scope, that maps the whole image onto rect. */
export function createImageShader(
  scope: DrawingScope,
  { image, pixelRect }: LodgeImage,
  rect: Rectangle,
  sampling: { x: keyof typeof TileMode; y: keyof typeof TileMode; mipmap: keyof typeof MipmapMode },
): SkShader {
  const { Skia, TileMode, FilterMode, MipmapMode } = scope.graphics;
  const matrix = scope.track(
    Skia.Matrix([rect.width / pixelRect.width, 0, rect.x, 0, rect.height / pixelRect.height, rect.y, 0, 0, 1]),
  );
  return scope.track(
    image.makeShaderOptions(
      TileMode[sampling.x],
      TileMode[sampling.y],
      FilterMode.Linear,
      MipmapMode[sampling.mipmap],
      matrix,
    ),
  );
}
