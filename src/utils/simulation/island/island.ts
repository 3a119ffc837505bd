import type { Colony } from '../../../types/colony';
import type { Island } from '../../../types/island';
import type { Terrain } from '../../../types/terrain';
import { createRandomStream, pickItem } from '../random/randomStream';
import { TICKS_PER_DAY } from '../time/calendar';
import { createTimingWheel } from '../time/timingWheel';
import { FIRST_OUTDOOR_ANT_ID } from './ants';
import { advanceAnts } from './behavior/antBehavior';
import { expireExpeditions } from './behavior/expeditions';
import { updateFights } from './behavior/fights';
import { advanceFire, FIRE_STEP_TICKS } from './fire';
import { drainFloods } from './flood';
import { applyHazards } from './hazards';
import { updateIndividualBudget } from './individualBudget';
import { addIslandNote } from './islandNotes';
import { updateNaturalWeather } from './naturalWeather';
import { updateNest } from './nestLife';
import { FARM_NEST_ID, getTubeMouth, PLAYER_FACTION_ID } from './nests';
import { updateNuptialFlight } from './nuptialFlight';
import { OUTDOOR_HABITS } from './outdoorHabits';
import { createOutdoorCounters } from './outdoorSample';
import { advancePredators, tryAddPredator } from './predators';
import { settleInitialRivals, tryReplaceRivals } from './rivals';
import { updateSupplyNetwork } from './supplyNetwork';
import { addTrail, evaporateTrails } from './trails';
import { isDormantSeason } from './weather';

type DailyProcess = (colony: Colony, island: Island) => void;

/** Each runs on its own tick near the end of the day. The nests share the ticks before them. */
const DAILY_PROCESSES: readonly DailyProcess[] = [
  updateNaturalWeather,
  updateFights,
  (colony, island) => expireExpeditions(island, colony.tick),
  (_colony, island) => evaporateTrails(island),
  updateSupplyNetwork,
  (colony, island) => updateIndividualBudget(island, colony.tick),
  tryReplaceRivals,
  tryAddPredator,
  updateNuptialFlight,
];
const NEST_TICK_COUNT = TICKS_PER_DAY - DAILY_PROCESSES.length;

/** Creates the island as it is when the port opens: the tube, the rival colonies and no nest of the player's. */
export function createIsland(colony: Colony, terrain: Terrain): Island {
  const random = createRandomStream(colony.seed, 'island');
  const island: Island = {
    terrain,
    random,
    weatherRandom: createRandomStream(colony.seed, 'weather'),
    nextEntityId: FARM_NEST_ID + 1,
    nextAntId: FIRST_OUTDOOR_ANT_ID,
    rivalSpeciesId: pickItem(random, OUTDOOR_HABITS[colony.speciesId].rivalSpeciesIds),
    nests: [],
    trails: [],
    ants: [],
    searcherCount: 0,
    wheel: createTimingWheel(),
    foodSources: [],
    expeditions: [],
    fights: [],
    predators: [],
    nuptialFlight: null,
    lastFlightYear: 0,
    burningCells: [],
    fireReport: null,
    burnScars: new Map(),
    floods: [],
    hazardCounts: new Uint8Array(terrain.gridSize * terrain.gridSize),
    recentWeatherEvents: [],
    today: createOutdoorCounters(),
    revisions: { layout: 0, ground: 0 },
  };
  const tubeFields = { kind: 'tube', factionId: PLAYER_FACTION_ID, fromNestId: FARM_NEST_ID, toNestId: null } as const;
  addTrail(island, tubeFields, terrain.landmarks.tube).strength = 1;
  settleInitialRivals(colony, island);
  if (isDormantSeason(colony.tick)) {
    const text = 'It is too cold to dig outdoors. Scouts will explore the mouth of the tube and settle in spring.';
    addIslandNote(colony, 'island', text, getTubeMouth(island));
  }
  return island;
}

export function reseedIsland(island: Island, seed: string, replicateIndex: number): void {
  island.random = createRandomStream(seed, `island:${replicateIndex}`);
  island.weatherRandom = createRandomStream(seed, `weather:${replicateIndex}`);
}

/** Simulates the tick that colony.tick has just reached. */
export function advanceIsland(colony: Colony, island: Island): void {
  const { tick } = colony;
  advanceAnts(colony, island);
  advancePredators(colony, island);
  if (tick % FIRE_STEP_TICKS === 0) {
    advanceFire(colony, island);
    drainFloods(island, tick);
  }
  applyHazards(island, tick);

  const tickOfDay = tick % TICKS_PER_DAY;
  if (tickOfDay >= NEST_TICK_COUNT) return DAILY_PROCESSES[tickOfDay - NEST_TICK_COUNT](colony, island);
  const { nests } = island;
  for (let index = 0; index < nests.length; index++) {
    if (nests[index].id % NEST_TICK_COUNT === tickOfDay) updateNest(colony, island, nests[index]);
  }
}
