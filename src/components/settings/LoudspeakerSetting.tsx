import type { ReactElement } from 'react';

import { useSettings } from '../../hooks/useSettings';
import { updateSettings } from '../../utils/settings/settingsStore';
import { ListRow } from '../ui/ListRow';
import { Toggle } from '../ui/Toggle';

export function LoudspeakerSetting(): ReactElement {
  const isOn = useSettings((settings) => settings.isLoudspeakerOn);
  return (
    <ListRow
      icon="bullhorn-outline"
      title="Loudspeaker"
      subtitle="Hear the radio out on the island"
      trailing={
        <Toggle label="Loudspeaker" isOn={isOn} onChange={(isLoudspeakerOn) => updateSettings({ isLoudspeakerOn })} />
      }
    />
  );
}
