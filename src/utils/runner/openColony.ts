import { createStore } from 'zustand/vanilla';

import type { Colony } from '../../types/colony';
import type { Moment } from '../../types/records';
import type { SimulationRunner } from '../../types/runner';
import type { Services, Unsubscribe } from '../../types/services';
import { locateAnt } from '../simulation/colony/antQueries';
import { startAutosave } from './autosave';
import { flyTo, resetColonyView, showCaption } from './colonyViewStore';
import { createSimulationRunner } from './simulationRunner';

const FOUNDING_VIEW_WIDTH_MM = 120;
/** Millimeters in the farm, meters on the island: close enough to see one egg or one pair of fighters. */
const MOMENT_VIEW_WIDTHS = { farm: 65, island: 0.35 };
/** The moments that cover more ground, by kind. */
const WIDE_MOMENT_VIEW_WIDTHS_M: Partial<Record<string, number>> = { wildfire: 30, nuptialFlight: 1.2 };

export const openColonyStore = createStore<{ runner: SimulationRunner | null }>(() => ({ runner: null }));

let stopAutosave: Unsubscribe | undefined;

function showMoment(moment: Moment): void {
  const viewWidth = WIDE_MOMENT_VIEW_WIDTHS_M[moment.kind] ?? MOMENT_VIEW_WIDTHS[moment.location.scene];
  flyTo(moment.location, { antId: moment.antId, viewWidth });
  showCaption(moment.caption);
}

function showFoundingQueen(colony: Colony): void {
  const { queen, workers } = colony.farm;
  const location = queen && workers.length === 0 ? locateAnt(colony, queen.id, colony.tick) : null;
  if (location) flyTo(location, { antId: queen?.id, viewWidth: FOUNDING_VIEW_WIDTH_MM, pace: 'instant' });
}

/** Stops the open colony without saving it. */
export function discardOpenColony(): void {
  stopAutosave?.();
  openColonyStore.getState().runner?.dispose();
  openColonyStore.setState({ runner: null });
}

/** Starts running colony, which must already be in the store. */
export function openColony(
  colony: Colony,
  services: Pick<Services, 'clock' | 'appState' | 'saveStore'>,
): SimulationRunner {
  void openColonyStore.getState().runner?.save();
  discardOpenColony();
  resetColonyView();
  showFoundingQueen(colony);

  const runner = createSimulationRunner(colony, services, showMoment);
  stopAutosave = startAutosave(runner, services.appState);
  openColonyStore.setState({ runner });
  return runner;
}

/** Saves and stops the open colony. If the save fails, returns false and the colony keeps running. */
export async function closeColony(): Promise<boolean> {
  const { runner } = openColonyStore.getState();
  if (runner === null) return true;

  const resume = runner.suspend();
  const isSaved = await runner.save();
  if (isSaved && openColonyStore.getState().runner === runner) discardOpenColony();
  resume();
  return isSaved;
}
