import type * as SkiaModule from '@shopify/react-native-skia';

type SkiaExportName =
  | 'Skia'
  | 'AlphaType'
  | 'BlendMode'
  | 'BlurStyle'
  | 'ClipOp'
  | 'ColorType'
  | 'FillType'
  | 'FilterMode'
  | 'ImageFormat'
  | 'MipmapMode'
  | 'PaintStyle'
  | 'PathOp'
  | 'PointMode'
  | 'StrokeCap'
  | 'StrokeJoin'
  | 'TileMode'
  | 'VertexMode';

/** The Skia API as a parameter, so that the same drawing code runs in the app, in Node and in the benchmarks. */
export interface Graphics extends Pick<typeof SkiaModule, SkiaExportName> {
  /** source is the value of an image import. The caller disposes the result. */
  loadImage(source: number): Promise<SkiaModule.SkImage>;
  /** source is the value of a font import. The caller disposes the result. */
  loadTypeface(source: number): Promise<SkiaModule.SkTypeface>;
}
