import {
  advanceDays,
  advanceUntil,
  growColony,
  listFarmSamples,
  releaseColony,
  reloadColony,
} from '../../../../dev/testColonies';
import type { Colony } from '../../../../src/types/colony';
import type { ManualFoodType } from '../../../../src/types/command';
import { describeAnt, findFoodCarrier, locateAnt } from '../../../../src/utils/simulation/colony/antQueries';
import { applyCommand } from '../../../../src/utils/simulation/colony/applyCommand';
import { countUneatenFood } from '../../../../src/utils/simulation/farm/foodItems';
import { getStoreLevels } from '../../../../src/utils/simulation/farm/stores';

const harvesterColony = growColony('harvester', 40);

function offerFood(colony: Colony, foodType: ManualFoodType): number {
  const result = applyCommand(colony, { type: 'addFood', foodType });
  if (!result.isAccepted || result.foodItemId === undefined) throw new Error(`addFood was rejected: ${result.message}`);
  return result.foodItemId;
}

/** Waits for the food's first carrier, follows her until she puts it down, and returns her id. */
function followFoodHome(colony: Colony, foodItemId: number): number {
  advanceUntil(colony, () => findFoodCarrier(colony, foodItemId) !== null, 1200);
  const carrierId = findFoodCarrier(colony, foodItemId) ?? -1;
  advanceUntil(colony, () => describeAnt(colony, carrierId)?.load === null, 600);
  return carrierId;
}

function findRoomTypeAt(colony: Colony, antId: number): string | undefined {
  const { x, y } = locateAnt(colony, antId, colony.tick) ?? { x: NaN, y: NaN };
  return colony.farm.nest.rooms.find(
    (room) => Math.abs(x - room.x) < room.widthMm / 2 && y <= room.floorY + 1 && y > room.floorY - room.heightMm * 1.3,
  )?.type;
}

function listNoteTexts(colony: Colony): string[] {
  return colony.records.pendingNotes.map(({ text }) => text);
}

describe('offered food', () => {
  it('acceptance check 6: Manual feeding', () => {
    const colony = reloadColony(harvesterColony);
    const carrierId = followFoodHome(colony, offerFood(colony, 'cricket'));

    expect(findRoomTypeAt(colony, carrierId)).toBe('food');
    expect(listNoteTexts(colony)).toContain('Offered a cricket (0.45 g).');
  });

  it('is fetched by the queen until there are workers', () => {
    const colony = releaseColony('black_garden');
    const carrierId = followFoodHome(colony, offerFood(colony, 'cricket'));

    expect([describeAnt(colony, carrierId)?.caste, findRoomTypeAt(colony, carrierId)]).toEqual(['queen', 'food']);
  });

  it('reaches the stores in full', () => {
    const colony = releaseColony('black_garden');
    offerFood(colony, 'sugar');
    advanceUntil(colony, () => colony.farm.foodItems.length === 1);

    expect(getStoreLevels(colony.farm).sugarG).toBe(0.5);
  });

  it('goes to the midden when it does not suit the species', () => {
    const colony = reloadColony(harvesterColony);
    advanceUntil(colony, () => colony.farm.nest.usableRooms.midden.length > 0);
    const [midden] = colony.farm.nest.usableRooms.midden;
    const initialCount = midden.refuseCount;
    offerFood(colony, 'sugar');
    advanceDays(colony, 40);

    expect(midden.refuseCount - initialCount).toBeGreaterThanOrEqual(7);
    expect(getStoreLevels(colony.farm).sugarG).toBeLessThan(0.2);
  });

  it('gets a note that says why it is unsuitable', () => {
    const colony = releaseColony('leafcutter');
    followFoodHome(colony, offerFood(colony, 'fly'));

    expect(listNoteTexts(colony)).toContainEqual(expect.stringContaining('Leafcutters eat only their fungus'));
  });

  it('is refused beyond four uneaten portions', () => {
    const colony = releaseColony('fire');
    for (let count = 0; count < 4; count++) offerFood(colony, 'fly');

    expect(applyCommand(colony, { type: 'addFood', foodType: 'fly' })).toEqual({
      isAccepted: false,
      message: expect.stringContaining('4 uneaten portions'),
    });
    expect(countUneatenFood(colony.farm)).toBe(4);
  });
});

describe('a colony without food', () => {
  const starved = reloadColony(harvesterColony);
  applyCommand(starved, { type: 'setAutoFeeder', enabled: false });
  advanceUntil(starved, () => starved.farm.workers.length === 0 && starved.farm.brood.length === 0);
  const samples = listFarmSamples(starved);
  const firstLarvaDeathDay = samples.find(({ broodDeaths }) => broodDeaths > 0)?.day ?? NaN;
  const firstWorkerDeathDay = samples.find(({ deathsStarvation }) => deathsStarvation > 0)?.day ?? NaN;

  it('stops laying, then loses larvae, then workers', () => {
    const lastLayingDay = samples.findLast(({ eggsLaid }) => eggsLaid > 0)?.day;

    expect(lastLayingDay).toBeLessThan(firstLarvaDeathDay);
    expect(firstLarvaDeathDay).toBeLessThan(firstWorkerDeathDay);
  });

  it('loses its workers over weeks', () => {
    expect(samples[samples.length - 1].day - firstWorkerDeathDay).toBeGreaterThan(14);
  });

  it('is warned of the missing food before the first death', () => {
    const warning = starved.records.pendingNotes.find(({ text }) =>
      /days? of (sugar|protein)\. Without more/.test(text),
    );

    expect(warning?.tick).toBeLessThan((firstLarvaDeathDay - 1) * 107);
  });

  it.each([
    { type: 'setAutoFeeder', enabled: true },
    { type: 'addFood', foodType: 'seeds' },
  ] as const)('raises workers again after %j', (command) => {
    const colony = reloadColony(starved);
    applyCommand(colony, command);
    advanceDays(colony, 70);

    expect(colony.farm.workers.length).toBeGreaterThan(0);
  });
});
