import { type ReactElement, useMemo } from 'react';
import { Image } from 'react-native';
import styled from 'styled-components/native';

import type { ColonySummary } from '../../types/saveStore';
import { QUEEN_IMAGES } from '../ant/antImages';
import { GradientFill } from '../ui/GradientFill';

interface ColonyThumbnailProps {
  summary: ColonySummary;
}

export const THUMBNAIL_HEIGHT = 128;

/** Keeps the argument count of String.fromCharCode below the engine's limit. */
const CHUNK_LENGTH = 4096;

function createJpegDataUri(bytes: Uint8Array): string {
  let binaryText = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
    binaryText += String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_LENGTH));
  }
  return `data:image/jpeg;base64,${btoa(binaryText)}`;
}

/** Shows the species' queen until the colony's own picture has been drawn. */
export function ColonyThumbnail({ summary: { thumbnail, speciesId } }: ColonyThumbnailProps): ReactElement {
  const uri = useMemo(() => thumbnail && createJpegDataUri(thumbnail), [thumbnail]);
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
