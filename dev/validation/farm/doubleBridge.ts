import type { Farm } from '../../../src/types/farm';
import type { FarmNest, NestNode, Tunnel } from '../../../src/types/farmNest';
import { advanceAnts } from '../../../src/utils/simulation/farm/advanceFarm';
import { addNewWorker } from '../../../src/utils/simulation/farm/brood';
import { createEmptyFarm } from '../../../src/utils/simulation/farm/createFarm';
import { updateDish } from '../../../src/utils/simulation/farm/foodItems';
import { workInPlace } from '../../../src/utils/simulation/farm/movement';
import { createNest } from '../../../src/utils/simulation/farm/nest/createNest';
import {
  addNode,
  addRoom,
  addTunnel,
  indexUsableRooms,
  openTunnel,
} from '../../../src/utils/simulation/farm/nest/nestGraph';
import { ROOM_GROWTH_STEP_COUNT } from '../../../src/utils/simulation/farm/nest/roomShape';
import { createRandomStream, nextIndex } from '../../../src/utils/simulation/random/randomStream';
import { getSpecies } from '../../../src/utils/simulation/species/speciesCatalog';

const WORKER_COUNT = 1000;
const SETTLING_TICKS = 1500;
const COUNTING_TICKS = 1500;
const TUNNEL_RADIUS_MM = 4;

/** Digs from start through points to end, and returns the first tunnel. */
function digPassage(nest: FarmNest, start: NestNode, points: [x: number, y: number][], end: NestNode): Tunnel {
  const nodes = [start, ...points.map(([x, y]) => addNode(nest, { x, y, radiusMm: TUNNEL_RADIUS_MM })), end];
  const tunnels = nodes.slice(1).map((node, index) => addTunnel(nest, nodes[index], node));
  tunnels.forEach((tunnel) => openTunnel(nest, tunnel));
  return tunnels[0];
}

/** The only room is joined to the entrance by two branches, of 120 and 240 mm. */
function createBridgeFarm(seed: string): { farm: Farm; shortTunnel: Tunnel; longTunnel: Tunnel } {
  const species = getSpecies('black_garden');
  const nest = createNest(species.nest, seed);
  const { x } = nest.mound;
  const [upperFork, lowerFork, center] = [110, 230, 260].map((y) =>
    addNode(nest, { x, y, radiusMm: TUNNEL_RADIUS_MM }),
  );
  digPassage(nest, nest.nodes[0], [], upperFork);
  const shortTunnel = digPassage(nest, upperFork, [[x, 170]], lowerFork);
  const longTunnel = digPassage(
    nest,
    upperFork,
    [
      [x + 60, 110],
      [x + 60, 230],
    ],
    lowerFork,
  );
  digPassage(nest, lowerFork, [], center);
  const room = addRoom(nest, {
    id: 0,
    type: 'food',
    broodStage: null,
    nodeId: center.id,
    x,
    floorY: center.y + TUNNEL_RADIUS_MM,
    plannedWidthMm: 60,
    plannedHeightMm: 18,
    growthStep: ROOM_GROWTH_STEP_COUNT,
    sugarUg: 0,
    proteinUg: 0,
    refuseCount: 0,
  });
  nest.usableRooms = indexUsableRooms(nest.rooms);

  const farm = createEmptyFarm(species, nest, createRandomStream(seed, 'doubleBridge'));
  for (let index = 0; index < WORKER_COUNT; index++) {
    const worker = addNewWorker(farm, farm.progress.nextAntId++, -index, room);
    worker.deathTick = Infinity;
    workInPlace(farm, worker, 'rest', 1 + nextIndex(farm.random, 100));
  }
  return { farm, shortTunnel, longTunnel };
}

/**
 * Runs the experiment of Goss et al. (1989) and returns the share of the foragers' crossings, in both directions,
 * that take the short branch once traffic has settled. Without scent, every deposit is wiped at once.
 */
export function measureShortBranchShare(seed: string, hasScent: boolean): number {
  const { farm, shortTunnel, longTunnel } = createBridgeFarm(seed);
  let shortCount = 0;
  let longCount = 0;
  while (farm.tick < SETTLING_TICKS + COUNTING_TICKS) {
    updateDish(farm);
    advanceAnts(farm);
    if (!hasScent) farm.nest.tunnels.forEach((tunnel) => (tunnel.scent = 0));
    if (farm.tick <= SETTLING_TICKS) continue;
    for (const { startTick, task, route } of farm.workers) {
      const isForaging = task === 'leaveNest' || task === 'carryFoodDown' || task === 'storeFood';
      if (startTick !== farm.tick || !isForaging) continue;
      if (route?.tunnels.includes(shortTunnel)) shortCount++;
      if (route?.tunnels.includes(longTunnel)) longCount++;
    }
  }
  return shortCount / (shortCount + longCount);
}
