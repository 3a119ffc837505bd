import type { ReactElement } from 'react';

import { useColonyValue } from '../../hooks/useColonyValue';
import type { CinematicMode } from '../../types/colonyView';
import { updateColonyView } from '../../utils/runner/colonyViewStore';
import { Sheet } from '../layout/Sheet';
import { AppText } from '../ui/AppText';
import { ListCard } from '../ui/ListCard';
import { Icon, type IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

const MODES: { mode: CinematicMode; icon: IconName; title: string; subtitle: string }[] = [
  { mode: 'hold', icon: 'image-frame', title: 'Hold', subtitle: 'Stay on this view' },
  {
    mode: 'farmTour',
    icon: 'movie-open-outline',
    title: 'Farm tour',
    subtitle: 'Drift between the busiest corners of the farm',
  },
  {
    mode: 'colonyTour',
    icon: 'island',
    title: 'Colony tour',
    subtitle: 'Visit nests, trails and borders across the island',
  },
];

export function CinematicPanel({ onClose }: { onClose: () => void }): ReactElement {
  const isPortOpen = useColonyValue((colony) => colony.portState === 'open');

  return (
    <Sheet title="Cinematic" onClose={onClose}>
      <ListCard>
        {MODES.map(({ mode, icon, title, subtitle }) => {
          const isLocked = mode === 'colonyTour' && !isPortOpen;
          return (
            <ListRow
              key={mode}
              icon={icon}
              title={title}
              subtitle={isLocked ? 'Opens with the port. Your ants are not on the island yet.' : subtitle}
              trailing={<Icon name={isLocked ? 'lock-outline' : 'play'} color={isLocked ? 'mutedText' : 'accent'} />}
              isDisabled={isLocked}
              onPress={() =>
                updateColonyView({ cinematicMode: mode, panelId: null, selectedAntId: null, caption: null })
              }
            />
          );
        })}
      </ListCard>
      <AppText variant="caption" color="mutedText" align="center">
        The controls disappear. Tap anywhere to bring them back.
      </AppText>
    </Sheet>
  );
}
