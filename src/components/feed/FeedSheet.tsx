import { type ReactElement, useState } from 'react';

import { useColonyRunner } from '../../hooks/useColonyRunner';
import { useColonyValue } from '../../hooks/useColonyValue';
import type { ManualFoodType } from '../../types/command';
import type { Farm } from '../../types/farm';
import { followFood } from '../../utils/runner/colonyViewStore';
import { MAX_UNEATEN_FOOD_COUNT } from '../../utils/simulation/farm/foodItems';
import { Columns } from '../layout/Columns';
import { Sheet } from '../layout/Sheet';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Stack';
import { Toggle } from '../ui/Toggle';
import { describeStores, FOOD_TYPES, getFoodOption } from './foodText';
import { FoodTile } from './FoodTile';

interface FeedSheetProps {
  onClose: () => void;
}

/** Returns the most recently offered food that is still on the surface or on its way to a room. */
function findLatestFood(farm: Farm): { id: number; type: ManualFoodType } | null {
  const item = farm.foodItems.findLast(({ remainingUg, carrierAntIds }) => remainingUg > 0 || carrierAntIds.length > 0);
  return item === undefined || item.type === 'auto' ? null : { id: item.id, type: item.type };
}

export function FeedSheet({ onClose }: FeedSheetProps): ReactElement {
  const runner = useColonyRunner();
  const { species } = runner.colony.farm;
  const stores = useColonyValue((colony) => describeStores(colony.farm));
  const latestFood = useColonyValue((colony) => findLatestFood(colony.farm));
  const isAutoFeederOn = useColonyValue((colony) => colony.farm.nutrition.isAutoFeederOn);
  const [refusalMessage, setRefusalMessage] = useState<string | null>(null);

  function addFood(foodType: ManualFoodType): void {
    const result = runner.dispatch({ type: 'addFood', foodType });
    setRefusalMessage(result.isAccepted ? null : result.message);
  }

  return (
    <Sheet title="Feed" accessory={<Chip {...stores} />} onClose={onClose}>
      <Columns
        container="panel"
        first={
          <Row gap="small" align="flex-start" style={{ paddingTop: 4 }}>
            {FOOD_TYPES.map((foodType) => (
              <FoodTile
                key={foodType}
                option={getFoodOption(species, foodType)}
                isHighlighted={foodType === latestFood?.type}
                onPress={() => addFood(foodType)}
              />
            ))}
          </Row>
        }
        second={
          <>
            {refusalMessage !== null && <Notice tone="warning" message={refusalMessage} />}
            <Card variant="inset" padding="small" style={{ paddingLeft: 14 }}>
              <Row justify="space-between" style={{ minHeight: 44 }}>
                {latestFood === null ? (
                  <AppText variant="caption" color="mutedText">
                    Tap a food to drop it in. Up to {MAX_UNEATEN_FOOD_COUNT} can lie uneaten at once.
                  </AppText>
                ) : (
                  <>
                    <AppText aria-live="polite">{getFoodOption(species, latestFood.type).placedMessage}</AppText>
                    <Button label="Follow" icon="video-outline" isCompact onPress={() => followFood(latestFood.id)} />
                  </>
                )}
              </Row>
            </Card>
            <ListRow
              icon="timer-sand"
              title="Auto-feeder"
              subtitle={species.diet.feederDescription}
              trailing={
                <Toggle
                  label="Auto-feeder"
                  isOn={isAutoFeederOn}
                  onChange={(enabled) => runner.dispatch({ type: 'setAutoFeeder', enabled })}
                />
              }
            />
          </>
        }
      />
    </Sheet>
  );
}
