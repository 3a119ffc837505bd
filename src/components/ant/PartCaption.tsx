import type { ReactElement } from 'react';

import type { AntPartName } from '../../types/antModel';
import type { SpeciesId } from '../../types/species';
import { ANT_PART_LABELS, describeAntPart, getAdjacentPartName } from '../../utils/fieldGuide/antParts';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';

const MIN_HEIGHT = 80;

interface PartCaptionProps {
  speciesId: SpeciesId;
  partName: AntPartName | null;
  onSelectPart: (partName: AntPartName) => void;
}

/** Names the selected part. Its arrows reach every part without a precise tap. */
export function PartCaption({ speciesId, partName, onSelectPart }: PartCaptionProps): ReactElement {
  return (
    <Row gap="none" style={{ minHeight: MIN_HEIGHT }}>
      <IconButton
        icon="chevron-left"
        label="Previous part"
        variant="plain"
        onPress={() => onSelectPart(getAdjacentPartName(partName, -1))}
      />
      <Column fill gap="none" aria-live="polite">
        {partName === null ? (
          <AppText align="center">Tap a body part to see its name</AppText>
        ) : (
          <>
            <AppText role="heading" variant="title" color="accent" align="center">
              {ANT_PART_LABELS[partName]}
            </AppText>
            <AppText variant="caption" align="center">
              {describeAntPart(partName, speciesId)}
            </AppText>
          </>
        )}
      </Column>
      <IconButton
        icon="chevron-right"
        label="Next part"
        variant="plain"
        onPress={() => onSelectPart(getAdjacentPartName(partName, 1))}
      />
    </Row>
  );
}
