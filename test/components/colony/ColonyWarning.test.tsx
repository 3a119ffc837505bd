import { screen } from '@testing-library/react-native';

import { createTestColony } from '../../../dev/testColonies';
import { ColonyWarning } from '../../../src/components/colony/ColonyWarning';
import { colonyViewStore } from '../../../src/utils/runner/colonyViewStore';
import { getFoodWarning } from '../../../src/utils/simulation/farm/stores';
import { pressControl, renderWithColony } from '../appHarness';

jest.mock('../../../src/utils/simulation/farm/stores', () => ({
  ...jest.requireActual('../../../src/utils/simulation/farm/stores'),
  getFoodWarning: jest.fn(),
}));

describe('ColonyWarning', () => {
  it.each([
    ['black_garden', 'sugar', 'The workers are running out of sugar.'],
    ['black_garden', 'protein', 'The larvae are running out of insects.'],
    ['harvester', 'sugar', 'Food is running out. The colony needs mixed seeds.'],
  ] as const)(
    'names the food that a %s colony needs when it lacks %s',
    async (speciesId, nutrient, expectedMessage) => {
      jest.mocked(getFoodWarning).mockReturnValue(nutrient);
      await renderWithColony(<ColonyWarning />, createTestColony({ speciesId }));
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    },
  );

  it('leads from a habitat warning to the Habitat sheet', async () => {
    jest.mocked(getFoodWarning).mockReturnValue(null);
    const colony = createTestColony();
    colony.farm.habitat.moisturePct = 10;
    await renderWithColony(<ColonyWarning />, colony);
    await pressControl('Adjust');
    expect(colonyViewStore.getState().panelId).toBe('habitat');
  });
});
