import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  isDisabled?: boolean;
}

/** One option of a row of filters. */
export function ChoiceChip({ label, isSelected, onPress, icon, isDisabled }: ChoiceChipProps): ReactElement {
  const color = isSelected ? 'accent' : 'mutedText';
  return (
    <Target role="radio" aria-label={label} aria-checked={isSelected} disabled={isDisabled} onPress={onPress}>
      <Pill $isSelected={isSelected}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="captionMedium" color={color}>
          {label}
        </AppText>
      </Pill>
    </Target>
  );
}

const Target = styled(Touchable)`
  min-height: ${({ theme }) => theme.sizes.control}px;
  min-width: ${({ theme }) => theme.sizes.control}px;
  padding: 2px 0;
  justify-content: center;
`;

const Pill = styled.View<{ $isSelected: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  padding: 7px 12px;
  border-radius: ${({ theme }) => theme.radii.chip}px;
  border-width: 1px;
  border-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.accent : 'transparent')};
  background-color: ${({ theme }) => theme.colors.inset};
`;
