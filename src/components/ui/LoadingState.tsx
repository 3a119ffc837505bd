import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { AppText } from './AppText';
import { Column } from './Stack';

interface LoadingStateProps {
  message: string;
}

export function LoadingState({ message }: LoadingStateProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Container align="center" justify="center" accessible aria-busy aria-label={message}>
      <ActivityIndicator size="large" color={colors.accent} />
      <AppText color="mutedText" align="center">
        {message}
      </AppText>
    </Container>
  );
}

const Container = styled(Column)`
  flex-grow: 1;
  padding: ${({ theme }) => theme.spacing.extraLarge}px;
`;
