import type { Colony, Speed } from '../../src/types/colony';
import type { SaveStore } from '../../src/types/saveStore';
import { formatDailyRecordsCsv } from '../../src/utils/export/dailyRecordsCsv';
import { createSimulationRunner } from '../../src/utils/runner/simulationRunner';
import { TICK_DURATION_MS } from '../../src/utils/runner/tickPacer';
import { advanceColony } from '../../src/utils/simulation/colony/advanceColony';
import { applyCommand } from '../../src/utils/simulation/colony/applyCommand';
import { isPortDecisionDue } from '../../src/utils/simulation/colony/colonyStatus';
import { createColony } from '../../src/utils/simulation/colony/createColony';
import { TICKS_PER_DAY } from '../../src/utils/simulation/time/calendar';
import { createRecordReader } from '../../src/utils/storage/recordReader';
import { createSqliteSaveStore } from '../../src/utils/storage/sqliteSaveStore';
import { createFakeAppState } from '../fakes/appState';
import { createFakeClock, FRAME_DURATION_MS } from '../fakes/clock';
import { openSqlJsDatabase } from '../sqlJsDatabase';
import type { SimulateOptions } from './simulateOptions';

const COLONY_ID = 'simulated-colony';

/** Runs one day at 60 frames a second of fake time. The last frame is cut short, so that it ends on the day's last tick. */
function runDayThroughRunner(colony: Colony, speed: Speed, saveStore: SaveStore): void {
  const clock = createFakeClock();
  const runner = createSimulationRunner(colony, { clock, appState: createFakeAppState(), saveStore });
  const endTick = colony.tick + TICKS_PER_DAY;
  runner.setSpeed(speed);
  while (colony.tick < endTick) {
    const remainingMs = ((endTick + 0.5 - runner.getTime()) * TICK_DURATION_MS) / speed;
    clock.advanceFrame(Math.min(FRAME_DURATION_MS, remainingMs));
    if (runner.getStatus().fatalError !== null) throw runner.getStatus().fatalError;
  }
  runner.dispose();
}

function applyDayCommands(colony: Colony, day: number, options: SimulateOptions): void {
  for (const { command } of options.commands.filter((timedCommand) => timedCommand.day === day)) {
    const result = applyCommand(colony, command);
    if (!result.isAccepted) console.warn(`Command ${command.type} on day ${day} was rejected: ${result.message}`);
  }
  if (isPortDecisionDue(colony)) {
    applyCommand(colony, { type: 'setPortState', portState: options.port === 'open' ? 'open' : 'decided_contained' });
  }
}

/** Returns the daily records of the run as the app's CSV. */
export async function simulateColony(options: SimulateOptions): Promise<string> {
  const { speciesId, soilId, seed, dayCount, reloadIntervalDays, speed } = options;
  const saveStore = createSqliteSaveStore(() => openSqlJsDatabase());
  let colony = createColony({
    id: COLONY_ID,
    name: 'Simulation',
    speciesId,
    soilId,
    seed,
    createdAt: new Date().toISOString(),
  });

  for (let day = 0; day < dayCount; day++) {
    applyDayCommands(colony, day, options);
    if (reloadIntervalDays !== undefined && day % reloadIntervalDays === 0) {
      await saveStore.saveColony(colony);
      colony = await saveStore.loadColony(COLONY_ID);
    }
    if (speed === undefined) advanceColony(colony, TICKS_PER_DAY);
    else runDayThroughRunner(colony, speed, saveStore);
  }

  const samples = await createRecordReader(saveStore, colony).listSamples({ firstDay: 0, lastDay: dayCount });
  return formatDailyRecordsCsv(colony, samples);
}
