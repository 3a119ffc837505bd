import type { AtlasFrame, MapScene, SeasonBlend } from '../../../../types/islandMap';
import type { Season } from '../../../../types/simulation';
import { lerp, smoothstep } from '../../../math';
import { hashToFloat } from '../../../simulation/random/hash';
import { wrapValue } from '../mapView';
import type { LiveSprites } from '../sprites/liveSprites';
import type { EffectSpriteName } from '../sprites/spriteCatalog';

interface ParticleKind {
  name: EffectSpriteName;
  maxCount: number;
  /** Nearer particles are larger and faster. */
  radiusPt: [far: number, near: number];
  speedPtPerS: number;
  /** Radians clockwise from +x. */
  heading: number;
  swayPt: number;
  /** 0 keeps the sprite along its heading. */
  spinRadiansPerS: number;
  opacity: number;
}

export const RAIN: ParticleKind = {
  name: 'raindrop',
  maxCount: 170,
  radiusPt: [9, 24],
  speedPtPerS: 620,
  heading: 1.88,
  swayPt: 0,
  spinRadiansPerS: 0,
  opacity: 0.8,
};
const SNOW: ParticleKind = {
  name: 'snowflake',
  maxCount: 130,
  radiusPt: [1.3, 3.6],
  speedPtPerS: 46,
  heading: 1.75,
  swayPt: 9,
  spinRadiansPerS: 0,
  opacity: 0.95,
};
const LEAVES: ParticleKind = {
  name: 'fallingLeaf',
  maxCount: 36,
  radiusPt: [5, 13],
  speedPtPerS: 36,
  heading: 1.1,
  swayPt: 20,
  spinRadiansPerS: 1.3,
  opacity: 1,
};
const PETALS: ParticleKind = {
  name: 'petal',
  maxCount: 24,
  radiusPt: [2, 4.4],
  speedPtPerS: 26,
  heading: 0.8,
  swayPt: 16,
  spinRadiansPerS: 1.8,
  opacity: 0.95,
};
const EDGE_MARGIN_PT = 30;
const SEEDS = Array.from({ length: RAIN.maxCount }, (_, index) => ({
  u: hashToFloat(index, 11),
  v: hashToFloat(index, 12),
  nearness: hashToFloat(index, 13) ** 2.5,
}));

export interface ParticleArea {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Adds particles that fall through area, in points. amount is the fraction of the kind's maxCount. */
export function addParticles(
  { effects, batch }: LiveSprites,
  kind: ParticleKind,
  area: ParticleArea,
  timeS: number,
  amount: number,
): void {
  const frames: AtlasFrame[] = effects[kind.name];
  const [farRadiusPt, nearRadiusPt] = kind.radiusPt;
  const directionX = Math.cos(kind.heading);
  const directionY = Math.sin(kind.heading);
  for (let index = 0; index < Math.floor(kind.maxCount * amount); index++) {
    const { u, v, nearness } = SEEDS[index];
    const distancePt = timeS * kind.speedPtPerS * (0.7 + nearness);
    const swayPt = kind.swayPt && Math.sin(timeS * (0.7 + u) + index) * kind.swayPt;
    const x = area.x + wrapValue(u * area.width + directionX * distancePt + swayPt, area.width);
    const y = area.y + wrapValue(v * area.height + directionY * distancePt, area.height);
    const angle = kind.spinRadiansPerS === 0 ? kind.heading : index + timeS * kind.spinRadiansPerS * (v - 0.5) * 2;
    batch.addBody(frames[index % frames.length], x, y, farRadiusPt + (nearRadiusPt - farRadiusPt) * nearness, angle);
  }
}

function getSeasonWeight({ from, to, progress }: SeasonBlend, season: Season): number {
  return lerp(Number(from === season), Number(to === season), progress);
}

function drawParticleKinds({ canvas, view }: MapScene, sprites: LiveSprites, amounts: [ParticleKind, number][]): void {
  const area = {
    x: -EDGE_MARGIN_PT,
    y: -EDGE_MARGIN_PT,
    width: view.widthPt + 2 * EDGE_MARGIN_PT,
    height: view.heightPt + 2 * EDGE_MARGIN_PT,
  };
  for (const [kind, amount] of amounts) {
    addParticles(sprites, kind, area, view.motionTimeS, amount);
    sprites.batch.flush(canvas, kind.opacity);
  }
}

/** Leaves and petals are decoration: they are left out under reduced motion, and near the ground, where they would dwarf an ant. */
export function drawFallingFoliage(scene: MapScene, sprites: LiveSprites): void {
  if (scene.frame.isReducedMotion) return;
  const amount = smoothstep(200, 60, scene.view.scale) * lerp(0.4, 1, smoothstep(2, 4, scene.view.scale));
  drawParticleKinds(scene, sprites, [
    [LEAVES, getSeasonWeight(scene.seasons, 'autumn') * amount],
    [PETALS, getSeasonWeight(scene.seasons, 'spring') * amount * (1 - scene.weather.snowCover)],
  ]);
}

export function drawPrecipitation(scene: MapScene, sprites: LiveSprites): void {
  drawParticleKinds(scene, sprites, [
    [RAIN, scene.weather.rain],
    [SNOW, scene.weather.snowfall],
  ]);
}
