import type { ReactElement } from 'react';

import { Card } from '../ui/Card';
import { LoudspeakerSetting } from './LoudspeakerSetting';
import { VolumeSetting } from './VolumeSetting';

export function SoundSettings(): ReactElement {
  return (
    <Card gap="tiny">
      <VolumeSetting label="Ambient volume" settingKey="ambientVolume" />
      <VolumeSetting label="Radio volume" settingKey="radioVolume" />
      <LoudspeakerSetting />
    </Card>
  );
}
