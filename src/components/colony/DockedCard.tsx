import type { ComponentType, ReactElement } from 'react';

import { type DockedCardId, useDockedCard } from '../../hooks/useDockedCard';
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

export function DockedCard(): ReactElement | null {
  const cardId = useDockedCard();
  if (cardId === null) return null;
  const CardComponent = CARDS[cardId];
  return <CardComponent />;
}
