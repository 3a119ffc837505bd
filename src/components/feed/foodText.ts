import type { ManualFoodType } from '../../types/command';
import type { Farm } from '../../types/farm';
import type { Species } from '../../types/species';
import type { TextColor } from '../../types/theme';
import { formatQuantity } from '../../utils/format/formatCount';
import { getFoodWarning, getStoreLevels } from '../../utils/simulation/farm/stores';
import { DAYS_PER_YEAR } from '../../utils/simulation/time/calendar';
import { FOOD_IMAGES } from '../ant/antImages';

export interface FoodOption {
  name: string;
  note: string;
  /** Shown while this food is in the farm. */
  placedMessage: string;
  image: (typeof FOOD_IMAGES)[keyof typeof FOOD_IMAGES];
}

export const FOOD_TYPES: ManualFoodType[] = ['seeds', 'sugar', 'fly', 'cricket'];

const FOOD_OPTIONS: Record<ManualFoodType, FoodOption> = {
  seeds: { name: 'Seeds', note: 'Keeps well', placedMessage: 'Seeds are in the farm.', image: FOOD_IMAGES.seeds },
  sugar: {
    name: 'Sugar',
    note: 'For workers',
    placedMessage: 'A drop of sugar is in the farm.',
    image: FOOD_IMAGES.sugar,
  },
  fly: { name: 'Fly', note: 'Feeds larvae', placedMessage: 'A fly is in the farm.', image: FOOD_IMAGES.fly },
  cricket: { name: 'Cricket', note: 'A feast', placedMessage: 'A cricket is in the farm.', image: FOOD_IMAGES.cricket },
};

const OAT_OPTION: FoodOption = {
  name: 'Seeds',
  note: 'Oat flakes',
  placedMessage: 'Oat flakes are in the farm.',
  image: FOOD_IMAGES.oats,
};

export function getFoodOption({ diet }: Species, foodType: ManualFoodType): FoodOption {
  const option = foodType === 'seeds' && diet.seedLoad === 'oatFlake' ? OAT_OPTION : FOOD_OPTIONS[foodType];
  return diet.unsuitableFoods[foodType] === undefined ? option : { ...option, note: "Won't eat" };
}

/** Returns the warning that names the missing food, or null while the colony is fed. */
export function describeFoodWarning(farm: Farm): string | null {
  const nutrient = getFoodWarning(farm);
  if (nutrient === null) return null;
  const { sugarLoad, proteinLoad, feederDescription } = farm.species.diet;
  // A species whose one staple supplies both nutrients is short of that staple.
  if (sugarLoad === proteinLoad) return `Food is running out. The colony needs ${feederDescription.toLowerCase()}.`;
  return nutrient === 'sugar' ? 'The workers are running out of sugar.' : 'The larvae are running out of insects.';
}

export function describeStores(farm: Farm): { label: string; color: TextColor } {
  const { days, hasReserves } = getStoreLevels(farm);
  const color = getFoodWarning(farm) === null ? 'success' : 'danger';
  if (hasReserves && (farm.workers.length === 0 || days < 1)) return { label: 'Living on her reserves', color };
  if (days >= DAYS_PER_YEAR) return { label: 'Stores last over a year', color };
  if (days < 1) return { label: 'Stores are empty', color: 'danger' };
  return { label: `Stores last ${formatQuantity(Math.floor(days), 'day')}`, color };
}
