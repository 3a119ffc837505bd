import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText, COMPACT_MAX_FONT_SCALE } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export interface BarButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Short text that takes the icon's position. */
  figure?: string;
  /** Defined for a button that opens a panel. */
  isExpanded?: boolean;
  isAccented?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  accessibilityHint?: string;
}

const ICON_SIZE = 24;

export function BarButton({
  label,
  onPress,
  icon,
  figure,
  isExpanded,
  isAccented,
  isDisabled,
  accessibilityLabel = label,
  accessibilityHint,
}: BarButtonProps): ReactElement {
  const color = isExpanded || isAccented ? 'accent' : 'text';
  return (
    <Container
      aria-label={accessibilityLabel}
      aria-expanded={isExpanded}
      accessibilityHint={accessibilityHint}
      disabled={isDisabled}
      onPress={onPress}
    >
      {icon && <Icon name={icon} size={ICON_SIZE} color={color} />}
      {figure !== undefined && (
        <AppText
          variant="bodyStrong"
          color={color}
          allowFontScaling={false}
          style={{ fontSize: 18, lineHeight: ICON_SIZE }}
        >
          {figure}
        </AppText>
      )}
      <AppText
        variant="micro"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-grow: 1;
  flex-shrink: 1;
  min-width: 46px;
  min-height: ${({ theme }) => theme.sizes.control}px;
  align-items: center;
  justify-content: center;
  gap: 3px;
`;
