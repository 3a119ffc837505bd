import { advanceDays, advanceUntil, growColony, releaseColony, reloadColony } from '../../../../dev/testColonies';
import type { Colony } from '../../../../src/types/colony';
import { advanceColony } from '../../../../src/utils/simulation/colony/advanceColony';
import { applyCommand } from '../../../../src/utils/simulation/colony/applyCommand';
import { getHabitatWarning } from '../../../../src/utils/simulation/farm/habitat';

const youngColony = growColony('fire', 30);

function holdMoisture(colony: Colony, moisturePct: number, dayCount: number): void {
  applyCommand(colony, { type: 'setMisterAuto', enabled: false });
  for (let tick = 0; tick < dayCount * 107; tick++) {
    colony.farm.habitat.moisturePct = moisturePct;
    advanceColony(colony, 1);
  }
}

describe('brood harm', () => {
  it('acceptance check 5: Brood loss from dryness', () => {
    const colony = reloadColony(youngColony);
    holdMoisture(colony, 10, 5);

    expect(colony.farm.brood.length).toBeLessThan(youngColony.farm.brood.length);
    expect(colony.farm.workers).toHaveLength(youngColony.farm.workers.length);
  });

  it('takes its first 10% at the end of day 4', () => {
    const colony = reloadColony(youngColony);
    const initialCount = colony.farm.brood.length;
    holdMoisture(colony, 10, 3);
    const countAfterDay3 = colony.farm.brood.length;
    holdMoisture(colony, 10, 1);

    expect([countAfterDay3, colony.farm.brood.length]).toEqual([
      initialCount,
      initialCount - Math.floor(initialCount / 10),
    ]);
  });

  it('carries fractions over, so that a brood of fewer than 10 is affected', () => {
    const colony = releaseColony('fire');
    advanceUntil(colony, () => colony.farm.brood.length === 4);
    holdMoisture(colony, 10, 6);

    expect(colony.farm.brood).toHaveLength(3);
  });

  it('starts counting again after a return to the normal range', () => {
    const colony = reloadColony(youngColony);
    holdMoisture(colony, 10, 3);
    holdMoisture(colony, 55, 1);
    holdMoisture(colony, 10, 3);

    expect(colony.records.pendingSamples.every(({ broodDeaths }) => broodDeaths === 0)).toBe(true);
  });

  it('follows from misting six times in a row', () => {
    const colony = reloadColony(youngColony);
    for (let count = 0; count < 6; count++) applyCommand(colony, { type: 'mistFarm' });
    advanceDays(colony, 5);

    expect(colony.farm.brood.length).toBeLessThan(youngColony.farm.brood.length);
  });

  it('follows from a mat at 33 °C, and is reported with its cause', () => {
    const colony = reloadColony(youngColony);
    applyCommand(colony, { type: 'setHeatMat', enabled: true, targetC: 33 });
    advanceDays(colony, 4);

    expect(colony.records.pendingNotes.map(({ text }) => text)).toContainEqual(
      expect.stringMatching(/^\d+ of the brood died today, after 4 days of the mat at 33 °C/),
    );
  });
});

describe('climate', () => {
  it('is held between 50 and 60% moisture by the auto mister', () => {
    const readings = youngColony.records.pendingSamples.flatMap(({ moisturePct }) => moisturePct ?? []);

    expect(Math.min(...readings)).toBeGreaterThanOrEqual(50);
    expect(Math.max(...readings)).toBeLessThanOrEqual(60);
  });

  it.each([15, 32])('dries from 55 to 20% in 3 to 6 weeks at %i °C', (targetC) => {
    const colony = releaseColony('fire');
    applyCommand(colony, { type: 'setMisterAuto', enabled: false });
    applyCommand(colony, { type: 'setHeatMat', enabled: true, targetC });
    const dayCount = advanceUntil(colony, () => colony.farm.habitat.moisturePct <= 20) / 107;

    expect(dayCount).toBeGreaterThanOrEqual(21);
    expect(dayCount).toBeLessThanOrEqual(42);
  });

  it('reaches the mat’s target exactly within a day', () => {
    const colony = releaseColony('fire');
    applyCommand(colony, { type: 'setHeatMat', enabled: true, targetC: 15 });
    advanceDays(colony, 1);

    expect(colony.farm.habitat.temperatureC).toBe(15);
  });

  it('follows the lodge to 22 °C in midsummer with the mat off', () => {
    const colony = releaseColony('fire');
    applyCommand(colony, { type: 'setHeatMat', enabled: false, targetC: 30 });
    advanceDays(colony, 106);

    expect(colony.farm.habitat.temperatureC).toBeCloseTo(22, 1);
  });
});

describe('getHabitatWarning', () => {
  it.each([
    [{ moisturePct: 26 }, null],
    [{ moisturePct: 25 }, 'dry'],
    [{ moisturePct: 79 }, null],
    [{ moisturePct: 80 }, 'wet'],
    [{ heatTargetC: 32 }, null],
    [{ heatTargetC: 33 }, 'hot'],
    [{ heatTargetC: 33, heatMatOn: false }, null],
  ])('given %j returns %s', (readings, expected) => {
    expect(getHabitatWarning({ ...youngColony.farm.habitat, ...readings })).toBe(expected);
  });
});
