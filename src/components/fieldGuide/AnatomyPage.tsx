import { type ReactElement, useMemo, useState } from 'react';

import { useLayout } from '../../hooks/useLayout';
import type { AntPartName } from '../../types/antModel';
import type { SpeciesId } from '../../types/species';
import { createSpecimen } from '../../utils/rendering/ant/specimen';
import { getSpecies, SPECIES_IDS } from '../../utils/simulation/species/speciesCatalog';
import { PartCaption } from '../ant/PartCaption';
import { SpecimenFigure } from '../ant/SpecimenFigure';
import { Columns } from '../layout/Columns';
import { Card } from '../ui/Card';
import { ChoiceChip } from '../ui/ChoiceChip';
import { Column, Row } from '../ui/Stack';

const MAX_FIGURE_SIZE = 440;
/** The screen's and the page's margins. */
const FIGURE_MARGINS = 64;
/** The screen's and the page's headers in a short window. */
const HEADERS_HEIGHT = 130;

export function AnatomyPage({ initialSpeciesId }: { initialSpeciesId: SpeciesId }): ReactElement {
  const { contentRect, columnCount } = useLayout();
  const [speciesId, setSpeciesId] = useState(initialSpeciesId);
  const [partName, setPartName] = useState<AntPartName | null>(null);
  const size = Math.min(
    MAX_FIGURE_SIZE,
    (contentRect.width - FIGURE_MARGINS) / columnCount,
    contentRect.height - HEADERS_HEIGHT,
  );
  const specimen = useMemo(() => createSpecimen(speciesId, 'major', size), [speciesId, size]);
  const figure = (
    <Column align="center">
      <SpecimenFigure
        specimen={specimen}
        label={`${getSpecies(speciesId).commonName} worker, magnified`}
        selectedPartName={partName}
        onSelectPart={setPartName}
      />
    </Column>
  );
  const controls = (
    <>
      <Card variant="inset" padding="tiny">
        <PartCaption speciesId={speciesId} partName={partName} onSelectPart={setPartName} />
      </Card>
      <Row wrap role="radiogroup" aria-label="Species" gap="none" justify="center" style={{ columnGap: 6 }}>
        {SPECIES_IDS.map((id) => (
          <ChoiceChip
            key={id}
            label={getSpecies(id).commonName}
            isSelected={id === speciesId}
            onPress={() => setSpeciesId(id)}
          />
        ))}
      </Row>
    </>
  );
  return <Columns first={figure} second={controls} />;
}
