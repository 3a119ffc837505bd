import type { DailyCounters, Farm } from '../../../types/farm';
import type { FarmNest } from '../../../types/farmNest';
import type { RandomStream } from '../../../types/simulation';
import type { Species } from '../../../types/species';
import { createRandomStream } from '../random/randomStream';
import { createTimingWheel } from '../time/timingWheel';
import { createEcology } from './ecology';
import { createDish, DISH_ID } from './foodItems';
import { createHabitat } from './habitat';
import { createNest } from './nest/createNest';
import { releaseQueen } from './roles/queen';
import { getInitialReserveUg } from './stores';

export function createDailyCounters(): DailyCounters {
  return { eggsLaid: 0, births: 0, deathsAge: 0, deathsStarvation: 0, broodDeaths: 0 };
}

/** Creates a farm with default settings and no ants. */
export function createEmptyFarm(species: Species, nest: FarmNest, random: RandomStream): Farm {
  return {
    species,
    tick: 0,
    random,
    nest,
    queen: null,
    workers: [],
    adultsById: new Map(),
    wheel: createTimingWheel(),
    roleCounts: { nurse: 0, digger: 0, forager: 0, undertaker: 0, scout: 0, none: 0 },
    roleBirthTickSums: { nurse: 0, digger: 0, forager: 0, undertaker: 0, scout: 0, none: 0 },
    brood: [],
    broodCounts: { egg: 0, larva: 0, pupa: 0 },
    corpses: [],
    foodItems: [createDish()],
    habitat: createHabitat(species),
    ecology: createEcology(),
    nutrition: {
      isAutoFeederOn: true,
      reserveUg: getInitialReserveUg(species),
      daysWithoutSugar: 0,
      daysWithoutLarvalFood: 0,
      pendingWorkerDeaths: 0,
      pendingLarvaDeaths: 0,
    },
    progress: {
      nextAntId: 1,
      nextFoodItemId: DISH_ID + 1,
      degreeDays: 0,
      eggCredit: 1,
      vigor: 1,
      unreplacedLossCount: 0,
      pendingBroodDeaths: 0,
      emigrantQuota: 0,
      wingsX: 0,
    },
    today: createDailyCounters(),
    events: [],
  };
}

/** Creates undug soil with a winged queen above it. */
export function createFarm(species: Species, seed: string): Farm {
  const farm = createEmptyFarm(species, createNest(species.nest, seed), createRandomStream(seed, 'farm'));
  releaseQueen(farm);
  return farm;
}
