import { screen } from '@testing-library/react-native';

import { createTestColony } from '../../../dev/testColonies';
import { FeedSheet } from '../../../src/components/feed/FeedSheet';
import { colonyViewStore } from '../../../src/utils/runner/colonyViewStore';
import { MAX_UNEATEN_FOOD_COUNT } from '../../../src/utils/simulation/farm/foodItems';
import { pressControl, renderWithColony } from '../appHarness';

const SHEET = <FeedSheet onClose={jest.fn()} />;

describe('FeedSheet', () => {
  it('offers no Follow before food is placed', async () => {
    await renderWithColony(SHEET);
    expect(screen.queryByRole('button', { name: 'Follow' })).toBeNull();
  });

  it('follows the food that was placed', async () => {
    const { colony } = await renderWithColony(SHEET);
    await pressControl('Cricket');
    await pressControl('Follow');
    const { followedFoodItemId } = colonyViewStore.getState();
    expect(colony.farm.foodItems.find((item) => item.id === followedFoodItemId)?.type).toBe('cricket');
  });

  it('explains why food beyond the limit is refused', async () => {
    const { runner } = await renderWithColony(SHEET);
    for (let count = 0; count <= MAX_UNEATEN_FOOD_COUNT; count++) await pressControl('Fly');
    const { message } = runner.dispatch({ type: 'addFood', foodType: 'fly' });
    expect(screen.getByText(message!)).toBeOnTheScreen();
  });

  it('offers oat flakes to leafcutters', async () => {
    await renderWithColony(SHEET, createTestColony({ speciesId: 'leafcutter' }));
    expect(screen.getByText('Oat flakes')).toBeOnTheScreen();
  });

  it('turns the auto-feeder off', async () => {
    const { colony } = await renderWithColony(SHEET);
    await pressControl('Auto-feeder', 'switch');
    expect(colony.farm.nutrition.isAutoFeederOn).toBe(false);
  });
});
