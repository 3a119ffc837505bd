import { type ReactElement, useState } from 'react';

import { useLayout } from '../../hooks/useLayout';
import type { AdultCaste } from '../../types/ant';
import type { SpeciesId } from '../../types/species';
import { FIGURE_WIDTH, SIDE_PLATE_HEIGHT } from '../../utils/fieldGuide/figureSizes';
import { SPECIES_ACCOUNTS } from '../../utils/fieldGuide/speciesAccounts';
import { getSpecies } from '../../utils/simulation/species/speciesCatalog';
import { FactRow } from '../ant/FactRow';
import { Columns } from '../layout/Columns';
import { AppText } from '../ui/AppText';
import { ChoiceChip } from '../ui/ChoiceChip';
import { Divider } from '../ui/Divider';
import { Column, Row } from '../ui/Stack';
import { GuideFigure } from './GuideFigure';
import { SPECIES_PLATES } from './guideImages';
import { SimplificationNote, TextSection } from './GuideText';
import { TrueSizeFigure } from './TrueSizeFigure';

const PLATE_MAX_WIDTH = 260;
const SHORT_PLATE_MAX_WIDTH = 180;

export function SpeciesPage({ speciesId }: { speciesId: SpeciesId }): ReactElement {
  const [caste, setCaste] = useState<AdultCaste>('worker');
  const { commonName } = getSpecies(speciesId);
  const account = SPECIES_ACCOUNTS[speciesId];
  const plates = SPECIES_PLATES[speciesId];
  const { isShort } = useLayout();
  const figures = (
    <>
      <Column gap="none">
        <GuideFigure
          source={plates[caste]}
          aspectRatio={1}
          maxWidth={isShort ? SHORT_PLATE_MAX_WIDTH : PLATE_MAX_WIDTH}
          description={`${commonName} ${caste}, from above`}
        />
        <Row role="radiogroup" aria-label="Plate" gap="small" justify="center">
          <ChoiceChip label="Worker" isSelected={caste === 'worker'} onPress={() => setCaste('worker')} />
          <ChoiceChip label="Queen" isSelected={caste === 'queen'} onPress={() => setCaste('queen')} />
        </Row>
      </Column>
      <Column gap="none">
        <Divider />
        <TrueSizeFigure speciesId={speciesId} />
        <Divider />
      </Column>
    </>
  );
  const description = (
    <>
      <FactRow
        facts={[
          { label: 'Worker', value: account.workerLength },
          { label: 'Queen', value: account.queenLength },
          { label: 'Island home', value: account.home },
        ]}
      />
      <AppText>{account.introduction}</AppText>
      <TextSection heading="How to know her" text={account.fieldMarks} />
      <GuideFigure
        source={plates.side}
        aspectRatio={FIGURE_WIDTH / SIDE_PLATE_HEIGHT}
        description={`${commonName} worker, from the side`}
      />
      <TextSection heading="Nest" text={account.nest} />
      <TextSection heading="Diet" text={account.diet} />
      <TextSection heading="Habits" text={account.habits} />
      <SimplificationNote text={account.simplifications} />
    </>
  );
  return <Columns first={figures} second={description} />;
}
