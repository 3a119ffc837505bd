import type { ComponentType, ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import styled from 'styled-components/native';

import { type DockedCardId, useDockedCard } from '../../hooks/useDockedCard';
import { useLayout } from '../../hooks/useLayout';
import { AntCard } from '../ant/AntCard';
import { NestPanel } from '../island/NestPanel';
import { WeatherPanel } from '../island/WeatherPanel';
import { SpeedPanel } from './SpeedPanel';

const CARDS: Record<DockedCardId, ComponentType> = {
  speed: SpeedPanel,
  weather: WeatherPanel,
  ant: AntCard,
  nest: NestPanel,
};

export function CardDock({ onLayout }: Pick<ViewProps, 'onLayout'>): ReactElement | null {
  const cardId = useDockedCard();
  const isLandscape = useLayout().kind === 'phoneLandscape';
  if (cardId === null) return null;
  const DockedCard = CARDS[cardId];
  return (
    <Scroller bounces={false} onLayout={onLayout} style={isLandscape && { alignSelf: 'flex-end', maxWidth: 340 }}>
      <DockedCard />
    </Scroller>
  );
}

const Scroller = styled.ScrollView`
  flex-grow: 0;
  align-self: center;
  width: 100%;
  max-width: 440px;
  border-radius: ${({ theme }) => theme.radii.panel}px;
`;
