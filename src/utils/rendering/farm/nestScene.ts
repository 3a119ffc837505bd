import type { SkCanvas } from '@shopify/react-native-skia';

import type { AntSprites } from '../../../types/antSprite';
import type { Farm } from '../../../types/farm';
import type { FarmImages, FarmRendererOptions, FarmView } from '../../../types/farmRendering';
import type { Graphics } from '../../../types/graphics';
import type { Rectangle, SceneFrame } from '../../../types/scene';
import { loadAntSprites } from '../ant/antSprites';
import { withTransform } from '../common/canvas';
import { createDrawingScope, type DrawingScope } from '../common/drawingScope';
import { type AntLayer, createAntLayer } from './antLayer';
import { createDefocusPainter } from './defocusPainter';
import { disposeFarmImages, loadFarmImages } from './farmImages';
import { createFarmView, GLASS_RECT } from './farmView';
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
  drawFixtures(view: FarmView): void;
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

/** The opacity that the other workers lose in the Ant cam, so that the followed ant stands out from them. */
const CROWD_FADING = 0.25;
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

/** Runs draw for the glass's own width, and for a copy on each side that is in view. */
function drawRepeated(canvas: SkCanvas, { visibleRect }: FarmView, draw: () => void): void {
  draw();
  if (visibleRect.x < 0) withTransform(canvas, { x: -GLASS_RECT.width }, draw);
  if (visibleRect.x + visibleRect.width > GLASS_RECT.width) withTransform(canvas, { x: GLASS_RECT.width }, draw);
}

function createBackdropPainter(
  scope: DrawingScope,
  { backdrop }: FarmImages,
): (canvas: SkCanvas, grassCover: number) => void {
  const { FilterMode, MipmapMode } = scope.graphics;
  const paint = scope.createPaint('#ffffff');
  const source = { x: 0, y: 0, width: backdrop.width(), height: backdrop.height() };
  return (canvas, grassCover) => {
    paint.setAlphaf(0.3 + 0.2 * grassCover);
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
  const drawDefocused = createDefocusPainter(scope);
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

  function drawGround(canvas: SkCanvas, farm: Farm, view: FarmView, vegetation: Vegetation): void {
    const { nest } = farm;
    const ground = { farm, view, mask: mask.update(nest, view.elapsedS) };
    const covers = [vegetation.mossCover, vegetation.grassCover].map((cover) => Math.round(cover * COVER_STEP_COUNT));
    const plantKey = `${nest.shapeSeed} ${nest.mound.heightMm} ${covers} ${vegetation.tint}`;
    drawRepeated(canvas, view, () => drawBackdrop(canvas, vegetation.grassCover));
    groundPainter.drawSoil(canvas, ground);
    drawRepeated(canvas, view, () => {
      pebbles.draw(canvas, farm, view);
      rootCache.draw(canvas, plantKey, (pictureCanvas) => drawRoots(pictureCanvas, drawScenery, nest, vegetation));
    });
    groundPainter.drawCavities(canvas, ground);
    plantCache.draw(canvas, plantKey, (pictureCanvas) => drawPlants(pictureCanvas, drawScenery, nest, vegetation));
  }

  function draw(canvas: SkCanvas, farm: Farm, frame: SceneFrame, surroundings: Surroundings): boolean {
    const view = createFarmView(farm, frame, surroundings.bounds, previousView);
    previousView = view;
    if (view.visibleRect.width <= 0 || view.visibleRect.height <= 0) return false;

    const { defocus, followingRatio } = view;
    const pendingStates = [followingRatio !== (frame.followedAntId === null ? 0 : 1), ants.poseCrowd(farm, view)];
    drawInMillimeters(graphics, canvas, view, () => {
      surroundings.drawAir(view);
      drawGround(canvas, farm, view, surroundings.vegetation);
      looseItems.draw(canvas, farm, view);
      surroundings.drawFixtures(view);
      scent.draw(canvas, farm, view);
      drawDefocused(canvas, defocus, CROWD_FADING, () => ants.drawRearCrowd(canvas));
      drawDefocused(canvas, defocus, 0, () => pendingStates.push(roomContents.draw(canvas, farm, view)));
      drawDefocused(canvas, defocus, CROWD_FADING, () => ants.drawFrontCrowd(canvas));
      ants.drawFeaturedAnts(canvas, farm, view);
      surroundings.drawLight(view);
    });
    drawVignette(canvas, view);
    pendingStates.push(drawLabels(canvas, farm, view), scent.isFading(), !mask.isCurrent(farm.nest));
    return pendingStates.includes(true);
  }

  return { scope, sprites, drawScenery, draw, findDrawnAnt: ants.findDrawnAnt };
}
