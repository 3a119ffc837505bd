import type { ReactElement } from 'react';

import { useColonyValue } from '../../hooks/useColonyValue';
import { useColonyView } from '../../hooks/useColonyView';
import type { Colony } from '../../types/colony';
import type { Biome } from '../../types/terrain';
import { formatCount, formatQuantity } from '../../utils/format/formatCount';
import { formatDate } from '../../utils/format/formatDate';
import { showScene } from '../../utils/runner/colonyViewStore';
import {
  findNest,
  getNestBroodCount,
  getNestPopulation,
  getNestWorkerCount,
} from '../../utils/simulation/island/nests';
import { BIOME_NAMES } from '../../utils/simulation/island/terrain/terrainGrid';
import { isDormantSeason } from '../../utils/simulation/island/weather';
import { getSpecies } from '../../utils/simulation/species/speciesCatalog';
import { getDay } from '../../utils/simulation/time/calendar';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';

const BIOME_ICONS: Record<Biome, IconName> = {
  woodland: 'forest',
  meadow: 'flower',
  heath: 'terrain',
  dunes: 'beach',
  wetland: 'waves',
};

interface NestSummary {
  isRival: boolean;
  speciesName: string;
  biome: Biome;
  foundedDay: number;
  population: number;
  workerCount: number;
  broodCount: number;
  isDormant: boolean;
  isCutOff: boolean;
}

function summarizeNest({ island, tick }: Colony, nestId: number | null): NestSummary | null {
  const nest = island && findNest(island, nestId);
  if (!nest) return null;
  return {
    isRival: nest.kind === 'rival',
    speciesName: getSpecies(nest.speciesId).commonName,
    biome: nest.biome,
    foundedDay: getDay(nest.foundedTick),
    population: getNestPopulation(nest),
    workerCount: getNestWorkerCount(nest),
    broodCount: getNestBroodCount(nest),
    isDormant: isDormantSeason(tick),
    isCutOff: nest.kind === 'outdoor' && !nest.isSupplied,
  };
}

/** Describes the nest whose inside is showing. */
export function NestPanel(): ReactElement {
  const nestId = useColonyView((view) => view.nestId);
  const nest = useColonyValue((colony) => summarizeNest(colony, nestId));
  return (
    <Card gap="small">
      <Row gap="small" align="flex-start">
        <Column gap="none" fill>
          <AppText role="heading" variant="heading">
            {nest ? `${nest.isRival ? 'Rival nest' : 'Your nest'} · ${nest.speciesName}` : 'This nest is lost'}
          </AppText>
          <AppText variant="caption" color="mutedText">
            {nest ? `Founded ${formatDate(nest.foundedDay)}` : 'No ants live here any more.'}
          </AppText>
        </Column>
        <IconButton icon="map-outline" label="Back to the map" onPress={() => showScene('island')} />
      </Row>
      {nest && <NestFigures nest={nest} />}
    </Card>
  );
}

function NestFigures({ nest }: { nest: NestSummary }): ReactElement {
  return (
    <>
      <Row gap="small" align="baseline" wrap>
        <AppText variant="title" color={nest.isRival ? 'danger' : 'accent'} isTabular>
          {formatCount(nest.population)}
        </AppText>
        <AppText variant="caption" color="mutedText">
          ants and brood
        </AppText>
      </Row>
      <Row gap="small" wrap>
        <Chip label={formatQuantity(nest.workerCount, 'worker')} />
        <Chip label={`${formatCount(nest.broodCount)} brood`} />
        <Chip icon={BIOME_ICONS[nest.biome]} label={BIOME_NAMES[nest.biome]} />
        {nest.isDormant && <Chip icon="snowflake" iconColor="info" label="Dormant until spring" />}
        {nest.isCutOff && !nest.isDormant && (
          <Chip icon="link-variant-off" iconColor="danger" label="Cut off from the farm" />
        )}
      </Row>
    </>
  );
}
