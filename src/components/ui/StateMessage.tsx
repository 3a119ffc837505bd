import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';

import { useLayout } from '../../hooks/useLayout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

interface StateMessageProps {
  title: string;
  message?: string;
  icon?: IconName;
  illustration?: ReactNode;
  /** Buttons below the message. */
  children?: ReactNode;
}

const MAX_TEXT_WIDTH = 284;
const SHORT_MAX_TEXT_WIDTH = 420;

/** The centered content of an empty or failed screen. */
export function StateMessage({ title, message, icon, illustration, children }: StateMessageProps): ReactElement {
  const { isShort } = useLayout();
  return (
    <Container align="center" justify="center" gap={isShort ? 'medium' : 'extraLarge'}>
      {illustration}
      {icon && (
        <IconDisc>
          <Icon name={icon} size={34} color="accent" />
        </IconDisc>
      )}
      <Column gap="small" style={{ maxWidth: isShort ? SHORT_MAX_TEXT_WIDTH : MAX_TEXT_WIDTH }}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="mutedText" align="center">
            {message}
          </AppText>
        )}
      </Column>
      {children}
    </Container>
  );
}

const Container = styled(Column)`
  flex-grow: 1;
  padding: ${({ theme }) => theme.spacing.large}px;
`;

const IconDisc = styled.View`
  padding: 20px;
  border-radius: 40px;
  background-color: ${({ theme }) => theme.colors.inset};
`;
