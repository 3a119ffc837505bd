import type { ReactElement } from 'react';

import { useExperimentLibrary } from '../../hooks/useExperimentLibrary';
import type { ScreenProps } from '../../types/navigation';
import { describeSaveError } from '../../utils/storage/saveErrorMessage';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { LoadingState } from '../ui/LoadingState';
import { StateMessage } from '../ui/StateMessage';
import { ExperimentFlow } from './ExperimentFlow';

export function ExperimentScreen({ navigation, route }: ScreenProps<'Experiments'>): ReactElement {
  const { state, reload, saveResult, deleteResult } = useExperimentLibrary(route.params.colonyId);
  const goBack = (): void => navigation.goBack();

  if (state.status === 'loaded') {
    return (
      <ExperimentFlow
        colony={state.colony}
        savedResults={state.results}
        onSaveResult={saveResult}
        onDeleteResult={deleteResult}
        onBack={goBack}
      />
    );
  }
  return (
    <Screen title="Experiments" onBack={goBack}>
      {state.status === 'loading' ? (
        <LoadingState message="Fetching the colony…" />
      ) : (
        <StateMessage
          icon="alert-outline"
          title="This colony couldn't be loaded"
          message={describeSaveError(state.error)}
        >
          <Button label="Try again" variant="secondary" onPress={reload} />
        </StateMessage>
      )}
    </Screen>
  );
}
