import type { ReactElement } from 'react';

import { useSettings } from '../../hooks/useSettings';
import type { ScreenProps } from '../../types/navigation';
import type { Look, SkyMode } from '../../types/settings';
import { updateSettings } from '../../utils/settings/settingsStore';
import { Columns } from '../layout/Columns';
import { Screen } from '../layout/Screen';
import { Icon, type IconName } from '../ui/Icon';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { type Segment, SegmentedControl } from '../ui/SegmentedControl';
import { SoundSettings } from './SoundSettings';

const LOOKS: Segment<Look>[] = [
  { value: 'glass', label: 'Glass' },
  { value: 'classic', label: 'Classic' },
];

const SKY_OPTIONS: { mode: SkyMode; icon: IconName; title: string; subtitle: string }[] = [
  { mode: 'slow', icon: 'weather-sunset', title: 'Slow', subtitle: 'A day and night in 12 minutes' },
  { mode: 'local', icon: 'clock-outline', title: 'My local time', subtitle: 'Follows the clock on this device' },
  { mode: 'time_lapse', icon: 'fast-forward-outline', title: 'Time-lapse', subtitle: 'A day in under half a minute' },
  { mode: 'off', icon: 'white-balance-sunny', title: 'Off', subtitle: 'Always midday' },
];

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const look = useSettings((settings) => settings.look);
  const sky = useSettings((settings) => settings.sky);
  return (
    <Screen title="Settings" onBack={navigation.goBack}>
      <Columns
        first={
          <>
            <Section title="Look">
              <SegmentedControl
                label="Look"
                segments={LOOKS}
                value={look}
                onChange={(value) => updateSettings({ look: value })}
              />
            </Section>
            <Section title="Sky">
              <ListCard>
                {SKY_OPTIONS.map(({ mode, ...rowProps }) => (
                  <ListRow
                    key={mode}
                    {...rowProps}
                    role="radio"
                    isChecked={mode === sky}
                    onPress={() => updateSettings({ sky: mode })}
                  />
                ))}
              </ListCard>
            </Section>
          </>
        }
        second={
          <>
            <Section title="Sound">
              <SoundSettings />
            </Section>
            <ListCard>
              <ListRow
                icon="information-outline"
                title="About Queenright"
                subtitle="No ads, no accounts. Your colonies stay on this device."
                trailing={<Icon name="chevron-right" color="mutedText" />}
                onPress={() => navigation.navigate('About')}
              />
            </ListCard>
          </>
        }
      />
    </Screen>
  );
}
