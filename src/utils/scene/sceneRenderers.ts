import type { Colony, SoilId } from '../../types/colony';
import type { Graphics } from '../../types/graphics';
import type { OutdoorNest } from '../../types/island';
import type { LiveFrame } from '../../types/liveFrame';
import type { PickableRenderer, SceneRenderer } from '../../types/scene';
import { createFarmRenderer } from '../rendering/farm/createFarmRenderer';
import { createNestInteriorRenderer } from '../rendering/farm/createNestInteriorRenderer';
import { createLodgeRenderer } from '../rendering/lodge/lodgeRenderer';
import { advanceNestInterior, createNestInterior } from '../simulation/farm/nestInterior';
import { getNestBroodCount, getNestWorkerCount } from '../simulation/island/nests';
import { getDay, getSeason } from '../simulation/time/calendar';

/** After a longer gap between frames, such as a visit to Data, the interior skips the remainder. */
const MAX_INTERIOR_TICKS_PER_FRAME = 30;

const BIOME_SOILS: Record<OutdoorNest['biome'], SoilId> = {
  woodland: 'loam',
  meadow: 'loam',
  heath: 'red_clay',
  dunes: 'sand',
  wetland: 'peat',
};

export type LiveRenderer = SceneRenderer<LiveFrame> & Partial<Pick<PickableRenderer, 'findDrawnAnt'>>;

/** Returns the renderer of the lodge with the farm in it. */
export async function createLodgeSceneRenderer(graphics: Graphics, colony: Colony): Promise<LiveRenderer> {
  const [lodge, farm] = await Promise.all([createLodgeRenderer(graphics), createFarmRenderer(graphics, colony)]);
  return {
    draw: (canvas, drawnColony, frame) => {
      const isLodgeUnsettled = lodge.draw(canvas, drawnColony, frame);
      const isFarmUnsettled = farm.draw(canvas, drawnColony, frame);
      return isLodgeUnsettled || isFarmUnsettled;
    },
    findDrawnAnt: farm.findDrawnAnt,
    dispose: () => {
      lodge.dispose();
      farm.dispose();
    },
  };
}

/** The interior is a temporary copy that follows the colony's clock and affects no record. */
export async function createNestSceneRenderer(
  graphics: Graphics,
  colony: Colony,
  nest: OutdoorNest,
): Promise<LiveRenderer> {
  const { seed, speciesId, foodG } = nest;
  const renderer = await createNestInteriorRenderer(graphics, { speciesId, soilId: BIOME_SOILS[nest.biome] });
  const interior = createNestInterior({
    seed: String(seed),
    speciesId,
    foodG,
    workerCount: getNestWorkerCount(nest),
    broodCount: getNestBroodCount(nest),
  });
  let drawnTick = colony.tick;
  return {
    draw: (canvas, { tick }, frame) => {
      advanceNestInterior(interior, Math.min(tick - drawnTick, MAX_INTERIOR_TICKS_PER_FRAME));
      drawnTick = tick;
      return renderer.draw(canvas, interior, {
        ...frame,
        time: interior.tick + frame.time - tick,
        season: getSeason(getDay(tick)),
      });
    },
    dispose: renderer.dispose,
  };
}
