import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import type { PortState } from '../../types/colony';
import type { ColonySummary } from '../../types/saveStore';
import { formatCount } from '../../utils/format/formatCount';
import { formatSeasonAndDate } from '../../utils/format/formatDate';
import { getSpecies } from '../../utils/simulation/species/speciesCatalog';
import { getDay } from '../../utils/simulation/time/calendar';
import { getPopulationUnit } from '../colony/populationUnit';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { ColonyThumbnail, THUMBNAIL_HEIGHT } from './ColonyThumbnail';

interface ColonyCardProps {
  summary: ColonySummary;
  isBusy: boolean;
  onOpen: () => void;
  onShowMenu: () => void;
}

const PORT_CHIPS: Record<PortState, { label: string; icon: IconName }> = {
  closed: { label: 'Port closed', icon: 'lock-outline' },
  decided_contained: { label: 'Contained', icon: 'lock-check-outline' },
  open: { label: 'Port open', icon: 'map-outline' },
};

export function ColonyCard({ summary, isBusy, onOpen, onShowMenu }: ColonyCardProps): ReactElement {
  const { colors } = useTheme();
  const { name, population, portState } = summary;
  const subtitle = `${getSpecies(summary.speciesId).commonName} · ${formatSeasonAndDate(getDay(summary.tick))}`;
  const populationLabel = `${formatCount(population)} ${getPopulationUnit(population)}`;
  return (
    <Card padding="none" gap="none">
      <Touchable
        aria-label={`Open ${name}`}
        aria-busy={isBusy}
        accessibilityHint={`${subtitle}. ${populationLabel}. ${PORT_CHIPS[portState].label}.`}
        onPress={onOpen}
        onLongPress={onShowMenu}
      >
        <ColonyThumbnail summary={summary} />
        <Details gap="small">
          <Column gap="none">
            <Name variant="heading" numberOfLines={2}>
              {name}
            </Name>
            <AppText variant="caption" color="mutedText">
              {subtitle}
            </AppText>
          </Column>
          <Row gap="small" wrap>
            <Chip label={populationLabel} color="accent" />
            <Chip {...PORT_CHIPS[portState]} />
          </Row>
        </Details>
      </Touchable>
      <MenuAnchor>
        {isBusy ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <IconButton icon="dots-horizontal" label={`Options for ${name}`} variant="plain" onPress={onShowMenu} />
        )}
      </MenuAnchor>
    </Card>
  );
}

const Details = styled(Column)`
  padding: 12px 14px 14px;
`;

const Name = styled(AppText)`
  margin-right: ${({ theme }) => theme.sizes.control}px;
  font-size: 19px;
  line-height: 24px;
`;

const MenuAnchor = styled.View`
  position: absolute;
  top: ${THUMBNAIL_HEIGHT + 2}px;
  right: ${({ theme }) => theme.spacing.tiny}px;
  width: ${({ theme }) => theme.sizes.control}px;
  height: ${({ theme }) => theme.sizes.control}px;
  justify-content: center;
`;
