import type { SkCanvas } from '@shopify/react-native-skia';

import type { Ant } from '../../../types/ant';
import type { AntForm, AntSprite, AntSprites } from '../../../types/antSprite';
import type { Farm } from '../../../types/farm';
import type { FarmView } from '../../../types/farmRendering';
import type { DrawnAntFinder } from '../../../types/scene';
import type { SpeciesId } from '../../../types/species';
import { smoothstep } from '../../math';
import { hasWings, isCallow } from '../../simulation/farm/adults';
import { computeAntPose } from '../../simulation/farm/antPose';
import { getSpecies } from '../../simulation/species/speciesCatalog';
import { getMajorMinLengthMm } from '../ant/antForm';
import { createLiveAntRenderer, LIVE_ANT_MIN_LENGTH_PX } from '../ant/liveAnt';
import { createSpriteBatch } from '../ant/spriteBatch';
import { createSelectionRingPainter, FAST_GAIT_LENGTHS_PER_SECOND, setAntAnimation } from '../common/antMarks';
import type { DrawingScope } from '../common/drawingScope';
import { getDrawnLengthMm } from './antSize';
import { createCrowd, updateCrowd } from './crowd';
import { createCrowdFilters } from './crowdContrast';
import { isNearRectangle } from './farmView';
import { createPosedSprite } from './posedSprite';
import { createStreakBatch } from './streakBatch';

export interface AntLayer {
  /** Poses the workers other than the featured ants. Returns true if the next frame would differ even when paused. */
  poseCrowd(farm: Farm, view: FarmView): boolean;
  /** Most workers pass behind the piles of brood and food, which they would otherwise hide. */
  drawRearCrowd(canvas: SkCanvas): void;
  drawFrontCrowd(canvas: SkCanvas): void;
  /** Draws the queen and the selected, followed or close-up ant, in full detail if they are large. */
  drawFeaturedAnts(canvas: SkCanvas, farm: Farm, view: FarmView): void;
  findDrawnAnt: DrawnAntFinder;
}

/** The opacity of each batch of fading ants. A batch shares one opacity, because that keeps it one draw call. */
const FADE_OPACITIES = [0.15, 0.4, 0.62, 0.85];
/** A worker whose id has none of these bits, one in four, walks in front of the piles. */
const FRONT_ANT_ID_MASK = 0b11;
const CULLING_MARGIN_MM = 12;
/** The followed ant's lengths on screen between which her selection ring fades out. */
const RING_FADE_LENGTHS_PT = { start: 50, end: 100 };
const CLOSE_UP_MAGNIFICATION = 0.9;
const CLOSE_UP_REACH_MM = 20;
/** From this speed on, a faint streak joins each ant to her previous position. */
const MIN_STREAK_SPEED = 10;
/** How far the middle of a side-view ant is above the ground, in body lengths. */
const BODY_HEIGHT_RATIO = 0.2;

function getCenterY({ y, view, length }: AntSprite): number {
  return view === 'side' ? y - length * BODY_HEIGHT_RATIO : y;
}

export function createAntLayer(scope: DrawingScope, speciesId: SpeciesId, sprites: AntSprites): AntLayer {
  const { graphics } = scope;
  const [rearBatch, frontBatch, featuredBatch] = [0, 1, 2].map(() => scope.track(createSpriteBatch(graphics, sprites)));
  const fadeBatches = FADE_OPACITIES.map(() => scope.track(createSpriteBatch(graphics, sprites)));
  const liveAnts = scope.track(createLiveAntRenderer(graphics, speciesId, sprites));
  const drawSelectionRing = createSelectionRingPainter(scope);
  const getCrowdFilter = createCrowdFilters(scope, speciesId);
  const crowdBatches = [rearBatch, frontBatch, ...fadeBatches];
  const streaks = createStreakBatch(scope);
  const majorMinLengthMm = getMajorMinLengthMm(speciesId);
  const crowd = createCrowd(getSpecies(speciesId));
  let closeUpAntId: number | null = null;
  let featuredPositions: { id: number; x: number; y: number }[] = [];

  function getWorkerForm(ant: Ant, tick: number): AntForm {
    return isCallow(ant, tick) ? 'callow' : ant.sizeMm >= majorMinLengthMm ? 'major' : 'minor';
  }

  /** Once sprites would blur, the ant nearest the center is drawn in full detail, unless the player has chosen one. */
  function findCloseUpAnt({ frame: { camera, selectedAntId, followedAntId }, magnification }: FarmView): number | null {
    if (magnification < CLOSE_UP_MAGNIFICATION || selectedAntId !== null || followedAntId !== null) return null;
    return findDrawnAnt(camera.centerX, camera.centerY, CLOSE_UP_REACH_MM);
  }

  /** The hottest loop of a frame. A standing ant keeps her pose until her next movement starts. */
  function addCrowdSprites({ nest, tick }: Farm, { frame, visibleRect }: FarmView): void {
    const { selectedAntId, followedAntId, time } = frame;
    const { members } = crowd;
    const left = visibleRect.x - CULLING_MARGIN_MM;
    const top = visibleRect.y - CULLING_MARGIN_MM;
    const right = visibleRect.x + visibleRect.width + CULLING_MARGIN_MM;
    const bottom = visibleRect.y + visibleRect.height + CULLING_MARGIN_MM;
    const hasStreaks = frame.speed >= MIN_STREAK_SPEED && !frame.isReducedMotion;
    const hasFeaturedWorker = (selectedAntId ?? followedAntId ?? closeUpAntId) !== null;

    for (let index = 0, memberCount = members.length; index < memberCount; index++) {
      const member = members[index];
      const { ant, sprite, opacity } = member;
      const { id } = ant;
      if (
        opacity === 0 ||
        (hasFeaturedWorker && (id === selectedAntId || id === followedAntId || id === closeUpAntId))
      ) {
        member.isPosed = false;
        continue;
      }
      const { x: previousX, y: previousY } = sprite;
      let x = previousX;
      let y = previousY;
      let hasStreak = false;
      if (member.finalPoseTick !== ant.startTick) {
        computeAntPose(nest, ant, time, sprite);
        x = sprite.x;
        y = sprite.y;
        if (sprite.isWalking) hasStreak = hasStreaks && member.isPosed && sprite.view === 'top';
        // A pose on the surface is never final, because the mound can grow under her.
        else if (ant.toFooting !== 'surface') member.finalPoseTick = ant.startTick;
      }
      member.isPosed = true;
      if (x <= left || x >= right || y <= top || y >= bottom) continue;

      if (hasStreak) streaks.add(previousX, previousY, x, y);
      sprite.load = ant.load;
      if (sprite.form === 'callow') sprite.form = getWorkerForm(ant, tick);
      setAntAnimation(sprite, id, sprite.walkedMm, frame);
      if (opacity < 1) fadeBatches[(opacity * fadeBatches.length) | 0].addAnt(sprite);
      else if ((id & FRONT_ANT_ID_MASK) === 0) frontBatch.addAnt(sprite);
      else rearBatch.addAnt(sprite);
    }
  }

  function poseCrowd(farm: Farm, view: FarmView): boolean {
    closeUpAntId = findCloseUpAnt(view);
    const isFading = updateCrowd(crowd, farm, view.frame, view.elapsedS);
    const colorFilter = getCrowdFilter(view.frame.camera.scale);
    for (const batch of crowdBatches) {
      batch.begin(view.pixelsPerMm);
      batch.setColorFilter(colorFilter);
    }
    streaks.begin();
    addCrowdSprites(farm, view);
    return isFading || findCloseUpAnt(view) !== closeUpAntId;
  }

  function drawRearCrowd(canvas: SkCanvas): void {
    streaks.draw(canvas);
    fadeBatches.forEach((batch, index) => batch.draw(canvas, FADE_OPACITIES[index]));
    rearBatch.draw(canvas);
  }

  function drawFeaturedAnt(canvas: SkCanvas, farm: Farm, ant: Ant, view: FarmView): void {
    const { frame, pixelsPerMm, visibleRect } = view;
    const isQueen = ant.caste === 'queen';
    const sprite = createPosedSprite(getDrawnLengthMm(ant.sizeMm, isQueen));
    computeAntPose(farm.nest, ant, frame.time, sprite);
    sprite.load = ant.load;
    setAntAnimation(sprite, ant.id, sprite.walkedMm, frame);
    if (isQueen) sprite.form = ant.task === 'land' ? 'flier' : hasWings(ant) ? 'wingedQueen' : 'queen';
    else sprite.form = getWorkerForm(ant, farm.tick);
    if (sprite.form === 'flier') sprite.gaitDistance = frame.animationTimeS * FAST_GAIT_LENGTHS_PER_SECOND * 2;
    const centerY = getCenterY(sprite);
    featuredPositions.push({ id: ant.id, x: sprite.x, y: centerY });
    if (!isNearRectangle(visibleRect, sprite.x, centerY, sprite.length)) return;

    if (sprite.length * pixelsPerMm >= LIVE_ANT_MIN_LENGTH_PX) {
      liveAnts.drawLiveAnt(canvas, sprite, pixelsPerMm);
    } else {
      featuredBatch.begin(pixelsPerMm);
      featuredBatch.addAnt(sprite);
      featuredBatch.draw(canvas);
    }
    if (ant.id !== frame.selectedAntId) return;
    // In the Ant cam close-up she is the only subject, and a ring would spoil the picture.
    const ringOpacity =
      ant.id === frame.followedAntId
        ? smoothstep(RING_FADE_LENGTHS_PT.end, RING_FADE_LENGTHS_PT.start, sprite.length * frame.camera.scale)
        : 1;
    drawSelectionRing(canvas, { x: sprite.x, y: centerY, length: sprite.length }, frame.camera.scale, ringOpacity);
  }

  function drawFeaturedAnts(canvas: SkCanvas, farm: Farm, view: FarmView): void {
    const { selectedAntId, followedAntId } = view.frame;
    featuredPositions = [];
    for (const antId of new Set([farm.queen?.id ?? null, closeUpAntId, selectedAntId, followedAntId])) {
      const ant = antId === null ? undefined : farm.adultsById.get(antId);
      if (ant) drawFeaturedAnt(canvas, farm, ant, view);
    }
  }

  function findDrawnAnt(xMm: number, yMm: number, maxDistanceMm: number): number | null {
    let nearestId: number | null = null;
    let nearestDistanceMm = maxDistanceMm;
    const nearbyPositions = crowd.members
      .filter(({ isPosed, sprite }) => isPosed && Math.abs(sprite.x - xMm) < maxDistanceMm)
      .map(({ ant, sprite }) => ({ id: ant.id, x: sprite.x, y: getCenterY(sprite) }));
    for (const { id, x, y } of [...featuredPositions, ...nearbyPositions]) {
      const distanceMm = Math.hypot(x - xMm, y - yMm);
      if (distanceMm < nearestDistanceMm) [nearestId, nearestDistanceMm] = [id, distanceMm];
    }
    return nearestId;
  }

  return {
    poseCrowd,
    drawRearCrowd,
    drawFrontCrowd: (canvas) => frontBatch.draw(canvas),
    drawFeaturedAnts,
    findDrawnAnt,
  };
}
