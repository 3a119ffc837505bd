import type { Colony } from '../../types/colony';
import type { SceneId } from '../../types/colonyView';
import type { Island } from '../../types/island';
import { formatCount, formatQuantity } from '../format/formatCount';
import { flyTo, followAnt, openNest } from '../runner/colonyViewStore';
import { getRoomLabel } from '../simulation/farm/nest/roomLabel';
import { getNestPopulation } from '../simulation/island/nests';
import { BIOME_NAMES } from '../simulation/island/terrain/terrainGrid';
import { getIslandWeather } from '../simulation/island/weather';

/** A destination that a screen reader reaches without gestures. */
export interface SceneDestination {
  description: string;
  show(): void;
}

function describeFarm({ farm }: Colony): string {
  const workers = formatQuantity(farm.workers.length, 'worker');
  const rooms = formatQuantity(farm.nest.usableRooms.all.length, 'room');
  return `The glass farm. The queen, ${workers} and ${formatCount(farm.brood.length)} brood, in ${rooms}.`;
}

function describeIsland(colony: Colony, island: Island): string {
  const playerNestCount = island.nests.filter((nest) => nest.kind === 'outdoor').length;
  const playerNests = formatQuantity(playerNestCount, 'nest');
  const rivalNests = formatQuantity(island.nests.length - playerNestCount, 'rival nest');
  const { condition, temperatureC } = getIslandWeather(colony);
  return `Map of the island. You have ${playerNests}, among ${rivalNests}. Weather: ${condition}, ${Math.round(temperatureC)} °C.`;
}

export function describeScene(colony: Colony, sceneId: SceneId): string {
  if (sceneId === 'farm' || colony.island === null) return describeFarm(colony);
  return sceneId === 'island' ? describeIsland(colony, colony.island) : 'The inside of an outdoor nest.';
}

export function showQueen({ farm }: Colony): void {
  if (farm.queen) followAnt(farm.queen.id);
}

/** Returns the farm's rooms or the island's nests. */
export function listSceneDestinations({ farm, island }: Colony, sceneId: SceneId): SceneDestination[] {
  if (sceneId === 'farm' || island === null) {
    return farm.nest.usableRooms.all.map((room) => {
      const { egg, larva, pupa } = room.broodCounts;
      const broodCount = egg + larva + pupa;
      return {
        description: `${getRoomLabel(room)}${broodCount > 0 ? `, with ${formatCount(broodCount)} brood` : ''}.`,
        show: () => flyTo({ scene: 'farm', x: room.x, y: room.floorY - room.heightMm / 2 }),
      };
    });
  }
  return island.nests.map((nest) => ({
    description: `${nest.kind === 'rival' ? 'A rival nest' : 'Your nest'}. ${BIOME_NAMES[nest.biome]}, ${formatCount(getNestPopulation(nest))} ants and brood.`,
    show: () => openNest(nest.id),
  }));
}
