import type { ReactElement } from 'react';

import { useSettings } from '../../hooks/useSettings';
import { TRACKS } from '../../utils/audio/tracks';
import { updateSettings } from '../../utils/settings/settingsStore';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Column } from '../ui/Stack';

/** Choosing a track also switches the radio on. */
export function TrackList(): ReactElement {
  const currentIndex = useSettings((settings) => settings.trackIndex);
  return (
    <Column role="radiogroup" aria-label="Tracks" gap="tiny">
      {TRACKS.map(({ id, title, instruments }, trackIndex) => (
        <ListRow
          key={id}
          role="radio"
          icon={`numeric-${trackIndex + 1}-circle-outline` as IconName}
          title={title}
          subtitle={instruments}
          color={trackIndex === currentIndex ? 'accent' : undefined}
          isChecked={trackIndex === currentIndex}
          onPress={() => updateSettings({ isRadioOn: true, trackIndex })}
        />
      ))}
    </Column>
  );
}
