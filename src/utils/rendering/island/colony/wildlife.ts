import type { Predator } from '../../../../types/island';
import type { MapScene } from '../../../../types/islandMap';
import { clamp, lerp, smoothstep, TAU } from '../../../math';
import { getPredatorPoint } from '../../../simulation/island/predators';
import { hashToFloat } from '../../../simulation/random/hash';
import { TICKS_PER_SECOND } from '../../../simulation/time/calendar';
import { isInView, projectX, projectY } from '../mapView';
import { selectVariant } from '../sprites/atlas';
import type { LiveSprites } from '../sprites/liveSprites';
import { getEnlargement } from '../zoomLevels';

const GROUND_PREDATOR_MIN_SCALE = 30;
const SPIDER_RADIUS_M = 0.02;
const SPIDER_STRIDES_PER_S = 3;
const ANTLION_PIT_RADIUS_M = 0.034;
const BIRD_RADIUS_M = 0.16;
const BIRD_RADIUS_PT = { min: 9, max: 220 };
const BIRD_WINGBEATS_PER_S = 4;
const [WINGS_SPREAD, WINGS_RAISED, WINGS_FOLDED] = [0, 1, 2];
const SHADOW_TINT = Float32Array.of(0.02, 0.06, 0.08, 0.35);

const FLIER_COUNT = 48;
const FLIER_RISES_PER_S = 0.16;
const SWARM_RADIUS_M = 1.6;
const SWARM_RADIUS_PT = { min: 34, max: 330 };
const FLIER_RADIUS_M = 0.008;
const SWARM_FADE_TICKS = 40;

function getHeading({ id, fromX, fromY, toX, toY }: Predator): number {
  return fromX === toX && fromY === toY ? id : Math.atan2(toY - fromY, toX - fromX);
}

function isMoving({ startTick, endTick, fromX, fromY, toX, toY }: Predator, time: number): boolean {
  return time > startTick && time < endTick && (fromX !== toX || fromY !== toY);
}

/** Returns 0 at the start of an arrival and at the end of a departure, and 1 during the stay. */
function getPresence({ activity, startTick, endTick }: Predator, time: number): number {
  const progress = clamp((time - startTick) / (endTick - startTick), 0, 1);
  if (activity === 'arriving') return progress;
  return activity === 'leaving' ? 1 - progress : 1;
}

export function drawGroundPredators({ canvas, view, frame, island }: MapScene, { ground, batch }: LiveSprites): void {
  if (view.scale < GROUND_PREDATOR_MIN_SCALE) return;
  const pointsPerMeter = view.scale * getEnlargement(view.scale) ** 0.85;
  for (const predator of island.predators) {
    if (predator.kind === 'bird') continue;
    const point = getPredatorPoint(predator, frame.time);
    const isSpider = predator.kind === 'spider';
    const radiusPt = (isSpider ? SPIDER_RADIUS_M : ANTLION_PIT_RADIUS_M) * pointsPerMeter;
    if (!isInView(view, point, radiusPt)) continue;
    const [x, y] = [projectX(view, point.x), projectY(view, point.y)];
    if (isSpider) {
      const gaitPhase = isMoving(predator, frame.time) ? (frame.time / TICKS_PER_SECOND) * SPIDER_STRIDES_PER_S : 0;
      batch.addBody(selectVariant(ground.spider, gaitPhase % 1), x, y, radiusPt, getHeading(predator));
    } else {
      batch.addBody(ground.antlionPit[predator.activity === 'lurking' ? 0 : 1], x, y, radiusPt);
    }
    batch.flush(canvas, smoothstep(0, 0.3, getPresence(predator, frame.time)));
  }
}

export function drawBirds({ canvas, view, frame, island }: MapScene, { effects, batch }: LiveSprites): void {
  for (const predator of island.predators) {
    if (predator.kind !== 'bird') continue;
    const point = getPredatorPoint(predator, frame.time);
    const presence = getPresence(predator, frame.time);
    const altitude = 1 - presence;
    const radiusPt = clamp(BIRD_RADIUS_M * view.scale, BIRD_RADIUS_PT.min, BIRD_RADIUS_PT.max) * (1 + altitude * 0.6);
    if (!isInView(view, point, 4 * radiusPt)) continue;
    const isUpstroke = ((frame.time / TICKS_PER_SECOND) * BIRD_WINGBEATS_PER_S) % 1 > 0.5;
    const wingFrame = effects.bird[altitude === 0 ? WINGS_FOLDED : isUpstroke ? WINGS_RAISED : WINGS_SPREAD];
    const heading = getHeading(predator);
    // The simulation's point is the tip of the beak.
    const x = projectX(view, point.x) - Math.cos(heading) * radiusPt * 0.75;
    const y = projectY(view, point.y) - Math.sin(heading) * radiusPt * 0.75;
    const shadowOffsetPt = radiusPt * (0.1 + altitude * 2);
    batch.addBody(wingFrame, x + shadowOffsetPt, y + shadowOffsetPt, radiusPt, heading, SHADOW_TINT);
    batch.addBody(wingFrame, x, y, radiusPt, heading);
    batch.flush(canvas, smoothstep(0, 0.2, presence));
  }
}

/** Winged ants spiral out of the nest, and grow as they rise towards the camera. */
export function drawNuptialFlight({ canvas, view, frame, island }: MapScene, { effects, batch }: LiveSprites): void {
  const flight = island.nuptialFlight;
  const swarmRadiusPt = clamp(SWARM_RADIUS_M * view.scale, SWARM_RADIUS_PT.min, SWARM_RADIUS_PT.max);
  if (!flight || !isInView(view, flight, 2 * swarmRadiusPt)) return;
  const radiusPt = FLIER_RADIUS_M * view.scale * getEnlargement(view.scale) * 0.7;
  for (let index = 0; index < FLIER_COUNT; index++) {
    const rise = (hashToFloat(index, 1) + view.motionTimeS * FLIER_RISES_PER_S) % 1;
    const angle = hashToFloat(index, 2) * TAU + rise * lerp(1, 3, hashToFloat(index, 3));
    const x = projectX(view, flight.x) + Math.cos(angle) * rise * swarmRadiusPt;
    const y = projectY(view, flight.y) + (Math.sin(angle) - rise * 0.5) * rise * swarmRadiusPt;
    const wingFrame = effects.wingedAnt[(Math.floor(view.motionTimeS * 14) + index) % 2];
    batch.addBody(wingFrame, x, y, radiusPt * (1 + rise) * smoothstep(1, 0.88, rise), angle + 0.9);
  }
  const fadeTicks = Math.min(frame.time - flight.startTick + SWARM_FADE_TICKS / 2, flight.endTick - frame.time);
  batch.flush(canvas, clamp(fadeTicks / SWARM_FADE_TICKS, 0, 1));
}
