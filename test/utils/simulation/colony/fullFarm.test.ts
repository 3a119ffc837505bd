import { advanceDays, advanceUntil, listFarmSamples, releaseColony, reloadColony } from '../../../../dev/testColonies';
import type { Colony } from '../../../../src/types/colony';
import { advanceColony } from '../../../../src/utils/simulation/colony/advanceColony';
import { describeAnt } from '../../../../src/utils/simulation/colony/antQueries';
import { applyCommand } from '../../../../src/utils/simulation/colony/applyCommand';
import { getOccupancy, getPopulation, isPortDecisionDue } from '../../../../src/utils/simulation/colony/colonyStatus';
import { getFarmPopulation } from '../../../../src/utils/simulation/farm/population';
import { generateTerrain } from '../../../../src/utils/simulation/island/terrain/generateTerrain';

const fullColony = releaseColony('fire');
advanceUntil(fullColony, () => fullColony.phase === 'full');
fullColony.terrain = generateTerrain(fullColony.seed);

function copyWithPortState(portState: 'open' | 'decided_contained'): Colony {
  const colony = reloadColony(fullColony);
  applyCommand(colony, { type: 'setPortState', portState });
  return colony;
}

describe('an untouched fire ant colony', () => {
  it('fills the farm between day 250 and day 1,000', () => {
    expect(fullColony.tick / 107).toBeGreaterThanOrEqual(250);
    expect(fullColony.tick / 107).toBeLessThanOrEqual(1000);
  });

  it('asks for the port decision at 95% occupancy', () => {
    expect(getOccupancy(fullColony)).toBeCloseTo(0.95, 2);
    expect(isPortDecisionDue(fullColony)).toBe(true);
  });

  it('has dug about 35% of the 942 cm² of soil by then', () => {
    expect(fullColony.farm.nest.dugAreaMm2 / 94200).toBeCloseTo(0.35, 1);
  });

  it('writes 30 to 150 notes on the way', () => {
    expect(fullColony.records.pendingNotes.length).toBeGreaterThanOrEqual(30);
    expect(fullColony.records.pendingNotes.length).toBeLessThanOrEqual(150);
  });

  it('has ants in every room but the midden', () => {
    const occupiedNodeIds = new Set(fullColony.farm.workers.map(({ nodeId }) => nodeId));

    expect(
      fullColony.farm.nest.usableRooms.all.filter(
        ({ type, nodeId }) => type !== 'midden' && !occupiedNodeIds.has(nodeId),
      ),
    ).toEqual([]);
  });
});

describe('a contained colony', () => {
  it('is not asked again', () => {
    expect(isPortDecisionDue(copyWithPortState('decided_contained'))).toBe(false);
  });

  it('grows by less than one ant a day', () => {
    const colony = copyWithPortState('decided_contained');
    advanceDays(colony, 90);
    const populations = listFarmSamples(colony).map(({ population }) => population);
    const getMean = (values: number[]): number => values.reduce((sum, value) => sum + value) / values.length;
    const dailyGrowth = (getMean(populations.slice(60)) - getMean(populations.slice(30, 60))) / 30;

    expect(dailyGrowth).toBeGreaterThan(0);
    expect(dailyGrowth).toBeLessThan(1);
  });

  it('can still open the port', () => {
    const colony = copyWithPortState('decided_contained');
    applyCommand(colony, { type: 'setPortState', portState: 'open' });

    expect(colony.portState).toBe('open');
  });
});

describe('opening the port', () => {
  it('acceptance check 7: Port decision', () => {
    const colony = copyWithPortState('open');
    advanceDays(colony, 10);

    expect(colony).toMatchObject({ portState: 'open', phase: 'expanding' });
    expect(getPopulation(colony)).toBeGreaterThan(getFarmPopulation(colony.farm));
    expect(describeAnt(colony, 1)).toMatchObject({ caste: 'queen', scene: 'farm' });
  });

  it('sends a worker through it within 10 s, under her own id', () => {
    const colony = copyWithPortState('open');
    const emigrant = colony.farm.workers.find(({ task }) => task === 'walkToPort');
    advanceColony(colony, 100);

    expect(describeAnt(colony, emigrant?.id ?? -1)).toMatchObject({ scene: 'island', sizeMm: emigrant?.sizeMm });
  });

  it('keeps the farm within 4,500', () => {
    const colony = copyWithPortState('open');
    advanceDays(colony, 90);

    expect(Math.max(...listFarmSamples(colony).map(({ population }) => population))).toBeLessThanOrEqual(4500);
  });

  it('cannot be undone', () => {
    const colony = copyWithPortState('open');

    expect(applyCommand(colony, { type: 'setPortState', portState: 'decided_contained' }).isAccepted).toBe(false);
  });
});
