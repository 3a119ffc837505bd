import type { RandomStream } from '../../../types/simulation';
import { nextFloat } from '../random/randomStream';

/** Rounds expectedCount up or down at random, so that the mean of the results equals it. */
export function nextRoundedCount(random: RandomStream, expectedCount: number): number {
  return expectedCount > 0 ? Math.floor(expectedCount + nextFloat(random)) : 0;
}
