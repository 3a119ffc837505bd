import type { ReactElement } from 'react';

import { useSettings } from '../../hooks/useSettings';
import { offsetTrackIndex, TRACKS } from '../../utils/audio/tracks';
import { updateSettings } from '../../utils/settings/settingsStore';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { TuningDial } from './TuningDial';

/** The current track, with the power switch and the buttons that change track. */
export function RadioTuner(): ReactElement {
  const { isRadioOn, trackIndex } = useSettings(({ isRadioOn, trackIndex }) => ({ isRadioOn, trackIndex }));
  const { title, instruments } = TRACKS[trackIndex];
  const skipTrack = (offset: 1 | -1): void =>
    updateSettings({ isRadioOn: true, trackIndex: offsetTrackIndex(trackIndex, offset) });
  return (
    <Card variant="inset" gap="small">
      <TuningDial stationCount={TRACKS.length} stationIndex={trackIndex} isLit={isRadioOn} />
      <Column gap="none" aria-live="polite">
        <AppText variant="heading" align="center">
          {title}
        </AppText>
        <AppText variant="caption" color="mutedText" align="center">
          {instruments}
        </AppText>
      </Column>
      <Row gap="extraLarge" justify="center">
        <IconButton icon="skip-previous" label="Previous track" variant="plain" onPress={() => skipTrack(-1)} />
        <IconButton
          icon="power"
          label="Radio power"
          isOn={isRadioOn}
          onPress={() => updateSettings({ isRadioOn: !isRadioOn })}
        />
        <IconButton icon="skip-next" label="Next track" variant="plain" onPress={() => skipTrack(1)} />
      </Row>
    </Card>
  );
}
