import { DarkTheme, DefaultTheme, type InitialState, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';

import type { RootStackParamList } from '../../types/navigation';
import { openColonyStore } from '../../utils/runner/openColony';
import { ColonyScreen } from '../colony/ColonyScreen';
import { ColonyListScreen } from '../colonyList/ColonyListScreen';
import { DataScreen } from '../data/DataScreen';
import { ExperimentScreen } from '../experiments/ExperimentScreen';
import { NewColonyScreen } from '../newColony/NewColonyScreen';
import { AboutScreen } from '../settings/AboutScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { FieldGuideScreen } from './FieldGuideScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** An open colony outlives the React tree, for example when Android restarts the activity. */
function getInitialState(): InitialState | undefined {
  return openColonyStore.getState().runner ? { routes: [{ name: 'ColonyList' }, { name: 'Colony' }] } : undefined;
}

export function RootNavigator(): ReactElement {
  const { isDark, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [initialState] = useState(getInitialState);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationTheme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  return (
    <NavigationContainer
      initialState={initialState}
      theme={navigationTheme}
      documentTitle={{ formatter: () => 'Queenright' }}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack.Navigator screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}>
        <Stack.Screen name="ColonyList" component={ColonyListScreen} />
        <Stack.Screen name="NewColony" component={NewColonyScreen} />
        {/* The swipe-back gesture would compete with panning the scene, and would skip the save on leaving. */}
        <Stack.Screen name="Colony" component={ColonyScreen} options={{ gestureEnabled: false, animation: 'fade' }} />
        <Stack.Screen name="Data" component={DataScreen} />
        <Stack.Screen name="FieldGuide" component={FieldGuideScreen} />
        <Stack.Screen name="Experiments" component={ExperimentScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
