import type { ReactElement } from 'react';

import { useSettings } from '../../hooks/useSettings';
import { updateSettings } from '../../utils/settings/settingsStore';
import { AppText } from '../ui/AppText';
import { Slider } from '../ui/Slider';
import { Column, Row } from '../ui/Stack';

interface VolumeSettingProps {
  label: string;
  settingKey: 'ambientVolume' | 'radioVolume';
}

export function VolumeSetting({ label, settingKey }: VolumeSettingProps): ReactElement {
  const percent = useSettings((settings) => Math.round(settings[settingKey] * 100));
  return (
    <Column gap="none">
      <Row justify="space-between">
        <AppText>{label}</AppText>
        <AppText color="mutedText" isTabular>
          {percent}%
        </AppText>
      </Row>
      <Slider
        label={label}
        valueText={`${percent}%`}
        value={percent}
        min={0}
        max={100}
        step={5}
        onChange={(value) => updateSettings({ [settingKey]: value / 100 })}
      />
    </Column>
  );
}
