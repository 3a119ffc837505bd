import type { ReactElement } from 'react';
import { Image } from 'react-native';
import styled from 'styled-components/native';

import { useAntProfile } from '../../hooks/useAntProfile';
import { useColonyValue } from '../../hooks/useColonyValue';
import { useColonyView } from '../../hooks/useColonyView';
import type { AntProfile } from '../../types/ant';
import type { SpeciesId } from '../../types/species';
import { formatAntName, listAntFacts } from '../../utils/format/formatAnt';
import { getMajorMinLengthMm } from '../../utils/rendering/ant/antForm';
import { deselectAnt, followAnt, stopFollowing, updateColonyView } from '../../utils/runner/colonyViewStore';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Column, Row } from '../ui/Stack';
import { MINOR_WORKER_IMAGES, QUEEN_IMAGES, WORKER_IMAGES } from './antImages';
import { FactRow } from './FactRow';

const PORTRAIT_SIZE = 58;
const PORTRAIT_IMAGE_STYLE = { width: PORTRAIT_SIZE * 0.86, height: PORTRAIT_SIZE * 0.86 };
const MISSING_ANT_MESSAGE = 'She is gone. Tap another ant to meet her sisters.';
const ACTION_STYLE = { flexGrow: 1, flexBasis: 120 };

function getPortrait(speciesId: SpeciesId, { caste, sizeMm }: AntProfile): number {
  if (caste === 'queen') return QUEEN_IMAGES[speciesId];
  return sizeMm >= getMajorMinLengthMm(speciesId) ? WORKER_IMAGES[speciesId] : MINOR_WORKER_IMAGES[speciesId];
}

/** Describes the selected ant. */
export function AntCard(): ReactElement {
  const speciesId = useColonyValue((colony) => colony.speciesId);
  const profile = useAntProfile(useColonyView((view) => view.selectedAntId));
  const followedAntId = useColonyView((view) => view.followedAntId);
  const closeButton = <IconButton icon="close" label="Close ant card" variant="plain" onPress={deselectAnt} />;
  if (profile === null) return <Notice message={MISSING_ANT_MESSAGE} icon="leaf" isFloating action={closeButton} />;

  return (
    <Card role="region" aria-label="Ant card">
      <Row>
        <Portrait aria-hidden>
          <Image source={getPortrait(speciesId, profile)} style={PORTRAIT_IMAGE_STYLE} />
        </Portrait>
        <Column fill gap="none">
          <AppText role="heading" variant="title">
            {formatAntName(profile)}
          </AppText>
          <AppText variant="caption" color="accent" numberOfLines={2}>
            {profile.activity}
          </AppText>
        </Column>
        {closeButton}
      </Row>
      <Card variant="inset">
        <FactRow facts={listAntFacts(profile)} />
      </Card>
      <Row wrap gap="small">
        {followedAntId === profile.id ? (
          <Button
            label="Stop"
            accessibilityLabel="Stop following"
            icon="video-off-outline"
            onPress={stopFollowing}
            style={ACTION_STYLE}
          />
        ) : (
          <Button label="Follow" icon="video-outline" onPress={() => followAnt(profile.id)} style={ACTION_STYLE} />
        )}
        <Button
          label="Lens"
          icon="magnify"
          variant="secondary"
          onPress={() => updateColonyView({ lensAntId: profile.id })}
          style={ACTION_STYLE}
        />
      </Row>
    </Card>
  );
}

const Portrait = styled.View`
  width: ${PORTRAIT_SIZE}px;
  height: ${PORTRAIT_SIZE}px;
  align-items: center;
  justify-content: center;
  border-radius: ${PORTRAIT_SIZE / 2}px;
  background-color: ${({ theme }) => theme.gradients.paper[1]};
`;
