import type { AntSprite } from '../../../../types/antSprite';
import type { IslandAnt } from '../../../../types/island';
import type { MapScene } from '../../../../types/islandMap';
import type { DrawnAntFinder } from '../../../../types/scene';
import type { SpeciesId } from '../../../../types/species';
import { lerp, smoothstep } from '../../../math';
import { findBest, MILLIMETERS_PER_METER } from '../../../simulation/island/geometry';
import { computeIslandAntPose, createIslandAntPose } from '../../../simulation/island/islandAntPose';
import { findIslandAnt, findNearestIslandAnt, LOAD_ITEM_KINDS } from '../../../simulation/island/islandQueries';
import { PLAYER_FACTION_ID } from '../../../simulation/island/nests';
import { getMajorMinLengthMm } from '../../ant/antForm';
import { loadAntSprites, loadRivalSprites } from '../../ant/antSprites';
import { createContrastFilter } from '../../ant/contrastFilter';
import { createLiveAntRenderer, LIVE_ANT_MIN_LENGTH_PX } from '../../ant/liveAnt';
import { createAntSprite, createSpriteBatch } from '../../ant/spriteBatch';
import { createSelectionRingPainter, setAntAnimation } from '../../common/antMarks';
import type { DrawingScope } from '../../common/drawingScope';
import { ANT_MIN_SCALE, getEnlargement, TYPICAL_ANT_LENGTH_MM } from '../zoomLevels';
import { listAntsInView } from './antCulling';
import { addFoodSprites } from './foodSprites';

const FULL_OPACITY_SCALE = 14;
/** Small species are drawn this much closer to the typical length. */
const SMALL_ANT_BOOST = 0.85;
/** While Ant cam shows her this long, she is the only subject and needs no ring. */
const RING_FADE_LENGTHS_PT = { start: 30, end: 60 };

export interface AntLayer {
  draw(scene: MapScene): void;
  /** Rings the selected ant where draw left her, in front of trees and darkness. */
  drawSelection(scene: MapScene): void;
  findDrawnAnt: DrawnAntFinder;
}

export async function loadAntLayer(
  scope: DrawingScope,
  speciesId: SpeciesId,
  rivalSpeciesId: SpeciesId,
): Promise<AntLayer> {
  const { graphics } = scope;
  const playerSprites = scope.track(await loadAntSprites(graphics, speciesId));
  const rivalSprites = scope.track(await loadRivalSprites(graphics, rivalSpeciesId));
  const playerBatch = scope.track(createSpriteBatch(graphics, playerSprites));
  const rivalBatch = scope.track(createSpriteBatch(graphics, rivalSprites));
  playerBatch.setColorFilter(createContrastFilter(scope, speciesId));
  rivalBatch.setColorFilter(createContrastFilter(scope, rivalSpeciesId));
  const playerModel = scope.track(createLiveAntRenderer(graphics, speciesId, playerSprites));
  const rivalModel = scope.track(createLiveAntRenderer(graphics, rivalSpeciesId, rivalSprites));
  const drawSelectionRing = createSelectionRingPainter(scope);
  const majorMinLengthMm = getMajorMinLengthMm(speciesId);
  const pose = createIslandAntPose();
  const sprite = createAntSprite();
  let pointsPerMillimeter = 1;
  let selectedSprite: AntSprite | null = null;
  let drawnAnts: IslandAnt[] = [];
  let drawnTime = 0;

  /** Fills sprite, in points. Returns false if the ant is underground or out of view. */
  function poseSprite(ant: IslandAnt, { view, frame }: MapScene): boolean {
    computeIslandAntPose(ant, frame.time, pose);
    const { sizeMm } = ant;
    const { rect, scale } = view;
    const x = (pose.x - view.originX) * scale;
    const y = (pose.y - view.originY) * scale;
    const length =
      (sizeMm < TYPICAL_ANT_LENGTH_MM ? lerp(sizeMm, TYPICAL_ANT_LENGTH_MM, SMALL_ANT_BOOST) : sizeMm) *
      pointsPerMillimeter;
    if (pose.isUnderground || x < rect.x - length || y < rect.y - length) return false;
    if (x > rect.x + rect.width + length || y > rect.y + rect.height + length) return false;
    sprite.x = x;
    sprite.y = y;
    sprite.length = length;
    sprite.heading = pose.heading;
    sprite.isWalking = pose.isWalking;
    sprite.form = sizeMm >= majorMinLengthMm ? 'major' : 'minor';
    // The rivals' sheet has no loads.
    sprite.load = ant.load !== null && ant.factionId === PLAYER_FACTION_ID ? LOAD_ITEM_KINDS[ant.load] : null;
    setAntAnimation(sprite, ant.id, pose.walkedM * scale, frame);
    return true;
  }

  /** The selected ant, or else the followed one, or else the one nearest the middle of the view. */
  function findFeaturedAnt(scene: MapScene, ants: IslandAnt[]): IslandAnt | null {
    const { frame, view, island } = scene;
    const antId = frame.selectedAntId ?? frame.followedAntId;
    if (antId !== null) return findIslandAnt(island, antId);
    if (TYPICAL_ANT_LENGTH_MM * pointsPerMillimeter * frame.viewport.pixelRatio < LIVE_ANT_MIN_LENGTH_PX) return null;
    return findBest(ants, (ant) =>
      poseSprite(ant, scene) ? -Math.hypot(sprite.x - view.widthPt / 2, sprite.y - view.heightPt / 2) : -Infinity,
    );
  }

  function draw(scene: MapScene): void {
    const { canvas, view, frame } = scene;
    const { pixelRatio } = frame.viewport;
    const opacity = smoothstep(ANT_MIN_SCALE, FULL_OPACITY_SCALE, view.scale);
    pointsPerMillimeter = (getEnlargement(view.scale) * view.scale) / MILLIMETERS_PER_METER;
    playerBatch.begin(pixelRatio);
    rivalBatch.begin(pixelRatio);
    addFoodSprites(playerBatch, scene);

    const ants = opacity > 0 ? listAntsInView(scene.island.ants, view, frame) : [];
    drawnAnts = ants;
    drawnTime = frame.time;
    const featuredAnt = findFeaturedAnt(scene, ants);
    for (let index = 0; index < ants.length; index++) {
      const ant = ants[index];
      if (ant !== featuredAnt && poseSprite(ant, scene))
        (ant.factionId === PLAYER_FACTION_ID ? playerBatch : rivalBatch).addAnt(sprite);
    }
    const isFeaturedAntVisible = featuredAnt !== null && poseSprite(featuredAnt, scene);
    const isPlayerAnt = featuredAnt?.factionId === PLAYER_FACTION_ID;
    const needsLiveModel = isFeaturedAntVisible && sprite.length * pixelRatio >= LIVE_ANT_MIN_LENGTH_PX;
    if (isFeaturedAntVisible && !needsLiveModel) (isPlayerAnt ? playerBatch : rivalBatch).addAnt(sprite);
    playerBatch.draw(canvas, opacity);
    rivalBatch.draw(canvas, opacity);
    if (needsLiveModel) (isPlayerAnt ? playerModel : rivalModel).drawLiveAnt(canvas, sprite, pixelRatio);
    selectedSprite = isFeaturedAntVisible && featuredAnt.id === frame.selectedAntId ? sprite : null;
  }

  function drawSelection({ canvas, frame }: MapScene): void {
    if (!selectedSprite) return;
    const isFollowed = frame.followedAntId === frame.selectedAntId;
    const opacity = isFollowed
      ? smoothstep(RING_FADE_LENGTHS_PT.end, RING_FADE_LENGTHS_PT.start, selectedSprite.length)
      : 1;
    drawSelectionRing(canvas, selectedSprite, 1, opacity);
  }

  return {
    draw,
    drawSelection,
    findDrawnAnt: (x, y, maxDistanceM) =>
      findNearestIslandAnt(drawnAnts, { x, y }, maxDistanceM, drawnTime)?.id ?? null,
  };
}
