import type { ReactElement } from 'react';

import { useColonyView } from '../../hooks/useColonyView';
import type { WeatherTool } from '../../types/colonyView';
import { updateColonyView } from '../../utils/runner/colonyViewStore';
import { DOWNPOUR_RADIUS_M, LIGHTNING_RADIUS_M } from '../../utils/simulation/island/strikes';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { SegmentedControl, type Segment } from '../ui/SegmentedControl';

const TOOLS: Segment<WeatherTool>[] = [
  { value: 'lightning', label: 'Lightning', icon: 'lightning-bolt' },
  { value: 'downpour', label: 'Downpour', icon: 'weather-pouring' },
];

const INSTRUCTIONS: Record<WeatherTool, string> = {
  lightning: `Tap the island. It kills ants in the open within ${LIGHTNING_RADIUS_M} m, yours too, and can set dry ground alight.`,
  downpour: `Tap the island. It floods low ground within ${DOWNPOUR_RADIUS_M} m and drowns ants in the open, yours too.`,
};

export function WeatherPanel(): ReactElement {
  const tool = useColonyView((view) => view.weatherTool);
  return (
    <Card padding="medium" gap="small">
      <SegmentedControl
        label="Weather to call"
        segments={TOOLS}
        value={tool}
        onChange={(weatherTool) => updateColonyView({ weatherTool })}
      />
      <AppText variant="caption" color="mutedText" align="center" aria-live="polite">
        {INSTRUCTIONS[tool]}
      </AppText>
    </Card>
  );
}
