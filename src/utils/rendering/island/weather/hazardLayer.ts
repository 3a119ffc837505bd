import type { MapScene } from '../../../../types/islandMap';
import type { IslandPoint } from '../../../../types/terrain';
import { lerp, smoothstep } from '../../../math';
import { getBounds } from '../../../simulation/island/geometry';
import { getCellCenter } from '../../../simulation/island/terrain/terrainGrid';
import { hashToFloat } from '../../../simulation/random/hash';
import { isInView, getTileTransform, projectBounds, projectX, projectY } from '../mapView';
import { FIRE_SHADER, FLOOD_SHADER } from '../shaders/overlayShaders';
import { selectVariant } from '../sprites/atlas';
import type { LiveSprites } from '../sprites/liveSprites';
import { NOISE_TILE_PX, type DrawMapShader } from '../terrain/mapShaders';

const FLOOD_MARGIN_M = 3;
const RIPPLES_PER_FLOOD = 24;
const MAX_RIPPLED_FLOOD_COUNT = 3;
const FIRE_MARGIN_M = 12;
/** The flames' texture repeats at the largest of these periods that is at most MAX_FLAME_PERIOD_PT on screen. */
const FLAME_PERIODS_M = [36, 9, 2.25, 0.56];
const MAX_FLAME_PERIOD_PT = 1400;
const MAX_PLUME_COUNT = 16;
const PUFFS_PER_PLUME = 4;
const PLUME_LENGTH_M = 20;
const WIND = { x: -0.3, y: -0.95 };
/** From a young, fire-lit puff to an old, thin one. */
const SMOKE_TINTS = Array.from({ length: 12 }, (_, step) => {
  const age = (step + 0.5) / 12;
  const cooling = smoothstep(0, 0.4, age);
  return Float32Array.of(
    lerp(0.9, 0.56, cooling),
    0.5,
    lerp(0.3, 0.54, cooling),
    smoothstep(0, 0.15, age) * (1 - age) * 0.6,
  );
});

export function drawFloods(
  { canvas, view, island }: MapScene,
  drawShader: DrawMapShader,
  { effects, batch }: LiveSprites,
): void {
  const floods = island.floods.filter((flood) => isInView(view, flood, (flood.radiusM + FLOOD_MARGIN_M) * view.scale));
  if (floods.length === 0) return;
  const reachM = Math.max(...floods.map((flood) => flood.radiusM)) + FLOOD_MARGIN_M;
  drawShader(canvas, view, { source: FLOOD_SHADER, rect: projectBounds(view, getBounds(floods), reachM) });

  for (const { id, cellIndices } of floods.slice(-MAX_RIPPLED_FLOOD_COUNT)) {
    for (let index = 0; index < Math.min(RIPPLES_PER_FLOOD, cellIndices.length / 6); index++) {
      const cycle = view.motionTimeS * 0.9 + hashToFloat(index, id);
      // The lower half of the cells is well inside the outline.
      const cellIndex = cellIndices[Math.floor((hashToFloat(index, Math.floor(cycle)) * cellIndices.length) / 2)];
      const { x, y } = getCellCenter(island.terrain, cellIndex);
      const radiusPt = Math.min(view.scale, 16) * (0.2 + (cycle % 1));
      batch.addBody(selectVariant(effects.ripple, cycle % 1), projectX(view, x), projectY(view, y), radiusPt);
    }
  }
  batch.flush(canvas);
}

function drawPlumes(
  { canvas, view }: MapScene,
  sources: (IslandPoint & { cellIndex: number })[],
  { effects, batch }: LiveSprites,
): void {
  for (const { x, y, cellIndex } of sources) {
    const phase = hashToFloat(cellIndex, 1);
    for (let puff = 0; puff < PUFFS_PER_PLUME; puff++) {
      const age = (phase + puff / PUFFS_PER_PLUME + view.motionTimeS * 0.16) % 1;
      const puffX = projectX(view, x + WIND.x * age * PLUME_LENGTH_M + Math.sin(age * 5 + cellIndex) * age * 2);
      const puffY = projectY(view, y + WIND.y * age * PLUME_LENGTH_M);
      const tint = SMOKE_TINTS[Math.floor(age * SMOKE_TINTS.length)];
      batch.addBody(effects.smoke[0], puffX, puffY, lerp(2, 7, age) * view.scale, cellIndex + puff, tint);
      const sparkRise = (age * 3) % 1;
      const sparkX = projectX(view, x + (WIND.x + (hashToFloat(cellIndex, puff) - 0.5)) * sparkRise * 9);
      batch.addBody(effects.spark[0], sparkX, projectY(view, y + WIND.y * sparkRise * 9), 2.4 * (1 - sparkRise) + 0.6);
    }
  }
  batch.flush(canvas, smoothstep(200, 60, view.scale));
}

export function drawFire(scene: MapScene, drawShader: DrawMapShader, sprites: LiveSprites): void {
  const { canvas, view, island } = scene;
  const cells = island.burningCells
    .map(({ cellIndex }) => ({ cellIndex, ...getCellCenter(island.terrain, cellIndex) }))
    .filter((cell) => isInView(view, cell, PLUME_LENGTH_M * view.scale));
  if (cells.length === 0) return;
  const periodM =
    FLAME_PERIODS_M.find((period) => period * view.scale <= MAX_FLAME_PERIOD_PT) ?? Math.min(...FLAME_PERIODS_M);
  drawShader(canvas, view, {
    source: FIRE_SHADER,
    uniforms: getTileTransform(view, periodM, NOISE_TILE_PX),
    rect: projectBounds(view, getBounds(cells), FIRE_MARGIN_M),
  });
  // Choosing by hash keeps each plume in place while other cells ignite and go out.
  const plumeRatio = MAX_PLUME_COUNT / cells.length;
  drawPlumes(
    scene,
    cells.filter(({ cellIndex }) => hashToFloat(cellIndex, 2) < plumeRatio),
    sprites,
  );
}
