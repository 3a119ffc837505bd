import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useColonyRunner } from '../../hooks/useColonyRunner';
import type { CinematicMode } from '../../types/colonyView';
import { updateColonyView } from '../../utils/runner/colonyViewStore';
import type { CameraDirector } from '../../utils/scene/cameraDirector';
import { startCinematic } from '../../utils/scene/cinematic';

interface CinematicOverlayProps {
  mode: CinematicMode;
  director: CameraDirector;
}

/** While mounted, runs the mode's camera work, hides the system bars and turns any tap into an exit. */
export function CinematicOverlay({ mode, director }: CinematicOverlayProps): ReactElement {
  const { colony } = useColonyRunner();
  useEffect(() => startCinematic(colony, mode, director), [colony, director, mode]);

  return (
    <>
      <StatusBar hidden />
      <NavigationBar hidden />
      <Pressable
        role="button"
        aria-label="Leave Cinematic"
        style={StyleSheet.absoluteFill}
        onPress={() => updateColonyView({ cinematicMode: null })}
      />
    </>
  );
}
