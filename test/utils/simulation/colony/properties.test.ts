import fc from 'fast-check';

import { growColony, listFarmSamples, releaseColony, reloadColony } from '../../../../dev/testColonies';
import type { Colony } from '../../../../src/types/colony';
import type { Command } from '../../../../src/types/command';
import { advanceColony } from '../../../../src/utils/simulation/colony/advanceColony';
import { applyCommand } from '../../../../src/utils/simulation/colony/applyCommand';
import { createColonySnapshot } from '../../../../src/utils/simulation/colony/colonySnapshot';
import { SPECIES_IDS } from '../../../../src/utils/simulation/species/speciesCatalog';

interface Step {
  command: Command;
  tickCount: number;
}

const ROUTE_INDEX = 17;
const PARAMETERS = { seed: 20260401, numRuns: 12 };
const grownColonies = [growColony('fire', 60), growColony('leafcutter', 40)];

const commandArbitrary: fc.Arbitrary<Command> = fc.oneof(
  fc.record({
    type: fc.constant('setLight' as const),
    mode: fc.constantFrom('bright' as const, 'soft' as const, 'off' as const),
    color: fc.constantFrom('#102030', 'blue'),
    brightness: fc.double({ min: 0, max: 3 }),
  }),
  fc.record({ type: fc.constantFrom('setMisterAuto' as const, 'setAutoFeeder' as const), enabled: fc.boolean() }),
  fc.record({ type: fc.constant('mistFarm' as const) }),
  fc.record({
    type: fc.constant('setHeatMat' as const),
    enabled: fc.boolean(),
    targetC: fc.integer({ min: 13, max: 37 }),
  }),
  fc.record({
    type: fc.constant('addFood' as const),
    foodType: fc.constantFrom('seeds' as const, 'sugar' as const, 'fly' as const, 'cricket' as const),
  }),
  fc.record({
    type: fc.constant('setPortState' as const),
    portState: fc.constantFrom('open' as const, 'decided_contained' as const),
  }),
);
const stepsArbitrary = fc.array(fc.record({ command: commandArbitrary, tickCount: fc.integer({ min: 0, max: 700 }) }), {
  minLength: 6,
  maxLength: 14,
});
/** Generates functions that each return a new copy of one new or grown colony. */
const colonyFactoryArbitrary: fc.Arbitrary<() => Colony> = fc.oneof(
  fc.tuple(fc.constantFrom(...SPECIES_IDS), fc.bigInt({ min: -(2n ** 63n), max: 2n ** 63n - 1n })).map(
    ([speciesId, seed]) =>
      () =>
        releaseColony(speciesId, String(seed)),
  ),
  fc.constantFrom(...grownColonies.map((colony) => () => reloadColony(colony))),
);

function runSteps(colony: Colony, steps: readonly Step[]): Colony {
  for (const { command, tickCount } of steps) {
    applyCommand(colony, command);
    advanceColony(colony, tickCount);
  }
  return colony;
}

/** Ants on the same route may or may not share one entry of the route table, so each row gets its own copy. */
function serializeState(colony: Colony): string {
  const { ants, state, ...snapshot } = createColonySnapshot(colony);
  const rows = ants.map((row) =>
    row.map((value, index) => (index === ROUTE_INDEX ? state.routes[Number(value)] : value)),
  );
  return JSON.stringify({ ...snapshot, rows, state: { ...state, routes: null } });
}

function listNumbers(value: unknown): number[] {
  if (typeof value === 'number') return [value];
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(listNumbers) : [];
}

function checkAfterAnyCommands(check: (colony: Colony) => void): void {
  fc.assert(
    fc.property(colonyFactoryArbitrary, stepsArbitrary, (createColony, steps) =>
      check(runSteps(createColony(), steps)),
    ),
    PARAMETERS,
  );
}

describe('any sequence of commands', () => {
  it('accounts for every change of population', () => {
    checkAfterAnyCommands((colony) => {
      const samples = listFarmSamples(colony);
      const changes = samples.slice(1).map((sample, index) => sample.population - samples[index].population);

      expect(changes).toEqual(
        samples.slice(1).map(({ eggsLaid, deaths, broodDeaths }) => eggsLaid - deaths - broodDeaths),
      );
    });
  });

  it('keeps the running counts equal to those of the individuals', () => {
    checkAfterAnyCommands((colony) => {
      const listCounts = ({ farm }: Colony): unknown[] => [
        farm.roleCounts,
        farm.broodCounts,
        farm.nest.rooms.map((room) => room.broodCounts),
        farm.workers.length,
      ];

      // A reload recounts everything from the rows of the scheduled ants and the brood.
      expect(listCounts(colony)).toEqual(listCounts(reloadColony(colony)));
    });
  });

  it('keeps every value finite, and the stores and records non-negative', () => {
    checkAfterAnyCommands((colony) => {
      const snapshot = createColonySnapshot(colony);
      const amounts = listNumbers([
        snapshot.rooms,
        snapshot.foodItems,
        snapshot.ecology,
        snapshot.state.nutrition,
        colony.records.pendingSamples,
      ]);

      expect(listNumbers(snapshot).filter((value) => !Number.isFinite(value))).toEqual([]);
      expect(amounts.filter((value) => !(value >= 0))).toEqual([]);
    });
  });

  it('has the same outcome with a reload after every step', () => {
    fc.assert(
      fc.property(colonyFactoryArbitrary, stepsArbitrary, (createColony, steps) => {
        const reloaded = steps.reduce((colony, step) => reloadColony(runSteps(colony, [step])), createColony());

        expect(serializeState(reloaded)).toBe(serializeState(runSteps(createColony(), steps)));
      }),
      PARAMETERS,
    );
  });
});
