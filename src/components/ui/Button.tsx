import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import type { TextColor } from '../../types/theme';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  /** Limits the label's growth where the button has a fixed area. */
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, TextColor> = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'danger',
  plain: 'accent',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  maxFontScale = MAX_FONT_SCALE,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Container
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={style}
      $isCompact={isCompact}
      $isOutlined={variant === 'secondary' || variant === 'danger'}
    >
      {variant === 'primary' && <GradientFill gradient="accent" radius={theme.radii.button} />}
      <Row gap="small" justify="center">
        {isBusy && <ActivityIndicator color={theme.colors[color]} />}
        {!isBusy && icon && <Icon name={icon} size={isCompact ? 18 : 21} color={color} />}
        <AppText
          variant={isCompact ? 'captionStrong' : 'bodyStrong'}
          color={color}
          align="center"
          maxFontSizeMultiplier={maxFontScale}
        >
          {label}
        </AppText>
      </Row>
    </Container>
  );
}

const Container = styled(Touchable)<{ $isCompact: boolean; $isOutlined: boolean }>`
  min-height: ${({ theme, $isCompact }) => ($isCompact ? theme.sizes.control : theme.sizes.button)}px;
  min-width: ${({ theme }) => theme.sizes.control}px;
  padding: ${({ theme }) => `${theme.spacing.small}px ${theme.spacing.large}px`};
  justify-content: center;
  border-radius: ${({ theme }) => theme.radii.button}px;
  border-width: ${({ $isOutlined }) => ($isOutlined ? 1 : 0)}px;
  border-color: ${({ theme }) => theme.colors.highlight};
  background-color: ${({ theme, $isOutlined }) => ($isOutlined ? theme.colors.inset : 'transparent')};
`;
