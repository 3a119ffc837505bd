import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';

import type { TextColor } from '../../types/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** The color of the title and the icon. */
  color?: TextColor;
  /** Content at the end of the row. A row with onPress must not contain another control. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** A radio row shows a trailing check mark while isChecked; a checkbox row shows a leading box. */
  role?: 'button' | 'radio' | 'checkbox';
  isChecked?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  color,
  trailing,
  onPress,
  role = 'button',
  isChecked,
  isDisabled,
}: ListRowProps): ReactElement {
  const content = (
    <Content>
      {role === 'checkbox' && (
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isChecked ? 'accent' : 'mutedText'}
        />
      )}
      {icon && <Icon name={icon} color={color ?? 'mutedText'} />}
      <Column gap="none" fill>
        <AppText variant="bodyMedium" color={isDisabled ? 'mutedText' : color}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="mutedText">
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing}
      {role === 'radio' && isChecked && <Icon name="check" color="accent" />}
    </Content>
  );
  if (!onPress) return content;
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      isDimmedWhenDisabled={false}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}

const Content = styled(Row)`
  min-height: ${({ theme }) => theme.sizes.control}px;
`;
