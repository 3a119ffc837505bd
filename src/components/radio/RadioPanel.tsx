import type { ReactElement } from 'react';

import { useSettings } from '../../hooks/useSettings';
import { Columns } from '../layout/Columns';
import { Sheet } from '../layout/Sheet';
import { LoudspeakerSetting } from '../settings/LoudspeakerSetting';
import { VolumeSetting } from '../settings/VolumeSetting';
import { Chip } from '../ui/Chip';
import { Section } from '../ui/Section';
import { RadioTuner } from './RadioTuner';
import { TrackList } from './TrackList';

interface RadioPanelProps {
  onClose: () => void;
}

export function RadioPanel({ onClose }: RadioPanelProps): ReactElement {
  const isOn = useSettings((settings) => settings.isRadioOn);
  const status = isOn ? (
    <Chip label="Playing" icon="music-note" color="success" />
  ) : (
    <Chip label="Off" color="mutedText" />
  );
  return (
    <Sheet title="Radio" accessory={status} onClose={onClose}>
      <Columns
        container="panel"
        first={
          <>
            {' '}
            <RadioTuner />
            <VolumeSetting label="Radio volume" settingKey="radioVolume" />
            <LoudspeakerSetting />
          </>
        }
        second={
          <Section title="Tracks">
            <TrackList />
          </Section>
        }
      />
    </Sheet>
  );
}
