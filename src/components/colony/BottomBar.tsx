import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

import { useColonyValue, useRunnerStatus } from '../../hooks/useColonyValue';
import { useColonyView } from '../../hooks/useColonyView';
import type { PanelId } from '../../types/colonyView';
import { BAR_THICKNESS } from '../../utils/layout/colonyRegions';
import { closePanel, openPanel, showScene } from '../../utils/runner/colonyViewStore';
import { Card } from '../ui/Card';
import { BarButton, type BarButtonProps } from './BarButton';
import { formatLaggingSpeed } from './laggingSpeed';

interface BottomBarProps {
  isVertical: boolean;
}

const HORIZONTAL_STYLE: ViewStyle = {
  flexDirection: 'row',
  alignSelf: 'center',
  width: '100%',
  maxWidth: 440,
  height: BAR_THICKNESS,
  paddingHorizontal: 6,
};
const VERTICAL_STYLE: ViewStyle = { width: BAR_THICKNESS, paddingVertical: 6 };

export function BottomBar({ isVertical }: BottomBarProps): ReactElement {
  const navigation = useNavigation();
  const { sceneId, panelId } = useColonyView((view) => ({ sceneId: view.sceneId, panelId: view.panelId }));
  const isPortOpen = useColonyValue((colony) => colony.portState === 'open');
  const isInLodge = sceneId === 'farm';

  function getPanelProps(targetPanelId: PanelId): Pick<BarButtonProps, 'isExpanded' | 'onPress'> {
    const isExpanded = panelId === targetPanelId;
    return { isExpanded, onPress: isExpanded ? closePanel : () => openPanel(targetPanelId) };
  }

  return (
    <Card role="toolbar" padding="none" gap="none" style={isVertical ? VERTICAL_STYLE : HORIZONTAL_STYLE}>
      {isInLodge && <BarButton label="Habitat" icon="thermometer-water" {...getPanelProps('habitat')} />}
      {isInLodge && <BarButton label="Feed" icon="seed-outline" {...getPanelProps('feed')} />}
      {!isInLodge && <BarButton label="Lodge" icon="home-outline" onPress={() => showScene('farm')} />}
      {sceneId === 'island' && <BarButton label="Weather" icon="weather-lightning" {...getPanelProps('weather')} />}
      {sceneId === 'nest' && <BarButton label="Map" icon="map-outline" onPress={() => showScene('island')} />}
      <BarButton label="Data" icon="chart-line" onPress={() => navigation.navigate('Data')} />
      {isInLodge && (
        <BarButton
          label="Map"
          icon="map-outline"
          isDisabled={!isPortOpen}
          accessibilityHint={isPortOpen ? undefined : 'Available once the port is open'}
          onPress={() => showScene('island')}
        />
      )}
      <SpeedButton {...getPanelProps('speed')} />
      <BarButton label="Cinematic" icon="movie-open-outline" {...getPanelProps('cinematic')} />
    </Card>
  );
}

function SpeedButton(panelProps: Pick<BarButtonProps, 'isExpanded' | 'onPress'>): ReactElement {
  const { speed, isPaused } = useColonyValue((colony) => ({ speed: colony.speed, isPaused: colony.isPaused }));
  const laggingSpeed = useRunnerStatus(formatLaggingSpeed);
  if (isPaused)
    return <BarButton label="Paused" icon="pause" accessibilityLabel="Speed, paused" isAccented {...panelProps} />;
  if (laggingSpeed !== null) {
    const accessibilityLabel = `Speed, ${speed}×, running slower at ${laggingSpeed}`;
    return (
      <BarButton
        label="Slower"
        figure={laggingSpeed}
        accessibilityLabel={accessibilityLabel}
        isAccented
        {...panelProps}
      />
    );
  }
  return (
    <BarButton
      label="Speed"
      figure={`${speed}×`}
      accessibilityLabel={`Speed, ${speed}×`}
      isAccented={speed > 1}
      {...panelProps}
    />
  );
}
