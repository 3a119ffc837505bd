import type { ColonySnapshot, FarmState } from '../../../../types/colonySnapshot';
import type { Corpse, Farm, FoodItem, FoodType } from '../../../../types/farm';
import { getRandomState, restoreRandomStream } from '../../random/randomStream';
import { getSpecies } from '../../species/speciesCatalog';
import { createEmptyFarm } from '../createFarm';
import { createDish, DISH_ID, MANUAL_FOOD_TYPES } from '../foodItems';
import { LIGHT_MODES } from '../habitat';
import { getRoomRecord } from '../nest/nestGraph';
import { createAntRows, restoreAnts } from './antRows';
import { createNestState, restoreNest } from './nestSnapshot';
import { assertValid, copyValidRecord, getValidItem, isCount } from './validation';

type FarmSnapshot = Pick<ColonySnapshot, 'ants' | 'rooms' | 'foodItems' | 'habitat' | 'ecology'> & { state: FarmState };

const FOOD_TYPES: readonly FoodType[] = ['auto', ...MANUAL_FOOD_TYPES];
const CORPSE_TEMPLATE: Corpse = { id: 0, roomId: 0, x: 0, y: 0, sizeMm: 0, deathTick: 0 };

function copyFoodItem(item: FoodItem): FoodItem {
  return { ...item, carrierAntIds: [...item.carrierAntIds] };
}

export function createFarmSnapshot(farm: Farm): FarmSnapshot {
  const { rows, routes } = createAntRows(farm);
  return {
    ants: rows,
    rooms: farm.nest.rooms.map(getRoomRecord),
    foodItems: farm.foodItems.map(copyFoodItem),
    habitat: { ...farm.habitat },
    ecology: { ...farm.ecology },
    state: {
      random: getRandomState(farm.random),
      nest: createNestState(farm.nest),
      routes,
      corpses: farm.corpses.map((corpse) => ({ ...corpse })),
      nutrition: { ...farm.nutrition },
      progress: { ...farm.progress },
      today: { ...farm.today },
    },
  };
}

function restoreFoodItem(item: FoodItem): FoodItem {
  const template = { ...createDish(), carriedToRoomId: item.carriedToRoomId === null ? null : 0 };
  const copy = copyFoodItem(copyValidRecord(item, template, 'foodItem'));
  assertValid(FOOD_TYPES.includes(copy.type) && isCount(copy.remainingUg), `food item ${copy.id} has a bad value`);
  return copy;
}

export function restoreFarm(snapshot: ColonySnapshot): Farm {
  const { state } = snapshot;
  const species = getSpecies(snapshot.speciesId);
  const farm = createEmptyFarm(
    species,
    restoreNest(species.nest, state.nest, snapshot.rooms),
    restoreRandomStream(state.random),
  );
  farm.tick = snapshot.tick;
  farm.habitat = copyValidRecord(snapshot.habitat, farm.habitat, 'habitat');
  farm.ecology = copyValidRecord(snapshot.ecology, farm.ecology, 'ecology');
  farm.nutrition = copyValidRecord(state.nutrition, farm.nutrition, 'nutrition');
  farm.progress = copyValidRecord(state.progress, farm.progress, 'progress');
  farm.today = copyValidRecord(state.today, farm.today, 'today');
  farm.corpses = state.corpses.map((corpse) => copyValidRecord(corpse, CORPSE_TEMPLATE, 'corpse'));
  farm.foodItems = snapshot.foodItems.map(restoreFoodItem);
  for (const corpse of farm.corpses) getValidItem(farm.nest.rooms, corpse.roomId, 'room');
  assertValid(farm.foodItems[0]?.id === DISH_ID, 'the first food item is not the dish');
  assertValid(LIGHT_MODES.includes(farm.habitat.lightMode), `lightMode is ${farm.habitat.lightMode}`);
  restoreAnts(farm, snapshot.ants, state.routes);
  return farm;
}
