import type { SkCanvas, SkPoint } from '@shopify/react-native-skia';

import type { Ant } from '../../../types/ant';
import type { AntSprites } from '../../../types/antSprite';
import type { Farm } from '../../../types/farm';
import type { FarmView } from '../../../types/farmRendering';
import type { DrawnAntFinder } from '../../../types/scene';
import type { SpeciesId } from '../../../types/species';
import { smoothstep } from '../../math';
import { hasWings, isCallow } from '../../simulation/farm/adults';
import { computeAntPose, createAntPose } from '../../simulation/farm/antPose';
import { getSpecies } from '../../simulation/species/speciesCatalog';
import { getMajorMinLengthMm } from '../ant/antForm';
import { createLiveAntRenderer, LIVE_ANT_MIN_LENGTH_PX } from '../ant/liveAnt';
import { createAntSprite, createSpriteBatch } from '../ant/spriteBatch';
import { createSelectionRingPainter, FAST_GAIT_LENGTHS_PER_SECOND, setAntAnimation } from '../common/antMarks';
import type { DrawingScope } from '../common/drawingScope';
import { getDrawnLengthMm } from './antSize';
import { createCrowd, type CrowdMember, updateCrowd } from './crowd';
import { createCrowdFilters } from './crowdContrast';
import { isNearRectangle } from './farmView';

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
/** One worker in this many walks in front of the piles. */
const FRONT_ANT_INTERVAL = 4;
const CULLING_MARGIN_MM = 12;
/** The followed ant's lengths on screen between which her selection ring fades out. */
const RING_FADE_LENGTHS_PT = { start: 50, end: 100 };
const CLOSE_UP_MAGNIFICATION = 0.9;
const CLOSE_UP_REACH_MM = 20;
/** From this speed on, a faint streak joins each ant to her previous position. */
const MIN_STREAK_SPEED = 10;
const MAX_STREAK_LENGTH_MM = 13;
/** How far the middle of a side-view ant is above the ground, in body lengths. */
const BODY_HEIGHT_RATIO = 0.2;

export function createAntLayer(scope: DrawingScope, speciesId: SpeciesId, sprites: AntSprites): AntLayer {
  const { graphics } = scope;
  const [rearBatch, frontBatch, featuredBatch] = [0, 1, 2].map(() => scope.track(createSpriteBatch(graphics, sprites)));
  const fadeBatches = FADE_OPACITIES.map(() => scope.track(createSpriteBatch(graphics, sprites)));
  const liveAnts = scope.track(createLiveAntRenderer(graphics, speciesId, sprites));
  const drawSelectionRing = createSelectionRingPainter(scope);
  const getCrowdFilter = createCrowdFilters(scope, speciesId);
  const streakPaint = scope.createPaint('#24120638', { strokeWidth: 1.3 });
  const majorMinLengthMm = getMajorMinLengthMm(speciesId);
  const crowd = createCrowd(getSpecies(speciesId));
  const pose = createAntPose();
  const sprite = createAntSprite();
  let streakPoints: SkPoint[] = [];
  let closeUpAntId: number | null = null;
  let featuredPositions: { id: number; x: number; y: number }[] = [];

  function poseSprite(farm: Farm, ant: Ant, lengthMm: number, { frame }: FarmView): void {
    computeAntPose(farm.nest, ant, frame.time, pose);
    sprite.x = pose.x;
    sprite.y = pose.y;
    sprite.heading = pose.heading;
    sprite.view = pose.view;
    sprite.length = lengthMm;
    sprite.load = ant.load;
    sprite.isWalking = pose.isWalking;
    setAntAnimation(sprite, ant.id, pose.walkedMm, frame);
    sprite.form = isCallow(ant, farm.tick) ? 'callow' : ant.sizeMm >= majorMinLengthMm ? 'major' : 'minor';
  }

  function addStreak(member: CrowdMember): void {
    const distanceMm = Math.abs(sprite.x - member.x) + Math.abs(sprite.y - member.y);
    if (sprite.view === 'top' && distanceMm < MAX_STREAK_LENGTH_MM) {
      streakPoints.push({ x: member.x, y: member.y }, { x: sprite.x, y: sprite.y });
    }
  }

  /** Once sprites would blur, the ant nearest the center is drawn in full detail, unless the player has chosen one. */
  function findCloseUpAnt({ frame: { camera, selectedAntId, followedAntId }, magnification }: FarmView): number | null {
    if (magnification < CLOSE_UP_MAGNIFICATION || selectedAntId !== null || followedAntId !== null) return null;
    return findDrawnAnt(camera.centerX, camera.centerY, CLOSE_UP_REACH_MM);
  }

  function poseCrowd(farm: Farm, view: FarmView): boolean {
    closeUpAntId = findCloseUpAnt(view);
    const isFading = updateCrowd(crowd, farm, view.frame, view.elapsedS);
    const { camera, selectedAntId, followedAntId, time, speed, isReducedMotion } = view.frame;
    const { visibleRect } = view;
    const [left, top] = [visibleRect.x - CULLING_MARGIN_MM, visibleRect.y - CULLING_MARGIN_MM];
    const [right, bottom] = [
      left + visibleRect.width + 2 * CULLING_MARGIN_MM,
      top + visibleRect.height + 2 * CULLING_MARGIN_MM,
    ];
    const hasStreaks = speed >= MIN_STREAK_SPEED && !isReducedMotion;
    streakPoints = [];
    const colorFilter = getCrowdFilter(camera.scale);
    for (const batch of [rearBatch, frontBatch, ...fadeBatches]) {
      batch.begin(view.pixelsPerMm);
      batch.setColorFilter(colorFilter);
    }

    for (let index = 0; index < crowd.members.length; index++) {
      const member = crowd.members[index];
      const { ant, opacity } = member;
      const isStandingOutOfView =
        time >= ant.arriveTick && (ant.toX < left || ant.toX > right || ant.toY < top || ant.toY > bottom);
      const isFeatured = ant.id === selectedAntId || ant.id === followedAntId || ant.id === closeUpAntId;
      if (opacity === 0 || isStandingOutOfView || isFeatured) {
        member.x = NaN;
        continue;
      }
      poseSprite(farm, ant, member.lengthMm, view);
      const { x, y } = sprite;
      if (x > left && x < right && y > top && y < bottom) {
        if (hasStreaks && sprite.isWalking) addStreak(member);
        if (opacity < 1) fadeBatches[(opacity * fadeBatches.length) | 0].addAnt(sprite);
        else if (ant.id % FRONT_ANT_INTERVAL === 0) frontBatch.addAnt(sprite);
        else rearBatch.addAnt(sprite);
      }
      member.x = x;
      member.y = sprite.view === 'side' ? y - sprite.length * BODY_HEIGHT_RATIO : y;
    }
    return isFading || findCloseUpAnt(view) !== closeUpAntId;
  }

  function drawRearCrowd(canvas: SkCanvas): void {
    if (streakPoints.length > 0) canvas.drawPoints(graphics.PointMode.Lines, streakPoints, streakPaint);
    fadeBatches.forEach((batch, index) => batch.draw(canvas, FADE_OPACITIES[index]));
    rearBatch.draw(canvas);
  }

  function drawFeaturedAnt(canvas: SkCanvas, farm: Farm, ant: Ant, view: FarmView): void {
    const { frame, pixelsPerMm, visibleRect } = view;
    const isQueen = ant.caste === 'queen';
    poseSprite(farm, ant, getDrawnLengthMm(ant.sizeMm, isQueen), view);
    if (isQueen) sprite.form = ant.task === 'land' ? 'flier' : hasWings(ant) ? 'wingedQueen' : 'queen';
    if (sprite.form === 'flier') sprite.gaitDistance = frame.animationTimeS * FAST_GAIT_LENGTHS_PER_SECOND * 2;
    const centerY = sprite.view === 'side' ? sprite.y - sprite.length * BODY_HEIGHT_RATIO : sprite.y;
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
    for (const { id, x, y } of [
      ...featuredPositions,
      ...crowd.members.map(({ ant, x, y }) => ({ id: ant.id, x, y })),
    ]) {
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
