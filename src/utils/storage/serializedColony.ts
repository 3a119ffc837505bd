import type { Colony } from '../../types/colony';
import type { ColonyHeader, ColonySnapshot } from '../../types/colonySnapshot';
import type { Terrain } from '../../types/terrain';
import { createColonySnapshot, restoreColony } from '../simulation/colony/colonySnapshot';
import { getPopulation } from '../simulation/colony/colonyStatus';
import { computeTextChecksum } from './checksum';
import { assertFiniteNumbers, assertValidSave } from './saveSchemas';

/** The table and the scene column that hold each list of entities. */
export const ENTITY_LISTS = {
  habitats: { tableName: 'habitat', scene: 'farm' },
  ecologies: { tableName: 'ecology', scene: 'farm' },
  rooms: { tableName: 'room', scene: 'farm' },
  foodItems: { tableName: 'food_item', scene: 'farm' },
  farmNests: { tableName: 'nest', scene: 'farm' },
  farmAnts: { tableName: 'ant', scene: 'farm' },
  islandNests: { tableName: 'nest', scene: 'island' },
  trails: { tableName: 'trail', scene: 'island' },
  islandAnts: { tableName: 'ant', scene: 'island' },
} as const;

export type EntityListName = keyof typeof ENTITY_LISTS;

export const ENTITY_LIST_NAMES = Object.keys(ENTITY_LISTS) as EntityListName[];

export interface SavedHeader extends ColonyHeader {
  population: number;
}

/** A colony's state as the text that the database holds, without the terrain and the records. */
export interface SerializedColony {
  header: SavedHeader;
  /** Each list as a JSON array. */
  entityLists: Record<EntityListName, string>;
  /** The rest of the snapshot, as JSON. */
  state: string;
  checksum: number;
}

/** Hashing the ants would take a large part of the save's time, so only the length of their text is included. */
function computeColonyChecksum({ header, entityLists, state }: Omit<SerializedColony, 'checksum'>): number {
  const { speciesId, seed, tick, portState, phase } = header;
  const lists = ENTITY_LIST_NAMES.map((name) =>
    ENTITY_LISTS[name].tableName === 'ant' ? entityLists[name].length : entityLists[name],
  );
  return computeTextChecksum([speciesId, seed, tick, portState, phase, ...lists, state].join());
}

/** Throws on an invalid value, so that a faulty simulation state does not replace a good save. */
export function serializeColony(colony: Colony): SerializedColony {
  const snapshot = createColonySnapshot(colony);
  const { ants, rooms, foodItems, habitat, ecology, state: farmState, island, ...colonyHeader } = snapshot;
  const header = { ...colonyHeader, population: getPopulation(colony) };
  assertValidSave(header, snapshot);
  assertFiniteNumbers([rooms, foodItems, habitat, ecology, farmState, island]);

  const { nest, ...remainingFarmState } = farmState;
  const serialized = {
    header,
    entityLists: {
      habitats: JSON.stringify([habitat]),
      ecologies: JSON.stringify([ecology]),
      rooms: JSON.stringify(rooms),
      foodItems: JSON.stringify(foodItems),
      farmNests: JSON.stringify([nest]),
      farmAnts: JSON.stringify(ants),
      islandNests: JSON.stringify(island?.nests ?? []),
      trails: JSON.stringify(island?.trails ?? []),
      islandAnts: JSON.stringify(island?.ants ?? []),
    },
    state: JSON.stringify({ farm: remainingFarmState, island: island?.state ?? null }),
  };
  return { ...serialized, checksum: computeColonyChecksum(serialized) };
}

/** Throws if any value is damaged. */
export function parseColony(serialized: SerializedColony, terrain: Terrain | null): Colony {
  if (computeColonyChecksum(serialized) !== serialized.checksum) {
    throw new Error('colony.checksum does not match the saved state');
  }
  const { entityLists } = serialized;
  const { population, ...colonyHeader } = serialized.header;
  const state = JSON.parse(serialized.state);
  const snapshot: ColonySnapshot = {
    ...colonyHeader,
    habitat: JSON.parse(entityLists.habitats)[0],
    ecology: JSON.parse(entityLists.ecologies)[0],
    rooms: JSON.parse(entityLists.rooms),
    foodItems: JSON.parse(entityLists.foodItems),
    ants: JSON.parse(entityLists.farmAnts),
    state: { ...state.farm, nest: JSON.parse(entityLists.farmNests)[0] },
    island: state.island && {
      nests: JSON.parse(entityLists.islandNests),
      trails: JSON.parse(entityLists.trails),
      ants: JSON.parse(entityLists.islandAnts),
      state: state.island,
    },
  };
  assertValidSave(serialized.header, snapshot);
  return restoreColony(snapshot, terrain);
}
