import type { ReactElement } from 'react';

import type { SpeciesId } from '../../types/species';
import { getSpecies } from '../../utils/simulation/species/speciesCatalog';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Stack';

interface SpeciesSummaryProps {
  speciesId: SpeciesId;
}

export function SpeciesSummary({ speciesId }: SpeciesSummaryProps): ReactElement {
  const species = getSpecies(speciesId);
  return (
    <Card variant="inset" gap="tiny" aria-live="polite">
      <Row gap="tiny" justify="space-between" wrap style={{ minHeight: 28 }}>
        <AppText variant="heading">
          {species.commonName}{' '}
          <AppText variant="scientific" color="mutedText">
            {species.scientificName}
          </AppText>
        </AppText>
        {species.isFoundingExperimental && <Chip label="Experimental" icon="flask-outline" color="accent" />}
      </Row>
      <AppText variant="caption" color="mutedText">
        {species.nestDescription}
      </AppText>
    </Card>
  );
}
