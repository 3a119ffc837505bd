import type { Camera, SceneLocation } from './scene';

export type SceneId = 'farm' | 'island' | 'nest';
export type PanelId = 'habitat' | 'feed' | 'speed' | 'radio' | 'weather' | 'cinematic';
export type CinematicMode = 'hold' | 'farmTour' | 'colonyTour';
export type WeatherTool = 'lightning' | 'downpour';

export interface CameraRequest {
  location: SceneLocation;
  /** The width of the view at arrival, in the scene's units. */
  viewWidth: number;
  /** 'slow' is for tours. */
  pace: 'instant' | 'normal' | 'slow';
}

/** What the player is looking at. It lives outside the React tree and is never saved. */
export interface ColonyViewState {
  sceneId: SceneId;
  /** The outdoor nest whose inside is shown while sceneId is 'nest'. */
  nestId: number | null;
  panelId: PanelId | null;
  /** The ant whose card is open. */
  selectedAntId: number | null;
  /** The ant that Ant cam follows. */
  followedAntId: number | null;
  /** The food item whose carrier the camera follows, as soon as an ant picks it up. */
  followedFoodItemId: number | null;
  /** The ant in the Lens. */
  lensAntId: number | null;
  cinematicMode: CinematicMode | null;
  /** What a tap on the island calls while panelId is 'weather'. */
  weatherTool: WeatherTool;
  isScentVisible: boolean;
  /** A short message over the scene. The component that shows it clears it. */
  caption: { text: string } | null;
  /** A flight that the scene has not started yet. */
  cameraRequest: CameraRequest | null;
  /** The shown scene's camera, updated at most 4 times a second; null before the first frame. */
  camera: Camera | null;
  /** The scene's width in points. */
  sceneWidthPt: number;
  /** The height in points, at the bottom of the scene, that a card or sheet covers; the camera centres above it. */
  coveredBottomPt: number;
}
