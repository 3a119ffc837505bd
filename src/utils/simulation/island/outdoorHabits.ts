import type { FoodSourceKind } from '../../../types/island';
import type { SpeciesId } from '../../../types/species';
import type { Biome } from '../../../types/terrain';

export interface OutdoorHabits {
  /** How well each biome suits a nest, from 0 to 1. */
  biomeSuitability: Record<Biome, number>;
  /** The share of each food in the diet. The shares sum to 1. */
  dietShares: Record<FoodSourceKind, number>;
  /** The month indices (0 is January) in which a mature colony sends out winged ants. */
  flightMonthIndices: readonly number[];
  /** The possible rivals: hardy species whose colour tells them apart from this one. */
  rivalSpeciesIds: readonly SpeciesId[];
}

export const OUTDOOR_HABITS: Record<SpeciesId, OutdoorHabits> = {
  black_garden: {
    biomeSuitability: { meadow: 1, heath: 0.75, woodland: 0.5, dunes: 0.35, wetland: 0.15 },
    dietShares: { honeydew: 0.65, insect: 0.35, seeds: 0, leaves: 0 },
    flightMonthIndices: [6, 7],
    rivalSpeciesIds: ['wood'],
  },
  fire: {
    biomeSuitability: { meadow: 1, wetland: 0.7, heath: 0.5, dunes: 0.5, woodland: 0.35 },
    dietShares: { honeydew: 0.3, insect: 0.55, seeds: 0.15, leaves: 0 },
    flightMonthIndices: [3, 4, 8, 9],
    rivalSpeciesIds: ['black_garden', 'carpenter'],
  },
  wood: {
    biomeSuitability: { woodland: 1, heath: 0.6, meadow: 0.45, dunes: 0.2, wetland: 0.15 },
    dietShares: { honeydew: 0.6, insect: 0.4, seeds: 0, leaves: 0 },
    flightMonthIndices: [4, 5],
    rivalSpeciesIds: ['black_garden', 'carpenter'],
  },
  leafcutter: {
    biomeSuitability: { woodland: 1, meadow: 0.6, heath: 0.35, wetland: 0.2, dunes: 0.15 },
    dietShares: { honeydew: 0, insect: 0, seeds: 0, leaves: 1 },
    flightMonthIndices: [3, 4, 5],
    rivalSpeciesIds: ['black_garden', 'carpenter'],
  },
  carpenter: {
    biomeSuitability: { woodland: 1, meadow: 0.45, heath: 0.45, wetland: 0.2, dunes: 0.15 },
    dietShares: { honeydew: 0.6, insect: 0.4, seeds: 0, leaves: 0 },
    flightMonthIndices: [3, 4, 5],
    rivalSpeciesIds: ['wood'],
  },
  harvester: {
    biomeSuitability: { dunes: 1, meadow: 0.75, heath: 0.7, woodland: 0.3, wetland: 0.1 },
    dietShares: { honeydew: 0, insect: 0.15, seeds: 0.85, leaves: 0 },
    flightMonthIndices: [8, 9],
    rivalSpeciesIds: ['wood'],
  },
};
