import type { Colony } from '../../../../src/types/colony';
import type { Island } from '../../../../src/types/island';
import type { MapView } from '../../../../src/types/islandMap';
import type { Terrain } from '../../../../src/types/terrain';
import { createMapView } from '../../../../src/utils/rendering/island/mapView';
import { createColony } from '../../../../src/utils/simulation/colony/createColony';
import { createIsland } from '../../../../src/utils/simulation/island/island';
import { generateTerrainPreview } from '../../../../src/utils/simulation/island/terrain/generateTerrain';

const SEED = '1';
let terrain: Terrain | undefined;

/** Returns a coarse terrain, which is generated once. */
export function getTestTerrain(): Terrain {
  return (terrain ??= generateTerrainPreview(SEED));
}

/** Returns a colony on 1 April whose port has just opened. */
export function createIslandColony(): Colony & { island: Island } {
  const colony = createColony({
    id: 'colony-1',
    name: 'Clover Hill',
    speciesId: 'harvester',
    soilId: 'loam',
    seed: SEED,
    createdAt: '2027-01-01T00:00:00.000Z',
  });
  Object.assign(colony, { portState: 'open', phase: 'expanding', terrain: getTestTerrain() });
  return Object.assign(colony, { island: createIsland(colony, getTestTerrain()) });
}

/** Returns a view of 400 x 400 points. */
export function createTestView(centerX: number, centerY: number, scale: number): MapView {
  return createMapView({ centerX, centerY, scale }, { widthPt: 400, heightPt: 400, overscanPt: 0 }, 0);
}
