import type { ReactElement } from 'react';
import { Image } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { AppText, COMPACT_MAX_FONT_SCALE } from '../ui/AppText';
import { GradientFill } from '../ui/GradientFill';
import { SelectionRing } from '../ui/SelectionRing';
import { Touchable } from '../ui/Touchable';
import type { FoodOption } from './foodText';

interface FoodTileProps {
  option: FoodOption;
  isHighlighted: boolean;
  onPress: () => void;
}

export function FoodTile({ option, isHighlighted, onPress }: FoodTileProps): ReactElement {
  const { radii } = useTheme();
  return (
    <Touchable
      aria-label={option.name}
      accessibilityHint={`${option.note}. Drops it into the farm.`}
      style={{ flex: 1 }}
      onPress={onPress}
    >
      <Plate>
        <GradientFill gradient="paper" radius={radii.control} hasBorder />
        <Image source={option.image} resizeMode="contain" style={{ width: '100%', height: '100%' }} />
        {isHighlighted && <SelectionRing $radius={radii.control} />}
      </Plate>
      <AppText variant="captionStrong" align="center" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {option.name}
      </AppText>
      <AppText variant="micro" color="mutedText" align="center" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {option.note}
      </AppText>
    </Touchable>
  );
}

const Plate = styled.View`
  height: 80px;
  margin-bottom: 6px;
  padding: ${({ theme }) => theme.spacing.tiny}px;
`;
