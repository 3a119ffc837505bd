import type { FarmNest } from '../../../../types/farmNest';
import type { Rectangle } from '../../../../types/scene';
import type { RandomStream } from '../../../../types/simulation';
import type { NestArchitecture } from '../../../../types/species';
import { createRandomStream, nextIndex, nextInRange } from '../../random/randomStream';
import { addNode, indexUsableRooms } from './nestGraph';
import { createRouteCache } from './routes';
import { getGroundY, updateSurface } from './surface';

const SHAPE_SEED_COUNT = 1000000;
const LOG_BOTTOM_Y = 386;
const MOUTH_RADIUS_RATIO = 1.25;
/** The first node lies this far below the ground. */
const MOUTH_DEPTH_MM = 1;

/** Creates a nest with no nodes, which createNest or a restored save then fills. */
export function createEmptyNest(architecture: NestArchitecture, shapeSeed: number, random: RandomStream): FarmNest {
  return {
    architecture,
    shapeSeed,
    random,
    nodes: [],
    tunnels: [],
    rooms: [],
    shafts: [],
    shaftLines: null,
    chimneyNodeIds: [0],
    entranceNodeId: 0,
    digSites: [],
    nextDigSiteId: 0,
    failedPlanCount: 0,
    dugAreaMm2: 0,
    mound: { depositedMm2: 0, x: 0, heightMm: 0, halfWidthMm: 0 },
    surfaceYs: [],
    log: null,
    usableRooms: indexUsableRooms([]),
    routeCache: createRouteCache(),
    revision: 0,
    changedRectangles: [],
  };
}

/** The log runs out of view on the left and shows its sawn end on the right. */
function createLog(random: RandomStream): Rectangle {
  const y = Math.round(nextInRange(random, 110, 116));
  return { x: -12, y, width: Math.round(nextInRange(random, 290, 298)), height: LOG_BOTTOM_Y - y };
}

/** Creates undug soil, with the entrance's position and the shafts' directions drawn from seed. */
export function createNest(architecture: NestArchitecture, seed: string): FarmNest {
  const random = createRandomStream(seed, 'nest');
  const nest = createEmptyNest(architecture, nextIndex(random, SHAPE_SEED_COUNT), random);
  const x = Math.round(nextInRange(random, architecture.entranceX.min, architecture.entranceX.max));
  const mirror = nextIndex(random, 2) * 2 - 1;
  nest.mound.x = x;
  nest.log = architecture.hasLog ? createLog(random) : null;
  nest.shafts = architecture.shafts.map(({ offsetMm, endY }) => ({
    offsetMm: Math.round(offsetMm * mirror * nextInRange(random, 0.92, 1.08)) | 0,
    endY: Math.round(endY * nextInRange(random, 0.96, 1)),
    nodeIds: [],
  }));
  const y = Math.round(getGroundY(nest, x) + MOUTH_DEPTH_MM);
  nest.shafts[0].nodeIds.push(addNode(nest, { x, y, radiusMm: architecture.tunnelRadiusMm * MOUTH_RADIUS_RATIO }).id);
  updateSurface(nest);
  return nest;
}
