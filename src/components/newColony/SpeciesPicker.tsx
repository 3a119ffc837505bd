import type { ReactElement } from 'react';
import { Image } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { useLayout } from '../../hooks/useLayout';
import type { SpeciesId } from '../../types/species';
import { getSpecies, SPECIES_IDS } from '../../utils/simulation/species/speciesCatalog';
import { WORKER_IMAGES } from '../ant/antImages';
import { AppText, COMPACT_MAX_FONT_SCALE } from '../ui/AppText';
import { GradientFill } from '../ui/GradientFill';
import { SelectionRing } from '../ui/SelectionRing';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

interface SpeciesPickerProps {
  speciesId: SpeciesId;
  onChange: (speciesId: SpeciesId) => void;
}

export function SpeciesPicker({ speciesId, onChange }: SpeciesPickerProps): ReactElement {
  const { isShort } = useLayout();
  const { radii, colors } = useTheme();
  return (
    <Row role="radiogroup" aria-label="Species" gap="small" align="stretch" wrap>
      {SPECIES_IDS.map(getSpecies).map(({ id, commonName }) => (
        <Tile
          key={id}
          role="radio"
          aria-label={commonName}
          aria-checked={id === speciesId}
          onPress={() => onChange(id)}
        >
          <GradientFill gradient="paper" radius={radii.control} hasBorder />
          <Image source={WORKER_IMAGES[id]} resizeMode="contain" style={{ width: '100%', height: isShort ? 58 : 70 }} />
          <AppText
            variant="captionStrong"
            align="center"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={{ color: colors.onPaper }}
          >
            {commonName.replace(/ ant$/, '')}
          </AppText>
          {id === speciesId && <SelectionRing $radius={radii.control} />}
        </Tile>
      ))}
    </Row>
  );
}

const Tile = styled(Touchable)`
  flex-basis: 30%;
  flex-grow: 1;
  padding: 4px 2px;
`;
