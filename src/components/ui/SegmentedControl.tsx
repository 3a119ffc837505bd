import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Announces the segments as tabs instead of radio buttons. */
  isTabList?: boolean;
}

/** Segments wrap onto further lines when enlarged text does not fit on one. */
export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
  isTabList = false,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <Track role={isTabList ? 'tablist' : 'radiogroup'} aria-label={label}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'onAccent' : 'mutedText';
        return (
          <Target
            key={segment.value}
            role={isTabList ? 'tab' : 'radio'}
            aria-label={segment.accessibilityLabel ?? segment.label}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            disabled={segment.isDisabled}
            onPress={() => onChange(segment.value)}
          >
            <Pill $isSelected={isSelected}>
              {segment.icon && <Icon name={segment.icon} size={17} color={color} />}
              <AppText variant="captionMedium" color={color} align="center">
                {segment.label}
              </AppText>
            </Pill>
          </Target>
        );
      })}
    </Track>
  );
}

const PILL_MARGIN = 3;

const Track = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  border-radius: ${({ theme }) => theme.radii.control}px;
  background-color: ${({ theme }) => theme.colors.inset};
`;

const Target = styled(Touchable)`
  flex-grow: 1;
  min-height: ${({ theme }) => theme.sizes.control}px;
  min-width: ${({ theme }) => theme.sizes.control}px;
  padding: ${PILL_MARGIN}px;
`;

const Pill = styled.View<{ $isSelected: boolean }>`
  flex-grow: 1;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  padding: ${({ theme }) => theme.spacing.tiny}px;
  border-radius: ${({ theme }) => theme.radii.control - PILL_MARGIN}px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.accent : 'transparent')};
`;
