import type { Colony } from '../../../types/colony';
import { FARM_CAPACITY, getFarmPopulation } from '../farm/population';
import { getOutdoorPopulation } from '../island/outdoorSample';

/** Counts the colony's adults and brood, in the farm and outdoors. */
export function getPopulation(colony: Colony): number {
  return getFarmPopulation(colony.farm) + (colony.island ? getOutdoorPopulation(colony.island) : 0);
}

/** Returns the farm's population as a fraction of its capacity. */
export function getOccupancy(colony: Colony): number {
  return getFarmPopulation(colony.farm) / FARM_CAPACITY;
}

export function isPortDecisionDue(colony: Colony): boolean {
  return colony.phase === 'full' && colony.portState === 'closed';
}
