import type { ReactElement } from 'react';

import { version } from '../../../package.json';
import type { ScreenProps } from '../../types/navigation';
import { Columns } from '../layout/Columns';
import { Screen } from '../layout/Screen';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Column } from '../ui/Stack';

const CREDITS = [
  { title: 'Pictures, music and sounds', subtitle: 'Made for Queenright' },
  { title: 'Instrument samples', subtitle: 'FluidR3 GM by Frank Wen, MIT Licence' },
  { title: 'Typefaces', subtitle: 'Fraunces by Undercase Type and Inter by Rasmus Andersson, SIL Open Font Licence' },
  { title: 'Icons', subtitle: 'Material Design Icons by Pictogrammers, Apache Licence 2.0' },
  { title: 'Software', subtitle: 'React Native, Expo, Skia, SQLite and other open-source libraries' },
];

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  return (
    <Screen title="About" onBack={navigation.goBack}>
      <Columns
        first={
          <>
            <Card>
              <Column gap="none">
                <AppText variant="display">Queenright</AppText>
                <AppText variant="caption" color="mutedText">
                  Version {version}
                </AppText>
              </Column>
              <AppText variant="scientific" color="accent">
                Of a colony: having a queen who lays.
              </AppText>
              <AppText color="mutedText">
                The ants here are a simplified simulation of six real species. The field guide says where they differ
                from the real thing.
              </AppText>
            </Card>
            <Section title="Privacy">
              <Card>
                <AppText variant="bodyStrong">No ads, no accounts, no data collection.</AppText>
                <AppText color="mutedText">
                  Queenright never goes online. Your colonies and settings stay on this device, and an export goes only
                  where you send it.
                </AppText>
                <AppText color="mutedText">
                  On an iPhone or iPad, your own iCloud Backup includes your colonies. Deleting the app deletes them
                  from the device.
                </AppText>
              </Card>
            </Section>
          </>
        }
        second={
          <Section title="Credits">
            <ListCard>
              {CREDITS.map((credit) => (
                <ListRow key={credit.title} {...credit} />
              ))}
            </ListCard>
          </Section>
        }
      />
    </Screen>
  );
}
