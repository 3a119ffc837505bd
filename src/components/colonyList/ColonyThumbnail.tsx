import type { ReactElement } from 'react';
import { Image } from 'react-native';
import styled from 'styled-components/native';

import type { ColonySummary } from '../../types/saveStore';
import { QUEEN_IMAGES } from '../ant/antImages';
import { GradientFill } from '../ui/GradientFill';

interface ColonyThumbnailProps {
  summary: ColonySummary;
}

export const THUMBNAIL_HEIGHT = 128;

/** Shows the species' queen until the colony's own picture has been drawn. */
export function ColonyThumbnail({ summary: { thumbnail: uri, speciesId } }: ColonyThumbnailProps): ReactElement {
  return (
    <Frame aria-hidden>
      {uri === null && <GradientFill gradient="paper" />}
      <Image
        source={uri === null ? QUEEN_IMAGES[speciesId] : { uri }}
        resizeMode={uri === null ? 'contain' : 'cover'}
        style={{ width: '100%', height: '100%' }}
      />
    </Frame>
  );
}

const Frame = styled.View`
  height: ${THUMBNAIL_HEIGHT}px;
  overflow: hidden;
  border-top-left-radius: ${({ theme }) => theme.radii.panel}px;
  border-top-right-radius: ${({ theme }) => theme.radii.panel}px;
`;
