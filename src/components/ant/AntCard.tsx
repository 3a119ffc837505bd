import type { ReactElement } from 'react';
import { Image, useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';

import { useAntProfile } from '../../hooks/useAntProfile';
import { useColonyValue } from '../../hooks/useColonyValue';
import { useColonyView } from '../../hooks/useColonyView';
import { useLayout } from '../../hooks/useLayout';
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
const COMPACT_PORTRAIT_SIZE = 44;
const PORTRAIT_IMAGE_STYLE = { width: '86%', height: '86%' } as const;
/** Below this height of the controls' region, the full card would leave too little of the scene or need scrolling. */
const FULL_CARD_MIN_HEIGHT = 620;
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
  const { fontScale } = useWindowDimensions();
  const isCompact = useLayout().controlsRect.height < FULL_CARD_MIN_HEIGHT * fontScale;
  const closeButton = <IconButton icon="close" label="Close ant card" variant="plain" onPress={deselectAnt} />;
  if (profile === null) return <Notice message={MISSING_ANT_MESSAGE} icon="leaf" isFloating action={closeButton} />;

  const factRow = <FactRow facts={listAntFacts(profile)} />;
  const actionProps = { isCompact, style: ACTION_STYLE };
  return (
    <Card
      role="region"
      aria-label="Ant card"
      padding={isCompact ? 'medium' : 'large'}
      gap={isCompact ? 'small' : 'medium'}
    >
      <Row>
        <Portrait aria-hidden $size={isCompact ? COMPACT_PORTRAIT_SIZE : PORTRAIT_SIZE}>
          <Image source={getPortrait(speciesId, profile)} style={PORTRAIT_IMAGE_STYLE} />
        </Portrait>
        <Column fill gap="none">
          <AppText role="heading" variant={isCompact ? 'heading' : 'title'}>
            {formatAntName(profile)}
          </AppText>
          <AppText variant="caption" color="accent" numberOfLines={2}>
            {profile.activity}
          </AppText>
        </Column>
        {closeButton}
      </Row>
      {isCompact ? factRow : <Card variant="inset">{factRow}</Card>}
      <Row wrap gap="small">
        {followedAntId === profile.id ? (
          <Button
            label="Stop"
            accessibilityLabel="Stop following"
            icon="video-off-outline"
            onPress={stopFollowing}
            {...actionProps}
          />
        ) : (
          <Button label="Follow" icon="video-outline" onPress={() => followAnt(profile.id)} {...actionProps} />
        )}
        <Button
          label="Lens"
          icon="magnify"
          variant="secondary"
          onPress={() => updateColonyView({ lensAntId: profile.id })}
          {...actionProps}
        />
      </Row>
    </Card>
  );
}

const Portrait = styled.View<{ $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ $size }) => $size / 2}px;
  background-color: ${({ theme }) => theme.gradients.paper[1]};
`;
