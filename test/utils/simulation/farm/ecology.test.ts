import type { Ecology } from '../../../../src/types/farm';
import { advanceEcology, createEcology } from '../../../../src/utils/simulation/farm/ecology';
import { createHabitat } from '../../../../src/utils/simulation/farm/habitat';
import { getSpecies } from '../../../../src/utils/simulation/species/speciesCatalog';

/** Returns the state at the end of each day. */
function runEcology(moisturePct: number, dayCount: number, ecology = createEcology()): Ecology[] {
  const habitat = { ...createHabitat(getSpecies('harvester')), moisturePct };
  return Array.from({ length: dayCount }, () => {
    advanceEcology(ecology, habitat);
    return { ...ecology };
  });
}

describe('advanceEcology', () => {
  it('grows mould only after more than a day of damp', () => {
    expect(runEcology(80, 2).map(({ mouldPct }) => mouldPct > 0)).toEqual([false, true]);
  });

  it('grows no mould in dry soil', () => {
    expect(runEcology(40, 60)[59].mouldPct).toBe(0);
  });

  it('supports more springtails on more mould', () => {
    expect(runEcology(80, 90)[89].springtails).toBeGreaterThan(3 * runEcology(55, 90)[89].springtails);
  });

  it('loses its springtails when the soil dries', () => {
    const established = runEcology(55, 90)[89];

    expect(runEcology(15, 90, established)[89].springtails).toBeLessThan(1);
  });

  it('spreads algae, then moss, then grass, over weeks', () => {
    const days = runEcology(55, 90);
    const [algaeDay, mossDay, grassDay] = (['algaePct', 'mossPct', 'grassPct'] as const).map((field) =>
      days.findIndex((day) => day[field] >= 10),
    );

    expect(algaeDay).toBeGreaterThan(0);
    expect(mossDay - algaeDay).toBeGreaterThanOrEqual(7);
    expect(grassDay - mossDay).toBeGreaterThanOrEqual(7);
  });
});
