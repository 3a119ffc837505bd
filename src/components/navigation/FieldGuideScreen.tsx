import type { ReactElement } from 'react';

import type { ScreenProps } from '../../types/navigation';
import { FieldGuide } from '../fieldGuide/FieldGuide';
import { Screen } from '../layout/Screen';

export function FieldGuideScreen({ navigation }: ScreenProps<'FieldGuide'>): ReactElement {
  return (
    <Screen title="Field guide" onBack={navigation.goBack} isScrollable={false}>
      <FieldGuide />
    </Screen>
  );
}
