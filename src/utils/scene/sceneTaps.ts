import type { CameraLimits } from '../../types/camera';
import type { Point } from '../../types/geometry';
import type { Island } from '../../types/island';
import type { SimulationRunner } from '../../types/runner';
import type { Camera, DrawnAntFinder } from '../../types/scene';
import type { Haptics } from '../../types/services';
import { getDistance } from '../math';
import { clampScale, convertScreenToWorld, createOverviewCamera, zoomCamera } from '../rendering/camera/cameraMath';
import { getNestMarkerLiftPt } from '../rendering/island/zoomLevels';
import {
  colonyViewStore,
  deselectAnt,
  flyTo,
  openNest,
  selectAnt,
  showCaption,
  updateColonyView,
} from '../runner/colonyViewStore';
import { FARM_HEIGHT_MM, FARM_WIDTH_MM } from '../simulation/farm/farmGeometry';
import { findNearestTrailPoint, findNestAt } from '../simulation/island/islandQueries';

const FINGER_RADIUS_PT = 24;
const DOUBLE_TAP_ZOOM_FACTOR = 3;
const GROUND_VIEW_WIDTH_M = 0.45;

export interface SceneTap {
  runner: SimulationRunner;
  camera: Camera;
  limits: CameraLimits;
  /** In the scene's screen points. */
  point: Point;
  findDrawnAnt: DrawnAntFinder;
}

function getWorldTap({ camera, limits, point }: SceneTap): Point & { radius: number } {
  return { ...convertScreenToWorld(camera, limits.area, point), radius: FINGER_RADIUS_PT / camera.scale };
}

function findTappedNest(island: Island, tap: SceneTap): ReturnType<typeof findNestAt> {
  const { x, y, radius } = getWorldTap(tap);
  const markerLift = getNestMarkerLiftPt(tap.camera.scale) / tap.camera.scale;
  return findNestAt(island, x, y, radius) ?? findNestAt(island, x, y + markerLift, radius);
}

/** A tap on the followed ant, or on no ant, never ends Ant cam. */
function pickAnt(antId: number | null): void {
  const { followedAntId, selectedAntId } = colonyViewStore.getState();
  if (antId !== null && antId === followedAntId) updateColonyView({ selectedAntId: antId, panelId: null });
  else if (antId !== null) selectAnt(antId);
  else if (selectedAntId !== null && followedAntId === null) deselectAnt();
}

function handleFarmTap(tap: SceneTap): void {
  const { x, y, radius } = getWorldTap(tap);
  const isOnGlass = x >= 0 && x <= FARM_WIDTH_MM && y >= 0 && y <= FARM_HEIGHT_MM;
  if (isOnGlass) pickAnt(tap.findDrawnAnt(x, y, radius));
}

function callWeather(tap: SceneTap, haptics: Haptics): void {
  const { x, y } = getWorldTap(tap);
  const isLightning = colonyViewStore.getState().weatherTool === 'lightning';
  const result = tap.runner.dispatch({ type: isLightning ? 'triggerLightning' : 'triggerDownpour', x, y });
  if (result.isAccepted && isLightning) haptics.playHeavyImpact();
  if (result.message) showCaption(result.message);
}

function handleIslandTap(island: Island, tap: SceneTap): void {
  const { x, y, radius } = getWorldTap(tap);
  const nest = findTappedNest(island, tap);
  if (nest) openNest(nest.id);
  else pickAnt(tap.findDrawnAnt(x, y, radius));
}

/** Calls the weather, opens a nest or picks an ant. */
export function handleSceneTap(tap: SceneTap, haptics: Haptics): void {
  const { sceneId, panelId } = colonyViewStore.getState();
  const { island } = tap.runner.colony;
  if (sceneId === 'farm') handleFarmTap(tap);
  else if (sceneId === 'island' && panelId === 'weather') callWeather(tap, haptics);
  else if (sceneId === 'island' && island) handleIslandTap(island, tap);
}

/** Returns true if the tap was on a border fight, a nest or a trail, and a flight down to its ants has started. */
function flyToTappedAnts(island: Island, tap: SceneTap): boolean {
  const { x, y, radius } = getWorldTap(tap);
  const nest = findTappedNest(island, tap);
  const reach = nest ? Math.min(radius, getDistance(nest.x, nest.y, x, y)) : radius;
  const fight = island.fights.find((candidate) => getDistance(candidate.x, candidate.y, x, y) < reach);
  const trailPoint =
    nest || fight ? null : findNearestTrailPoint(tap.runner.colony, x, y, radius, tap.runner.getTime());
  const target = fight ?? nest ?? trailPoint;
  if (target)
    flyTo({ scene: 'island', x: target.x, y: target.y }, { viewWidth: GROUND_VIEW_WIDTH_M, antId: trailPoint?.antId });
  return target !== null;
}

/** Returns the camera to fly to, or null when the double tap has started a flight of its own. */
export function handleSceneDoubleTap(tap: SceneTap): Camera | null {
  const { runner, camera, limits, point } = tap;
  const isAboveGround = limits.area.widthPt / camera.scale > 2 * GROUND_VIEW_WIDTH_M;
  const island = colonyViewStore.getState().sceneId === 'island' ? runner.colony.island : null;
  if (island && isAboveGround && flyToTappedAnts(island, tap)) return null;

  const canZoomIn = clampScale(camera.scale * DOUBLE_TAP_ZOOM_FACTOR, limits) > camera.scale * 1.5;
  return canZoomIn ? zoomCamera(camera, limits, point, DOUBLE_TAP_ZOOM_FACTOR) : createOverviewCamera(limits);
}
