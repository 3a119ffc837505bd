import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';

import { Touchable } from './Touchable';

interface ToggleProps {
  /** The accessible name. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;
const TRANSITION_MS = 140;

export function Toggle({ label, isOn, onChange, isDisabled }: ToggleProps): ReactElement {
  const { colors, shadows } = useTheme();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: TRANSITION_MS }) }],
  }));
  const thumbStyle = {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.thumb,
    boxShadow: shadows.thumb,
  };
  return (
    <Target role="switch" aria-label={label} aria-checked={isOn} disabled={isDisabled} onPress={() => onChange(!isOn)}>
      <Track $isOn={isOn}>
        <Animated.View style={[thumbStyle, positionStyle]} />
      </Track>
    </Target>
  );
}

const Target = styled(Touchable)`
  min-height: ${({ theme }) => theme.sizes.control}px;
  justify-content: center;
`;

const Track = styled.View<{ $isOn: boolean }>`
  width: ${THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING}px;
  padding: ${TRACK_PADDING}px;
  border-radius: ${THUMB_SIZE}px;
  background-color: ${({ theme, $isOn }) => ($isOn ? theme.colors.accent : theme.colors.track)};
`;
