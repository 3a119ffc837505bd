import type { Colony } from '../../../types/colony';
import { advanceFarm } from '../farm/advanceFarm';
import { planDailyLaying } from '../farm/laying';
import { FULL_POPULATION, getFarmPopulation } from '../farm/population';
import { advanceIsland } from '../island/island';
import { admitWorker } from '../island/migration';
import { writeDailyNotes } from '../records/dailyNotes';
import { recordDailySamples } from '../records/dailySamples';
import { reportFarmEvent, reportFullFarm } from '../records/eventNotes';
import { TICKS_PER_DAY } from '../time/calendar';
import { exchangeWithIsland } from './port';

function processFarmEvents(colony: Colony): void {
  const { farm, island } = colony;
  for (const event of farm.events) {
    if (event.type !== 'workerDeparted') reportFarmEvent(colony, event);
    else if (island) admitWorker(colony, island, event.identity);
  }
  farm.events = [];
  if (colony.phase === 'founding' && farm.workers.length > 0) colony.phase = 'growing';
  if (colony.phase === 'growing' && getFarmPopulation(farm) >= FULL_POPULATION) {
    colony.phase = 'full';
    reportFullFarm(colony);
  }
}

function finishDay(colony: Colony): void {
  const islandBroodDemand = colony.island ? exchangeWithIsland(colony, colony.island) : 0;
  planDailyLaying(colony.farm, colony.portState, islandBroodDemand);
  writeDailyNotes(colony);
  recordDailySamples(colony);
}

/** Simulates tickCount ticks. The outcome does not depend on how a span is divided among calls. */
export function advanceColony(colony: Colony, tickCount: number): void {
  for (let index = 0; index < tickCount; index++) {
    colony.tick++;
    advanceFarm(colony.farm);
    if (colony.farm.events.length > 0) processFarmEvents(colony);
    if (colony.island) advanceIsland(colony, colony.island);
    if (colony.tick % TICKS_PER_DAY === 0) finishDay(colony);
  }
}
