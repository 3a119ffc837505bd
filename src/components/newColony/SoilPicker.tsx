import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import styled from 'styled-components/native';

import chalkImage from '../../../assets/farm/soil-swatch-chalk.webp';
import loamImage from '../../../assets/farm/soil-swatch-loam.webp';
import peatImage from '../../../assets/farm/soil-swatch-peat.webp';
import redClayImage from '../../../assets/farm/soil-swatch-red_clay.webp';
import sandImage from '../../../assets/farm/soil-swatch-sand.webp';
import volcanicImage from '../../../assets/farm/soil-swatch-volcanic.webp';
import type { SoilId } from '../../types/colony';
import { AppText } from '../ui/AppText';
import { SelectionRing } from '../ui/SelectionRing';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

interface SoilPickerProps {
  soilId: SoilId;
  onChange: (soilId: SoilId) => void;
}

const SWATCH_SIZE = 44;

const SOILS = [
  { id: 'loam', name: 'Loam', image: loamImage },
  { id: 'sand', name: 'Sand', image: sandImage },
  { id: 'red_clay', name: 'Red clay', image: redClayImage },
  { id: 'chalk', name: 'Chalk', image: chalkImage },
  { id: 'peat', name: 'Peat', image: peatImage },
  { id: 'volcanic', name: 'Volcanic', image: volcanicImage },
] as const;

export function SoilPicker({ soilId, onChange }: SoilPickerProps): ReactElement {
  return (
    <Row role="radiogroup" aria-label="Soil" gap="none" wrap>
      {SOILS.map(({ id, name, image }) => (
        <Option key={id} role="radio" aria-label={name} aria-checked={id === soilId} onPress={() => onChange(id)}>
          <View>
            <Image source={image} style={{ width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: SWATCH_SIZE / 2 }} />
            {id === soilId && <SelectionRing $radius={SWATCH_SIZE / 2} />}
          </View>
          <AppText variant="micro" color={id === soilId ? 'text' : 'mutedText'}>
            {name}
          </AppText>
        </Option>
      ))}
    </Row>
  );
}

const Option = styled(Touchable)`
  flex-grow: 1;
  align-items: center;
  gap: 6px;
  padding-top: 2px;
`;
