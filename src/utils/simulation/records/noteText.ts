import type { ManualFoodType } from '../../../types/command';
import { MICROGRAMS_PER_GRAM } from '../farm/stores';

const MICROGRAMS_PER_MILLIGRAM = 1000;

export const FOOD_NAMES: Record<ManualFoodType, string> = {
  seeds: 'seeds',
  sugar: 'sugar',
  fly: 'a fly',
  cricket: 'a cricket',
};

/** "0.45 g", or "12 mg" below a tenth of a gram. */
export function formatMass(massUg: number): string {
  if (massUg < MICROGRAMS_PER_GRAM / 10) return `${Math.round(massUg / MICROGRAMS_PER_MILLIGRAM)} mg`;
  return `${(massUg / MICROGRAMS_PER_GRAM).toFixed(2)} g`;
}

export function formatArea(areaMm2: number): string {
  return `${Math.round(areaMm2 / 100)} cm²`;
}
