import type { ReactElement } from 'react';

import { useColonyValue } from '../../hooks/useColonyValue';
import { showScene } from '../../utils/runner/colonyViewStore';
import { getOccupancy } from '../../utils/simulation/colony/colonyStatus';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface PortRowProps {
  onShowPortDecision: () => void;
}

export function PortRow({ onShowPortDecision }: PortRowProps): ReactElement {
  const { portState, hasFilled, occupancyPct } = useColonyValue((colony) => ({
    portState: colony.portState,
    hasFilled: colony.phase === 'full',
    occupancyPct: Math.floor(getOccupancy(colony) * 100),
  }));

  function getRowProps(): { subtitle: string; onPress?: () => void } {
    if (portState === 'open')
      return { subtitle: `Open · the farm is ${occupancyPct}% full`, onPress: () => showScene('island') };
    if (!hasFilled) return { subtitle: `Opens when the farm is full · ${occupancyPct}% now` };
    const status = portState === 'closed' ? 'Ready to open' : 'Contained';
    return { subtitle: `${status} · the farm is ${occupancyPct}% full`, onPress: onShowPortDecision };
  }

  const rowProps = getRowProps();
  return (
    <Card variant="inset">
      <ListRow
        icon="pipe"
        title="Access port"
        {...rowProps}
        trailing={
          rowProps.onPress ? (
            <Icon name="chevron-right" color="accent" />
          ) : (
            <Icon name="lock-outline" color="mutedText" />
          )
        }
      />
    </Card>
  );
}
