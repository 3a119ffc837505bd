import type { SimulationRunner } from '../../types/runner';
import { colonyViewStore, showCaption, updateColonyView } from '../runner/colonyViewStore';
import { settingsStore, updateSettings } from '../settings/settingsStore';
import { describeAnt, findNearestFarmAnt } from '../simulation/colony/antQueries';

/** Opens the Lens on the selected ant or, without one, on the ant nearest the center of the view. */
export function openLens(runner: SimulationRunner): void {
  const { selectedAntId, camera } = colonyViewStore.getState();
  const hasLivingSelection = selectedAntId !== null && describeAnt(runner.colony, selectedAntId) !== null;
  const nearestAntId =
    camera && findNearestFarmAnt(runner.colony, camera.centerX, camera.centerY, runner.getTime(), Infinity);
  updateColonyView({ lensAntId: hasLivingSelection ? selectedAntId : nearestAntId, panelId: null });
}

export function mistFarm(runner: SimulationRunner): void {
  const result = runner.dispatch({ type: 'mistFarm' });
  showCaption(
    result.message ?? `Misted. The soil is at ${Math.round(runner.colony.farm.habitat.moisturePct)}% moisture.`,
  );
}

export function toggleLoudspeaker(): void {
  const isLoudspeakerOn = !settingsStore.getState().isLoudspeakerOn;
  updateSettings({ isLoudspeakerOn });
  showCaption(isLoudspeakerOn ? 'Loudspeaker on. The radio carries across the island.' : 'Loudspeaker off.');
}
