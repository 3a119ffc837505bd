import { createStore } from 'zustand/vanilla';

import type { CameraRequest, ColonyViewState, PanelId, SceneId } from '../../types/colonyView';
import type { SceneLocation } from '../../types/scene';

/** Millimetres in the farm, metres on the island. */
const DEFAULT_FLIGHT_VIEW_WIDTH = { farm: 85, island: 0.8 };

const NO_FOLLOW_TARGET = { followedAntId: null, followedFoodItemId: null };

const INITIAL_VIEW: ColonyViewState = {
  ...NO_FOLLOW_TARGET,
  sceneId: 'farm',
  nestId: null,
  panelId: null,
  selectedAntId: null,
  lensAntId: null,
  cinematicMode: null,
  weatherTool: 'lightning',
  isScentVisible: false,
  caption: null,
  cameraRequest: null,
  camera: null,
  sceneWidthPt: 0,
  coveredBottomPt: 0,
};

export const colonyViewStore = createStore<ColonyViewState>(() => INITIAL_VIEW);

export function updateColonyView(changes: Partial<ColonyViewState>): void {
  colonyViewStore.setState(changes);
}

export function resetColonyView(): void {
  updateColonyView(INITIAL_VIEW);
}

export function showScene(sceneId: SceneId): void {
  updateColonyView({ ...NO_FOLLOW_TARGET, sceneId, nestId: null, panelId: null, selectedAntId: null, camera: null });
}

export function openNest(nestId: number): void {
  showScene('nest');
  updateColonyView({ nestId });
}

/** A panel replaces the Ant card; Ant cam continues behind it. */
export function openPanel(panelId: PanelId): void {
  updateColonyView({ panelId, selectedAntId: null });
}

export function closePanel(): void {
  updateColonyView({ panelId: null });
}

export function selectAnt(antId: number): void {
  updateColonyView({ ...NO_FOLLOW_TARGET, selectedAntId: antId, panelId: null });
}

export function deselectAnt(): void {
  updateColonyView({ ...NO_FOLLOW_TARGET, selectedAntId: null });
}

export function followAnt(antId: number): void {
  updateColonyView({ selectedAntId: antId, followedAntId: antId, followedFoodItemId: null, panelId: null });
}

export function followFood(foodItemId: number): void {
  showScene('farm');
  updateColonyView({ followedFoodItemId: foodItemId });
}

export function stopFollowing(): void {
  updateColonyView(NO_FOLLOW_TARGET);
}

/** With an antId, the camera follows that ant from location on. */
export function flyTo(
  location: SceneLocation,
  options: Partial<Pick<CameraRequest, 'viewWidth' | 'pace'>> & { antId?: number | null } = {},
): void {
  const { viewWidth = DEFAULT_FLIGHT_VIEW_WIDTH[location.scene], pace = 'normal', antId = null } = options;
  showScene(location.scene);
  updateColonyView({ cameraRequest: { location, viewWidth, pace }, followedAntId: antId });
}

export function showCaption(text: string): void {
  updateColonyView({ caption: { text } });
}

/** Closes the topmost view of the colony screen. Returns false when only the farm is showing. */
export function closeTopmostView(): boolean {
  const view = colonyViewStore.getState();
  if (view.cinematicMode !== null) updateColonyView({ cinematicMode: null });
  else if (view.lensAntId !== null) updateColonyView({ lensAntId: null });
  else if (view.panelId !== null) closePanel();
  else if (view.selectedAntId !== null || view.followedAntId !== null || view.followedFoodItemId !== null)
    deselectAnt();
  else if (view.sceneId === 'nest') showScene('island');
  else if (view.sceneId === 'island') showScene('farm');
  else return false;
  return true;
}
