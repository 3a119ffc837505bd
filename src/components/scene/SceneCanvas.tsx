import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ScenePicture } from '../../hooks/useScenePicture';

/** Memoized because each render of a Canvas rebuilds its scene graph. */
export const SceneCanvas = memo(function SceneCanvas({
  picture,
  transform,
}: Pick<ScenePicture, 'picture' | 'transform'>): ReactElement {
  return (
    <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
      <Group transform={transform}>
        <Picture picture={picture} />
      </Group>
    </Canvas>
  );
});
