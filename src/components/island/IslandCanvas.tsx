import { Canvas, Picture } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import styled, { ThemeProvider } from 'styled-components/native';

import { useIslandPicture } from '../../hooks/useIslandPicture';
import type { Terrain } from '../../types/terrain';
import type { IslandFraming } from '../../utils/rendering/island/islandPicture';
import { DEEP_SEA_COLOR } from '../../utils/rendering/island/mapColors';
import { GLASS_THEME } from '../../utils/theme/glassTheme';
import { Icon } from '../ui/Icon';

interface IslandCanvasProps {
  /** The accessible name. */
  label: string;
  getTerrain: (() => Terrain) | null;
  framing: IslandFraming;
  width: number;
  height: number;
}

/** A still picture of an island. It shows open sea when there is none, and the sea is dark in both looks. */
export function IslandCanvas({ label, getTerrain, framing, width, height }: IslandCanvasProps): ReactElement {
  const { picture, hasFailed } = useIslandPicture(getTerrain, framing, width, height);

  function renderContent(): ReactElement {
    if (!getTerrain || hasFailed) return <Icon name="waves" />;
    if (!picture) return <ActivityIndicator color={GLASS_THEME.colors.text} aria-hidden />;
    return (
      <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
        <Picture picture={picture} />
      </Canvas>
    );
  }

  return (
    <Sea
      accessible
      role="img"
      aria-label={label}
      aria-busy={getTerrain !== null && !picture && !hasFailed}
      style={{ width, height }}
    >
      <ThemeProvider theme={GLASS_THEME}>{renderContent()}</ThemeProvider>
    </Sea>
  );
}

const Sea = styled.View`
  align-items: center;
  justify-content: center;
  overflow: hidden;
  background-color: ${DEEP_SEA_COLOR};
`;
