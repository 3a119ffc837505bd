import type { AntProfile } from '../types/ant';
import { describeAnt } from '../utils/simulation/colony/antQueries';
import { useColonyValue } from './useColonyValue';

/** Returns null without an antId, and once the ant is no longer simulated as an individual. */
export function useAntProfile(antId: number | null): AntProfile | null {
  return useColonyValue((colony) => (antId === null ? null : describeAnt(colony, antId)));
}
