import type { SkCanvas } from '@shopify/react-native-skia';

import type { AntSprites } from '../../../types/antSprite';
import type { Farm } from '../../../types/farm';
import type { FarmImages, FarmRendererOptions, FarmView } from '../../../types/farmRendering';
import type { Graphics } from '../../../types/graphics';
import type { Rectangle, SceneFrame } from '../../../types/scene';
import { loadAntSprites } from '../ant/antSprites';
import { createDrawingScope, type DrawingScope } from '../common/drawingScope';
import { type AntLayer, createAntLayer } from './antLayer';
import { disposeFarmImages, loadFarmImages } from './farmImages';
import { advanceFade, createFarmView, GLASS_RECT } from './farmView';
import { createGroundPainter } from './groundPainter';
import { createLabelPainter } from './labelLayer';
import { createLooseItemLayer } from './looseItemLayer';
import { createNestMask } from './nestMask';
import { createPebbleLayer } from './pebbleLayer';
import { createPictureCache } from './pictureCache';
import { createRoomContentsLayer } from './roomContentsLayer';
import { createSceneryPainter, type SceneryPainter } from './sceneryPainter';
import { createScentLayer } from './scentLayer';
import { SOIL_PALETTES } from './soilPalettes';
import { BACKDROP_HEIGHT_MM } from './textureLayout';
import { drawPlants, drawRoots, type Vegetation } from './vegetation';
import { createVignettePainter } from './vignette';

/** What differs between the glass farm and a nest outdoors. Each function draws in millimeters. */
export interface Surroundings {
  /** The glass, or a larger area across which the soil continues. */
  bounds: Rectangle;
  vegetation: Vegetation;
  /** Behind the soil. */
  drawAir(view: FarmView): void;
  /** In front of the soil and behind the ants. */
  drawFixtures?(view: FarmView): void;
  /** In front of the ants. */
  drawLight(view: FarmView): void;
}

/** The soil, the nest and its inhabitants. */
export interface NestScene extends Pick<AntLayer, 'findDrawnAnt'> {
  /** Owns every resource of the scene. */
  scope: DrawingScope;
  sprites: AntSprites;
  drawScenery: SceneryPainter;
  /** Follows the contract of SceneRenderer.draw. */
  draw(canvas: SkCanvas, farm: Farm, frame: SceneFrame, surroundings: Surroundings): boolean;
}

const DEFOCUS_FADE_DURATION_S = 0.4;
const BACKDROP_RECT = { ...GLASS_RECT, height: BACKDROP_HEIGHT_MM };
/** Plants are recorded again each time their cover grows by one of this many steps. */
const COVER_STEP_COUNT = 200;

function drawInMillimeters(graphics: Graphics, canvas: SkCanvas, view: FarmView, draw: () => void): void {
  const { camera, viewport } = view.frame;
  canvas.save();
  canvas.translate(viewport.widthPt / 2, viewport.heightPt / 2);
  canvas.scale(camera.scale, camera.scale);
  canvas.translate(-camera.centerX, -camera.centerY);
  canvas.clipRect(view.visibleRect, graphics.ClipOp.Intersect, false);
  draw();
  canvas.restore();
}

/** Runs draw for the glass's own width, and for its mirror image on each side that is in view. */
function drawMirrored(canvas: SkCanvas, { visibleRect }: FarmView, draw: () => void): void {
  draw();
  for (const edgeX of [0, GLASS_RECT.width]) {
    const isBeyondEdgeVisible = edgeX === 0 ? visibleRect.x < 0 : visibleRect.x + visibleRect.width > edgeX;
    if (!isBeyondEdgeVisible) continue;
    canvas.save();
    canvas.translate(2 * edgeX, 0);
    canvas.scale(-1, 1);
    draw();
    canvas.restore();
  }
}

function createBackdropPainter(
  scope: DrawingScope,
  { backdrop }: FarmImages,
): (canvas: SkCanvas, grassCover: number) => void {
  const { FilterMode, MipmapMode } = scope.graphics;
  const paint = scope.createPaint('#ffffff');
  const source = { x: 0, y: 0, width: backdrop.width(), height: backdrop.height() };
  return (canvas, grassCover) => {
    paint.setAlphaf(0.15 + 0.35 * grassCover);
    canvas.drawImageRectOptions(backdrop, source, BACKDROP_RECT, FilterMode.Linear, MipmapMode.None, paint);
  };
}

export async function createNestScene(graphics: Graphics, options: FarmRendererOptions): Promise<NestScene> {
  const scope = createDrawingScope(graphics);
  const [images, sprites, drawLabels] = await Promise.all([
    loadFarmImages(graphics, options),
    loadAntSprites(graphics, options.speciesId),
    createLabelPainter(scope),
  ]);
  scope.track({ dispose: () => disposeFarmImages(images) });
  scope.track(sprites);

  const palette = SOIL_PALETTES[options.soilId];
  const drawScenery = createSceneryPainter(scope, images.scenery);
  const drawBackdrop = createBackdropPainter(scope, images);
  const drawVignette = createVignettePainter(scope);
  const groundPainter = createGroundPainter(scope, images, palette);
  const ants = createAntLayer(scope, options.speciesId, sprites);
  const mask = scope.track(createNestMask(graphics));
  const pebbles = scope.track(createPebbleLayer(graphics, images.pebbles, palette));
  const rootCache = scope.track(createPictureCache(graphics));
  const plantCache = scope.track(createPictureCache(graphics));
  const roomContents = scope.track(createRoomContentsLayer(graphics, sprites, drawScenery));
  const looseItems = scope.track(createLooseItemLayer(graphics, sprites));
  const scent = scope.track(createScentLayer(graphics));
  let previousView: FarmView | null = null;
  let followingRatio = 0;

  function drawGround(canvas: SkCanvas, farm: Farm, view: FarmView, vegetation: Vegetation): void {
    const { nest } = farm;
    const ground = { farm, view, mask: mask.update(nest, view.elapsedS), defocus: followingRatio * view.magnification };
    const covers = [vegetation.mossCover, vegetation.grassCover].map((cover) => Math.round(cover * COVER_STEP_COUNT));
    const plantKey = `${nest.shapeSeed} ${nest.mound.heightMm} ${covers} ${vegetation.tint}`;
    drawMirrored(canvas, view, () => drawBackdrop(canvas, vegetation.grassCover));
    groundPainter.drawSoil(canvas, ground);
    drawMirrored(canvas, view, () => {
      pebbles.draw(canvas, farm, view);
      rootCache.draw(canvas, plantKey, (pictureCanvas) => drawRoots(pictureCanvas, drawScenery, nest, vegetation));
    });
    groundPainter.drawCavities(canvas, ground);
    plantCache.draw(canvas, plantKey, (pictureCanvas) => drawPlants(pictureCanvas, drawScenery, nest, vegetation));
  }

  function draw(canvas: SkCanvas, farm: Farm, frame: SceneFrame, surroundings: Surroundings): boolean {
    const view = createFarmView(frame, surroundings.bounds, previousView);
    previousView = view;
    const followingTarget = frame.followedAntId === null ? 0 : 1;
    followingRatio = advanceFade(followingRatio, followingTarget, DEFOCUS_FADE_DURATION_S, view);
    if (view.visibleRect.width <= 0 || view.visibleRect.height <= 0) return false;

    const pendingStates = [followingRatio !== followingTarget];
    drawInMillimeters(graphics, canvas, view, () => {
      surroundings.drawAir(view);
      drawGround(canvas, farm, view, surroundings.vegetation);
      pendingStates.push(roomContents.draw(canvas, farm, view));
      looseItems.draw(canvas, farm, view);
      surroundings.drawFixtures?.(view);
      scent.draw(canvas, farm, view);
      pendingStates.push(ants.draw(canvas, farm, view));
      surroundings.drawLight(view);
    });
    drawVignette(canvas, view, followingRatio * view.magnification);
    pendingStates.push(drawLabels(canvas, farm, view), scent.isFading(), !mask.isCurrent(farm.nest));
    return pendingStates.includes(true);
  }

  return { scope, sprites, drawScenery, draw, findDrawnAnt: ants.findDrawnAnt };
}
