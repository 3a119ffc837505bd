import type { SkCanvas, SkPaint, SkShader } from '@shopify/react-native-skia';

import type { Vector2 } from '../../../types/geometry';
import { lerp } from '../../math';
import { sampleValueNoise } from '../../simulation/random/hash';
import { mixHexColors, parseHexColor } from '../common/color';
import type { DrawingScope } from '../common/drawingScope';
import { createArtRandom } from '../common/random';
import { compileShader } from '../common/shader';
import { CONIFER_VARIANT_COUNT, type FoliageId, getTreeCell, TREE_VARIANT_COUNT } from './artLayout';
import { type Coastline, getRidgeDepth, type Headland, VIEW_WIDTH } from './coastline';
import type { LodgeImage } from './lodgeImages';
import { LAND_SHADER } from './viewShaders';

export interface Landscape {
  coastline: Coastline;
  foliageId: FoliageId;
  /** View units from the horizon to the sill. */
  landHeight: number;
  noiseShader: SkShader;
  treeSheet: LodgeImage;
}

interface Tree {
  x: number;
  y: number;
  height: number;
  variant: number;
}

/** groundColors are the lit ground, the ground, its shaded patches and its heath. */
const LAND_PALETTES: Record<FoliageId, { groundColors: string[]; sandColor: string; flowerDensity: number }> = {
  spring: { groundColors: ['#b8cc68', '#58883c', '#24482c', '#98ac50'], sandColor: '#e8d4a4', flowerDensity: 0.4 },
  summer: { groundColors: ['#c4bc64', '#587c3a', '#1c3824', '#8c6484'], sandColor: '#e8d09c', flowerDensity: 0.28 },
  autumn: { groundColors: ['#d0ac58', '#84783c', '#443c20', '#a05428'], sandColor: '#dcc494', flowerDensity: 0 },
  winter: { groundColors: ['#b4b094', '#6c785c', '#38443c', '#7c6454'], sandColor: '#ccc4ac', flowerDensity: 0 },
  snow: { groundColors: ['#ffffff', '#d4e0ec', '#8ca0bc', '#b8c4d4'], sandColor: '#b4bcc4', flowerDensity: 0 },
};

const HAZE_COLOR = '#a8b8bc';
const RIDGE_POINT_COUNT = 64;
const SHORE_POINT_COUNT = 16;
const MIN_BEACH_DEPTH = 0.1;
/** x, height as a fraction of landHeight, and variant. */
const FOREGROUND_TREES = [
  [12, 0.95, 0],
  [29, 0.66, 1],
  [49, 0.42, 2],
  [200, 0.8, 0],
  [178, 0.46, 3],
];

function getShoreDepth({ shoreDepth, left, right, noiseSeed }: Headland, x: number): number {
  const bulge = Math.sqrt(Math.max(0, Math.sin(((x - left) / (right - left)) * Math.PI)));
  return shoreDepth + bulge * Math.min(shoreDepth * 0.3, 0.05) * (1 + 0.6 * sampleValueNoise(x / 14, -noiseSeed));
}

function listOutlinePoints(headland: Headland, landHeight: number): Vector2[] {
  const trace = (count: number, startX: number, endX: number, getDepth: typeof getRidgeDepth): Vector2[] =>
    Array.from({ length: count + 1 }, (_, index) => {
      const x = lerp(startX, endX, index / count);
      return [x, getDepth(headland, x) * landHeight];
    });
  return [
    ...trace(RIDGE_POINT_COUNT, headland.left, headland.right, getRidgeDepth),
    ...trace(SHORE_POINT_COUNT, headland.right, headland.left, getShoreDepth),
  ];
}

/** Trees gather in woods, and are ordered from far to near. */
function listTrees(headland: Headland, landHeight: number): Tree[] {
  const random = createArtRandom(headland.noiseSeed);
  return Array.from({ length: headland.treeCount }, (): Tree => {
    const x = lerp(Math.max(0, headland.left + 18), Math.min(VIEW_WIDTH, headland.right - 18), random());
    const depth = lerp(getRidgeDepth(headland, x) + 0.02, headland.shoreDepth, random() ** 1.4 * 0.9);
    const variant = Math.floor(random() * TREE_VARIANT_COUNT);
    const heightRatio = lerp(0.7, 1.3, random()) * (variant < CONIFER_VARIANT_COUNT ? 1 : 0.85);
    return { x, y: depth * landHeight, height: headland.treeHeight * landHeight * heightRatio, variant };
  })
    .filter(({ x, y }) => sampleValueNoise(x / 15 + y / 9, headland.noiseSeed) > -0.35)
    .sort((first, second) => first.y - second.y);
}

function drawTrees(
  canvas: SkCanvas,
  scope: DrawingScope,
  landscape: Landscape,
  trees: Tree[],
  isNear: boolean,
  paint: SkPaint,
): void {
  if (trees.length === 0) return;
  const { Skia } = scope.graphics;
  const cells = trees.map(({ variant }) => getTreeCell(landscape.foliageId, variant, isNear));
  const transforms = trees.map(({ x, y, height }, index) =>
    scope.track(Skia.RSXform(height / cells[index].height, 0, x - height / 2, y - height)),
  );
  canvas.drawAtlas(landscape.treeSheet.image, cells, transforms, paint);
}

function drawHeadland(canvas: SkCanvas, scope: DrawingScope, landscape: Landscape, headland: Headland): void {
  const { Skia, BlendMode } = scope.graphics;
  const { landHeight, foliageId } = landscape;
  const { groundColors, sandColor, flowerDensity } = LAND_PALETTES[foliageId];
  const outlinePoints = listOutlinePoints(headland, landHeight);
  const haze = [...parseHexColor(HAZE_COLOR), headland.haze];

  if (headland.shoreDepth > MIN_BEACH_DEPTH && headland.shoreDepth < 1) {
    const beach = scope.createPolygon(outlinePoints.map(([x, y]) => [x, y + 1.2]));
    for (const strokeWidth of [6, 3.6]) canvas.drawPath(beach, scope.createPaint('#d8f0e830', { strokeWidth }));
    canvas.drawPath(beach, scope.createPaint(mixHexColors(sandColor, HAZE_COLOR, headland.haze), { strokeWidth: 1.5 }));
  }
  const uniforms = [
    (headland.shoreDepth - headland.peakHeight) * landHeight,
    headland.shoreDepth * landHeight,
    ...groundColors.flatMap(parseHexColor),
    ...haze,
    headland.haze === 0 ? flowerDensity : 0,
  ];
  const shader = compileShader(scope.graphics, LAND_SHADER).makeShaderWithChildren(uniforms, [landscape.noiseShader]);
  canvas.drawPath(scope.createPolygon(outlinePoints), scope.createPaint(scope.track(shader)));

  const treePaint = scope.createPaint('#ffffff');
  treePaint.setColorFilter(scope.track(Skia.ColorFilter.MakeBlend(Float32Array.from(haze), BlendMode.SrcATop)));
  drawTrees(canvas, scope, landscape, listTrees(headland, landHeight), false, treePaint);
}

function drawFootpath(canvas: SkCanvas, scope: DrawingScope, { coastline, landHeight, foliageId }: Landscape): void {
  const endX = coastline.bayX;
  const endY = getRidgeDepth(coastline.headlands[coastline.headlands.length - 1], endX) * landHeight + 0.4;
  const [upperY, lowerY] = [lerp(endY, landHeight, 0.4), lerp(endY, landHeight, 0.55)];
  const outline =
    `M${endX - 24} ${landHeight}C${endX - 36} ${lowerY} ${endX + 12} ${upperY} ${endX} ${endY}h2` +
    `C${endX + 20} ${upperY} ${endX - 20} ${lowerY + 1} ${endX - 5} ${landHeight}Z`;
  canvas.drawPath(scope.parsePath(outline), scope.createPaint(LAND_PALETTES[foliageId].sandColor, { alpha: 0.8 }));
}

/** Draws the land in daylight, in view units with the origin on the horizon. The sky and the sea stay transparent. */
export function drawLandscape(canvas: SkCanvas, scope: DrawingScope, landscape: Landscape): void {
  const { coastline, landHeight } = landscape;
  for (const headland of coastline.headlands) drawHeadland(canvas, scope, landscape, headland);
  drawFootpath(canvas, scope, landscape);
  const trees = FOREGROUND_TREES.map(([x, heightRatio, variant]) => ({
    x,
    y: landHeight + 2,
    height: heightRatio * landHeight,
    variant,
  }));
  drawTrees(canvas, scope, landscape, trees, true, scope.createPaint('#ffffff'));
}
