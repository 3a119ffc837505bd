import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { DEEP_SEA_COLOR } from '../../utils/rendering/island/mapColors';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

/** Covers the map with open sea while its terrain and plants are prepared. */
export function IslandGenerating(): ReactElement {
  const { colors } = useTheme();
  return (
    <Sea>
      <Message
        accessible
        aria-busy
        role="progressbar"
        aria-label="Charting the island"
        padding="extraLarge"
        gap="small"
      >
        <Icon name="compass-rose" size={44} color="accent" />
        <AppText variant="heading" align="center">
          Charting the island
        </AppText>
        <AppText variant="caption" color="mutedText" align="center">
          Tracing its shores, woods and trails.
        </AppText>
        <ActivityIndicator color={colors.accent} aria-hidden />
      </Message>
    </Sea>
  );
}

const Sea = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  padding: ${({ theme }) => theme.spacing.extraLarge}px;
  background-color: ${DEEP_SEA_COLOR};
`;

const Message = styled(Card)`
  align-items: center;
`;
