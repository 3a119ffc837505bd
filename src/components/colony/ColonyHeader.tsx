import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { useColonyValue } from '../../hooks/useColonyValue';
import { useLayout } from '../../hooks/useLayout';
import { formatCount } from '../../utils/format/formatCount';
import { formatSeasonAndDate } from '../../utils/format/formatDate';
import { HEADER_HEIGHT } from '../../utils/layout/colonyRegions';
import { getPopulation } from '../../utils/simulation/colony/colonyStatus';
import { getDay } from '../../utils/simulation/time/calendar';
import { AppText, COMPACT_MAX_FONT_SCALE } from '../ui/AppText';
import { GradientFill } from '../ui/GradientFill';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { getPopulationUnit } from './populationUnit';
import { hasRoomInHeader, ScentToggle } from './ScentToggle';

interface ColonyHeaderProps {
  onBack: () => void;
}

/** Below this width the population's unit would truncate the date. */
const UNIT_MIN_WIDTH = 370;
const SINGLE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE };

export function ColonyHeader({ onBack }: ColonyHeaderProps): ReactElement {
  const navigation = useNavigation();
  const layout = useLayout();
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="small" pointerEvents="box-none">
      <IconButton icon="chevron-left" label="Back" onPress={onBack} />
      <ColonyStatus
        hasUnit={layout.controlsRect.width >= UNIT_MIN_WIDTH * Math.min(fontScale, COMPACT_MAX_FONT_SCALE)}
      />
      {hasRoomInHeader(layout) && <ScentToggle />}
      <IconButton icon="cog-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
    </Row>
  );
}

function ColonyStatus({ hasUnit }: { hasUnit: boolean }): ReactElement {
  const { radii } = useTheme();
  const { name, day, population } = useColonyValue((colony) => ({
    name: colony.name,
    day: getDay(colony.tick),
    population: getPopulation(colony),
  }));
  const date = formatSeasonAndDate(day);
  const unit = getPopulationUnit(population);
  return (
    <Pill accessible role="heading" aria-label={`${name}, ${date}, ${formatCount(population)} ${unit}`}>
      <GradientFill gradient="panel" radius={radii.button} hasBorder />
      <Column gap="none">
        <Row gap="small" justify="space-between">
          <AppText variant="heading" {...SINGLE_LINE}>
            {name}
          </AppText>
          <AppText variant="bodyStrong" color="accent" isTabular {...SINGLE_LINE} style={{ flexShrink: 0 }}>
            {formatCount(population)}
          </AppText>
        </Row>
        <Row gap="small" justify="space-between">
          <AppText variant="micro" color="mutedText" {...SINGLE_LINE} style={{ flexShrink: 0 }}>
            {date}
          </AppText>
          {hasUnit && (
            <AppText variant="micro" color="mutedText" {...SINGLE_LINE}>
              {unit}
            </AppText>
          )}
        </Row>
      </Column>
    </Pill>
  );
}

const Pill = styled.View`
  flex: 1;
  height: ${HEADER_HEIGHT}px;
  justify-content: center;
  padding: 0 ${({ theme }) => theme.spacing.large}px;
`;
