import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { GLASS_THEME } from '../../utils/theme/glassTheme';
import { IslandGenerating } from '../island/IslandGenerating';

const FADE_DURATION_MS = 350;

interface SceneLoadingCoverProps {
  isLoading: boolean;
  isIsland: boolean;
}

/** Hides the canvas while a scene's images load, then fades out. The lodge is dark in both looks. */
export function SceneLoadingCover({ isLoading, isIsland }: SceneLoadingCoverProps): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: isLoading ? 1 : withTiming(0, { duration: FADE_DURATION_MS }),
  }));
  const indicator = isIsland ? (
    <IslandGenerating />
  ) : (
    <ActivityIndicator aria-label="Loading the scene" color={GLASS_THEME.colors.accent} />
  );
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.cover, fadeStyle]}>{isLoading && indicator}</Animated.View>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: 'center', pointerEvents: 'none', backgroundColor: GLASS_THEME.colors.background },
});
