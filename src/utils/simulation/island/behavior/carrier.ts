import type { Colony } from '../../../../types/colony';
import type { FoodSourceKind, Island, OutdoorNest, Trail } from '../../../../types/island';
import type { SpeciesId } from '../../../../types/species';
import { nextChance, nextFloat, nextIndex } from '../../random/randomStream';
import { scheduleAnt, walkTrailBack, walkTrailOut } from '../antMovement';
import { addEmergingAnt, getAvailableWorkerCount, transferAnt } from '../ants';
import { OUTDOOR_HABITS } from '../outdoorHabits';

/** The daily chance that a file of carriers leaves each end of a link. */
const DAILY_FILE_PROBABILITY = 1 / 30;
const FILE_LENGTH_PER_QUOTA = 0.14;
const MIN_FILE_LENGTH = 3;
const LADEN_PROBABILITY = 0.6;

/** Returns the delay after which the ant at index in a file sets out, 2 to 5 cm behind the one before. */
export function getFileDelayTicks(island: Island, index: number): number {
  return 1 + index * 6 + nextIndex(island.random, 3);
}

/** Picks a food in proportion to its share of the species' diet. */
export function pickCarrierLoad(island: Island, speciesId: SpeciesId): FoodSourceKind {
  let roll = nextFloat(island.random);
  for (const [kind, share] of Object.entries(OUTDOOR_HABITS[speciesId].dietShares)) {
    roll -= share;
    if (roll < 0) return kind as FoodSourceKind;
  }
  return 'insect';
}

/**
 * May send a file of carriers from origin along link. They are a visible sample of the day's totals, so their loads
 * weigh nothing: brood goes outwards and food comes back. destination is null for the tube's mouth.
 */
export function trySendCarriers(
  colony: Colony,
  island: Island,
  link: Trail,
  origin: OutdoorNest,
  destination: OutdoorNest | null,
): void {
  if (!nextChance(island.random, DAILY_FILE_PROBABILITY)) return;
  const fileLength = Math.floor(origin.localQuota * FILE_LENGTH_PER_QUOTA);
  if (fileLength < MIN_FILE_LENGTH) return;
  const isOutward = link.fromNestId === origin.id;
  const carrierCount = getAvailableWorkerCount(island, origin, fileLength);
  for (let index = 0; index < carrierCount; index++) {
    const ant = addEmergingAnt(colony, island, origin, colony.tick + getFileDelayTicks(island, index));
    transferAnt(ant, destination);
    if (nextChance(island.random, LADEN_PROBABILITY)) {
      ant.load = isOutward ? 'brood' : pickCarrierLoad(island, origin.speciesId);
    }
    (isOutward ? walkTrailOut : walkTrailBack)(ant, 'carrying', link, ant.emergeTick);
    scheduleAnt(island, ant, colony.tick);
  }
}
