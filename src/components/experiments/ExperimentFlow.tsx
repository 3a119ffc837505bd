import { useState, type ReactElement } from 'react';

import { useBackHandler } from '../../hooks/useBackHandler';
import { useExperimentRun } from '../../hooks/useExperimentRun';
import type { Colony } from '../../types/colony';
import type { ExperimentResult } from '../../types/experiment';
import { createDefaultDesign, getColonyConditions } from '../../utils/experiments/experimentDesign';
import { describeSaveError } from '../../utils/storage/saveErrorMessage';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { StateMessage } from '../ui/StateMessage';
import { ExperimentProgressView } from './ExperimentProgressView';
import { ExperimentResultView } from './ExperimentResultView';
import { ExperimentSetupView } from './ExperimentSetupView';

interface ExperimentFlowProps {
  colony: Colony;
  savedResults: ExperimentResult[];
  onSaveResult: (result: ExperimentResult) => Promise<void>;
  onDeleteResult: (resultId: string) => Promise<void>;
  onBack: () => void;
}

/** Moves between set-up, progress, failure and result. Back returns to the set-up, and from there leaves the screen. */
export function ExperimentFlow({
  colony,
  savedResults,
  onSaveResult,
  onDeleteResult,
  onBack,
}: ExperimentFlowProps): ReactElement {
  const run = useExperimentRun(colony);
  const [design, setDesign] = useState(() => createDefaultDesign(getColonyConditions(colony).heat));
  const [shownResult, setShownResult] = useState<ExperimentResult | null>(null);
  const [saveFailure, setSaveFailure] = useState<{ resultId: string; cause: string } | null>(null);

  function showSetup(): void {
    run.reset();
    setShownResult(null);
  }
  useBackHandler(showSetup, shownResult !== null || run.state.status === 'running');

  async function saveResult(result: ExperimentResult): Promise<void> {
    try {
      await onSaveResult(result);
      setSaveFailure(null);
    } catch (error) {
      setSaveFailure({ resultId: result.id, cause: describeSaveError(error) });
    }
  }

  async function startExperiment(): Promise<void> {
    const result = await run.start(design);
    if (!result) return;
    setShownResult(result);
    await saveResult(result);
  }

  if (run.state.status === 'running') {
    return (
      <ExperimentProgressView
        design={design}
        progress={run.state.progress}
        msPerDay={run.msPerDay}
        onCancel={showSetup}
      />
    );
  }
  if (run.state.status === 'failed') {
    return (
      <Screen title="Experiments" onBack={onBack}>
        <StateMessage
          icon="flask-off-outline"
          title="The experiment stopped"
          message="Something went wrong in one of the copies. Your colony is unchanged."
        >
          <Button label="Back to set-up" variant="secondary" onPress={showSetup} />
        </StateMessage>
      </Screen>
    );
  }
  if (shownResult) {
    const saveNotice = saveFailure?.resultId === shownResult.id && (
      <Notice
        tone="danger"
        message={`This result couldn't be saved. ${saveFailure.cause}`}
        action={<Button label="Retry" variant="plain" isCompact onPress={() => void saveResult(shownResult)} />}
      />
    );
    return (
      <ExperimentResultView
        colony={colony}
        result={shownResult}
        notice={saveNotice}
        onDelete={() => onDeleteResult(shownResult.id).then(showSetup)}
        onBack={showSetup}
      />
    );
  }
  return (
    <ExperimentSetupView
      colony={colony}
      design={design}
      msPerDay={run.msPerDay}
      savedResults={savedResults}
      onChangeDesign={setDesign}
      onStart={() => void startExperiment()}
      onOpenResult={setShownResult}
      onBack={onBack}
    />
  );
}
