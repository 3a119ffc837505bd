import type { ReactElement } from 'react';
import { Image } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { useLayout } from '../../hooks/useLayout';
import type { SpeciesId } from '../../types/species';
import { QUEEN_IMAGES } from '../ant/antImages';
import { IslandPreview } from '../island/IslandPreview';
import { AppText } from '../ui/AppText';
import { GradientFill } from '../ui/GradientFill';
import { Column } from '../ui/Stack';

interface ColonyPreviewProps {
  speciesId: SpeciesId;
  /** Null while the typed seed is invalid. */
  seed: string | null;
}

const MAX_PICTURE_SIZE = 240;
const PICTURE_SIZE_RATIO = 0.36;

/** The chosen queen and island, for the layouts that have room for them. */
export function ColonyPreview({ speciesId, seed }: ColonyPreviewProps): ReactElement {
  const { radii } = useTheme();
  const { kind, asideRect, contentRect } = useLayout();
  const isVertical = kind === 'book';
  const { width, height } = asideRect ?? contentRect;
  const size = Math.round(Math.min(MAX_PICTURE_SIZE, Math.max(width, height) * PICTURE_SIZE_RATIO));
  const sizeStyle = { width: size, height: size };
  return (
    <Column aria-hidden gap="large" justify="center" style={{ flexDirection: isVertical ? 'column' : 'row' }}>
      <Column gap="small" align="center">
        <Frame style={sizeStyle}>
          <GradientFill gradient="paper" radius={radii.panel} hasBorder />
          <Image source={QUEEN_IMAGES[speciesId]} resizeMode="contain" style={sizeStyle} />
        </Frame>
        <AppText variant="scientific" color="mutedText">
          Your queen
        </AppText>
      </Column>
      <Column gap="small" align="center">
        <Frame style={sizeStyle}>
          <IslandPreview seed={seed} width={size} height={size} />
        </Frame>
        <AppText variant="scientific" color="mutedText">
          Her island
        </AppText>
      </Column>
    </Column>
  );
}

const Frame = styled.View`
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radii.panel}px;
  background-color: ${({ theme }) => theme.colors.inset};
`;
