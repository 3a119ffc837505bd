import type { Farm } from '../../../types/farm';
import { TICKS_PER_DAY } from '../time/calendar';
import { takeDueItems } from '../time/timingWheel';
import { developBrood } from './brood';
import { openDigSiteIfCrowded } from './digging';
import { advanceEcology } from './ecology';
import { updateDish } from './foodItems';
import { advanceHabitat, isHabitatHarmful } from './habitat';
import { runDecision } from './roles/decisions';
import { decayWaste } from './roles/undertaker';
import { EVAPORATION_INTERVAL_TICKS, evaporateScent } from './scent';
import { consumeDailyFood } from './stores';

const DEVELOPMENT_INTERVAL_TICKS = 9;
const PLANNING_INTERVAL_TICKS = 29;

/** Advances the clock by one tick and runs the ants whose tasks end on it. */
export function advanceAnts(farm: Farm): void {
  const tick = ++farm.tick;
  const dueAnts = takeDueItems(farm.wheel, tick);
  for (let index = 0; index < dueAnts.length; index++) runDecision(farm, dueAnts[index]);
  if (tick % EVAPORATION_INTERVAL_TICKS === 0) evaporateScent(farm);
}

/** Advances the farm by one tick. */
export function advanceFarm(farm: Farm): void {
  advanceAnts(farm);
  advanceHabitat(farm);
  const { tick } = farm;
  if (tick % DEVELOPMENT_INTERVAL_TICKS === 0 && !isHabitatHarmful(farm.habitat)) {
    developBrood(farm, DEVELOPMENT_INTERVAL_TICKS / TICKS_PER_DAY);
  }
  if (tick % PLANNING_INTERVAL_TICKS === 0) openDigSiteIfCrowded(farm);
  if (tick % TICKS_PER_DAY !== 0) return;
  consumeDailyFood(farm);
  updateDish(farm);
  decayWaste(farm);
  advanceEcology(farm.ecology, farm.habitat);
}
