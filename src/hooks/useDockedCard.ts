import type { ColonyViewState } from '../types/colonyView';
import { useColonyView } from './useColonyView';

export type DockedCardId = 'speed' | 'weather' | 'ant' | 'nest';

function getDockedCard({ panelId, selectedAntId, sceneId }: ColonyViewState): DockedCardId | null {
  if (panelId === 'speed' || panelId === 'weather') return panelId;
  if (panelId !== null) return null;
  if (selectedAntId !== null) return 'ant';
  return sceneId === 'nest' ? 'nest' : null;
}

/** Returns the card that sits beside the bar, or null when there is none or a sheet is open. */
export function useDockedCard(): DockedCardId | null {
  return useColonyView(getDockedCard);
}

/** Every panel that is not a docked card is a sheet. */
export function useIsSheetOpen(): boolean {
  return useColonyView((view) => view.panelId !== null && getDockedCard(view) === null);
}
