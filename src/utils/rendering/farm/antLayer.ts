import type { SkCanvas, SkPoint } from '@shopify/react-native-skia';

import type { Ant } from '../../../types/ant';
import type { AntSprites } from '../../../types/antSprite';
import type { Farm } from '../../../types/farm';
import type { FarmView } from '../../../types/farmRendering';
import type { SpeciesId } from '../../../types/species';
import { hasWings, isCallow } from '../../simulation/farm/adults';
import { computeAntPose, createAntPose } from '../../simulation/farm/antPose';
import { getMajorMinLengthMm } from '../ant/antForm';
import { createLiveAntRenderer } from '../ant/liveAnt';
import { createAntSprite, createSpriteBatch } from '../ant/spriteBatch';
import type { DrawingScope } from '../common/drawingScope';
import { getDrawnLengthMm } from './antSize';
import { createCrowd, type CrowdMember, updateCrowd } from './crowd';
import { isNearRectangle } from './farmView';
import { createSelectionRingPainter } from './selectionRing';

export interface AntLayer {
  /** Returns true while an ant is fading in or out. */
  draw(canvas: SkCanvas, farm: Farm, view: FarmView): boolean;
  findDrawnAnt(xMm: number, yMm: number, maxDistanceMm: number): number | null;
}

/** The opacity of each batch of fading ants. A batch shares one opacity, because that keeps it one draw call. */
const FADE_OPACITIES = [0.15, 0.4, 0.62, 0.85];
const CULLING_MARGIN_MM = 12;
const LIVE_ANT_MIN_LENGTH_PX = 170;
/** Above this speed a true gait would alias into flicker, so the legs move at a fixed rate. */
const MAX_TRUE_GAIT_SPEED = 2;
const FAST_GAIT_LENGTHS_PER_SECOND = 4.5;
/** From this speed on, a faint streak joins each ant to her previous position. */
const MIN_STREAK_SPEED = 10;
const MAX_STREAK_LENGTH_MM = 13;
/** How far the middle of a side-view ant is above the ground, in body lengths. */
const BODY_HEIGHT_RATIO = 0.2;

export function createAntLayer(scope: DrawingScope, speciesId: SpeciesId, sprites: AntSprites): AntLayer {
  const { graphics } = scope;
  const opaqueBatch = scope.track(createSpriteBatch(graphics, sprites));
  const fadeBatches = FADE_OPACITIES.map(() => scope.track(createSpriteBatch(graphics, sprites)));
  const liveAnts = scope.track(createLiveAntRenderer(graphics, speciesId, sprites));
  const drawSelectionRing = createSelectionRingPainter(scope);
  const streakPaint = scope.createPaint('#24120638', { strokeWidth: 1.3 });
  const majorMinLengthMm = getMajorMinLengthMm(speciesId);
  const crowd = createCrowd();
  const pose = createAntPose();
  const sprite = createAntSprite();
  let featuredPositions: { id: number; x: number; y: number }[] = [];

  function poseSprite(farm: Farm, ant: Ant, lengthMm: number, { frame }: FarmView): void {
    computeAntPose(farm.nest, ant, frame.time, pose);
    const phaseOffset = (ant.id % 97) * 0.37;
    sprite.x = pose.x;
    sprite.y = pose.y;
    sprite.heading = pose.heading;
    sprite.view = pose.view;
    sprite.length = lengthMm;
    sprite.load = ant.load;
    sprite.isWalking = pose.isWalking;
    sprite.idleSeconds = frame.animationTimeS + phaseOffset;
    sprite.gaitDistance =
      frame.speed > MAX_TRUE_GAIT_SPEED
        ? sprite.idleSeconds * FAST_GAIT_LENGTHS_PER_SECOND
        : pose.walkedMm / lengthMm + phaseOffset;
    sprite.form = isCallow(ant, farm.tick) ? 'callow' : ant.sizeMm >= majorMinLengthMm ? 'major' : 'minor';
  }

  function addStreak(streakPoints: SkPoint[], member: CrowdMember): void {
    const distanceMm = Math.abs(sprite.x - member.x) + Math.abs(sprite.y - member.y);
    if (sprite.view === 'top' && distanceMm < MAX_STREAK_LENGTH_MM) {
      streakPoints.push({ x: member.x, y: member.y }, { x: sprite.x, y: sprite.y });
    }
  }

  function drawCrowd(canvas: SkCanvas, farm: Farm, view: FarmView): void {
    const { selectedAntId, followedAntId, time, speed, isReducedMotion } = view.frame;
    const { visibleRect } = view;
    const [left, top] = [visibleRect.x - CULLING_MARGIN_MM, visibleRect.y - CULLING_MARGIN_MM];
    const [right, bottom] = [
      left + visibleRect.width + 2 * CULLING_MARGIN_MM,
      top + visibleRect.height + 2 * CULLING_MARGIN_MM,
    ];
    const streakPoints: SkPoint[] | null = speed >= MIN_STREAK_SPEED && !isReducedMotion ? [] : null;
    for (const batch of [opaqueBatch, ...fadeBatches]) batch.begin(view.pixelsPerMm);

    for (let index = 0; index < crowd.members.length; index++) {
      const member = crowd.members[index];
      const { ant, opacity } = member;
      const isStandingOutOfView =
        time >= ant.arriveTick && (ant.toX < left || ant.toX > right || ant.toY < top || ant.toY > bottom);
      if (isStandingOutOfView || ant.id === selectedAntId || ant.id === followedAntId) {
        member.x = NaN;
        continue;
      }
      poseSprite(farm, ant, member.lengthMm, view);
      const { x, y } = sprite;
      if (x > left && x < right && y > top && y < bottom) {
        if (streakPoints !== null && sprite.isWalking) addStreak(streakPoints, member);
        (opacity < 1 ? fadeBatches[(opacity * fadeBatches.length) | 0] : opaqueBatch).addAnt(sprite);
      }
      member.x = x;
      member.y = sprite.view === 'side' ? y - member.lengthMm * BODY_HEIGHT_RATIO : y;
    }

    if (streakPoints?.length) canvas.drawPoints(graphics.PointMode.Lines, streakPoints, streakPaint);
    fadeBatches.forEach((batch, index) => batch.draw(canvas, FADE_OPACITIES[index]));
    opaqueBatch.draw(canvas);
  }

  /** Draws the queen, the selected ant or the followed ant in front of the crowd. */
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
      opaqueBatch.begin(pixelsPerMm);
      opaqueBatch.addAnt(sprite);
      opaqueBatch.draw(canvas);
    }
    if (ant.id === frame.selectedAntId) drawSelectionRing(canvas, { x: sprite.x, y: centerY }, sprite.length, view);
  }

  function draw(canvas: SkCanvas, farm: Farm, view: FarmView): boolean {
    const { spriteBudget, selectedAntId, followedAntId } = view.frame;
    const isFading = updateCrowd(crowd, farm, spriteBudget, view.elapsedS);
    drawCrowd(canvas, farm, view);
    featuredPositions = [];
    for (const antId of new Set([farm.queen?.id ?? null, selectedAntId, followedAntId])) {
      const ant = antId === null ? undefined : farm.adultsById.get(antId);
      if (ant) drawFeaturedAnt(canvas, farm, ant, view);
    }
    return isFading;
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

  return { draw, findDrawnAnt };
}
