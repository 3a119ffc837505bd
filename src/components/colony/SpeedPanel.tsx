import type { ReactElement } from 'react';

import { useColonyRunner } from '../../hooks/useColonyRunner';
import { useColonyValue, useRunnerStatus } from '../../hooks/useColonyValue';
import { useLayout } from '../../hooks/useLayout';
import type { Speed } from '../../types/colony';
import { closePanel } from '../../utils/runner/colonyViewStore';
import { SPEEDS } from '../../utils/simulation/colony/colonyValues';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { type Segment, SegmentedControl } from '../ui/SegmentedControl';
import { formatLaggingSpeed } from './laggingSpeed';
import { hasRoomInHeader, ScentToggleRow } from './ScentToggle';

type SpeedChoice = Speed | 'pause';

const SEGMENTS: Segment<SpeedChoice>[] = [
  { value: 'pause', label: 'Pause' },
  ...SPEEDS.map((speed) => ({ value: speed, label: `${speed}×` })),
];

export function SpeedPanel(): ReactElement {
  const runner = useColonyRunner();
  const layout = useLayout();
  const choice = useColonyValue((colony): SpeedChoice => (colony.isPaused ? 'pause' : colony.speed));
  const laggingSpeed = useRunnerStatus(formatLaggingSpeed);

  function applyChoice(newChoice: SpeedChoice): void {
    if (newChoice === 'pause') runner.pause();
    else runner.setSpeed(newChoice);
    closePanel();
  }

  function seekNextMoment(): void {
    runner.seekNextMoment();
    closePanel();
  }

  return (
    <Card padding="medium" gap="small">
      {laggingSpeed !== null && (
        <Notice
          icon="speedometer-slow"
          message={`Running slower, at ${laggingSpeed}. That is as fast as this device can go, and nothing is skipped.`}
        />
      )}
      {!hasRoomInHeader(layout) && <ScentToggleRow />}
      <ListRow
        icon="skip-next"
        color="accent"
        title="Next moment"
        subtitle="Hurry on until something happens"
        trailing={<Icon name="chevron-right" color="mutedText" />}
        onPress={seekNextMoment}
      />
      <SegmentedControl label="Speed" segments={SEGMENTS} value={choice} onChange={applyChoice} />
    </Card>
  );
}
