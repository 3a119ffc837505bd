import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';

import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'panel' | 'primary' | 'plain';
  /** When defined, the button is a switch that takes the accent fill while it is on. */
  isOn?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'panel',
  isOn,
  isDisabled,
}: IconButtonProps): ReactElement {
  const { radii } = useTheme();
  const isAccented = isOn === true || variant === 'primary';
  const restingColor = variant === 'plain' ? 'mutedText' : 'text';
  return (
    <Container
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={onPress}
    >
      {isAccented && <GradientFill gradient="accent" radius={radii.button} />}
      {!isAccented && variant === 'panel' && <GradientFill gradient="panel" radius={radii.button} hasBorder />}
      <Icon name={icon} color={isAccented ? 'onAccent' : restingColor} />
    </Container>
  );
}

const Container = styled(Touchable)`
  width: ${({ theme }) => theme.sizes.control}px;
  height: ${({ theme }) => theme.sizes.control}px;
  align-items: center;
  justify-content: center;
`;
