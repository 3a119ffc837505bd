import { type OpenColony, releaseColony } from '../../../../dev/testColonies';
import type { MapView } from '../../../../src/types/islandMap';
import type { Terrain } from '../../../../src/types/terrain';
import { createMapView } from '../../../../src/utils/rendering/island/mapView';
import { createIsland } from '../../../../src/utils/simulation/island/island';
import { generateTerrainPreview } from '../../../../src/utils/simulation/island/terrain/generateTerrain';

const SEED = '1';
let terrain: Terrain | undefined;

/** Returns a coarse terrain, which is generated once. */
export function getCoarseTerrain(): Terrain {
  return (terrain ??= generateTerrainPreview(SEED));
}

/** Returns a colony on 1 April whose port has just opened. */
export function createIslandColony(): OpenColony {
  const colony = releaseColony('harvester', SEED);
  Object.assign(colony, { portState: 'open', phase: 'expanding', terrain: getCoarseTerrain() });
  return Object.assign(colony, { island: createIsland(colony, getCoarseTerrain()) });
}

/** Returns a view of 400 x 400 points. */
export function createTestView(centerX: number, centerY: number, scale: number): MapView {
  return createMapView({ centerX, centerY, scale }, { widthPt: 400, heightPt: 400, overscanPt: 0 }, 0);
}
