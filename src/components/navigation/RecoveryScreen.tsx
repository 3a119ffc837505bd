import type { ReactElement } from 'react';

import { Screen } from '../layout/Screen';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { StateMessage } from '../ui/StateMessage';

interface RecoveryScreenProps {
  errorDetail: string;
  onRestart: () => void;
}

export function RecoveryScreen({ errorDetail, onRestart }: RecoveryScreenProps): ReactElement {
  return (
    <Screen title="Queenright" footer={<Button label="Back to your colonies" onPress={onRestart} />}>
      <StateMessage
        icon="lifebuoy"
        title="Something went wrong"
        message="Your colonies are safe. The one you were watching will carry on from its last save."
      >
        <Card variant="inset">
          <AppText variant="caption" color="mutedText" numberOfLines={4} selectable>
            {errorDetail}
          </AppText>
        </Card>
      </StateMessage>
    </Screen>
  );
}
